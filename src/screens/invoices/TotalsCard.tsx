import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { INVOICE_APPEARANCES } from '../../components/appearances';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { spacing } from '../../theme/tokens';
import { TONES } from '../../theme/tones';
import type { InvoiceStatus, Schemas } from '../../types/api';
import { formatUsd } from '../../utils/money';

const STATUSES: InvoiceStatus[] = ['submitted', 'accepted', 'disputed'];

export function TotalsCard({ totals }: { totals: Schemas['InvoiceTotals'] }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      {STATUSES.map(status => {
        const { icon, tone } = INVOICE_APPEARANCES[status];
        const { color } = TONES[tone];
        return (
          <View key={status} accessible style={styles.total}>
            <View style={styles.label}>
              <Icon name={icon} size={14} color={color} />
              <AppText variant="chip" color={color}>
                {t(`invoices.totals.${status}`)}
              </AppText>
            </View>
            <AppText variant="title" isNumeric>
              {formatUsd(totals[`${status}Cents`])}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  total: { gap: spacing.xs },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
