import { useMutation, useQuery } from '@tanstack/react-query';

import { queryKeys } from '../services/queries/queryKeys';
import type { NotificationPrefs } from '../types/api';
import { useServices } from './useServices';

export type ToggleName = Exclude<keyof NotificationPrefs, 'language'>;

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
