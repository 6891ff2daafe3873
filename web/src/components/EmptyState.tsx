import { mdiMagnify } from '@mdi/js';
import type { ReactNode } from 'react';
import type { Tone } from './Badge';
import { Button } from './Button';
import { Icon } from './Icon';
import './EmptyState.css';

interface EmptyStateProps {
  icon: string;
  title: string;
  message: string;
  tone?: Tone;
  action?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'primary',
  action,
}: EmptyStateProps) {
  return (
    <div
      className={`empty-state tone-${tone}`}
      role={tone === 'danger' ? 'alert' : undefined}
    >
      <span className="empty-state__icon">
        <Icon path={icon} size={26} />
      </span>
      <p className="empty-state__title">{title}</p>
      <p className="secondary">{message}</p>
      {action && <div className="empty-state__action row">{action}</div>}
    </div>
  );
}

export function NoMatches({ onClear }: { onClear: () => void }) {
  return (
    <EmptyState
      icon={mdiMagnify}
      tone="neutral"
      title="No matches"
      message="Check the spelling, or widen the filters."
      action={<Button onClick={onClear}>Clear filters</Button>}
    />
  );
}
