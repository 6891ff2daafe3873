import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { queryKeys } from '../services/queries/queryKeys';
import { runInBackground } from '../services/runInBackground';
import { useServices } from './useServices';

export function useNotifications() {
  return useInfiniteQuery(useServices().queries.notifications());
}

export function useUnreadCount(): number {
  const { data } = useQuery(useServices().queries.notificationCounts());
  return data?.unreadCount ?? 0;
}

/** Returns the function that marks `ids`, or every notification, read. A failure leaves them unread. */
export function useMarkRead(): (ids?: string[]) => void {
  const { api, queryClient } = useServices();
  return useCallback(
    ids => {
      const refetch = () =>
        queryClient.invalidateQueries({ queryKey: queryKeys.notifications });
      runInBackground(api.markNotificationsRead(ids).then(refetch));
    },
    [api, queryClient],
  );
}

export function useNotificationStore() {
  const store = useServices().stores.notification;
  return { ...useStore(store), setState: store.setState };
}
