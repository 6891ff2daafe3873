import { expect, test, ZEPHYR_CLINIC } from './fixtures';

test.beforeEach(async ({ website, staffApi }) => {
  await staffApi.post('/staff/saved-locations', ZEPHYR_CLINIC);
  await website.open('/locations?q=zephyr');
});

test('renaming a location leaves no copy under the old name', async ({
  website,
}) => {
  await website.getButton('Edit Zephyr Clinic').click();
  await website.submitDialog('Save location', { Name: 'Zephyr Hand Center' });

  await expect(website.getRow('Zephyr')).toHaveText([/Zephyr Hand Center/]);
});

test('a deleted location leaves the list', async ({ website, page }) => {
  await website.getButton('Delete Zephyr Clinic').click();
  await website.submitDialog('Delete location');

  await expect(page.getByText('No matches')).toBeVisible();
});
