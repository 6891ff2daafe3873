import { mdiCheck } from '@mdi/js';
import { useState } from 'react';
import { formatUsd } from '../../../../src/utils/money';
import { decideInvoice } from '../../api/invoices';
import type { Schemas } from '../../api/types';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import {
  ConfirmDialog,
  ReasonDialog,
} from '../../components/form/ConfirmDialog';

export function ChargesCard({ invoice }: { invoice: Schemas['StaffInvoice'] }) {
  const [decision, setDecision] = useState<'accept' | 'dispute'>();
  const closeDialog = () => setDecision(undefined);
  const { id, number, status } = invoice;
  const total = formatUsd(invoice.totalCents);

  return (
    <Card title="Charges">
      {invoice.lines.map(line => (
        <div key={line.kind} className="row row--spread">
          <div>
            {line.label}
            {line.kind === 'waiting' && (
              <div className="caption">
                {line.qty} min × {formatUsd(line.unitCents)}
              </div>
            )}
          </div>
          <span className="numeric">
            {formatUsd(line.qty * line.unitCents)}
          </span>
        </div>
      ))}
      <hr />
      <div className="row row--spread">
        <strong>Total</strong>
        <span className="amount">{total}</span>
      </div>
      {status === 'disputed' && (
        <Banner tone="warning" title="Disputed:">
          {invoice.disputeReason}
        </Banner>
      )}
      {status !== 'accepted' && (
        <Button
          variant="primary"
          icon={mdiCheck}
          onClick={() => setDecision('accept')}
        >
          Accept
        </Button>
      )}
      {status === 'submitted' && (
        <Button onClick={() => setDecision('dispute')}>Dispute</Button>
      )}
      {decision === 'accept' && (
        <ConfirmDialog
          title={`Accept ${number}?`}
          description={`${invoice.providerCompanyName} is told. An accepted invoice can’t be disputed later.`}
          submitLabel={`Accept ${total}`}
          submit={() => decideInvoice(id, { status: 'accepted' })}
          successMessage="Invoice accepted."
          onClose={closeDialog}
        />
      )}
      {decision === 'dispute' && (
        <ReasonDialog
          title={`Dispute ${number}?`}
          description="You can still accept it once the matter is settled."
          reasonHint="The provider sees this."
          submitLabel="Dispute invoice"
          isDestructive
          submit={reason => decideInvoice(id, { status: 'disputed', reason })}
          successMessage="Invoice disputed."
          onClose={closeDialog}
        />
      )}
    </Card>
  );
}
