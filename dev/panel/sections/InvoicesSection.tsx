import { skipToken, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { formatUsd } from '../../../src/utils/money';
import type { Page, Schemas } from '../../serverApi/jsonClient';
import { ItemList } from '../ItemList';
import { Section } from '../Section';
import type { ControlsProps } from '../Section';
import { staffApi } from '../serverApis';
import { useAction } from '../useAction';

type Invoice = Schemas['StaffInvoice'];

const DISPUTE_REASON =
  'The waiting time does not match the clinic’s check-in record.';

export function InvoicesSection({ controls }: ControlsProps) {
  const providerId = useStore(
    controls.sessionStore,
    state => state.provider?.id,
  );
  const { runAction, ...status } = useAction();
  const query = useQuery({
    queryKey: ['invoices', providerId],
    queryFn: providerId
      ? () =>
          staffApi.get<Page<Invoice>>(
            `/staff/invoices?providerId=${providerId}`,
          )
      : skipToken,
  });
  const invoices = (query.data?.items ?? []).filter(
    invoice => invoice.status !== 'accepted',
  );

  function renderActions(invoice: Invoice) {
    return (
      <>
        <button
          onClick={() =>
            runAction(() => staffApi.decideInvoice(invoice.id, 'accepted'))
          }
        >
          Accept
        </button>
        {invoice.status === 'submitted' && (
          <button
            className="danger"
            onClick={() =>
              runAction(() =>
                staffApi.decideInvoice(invoice.id, 'disputed', DISPUTE_REASON),
              )
            }
          >
            Dispute
          </button>
        )}
      </>
    );
  }

  return (
    <Section title="Invoices" icon="file-document-outline" {...status}>
      <ItemList
        emptyText="No invoice of the signed-in provider awaits a decision."
        items={invoices.map(invoice => ({
          key: invoice.id,
          title: invoice.number,
          detail: `${formatUsd(invoice.totalCents)} · ${invoice.status}`,
          actions: renderActions(invoice),
        }))}
      />
    </Section>
  );
}
