import { expect, test } from './appCapture';

test('assignments', async ({
  app,
  page,
  preview,
  createAssignment,
  capture,
}) => {
  const { id } = await createAssignment({
    pickupInMinutes: 200,
    roundTrip: true,
  });
  await preview.signIn();
  await app.getTab('Assignments').click();
  await capture('assignments-upcoming');
  await app.openAssignment(id);
  await capture('assignment-too-early');
  await capture('assignment-history', { isScrolledToEnd: true });
  await app.tap(/You can change it/);
  await capture('assignment-change-vehicle');
  await app.tapInDialog('Cancel');
  await app.tap('Back');

  await app.getTab('Past').click();
  await capture('assignments-past');
  await page
    .getByTestId(/^assignment-/)
    .filter({ hasText: 'Cancelled' })
    .first()
    .click();
  await capture('assignment-cancelled');
  await app.tap('Back');
});

test('expired patient data', async ({
  app,
  preview,
  runningTripId,
  finishTrip,
  devApi,
  capture,
}) => {
  await finishTrip();
  await expect(app.getButton('View invoice')).toBeVisible();
  await app.tap('Done');
  await devApi.advanceClock(31 * 24 * 3600);
  // Offers expire before the sign-in, so their banners do not cover the screen.
  await devApi.runJobs();
  await preview.signIn();
  await app.getTab('Assignments').click();
  await app.getTab('Past').click();
  await app.getByTestId(`assignment-${runningTripId}`).click();
  await capture('assignment-redacted');
});

test('location access', async ({
  app,
  page,
  preview,
  createAssignment,
  capture,
}) => {
  const { id } = await createAssignment({ mobility: 'wheelchair' });
  await preview.signIn();
  await app.openAssignment(id);
  await capture('assignment');
  for (const permission of ['denied', 'approximate'] as const) {
    await preview.setLocationPermission(permission);
    await app.tap('Start trip');
    await capture(`location-${permission}`);
    await app.tapInDialog('Not now');
  }
  await preview.setLocationPermission('undetermined');
  await app.tap('Start trip');
  await capture('location-undetermined');
  await app.tapInDialog('Continue');
  await page.getByRole('button', { name: 'Allow While Using App' }).click();
  await capture('trip-while-using');
  await preview.setLocationServiceEnabled(false);
  await preview.advanceClock(30);
  await capture('trip-location-off');
});

test('transport trip', async ({ app, preview, runningTripId, capture }) => {
  await preview.drive(300);
  await capture('trip-en-route');
  await app.tap('Arrived at pickup');
  await capture('trip-far-arrival');
  await app.tapInDialog('Not yet');
  await app.tap('Minimize trip');
  await app.tap('Back');
  await expect(app.getByTestId(`assignment-${runningTripId}`)).toBeHidden();
  await capture('trip-bar');
  await app.getByTestId('running-trip-bar').click();

  await preview.driveTo('pickup');
  await app.recordStep('Arrived at pickup');
  await preview.advanceClock(3 * 60);
  await capture('trip-waiting');
  await preview.advanceClock(22 * 60);
  await capture('trip-waiting-fee');
  await app.tap('Report no-show');
  await capture('trip-no-show-confirmation');
  await app.tapInDialog('Keep waiting');

  await app.recordStep('Patient on board');
  await preview.drive(2000);
  await capture('trip-on-board');
  await preview.setOnline(false);
  await preview.driveTo('destination');
  await capture('trip-offline');
  await app.recordStep('Arrived at destination');
  await capture('trip-complete-offline');
  await preview.setOnline(true);
  await expect(app.getButton('View invoice')).toBeVisible({ timeout: 30_000 });
  await capture('trip-complete');
  await app.tap('View invoice');
  await capture('invoice-submitted');
});

test('interrupted trip', async ({
  app,
  page,
  preview,
  staffApi,
  runningTripId,
  capture,
}) => {
  await preview.driveTo('pickup');
  await preview.setLocationAccuracy(250);
  await preview.advanceClock(40);
  await capture('trip-weak-signal');
  await page.route('**/events', route =>
    route.fulfill({
      status: 409,
      json: { code: 'step_out_of_order', message: '' },
    }),
  );
  await app.recordStep('Arrived at pickup');
  await capture('trip-refused');
  await app.tap('Review');
  await capture('trip-refused-review');
  await page.unroute('**/events');
  await app.tapInDialog('Try again');
  await staffApi.cancelAppointment(runningTripId);
  await app.tap('Dismiss');
  await capture('trip-cancelled');
});

test('interpreting job', async ({
  app,
  preview,
  createAssignment,
  capture,
}) => {
  const { id } = await createAssignment({
    account: 'interpreter',
    serviceType: 'interpreting',
    languageCode: 'es',
  });
  await preview.signIn('interpreter');
  await app.openAssignment(id);
  await capture('assignment-interpreting');
  await app.tap('On my way');
  await expect(app.getButton('Arrived')).toBeVisible();
  await preview.driveTo('pickup');
  await app.recordStep('Arrived');
  await app.recordStep('Session started');
  await preview.advanceClock(12 * 60);
  await capture('trip-session');
});

test('no-show', async ({
  app,
  preview,
  runningTripId,
  createAssignment,
  capture,
}) => {
  const nextAssignment = await createAssignment({ pickupInMinutes: 50 });
  await app.tap('Dismiss');
  await app.tap('Minimize trip');
  await app.tap('Back');
  await app.openAssignment(nextAssignment.id);
  await app.tap('Start trip');
  await capture('another-trip-running');
  await app.tapInDialog('Open the running job');

  await preview.driveTo('pickup');
  await app.recordStep('Arrived at pickup');
  await preview.advanceClock(16 * 60);
  await app.tap('Report no-show');
  await app.tapInDialog('Confirm no-show');
  await expect(app.getButton('View invoice')).toBeVisible();
  await capture('trip-no-show');
  await app.tap('Done');
  await app.getTab('Past').click();
  await app.openAssignment(runningTripId);
  await capture('assignment-no-show');
});

test('replacement phone', async ({
  app,
  preview,
  createAssignment,
  createProviderApi,
  capture,
}) => {
  const { id } = await createAssignment();
  await createProviderApi('provider').post(`/assignments/${id}/events`, {
    type: 'en_route',
    at: new Date().toISOString(),
  });
  await preview.signIn();
  await app.getTab('Assignments').click();
  await app.getTab('Today').click();
  await capture('assignments-today');
  await app.openAssignment(id);
  await capture('assignment-resume');
});
