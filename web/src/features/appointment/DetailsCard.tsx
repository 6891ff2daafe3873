import type { Appointment } from '../../api/types';
import { Card } from '../../components/Card';
import { DetailList } from '../../components/DetailList';
import { PhoneLink } from '../../components/PhoneLink';
import { MOBILITIES } from '../../labels/appointments';
import { getLanguageName } from '../../labels/languages';
import { formatDateTime, formatMinutes, joinParts } from '../../utils/format';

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
