import type { InboxNotification } from '../types/api';

export type NotificationListener = (notification: InboxNotification) => void;

/** The notifications that reach the app through its own socket. */
export interface LiveMessageSource {
  /** Reports each notification once, unless its toggle is off. */
  subscribe(listener: NotificationListener): () => void;
  /** Renders a notification in the provider's language. */
  getText(notification: InboxNotification): { title: string; body: string };
}

export interface PushGateway {
  /** Asks for permission. Resolves to the device's push handle, or null if denied. */
  register(): Promise<string | null>;
  /** Reports notifications that arrive while the app is in the foreground. */
  onMessage(listener: NotificationListener): () => void;
  /** Reports taps on system notifications, including the one that launched the app. */
  onOpen(listener: NotificationListener): () => void;
}
