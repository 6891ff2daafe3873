import type { ReactNode } from 'react';
import type { Tone } from './Badge';
import { Icon } from './Icon';
import './ItemList.css';

interface ItemProps {
  icon: string;
  tone?: Tone;
  title: ReactNode;
  caption?: ReactNode;
  trailing?: ReactNode;
}

/** A row of a `ul.item-list`: a round tinted icon, two lines and an optional control. */
export function Item({
  icon,
  tone = 'neutral',
  title,
  caption,
  trailing,
}: ItemProps) {
  return (
    <li className="item">
      <span className={`item__icon tone-${tone}`}>
        <Icon path={icon} size={16} />
      </span>
      <div className="item__text">
        <div>{title}</div>
        {caption && <div className="caption">{caption}</div>}
      </div>
      {trailing}
    </li>
  );
}
