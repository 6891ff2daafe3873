import type { Page } from '@playwright/test';

import { PREVIEW_URL } from '../environment';
import { expect, test } from '../support/fixtures';

test.use({ viewport: { width: 1440, height: 900 } });

function getPhone(page: Page) {
  return page.getByTitle('Phone').contentFrame();
}

function getSection(page: Page, name: string) {
  return page.getByRole('region', { name, exact: true });
}

/** In the background, a message becomes a system notification. */
function lockScreen(page: Page) {
  return page.getByRole('switch', { name: 'Screen locked' }).check();
}

test.beforeEach(async ({ page }) => {
  await page.goto(PREVIEW_URL);
  await getSection(page, 'Account')
    .getByRole('button', { name: 'Sign in' })
    .click();
  await expect(
    getPhone(page).getByRole('heading', { name: 'Offers' }),
  ).toBeVisible();
});

test('awarding an offer notifies the phone', async ({ page }) => {
  await lockScreen(page);

  await page
    .getByRole('button', { name: 'Award', exact: true })
    .first()
    .click();

  await expect(
    getPhone(page).getByRole('region', { name: 'Lock screen' }),
  ).toContainText(/won/i);
});

test('a push message in the background is listed outside the app', async ({
  page,
}) => {
  await lockScreen(page);

  await getSection(page, 'Push messages')
    .getByRole('button', { name: 'New offer' })
    .click();

  await expect(getSection(page, 'Outside the app')).toContainText('New offer');
});

test('creating an offer sends it to the phone', async ({ page }) => {
  await lockScreen(page);

  await page.getByRole('button', { name: 'Create' }).click();

  await expect(getSection(page, 'Outside the app')).toContainText('New offer');
});

test('awarding an offer to a competitor tells the phone that its bid lost', async ({
  page,
  staffApi,
  createProviderApi,
}) => {
  const { id } = await staffApi.createAppointment({
    pickupInMinutes: 15,
    deadlineInMinutes: 5,
  });
  await createProviderApi('provider').placeBid(id, 12_000);
  await lockScreen(page);

  await getSection(page, 'Appointments')
    .getByRole('listitem')
    .first()
    .filter({ hasText: '1 bid' })
    .getByRole('button', { name: 'To competitor' })
    .click();

  await expect(getSection(page, 'Outside the app')).toContainText(
    'not selected',
  );
});

test('disputing an invoice notifies the phone', async ({ page }) => {
  await lockScreen(page);

  await getSection(page, 'Invoices')
    .getByRole('button', { name: 'Dispute' })
    .first()
    .click();

  await expect(getSection(page, 'Outside the app')).toContainText(
    'Invoice disputed',
  );
});

test('advancing the clock moves the server’s clock', async ({
  page,
  devApi,
}) => {
  await page.getByRole('button', { name: '+25 min' }).click();

  await expect.poll(devApi.getClock).toEqual({ offsetSeconds: 25 * 60 });
});

test('the text size control scales the app’s text', async ({ page }) => {
  const heading = getPhone(page).getByRole('heading', { name: 'Offers' });

  await page.getByRole('button', { name: '125%' }).click();

  await expect(heading).toHaveCSS('font-size', '30px');
});

test('the panel is hidden at phone width', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });

  await expect(page.getByRole('heading', { name: 'Offers' })).toBeVisible();
  await expect(getSection(page, 'Account')).toBeHidden();
});
