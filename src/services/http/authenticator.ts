import type { Tokens, TokenStorage } from '../../platform/adapters';
import type { SignOutReason } from '../../stores/sessionStore';
import { runInBackground } from '../runInBackground';
import { ApiError, isRefusal } from './apiError';
import type { SendRequest } from './endpoints';
import type { HttpClient } from './httpClient';

function isUnauthorized(error: unknown): boolean {
  return isRefusal(error) && error.status === 401;
}

function getAccountProblem(error: unknown): SignOutReason | null {
  const code = isRefusal(error) ? error.code : null;
  if (code === 'account_suspended') {
    return 'suspended';
  }
  return code === 'provider_not_onboarded' ? 'notOnboarded' : null;
}

/** Holds the tokens, attaches them to requests and refreshes them. */
export class Authenticator {
  private tokens: Tokens | null = null;
  private pendingRefresh: Promise<void> | null = null;
  /** Changes at each sign-in and sign-out, so late responses can be recognized. */
  private sessionNumber = 0;

  constructor(
    private readonly http: HttpClient,
    private readonly tokenStorage: TokenStorage,
    private readonly onRejected: (reason: SignOutReason) => void,
  ) {}

  getTokens(): Tokens | null {
    return this.tokens;
  }

  async loadTokens(): Promise<void> {
    this.tokens = await this.tokenStorage.loadTokens();
  }

  /** Begins a session with `tokens`, or ends it with null. */
  replaceTokens(tokens: Tokens | null): Promise<void> {
    this.tokens = tokens;
    this.pendingRefresh = null;
    this.sessionNumber += 1;
    return tokens
      ? this.tokenStorage.saveTokens(tokens)
      : this.tokenStorage.clearTokens();
  }

  /** A 401 triggers one refresh and one repeat. Nothing else is repeated. */
  readonly send: SendRequest = (method, path, options) =>
    this.runInSession(async tokens => {
      const { sessionNumber } = this;
      try {
        return await this.http(tokens.accessToken)(method, path, options);
      } catch (error) {
        if (!isUnauthorized(error) || sessionNumber !== this.sessionNumber) {
          throw error;
        }
      }
      await this.refresh(tokens.accessToken);
      return this.http(this.tokens?.accessToken)(method, path, options);
    });

  /** Replaces `rejectedAccessToken` unless that is done. Callers share one request. */
  async refresh(rejectedAccessToken: string): Promise<void> {
    if (this.tokens?.accessToken !== rejectedAccessToken) {
      return;
    }
    this.pendingRefresh ??= this.requestRefresh().finally(() => {
      this.pendingRefresh = null;
    });
    await this.pendingRefresh;
  }

  private async requestRefresh(): Promise<void> {
    const tokens = await this.runInSession(
      ({ refreshToken }) =>
        this.http()('post', '/auth/refresh', { body: { refreshToken } }),
      error => (isUnauthorized(error) ? 'expired' : getAccountProblem(error)),
    );
    this.tokens = tokens;
    // The new tokens work from memory even if the keychain refuses the write.
    runInBackground(this.tokenStorage.saveTokens(tokens));
  }

  /** Rejects if the session ends during `task`, so its result reaches no other account. */
  private async runInSession<Result>(
    task: (tokens: Tokens) => Promise<Result>,
    getSignOutReason = getAccountProblem,
  ): Promise<Result> {
    const { tokens, sessionNumber } = this;
    try {
      if (tokens) {
        const result = await task(tokens);
        if (sessionNumber === this.sessionNumber) {
          return result;
        }
      }
    } catch (error) {
      const reason = getSignOutReason(error);
      if (reason && sessionNumber === this.sessionNumber) {
        this.onRejected(reason);
      }
      throw error;
    }
    throw new ApiError('network');
  }
}
