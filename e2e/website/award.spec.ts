import { expect, test } from './fixtures';

test('awarding marks one bid won and the other not selected', async ({
  site,
  staffApi,
  createProviderApi,
}) => {
  const { id } = await staffApi.createAppointment();
  await createProviderApi('provider').placeBid(id, 9000);
  await createProviderApi('competingProvider').placeBid(id, 8000);
  await site.open(`/appointments/${id}`);
  const bids = site
    .getCard('Bids')
    .getByRole('listitem')
    .filter({ hasText: '$' });
  await expect(bids).toContainText(['$80.00Lowest', '$90.00']);

  await site.getButton(/^Award to/, bids.last()).click();
  await site.submitDialog('Award for $90.00');

  await expect(bids).toContainText(['$90.00Won', '$80.00Not selected']);
});

test('a bid that changes during confirmation must be confirmed again', async ({
  site,
  staffApi,
  createProviderApi,
}) => {
  const { id } = await staffApi.createAppointment();
  const providerApi = createProviderApi('provider');
  await providerApi.placeBid(id, 9000);
  await site.open(`/appointments/${id}`);
  await site.getButton(/^Award to/).click();

  await providerApi.placeBid(id, 15_000);

  await expect(site.getButton('Award for $90.00')).toBeDisabled();
  await site.getButton('Use new amount').click();
  await site.submitDialog('Award for $150.00');
  await expect(site.getCard('Provider')).toContainText('$150.00');
});

test('a bid warns of the provider’s assignment at the same time', async ({
  site,
  staffApi,
  createAssignment,
  createProviderApi,
}) => {
  const timing = { pickupInMinutes: 20 * 24 * 60, deadlineInMinutes: 60 };
  await createAssignment(timing);
  const { id } = await staffApi.createAppointment(timing);
  await createProviderApi('provider').placeBid(id, 9000);

  await site.open(`/appointments/${id}`);

  await expect(site.getCard('Bids')).toContainText(
    /Overlaps their .* assignment/,
  );
});

test('another company’s appointment is not found', async ({
  site,
  createStaffApi,
}) => {
  const { id } = await createStaffApi('otherCompanyStaff').createAppointment();

  await site.open(`/appointments/${id}`);

  await expect(site.page.getByText('Not found')).toBeVisible();
});
