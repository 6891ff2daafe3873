import type { QueryClient } from '@tanstack/react-query';

import { resolveLanguage } from '../../i18n/createI18n';
import type { Adapters } from '../../platform/adapters';
import type { PushGateway } from '../../platform/pushGateway';
import type { SettingsStore } from '../../stores/settingsStore';
import type { Api } from '../api';
import { getBackoffDelayMs } from '../backoff';
import { queryKeys } from '../queries/queryKeys';

export interface DeviceRegistrationDependencies {
  adapters: Pick<Adapters, 'deviceLocale' | 'devicePlatform'>;
  api: Pick<Api, 'updateDevice'>;
  pushGateway: PushGateway;
  queryClient: QueryClient;
  stores: { settings: SettingsStore };
}

/**
 * Keeps the device's push handle and e-mail language current on the server, and caches
 * the toggles that it returns. Returns the stop function.
 */
export function startDeviceRegistration(
  dependencies: DeviceRegistrationDependencies,
): () => void {
  const { adapters, api, pushGateway, queryClient, stores } = dependencies;
  const pushHandle = pushGateway.register().catch(() => null);
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function sendRegistration(failureCount = 0): Promise<void> {
    clearTimeout(retryTimer);
    try {
      const device = await api.updateDevice({
        pushHandle: await pushHandle,
        platform: adapters.devicePlatform,
        prefs: {
          language: resolveLanguage(
            stores.settings.getState().language,
            adapters.deviceLocale,
          ),
        },
      });
      queryClient.setQueryData(queryKeys.device, device);
    } catch {
      if (!isStopped) {
        retryTimer = setTimeout(
          () => sendRegistration(failureCount + 1),
          getBackoffDelayMs(failureCount + 1),
        );
      }
    }
  }

  void sendRegistration();
  const unsubscribe = stores.settings.subscribe((state, previous) => {
    if (state.language !== previous.language) {
      void sendRegistration();
    }
  });

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribe();
  };
}
