import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Colors } from '../../theme/colors';

/** Every pin is centered in a square of this side, in points. */
export const PIN_FRAME_SIZE = 64;

interface PinProps {
  colors: Colors;
}

function PinFrame({ children }: PropsWithChildren) {
  // A map marker measures its first native child, so this view must not be flattened.
  return (
    <View collapsable={false} style={styles.frame}>
      {children}
    </View>
  );
}

export function PickupPin({ colors }: PinProps) {
  const colorStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.primary,
  };
  return (
    <PinFrame>
      <View style={[styles.pickup, colorStyle]} />
    </PinFrame>
  );
}

export function DestinationPin({ colors }: PinProps) {
  const colorStyle = {
    backgroundColor: colors.text,
    borderColor: colors.surface,
  };
  return (
    <PinFrame>
      <View style={[styles.destination, colorStyle]} />
    </PinFrame>
  );
}

/** Points north when `hasHeading` is true. The map rotates it. */
export function DriverPin({
  colors,
  hasHeading,
}: PinProps & { hasHeading: boolean }) {
  const colorStyle = {
    backgroundColor: colors.primary,
    borderColor: colors.surface,
  };
  return (
    <PinFrame>
      <View style={[styles.halo, { backgroundColor: colors.primary }]} />
      <View style={[styles.driver, colorStyle]}>
        <MaterialDesignIcons
          name={hasHeading ? 'navigation' : 'circle-medium'}
          size={19}
          color={colors.onPrimary}
        />
      </View>
    </PinFrame>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: PIN_FRAME_SIZE,
    height: PIN_FRAME_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pickup: { width: 22, height: 22, borderRadius: 11, borderWidth: 5 },
  destination: { width: 22, height: 22, borderRadius: 6, borderWidth: 3 },
  halo: {
    position: 'absolute',
    width: PIN_FRAME_SIZE,
    height: PIN_FRAME_SIZE,
    borderRadius: PIN_FRAME_SIZE / 2,
    opacity: 0.18,
  },
  driver: {
    width: 36,
    height: 36,
    borderRadius: 18,
    borderWidth: 3,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
