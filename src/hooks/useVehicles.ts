import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { queryKeys } from '../services/queries/queryKeys';
import type { VehicleInput } from '../types/api';
import { useServices } from './useServices';

export function useVehicles() {
  return useQuery(useServices().queries.vehicles());
}

export function useVehicleCommitments(vehicleId: string) {
  return useQuery(useServices().queries.vehicleCommitments(vehicleId));
}

function useRefreshVehicles() {
  const { queryClient } = useServices();
  return async () => {
    // Assignments embed their vehicle.
    void queryClient.invalidateQueries({ queryKey: queryKeys.assignments });
    await queryClient.invalidateQueries({ queryKey: queryKeys.vehicleList });
  };
}

/** Updates `vehicleId`, or creates a vehicle under one client id, so a retry adds no duplicate. */
export function useSaveVehicle(vehicleId: string | undefined) {
  const { api, adapters } = useServices();
  const [newId] = useState(() => adapters.createUuid());
  return useMutation({
    mutationFn: (vehicle: VehicleInput) =>
      vehicleId
        ? api.updateVehicle(vehicleId, vehicle)
        : api.createVehicle({ ...vehicle, id: newId }),
    onSuccess: useRefreshVehicles(),
  });
}

export function useDeleteVehicle() {
  const { api } = useServices();
  return useMutation({
    mutationFn: (vehicleId: string) => api.deleteVehicle(vehicleId),
    onSuccess: useRefreshVehicles(),
  });
}
