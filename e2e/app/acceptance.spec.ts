import { logins } from '../support/logins';
import { expect, IMMINENT_APPOINTMENT, test } from './fixtures';

const PUSH_TIMEOUT_MS = 10_000;

test('1. Not onboarded: the onboarding message appears and no tabs open', async ({
  app,
  preview,
}) => {
  await preview.open();

  await app.submitSignIn(logins.notOnboardedAccount);

  await expect(
    app.getText(
      'Your account is not onboarded yet. Complete onboarding on the website.',
    ),
  ).toBeVisible();
  await expect(app.getTab('Offers')).toBeHidden();
});

test('2. Empty start: the bid form asks for a vehicle and links to the Vehicle Form', async ({
  app,
  preview,
  staffApi,
}) => {
  const { id } = await staffApi.createAppointment(IMMINENT_APPOINTMENT);
  await preview.signIn('newProvider');

  await app.openOffer(id);
  await expect(app.getText('Add a vehicle first')).toBeVisible();
  await app.tap('Add vehicle');

  await expect(app.getButton('Save vehicle')).toBeVisible();
});

test('3. Wheelchair validation: a bid with a standard vehicle is blocked with the reason', async ({
  app,
  preview,
  staffApi,
  createProviderApi,
}) => {
  const { id } = await staffApi.createAppointment({
    ...IMMINENT_APPOINTMENT,
    mobility: 'wheelchair',
  });
  await createProviderApi('newProvider').post('/vehicles', {
    make: 'Honda',
    model: 'Accord',
    color: 'Blue',
    plate: 'TW2048',
    capacity: 4,
    wheelchairAccessible: false,
  });
  await preview.signIn('newProvider');
  await app.openOffer(id);

  await app.submitBid('100');

  await expect(
    app.getText('This patient needs a wheelchair-accessible vehicle.'),
  ).toBeVisible();
  expect((await staffApi.getAppointment(id)).bids).toEqual([]);
});

test('4. Deadline: Submit shows "Bidding closed" and the form becomes read-only', async ({
  app,
  preview,
  staffApi,
  devApi,
}) => {
  const { id } = await staffApi.createAppointment(IMMINENT_APPOINTMENT);
  // A socket message would reveal the server's time and lock the form before the tap.
  await preview.page.routeWebSocket('**/live', () => {});
  await preview.signIn();
  await app.openOffer(id);
  await app.getField('Your bid').fill('100');

  await devApi.advanceClock(11 * 60);
  await app.tap(/^Submit bid/);

  await expect(app.getText('Bidding closed')).toBeVisible();
  await expect(
    app.getField('Your bid').and(preview.page.locator(':read-write')),
  ).toHaveCount(0);
  expect((await staffApi.getAppointment(id)).bids).toEqual([]);
});

test('5. Award: a push arrives within 10 seconds and the job is under Upcoming', async ({
  app,
  preview,
  staffApi,
  createProviderApi,
}) => {
  const { id } = await staffApi.createAppointment(IMMINENT_APPOINTMENT);
  const bid = await createProviderApi('provider').placeBid(id, 10_000);
  await preview.signIn();
  await app.getTab('Assignments').click();

  await staffApi.awardBid(id, bid.id);

  await expect(app.banner).toContainText('Bid won', {
    timeout: PUSH_TIMEOUT_MS,
  });
  await expect(app.getTab('Upcoming')).toHaveAttribute('aria-selected', 'true');
  await expect(app.getByTestId(`assignment-${id}`)).toContainText('Awarded');
});

test('6. Lost bid: a "not selected" push arrives and the bid shows lost', async ({
  app,
  preview,
  staffApi,
  createProviderApi,
}) => {
  const { id } = await staffApi.createAppointment(IMMINENT_APPOINTMENT);
  await createProviderApi('provider').placeBid(id, 10_000);
  const winningBid = await createProviderApi('competingProvider').placeBid(
    id,
    9_000,
  );
  await preview.signIn();
  await app.getTab('My bids').click();

  await staffApi.awardBid(id, winningBid.id);

  await expect(app.banner).toContainText('not selected');
  await expect(app.getByTestId(`offer-${id}`)).toContainText('Lost');
});

test('7. Permission denied: the trip does not start and the settings prompt appears', async ({
  app,
  preview,
  createAssignment,
  getEventTypes,
}) => {
  const { id } = await createAssignment();
  await preview.setLocationPermission('denied');
  await preview.signIn();
  await app.openAssignment(id);

  await app.tap('Start trip');
  await expect(app.getText('Location access needed')).toBeVisible();
  await app.tapInDialog('Open settings');

  await expect
    .poll(async () => (await preview.getState()).launches)
    .toMatchObject([{ target: 'settings' }]);
  expect(await getEventTypes(id)).toEqual([]);
});

test('8. Live tracking: moving 200 m stores at least 4 track points', async ({
  preview,
  staffApi,
  runningTripId,
}) => {
  const earlierPoints = await staffApi.getTrackPoints(runningTripId);

  await preview.drive(200);

  const points = await staffApi.getTrackPoints(runningTripId);
  expect(points.length - earlierPoints.length).toBeGreaterThanOrEqual(4);
});

test('9. Offline queue: 3 minutes offline uploads every point and logs one tracking_gap', async ({
  app,
  preview,
  staffApi,
  runningTripId,
  getEventTypes,
}) => {
  const uploadedTimes: string[] = [];
  await preview.setOnline(false);
  await preview.advanceClock(3 * 60);
  await expect(app.trackingIndicator).toContainText(/Offline · \d+ waiting/);
  preview.page.on('request', request => {
    const points: { recordedAt: string }[] = request.url().endsWith('/points')
      ? request.postDataJSON().points
      : [];
    uploadedTimes.push(...points.map(point => point.recordedAt));
  });

  await preview.setOnline(true);
  await expect(app.trackingIndicator).toContainText('Tracking on');

  const getStoredTimesMs = async () =>
    (await staffApi.getTrackPoints(runningTripId)).map(point =>
      Date.parse(point.recordedAt),
    );
  await expect.poll(() => uploadedTimes.length).toBeGreaterThanOrEqual(18);
  await expect
    .poll(getStoredTimesMs)
    .toEqual(
      expect.arrayContaining(uploadedTimes.map(time => Date.parse(time))),
    );
  expect(uploadedTimes).toEqual([...uploadedTimes].sort());
  expect(await getEventTypes(runningTripId)).toEqual([
    'en_route',
    'tracking_gap',
  ]);
});

test('10. Waiting fee: a 100.00 bid and 25 minutes at pickup give one invoice of 105.00', async ({
  app,
  runningTripId,
  finishTrip,
  getInvoices,
}) => {
  await finishTrip(25);
  await app.tap('View invoice');

  await expect(app.getText('$105.00')).toBeVisible();
  expect(await getInvoices(runningTripId)).toMatchObject([
    { totalCents: 10_500 },
  ]);
});

test('11. Protected vehicle: one attached to an upcoming assignment cannot be deleted', async ({
  app,
  preview,
  createAssignment,
}) => {
  const { bids } = await createAssignment();
  const vehicleCard = app.getByTestId(`vehicle-${bids[0]?.vehicle?.id}`);
  await preview.signIn();
  await app.openVehicles();
  await vehicleCard.click();

  await app.tap('Delete vehicle');
  await app.tapInDialog('Delete');

  await expect(app.getText('This vehicle is in use')).toBeVisible();
  await preview.restart();
  await app.openVehicles();
  await expect(vehicleCard).toBeVisible();
});

test('12. Deletion request: the request shows as pending', async ({
  app,
  preview,
}) => {
  await preview.signIn();
  await app.getTab('Profile').click();

  await app.tap(/^Request data deletion/);
  await app.tapInDialog('Send request');

  await expect(app.getText('Pending')).toBeVisible();
});
