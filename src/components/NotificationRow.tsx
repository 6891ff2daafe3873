import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettings } from '../hooks/useServices';
import { formatNotification } from '../i18n/notificationText';
import type { InboxNotification } from '../types/api';
import { NOTIFICATION_APPEARANCES } from './appearances';
import { InfoRow } from './InfoRow';

interface NotificationRowProps {
  notification: InboxNotification;
  footnote?: string;
  trailing?: ReactNode;
}

export function NotificationRow({
  notification,
  footnote,
  trailing,
}: NotificationRowProps) {
  const { t } = useTranslation();
  const { distanceUnit } = useSettings();
  const { title, body } = formatNotification(t, notification, distanceUnit);
  return (
    <InfoRow
      {...NOTIFICATION_APPEARANCES[notification.type]}
      title={title}
      subtitle={footnote ? `${body}\n${footnote}` : body}
      trailing={trailing}
    />
  );
}
