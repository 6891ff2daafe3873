import { expect, test } from './fixtures';

const REASON = { Reason: 'The clinic called.' };

test('cancelling records the reason', async ({ site, createAssignment }) => {
  await site.open(`/appointments/${(await createAssignment()).id}`);

  await site.chooseAction('Cancel appointment');
  await site.submitDialog('Cancel appointment', REASON);

  await expect(site.getCard('Timeline')).toContainText(
    /Appointment cancelled.*The clinic called\./,
  );
});

test('editing changes the contact and the instructions', async ({
  site,
  createAssignment,
}) => {
  await site.open(`/appointments/${(await createAssignment()).id}`);

  await site.getButton('Edit details').click();
  await site.submitDialog('Save changes', {
    Phone: '6025550177',
    'Instructions for the provider': '<b>Gate</b> 4',
    ...REASON,
  });

  await expect(site.getCard('Details')).toContainText(
    /\(602\) 555-0177.*<b>Gate<\/b> 4/,
  );
});

test("editing keeps a colleague's change to another field", async ({
  site,
  staffApi,
  createAssignment,
}) => {
  const { id } = await createAssignment();
  await site.open(`/appointments/${id}`);
  await site.getButton('Edit details').click();
  await staffApi.patch(`/staff/appointments/${id}`, {
    claimNumber: 'WC-77001',
    reason: 'The claim was renumbered.',
  });

  await site.submitDialog('Save changes', { Phone: '6025550177', ...REASON });

  await expect(site.getCard('Details')).toContainText(
    /WC-77001.*\(602\) 555-0177/,
  );
});

test('rescheduling opens a linked offer at the new time', async ({
  site,
  staffApi,
  createAssignment,
}) => {
  const { id } = await createAssignment();
  await site.open(`/appointments/${id}`);

  await site.chooseAction('Reschedule');
  await site.submitDialog('Send new offer', {
    'Pickup date': 'fri',
    'Pickup time': '2:15p',
    ...REASON,
  });

  expect(await staffApi.getAppointment(site.getRecordId())).toMatchObject({
    status: 'offered',
    replacesAppointmentId: id,
    scheduledPickupAt: expect.stringContaining('T14:15:00'),
  });
});

test('replacing the provider links the cancelled appointment to a new offer', async ({
  site,
  page,
  createAssignment,
}) => {
  await site.open(`/appointments/${(await createAssignment()).id}`);

  await site.chooseAction('Replace provider');
  await site.submitDialog('Send new offer', REASON);
  await page.getByRole('link', { name: 'an earlier appointment' }).click();

  await expect(
    page.getByRole('link', { name: 'Open the new offer' }),
  ).toBeVisible();
});

test('staff change the vehicle after the provider’s limit', async ({
  site,
  createAssignment,
  createProviderApi,
}) => {
  const { id } = await createAssignment();
  await createProviderApi('provider').post('/vehicles', {
    make: 'Kia',
    model: 'Soul',
    color: 'Green',
    plate: 'SPARE1',
    capacity: 4,
    wheelchairAccessible: false,
  });
  await site.open(`/appointments/${id}`);

  await site.chooseAction('Change vehicle');
  await site
    .getField('New vehicle')
    .selectOption('Green Kia Soul · SPARE1 · Seats 4');
  await site.submitDialog('Change vehicle', REASON);

  await expect(site.getCard('Provider')).toContainText('Green Kia Soul');
});

test('staff finish a trip whose phone died', async ({
  site,
  devApi,
  createAssignment,
  uploadSteps,
}) => {
  const { id } = await createAssignment();
  await uploadSteps(id, 'en_route', 'at_pickup');
  await devApi.advanceClock(5 * 60);
  await devApi.runJobs();
  await site.open(`/appointments/${id}`);

  await site.getButton('Record a step').click();
  await site.submitDialog('Record step', REASON);
  await expect(site.getCard('Timeline')).toContainText('Patient on board');
  await site.chooseAction('Record a step');
  await site.submitDialog('Record step', REASON);

  await expect(site.getCard('Provider')).toContainText('INV-');
});

test('a recorded no-show follows the waiting rule', async ({
  site,
  page,
  createAssignment,
  uploadSteps,
}) => {
  const { id } = await createAssignment();
  await uploadSteps(id, 'en_route', 'at_pickup');
  await site.open(`/appointments/${id}`);

  await site.chooseAction('Record a step');
  await page.getByRole('radio', { name: 'No-show' }).check();
  await site.fillFields(REASON);
  await site.getButton('Record step').click();

  await expect(site.dialog.getByRole('alert')).toContainText(
    'hadn’t waited long enough',
  );
});

test('calling a patient who has no e-mail clears the item', async ({
  site,
  devApi,
  staffApi,
  createProviderApi,
}) => {
  const { id } = await staffApi.createAppointment(
    { pickupInMinutes: 180 },
    { patientEmail: null, patientLanguage: 'en' },
  );
  await createProviderApi('provider').placeBid(id, 9000);
  const { vehicle } = await staffApi.awardBid(id);
  await devApi.runJobs();
  await site.open(`/appointments/${id}`);

  await site.getButton('Show what to say').click();
  await expect(site.dialog).toContainText(String(vehicle?.plate));
  await site.submitDialog('I told the patient');

  await expect(site.getCard('Patient notices')).toContainText('Told by phone');
  await expect(site.getButton('Show what to say')).toBeHidden();
});

test('steps that arrive after a cancellation can be marked as reviewed', async ({
  site,
  staffApi,
  createAssignment,
  uploadSteps,
}) => {
  const { id } = await createAssignment();
  await staffApi.cancelAppointment(id);
  await uploadSteps(id, 'en_route');
  await site.open(`/appointments/${id}`);

  await site.getButton('Mark as reviewed').click();
  await site.submitDialog('Mark as reviewed');

  await expect(site.getCard('Timeline')).toContainText('Late steps reviewed');
  await expect(site.getButton('Mark as reviewed')).toBeHidden();
});

test('replacing a provider who missed the pickup asks for a new time', async ({
  site,
  devApi,
  createAssignment,
}) => {
  const { id } = await createAssignment();
  await devApi.advanceClock(50 * 60);
  await site.open(`/appointments/${id}`);

  await site.getButton('Replace provider').click();
  await site.fillFields(REASON);
  await site.getButton('Send new offer').click();

  await expect(site.getField('Pickup time')).toHaveAccessibleDescription(
    'That time has already passed.',
  );
});
