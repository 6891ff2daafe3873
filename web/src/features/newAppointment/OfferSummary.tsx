import { mdiSendOutline } from '@mdi/js';
import { useFormContext } from 'react-hook-form';
import { useEligibility } from '../../api/appointments';
import { useRouteEstimate } from '../../api/locations';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/fields';
import { FormError } from '../../components/form/Form';
import type { SubmittableForm } from '../../components/form/useApiForm';
import { MapRoute } from '../../components/map/MapRoute';
import { usePreferences } from '../../hooks/usePreferences';
import { formatDistance } from '../../utils/distance';
import { formatCount, formatMinutes } from '../../utils/format';
import { PinMap, type EditablePin } from '../locations/PinMap';
import { usePin } from '../locations/usePin';
import type { AppointmentValues } from './values';
import './OfferSummary.css';

function EligibilityNotice({ serviceType, languageCode }: AppointmentValues) {
  const needsLanguage = serviceType !== 'transport';
  const isIncomplete = needsLanguage && !languageCode;
  const { data, error } = useEligibility(
    isIncomplete
      ? undefined
      : { serviceType, languageCode: needsLanguage ? languageCode : undefined },
  );

  if (isIncomplete) {
    return (
      <Banner tone="neutral">Choose a language to see who is eligible.</Banner>
    );
  }
  if (!data) {
    return (
      <Banner tone="neutral">
        {error
          ? 'The number of eligible providers didn’t load.'
          : 'Counting eligible providers…'}
      </Banner>
    );
  }
  return data.providerCount === 0 ? (
    <Banner tone="warning" title="No eligible providers.">
      Anyone you approve before the deadline gets this offer.
    </Banner>
  ) : (
    <Banner
      tone="success"
      title={formatCount(data.providerCount, 'eligible provider')}
    >
      will get this offer.
    </Banner>
  );
}

/** The map, the route's estimate, who gets the offer, and the button that sends it. */
export function OfferSummary({ submission }: { submission: SubmittableForm }) {
  const form = useFormContext<AppointmentValues>();
  const { distanceUnit } = usePreferences();
  const values = form.watch();
  const hasRide = values.serviceType !== 'interpreting';
  const pickup: EditablePin = {
    kind: 'pickup',
    label: hasRide ? 'Pickup' : 'Session',
    ...usePin('pickup'),
  };
  const destination: EditablePin = {
    kind: 'destination',
    label: 'Destination',
    ...usePin('dest'),
  };
  const route = useRouteEstimate(
    pickup.coordinate,
    hasRide ? destination.coordinate : undefined,
  ).data;

  return (
    <section className="card card--list offer-summary" aria-label="Offer">
      <PinMap height={320} pins={hasRide ? [pickup, destination] : [pickup]}>
        {route && (
          <MapRoute polyline={route.polyline} isEstimated={route.isEstimated} />
        )}
      </PinMap>
      <div className="stack stack--fields offer-summary__body">
        {hasRide && (
          <>
            <div className="field-grid">
              <TextField
                form={form}
                name="estDistanceKm"
                label="Distance"
                isOptional
                placeholder={
                  route && formatDistance(route.distanceKm, distanceUnit)
                }
              />
              <TextField
                form={form}
                name="estDurationMin"
                label="Drive time"
                isOptional
                placeholder={route && formatMinutes(route.durationMin)}
              />
            </div>
            <p className="caption">
              {route?.isEstimated
                ? 'Estimated from a straight line.'
                : 'Worked out from the pins.'}{' '}
              Type to override.
            </p>
          </>
        )}
        <EligibilityNotice {...values} />
        <FormError form={submission} />
        <Button
          type="submit"
          variant="primary"
          icon={mdiSendOutline}
          isPending={submission.isPending}
        >
          Send offer
          <kbd aria-hidden="true">Ctrl + Enter</kbd>
        </Button>
      </div>
    </section>
  );
}
