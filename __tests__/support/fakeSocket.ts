import type { LiveMessage } from '../../src/types/api';

/** The client's side is the WebSocket API; `deliver` and `drop` are the server's side. */
export class FakeSocket {
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  isClosed = false;
  answersPings = true;

  constructor(
    readonly url: string,
    readonly protocols: string[],
  ) {}

  send(): void {
    if (this.answersPings) {
      void Promise.resolve().then(() => this.deliver({ type: 'pong' }));
    }
  }

  close(): void {
    this.isClosed = true;
  }

  deliver(message: LiveMessage): void {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  drop(code = 1006): void {
    this.isClosed = true;
    this.onclose?.({ code });
  }
}
