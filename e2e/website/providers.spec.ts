import { readFile } from 'node:fs/promises';

import type { Schemas } from '../../dev/serverApi/jsonClient';
import { expect, INVITEE_EMAIL, test } from './fixtures';
import { PDF_FILE } from './website';

type Profile = Schemas['ProviderProfile'];

test('staff download the credentials that an invitee uploaded', async ({
  site,
  page,
  createInvitation,
}) => {
  await site.open(await createInvitation());
  await site.submitOnboarding('Cactus Cab');
  await site.open('/providers?status=invited');
  await site.getRow('Cactus Cab').click();

  const download = page.waitForEvent('download');
  await site.getButton(`Download ${PDF_FILE.name}`).click();

  expect(await readFile(await (await download).path())).toEqual(
    PDF_FILE.buffer,
  );
});

test('an upload that is no PDF or image is refused by name', async ({
  guestSite: site,
  page,
  createInvitation,
}) => {
  await site.open(await createInvitation());

  await page
    .getByLabel('Add documents')
    .setInputFiles({ ...PDF_FILE, buffer: Buffer.from('plain text') });

  await expect(page.getByRole('alert')).toContainText('license.pdf: Only PDF');
});

test('a revoked invitation’s link stops working', async ({
  site,
  page,
  createInvitation,
}) => {
  const onboardingPath = await createInvitation();
  await site.open('/providers?status=invited');
  await site.getRow(INVITEE_EMAIL).click();
  await site.getButton('Revoke').click();
  await site.submitDialog('Revoke invitation');

  await site.open(onboardingPath);

  await expect(page.getByText('This link no longer works')).toBeVisible();
});

test('staff add a service and a language', async ({
  site,
  page,
  createProviderApi,
}) => {
  const { id } = await createProviderApi('newProvider').get<Profile>('/me');
  await site.open(`/providers/${id}`);

  await site.getButton('Edit').click();
  await page.getByRole('checkbox', { name: 'Interpreting' }).check();
  await site.getField('Languages').fill('hmo');
  await page.keyboard.press('Enter');
  await site.submitDialog('Save changes');

  await expect(site.getCard('Profile')).toContainText(/Interpreting.*Hmong/);
});

test('suspension lists the affected assignments first, and can be undone', async ({
  site,
  page,
  createAssignment,
}) => {
  const { id, providerId } = await createAssignment();
  await site.open(`/providers/${providerId}`);

  await site.getButton('Suspend').click();
  await expect(site.dialog.locator(`a[href$="${id}"]`)).toBeVisible();
  await site.submitDialog('Suspend provider', { Reason: 'Insurance lapsed.' });
  await site.getButton('Reinstate').click();
  await site.submitDialog('Reinstate provider');

  await expect(page.getByText('Active', { exact: true })).toBeVisible();
});

test('a provider on a trip cannot be suspended', async ({
  site,
  createAssignment,
  uploadSteps,
}) => {
  const { id, providerId } = await createAssignment();
  await uploadSteps(id, 'en_route');
  await site.open(`/providers/${providerId}`);

  await site.getButton('Suspend').click();

  await expect(site.getButton('Suspend provider')).toBeDisabled();
});

test('completing a deletion request erases the provider', async ({
  site,
  page,
  createProviderApi,
}) => {
  const providerApi = createProviderApi('newProvider');
  const { id, companyName, email } = await providerApi.get<Profile>('/me');
  await providerApi.post('/deletion-requests');
  await site.open('/deletion-requests');

  await site.getButton('Erase data', site.getRow(companyName)).click();
  await site.submitDialog('Erase permanently');

  await site.open(`/providers/${id}`);
  await expect(page.getByText('data was erased')).toBeVisible();
  await expect(site.getCard('Profile')).not.toContainText(email);
});

test('a deletion request waits for unfinished assignments', async ({
  site,
  createAssignment,
  createProviderApi,
}) => {
  const { providerCompanyName } = await createAssignment();
  await createProviderApi('provider').post('/deletion-requests');

  await site.open('/deletion-requests');

  await expect(site.getRow(String(providerCompanyName))).toContainText(
    'Waiting on',
  );
});
