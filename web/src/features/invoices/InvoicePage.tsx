import { mdiArrowRight } from '@mdi/js';
import { useParams } from 'react-router';
import { useAppointment } from '../../api/appointments';
import { useInvoice, useInvoices } from '../../api/invoices';
import type { Schemas } from '../../api/types';
import { Badge } from '../../components/Badge';
import { ButtonLink } from '../../components/Button';
import { Page } from '../../components/Page';
import { QueryPage, QueryState } from '../../components/QueryState';
import { INVOICE_STATUSES } from '../../labels/invoices';
import { formatDateTime, joinParts } from '../../utils/format';
import { TimelineCard } from '../trip/TimelineCard';
import { TripMapCard } from '../trip/TripMapCard';
import { ChargesCard } from './ChargesCard';
import { TripSummaryCard } from './TripSummaryCard';

function InvoiceView({ invoice }: { invoice: Schemas['StaffInvoice'] }) {
  const appointment = useAppointment(invoice.appointmentId);
  const openInvoices = useInvoices({ status: 'submitted' }).data ?? [];
  const index = openInvoices.findIndex(({ id }) => id === invoice.id);
  const nextInvoice =
    openInvoices[index + 1] ?? openInvoices.find(({ id }) => id !== invoice.id);

  return (
    <Page
      title={invoice.number}
      parentPath="/invoices"
      badge={<Badge {...INVOICE_STATUSES[invoice.status]} />}
      subtitle={joinParts(
        invoice.providerCompanyName,
        `Submitted ${formatDateTime(invoice.submittedAt)}`,
      )}
      actions={
        nextInvoice && (
          <ButtonLink
            to={`/invoices/${nextInvoice.id}`}
            replace
            icon={mdiArrowRight}
          >
            Next to review
          </ButtonLink>
        )
      }
    >
      <div className="columns columns--aside-first">
        <div className="stack">
          <ChargesCard invoice={invoice} />
          <TripSummaryCard invoice={invoice} appointment={appointment.data} />
        </div>
        <div className="stack">
          <QueryState query={appointment}>
            {evidence => (
              <>
                <TripMapCard appointment={evidence} />
                <TimelineCard appointment={evidence} />
              </>
            )}
          </QueryState>
        </div>
      </div>
    </Page>
  );
}

export function InvoicePage() {
  const { id = '' } = useParams();
  return (
    <QueryPage query={useInvoice(id)} title="Invoice" parentPath="/invoices">
      {invoice => <InvoiceView invoice={invoice} />}
    </QueryPage>
  );
}
