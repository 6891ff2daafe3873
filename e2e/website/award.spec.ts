import type { Schemas } from '../../dev/serverApi/jsonClient';
import { expect, test } from './fixtures';
import { TABLET_VIEWPORT } from './website';

test('awarding marks one bid won and the other not selected', async ({
  website,
  staffApi,
  createProviderApi,
}) => {
  const { id } = await staffApi.createAppointment();
  await createProviderApi('provider').placeBid(id, 9000);
  await createProviderApi('competingProvider').placeBid(id, 8000);
  await website.open(`/appointments/${id}`);
  const bids = website
    .getCard('Bids')
    .getByRole('listitem')
    .filter({ hasText: '$' });
  await expect(bids).toContainText(['$80.00Lowest', '$90.00']);

  await website.getButton(/^Award to/, bids.last()).click();
  await website.submitDialog('Award for $90.00');

  await expect(bids).toContainText(['$90.00Won', '$80.00Not selected']);
});

test('a bid that changes during confirmation must be confirmed again', async ({
  website,
  staffApi,
  createProviderApi,
}) => {
  const { id } = await staffApi.createAppointment();
  const providerApi = createProviderApi('provider');
  await providerApi.placeBid(id, 9000);
  await website.open(`/appointments/${id}`);
  await website.getButton(/^Award to/).click();

  await providerApi.placeBid(id, 15_000);

  await expect(website.getButton('Award for $90.00')).toBeDisabled();
  await website.getButton('Use new amount').click();
  await website.submitDialog('Award for $150.00');
  await expect(website.getCard('Provider')).toContainText('$150.00');
});

test('a bid warns of the provider’s assignment at the same time', async ({
  website,
  staffApi,
  createAssignment,
  createProviderApi,
}) => {
  const timing = { pickupInMinutes: 20 * 24 * 60, deadlineInMinutes: 60 };
  await createAssignment(timing);
  const { id } = await staffApi.createAppointment(timing);
  await createProviderApi('provider').placeBid(id, 9000);

  await website.open(`/appointments/${id}`);

  await expect(website.getCard('Bids')).toContainText(
    /Overlaps their .* assignment/,
  );
});

test('another company’s appointment is not found', async ({
  website,
  createStaffApi,
}) => {
  const { id } = await createStaffApi('otherCompanyStaff').createAppointment();

  await website.open(`/appointments/${id}`);

  await expect(website.page.getByText('Not found')).toBeVisible();
});

test('awarding a bid that was withdrawn during confirmation is refused', async ({
  website,
  staffApi,
  createProviderApi,
}) => {
  const { id } = await staffApi.createAppointment();
  const providerApi = createProviderApi('provider');
  await providerApi.placeBid(id, 9000);
  await website.open(`/appointments/${id}`);
  await website.getButton(/^Award to/).click();
  await providerApi.delete(`/bids/${id}`);

  await website.getButton('Award for $90.00').click();

  await expect(website.dialog.getByRole('alert')).toContainText(
    'withdrew this bid',
  );
});

test('the audit log names who awarded', async ({
  website,
  staffApi,
  createAssignment,
}) => {
  const { name } = await staffApi.get<Schemas['StaffProfile']>('/staff/me');
  const { id } = await createAssignment();

  await website.open('/audit-log?action=appointment_awarded');

  await expect(website.page.locator(`tr:has(a[href$="${id}"])`)).toContainText(
    name,
  );
});

test('at tablet width the provider’s phone number is in view without scrolling', async ({
  website,
  page,
  createAssignment,
}) => {
  await page.setViewportSize(TABLET_VIEWPORT);

  await website.open(`/appointments/${(await createAssignment()).id}`);

  await expect(
    website.getCard('Provider').locator('a[href^="tel:"]'),
  ).toBeInViewport();
});
