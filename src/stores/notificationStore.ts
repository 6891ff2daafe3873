import { createStore, type StoreApi } from 'zustand/vanilla';

import type { InboxNotification } from '../types/api';

export interface NotificationState {
  /** The notification that the in-app banner shows. */
  banner: InboxNotification | null;
  /** A tapped notification, kept until the navigator has opened its screen. */
  opened: InboxNotification | null;
}

export type NotificationStore = StoreApi<NotificationState>;

export function createNotificationStore(): NotificationStore {
  return createStore<NotificationState>(() => ({ banner: null, opened: null }));
}
