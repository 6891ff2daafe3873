import { skipToken, useQuery } from '@tanstack/react-query';
import type { Coordinate } from '../../../src/types/geo';
import { toIdParams, unwrapResponse } from './http';
import { fetchAllPages } from './queryClient';
import { staffApi } from './staffApi';
import type { Schemas } from './types';

/** Loads them all, so that suggestions keep up with typing. */
export function useSavedLocations() {
  return useQuery({
    queryKey: ['savedLocations'],
    queryFn: () =>
      fetchAllPages(cursor =>
        unwrapResponse(
          staffApi.GET('/staff/saved-locations', {
            params: { query: { cursor, limit: 200 } },
          }),
        ),
      ),
  });
}

export function saveLocation(body: Schemas['SavedLocationInput']) {
  return unwrapResponse(staffApi.POST('/staff/saved-locations', { body }));
}

export function deleteLocation(id: string) {
  return unwrapResponse(
    staffApi.DELETE('/staff/saved-locations/{id}', {
      params: toIdParams(id),
    }),
  );
}

export function useAddressSearch(query: string | undefined) {
  return useQuery({
    queryKey: ['addressSearch', query],
    queryFn: query
      ? () =>
          unwrapResponse(
            staffApi.POST('/staff/address-searches', { body: { query } }),
          )
      : skipToken,
    staleTime: 'static',
    retry: false,
  });
}

export function useRouteEstimate(
  pickup?: Coordinate,
  destination?: Coordinate,
) {
  const body = pickup &&
    destination && {
      pickupLat: pickup.lat,
      pickupLng: pickup.lng,
      destLat: destination.lat,
      destLng: destination.lng,
    };
  return useQuery({
    queryKey: ['routeEstimate', body],
    queryFn: body
      ? () => unwrapResponse(staffApi.POST('/staff/route-estimates', { body }))
      : skipToken,
    staleTime: 'static',
  });
}
