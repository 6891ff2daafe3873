import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { SplitRow } from '../../components/SplitRow';
import { formatDate } from '../../i18n/dateFormats';
import { joinParts } from '../../i18n/quantityFormats';
import { spacing } from '../../theme/tokens';
import type { InvoiceSummary } from '../../types/api';
import { formatUsd } from '../../utils/money';
import { InvoiceStatusChip } from './InvoiceStatusChip';

export const InvoiceCard = memo(function InvoiceCardContent({
  invoice,
}: {
  invoice: InvoiceSummary;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNoShow = invoice.lines.some(line => line.kind === 'no_show');
  return (
    <ListCard
      testID={`invoice-${invoice.id}`}
      onPress={() =>
        navigation.navigate('InvoiceDetail', { invoiceId: invoice.id })
      }
    >
      <View style={styles.rows}>
        <SplitRow>
          <AppText variant="bodyStrong">{invoice.number}</AppText>
          <AppText variant="title" isNumeric>
            {formatUsd(invoice.totalCents)}
          </AppText>
        </SplitRow>
        <SplitRow>
          <AppText variant="detail" color="textSecondary">
            {joinParts(
              formatDate(t, invoice.submittedAt),
              isNoShow && t('statuses.transport.no_show'),
            )}
          </AppText>
          <InvoiceStatusChip status={invoice.status} />
        </SplitRow>
      </View>
    </ListCard>
  );
});

const styles = StyleSheet.create({
  rows: { gap: spacing.xs },
});
