import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { toIdParams, unwrapResponse } from './http';
import { fetchAllPages, POLL_INTERVAL_MS, usePagedList } from './queryClient';
import { staffApi } from './staffApi';
import type { ListFilters, Schemas } from './types';

export function useBoard(filters: ListFilters<'/staff/appointments'>) {
  return usePagedList(['board', 'list', filters], paging =>
    unwrapResponse(
      staffApi.GET('/staff/appointments', {
        params: { query: { ...filters, ...paging } },
      }),
    ),
  );
}

export function useBoardCounts(date: string) {
  return useQuery({
    queryKey: ['board', 'counts', date],
    queryFn: () =>
      unwrapResponse(
        staffApi.GET('/staff/appointment-counts', {
          params: { query: { date } },
        }),
      ),
    refetchInterval: POLL_INTERVAL_MS,
    placeholderData: keepPreviousData,
  });
}

export function useAppointment(id: string) {
  return useQuery({
    queryKey: ['appointment', id],
    queryFn: () =>
      unwrapResponse(
        staffApi.GET('/staff/appointments/{id}', {
          params: toIdParams(id),
        }),
      ),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

/** Reads the whole track each time, because a late upload can add points before the last one. */
export function useTrackPoints(id: string) {
  return useQuery({
    queryKey: ['track', id],
    queryFn: () =>
      fetchAllPages(after =>
        unwrapResponse(
          staffApi.GET('/staff/appointments/{id}/track-points', {
            params: { ...toIdParams(id), query: { after } },
          }),
        ),
      ),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

export function useEligibility(
  query: ListFilters<'/staff/eligibility'> | undefined,
) {
  return useQuery({
    queryKey: ['providers', 'eligibility', query],
    queryFn: query
      ? () =>
          unwrapResponse(
            staffApi.GET('/staff/eligibility', { params: { query } }),
          )
      : skipToken,
  });
}

export function createAppointment(body: Schemas['AppointmentCreate']) {
  return unwrapResponse(staffApi.POST('/staff/appointments', { body }));
}

export function updateAppointment(
  id: string,
  body: Schemas['AppointmentUpdate'],
) {
  return unwrapResponse(
    staffApi.PATCH('/staff/appointments/{id}', {
      params: toIdParams(id),
      body,
    }),
  );
}

export function awardBid(id: string, body: Schemas['AwardInput']) {
  return unwrapResponse(
    staffApi.POST('/staff/appointments/{id}/award', {
      params: toIdParams(id),
      body,
    }),
  );
}

export function cancelAppointment(id: string, reason: string) {
  return unwrapResponse(
    staffApi.POST('/staff/appointments/{id}/cancel', {
      params: toIdParams(id),
      body: { reason },
    }),
  );
}

export function rescheduleAppointment(
  id: string,
  body: Schemas['RescheduleInput'],
) {
  return unwrapResponse(
    staffApi.POST('/staff/appointments/{id}/reschedule', {
      params: toIdParams(id),
      body,
    }),
  );
}

export function replaceProvider(
  id: string,
  body: Schemas['ReplaceProviderInput'],
) {
  return unwrapResponse(
    staffApi.POST('/staff/appointments/{id}/replace-provider', {
      params: toIdParams(id),
      body,
    }),
  );
}

export function changeVehicle(id: string, body: Schemas['StaffVehicleChange']) {
  return unwrapResponse(
    staffApi.POST('/staff/appointments/{id}/vehicle', {
      params: toIdParams(id),
      body,
    }),
  );
}

export function recordStep(id: string, body: Schemas['StaffStepInput']) {
  return unwrapResponse(
    staffApi.POST('/staff/appointments/{id}/events', {
      params: toIdParams(id),
      body,
    }),
  );
}

export function reviewLateSteps(id: string) {
  return unwrapResponse(
    staffApi.POST('/staff/appointments/{id}/late-steps-review', {
      params: toIdParams(id),
    }),
  );
}

export function recordPatientCall(id: string) {
  return unwrapResponse(
    staffApi.POST('/staff/appointments/{id}/patient-call', {
      params: toIdParams(id),
    }),
  );
}
