import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useMarkRead } from '../hooks/useNotifications';
import type { InboxNotification, NotificationType } from '../types/api';

const ASSIGNMENT_TYPES: NotificationType[] = [
  'bid_won',
  'reminder',
  'cancelled',
];

/** Returns the function that marks a notification read and opens the screen it is about. */
export function useOpenNotification(): (item: InboxNotification) => void {
  const navigation = useNavigation();
  const markRead = useMarkRead();
  return useCallback(
    ({ id, type, appointmentId, invoiceId }) => {
      markRead([id]);
      if (invoiceId !== null) {
        navigation.navigate('InvoiceDetail', { invoiceId });
      } else if (ASSIGNMENT_TYPES.includes(type)) {
        navigation.navigate('AssignmentDetail', { appointmentId });
      } else {
        navigation.navigate('OfferDetail', { appointmentId });
      }
    },
    [navigation, markRead],
  );
}
