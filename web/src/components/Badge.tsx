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
