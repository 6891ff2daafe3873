import { useQuery } from '@tanstack/react-query';
import { toIdParams, unwrapResponse } from './http';
import { fetchAllPages } from './queryClient';
import { staffApi } from './staffApi';
import type { Schemas } from './types';

export function useInvitations() {
  return useQuery({
    queryKey: ['providers', 'invitations'],
    queryFn: () =>
      fetchAllPages(cursor =>
        unwrapResponse(
          staffApi.GET('/staff/invitations', {
            params: { query: { cursor, limit: 200 } },
          }),
        ),
      ),
  });
}

export function useAwaitingApprovalCount(): number | undefined {
  return useInvitations().data?.filter(invitation => invitation.submittedAt)
    .length;
}

export function useInvitation(id: string) {
  return useQuery({
    queryKey: ['providers', 'invitation', id],
    queryFn: () =>
      unwrapResponse(
        staffApi.GET('/staff/invitations/{id}', {
          params: toIdParams(id),
        }),
      ),
  });
}

export function inviteProvider(body: Schemas['InvitationInput']) {
  return unwrapResponse(staffApi.POST('/staff/invitations', { body }));
}

export function resendInvitation(id: string) {
  return unwrapResponse(
    staffApi.POST('/staff/invitations/{id}/resend', {
      params: toIdParams(id),
    }),
  );
}

export function approveInvitation(id: string) {
  return unwrapResponse(
    staffApi.POST('/staff/invitations/{id}/approve', {
      params: toIdParams(id),
    }),
  );
}

export function revokeInvitation(id: string) {
  return unwrapResponse(
    staffApi.DELETE('/staff/invitations/{id}', {
      params: toIdParams(id),
    }),
  );
}
