import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useNavigate } from 'react-router';
import { getServerNow } from '../../api/serverClock';
import { Card } from '../../components/Card';
import { TextField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import {
  SAVED_STATE,
  UnsavedChangesGuard,
} from '../../components/form/UnsavedChangesGuard';
import { useApiForm } from '../../components/form/useApiForm';
import { Page } from '../../components/Page';
import { usePreferences } from '../../hooks/usePreferences';
import {
  LocationDialog,
  type LocationTexts,
} from '../locations/LocationDialog';
import { ContactFields } from '../patient/ContactFields';
import { OfferSummary } from './OfferSummary';
import { parseAppointment } from './parseAppointment';
import { RouteCard } from './RouteCard';
import { ScheduleCard } from './ScheduleCard';
import { ServiceCard } from './ServiceCard';
import { useSendOffer } from './useSendOffer';
import type { AppointmentValues } from './values';

export function AppointmentForm({
  initialValues,
  subtitle,
}: {
  initialValues: AppointmentValues;
  subtitle: string;
}) {
  const navigate = useNavigate();
  const { distanceUnit } = usePreferences();
  const [locationToSave, setLocationToSave] = useState<LocationTexts>();
  const sendOffer = useSendOffer();
  const form = useApiForm({
    defaultValues: initialValues,
    parse: values => parseAppointment(values, getServerNow(), distanceUnit),
    submit: sendOffer,
    onSuccess({ id }) {
      void navigate(`/appointments/${id}`, {
        replace: true,
        state: SAVED_STATE,
      });
    },
  });

  return (
    <Page title="New appointment" subtitle={subtitle} parentPath="/">
      <FormProvider {...form}>
        <Form
          form={form}
          className="columns columns--form"
          requiresExplicitSubmit
        >
          <div className="stack">
            <Card title="Patient">
              <div className="field-grid">
                <TextField
                  form={form}
                  name="patientFirstName"
                  label="First name"
                  autoFocus
                />
                <TextField
                  form={form}
                  name="patientLastInitial"
                  label="Last initial"
                  hint="Only the first letter is kept."
                />
              </div>
            </Card>
            <ServiceCard />
            <ScheduleCard />
            <RouteCard onSaveLocation={setLocationToSave} />
            <Card title="Contact and instructions">
              <ContactFields />
            </Card>
          </div>
          <OfferSummary submission={form} />
        </Form>
      </FormProvider>
      {locationToSave && (
        <LocationDialog
          initialTexts={locationToSave}
          onClose={() => setLocationToSave(undefined)}
        />
      )}
      <UnsavedChangesGuard form={form} />
    </Page>
  );
}
