import type { KeyValueStorage, Tokens } from '../platform/adapters';
import type { SessionStore, SignOutReason } from '../stores/sessionStore';
import type { ProviderProfile } from '../types/api';
import type { Api } from './api';
import type { Authenticator } from './http/authenticator';
import { runInBackground } from './runInBackground';
import {
  readJson,
  removeKeys,
  SESSION_KEY_PREFIX,
  writeJson,
} from './storage/jsonStorage';
import { createSerialExecutor } from './storage/serialExecutor';

const PROVIDER_KEY = `${SESSION_KEY_PREFIX}provider/v1`;

interface Dependencies {
  api: Api;
  authenticator: Authenticator;
  storage: KeyValueStorage;
  store: SessionStore;
  /** Starts everything that runs only while `provider` is signed in. */
  startProviderServices(provider: ProviderProfile): Promise<void>;
  stopProviderServices(): Promise<void>;
}

export type Session = ReturnType<typeof createSession>;

export function createSession(dependencies: Dependencies) {
  const { api, authenticator, storage, store } = dependencies;
  // A sign-in must not overlap the clean-up of the session before it.
  const serialize = createSerialExecutor();

  async function activateProvider(provider: ProviderProfile): Promise<void> {
    await dependencies.startProviderServices(provider);
    store.setState({ status: 'signedIn', provider, signOutReason: null });
  }

  async function clearSession(
    signOutReason: SignOutReason | null,
  ): Promise<void> {
    store.setState({ status: 'signedOut', provider: null, signOutReason });
    runInBackground(authenticator.replaceTokens(null));
    await dependencies.stopProviderServices();
    await removeKeys(storage, SESSION_KEY_PREFIX);
  }

  function beginSession(tokens: Tokens): Promise<void> {
    return serialize(async () => {
      await clearSession(null);
      try {
        await authenticator.replaceTokens(tokens);
        const provider = await api.getProfile();
        await writeJson(storage, PROVIDER_KEY, provider);
        await activateProvider(provider);
      } catch (error) {
        await clearSession(null);
        throw error;
      }
    });
  }

  /** Needs no connection. Tokens without a provider are left from an earlier install. */
  async function restoreFromStorage(): Promise<void> {
    if (store.getState().status !== 'restoring') {
      return;
    }
    await authenticator.loadTokens();
    const provider = await readJson<ProviderProfile>(storage, PROVIDER_KEY);
    if (provider && authenticator.getTokens()) {
      await activateProvider(provider);
    } else {
      await clearSession(null);
    }
  }

  /** Clears the tokens and cached data. Queued trip data stays. */
  function end(reason: SignOutReason | null): Promise<void> {
    return serialize(async () => {
      if (store.getState().status === 'signedIn') {
        await clearSession(reason);
      }
    });
  }

  return {
    end,
    requestPasswordReset: api.requestPasswordReset,

    restore: () =>
      serialize(restoreFromStorage).catch(() =>
        store.setState({ status: 'signedOut' }),
      ),

    async signIn(email: string, password: string): Promise<void> {
      await beginSession(await api.logIn({ email, password }));
    },

    async changePassword(
      email: string,
      currentPassword: string,
      newPassword: string,
    ): Promise<void> {
      const body = { email, currentPassword, newPassword };
      await beginSession(await api.changePassword(body));
    },

    async signOut(): Promise<void> {
      const tokens = authenticator.getTokens();
      if (tokens) {
        runInBackground(api.logOut(tokens.refreshToken));
      }
      await end(null);
    },

    async refreshProvider(): Promise<void> {
      const provider = await api.getProfile();
      await serialize(async () => {
        if (store.getState().provider?.id === provider.id) {
          store.setState({ provider });
          await writeJson(storage, PROVIDER_KEY, provider);
        }
      });
    },
  };
}
