import { AppRegistry } from 'react-native';

import {
  TenderwayDevice,
  TRACKING_TASK_NAME,
} from '../../../modules/tenderway-device';
import type { TrackingNotice } from '../location';

/**
 * Controls the foreground service and registers its headless task, which stays
 * pending until the service is stopped.
 */
export function createAndroidTrackingService() {
  // False at launch, because Android restarts the service after killing the app.
  let isStopped = false;
  const taskResolvers: (() => void)[] = [];

  AppRegistry.registerHeadlessTask(TRACKING_TASK_NAME, () => async () => {
    if (!isStopped) {
      await new Promise<void>(resolve => taskResolvers.push(resolve));
    }
  });

  return {
    async startBackgroundService({ title, body }: TrackingNotice) {
      isStopped = false;
      await TenderwayDevice.startTrackingService(title, body);
    },
    async stopBackgroundService() {
      isStopped = true;
      taskResolvers.splice(0).forEach(resolveTask => resolveTask());
      await TenderwayDevice.stopTrackingService();
    },
  };
}
