import { expect, test } from './fixtures';

test('the map loads tiles from the operator’s server and credits it', async ({
  site,
  page,
  staffApi,
}) => {
  const { id } = await staffApi.createAppointment();
  await site.overrideProfile({
    mapTileUrl: '/tiles/{z}/{x}/{y}.png',
    mapAttribution: '© Example Maps',
  });
  const tileRequest = page.waitForRequest(/\/tiles\/\d+\/\d+\/\d+\.png$/);

  await site.open(`/appointments/${id}`);

  await tileRequest;
  await expect(site.getCard('Route')).toContainText('© Example Maps');
});

test('a provider’s name on the map stays text', async ({
  site,
  staffApi,
  createAssignment,
  createProviderApi,
  uploadSteps,
  getServerTime,
}) => {
  const companyName = '<i>Valley</i> & Sons';
  const {
    id,
    providerId,
    pickupLat: lat,
    pickupLng: lng,
  } = await createAssignment();
  await staffApi.put(`/staff/providers/${providerId}`, {
    companyName,
    contactName: 'Dana',
    phone: '6025550142',
    serviceTypes: ['transport'],
    languages: [],
  });
  await uploadSteps(id, 'en_route');
  await createProviderApi('provider').post(`/assignments/${id}/points`, {
    points: [{ lat, lng, accuracyM: 8, recordedAt: await getServerTime() }],
  });

  await site.open(`/appointments/${id}`);

  await expect(site.getCard('Live view')).toContainText(companyName);
});
