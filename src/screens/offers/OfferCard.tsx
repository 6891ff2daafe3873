import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BID_APPEARANCES } from '../../components/appearances';
import { AreaStops } from '../../components/AppointmentStops';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Divider } from '../../components/Divider';
import { FactChips } from '../../components/FactChips';
import { Icon } from '../../components/Icon';
import { OfferStateChip } from '../../components/OfferStateChip';
import { ScheduleHeader } from '../../components/ScheduleHeader';
import { SplitRow } from '../../components/SplitRow';
import { useHasPassed } from '../../hooks/useClockValue';
import { useIsOnline, useSettings } from '../../hooks/useServices';
import {
  formatRideLength,
  formatSessionLength,
} from '../../i18n/appointmentFormats';
import { joinParts } from '../../i18n/quantityFormats';
import type { OfferSummary } from '../../types/api';
import { formatUsd } from '../../utils/money';

interface OfferCardProps {
  offer: OfferSummary;
}

function BidState({ offer }: OfferCardProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isClosed = useHasPassed(offer.bidDeadline);
  const { bidStatus, bidAmountCents } = offer;

  if (bidStatus !== null && bidAmountCents !== null) {
    return (
      <Chip
        {...BID_APPEARANCES[bidStatus]}
        label={joinParts(
          t(`bid.statuses.${bidStatus}`),
          formatUsd(bidAmountCents),
        )}
      />
    );
  }
  return (
    <View style={styles.link}>
      {isOnline && !isClosed && (
        <AppText variant="label" color="primary">
          {t('offers.placeBid')}
        </AppText>
      )}
      <Icon name="chevron-right" size={18} color="primary" />
    </View>
  );
}

export const OfferCard = memo(function OfferCardContent({
  offer,
}: OfferCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { distanceUnit } = useSettings();
  const { appointmentId } = offer;
  return (
    <ListCard
      testID={`offer-${appointmentId}`}
      onPress={() => navigation.navigate('OfferDetail', { appointmentId })}
    >
      <ScheduleHeader appointment={offer}>
        <OfferStateChip offer={offer} />
      </ScheduleHeader>
      <FactChips facts={offer} />
      <AreaStops facts={offer} />
      <Divider />
      <SplitRow>
        <AppText variant="detail" color="textSecondary">
          {formatRideLength(t, offer, distanceUnit) ??
            formatSessionLength(t, offer)}
        </AppText>
        <BidState offer={offer} />
      </SplitRow>
    </ListCard>
  );
});

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center' },
});
