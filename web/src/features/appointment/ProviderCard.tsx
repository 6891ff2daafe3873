import { mdiCar, mdiFileDocumentOutline, mdiPhoneOutline } from '@mdi/js';
import { Link } from 'react-router';
import { formatUsd } from '../../../../src/utils/money';
import type { Appointment } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Item } from '../../components/ItemList';
import { PhoneLink } from '../../components/PhoneLink';
import { INVOICE_STATUSES } from '../../labels/invoices';
import { describeVehicle, formatVehicleName } from '../../labels/providers';

export function ProviderCard({
  appointment: { bids, awardedBidId, vehicle, invoice },
}: {
  appointment: Appointment;
}) {
  const bid = bids.find(({ id }) => id === awardedBidId);
  if (!bid) {
    return null;
  }
  const { provider } = bid;
  return (
    <Card
      title="Provider"
      actions={
        <strong className="numeric">{formatUsd(bid.amountCents)}</strong>
      }
    >
      <ul className="item-list">
        <Item
          icon={mdiPhoneOutline}
          tone="primary"
          title={
            <Link to={`/providers/${provider.id}`}>{provider.companyName}</Link>
          }
          caption={
            !provider.erasedAt && (
              <span className="row">
                {provider.contactName} <PhoneLink phone={provider.phone} />
              </span>
            )
          }
        />
        {vehicle && (
          <Item
            icon={mdiCar}
            tone="primary"
            title={formatVehicleName(vehicle)}
            caption={describeVehicle(vehicle)}
          />
        )}
        {invoice && (
          <Item
            icon={mdiFileDocumentOutline}
            tone="primary"
            title={<Link to={`/invoices/${invoice.id}`}>{invoice.number}</Link>}
            caption={formatUsd(invoice.totalCents)}
            trailing={<Badge {...INVOICE_STATUSES[invoice.status]} />}
          />
        )}
      </ul>
    </Card>
  );
}
