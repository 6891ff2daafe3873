import { getBackoffDelayMs } from '../../src/services/backoff';

afterEach(() => jest.restoreAllMocks());

test('the delay doubles from 1 second and stays at 30 seconds', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);

  const delaysMs = [1, 2, 3, 6, 5_000].map(getBackoffDelayMs);

  expect(delaysMs).toEqual([1_000, 2_000, 4_000, 30_000, 30_000]);
});

test('jitter shortens the delay by at most half', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);

  expect(getBackoffDelayMs(3)).toBe(2_000);
});
