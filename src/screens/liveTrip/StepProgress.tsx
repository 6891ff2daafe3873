import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook } from '../../theme/theme';
import { radius } from '../../theme/tokens';
import { NEXT_STEPS, type RunningTripProps, STEP_COUNT } from './steps';

export function StepProgress({ status }: Pick<RunningTripProps, 'status'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { doneCount } = NEXT_STEPS[status];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('trip.progress', { step: doneCount, total: STEP_COUNT })}
      style={styles.progress}
    >
      {Array.from({ length: STEP_COUNT }, (_value, index) => (
        <View
          key={index}
          style={[styles.segment, index < doneCount && styles.done]}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  progress: { flexDirection: 'row', gap: 6 },
  segment: {
    flex: 1,
    height: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  done: { backgroundColor: colors.primary },
}));
