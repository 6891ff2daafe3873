import { addDays } from '../../web/src/utils/calendar';
import { expect, test } from './fixtures';

const PATIENT = { patientFirstName: 'Zelda', patientLastInitial: 'Q' };

test('a new bid appears under Needs attention without a reload', async ({
  website,
  staffApi,
  createProviderApi,
}) => {
  const { id } = await staffApi.createAppointment(
    { pickupInMinutes: 90, deadlineInMinutes: 10 },
    PATIENT,
  );
  await website.open();
  await expect(website.getRow('Zelda Q.')).toContainText('No bids yet');

  await createProviderApi('provider').placeBid(id, 8450);

  await expect(website.getRow('Zelda Q.')).toContainText('1 bid from $84.50');
});

test('a search spans every day and survives a reload', async ({
  website,
  page,
  staffApi,
}) => {
  await staffApi.createAppointment({ pickupInMinutes: 20 * 24 * 60 }, PATIENT);
  await website.open();

  await page.getByRole('searchbox').fill('zelda');
  await expect(page).toHaveURL(/q=zelda/);
  await page.reload();

  await expect(page.getByRole('searchbox')).toHaveValue('zelda');
  await expect(website.getRowLinks()).toHaveText(['Zelda Q.']);
});

test('a day lists its appointments at the pickup’s own time', async ({
  website,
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
  await website.open();

  await website.getField('Day').fill(date);

  await expect(website.getRow('Zelda Q.')).toContainText('9:15 AMHST');
});

test('a failed load can be retried', async ({ website, page }) => {
  // A silent socket causes no refetch, which leaves the retry to the button.
  await page.routeWebSocket('**/staff/live', () => {});
  await page.route('**/staff/appointments?*', route => route.abort());
  await website.open();
  await expect(page.getByRole('alert')).toContainText('can’t be reached');

  await page.unroute('**/staff/appointments?*');
  await website.getButton('Try again').click();

  await expect(page.getByRole('table')).toBeVisible();
});

test('the board reconnects and catches up after the socket drops', async ({
  website,
  page,
  staffApi,
}) => {
  let isSocketBlocked = true;
  await page.routeWebSocket('**/staff/live', socket =>
    isSocketBlocked ? socket.close({ code: 1013 }) : socket.connectToServer(),
  );
  await website.open('/?view=all&q=zelda');
  await expect(page.getByText('Reconnecting.')).toBeVisible();
  await staffApi.createAppointment({}, PATIENT);

  isSocketBlocked = false;

  await expect(website.getRow('Zelda Q.')).toBeVisible({ timeout: 30_000 });
  await expect(page.getByText('Reconnecting.')).toBeHidden();
});

test('a filter survives a reload', async ({ website, page, staffApi }) => {
  await staffApi.createAppointment({ serviceType: 'interpreting' }, PATIENT);
  await staffApi.createAppointment({}, { ...PATIENT, patientLastInitial: 'R' });
  await website.open('/?view=all&q=zelda');

  await website.getField('Service').selectOption('Interpreting');
  await expect(page).toHaveURL(/service=interpreting/);
  await page.reload();

  await expect(website.getRowLinks()).toHaveText(['Zelda Q.']);
});

test('an open board moves to the next day at the company’s midnight', async ({
  website,
  devApi,
  staffApi,
  getServerTime,
}) => {
  const lastDate = (await getServerTime(3 * 24 * 60))
    .toISOString()
    .slice(0, 10);
  const nextDate = addDays(lastDate, 1);
  const untilLateEveningMs =
    Date.parse(`${lastDate}T23:50:00-07:00`) - Date.now();
  await devApi.advanceClock(untilLateEveningMs / 1000);
  await website.open('/?view=all');
  await expect(website.getField('Day')).toHaveValue(lastDate);

  await devApi.advanceClock(10 * 60);
  // The refetch that this prompts tells the page the server's time.
  await staffApi.createAppointment();

  await expect(website.getField('Day')).toHaveValue(nextDate);
});

test.describe('with more than one page of appointments', () => {
  test.beforeEach(async ({ website, staffApi, devApi }) => {
    const draft = await devApi.createAppointmentDraft({});
    for (let index = 0; index < 105; index++) {
      await staffApi.post('/staff/appointments', { ...draft, ...PATIENT });
    }
    await website.open('/?view=all&q=zelda');
    await expect(website.getRowLinks()).toHaveCount(100);
  });

  test('scrolling loads the rest', async ({ website }) => {
    await website.getRowLinks().last().scrollIntoViewIfNeeded();

    await expect(website.getRowLinks()).toHaveCount(105);
  });

  test('Back and then J continue where the list was left', async ({
    website,
    page,
  }) => {
    const link = website.getRowLinks().nth(60);
    await link.click();

    await website.getButton('Back').click();
    await expect(link).toBeInViewport();
    await page.keyboard.press('j');

    await expect(page.locator('.row-link:focus')).toBeVisible();
    await expect(website.getRowLinks().first()).not.toBeInViewport();
  });
});
