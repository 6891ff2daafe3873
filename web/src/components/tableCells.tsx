import type { ComponentProps, ReactNode } from 'react';
import { Avatar } from './Avatar';
import './tableCells.css';

/** A cell's main line over its supporting line. */
export function TwoLineCell({
  children,
  caption,
}: {
  children: ReactNode;
  caption?: ReactNode;
}) {
  return (
    <>
      <div className="truncate">{children}</div>
      {caption && <div className="caption truncate">{caption}</div>}
    </>
  );
}

/** A `TwoLineCell` after the initials of `name`. */
export function NameCell({
  name,
  ...cellProps
}: ComponentProps<typeof TwoLineCell> & { name: string }) {
  return (
    <div className="name-cell">
      <Avatar name={name} />
      <div>
        <TwoLineCell {...cellProps} />
      </div>
    </div>
  );
}
