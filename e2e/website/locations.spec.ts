import { expect, test } from './fixtures';

test.beforeEach(async ({ site, staffApi }) => {
  await staffApi.post('/staff/saved-locations', {
    name: 'Zephyr Clinic',
    address: '12 N Sample St',
    area: 'Tempe',
    lat: 33.42,
    lng: -111.94,
  });
  await site.open('/locations?q=zephyr');
});

test('renaming a location leaves no copy under the old name', async ({
  site,
}) => {
  await site.getButton('Edit Zephyr Clinic').click();
  await site.submitDialog('Save location', { Name: 'Zephyr Hand Center' });

  await expect(site.getRow('Zephyr')).toHaveText([/Zephyr Hand Center/]);
});

test('a deleted location leaves the list', async ({ site, page }) => {
  await site.getButton('Delete Zephyr Clinic').click();
  await site.submitDialog('Delete location');

  await expect(page.getByText('No matches')).toBeVisible();
});
