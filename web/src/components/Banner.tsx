import {
  mdiAlertCircleOutline,
  mdiAlertOutline,
  mdiCheckCircleOutline,
  mdiInformationOutline,
} from '@mdi/js';
import type { ReactNode } from 'react';
import type { Tone } from './Badge';
import { Icon } from './Icon';
import './Banner.css';

const TONE_ICONS: Record<Tone, string> = {
  neutral: mdiInformationOutline,
  primary: mdiInformationOutline,
  success: mdiCheckCircleOutline,
  warning: mdiAlertOutline,
  danger: mdiAlertCircleOutline,
};

interface BannerProps {
  tone: Tone;
  title?: string;
  action?: ReactNode;
  children?: ReactNode;
}

export function Banner({ tone, title, action, children }: BannerProps) {
  return (
    <div
      className={`banner tone-${tone}`}
      role={tone === 'danger' ? 'alert' : 'status'}
    >
      <Icon path={TONE_ICONS[tone]} />
      <div className="banner__text">
        {title && <strong>{title} </strong>}
        {children}
      </div>
      {action}
    </div>
  );
}
