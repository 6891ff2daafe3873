import { expect, test } from './fixtures';

test('the map loads tiles from the operator’s server and credits it', async ({
  website,
  page,
  staffApi,
}) => {
  const { id } = await staffApi.createAppointment();
  await website.overrideProfile({
    mapTileUrl: '/tiles/{z}/{x}/{y}.png',
    mapAttribution: '© Example Maps',
  });
  const tileRequest = page.waitForRequest(/\/tiles\/\d+\/\d+\/\d+\.png$/);

  await website.open(`/appointments/${id}`);

  await tileRequest;
  await expect(website.getCard('Route')).toContainText('© Example Maps');
});

test('a provider’s name on the map stays text', async ({
  website,
  staffApi,
  createAssignment,
  uploadSteps,
  uploadPoint,
  getServerTime,
}) => {
  const companyName = '<i>Valley</i> & Sons';
  const { id, providerId } = await createAssignment();
  await staffApi.put(`/staff/providers/${providerId}`, {
    companyName,
    contactName: 'Dana',
    phone: '6025550142',
    serviceTypes: ['transport'],
    languages: [],
  });
  await uploadSteps(id, 'en_route');
  await uploadPoint(id, await getServerTime());

  await website.open(`/appointments/${id}`);

  await expect(website.getCard('Live view')).toContainText(companyName);
});

test('the live view adds a late upload that is older than the last position', async ({
  website,
  devApi,
  createAssignment,
  uploadSteps,
  uploadPoint,
  getServerTime,
}) => {
  const { id } = await createAssignment();
  await uploadSteps(id, 'en_route');
  await devApi.advanceClock(90);
  await uploadPoint(id, await getServerTime());
  await website.open(`/appointments/${id}`);
  await expect(website.getCard('Live view')).toContainText(
    '1 position tracked',
  );

  await uploadPoint(id, await getServerTime(-1));

  await expect(website.getCard('Live view')).toContainText(
    '2 positions tracked',
  );
});
