import { useTranslation } from 'react-i18next';

import { useClockValue, useHasPassed } from '../hooks/useClockValue';
import { useProvider } from '../hooks/useServices';
import { formatCountdown } from '../i18n/quantityFormats';
import { MINUTE_MS } from '../utils/time';
import { Chip } from './Chip';

/** Subscribes to the clock itself, so that a tick re-renders nothing but this chip. */
export function CountdownChip({ deadline }: { deadline: string }) {
  const { t } = useTranslation();
  const { closingSoonMin } = useProvider().rules;
  const deadlineMs = Date.parse(deadline);
  const isClosed = useHasPassed(deadline);
  const isClosingSoon = useClockValue(
    nowMs => deadlineMs - nowMs <= closingSoonMin * MINUTE_MS,
  );
  const time = useClockValue(nowMs => formatCountdown(t, deadlineMs - nowMs));

  if (isClosed) {
    return <Chip icon="timer-off-outline" label={t('offer.closed')} />;
  }
  return (
    <Chip
      isNumeric
      icon="timer-outline"
      tone={isClosingSoon ? 'warning' : 'neutral'}
      label={t('offer.timeLeft', { time })}
    />
  );
}
