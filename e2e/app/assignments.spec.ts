import { expect, test } from './fixtures';

const DAY_SECONDS = 24 * 60 * 60;

test('Start trip opens 60 minutes before pickup', async ({
  app,
  preview,
  createAssignment,
}) => {
  const { id } = await createAssignment({ pickupInMinutes: 90 });
  await preview.signIn();
  await app.openAssignment(id);
  await expect(app.getButton('Start trip')).toBeDisabled();

  await preview.advanceClock(35 * 60);

  await expect(app.getButton('Start trip')).toBeEnabled();
});

test('the vehicle can be changed more than 2 hours before pickup', async ({
  app,
  page,
  preview,
  createAssignment,
}) => {
  const { id } = await createAssignment({ pickupInMinutes: 180 });
  await preview.signIn();
  await app.openAssignment(id);

  await app.tap(/^White Toyota Sienna/);
  await page
    .getByRole('combobox', { name: 'Vehicle' })
    .selectOption(
      await page
        .getByRole('option', { name: /Honda Accord/ })
        .getAttribute('value'),
    );
  await app.tapInDialog('Save vehicle');

  await expect(app.getButton(/^Silver Honda Accord/)).toBeVisible();
});

test('patient data is hidden after 30 days, also offline', async ({
  app,
  preview,
  staffApi,
  createAssignment,
}) => {
  const { id, pickupAddress } = await createAssignment();
  const street = app.getText(pickupAddress.replace(/,.*/, ''));
  await staffApi.cancelAppointment(id);
  await preview.signIn();
  await app.getTab('Assignments').click();
  await app.getTab('Past').click();
  await app.getByTestId(`assignment-${id}`).click();
  await expect(street).toBeVisible();
  await preview.setOnline(false);
  await preview.setInForeground(false);

  await preview.advanceClock(31 * DAY_SECONDS);
  await preview.setInForeground(true);

  await expect(app.getText('Patient details hidden')).toBeVisible();
  await expect(street).toBeHidden();
});
