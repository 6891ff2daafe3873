import { decodePolyline } from '../../../src/utils/polyline';
import { TABLET_VIEWPORT, type Tour } from './tour';

const CORRECTIONS = {
  reschedule: 'Reschedule',
  'replace-provider': 'Replace provider',
  'change-vehicle': 'Change vehicle',
  'record-step': 'Record a step',
  cancel: 'Cancel appointment',
};

export const visitNewAppointment: Tour = async ({ site, inspect }) => {
  await site.open('/appointments/new');
  await inspect('new-appointment-empty', 'will get this offer');
  await site.getButton('Send offer').click();
  await inspect('new-appointment-invalid', 'Enter the first name.');
  await site.fillRide();
  await site.page
    .getByRole('radio', { name: 'Transport + interpreting' })
    .check();
  await site.getField('Language to interpret').selectOption('Spanish');
  await site.getField('Session length').fill('1 h');
  await site.page.getByRole('checkbox', { name: 'Round trip' }).check();
  await site.page.evaluate(() => window.scrollTo(0, 0));
  await inspect('new-appointment-filled', 'will get this offer');
  await site.page.setViewportSize(TABLET_VIEWPORT);
  await site.getField('Destination address').fill('ph');
  await inspect('new-appointment-tablet', 'Route');
};

export const visitBidding: Tour = async ({
  site,
  staffApi,
  providerApi,
  competitorApi,
  inspect,
}) => {
  const { id } = await staffApi.createAppointment({
    pickupInMinutes: 180,
    deadlineInMinutes: 20,
  });
  await site.open(`/appointments/${id}`);
  await inspect('appointment-no-bids', 'Waiting for bids');
  const { vehicleId } = await providerApi.placeBid(id, 8400);
  await providerApi.put(`/bids/${id}`, {
    amountCents: 8400,
    vehicleId,
    note: 'I can be there ten minutes early and help with the stairs.',
  });
  await competitorApi.placeBid(id, 9250);
  await inspect('appointment-bids', '$92.50');
  await site
    .getButton(/^Award to/)
    .first()
    .click();
  await inspect('appointment-award', 'Award for $84.00');
  await site.submitDialog('Award for $84.00');
  await inspect('appointment-awarded', 'Not selected');
  await staffApi.cancelAppointment(id);
  await site.page.setViewportSize(TABLET_VIEWPORT);
  await inspect('appointment-cancelled-tablet', 'Cancelled.');
};

export const visitCorrections: Tour = async ({
  site,
  staffApi,
  providerApi,
  inspect,
}) => {
  const { id } = await staffApi.createAppointment(
    { pickupInMinutes: 180, roundTrip: true },
    { patientEmail: null },
  );
  await providerApi.placeBid(id, 8400);
  await staffApi.awardBid(id);
  await site.open(`/appointments/${id}`);
  await site.getButton('Actions').click();
  await inspect('appointment-menu', 'Duplicate');
  await site.page.keyboard.press('Escape');
  for (const [name, action] of Object.entries(CORRECTIONS)) {
    await site.chooseAction(action);
    await inspect(`correction-${name}`, 'Go back');
    await site.getButton('Go back').click();
  }
  await site.getButton('Edit details').click();
  await inspect('correction-edit', 'Save changes');
  await site.getButton('Go back').click();
  await site.getButton('Show what to say').click();
  await inspect('correction-call-patient', 'I told the patient');
};

export const visitTrip: Tour = async ({
  site,
  devApi,
  staffApi,
  providerApi,
  uploadSteps,
  getServerTime,
  inspect,
}) => {
  const { id, routePolyline, pickupLat, pickupLng } =
    await staffApi.createAppointment({
      pickupInMinutes: 20,
      deadlineInMinutes: 10,
    });
  const destination = decodePolyline(routePolyline).at(-1) ?? {
    lat: pickupLat,
    lng: pickupLng,
  };
  async function uploadPosition(progress: number, afterSeconds = 60) {
    await devApi.advanceClock(afterSeconds);
    const lat = pickupLat + (destination.lat - pickupLat) * progress ** 2;
    const lng = pickupLng + (destination.lng - pickupLng) * progress;
    await providerApi.post(`/assignments/${id}/points`, {
      points: [{ lat, lng, accuracyM: 8, recordedAt: await getServerTime() }],
    });
  }

  await providerApi.placeBid(id, 10_000);
  await staffApi.awardBid(id);
  await uploadSteps(id, 'en_route', 'at_pickup', 'on_board');
  for (const progress of [0, 0.1, 0.2, 0.3, 0.4]) {
    await uploadPosition(progress);
  }
  await site.open(`/appointments/${id}`);
  await inspect('appointment-live', '5 positions tracked');
  await devApi.advanceClock(180);
  await devApi.runJobs();
  await inspect('appointment-tracking-gap', 'gone quiet');

  for (const progress of [0.7, 0.8, 0.9, 1]) {
    await uploadPosition(progress);
  }
  await uploadSteps(id, 'at_destination');
  await site.page.getByRole('link', { name: /^INV-/ }).click();
  await inspect('invoice', /Charges.*9 positions tracked/);
  await site.getButton('Dispute').click();
  await inspect('invoice-dispute', 'Dispute invoice');
  await site.submitDialog('Dispute invoice', {
    Reason: 'The clinic has no record of this visit.',
  });
  await site.page.setViewportSize(TABLET_VIEWPORT);
  await inspect('invoice-disputed-tablet', 'Disputed:');
};
