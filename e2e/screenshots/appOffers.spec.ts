import { expect, test } from './appCapture';

const SOON = { pickupInMinutes: 150, deadlineInMinutes: 9 };

test('offer lists', async ({ app, preview, devApi, capture }) => {
  await preview.signIn();
  await capture('offers');
  await preview.setOnline(false);
  await capture('offers-offline');
  await preview.page
    .getByTestId(/^offer-/)
    .first()
    .click();
  await capture('offer-offline-summary');

  await devApi.advanceClock(14 * 24 * 3600);
  await preview.setOnline(true);
  await preview.signIn();
  await expect(app.getText('No open offers right now.')).toBeVisible();
  await capture('offers-empty');
});

test('bidding', async ({ app, preview, staffApi, capture }) => {
  const { id } = await staffApi.createAppointment({
    ...SOON,
    mobility: 'wheelchair',
  });
  await preview.signIn();
  await app.openOffer(id);
  await capture('offer');
  await app.submitBid('1.250');
  await capture('offer-invalid-amount', { isScrolledToEnd: true });
  await app.getField('Your bid').fill('100.00');
  await preview.setOnline(false);
  await capture('offer-offline');
  await preview.setOnline(true);
  await app.submitBid('100.00');
  await expect(app.getButton('Edit bid')).toBeVisible();
  await capture('offer-bid-placed');
  await app.tap('Withdraw bid');
  await capture('offer-withdraw-confirmation');
  await app.tapInDialog('Keep bid');
  await staffApi.awardBid(id);
  await app.tap('Dismiss');
  await expect(app.getButton('View assignment')).toBeVisible();
  await capture('offer-won');
});

test('closing', async ({
  app,
  preview,
  staffApi,
  createProviderApi,
  capture,
}) => {
  const { id } = await staffApi.createAppointment({ ...SOON, roundTrip: true });
  const bid = await createProviderApi('competingProvider').placeBid(id, 9000);
  await preview.signIn();
  await app.openOffer(id);
  await app.getField('Your bid').fill('140');
  await preview.advanceClock(10 * 60);
  await expect(app.getText('Bidding closed')).toBeVisible();
  await capture('offer-deadline-passed');
  await staffApi.awardBid(id, bid.id);
  await expect(app.getText('awarded to another provider')).toBeVisible();
  await capture('offer-awarded-elsewhere');
});

test('lost bid', async ({
  app,
  preview,
  staffApi,
  createProviderApi,
  capture,
}) => {
  const { id } = await staffApi.createAppointment(SOON);
  await createProviderApi('provider').placeBid(id, 12_000);
  const winningBid = await createProviderApi('competingProvider').placeBid(
    id,
    9000,
  );
  await staffApi.awardBid(id, winningBid.id);
  await preview.signIn();
  await app.getTab('My bids').click();
  await capture('bids');
  await app.openOffer(id);
  await capture('offer-lost');
});

test('unfit and booked vehicle', async ({
  app,
  preview,
  staffApi,
  createAssignment,
  capture,
}) => {
  await createAssignment({ ...SOON, mobility: 'wheelchair' });
  const { id } = await staffApi.createAppointment({
    ...SOON,
    mobility: 'wheelchair',
  });
  await preview.signIn();
  await app.openOffer(id);
  await capture('offer-overlap', { isScrolledToEnd: true });
  await preview.page.getByRole('combobox').selectOption({ index: 2 });
  await capture('offer-unfit-vehicle', { isScrolledToEnd: true });
});

test('no vehicle', async ({ app, preview, staffApi, capture }) => {
  const { id } = await staffApi.createAppointment(SOON);
  await preview.signIn('newProvider');
  await app.openOffer(id);
  await capture('offer-no-vehicle');
});

test('interpreting offer', async ({ app, preview, staffApi, capture }) => {
  const { id } = await staffApi.createAppointment({
    ...SOON,
    serviceType: 'interpreting',
    languageCode: 'es',
  });
  await preview.signIn('interpreter');
  await capture('offers-interpreter');
  await app.openOffer(id);
  await app.getField('Your bid').fill('95');
  await capture('offer-interpreting');
});

test('long names', async ({
  app,
  preview,
  staffApi,
  createProviderApi,
  capture,
}) => {
  const { id } = await staffApi.createAppointment(
    {
      pickupInMinutes: 40,
      deadlineInMinutes: 5,
      roundTrip: true,
      mobility: 'wheelchair',
    },
    {
      patientFirstName: 'María de los Ángeles Guadalupe Concepción',
      pickupArea:
        'Ahwatukee Foothills Village and South Mountain Preserve, Phoenix',
      pickupAddress:
        'The Residences at Desert Botanical Terrace Assisted Living, 14820 North Frank Lloyd Wright Boulevard, Building C, Apartment 2214, Scottsdale, AZ 85260',
      driverInstructions:
        'Use the east gate and call the front desk. The patient needs help with two steps at the door and travels with a folding walker and an oxygen tank.',
    },
  );
  await preview.signIn();
  await capture('offers-long-names');
  await app.openOffer(id);
  await capture('offer-long-names');
  await app.tap('Back');
  await createProviderApi('provider').placeBid(id, 499_999);
  await staffApi.awardBid(id);
  await app.tap('Dismiss');
  await app.openAssignment(id);
  await capture('assignment-long-names');
  await app.tap('Start trip');
  await capture('trip-long-names');
});
