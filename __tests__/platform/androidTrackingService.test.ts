import { AppRegistry } from 'react-native';

import { createAndroidTrackingService } from '../../src/platform/native/androidTrackingService';

jest.mock('../../modules/tenderway-device', () => ({
  TRACKING_TASK_NAME: 'TripTracking',
  TenderwayDevice: {
    startTrackingService: async () => {},
    stopTrackingService: async () => {},
  },
}));

const NOTICE = { title: 'Trip in progress', body: 'Tracking is on.' };

function arrangeService() {
  const registerTask = jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation();
  const service = createAndroidTrackingService();
  const runTask = registerTask.mock.lastCall?.[1]();
  return { service, startTask: () => runTask?.({}) };
}

function getTaskState(task: Promise<void> | undefined) {
  return Promise.race([
    task?.then(() => 'finished'),
    new Promise(resolve => setTimeout(() => resolve('pending'), 0)),
  ]);
}

test('finishes the headless task when the service stops', async () => {
  const { service, startTask } = arrangeService();
  await service.startBackgroundService(NOTICE);
  const task = startTask();

  await service.stopBackgroundService();

  expect(await getTaskState(task)).toBe('finished');
});

test('finishes a task that starts after the service has stopped', async () => {
  const { service, startTask } = arrangeService();
  await service.stopBackgroundService();

  expect(await getTaskState(startTask())).toBe('finished');
});

test('keeps the task of a second trip pending', async () => {
  const { service, startTask } = arrangeService();
  await service.stopBackgroundService();

  await service.startBackgroundService(NOTICE);

  expect(await getTaskState(startTask())).toBe('pending');
});

test('keeps the task pending when Android restarts the service', async () => {
  const { startTask } = arrangeService();

  expect(await getTaskState(startTask())).toBe('pending');
});
