import type { Account } from '../accounts';
import { createDevApi } from './devApi';
import type { DraftOptions } from './devApi';
import { createSignedInClient } from './jsonClient';
import type { Page, Schemas } from './jsonClient';

type Appointment = Schemas['StaffAppointment'];

export function createStaffApi(apiUrl: string, account: Account = 'staff') {
  const client = createSignedInClient(apiUrl, '/staff/auth/login', account);

  function getAppointment(appointmentId: string) {
    return client.get<Appointment>(`/staff/appointments/${appointmentId}`);
  }

  return {
    ...client,
    getAppointment,

    async createAppointment(
      options: DraftOptions = {},
      overrides: Partial<Schemas['AppointmentCreate']> = {},
    ) {
      const draft = await createDevApi(apiUrl).createAppointmentDraft(options);
      return client.post<Appointment>('/staff/appointments', {
        ...draft,
        ...overrides,
      });
    },

    /** Without `bidId`, awards the first live bid. */
    async awardBid(appointmentId: string, bidId?: string) {
      const { bids } = await getAppointment(appointmentId);
      const bid = bids.find(
        ({ id, status }) => status === 'placed' && id === (bidId ?? id),
      );
      if (bid === undefined) {
        throw new Error(
          `appointment ${appointmentId} has no live bid to award`,
        );
      }
      return client.post<Appointment>(
        `/staff/appointments/${appointmentId}/award`,
        {
          bidId: bid.id,
          amountCents: bid.amountCents,
        },
      );
    },

    cancelAppointment: (
      appointmentId: string,
      reason = 'The clinic moved the visit.',
    ) =>
      client.post<Appointment>(`/staff/appointments/${appointmentId}/cancel`, {
        reason,
      }),

    decideInvoice: (
      invoiceId: string,
      status: 'accepted' | 'disputed',
      reason?: string,
    ) =>
      client.patch<Schemas['StaffInvoice']>(`/staff/invoices/${invoiceId}`, {
        status,
        reason,
      }),

    async getTrackPoints(appointmentId: string) {
      const page = await client.get<Page<Schemas['TrackPointOutput']>>(
        `/staff/appointments/${appointmentId}/track-points`,
      );
      return page.items;
    },
  };
}

export type StaffApi = ReturnType<typeof createStaffApi>;
