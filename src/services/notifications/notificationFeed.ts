import type { KeyValueStorage } from '../../platform/adapters';
import type { NotificationListener } from '../../platform/pushGateway';
import type {
  InboxNotification,
  NotificationPrefs,
  NotificationType,
} from '../../types/api';
import type { Api } from '../api';
import { runInBackground } from '../runInBackground';
import type { ServerClock } from '../serverClock';
import {
  readJson,
  SESSION_KEY_PREFIX,
  writeJson,
} from '../storage/jsonStorage';

const STORAGE_KEY = `${SESSION_KEY_PREFIX}notifications/v1`;

/** More than one inbox page, which is all that `fetchMissed` reads. */
const MAX_SEEN_ID_COUNT = 200;

export type ToggleName = Exclude<keyof NotificationPrefs, 'language'>;

/** Awarded and cancelled notices have no toggle. */
const TOGGLE_BY_TYPE: Record<NotificationType, ToggleName | null> = {
  offer: 'offers',
  bid_won: null,
  bid_lost: 'bidLost',
  offer_cancelled: null,
  offer_expired: 'bidLost',
  reminder: 'reminders',
  cancelled: null,
  invoice_accepted: 'invoices',
  invoice_disputed: 'invoices',
};

interface FeedState {
  /** Notifications from before the sign-in appear only in the inbox. */
  signedInAtMs: number;
  seenIds: string[];
}

interface Dependencies {
  api: Pick<Api, 'listNotifications'>;
  clock: ServerClock;
  storage: KeyValueStorage;
  getPrefs(): NotificationPrefs | undefined;
}

/** Reports each notification once, whether it arrives live or is found after a reconnect. */
export class NotificationFeed {
  private readonly listeners = new Set<NotificationListener>();
  private state: FeedState = { signedInAtMs: 0, seenIds: [] };

  constructor(private readonly dependencies: Dependencies) {}

  async load(): Promise<void> {
    const { storage, clock } = this.dependencies;
    const stored = await readJson<FeedState>(storage, STORAGE_KEY);
    this.setState(stored ?? { signedInAtMs: clock.getNowMs(), seenIds: [] });
  }

  subscribe(listener: NotificationListener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  publish(notification: InboxNotification): void {
    if (this.state.seenIds.includes(notification.id)) {
      return;
    }
    const seenIds = [...this.state.seenIds, notification.id];
    this.setState({
      ...this.state,
      seenIds: seenIds.slice(-MAX_SEEN_ID_COUNT),
    });
    if (this.isEnabled(notification)) {
      this.listeners.forEach(listener => listener(notification));
    }
  }

  async fetchMissed(): Promise<void> {
    const { items } = await this.dependencies.api.listNotifications();
    items
      .filter(({ readAt }) => readAt === null)
      .filter(
        ({ createdAt }) => Date.parse(createdAt) >= this.state.signedInAtMs,
      )
      .reverse()
      .forEach(notification => this.publish(notification));
  }

  private isEnabled({ type }: InboxNotification): boolean {
    const toggle = TOGGLE_BY_TYPE[type];
    return !toggle || this.dependencies.getPrefs()?.[toggle] !== false;
  }

  private setState(state: FeedState): void {
    this.state = state;
    runInBackground(writeJson(this.dependencies.storage, STORAGE_KEY, state));
  }
}
