import { useMutation } from '@tanstack/react-query';

import { isRunningStatus } from '../stores/localTrip';
import type { Assignment } from '../types/api';
import { useServices } from './useServices';

/** Starts a trip, or resumes one from another phone, and reports what prevented it. */
export function useTripStart(assignment: Assignment, onStarted: () => void) {
  const { trips } = useServices();

  function beginTrip() {
    return isRunningStatus(assignment.status)
      ? trips.resumeTrip(assignment)
      : trips.startTrip(assignment.id);
  }

  async function requestAccessAndBegin() {
    await trips.requestAccess();
    const result = await beginTrip();
    // A dismissed system prompt leaves the permission undetermined.
    return result === 'undetermined' ? 'denied' : result;
  }

  const mutation = useMutation({
    mutationFn: ({ requestsAccess }: { requestsAccess: boolean }) =>
      requestsAccess ? requestAccessAndBegin() : beginTrip(),
    onSuccess(result) {
      if (result === 'started') {
        onStarted();
      }
    },
  });

  return {
    blocker: mutation.data === 'started' ? undefined : mutation.data,
    isPending: mutation.isPending,
    hasFailed: mutation.isError,
    startTrip: () => mutation.mutate({ requestsAccess: false }),
    requestAccessAndStart: () => mutation.mutate({ requestsAccess: true }),
    clearBlocker: mutation.reset,
  };
}
