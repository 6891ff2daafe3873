import { expect, IMMINENT_APPOINTMENT, test } from './fixtures';

test('a new offer appears without refreshing', async ({
  app,
  preview,
  staffApi,
}) => {
  await preview.signIn();
  await expect(app.getText(/^\d+ open/)).toBeVisible();

  const { id } = await staffApi.createAppointment(IMMINENT_APPOINTMENT);

  await expect(app.getByTestId(`offer-${id}`)).toBeVisible();
});

test('adding the first vehicle leads back to the bid', async ({
  app,
  preview,
  staffApi,
}) => {
  const { id } = await staffApi.createAppointment(IMMINENT_APPOINTMENT);
  await preview.signIn('newProvider');
  await app.openOffer(id);

  await app.tap('Add vehicle');
  await app.saveVehicle();
  await app.submitBid('85');

  await expect(app.getButton('Edit bid')).toBeVisible();
});

test.describe('with an offer open', () => {
  let id: string;

  test.beforeEach(async ({ app, preview, staffApi }) => {
    ({ id } = await staffApi.createAppointment(IMMINENT_APPOINTMENT));
    await preview.signIn();
    await app.openOffer(id);
    await expect(app.getField('Your bid')).toBeVisible();
  });

  test('a bid marks the offer in the list', async ({ app }) => {
    await app.submitBid('100');
    await expect(app.getButton('Edit bid')).toBeVisible();

    await app.tap('Back');

    await expect(app.getByTestId(`offer-${id}`)).toContainText('Bid placed');
  });

  test('a bid can be edited', async ({ app, staffApi }) => {
    await app.submitBid('100');

    await app.tap('Edit bid');
    await app.submitBid('$1,250.50');

    await expect(app.getButton('Edit bid')).toBeVisible();
    expect((await staffApi.getAppointment(id)).bids).toMatchObject([
      { amountCents: 125_050 },
    ]);
  });

  test('a bid can be withdrawn', async ({ app }) => {
    await app.submitBid('100');

    await app.tap('Withdraw bid');
    await app.tapInDialog('Withdraw');

    await expect(app.getText('You withdrew your bid.')).toBeVisible();
  });

  test('a bid whose response is lost is found to be stored', async ({
    app,
    page,
  }) => {
    await page.route(
      `**/bids/${id}`,
      async route => {
        await route.fetch();
        await route.abort();
      },
      { times: 1 },
    );

    await app.submitBid('100');

    await expect(app.getButton('Edit bid')).toBeVisible();
  });

  test('bidding is disabled offline', async ({ app, preview }) => {
    await preview.setOnline(false);

    await expect(app.getButton(/^Submit bid/)).toBeDisabled();
  });

  test('the form closes when the deadline passes', async ({ app, preview }) => {
    await preview.advanceClock(11 * 60);

    await expect(app.getText('Bidding closed')).toBeVisible();
  });

  test('an award to a competitor closes it', async ({
    app,
    staffApi,
    createProviderApi,
  }) => {
    await createProviderApi('competingProvider').placeBid(id, 9_000);

    await staffApi.awardBid(id);

    await expect(
      app.getText('This job was awarded to another provider.'),
    ).toBeVisible();
  });

  test('a cancellation closes it', async ({ app, staffApi }) => {
    await staffApi.cancelAppointment(id);

    await expect(
      app.getText('The coordinator cancelled this appointment.'),
    ).toBeVisible();
  });
});
