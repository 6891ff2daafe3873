import { expect, test } from './fixtures';

const REASON = { Reason: 'The clinic called.' };

test('cancelling records the reason', async ({ website, createAssignment }) => {
  await website.open(`/appointments/${(await createAssignment()).id}`);

  await website.chooseAction('Cancel appointment');
  await website.submitDialog('Cancel appointment', REASON);

  await expect(website.getCard('Timeline')).toContainText(
    /Appointment cancelled.*The clinic called\./,
  );
});

test('editing changes the contact and the instructions', async ({
  website,
  createAssignment,
}) => {
  await website.open(`/appointments/${(await createAssignment()).id}`);

  await website.getButton('Edit details').click();
  await website.submitDialog('Save changes', {
    Phone: '6025550177',
    'Instructions for the provider': '<b>Gate</b> 4',
    ...REASON,
  });

  await expect(website.getCard('Details')).toContainText(
    /\(602\) 555-0177.*<b>Gate<\/b> 4/,
  );
});

test("editing keeps a colleague's change to another field", async ({
  website,
  staffApi,
  createAssignment,
}) => {
  const { id } = await createAssignment();
  await website.open(`/appointments/${id}`);
  await website.getButton('Edit details').click();
  await staffApi.patch(`/staff/appointments/${id}`, {
    claimNumber: 'WC-77001',
    reason: 'The claim was renumbered.',
  });

  await website.submitDialog('Save changes', {
    Phone: '6025550177',
    ...REASON,
  });

  await expect(website.getCard('Details')).toContainText(
    /WC-77001.*\(602\) 555-0177/,
  );
});

test('rescheduling opens a linked offer at the new time', async ({
  website,
  staffApi,
  createAssignment,
}) => {
  const { id } = await createAssignment();
  await website.open(`/appointments/${id}`);

  await website.chooseAction('Reschedule');
  await website.submitDialog('Send new offer', {
    'Pickup date': 'fri',
    'Pickup time': '2:15p',
    ...REASON,
  });

  expect(await staffApi.getAppointment(website.getRecordId())).toMatchObject({
    status: 'offered',
    replacesAppointmentId: id,
    scheduledPickupAt: expect.stringContaining('T14:15:00'),
  });
});

test('replacing the provider links the cancelled appointment to a new offer', async ({
  website,
  page,
  createAssignment,
}) => {
  await website.open(`/appointments/${(await createAssignment()).id}`);

  await website.chooseAction('Replace provider');
  await website.submitDialog('Send new offer', REASON);
  await page.getByRole('link', { name: 'an earlier appointment' }).click();

  await expect(
    page.getByRole('link', { name: 'Open the new offer' }),
  ).toBeVisible();
});

test('staff change the vehicle after the provider’s limit', async ({
  website,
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
  await website.open(`/appointments/${id}`);

  await website.chooseAction('Change vehicle');
  await website
    .getField('New vehicle')
    .selectOption('Green Kia Soul · SPARE1 · Seats 4');
  await website.submitDialog('Change vehicle', REASON);

  await expect(website.getCard('Provider')).toContainText('Green Kia Soul');
});

test('staff finish a trip whose phone died', async ({
  website,
  devApi,
  createAssignment,
  uploadSteps,
}) => {
  const { id } = await createAssignment();
  await uploadSteps(id, 'en_route', 'at_pickup');
  await devApi.advanceClock(5 * 60);
  await devApi.runJobs();
  await website.open(`/appointments/${id}`);

  await website.getButton('Record a step').click();
  await website.submitDialog('Record step', REASON);
  await expect(website.getCard('Timeline')).toContainText('Patient on board');
  await website.chooseAction('Record a step');
  await website.submitDialog('Record step', REASON);

  await expect(website.getCard('Provider')).toContainText('INV-');
});

test('a recorded no-show follows the waiting rule', async ({
  website,
  page,
  createAssignment,
  uploadSteps,
}) => {
  const { id } = await createAssignment();
  await uploadSteps(id, 'en_route', 'at_pickup');
  await website.open(`/appointments/${id}`);

  await website.chooseAction('Record a step');
  await page.getByRole('radio', { name: 'No-show' }).check();
  await website.fillFields(REASON);
  await website.getButton('Record step').click();

  await expect(website.dialog.getByRole('alert')).toContainText(
    'hadn’t waited long enough',
  );
});

test('calling a patient who has no e-mail clears the item', async ({
  website,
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
  await website.open(`/appointments/${id}`);

  await website.getButton('Show what to say').click();
  await expect(website.dialog).toContainText(String(vehicle?.plate));
  await website.submitDialog('I told the patient');

  await expect(website.getCard('Patient notices')).toContainText(
    'Told by phone',
  );
  await expect(website.getButton('Show what to say')).toBeHidden();
});

test('steps that arrive after a cancellation can be marked as reviewed', async ({
  website,
  staffApi,
  createAssignment,
  uploadSteps,
}) => {
  const { id } = await createAssignment();
  await staffApi.cancelAppointment(id);
  await uploadSteps(id, 'en_route');
  await website.open(`/appointments/${id}`);

  await website.getButton('Mark as reviewed').click();
  await website.submitDialog('Mark as reviewed');

  await expect(website.getCard('Timeline')).toContainText(
    'Late steps reviewed',
  );
  await expect(website.getButton('Mark as reviewed')).toBeHidden();
});

test('replacing a provider who missed the pickup asks for a new time', async ({
  website,
  devApi,
  createAssignment,
}) => {
  const { id } = await createAssignment();
  await devApi.advanceClock(50 * 60);
  await website.open(`/appointments/${id}`);

  await website.getButton('Replace provider').click();
  await website.fillFields(REASON);
  await website.getButton('Send new offer').click();

  await expect(website.getField('Pickup time')).toHaveAccessibleDescription(
    'That time has already passed.',
  );
});

test('the browser’s Back asks before it discards a typed reason', async ({
  website,
  page,
  staffApi,
}) => {
  await staffApi.createAppointment({}, { patientFirstName: 'Zelda' });
  await website.open('/?view=all&q=zelda');
  await website.getRowLinks().click();
  await website.chooseAction('Cancel appointment');
  await website.fillFields(REASON);

  await page.evaluate(() => window.history.back());
  await website.getButton('Keep editing').click();

  await expect(website.getField('Reason')).toHaveValue(REASON.Reason);
});
