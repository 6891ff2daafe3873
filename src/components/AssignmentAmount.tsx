import { StyleSheet } from 'react-native';

import { COMPACT_FONT_SCALE } from '../theme/tokens';
import type { AppointmentStatus, Assignment } from '../types/api';
import { formatUsd } from '../utils/money';
import { AppText } from './AppText';

interface AssignmentAmountProps {
  assignment: Assignment;
  status: AppointmentStatus;
}

/** The winning bid, struck through once cancelled, or the fee after a no-show. */
export function AssignmentAmount({
  assignment,
  status,
}: AssignmentAmountProps) {
  const isCancelled = status === 'cancelled';
  return (
    <AppText
      variant="action"
      color={isCancelled ? 'textSecondary' : 'text'}
      isNumeric
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      style={isCancelled && styles.cancelled}
    >
      {formatUsd(
        status === 'no_show'
          ? assignment.noShowFeeCents
          : assignment.amountCents,
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  cancelled: { textDecorationLine: 'line-through' },
});
