import type { TFunction } from 'i18next';

import type { DistanceUnit } from '../stores/settingsStore';
import type { InboxNotification } from '../types/api';
import { hasRide } from '../utils/appointment';
import { formatUsd } from '../utils/money';
import { formatDateTime, formatWeekdayTime } from './dateFormats';
import { formatDistance, joinParts } from './quantityFormats';

export function formatNotification(
  t: TFunction,
  notification: InboxNotification,
  unit: DistanceUnit,
): { title: string; body: string } {
  const { type, scheduledPickupAt, invoiceTotalCents } = notification;
  const service = t(`services.${notification.serviceType}`);
  const values = {
    service,
    time: formatDateTime(t, scheduledPickupAt, notification.zoneAbbreviations),
    shortTime: formatWeekdayTime(t, scheduledPickupAt),
    summary: hasRide(notification)
      ? formatDistance(notification.estDistanceKm, unit)
      : service.toLowerCase(),
    invoice: joinParts(
      notification.invoiceNumber,
      invoiceTotalCents !== null && formatUsd(invoiceTotalCents),
    ),
  };
  return {
    title: t(`notifications.${type}.title`, values),
    body: t(`notifications.${type}.body`, values),
  };
}

/** Like `formatNotification`, but an offer names its date only in the body. */
export function formatInboxEntry(
  t: TFunction,
  notification: InboxNotification,
  unit: DistanceUnit,
): { title: string; body: string } {
  const text = formatNotification(t, notification, unit);
  if (notification.type !== 'offer') {
    return text;
  }
  const distance =
    hasRide(notification) && formatDistance(notification.estDistanceKm, unit);
  return { title: t('inbox.newOffer'), body: joinParts(text.body, distance) };
}
