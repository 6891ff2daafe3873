import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { SplitRow } from './SplitRow';

const MARKERS = {
  done: { name: 'check-circle', color: 'success' },
  pending: { name: 'circle-outline', color: 'textSecondary' },
  stopped: { name: 'close-circle', color: 'danger' },
} as const;

export interface TimelineEntry {
  label: string;
  state: keyof typeof MARKERS;
  detail: string | null;
}

export function Timeline({ entries }: { entries: TimelineEntry[] }) {
  return (
    <View role="list" style={styles.list}>
      {entries.map(({ label, state, detail }, index) => (
        <View key={index} accessible role="listitem" style={styles.entry}>
          <Icon isInline size={20} {...MARKERS[state]} />
          <View style={styles.text}>
            <SplitRow>
              <AppText
                variant="bodyMedium"
                color={state === 'pending' ? 'textSecondary' : 'text'}
              >
                {label}
              </AppText>
              <AppText variant="detail" color="textSecondary">
                {detail}
              </AppText>
            </SplitRow>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
