import { decodePolyline } from '../../../src/utils/polyline';
import { TABLET_VIEWPORT } from '../website';
import type { Scenario } from './scenario';

const CORRECTIONS = {
  reschedule: 'Reschedule',
  'replace-provider': 'Replace provider',
  'change-vehicle': 'Change vehicle',
  'record-step': 'Record a step',
  cancel: 'Cancel appointment',
};

export const visitNewAppointment: Scenario = async ({
  website,
  inspectState,
}) => {
  await website.open('/appointments/new');
  await inspectState('new-appointment-empty', 'will get this offer');
  await website.getButton('Send offer').click();
  await inspectState('new-appointment-invalid', 'Enter the first name.');
  await website.fillRide();
  await website.page
    .getByRole('radio', { name: 'Transport + interpreting' })
    .check();
  await website.getField('Language to interpret').selectOption('Spanish');
  await website.getField('Session length').fill('1 h');
  await website.page.getByRole('checkbox', { name: 'Round trip' }).check();
  await website.page.evaluate(() => window.scrollTo(0, 0));
  await inspectState('new-appointment-filled', 'will get this offer');
  await website.page.setViewportSize(TABLET_VIEWPORT);
  await website.getField('Destination address').fill('ph');
  await inspectState('new-appointment-tablet', 'Route');
};

export const visitBidding: Scenario = async ({
  website,
  staffApi,
  providerApi,
  competitorApi,
  inspectState,
}) => {
  const { id } = await staffApi.createAppointment({
    pickupInMinutes: 180,
    deadlineInMinutes: 20,
  });
  await website.open(`/appointments/${id}`);
  await inspectState('appointment-no-bids', 'Waiting for bids');
  const { vehicleId } = await providerApi.placeBid(id, 8400);
  await providerApi.put(`/bids/${id}`, {
    amountCents: 8400,
    vehicleId,
    note: 'I can be there ten minutes early and help with the stairs.',
  });
  await competitorApi.placeBid(id, 9250);
  await inspectState('appointment-bids', '$92.50');
  await website
    .getButton(/^Award to/)
    .first()
    .click();
  await inspectState('appointment-award', 'Award for $84.00');
  await website.submitDialog('Award for $84.00');
  await inspectState('appointment-awarded', 'Not selected');
  await staffApi.cancelAppointment(id);
  await website.page.setViewportSize(TABLET_VIEWPORT);
  await website.page.reload();
  await inspectState('appointment-cancelled-tablet', 'Cancelled.');
};

export const visitCorrections: Scenario = async ({
  website,
  staffApi,
  providerApi,
  inspectState,
}) => {
  const { id } = await staffApi.createAppointment(
    { pickupInMinutes: 180, roundTrip: true },
    { patientEmail: null },
  );
  await providerApi.placeBid(id, 8400);
  await staffApi.awardBid(id);
  await website.open(`/appointments/${id}`);
  await website.getButton('Actions').click();
  await inspectState('appointment-menu', 'Duplicate');
  await website.page.keyboard.press('Escape');
  for (const [name, action] of Object.entries(CORRECTIONS)) {
    await website.chooseAction(action);
    await inspectState(`correction-${name}`, 'Go back');
    await website.getButton('Go back').click();
  }
  await website.getButton('Edit details').click();
  await inspectState('correction-edit', 'Save changes');
  await website.getButton('Go back').click();
  await website.getButton('Show what to say').click();
  await inspectState('correction-call-patient', 'I told the patient');
};

export const visitTrip: Scenario = async ({
  website,
  devApi,
  staffApi,
  providerApi,
  uploadSteps,
  getServerTime,
  inspectState,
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
  await website.open(`/appointments/${id}`);
  await inspectState('appointment-live', '5 positions tracked');
  await devApi.advanceClock(180);
  await devApi.runJobs();
  await inspectState('appointment-tracking-gap', 'gone quiet');

  for (const progress of [0.7, 0.8, 0.9, 1]) {
    await uploadPosition(progress);
  }
  await uploadSteps(id, 'at_destination');
  await website.page.getByRole('link', { name: /^INV-/ }).click();
  await inspectState('invoice', /Charges.*9 positions tracked/);
  await website.getButton('Dispute').click();
  await inspectState('invoice-dispute', 'Dispute invoice');
  await website.submitDialog('Dispute invoice', {
    Reason: 'The clinic has no record of this visit.',
  });
  await website.page.setViewportSize(TABLET_VIEWPORT);
  await inspectState('invoice-disputed-tablet', 'Disputed:');
};
