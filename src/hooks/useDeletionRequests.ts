import { useMutation, useQuery } from '@tanstack/react-query';

import { queryKeys } from '../services/queries/queryKeys';
import { useServices } from './useServices';

export function useDeletionRequests() {
  return useQuery(useServices().queries.deletionRequests());
}

export function useRequestDeletion() {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: () => api.createDeletionRequest(),
    onSuccess: request =>
      queryClient.setQueryData(queryKeys.deletionRequests, [request]),
  });
}
