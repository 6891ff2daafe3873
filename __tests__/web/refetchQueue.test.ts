import { QueryClient, QueryObserver } from '@tanstack/react-query';
import {
  COALESCE_DELAY_MS,
  createRefetchQueue,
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
afterEach(() => jest.useRealTimers());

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
