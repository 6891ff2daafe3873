import { Link } from 'react-router';
import type { Appointment, Schemas } from '../../api/types';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { DetailList } from '../../components/DetailList';
import { formatPatientName, SERVICE_TYPES } from '../../labels/appointments';
import { MINUTE_MS } from '../../utils/calendar';
import { formatDateTime, formatMinutes, formatTime } from '../../utils/format';
import { toWallTime } from '../../utils/timeZone';

function describeWait({ events, timeZone }: Appointment): string | undefined {
  const arrival = events.find(({ type }) => type === 'at_pickup');
  const departure = events.find(
    ({ type }) => type === 'on_board' || type === 'no_show',
  );
  if (!arrival || !departure) {
    return undefined;
  }
  const waitMin = Math.floor(
    (Date.parse(departure.at) - Date.parse(arrival.at)) / MINUTE_MS,
  );
  return `${formatMinutes(waitMin)}, from ${formatTime(toWallTime(arrival.at, timeZone))}`;
}

export function TripSummaryCard({
  invoice,
  appointment,
}: {
  invoice: Schemas['StaffInvoice'];
  appointment?: Appointment;
}) {
  const hasWarnings = appointment?.events.some(
    event => event.flags.length > 0 || event.type === 'tracking_gap',
  );
  return (
    <Card title="Trip">
      <DetailList
        details={{
          Patient: (
            <Link to={`/appointments/${invoice.appointmentId}`}>
              {formatPatientName(invoice)}
            </Link>
          ),
          Claim: invoice.claimNumber,
          Provider: (
            <Link to={`/providers/${invoice.providerId}`}>
              {invoice.providerCompanyName}
            </Link>
          ),
          Service: SERVICE_TYPES[invoice.serviceType].label,
          Scheduled: formatDateTime(invoice.scheduledPickupAt),
          Waited: appointment && describeWait(appointment),
        }}
      />
      {hasWarnings && (
        <Banner tone="warning">The timeline has flags worth a look.</Banner>
      )}
    </Card>
  );
}
