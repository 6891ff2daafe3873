import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { INVOICE_APPEARANCES } from '../../components/appearances';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { Icon } from '../../components/Icon';
import { spacing, type TextVariant } from '../../theme/tokens';
import { TONES } from '../../theme/tones';
import type { InvoiceStatus, Schemas } from '../../types/api';
import { formatUsd } from '../../utils/money';

interface TotalProps {
  status: InvoiceStatus;
  cents: number;
  variant: TextVariant;
}

function Total({ status, cents, variant }: TotalProps) {
  const { t } = useTranslation();
  const { icon, tone } = INVOICE_APPEARANCES[status];
  const { color } = TONES[tone];
  return (
    <View accessible style={styles.total}>
      <View style={styles.label}>
        <Icon name={icon} size={16} color={color} isInline />
        <AppText variant="label" color={color}>
          {t(`invoices.totals.${status}`)}
        </AppText>
      </View>
      <AppText variant={variant} isNumeric>
        {formatUsd(cents)}
      </AppText>
    </View>
  );
}

export function TotalsCard({ totals }: { totals: Schemas['InvoiceTotals'] }) {
  return (
    <Card>
      <Total status="accepted" cents={totals.acceptedCents} variant="display" />
      <Divider />
      <View style={styles.pair}>
        <Total
          status="submitted"
          cents={totals.submittedCents}
          variant="title"
        />
        <Total status="disputed" cents={totals.disputedCents} variant="title" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  total: { flexGrow: 1, gap: 2 },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
