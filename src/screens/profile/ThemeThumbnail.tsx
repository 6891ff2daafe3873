import { StyleSheet, View } from 'react-native';

import type { ThemeSetting } from '../../stores/settingsStore';
import { type Colors, darkColors, lightColors } from '../../theme/colors';
import { radius, spacing } from '../../theme/tokens';

/** A heading, a card and a button, drawn in `colors`. */
function MiniatureScreen({ colors }: { colors: Colors }) {
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <View style={[styles.shortLine, { backgroundColor: colors.text }]} />
      <View style={[styles.card, { backgroundColor: colors.surface }]}>
        <View
          style={[styles.shortLine, { backgroundColor: colors.textSecondary }]}
        />
        <View style={[styles.line, { backgroundColor: colors.border }]} />
        <View style={[styles.line, { backgroundColor: colors.border }]} />
      </View>
      <View style={[styles.button, { backgroundColor: colors.primary }]} />
    </View>
  );
}

/** Fills its parent with a picture of `theme`. The system theme is half light and half dark. */
export function ThemeThumbnail({ theme }: { theme: ThemeSetting }) {
  return (
    <>
      <MiniatureScreen colors={theme === 'light' ? lightColors : darkColors} />
      {theme === 'system' && (
        <View style={styles.leftHalf}>
          <View style={styles.fullWidth}>
            <MiniatureScreen colors={lightColors} />
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: 6, padding: spacing.sm },
  card: {
    flex: 1,
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 6,
    borderRadius: 6,
  },
  line: { height: 5, borderRadius: radius.pill },
  shortLine: { width: '42%', height: 6, borderRadius: radius.pill },
  button: { height: 14, borderRadius: 5 },
  leftHalf: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: '50%',
    overflow: 'hidden',
  },
  fullWidth: { flex: 1, width: '200%' },
});
