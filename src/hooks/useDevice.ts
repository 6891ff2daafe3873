import { useMutation, useQuery } from '@tanstack/react-query';

import type { ToggleName } from '../services/notifications/notificationFeed';
import { queryKeys } from '../services/queries/queryKeys';
import { useServices } from './useServices';

export type { ToggleName };

export function useDevice() {
  return useQuery(useServices().queries.device());
}

/** Updates are sent one at a time, so the cache ends with the last response. */
export function useUpdateToggle(name: ToggleName) {
  const { api, queryClient } = useServices();
  return useMutation({
    scope: { id: 'device' },
    mutationFn: (isOn: boolean) =>
      api.updateDevice({ prefs: { [name]: isOn } }),
    onSuccess: device => queryClient.setQueryData(queryKeys.device, device),
  });
}
