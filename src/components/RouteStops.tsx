import { useWindowDimensions, View } from 'react-native';

import { createStylesHook } from '../theme/theme';
import { MAX_FONT_SCALE, radius, spacing, typography } from '../theme/tokens';
import type { AddressLines } from '../utils/address';
import { AppText } from './AppText';

const MARKER_SIZE = 12;

interface RouteStopsProps {
  pickup: AddressLines;
  /** Null for a job with one location. */
  destination: AddressLines | null;
}

function StopText({ title, subtitle }: AddressLines) {
  return (
    <>
      <AppText variant="bodyMedium">{title}</AppText>
      {subtitle ? (
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      ) : null}
    </>
  );
}

/** The pickup beside a ring and the destination beside a square, as on the map. */
export function RouteStops({ pickup, destination }: RouteStopsProps) {
  const styles = useStyles();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const firstLineHeight = typography.bodyMedium.lineHeight * fontScale;
  const marker = [
    styles.marker,
    { marginTop: (firstLineHeight - MARKER_SIZE) / 2 },
  ];
  return (
    <View>
      <View style={styles.stop}>
        <View style={styles.rail}>
          <View style={[marker, styles.ring]} />
          {destination && <View style={styles.connector} />}
        </View>
        <View style={[styles.text, destination && styles.textAbove]}>
          <StopText {...pickup} />
        </View>
      </View>
      {destination && (
        <View style={styles.stop}>
          <View style={[marker, styles.square]} />
          <View style={styles.text}>
            <StopText {...destination} />
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  stop: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE },
  ring: {
    borderWidth: 3,
    borderRadius: radius.pill,
    borderColor: colors.primary,
  },
  square: { borderRadius: 3, backgroundColor: colors.text },
  connector: {
    flex: 1,
    width: 2,
    marginTop: 3,
    marginBottom: -2,
    backgroundColor: colors.border,
  },
  text: { flex: 1 },
  textAbove: { paddingBottom: 10 },
}));
