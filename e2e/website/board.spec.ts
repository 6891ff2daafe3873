import { expect, test } from './fixtures';

const PATIENT = { patientFirstName: 'Zelda', patientLastInitial: 'Q' };

test('a new bid appears under Needs attention without a reload', async ({
  site,
  staffApi,
  createProviderApi,
}) => {
  const { id } = await staffApi.createAppointment(
    { pickupInMinutes: 90, deadlineInMinutes: 10 },
    PATIENT,
  );
  await site.open();
  await expect(site.getRow('Zelda Q.')).toContainText('No bids yet');

  await createProviderApi('provider').placeBid(id, 8450);

  await expect(site.getRow('Zelda Q.')).toContainText('1 bid from $84.50');
});

test('a search spans every day and survives a reload', async ({
  site,
  page,
  staffApi,
}) => {
  await staffApi.createAppointment({ pickupInMinutes: 20 * 24 * 60 }, PATIENT);
  await site.open();

  await page.getByRole('searchbox').fill('zelda');
  await expect(page).toHaveURL(/q=zelda/);
  await page.reload();

  await expect(page.getByRole('searchbox')).toHaveValue('zelda');
  await expect(page.getByRole('table').getByRole('link')).toHaveText([
    'Zelda Q.',
  ]);
});

test('a day lists its appointments at the pickup’s own time', async ({
  site,
  staffApi,
  getServerTime,
}) => {
  const date = (await getServerTime(30 * 24 * 60)).toISOString().slice(0, 10);
  await staffApi.createAppointment(
    {},
    {
      ...PATIENT,
      timeZone: 'Pacific/Honolulu',
      scheduledPickupAt: `${date}T09:15:00-10:00`,
    },
  );
  await site.open();

  await site.getField('Day').fill(date);

  await expect(site.getRow('Zelda Q.')).toContainText('9:15 AMHST');
});

test('a failed load can be retried', async ({ site, page }) => {
  // A silent socket causes no refetch, which leaves the retry to the button.
  await page.routeWebSocket('**/staff/live', () => {});
  await page.route('**/staff/appointments?*', route => route.abort());
  await site.open();
  await expect(page.getByRole('alert')).toContainText('can’t be reached');

  await page.unroute('**/staff/appointments?*');
  await site.getButton('Try again').click();

  await expect(page.getByRole('table')).toBeVisible();
});

test('the board reconnects and catches up after the socket drops', async ({
  site,
  page,
  staffApi,
}) => {
  let isSocketBlocked = true;
  await page.routeWebSocket('**/staff/live', socket =>
    isSocketBlocked ? socket.close({ code: 1013 }) : socket.connectToServer(),
  );
  await site.open('/?view=all&q=zelda');
  await expect(page.getByText('Reconnecting.')).toBeVisible();
  await staffApi.createAppointment({}, PATIENT);

  isSocketBlocked = false;

  await expect(site.getRow('Zelda Q.')).toBeVisible({ timeout: 30_000 });
  await expect(page.getByText('Reconnecting.')).toBeHidden();
});

test('a list longer than one page loads the rest on scrolling', async ({
  site,
  page,
  staffApi,
  devApi,
}) => {
  const draft = await devApi.createAppointmentDraft({});
  for (let index = 0; index < 105; index++) {
    await staffApi.post('/staff/appointments', { ...draft, ...PATIENT });
  }
  const links = page.getByRole('table').getByRole('link');
  await site.open('/?view=all&q=zelda');
  await expect(links).toHaveCount(100);

  await links.last().scrollIntoViewIfNeeded();

  await expect(links).toHaveCount(105);
});
