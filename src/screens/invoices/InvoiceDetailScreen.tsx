import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { InvoiceLines } from '../../components/InvoiceLines';
import { MenuRow } from '../../components/MenuRow';
import { Notice } from '../../components/Notice';
import { QueryScreen } from '../../components/QueryScreen';
import { ScrollBody } from '../../components/ScrollBody';
import { SupportActions } from '../../components/SupportActions';
import { useInvoice } from '../../hooks/useInvoices';
import { formatDateTime, formatTime } from '../../i18n/dateFormats';
import type { RouteProps } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import type { InvoiceDetail } from '../../types/api';
import { formatUsd } from '../../utils/money';
import { InvoiceStatusChip } from './InvoiceStatusChip';

function Invoice({ invoice }: { invoice: InvoiceDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appointmentId, status, zoneAbbreviations: zones } = invoice;
  const waitingStart = formatTime(t, invoice.waitingStartedAt);
  const waitingEnd = formatTime(t, invoice.waitingEndedAt, zones);

  return (
    <ScrollBody>
      <View style={styles.hero}>
        <AppText variant="detail" color="textSecondary" selectable>
          {invoice.number}
        </AppText>
        <AppText variant="hero" isNumeric>
          {formatUsd(invoice.totalCents)}
        </AppText>
        <InvoiceStatusChip status={status} />
      </View>
      {status === 'disputed' && invoice.disputeReason !== null && (
        <>
          <Notice
            tone="danger"
            title={t('invoice.disputeReason')}
            message={invoice.disputeReason}
          />
          <SupportActions />
        </>
      )}
      <InvoiceLines title={t('invoice.lineItems')} invoice={invoice} />
      <Card>
        <DetailRow
          label={t('invoice.billedTo')}
          value={invoice.clientCompanyName}
        />
        <DetailRow
          label={t('invoice.waitingTime')}
          value={`${waitingStart} – ${waitingEnd}`}
        />
        <DetailRow
          label={t('invoice.statuses.submitted')}
          value={formatDateTime(t, invoice.submittedAt, zones)}
        />
        {invoice.decidedAt !== null && (
          <DetailRow
            label={t(`invoice.statuses.${status}`)}
            value={formatDateTime(t, invoice.decidedAt, zones)}
          />
        )}
      </Card>
      <Card hasRows>
        <MenuRow
          icon="calendar-check-outline"
          title={t('offer.viewAssignment')}
          subtitle={formatDateTime(t, invoice.scheduledPickupAt, zones)}
          onPress={() =>
            navigation.navigate('AssignmentDetail', { appointmentId })
          }
        />
      </Card>
      <AppText variant="detail" color="textSecondary" isCentered>
        {t('invoice.paymentNote')}
      </AppText>
    </ScrollBody>
  );
}

export function InvoiceDetailScreen({ route }: RouteProps<'InvoiceDetail'>) {
  const { t } = useTranslation();
  const query = useInvoice(route.params.invoiceId);
  return (
    <QueryScreen title={t('invoice.title')} query={query}>
      {invoice => <Invoice invoice={invoice} />}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
});
