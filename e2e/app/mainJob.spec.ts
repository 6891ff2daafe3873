import { logins } from '../support/logins';
import { expect, IMMINENT_APPOINTMENT, test } from './fixtures';

test('a provider bids, wins, drives the trip and opens its one invoice', async ({
  app,
  preview,
  staffApi,
  finishTrip,
  getInvoices,
}) => {
  const { id } = await staffApi.createAppointment(IMMINENT_APPOINTMENT);
  await preview.open();
  await app.submitSignIn(logins.provider);

  await test.step('bid 100.00', async () => {
    await app.openOffer(id);
    await app.submitBid('100.00');
    await expect(app.getButton('Edit bid')).toBeVisible();
    await app.tap('Back');
  });

  await test.step('see the award arrive without refreshing', async () => {
    await app.getTab('Assignments').click();
    await staffApi.awardBid(id);
    await expect(app.getByTestId(`assignment-${id}`)).toContainText('Awarded');
  });

  await test.step('drive, and wait 25 minutes at pickup', async () => {
    await app.startTrip(id);
    await finishTrip(25);
    await expect(app.getText('Trip complete')).toBeVisible();
  });

  await test.step('open the invoice', async () => {
    await app.tap('View invoice');
    await expect(app.getText('10 min × $0.50')).toBeVisible();
    await expect(app.getText('$105.00')).toBeVisible();
  });

  expect(await getInvoices(id)).toMatchObject([{ totalCents: 10_500 }]);
});
