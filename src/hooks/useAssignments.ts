import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { queryKeys } from '../services/queries/queryKeys';
import type { AssignmentSegment } from '../types/api';
import { useServices } from './useServices';

export function useAssignments(segment: AssignmentSegment) {
  return useInfiniteQuery(useServices().queries.assignments(segment));
}

/** Keeps the upcoming assignments cached, so a trip can start offline without a visit to their tab. */
export function useUpcomingAssignmentsSync(): void {
  useInfiniteQuery({
    ...useServices().queries.assignments('upcoming'),
    notifyOnChangeProps: [],
  });
}

export function useAssignment(appointmentId: string) {
  return useQuery(useServices().queries.assignment(appointmentId));
}

export function useChangeAssignmentVehicle(appointmentId: string) {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (vehicleId: string) =>
      api.changeAssignmentVehicle(appointmentId, vehicleId),
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: queryKeys.assignments }),
  });
}
