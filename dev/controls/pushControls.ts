import type { Api } from '../../src/services/api';
import type { InboxNotification } from '../../src/types/api';
import type { ControlContext } from './controlContext';

export type PushType = InboxNotification['type'];

type Subject = Omit<InboxNotification, 'id' | 'type' | 'createdAt' | 'readAt'>;

const NO_INVOICE = {
  invoiceId: null,
  invoiceNumber: null,
  invoiceTotalCents: null,
};

function getFirstItem<Item>({ items }: { items: Item[] }, name: string): Item {
  if (items[0] === undefined) {
    throw new Error(`this push needs an ${name}, and the provider has none`);
  }
  return items[0];
}

async function findOffer(api: Api): Promise<Subject> {
  return {
    ...getFirstItem(await api.listOffers(), 'open offer'),
    ...NO_INVOICE,
  };
}

async function findAssignment(api: Api): Promise<Subject> {
  const assignment = getFirstItem(
    await api.listAssignments('upcoming'),
    'upcoming assignment',
  );
  return { ...assignment, ...NO_INVOICE, appointmentId: assignment.id };
}

async function findInvoice(api: Api): Promise<Subject> {
  const invoice = getFirstItem(await api.listInvoices(), 'invoice');
  return {
    ...invoice,
    estDistanceKm: (await api.getAssignment(invoice.appointmentId))
      .estDistanceKm,
    invoiceId: invoice.id,
    invoiceNumber: invoice.number,
    invoiceTotalCents: invoice.totalCents,
  };
}

const SUBJECT_FINDERS: Record<PushType, (api: Api) => Promise<Subject>> = {
  offer: findOffer,
  bid_lost: findOffer,
  offer_cancelled: findOffer,
  offer_expired: findOffer,
  bid_won: findAssignment,
  reminder: findAssignment,
  cancelled: findAssignment,
  invoice_accepted: findInvoice,
  invoice_disputed: findInvoice,
};

export function createPushControls({ services, standIns }: ControlContext) {
  return {
    /**
     * Emits a message about the provider's first offer, upcoming assignment or
     * invoice, so that a tap opens a real screen. The server does not change.
     */
    async emitPush(type: PushType) {
      standIns.fakePush.emitNotification({
        ...(await SUBJECT_FINDERS[type](services.api)),
        id: standIns.createUuid(),
        type,
        createdAt: new Date(services.clock.getNowMs()).toISOString(),
        readAt: null,
      });
    },
    openNotification: standIns.localNotifications.openNotification,
  };
}
