import { useSyncExternalStore } from 'react';
import { createStore } from '../utils/store';
import { hasErrorCode } from './errors';
import { publicApi, unwrapResponse } from './http';
import type { Schemas } from './types';

interface SessionState {
  accessToken?: string;
  /** The server refused the refresh cookie, so only a sign-in can continue. */
  isSignedOut: boolean;
  /** Another account signed in, in this tab or another, so nothing in memory may be shown or sent. */
  hasAccountChanged?: boolean;
}

/** Returns the `sub` claim of `accessToken`, a JWT. */
function readAccountId(accessToken: string): string {
  const [, payload = ''] = accessToken.split('.');
  return JSON.parse(atob(payload.replace(/-/g, '+').replace(/_/g, '/'))).sub;
}

/** The access token stays in memory; the refresh token is an HttpOnly cookie. */
function createSession() {
  const store = createStore<SessionState>({ isSignedOut: false });
  let pendingRefresh: Promise<string> | undefined;
  let firstAccountId: string | undefined;

  function storeToken({ accessToken }: Schemas['AccessTokenOutput']): string {
    const accountId = readAccountId(accessToken);
    firstAccountId ??= accountId;
    if (accountId !== firstAccountId) {
      store.setState({ isSignedOut: true, hasAccountChanged: true });
      throw new Error(
        `accessToken is for account ${accountId}, expected ${firstAccountId}`,
      );
    }
    store.setState({ accessToken, isSignedOut: false });
    return accessToken;
  }

  async function requestToken(): Promise<string> {
    try {
      return storeToken(
        await unwrapResponse(publicApi.POST('/staff/auth/refresh')),
      );
    } catch (error) {
      if (hasErrorCode(error, 'invalid_token')) {
        store.setState({ isSignedOut: true });
      }
      throw error;
    } finally {
      pendingRefresh = undefined;
    }
  }

  /** Concurrent callers share one request. */
  function refreshToken(): Promise<string> {
    pendingRefresh ??= requestToken();
    return pendingRefresh;
  }

  return {
    store,
    refreshToken,
    getToken: async () => store.getState().accessToken ?? refreshToken(),
    signIn: async (body: Schemas['LoginInput']) =>
      storeToken(
        await unwrapResponse(publicApi.POST('/staff/auth/login', { body })),
      ),
    changePassword: async (body: Schemas['PasswordChangeInput']) =>
      storeToken(
        await unwrapResponse(publicApi.POST('/staff/auth/password', { body })),
      ),
  };
}

export const session = createSession();

export function useSessionState(): SessionState {
  return useSyncExternalStore(session.store.subscribe, session.store.getState);
}

export function requestPasswordReset(body: Schemas['PasswordResetInput']) {
  return unwrapResponse(publicApi.POST('/staff/auth/password-reset', { body }));
}

/** Ends with a page load, which drops all patient data from memory. */
export async function signOut(): Promise<void> {
  await unwrapResponse(publicApi.POST('/staff/auth/logout'));
  window.location.assign(`${import.meta.env.BASE_URL}sign-in`);
}
