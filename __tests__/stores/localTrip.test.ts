import { createUnstartedTrip } from '../../src/services/trips/tripProgress';
import { getCurrentStatus } from '../../src/stores/localTrip';
import type { AppointmentStatus } from '../../src/types/api';

test("without a local trip the status is the server's", () => {
  expect(getCurrentStatus('awarded', undefined)).toBe('awarded');
});

test.each<[AppointmentStatus, AppointmentStatus, AppointmentStatus]>([
  ['awarded', 'at_pickup', 'at_pickup'],
  ['on_board', 'en_route', 'on_board'],
  ['en_route', 'completed', 'completed'],
  ['cancelled', 'completed', 'cancelled'],
  ['no_show', 'on_board', 'no_show'],
])(
  '%s on the server and %s on the phone is %s',
  (serverStatus, status, expected) => {
    const localTrip = { ...createUnstartedTrip('appointment-1'), status };

    expect(getCurrentStatus(serverStatus, localTrip)).toBe(expected);
  },
);
