import { createFakeAdapters } from '../../support/fakeAdapters';
import { FakeTrip } from '../../support/fakeTrip';
import { MemoryStorage } from '../../support/memoryStorage';
import {
  createFakeServer,
  createTestServices,
} from '../../support/testServices';
// Phones hold rows like these across an app update. Never edit the file: add one per version.
import version1Rows from './storageFormatV1.json';

jest.useFakeTimers({ now: Date.parse('2027-01-11T16:40:00Z') });

async function openVersion1Rows() {
  const server = createFakeServer();
  const serverTrip = new FakeTrip(server);
  serverTrip.status = 'en_route';
  const adapters = {
    ...createFakeAdapters(),
    storage: new MemoryStorage(version1Rows),
  };
  return { ...(await createTestServices({ adapters, server })), serverTrip };
}

test('a version 1 queue is uploaded in order', async () => {
  const { serverTrip } = await openVersion1Rows();

  expect(serverTrip.entries.slice(0, 3)).toEqual([
    {
      lat: 33.47,
      lng: -112.1,
      accuracyM: 5,
      recordedAt: '2027-01-11T16:09:50.000Z',
    },
    {
      type: 'at_pickup',
      at: '2027-01-11T16:10:00.000Z',
      lat: 33.48,
      lng: -112.1,
    },
    { type: 'on_board', at: '2027-01-11T16:35:00.000Z' },
  ]);
});

test('a version 1 trip resumes with the step that only its queue holds', async () => {
  const { services, serverTrip } = await openVersion1Rows();

  expect(services.stores.trip.getState().trips[serverTrip.id]).toMatchObject({
    status: 'on_board',
    steps: [{ type: 'en_route' }, { type: 'at_pickup' }, { type: 'on_board' }],
  });
});

test('version 1 refused points can be retried', async () => {
  const { services, serverTrip } = await openVersion1Rows();

  await services.trips.retryUpload(serverTrip.id);

  expect(serverTrip.points).toContainEqual(
    expect.objectContaining({ recordedAt: '2027-01-11T16:05:00.000Z' }),
  );
});
