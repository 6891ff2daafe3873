import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ProviderProfile } from '../types/api';

export type SignOutReason = 'expired' | 'suspended' | 'notOnboarded';

export interface SessionState {
  status: 'restoring' | 'signedOut' | 'signedIn';
  provider: ProviderProfile | null;
  /** Why the server ended the session. Null after the provider's own sign-out. */
  signOutReason: SignOutReason | null;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({
    status: 'restoring',
    provider: null,
    signOutReason: null,
  }));
}
