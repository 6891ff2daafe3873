import axios, {
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import type { ErrorCode, LiveMessage } from '../../src/types/api';
import { FakeSocket } from './fakeSocket';

export interface FakeRequest<Body = unknown> {
  /** Method and path, such as `GET /offers`. */
  route: string;
  query: Record<string, string | undefined>;
  body: Body;
  accessToken: string | undefined;
}

/** Returns the response body, or throws what `createRefusalHandler` or `createFailureHandler` builds. */
export type Handler<Body = unknown> = (request: FakeRequest<Body>) => unknown;

export class FakeResponse extends Error {
  constructor(
    readonly status: number,
    readonly data: unknown,
    readonly hasServerTime = true,
  ) {
    super(`status ${status}`);
  }
}

/** Returns a handler that answers with the API's error body. */
export function createRefusalHandler(
  status: number,
  code: ErrorCode,
  fields?: Record<string, string>,
): () => never {
  return () => {
    throw new FakeResponse(status, { code, message: code, fields });
  };
}

/** Returns a handler that gives no response. */
export function createFailureHandler(kind: 'timeout' | 'network'): () => never {
  return () => {
    throw new AxiosError(
      kind,
      kind === 'timeout' ? 'ECONNABORTED' : 'ERR_NETWORK',
    );
  };
}

/** Answers axios and WebSocket in process. An unknown route is a 404. */
export class FakeServer {
  readonly requests: FakeRequest[] = [];
  readonly sockets: FakeSocket[] = [];
  isReachable = true;
  private readonly handlers = new Map<string, Handler<never>>();

  /** Services created afterwards talk to this server. */
  install(): void {
    axios.defaults.adapter = config => this.handleRequest(config);
    Object.assign(globalThis, {
      WebSocket: jest.fn((url: string, protocols: string[]) =>
        this.acceptSocket(url, protocols),
      ),
    });
  }

  on<Body = unknown>(route: string, handler: Handler<Body>): void {
    this.handlers.set(route, handler);
  }

  getRequests(route: string): FakeRequest[] {
    return this.requests.filter(request => request.route === route);
  }

  getOpenSockets(): FakeSocket[] {
    return this.sockets.filter(socket => !socket.isClosed);
  }

  broadcast(message: LiveMessage): void {
    this.getOpenSockets().forEach(socket => socket.deliver(message));
  }

  private acceptSocket(url: string, protocols: string[]): FakeSocket {
    const socket = new FakeSocket(url, protocols);
    this.sockets.push(socket);
    void Promise.resolve().then(() =>
      this.isReachable ? socket.deliver({ type: 'ready' }) : socket.drop(),
    );
    return socket;
  }

  private async handleRequest(
    config: InternalAxiosRequestConfig,
  ): Promise<AxiosResponse> {
    const { status, data, hasServerTime } = await this.runHandler(config);
    const headers = hasServerTime
      ? { 'x-server-time': new Date().toISOString() }
      : {};
    const response = { status, statusText: '', data, headers, config };
    if (status >= 400) {
      throw new AxiosError('error response', undefined, config, null, response);
    }
    return response;
  }

  private async runHandler(config: InternalAxiosRequestConfig) {
    if (!this.isReachable) {
      createFailureHandler('network')();
    }
    const request = {
      route: `${config.method?.toUpperCase()} ${config.url}`,
      query: config.params ?? {},
      // Each handler names its own body type, so the stored handlers accept `never`.
      body: JSON.parse(config.data ?? 'null') as never,
      accessToken: config.headers.Authorization?.toString().replace(
        'Bearer ',
        '',
      ),
    };
    this.requests.push(request);
    const handler =
      this.handlers.get(request.route) ??
      createRefusalHandler(404, 'not_found');
    try {
      return { status: 200, data: await handler(request), hasServerTime: true };
    } catch (error) {
      if (error instanceof FakeResponse) {
        return error;
      }
      throw error;
    }
  }
}
