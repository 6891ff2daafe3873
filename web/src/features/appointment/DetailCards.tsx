import { mdiCar, mdiFileDocumentOutline, mdiPhoneOutline } from '@mdi/js';
import { Link } from 'react-router';
import { formatUsd } from '../../../../src/utils/money';
import type { Appointment } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { DetailList } from '../../components/DetailList';
import { Item } from '../../components/ItemList';
import { PhoneLink } from '../../components/PhoneLink';
import { MOBILITIES } from '../../labels/appointments';
import { INVOICE_STATUSES } from '../../labels/invoices';
import { getLanguageName } from '../../labels/languages';
import { describeVehicle, formatVehicleName } from '../../labels/providers';
import { formatDateTime, formatMinutes, joinParts } from '../../utils/format';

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

function describeReturn({ roundTrip, returnPickupAt }: Appointment): string {
  if (!roundTrip) {
    return 'One way';
  }
  return returnPickupAt ? formatDateTime(returnPickupAt) : 'Patient will call';
}

export function DetailsCard({ appointment }: { appointment: Appointment }) {
  const { languageCode, sessionDurationMin, patientPhone, patientLanguage } =
    appointment;
  const hasRide = appointment.serviceType !== 'interpreting';
  return (
    <Card title="Details">
      <DetailList
        details={{
          Claim: appointment.claimNumber,
          Mobility: hasRide && MOBILITIES[appointment.mobility].label,
          Interpreting:
            languageCode &&
            joinParts(
              getLanguageName(languageCode),
              sessionDurationMin !== null && formatMinutes(sessionDurationMin),
            ),
          Return: hasRide && describeReturn(appointment),
          'Bid deadline': formatDateTime(appointment.bidDeadline),
          Phone: patientPhone && <PhoneLink phone={patientPhone} />,
          'E-mail': appointment.patientEmail,
          Speaks: patientLanguage && getLanguageName(patientLanguage),
          Instructions: appointment.driverInstructions,
        }}
      />
    </Card>
  );
}
