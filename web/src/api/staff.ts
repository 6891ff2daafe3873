import { useQuery } from '@tanstack/react-query';
import { toIdParams, unwrapResponse } from './http';
import { fetchAllPages, usePagedList } from './queryClient';
import { staffApi } from './staffApi';
import type { Schemas } from './types';

export function useStaffMembers() {
  return useQuery({
    queryKey: ['staffMembers'],
    queryFn: () =>
      fetchAllPages(cursor =>
        unwrapResponse(
          staffApi.GET('/staff/members', { params: { query: { cursor } } }),
        ),
      ),
  });
}

export function inviteStaffMember(body: Schemas['StaffMemberInput']) {
  return unwrapResponse(staffApi.POST('/staff/members', { body }));
}

export function removeStaffMember(id: string) {
  return unwrapResponse(
    staffApi.DELETE('/staff/members/{id}', {
      params: toIdParams(id),
    }),
  );
}

export function useAuditEntries(action: Schemas['AuditAction'] | undefined) {
  return usePagedList(['auditEntries', action], paging =>
    unwrapResponse(
      staffApi.GET('/staff/audit-entries', {
        params: { query: { action, ...paging } },
      }),
    ),
  );
}
