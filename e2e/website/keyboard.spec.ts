import type { Locator, Page } from '@playwright/test';

import { expect, test } from './fixtures';

const MAX_TAB_COUNT = 30;

async function tabTo(page: Page, target: Locator): Promise<void> {
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await target.evaluate(element => element === document.activeElement)) {
      break;
    }
    await page.keyboard.press('Tab');
  }
  await expect(target).toBeFocused();
}

test('an appointment is created without the mouse', async ({
  site,
  page,
  staffApi,
}) => {
  await staffApi.post('/staff/saved-locations', {
    name: 'Zephyr Clinic',
    address: '12 N Sample St',
    area: 'Tempe',
    lat: 33.42,
    lng: -111.94,
  });
  await site.open();
  await expect(site.getHeading('Board')).toBeVisible();
  await page.keyboard.press('n');
  await expect(site.getField('First name')).toBeFocused();

  const entries: [Locator, string][] = [
    [site.getField('First name'), 'Marisol'],
    [site.getField('Last initial'), 'q'],
    [site.getField('Pickup date'), 'tomorrow'],
    [site.getField('Pickup time'), '2p'],
    [site.getField('Pickup address'), '5 Elm St'],
    [site.getField('Area', site.getStop('Pickup')), 'Mesa'],
    [site.getField('Coordinates', site.getStop('Pickup')), '33.41 -111.83'],
    [site.getField('Destination address'), 'zephyr'],
  ];
  for (const [field, text] of entries) {
    await tabTo(page, field);
    await page.keyboard.type(text);
  }
  await expect(
    page.getByRole('option', { name: 'Zephyr Clinic' }),
  ).toBeVisible();
  await page.keyboard.press('Enter');
  await page.keyboard.press('Control+Enter');

  await expect(site.getHeading('Marisol Q.')).toBeVisible();
});

test('a row is found and opened without the mouse', async ({
  site,
  page,
  staffApi,
}) => {
  await staffApi.createAppointment(
    {},
    { patientFirstName: 'Zelda', patientLastInitial: 'Q' },
  );
  await site.open();
  await expect(page.getByRole('table')).toBeVisible();

  await page.keyboard.type('/zelda\n');
  await expect(page).toHaveURL(/q=zelda/);
  await expect(page.getByRole('table').getByRole('link')).toHaveText([
    'Zelda Q.',
  ]);
  await page.keyboard.type('j\n');

  await expect(site.getHeading('Zelda Q.')).toBeVisible();
});

test('a dialog opened from the menu returns the focus on Escape', async ({
  site,
  page,
  createAssignment,
}) => {
  await site.open(`/appointments/${(await createAssignment()).id}`);
  await tabTo(page, site.getButton('Actions'));
  await page.keyboard.press('Enter');
  await page.keyboard.press('ArrowUp');
  await page.keyboard.press('Enter');
  await expect(site.getField('Reason')).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(site.getButton('Actions')).toBeFocused();
});

test('Escape asks before it discards a typed reason', async ({
  site,
  page,
  createAssignment,
}) => {
  await site.open(`/appointments/${(await createAssignment()).id}`);
  await site.chooseAction('Cancel appointment');
  await site.getField('Reason').fill('The clinic called.');

  await page.keyboard.press('Escape');

  await expect(site.getButton('Discard')).toBeFocused();
  await expect(site.getField('Reason')).toHaveValue('The clinic called.');
});

test('single-key shortcuts can be turned off', async ({ site, page }) => {
  await site.open();
  await expect(site.getHeading('Board')).toBeVisible();
  await page.keyboard.press('?');
  await page
    .getByRole('checkbox', { name: 'Use single-key shortcuts' })
    .uncheck();
  await page.keyboard.press('Escape');

  await page.keyboard.press('/');

  await expect(page.getByRole('searchbox')).not.toBeFocused();
});
