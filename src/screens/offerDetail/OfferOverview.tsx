import { type PropsWithChildren, useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppointmentMap } from '../../components/AppointmentMap';
import { AddressStops } from '../../components/AppointmentStops';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { FactChips } from '../../components/FactChips';
import { OfferStateChip } from '../../components/OfferStateChip';
import { ReturnRideRow } from '../../components/ReturnRideRow';
import { ScheduleHeader } from '../../components/ScheduleHeader';
import { createStylesHook } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import type { FullOffer } from '../../types/api';
import { getRouteGeometry, hasReturnRide } from '../../utils/appointment';

const MAP_HEIGHT_RATIO = 0.19;
const CARD_OVERLAP = 16;
const MAP_INSETS = { top: 0, bottom: CARD_OVERLAP };

/** The route on a full-width map, then `children`, then the offer's facts. The first card overlaps the map. */
export function OfferOverview({
  offer,
  children,
}: PropsWithChildren<{ offer: FullOffer }>) {
  const styles = useStyles();
  const height = Math.round(useWindowDimensions().height * MAP_HEIGHT_RATIO);
  const mapProps = useMemo(() => {
    const geometry = getRouteGeometry(offer);
    return { ...geometry, focus: [geometry.pickup, ...geometry.route] };
  }, [offer]);

  return (
    <>
      <View style={[styles.map, { height }]}>
        <AppointmentMap
          {...mapProps}
          isRouteEstimated={offer.isRouteEstimated}
          insets={MAP_INSETS}
        />
      </View>
      {children}
      <Card>
        <ScheduleHeader appointment={offer}>
          <OfferStateChip offer={offer} />
        </ScheduleHeader>
        <FactChips facts={offer} isComplete />
        <AddressStops facts={offer} />
        {hasReturnRide(offer) && (
          <>
            <Divider />
            <ReturnRideRow facts={offer} />
          </>
        )}
      </Card>
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  map: {
    marginTop: -spacing.lg,
    marginHorizontal: -spacing.gutter,
    marginBottom: -CARD_OVERLAP - spacing.md,
    overflow: 'hidden',
    backgroundColor: colors.neutralTint,
    // A drag on the map scrolls the page.
    pointerEvents: 'none',
  },
}));
