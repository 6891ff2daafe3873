import { useTranslation } from 'react-i18next';

import { useSettings } from '../hooks/useServices';
import {
  formatLanguage,
  formatRideLength,
  formatSessionLength,
} from '../i18n/appointmentFormats';
import { formatDuration, joinParts } from '../i18n/quantityFormats';
import { type AppointmentFacts, hasRide } from '../utils/appointment';
import { MOBILITY_ICONS, SERVICE_ICONS } from './appearances';
import { Chip, ChipRow } from './Chip';

interface FactChipsProps {
  facts: AppointmentFacts;
  /** Adds the default values (ambulatory, one way) and the lengths, which a list card omits. */
  isComplete?: boolean;
}

export function FactChips({ facts, isComplete }: FactChipsProps) {
  const { t } = useTranslation();
  const { distanceUnit } = useSettings();
  const { serviceType, mobility, languageCode, sessionDurationMin, roundTrip } =
    facts;
  const isRide = hasRide(facts);
  // In the complete set, the ride's own chips already say that the job is a transport.
  const showsService = !isComplete || serviceType !== 'transport';
  const rideLength = isComplete && formatRideLength(t, facts, distanceUnit);
  const interpreting = joinParts(
    languageCode !== null && formatLanguage(t, languageCode),
    sessionDurationMin !== null &&
      (isComplete
        ? formatSessionLength(t, facts)
        : isRide && formatDuration(t, sessionDurationMin)),
  );

  return (
    <ChipRow>
      {showsService && (
        <Chip
          tone="primary"
          icon={SERVICE_ICONS[serviceType]}
          label={t(`services.${serviceType}`)}
        />
      )}
      {isRide && (isComplete || mobility !== 'ambulatory') && (
        <Chip
          tone={showsService ? 'neutral' : 'primary'}
          icon={MOBILITY_ICONS[mobility]}
          label={t(`mobility.${mobility}`)}
        />
      )}
      {interpreting !== '' && <Chip label={interpreting} />}
      {isRide && roundTrip && (
        <Chip
          icon={isComplete ? undefined : 'swap-horizontal'}
          label={t('appointment.roundTrip')}
        />
      )}
      {isRide && isComplete && !roundTrip && (
        <Chip label={t('appointment.oneWay')} />
      )}
      {rideLength ? <Chip label={rideLength} /> : null}
    </ChipRow>
  );
}
