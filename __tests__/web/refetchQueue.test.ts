import {
  focusManager,
  QueryClient,
  QueryObserver,
} from '@tanstack/react-query';
import {
  COALESCE_DELAY_MS,
  createRefetchQueue,
  MIN_REFETCH_INTERVAL_MS,
} from '../../web/src/api/live/refetchQueue';

const QUERY_KEY = ['board'];

/** Observes a query whose data is the number of requests made, each taking `latencyMs`. */
function observeRequestCount(latencyMs: number) {
  const queryClient = new QueryClient();

  let requestCount = 0;
  const observer = new QueryObserver(queryClient, {
    queryKey: QUERY_KEY,
    queryFn: () =>
      new Promise<number>(resolve =>
        setTimeout(() => resolve(++requestCount), latencyMs),
      ),
  });
  observer.subscribe(() => {});
  return { queue: createRefetchQueue(queryClient), observer };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  focusManager.setFocused(undefined);
  jest.useRealTimers();
});

test('a burst of messages causes one refetch', async () => {
  const { queue, observer } = observeRequestCount(10);

  [QUERY_KEY, QUERY_KEY, QUERY_KEY].forEach(queue.enqueue);
  await jest.advanceTimersByTimeAsync(10 * COALESCE_DELAY_MS);

  expect(observer.getCurrentResult().data).toBe(2);
});

test('a message during a slow first load still causes a refetch', async () => {
  const { queue, observer } = observeRequestCount(3 * COALESCE_DELAY_MS);

  queue.enqueue(QUERY_KEY);
  await jest.advanceTimersByTimeAsync(10 * COALESCE_DELAY_MS);

  expect(observer.getCurrentResult().data).toBe(2);
});

test('continuous messages cause one refetch per interval', async () => {
  const { queue, observer } = observeRequestCount(10);

  for (
    let elapsedMs = 0;
    elapsedMs < 3 * MIN_REFETCH_INTERVAL_MS;
    elapsedMs += 100
  ) {
    queue.enqueue(QUERY_KEY);
    await jest.advanceTimersByTimeAsync(100);
  }

  expect(observer.getCurrentResult().data).toBe(1 + 3);
});

test('a message just after a refetch causes another', async () => {
  const { queue, observer } = observeRequestCount(10);
  queue.enqueue(QUERY_KEY);
  await jest.advanceTimersByTimeAsync(2 * COALESCE_DELAY_MS);

  queue.enqueue(QUERY_KEY);
  await jest.advanceTimersByTimeAsync(MIN_REFETCH_INTERVAL_MS);

  expect(observer.getCurrentResult().data).toBe(3);
});

test('a hidden tab does not refetch', async () => {
  const { queue, observer } = observeRequestCount(10);
  focusManager.setFocused(false);

  queue.enqueue(QUERY_KEY);
  await jest.advanceTimersByTimeAsync(10 * COALESCE_DELAY_MS);

  expect(observer.getCurrentResult().data).toBe(1);
});
