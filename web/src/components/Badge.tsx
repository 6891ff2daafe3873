import { Icon } from './Icon';
import './Badge.css';

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: string;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  return (
    <span className={`badge tone-${tone}`}>
      {icon && <Icon path={icon} size={14} />}
      {label}
    </span>
  );
}

export function Avatar({ name }: { name: string }) {
  const initials = name
    .split(/\s+/, 2)
    .map(word => [...word][0])
    .join('');
  return (
    <span className="avatar" aria-hidden="true">
      {initials}
    </span>
  );
}
