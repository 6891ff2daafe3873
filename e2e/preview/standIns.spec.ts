import { getDistanceM } from '../../src/utils/geo';
import { expect, test } from '../support/fixtures';

test('going offline closes the live socket', async ({ page, preview }) => {
  const socketOpened = page.waitForEvent('websocket', socket =>
    socket.url().endsWith('/live'),
  );
  await preview.signIn();
  const socket = await socketOpened;

  await preview.setOnline(false);

  await expect.poll(() => socket.isClosed()).toBe(true);
});

test('going offline fails the app’s requests', async ({ preview }) => {
  await preview.setOnline(false);

  await expect(preview.signIn()).rejects.toThrow(/network/i);
});

test('the phone’s settings survive a restart', async ({ preview }) => {
  await preview.setLocationPermission('denied');

  await preview.restart();

  expect(await preview.getState()).toMatchObject({
    locationPermission: 'denied',
  });
});

test('the phone starts on the server’s clock', async ({ devApi, preview }) => {
  await devApi.advanceClock(3600);

  await preview.open();

  expect(await preview.getState()).toMatchObject({ clockOffsetMs: 3_600_000 });
});

test('driving moves the phone by the requested distance', async ({
  preview,
}) => {
  await preview.open();
  const start = (await preview.getState()).position;

  await preview.drive(200);

  expect(getDistanceM(start, (await preview.getState()).position)).toBeCloseTo(
    200,
  );
});

test('Date.now follows the phone’s clock', async ({
  devApi,
  page,
  preview,
}) => {
  const { offsetSeconds } = await devApi.advanceClock(3 * 24 * 3600);
  await preview.open();

  const phoneTimeMs = await page.evaluate(() => Date.now());

  expect(phoneTimeMs - Date.now()).toBeCloseTo(offsetSeconds * 1000, -5);
});
