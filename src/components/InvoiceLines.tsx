import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useProvider } from '../hooks/useServices';
import type { InvoiceDetail, InvoiceLine } from '../types/api';
import { formatUsd } from '../utils/money';
import { AppText } from './AppText';
import { Card } from './Card';
import { Divider } from './Divider';
import { SplitRow } from './SplitRow';

interface InvoiceLinesProps {
  title: string;
  invoice: InvoiceDetail;
}

/** Each line with how it arose, and the total. */
export function InvoiceLines({ title, invoice }: InvoiceLinesProps) {
  const { t } = useTranslation();
  const { rules } = useProvider();

  function describeLine({ kind, qty, unitCents }: InvoiceLine) {
    switch (kind) {
      case 'service':
        return {
          label: t(`services.${invoice.serviceType}`),
          detail: t('invoice.winningBid'),
        };
      case 'waiting':
        return {
          label: t('invoice.waitingFee'),
          detail: t('invoice.waitingDetail', {
            quantity: qty,
            unit: formatUsd(unitCents),
            free: rules.freeWaitingMin,
          }),
        };
      case 'no_show':
        return {
          label: t('invoice.noShow'),
          detail: t('invoice.noShowDetail', {
            amount: formatUsd(invoice.bidAmountCents),
          }),
        };
    }
  }

  return (
    <Card title={title}>
      {invoice.lines.map(line => {
        const { label, detail } = describeLine(line);
        return (
          <View key={line.kind} accessible style={styles.line}>
            <SplitRow>
              <AppText variant="bodyStrong">{label}</AppText>
              <AppText variant="bodyStrong" isNumeric>
                {formatUsd(line.qty * line.unitCents)}
              </AppText>
            </SplitRow>
            <AppText variant="caption" color="textSecondary">
              {detail}
            </AppText>
          </View>
        );
      })}
      <Divider />
      <SplitRow>
        <AppText variant="title">{t('invoice.total')}</AppText>
        <AppText variant="title" isNumeric>
          {formatUsd(invoice.totalCents)}
        </AppText>
      </SplitRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { gap: 2 },
});
