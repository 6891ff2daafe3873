import type { Locator, Page } from '@playwright/test';

import { expect, test, ZEPHYR_CLINIC } from './fixtures';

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
  website,
  page,
  staffApi,
}) => {
  await staffApi.post('/staff/saved-locations', ZEPHYR_CLINIC);
  await website.open();
  await expect(website.getHeading('Board')).toBeVisible();
  await page.keyboard.press('n');
  await expect(website.getField('First name')).toBeFocused();

  const entries: [Locator, string][] = [
    [website.getField('First name'), 'Marisol'],
    [website.getField('Last initial'), 'q'],
    [website.getField('Pickup date'), 'tomorrow'],
    [website.getField('Pickup time'), '2p'],
    [website.getField('Pickup address'), '5 Elm St'],
    [website.getField('Area', website.getStop('Pickup')), 'Mesa'],
    [
      website.getField('Coordinates', website.getStop('Pickup')),
      '33.41 -111.83',
    ],
    [website.getField('Destination address'), 'zephyr'],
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

  await expect(website.getHeading('Marisol Q.')).toBeVisible();
});

test('a row is found and opened without the mouse', async ({
  website,
  page,
  staffApi,
}) => {
  await staffApi.createAppointment(
    {},
    { patientFirstName: 'Zelda', patientLastInitial: 'Q' },
  );
  await website.open();
  await expect(page.getByRole('table')).toBeVisible();

  await page.keyboard.type('/zelda\n');
  await expect(page).toHaveURL(/q=zelda/);
  await expect(website.getRowLinks()).toHaveText(['Zelda Q.']);
  await page.keyboard.type('j\n');

  await expect(website.getHeading('Zelda Q.')).toBeVisible();
});

test('a dialog opened from the menu returns the focus on Escape', async ({
  website,
  page,
  createAssignment,
}) => {
  await website.open(`/appointments/${(await createAssignment()).id}`);
  await tabTo(page, website.getButton('Actions'));
  await page.keyboard.press('Enter');
  await page.keyboard.press('ArrowUp');
  await page.keyboard.press('Enter');
  await expect(website.getField('Reason')).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(website.getButton('Actions')).toBeFocused();
});

test('Escape asks before it discards a typed reason', async ({
  website,
  page,
  createAssignment,
}) => {
  await website.open(`/appointments/${(await createAssignment()).id}`);
  await website.chooseAction('Cancel appointment');
  await website.getField('Reason').fill('The clinic called.');

  await page.keyboard.press('Escape');

  await expect(website.getButton('Discard')).toBeFocused();
  await expect(website.getField('Reason')).toHaveValue('The clinic called.');
});

test('single-key shortcuts can be turned off', async ({ website, page }) => {
  await website.open();
  await expect(website.getHeading('Board')).toBeVisible();
  await page.keyboard.press('?');
  await page
    .getByRole('checkbox', { name: 'Use single-key shortcuts' })
    .uncheck();
  await page.keyboard.press('Escape');

  await page.keyboard.press('/');

  await expect(page.getByRole('searchbox')).not.toBeFocused();
});
