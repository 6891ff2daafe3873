import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLauncher } from '../hooks/useLauncher';
import { spacing } from '../theme/tokens';
import type { Coordinate } from '../types/geo';
import { Button } from './Button';
import { Notice } from './Notice';

/** "Call coordinator", beside "Directions" when there is a `destination`. */
export function SupportActions({ destination }: { destination?: Coordinate }) {
  const { t } = useTranslation();
  const launcher = useLauncher();
  return (
    <>
      <View style={styles.row}>
        {destination && (
          <View style={styles.action}>
            <Button
              variant="secondary"
              icon="directions"
              label={t('common.directions')}
              onPress={() => launcher.openDirections(destination)}
            />
          </View>
        )}
        <View style={styles.action}>
          <Button
            variant="secondary"
            icon="headset"
            label={t('common.callCoordinator')}
            onPress={launcher.callCoordinator}
          />
        </View>
      </View>
      {launcher.failureText !== null && (
        <Notice tone="warning" message={launcher.failureText} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
});
