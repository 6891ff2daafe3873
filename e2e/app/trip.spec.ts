import { ALL_STEP_TYPES, expect, test } from './fixtures';
import { ProviderApp } from './providerApp';

test('a whole trip runs offline and is invoiced on reconnect', async ({
  app,
  preview,
  createAssignment,
  finishTrip,
  getEventTypes,
  getInvoices,
}) => {
  const { id } = await createAssignment();
  await preview.signIn();
  await app.getTab('Assignments').click();
  await expect(app.getByTestId(`assignment-${id}`)).toBeVisible();
  await preview.setOnline(false);
  await app.startTrip(id);
  await finishTrip(25);
  await expect(app.getText('Saved on this phone.')).toBeVisible();

  await preview.setOnline(true);

  await expect(app.getButton('View invoice')).toBeVisible();
  const eventTypes = await getEventTypes(id);
  expect(eventTypes.filter(type => type !== 'tracking_gap')).toEqual(
    ALL_STEP_TYPES,
  );
  expect(await getInvoices(id)).toMatchObject([{ totalCents: 10_500 }]);
});

test('an offline restart mid-trip keeps the step that was not uploaded', async ({
  app,
  preview,
  runningTripId,
  getEventTypes,
}) => {
  await preview.driveTo('pickup');
  await preview.setOnline(false);
  await app.recordStep('Arrived at pickup');

  await preview.restart();
  await app.getByTestId('running-trip-bar').click();
  await expect(app.getButton('Patient on board')).toBeVisible();
  await preview.setOnline(true);

  await expect.poll(() => getEventTypes(runningTripId)).toContain('at_pickup');
});

test('tracking resumes after a restart without opening Live Trip', async ({
  app,
  preview,
  staffApi,
  runningTripId,
}) => {
  await preview.restart();
  await expect(app.getByTestId('running-trip-bar')).toBeVisible();
  const earlierPoints = await staffApi.getTrackPoints(runningTripId);

  await preview.drive(200);

  const points = await staffApi.getTrackPoints(runningTripId);
  expect(points.length - earlierPoints.length).toBeGreaterThanOrEqual(4);
});

test('a replacement phone resumes the trip', async ({
  page,
  createPreview,
  runningTripId,
}) => {
  await page.close();
  const phone = await createPreview();
  const app = new ProviderApp(phone.page);
  await phone.signIn();
  await app.getTab('Assignments').click();
  await app.getTab('Today').click();
  await app.getByTestId(`assignment-${runningTripId}`).click();

  await app.tap('Resume trip');

  await expect(app.getButton('Arrived at pickup')).toBeVisible();
  await expect(app.trackingIndicator).toContainText('Tracking on');
});

test('25 minutes parked at pickup logs no tracking_gap', async ({
  app,
  preview,
  runningTripId,
  getEventTypes,
}) => {
  await preview.driveTo('pickup');
  await app.recordStep('Arrived at pickup');

  await preview.advanceClock(25 * 60);

  expect(await getEventTypes(runningTripId)).toEqual(['en_route', 'at_pickup']);
});

test('a no-show opens after 15 minutes and invoices half the bid', async ({
  app,
  preview,
  runningTripId,
  getInvoices,
}) => {
  await preview.driveTo('pickup');
  await app.recordStep('Arrived at pickup');
  await expect(app.getButton(/^Report no-show/)).toBeDisabled();

  await preview.advanceClock(15 * 60);
  await app.tap('Report no-show');
  await app.tapInDialog('Confirm no-show');

  await expect(app.getButton('View invoice')).toBeVisible();
  expect(await getInvoices(runningTripId)).toMatchObject([
    { totalCents: 5_000 },
  ]);
});

test('an arrival far from the pickup needs a confirmation', async ({
  app,
  runningTripId,
  getEventTypes,
}) => {
  await expect(app.trackingIndicator).toContainText('Tracking on');

  await app.tap('Arrived at pickup');
  await app.tapInDialog('Confirm arrival');

  await expect.poll(() => getEventTypes(runningTripId)).toContain('at_pickup');
});

test('a cancellation mid-trip stops tracking and tells the driver', async ({
  app,
  preview,
  staffApi,
  runningTripId,
}) => {
  await staffApi.cancelAppointment(runningTripId);

  await expect(app.getText('Trip cancelled')).toBeVisible();
  expect(await preview.getState()).toMatchObject({
    isWatchingLocation: false,
    trackingNotice: null,
  });
});

test('a trip cancelled while offline stays cancelled', async ({
  app,
  preview,
  staffApi,
  runningTripId,
  finishTrip,
  getInvoices,
}) => {
  await preview.setOnline(false);
  await staffApi.cancelAppointment(runningTripId);
  await finishTrip();

  await preview.setOnline(true);

  await expect(app.getText('Trip cancelled')).toBeVisible();
  expect(await getInvoices(runningTripId)).toEqual([]);
});

test('an interpreter runs a session under its own labels', async ({
  app,
  preview,
  createAssignment,
}) => {
  const { id } = await createAssignment({
    account: 'interpreter',
    serviceType: 'interpreting',
  });
  await preview.signIn('interpreter');
  await app.openAssignment(id);

  await app.tap('On my way');
  await expect(app.getButton('Arrived')).toBeVisible();
  await preview.driveTo('pickup');
  await app.recordStep('Arrived');
  await app.recordStep('Session started');
  await app.recordStep('Session finished');

  await expect(app.getText('Session complete')).toBeVisible();
  await expect(app.getButton('View invoice')).toBeVisible();
});
