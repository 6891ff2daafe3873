import { useSearchParams } from 'react-router';
import { useAppointment } from '../../api/appointments';
import { useProfile } from '../../api/profile';
import { QueryPage } from '../../components/QueryState';
import { AppointmentForm } from './AppointmentForm';
import {
  createDuplicateValues,
  createEmptyValues,
  createReturnValues,
} from './values';

function CopiedAppointmentForm({
  sourceId,
  isReturn,
}: {
  sourceId: string;
  isReturn: boolean;
}) {
  return (
    <QueryPage
      query={useAppointment(sourceId)}
      title="New appointment"
      parentPath="/"
    >
      {source => {
        const returnSubtitle = source.roundTrip
          ? 'The original is a round trip, so its bid already covers a return.'
          : 'The ride back, as its own offer.';
        return isReturn ? (
          <AppointmentForm
            initialValues={createReturnValues(source)}
            subtitle={returnSubtitle}
          />
        ) : (
          <AppointmentForm
            initialValues={createDuplicateValues(source)}
            subtitle="Copied from an earlier appointment. Choose the date."
          />
        );
      }}
    </QueryPage>
  );
}

export function NewAppointmentPage() {
  const [searchParams] = useSearchParams();
  const { company } = useProfile();
  const sourceId = searchParams.get('copyOf') ?? searchParams.get('returnOf');

  if (sourceId) {
    return (
      <CopiedAppointmentForm
        key={searchParams.toString()}
        sourceId={sourceId}
        isReturn={searchParams.has('returnOf')}
      />
    );
  }
  return (
    <AppointmentForm
      initialValues={createEmptyValues(company.timeZone)}
      subtitle="Offered to every eligible provider at once"
    />
  );
}
