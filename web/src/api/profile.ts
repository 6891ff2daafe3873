import {
  queryOptions,
  useQuery,
  useSuspenseQuery,
} from '@tanstack/react-query';
import { getDateInZone } from '../utils/timeZone';
import { publicApi, unwrapResponse } from './http';
import { useServerNow } from './serverClock';
import { staffApi } from './staffApi';

export const profileQuery = queryOptions({
  queryKey: ['profile'],
  queryFn: () => unwrapResponse(staffApi.GET('/staff/me')),
  staleTime: 'static',
  gcTime: Infinity,
});

/** For components inside the shell, which renders only once the profile has loaded. */
export function useProfile() {
  return useSuspenseQuery(profileQuery).data;
}

/** Returns the current date in `timeZone`, by default the company's. */
export function useToday(timeZone?: string): string {
  const { company } = useProfile();
  return getDateInZone(useServerNow(), timeZone ?? company.timeZone);
}

export function useRules() {
  return useQuery({
    queryKey: ['rules'],
    queryFn: () => unwrapResponse(publicApi.GET('/rules')),
    staleTime: 'static',
  });
}
