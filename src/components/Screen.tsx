import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../theme/theme';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader } from './ScreenHeader';

interface ScreenProps extends PropsWithChildren {
  /** Adds the shared header with its back button. */
  title?: string;
  /** When the screen's data was fetched, for the offline banner. */
  updatedAtMs?: number;
}

export function Screen({ title, updatedAtMs, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    // Android is edge-to-edge and does not resize for the keyboard, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View style={{ height: insets.top }} />
      <OfflineBanner updatedAtMs={updatedAtMs} />
      {title !== undefined && <ScreenHeader title={title} />}
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
