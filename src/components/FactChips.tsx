import { useTranslation } from 'react-i18next';

import { useSettings } from '../hooks/useServices';
import {
  formatLanguage,
  formatRideLength,
  formatSessionLength,
} from '../i18n/appointmentFormats';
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
  const { serviceType, mobility, languageCode, roundTrip } = facts;
  const isRide = hasRide(facts);
  const rideLength = isComplete && formatRideLength(t, facts, distanceUnit);
  const sessionLength = (isComplete || isRide) && formatSessionLength(t, facts);

  return (
    <ChipRow>
      <Chip
        tone="primary"
        icon={SERVICE_ICONS[serviceType]}
        label={t(`services.${serviceType}`)}
      />
      {isRide && (isComplete || mobility !== 'ambulatory') && (
        <Chip
          icon={MOBILITY_ICONS[mobility]}
          label={t(`mobility.${mobility}`)}
        />
      )}
      {languageCode !== null && (
        <Chip label={formatLanguage(t, languageCode)} />
      )}
      {sessionLength ? <Chip label={sessionLength} /> : null}
      {isRide && roundTrip && (
        <Chip icon="swap-horizontal" label={t('appointment.roundTrip')} />
      )}
      {isRide && isComplete && !roundTrip && (
        <Chip label={t('appointment.oneWay')} />
      )}
      {rideLength ? <Chip label={rideLength} /> : null}
    </ChipRow>
  );
}
