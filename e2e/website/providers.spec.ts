import { readFile } from 'node:fs/promises';

import type { Schemas } from '../../dev/serverApi/jsonClient';
import { expect, INVITEE_EMAIL, test } from './fixtures';
import { PDF_FILE } from './website';

type Profile = Schemas['ProviderProfile'];

test('staff download the credentials that an invitee uploaded', async ({
  website,
  page,
  createInvitation,
}) => {
  await website.open(await createInvitation());
  await website.submitOnboarding('Cactus Cab');
  await website.open('/providers?status=invited');
  await website.getRow('Cactus Cab').click();

  const download = page.waitForEvent('download');
  await website.getButton(`Download ${PDF_FILE.name}`).click();

  expect(await readFile(await (await download).path())).toEqual(
    PDF_FILE.buffer,
  );
});

test('an upload that is no PDF or image is refused by name', async ({
  guestWebsite: website,
  page,
  createInvitation,
}) => {
  await website.open(await createInvitation());

  await page
    .getByLabel('Add documents')
    .setInputFiles({ ...PDF_FILE, buffer: Buffer.from('plain text') });

  await expect(page.getByRole('alert')).toContainText('license.pdf: Only PDF');
});

test('a revoked invitation’s link stops working', async ({
  website,
  page,
  createInvitation,
}) => {
  const onboardingPath = await createInvitation();
  await website.open('/providers?status=invited');
  await website.getRow(INVITEE_EMAIL).click();
  await website.getButton('Revoke').click();
  await website.submitDialog('Revoke invitation');

  await website.open(onboardingPath);

  await expect(page.getByText('This link no longer works')).toBeVisible();
});

test('staff add a service and a language', async ({
  website,
  page,
  createProviderApi,
}) => {
  const { id } = await createProviderApi('newProvider').get<Profile>('/me');
  await website.open(`/providers/${id}`);

  await website.getButton('Edit').click();
  await page.getByRole('checkbox', { name: 'Interpreting' }).check();
  await website.getField('Languages').fill('hmo');
  await page.keyboard.press('Enter');
  await website.submitDialog('Save changes');

  await expect(website.getCard('Profile')).toContainText(/Interpreting.*Hmong/);
});

test('suspension lists the affected assignments first, and can be undone', async ({
  website,
  page,
  createAssignment,
}) => {
  const { id, providerId } = await createAssignment();
  await website.open(`/providers/${providerId}`);

  await website.getButton('Suspend').click();
  await expect(website.dialog.locator(`a[href$="${id}"]`)).toBeVisible();
  await website.submitDialog('Suspend provider', {
    Reason: 'Insurance lapsed.',
  });
  await website.getButton('Reinstate').click();
  await website.submitDialog('Reinstate provider');

  await expect(page.getByText('Active', { exact: true })).toBeVisible();
});

test('a provider on a trip cannot be suspended', async ({
  website,
  createAssignment,
  uploadSteps,
}) => {
  const { id, providerId } = await createAssignment();
  await uploadSteps(id, 'en_route');
  await website.open(`/providers/${providerId}`);

  await website.getButton('Suspend').click();

  await expect(website.getButton('Suspend provider')).toBeDisabled();
});

test('completing a deletion request erases the provider', async ({
  website,
  page,
  createProviderApi,
}) => {
  const providerApi = createProviderApi('newProvider');
  const { id, companyName, email } = await providerApi.get<Profile>('/me');
  await providerApi.post('/deletion-requests');
  await website.open('/deletion-requests');

  await website.getButton('Erase data', website.getRow(companyName)).click();
  await website.submitDialog('Erase permanently');

  await website.open(`/providers/${id}`);
  await expect(page.getByText('data was erased')).toBeVisible();
  await expect(website.getCard('Profile')).not.toContainText(email);
});

test('a deletion request waits for unfinished assignments', async ({
  website,
  createAssignment,
  createProviderApi,
}) => {
  const { providerCompanyName } = await createAssignment();
  await createProviderApi('provider').post('/deletion-requests');

  await website.open('/deletion-requests');

  await expect(website.getRow(String(providerCompanyName))).toContainText(
    'Waiting on',
  );
});

test('editing a provider keeps a colleague’s change to another field', async ({
  website,
  staffApi,
  createProviderApi,
}) => {
  const { id, companyName, phone, serviceTypes, languages } =
    await createProviderApi('newProvider').get<Profile>('/me');
  await website.open(`/providers/${id}`);
  await website.getButton('Edit').click();
  await staffApi.put(`/staff/providers/${id}`, {
    companyName,
    phone,
    serviceTypes,
    languages,
    contactName: 'Kit Okafor',
  });

  await website.submitDialog('Save changes', { Phone: '6025550177' });

  await expect(website.getCard('Profile')).toContainText(
    /Kit Okafor.*\(602\) 555-0177/,
  );
});

test('an upload over the size limit is refused by name', async ({
  guestWebsite: website,
  page,
  createInvitation,
}) => {
  await website.open(await createInvitation());
  await expect(page.getByText('up to 10 MB each')).toBeVisible();

  await page
    .getByLabel('Add documents')
    .setInputFiles({ ...PDF_FILE, buffer: Buffer.alloc(10 * 1024 * 1024 + 1) });

  await expect(page.getByRole('alert')).toContainText(
    'license.pdf: This file is larger than 10 MB.',
  );
});
