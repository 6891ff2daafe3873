import { useMutation } from '@tanstack/react-query';

import {
  getCurrentStatus,
  type StepType,
  type TripStep,
} from '../stores/localTrip';
import type { Assignment } from '../types/api';
import { useServices, useTripState } from './useServices';

/** Merges the server's record of an assignment with the steps that only this phone has. */
export function useTripProgress(assignment: Assignment) {
  const localTrip = useTripState(state => state.trips[assignment.id]);
  const steps: TripStep[] = [...assignment.events, ...(localTrip?.steps ?? [])];
  return {
    status: getCurrentStatus(assignment.status, localTrip),
    isOnThisPhone: localTrip !== undefined,
    invoiceId: assignment.invoiceId ?? localTrip?.invoiceId ?? null,
    getStepTime: (type: StepType) => steps.find(step => step.type === type)?.at,
  };
}

export function useRecordStep(appointmentId: string) {
  const { trips } = useServices();
  return useMutation({
    mutationFn: (type: Exclude<StepType, 'en_route'>) =>
      trips.recordStep(appointmentId, type),
  });
}

export function useRetryUpload(appointmentId: string) {
  const { trips } = useServices();
  return useMutation({ mutationFn: () => trips.retryUpload(appointmentId) });
}

export function useDiscardTrip(appointmentId: string) {
  const { trips } = useServices();
  return useMutation({ mutationFn: () => trips.discardTrip(appointmentId) });
}
