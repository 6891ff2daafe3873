import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import type { Tone } from '../../theme/tones';
import type { OfferSummary } from '../../types/api';

const OUTCOME_TONES = {
  won: 'success',
  lost: 'neutral',
  awarded: 'neutral',
  cancelled: 'danger',
  expired: 'neutral',
  awaitingAward: 'primary',
  missed: 'warning',
} satisfies Record<string, Tone>;

function getOutcome({
  status,
  bidStatus,
}: OfferSummary): keyof typeof OUTCOME_TONES {
  if (status === 'offered') {
    return bidStatus === 'placed' ? 'awaitingAward' : 'missed';
  }
  if (status === 'awarded' && (bidStatus === 'won' || bidStatus === 'lost')) {
    return bidStatus;
  }
  return status;
}

/** Explains why an offer takes no more bids. */
export function OutcomeNotice({ offer }: { offer: OfferSummary }) {
  const { t } = useTranslation();
  const outcome = getOutcome(offer);
  return (
    <Notice
      tone={OUTCOME_TONES[outcome]}
      title={t(`offer.outcomes.${outcome}.title`)}
      message={t(`offer.outcomes.${outcome}.message`)}
    />
  );
}
