import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { useSettings } from '../../hooks/useServices';
import { formatDistanceRate } from '../../i18n/quantityFormats';
import { FIXED_FONT_SCALE } from '../../theme/tokens';
import type { OfferSummary } from '../../types/api';
import { hasRide } from '../../utils/appointment';
import { formatUsd } from '../../utils/money';

interface BidRateProps {
  offer: OfferSummary;
  amountCents: number;
}

/** The amount per distance driven, counting a return ride, or per hour of interpreting. */
export function BidRate({ offer, amountCents }: BidRateProps) {
  const { t } = useTranslation();
  const { distanceUnit } = useSettings();
  const distanceKm = offer.estDistanceKm * (offer.roundTrip ? 2 : 1);

  function formatRate(): string | null {
    if (hasRide(offer) && distanceKm > 0) {
      return formatDistanceRate(amountCents, distanceKm, distanceUnit);
    }
    if (offer.sessionDurationMin === null) {
      return null;
    }
    const rateCents = Math.round((amountCents * 60) / offer.sessionDurationMin);
    return t('bid.hourlyRate', { amount: formatUsd(rateCents) });
  }

  return (
    <AppText
      variant="detail"
      color="textSecondary"
      maxFontSizeMultiplier={FIXED_FONT_SCALE}
    >
      {formatRate()}
    </AppText>
  );
}
