import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { runInBackground } from '../../services/runInBackground';
import type { KeepAwake } from '../adapters';
import { lifecycle } from './lifecycle';

/**
 * Android keeps the flag on the activity's window, and a trip can outlive the
 * activity or resume without one. Each return to the foreground sets it again.
 */
export function createKeepAwake(): KeepAwake {
  let isActive = false;

  async function applyState() {
    // The library ignores an activation while it counts itself as active.
    await deactivateKeepAwake();
    if (isActive) {
      await activateKeepAwakeAsync();
    }
  }

  lifecycle.subscribe(isInForeground => {
    if (isInForeground && isActive) {
      runInBackground(applyState());
    }
  });

  return {
    activate() {
      isActive = true;
      return applyState();
    },
    deactivate() {
      isActive = false;
      return applyState();
    },
  };
}
