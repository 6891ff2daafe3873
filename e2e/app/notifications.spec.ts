import { expect, IMMINENT_APPOINTMENT, test } from './fixtures';

test('tapping an offer banner opens the offer', async ({
  app,
  preview,
  staffApi,
}) => {
  await preview.signIn();
  const { pickupAddress } = await staffApi.createAppointment(
    IMMINENT_APPOINTMENT,
    { pickupAddress: '77 Banner Test Road' },
  );

  await app.banner.getByText('New offer').click();

  await expect(app.getText(pickupAddress)).toBeVisible();
});

test('in the background, an award is a system notification that opens the assignment', async ({
  app,
  preview,
  createAssignment,
}) => {
  const findAward = async () =>
    (await preview.getState()).notifications.find(
      ({ title }) => title === 'Bid won',
    );
  await preview.signIn();
  await preview.setInForeground(false);
  await createAssignment();
  await expect.poll(findAward).toBeDefined();

  await app.getText('Bid won').click();

  await expect(app.getButton('Start trip')).toBeVisible();
});

test('an award made while offline is announced on reconnect', async ({
  app,
  preview,
  createAssignment,
}) => {
  await preview.signIn();
  await preview.setOnline(false);
  await createAssignment();

  await preview.setOnline(true);

  await expect(app.banner).toContainText('Bid won');
});

test('a disputed invoice is announced and shows the reason', async ({
  app,
  staffApi,
  runningTripId,
  finishTrip,
  getInvoices,
}) => {
  await finishTrip();
  await expect(app.getButton('View invoice')).toBeVisible();
  const [invoice] = await getInvoices(runningTripId);

  await staffApi.decideInvoice(
    String(invoice?.id),
    'disputed',
    'The route was shorter.',
  );
  await app.banner.getByText('Invoice disputed').click();

  await expect(app.getText('The route was shorter.')).toBeVisible();
});

test('a toggle that is off silences its notifications, but not an award', async ({
  app,
  page,
  preview,
  createAssignment,
}) => {
  const getTitles = async () =>
    (await preview.getState()).notifications.map(({ title }) => title);
  await preview.signIn();
  await app.getTab('Profile').click();
  const toggleResponse = page.waitForResponse(
    response =>
      response.request().postData()?.includes('"offers":false') ?? false,
  );
  await page.getByRole('switch', { name: 'New offers' }).click();
  await (await toggleResponse).finished();
  await preview.setInForeground(false);

  await createAssignment();

  await expect.poll(getTitles).toContain('Bid won');
  expect((await getTitles()).join()).not.toContain('New offer');
});
