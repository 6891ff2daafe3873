import { useTranslation } from 'react-i18next';

import { Divider } from '../../components/Divider';
import { MessageState } from '../../components/MessageState';
import { PagedList } from '../../components/PagedList';
import { PageHeading } from '../../components/PageHeading';
import { Screen } from '../../components/Screen';
import { useInvoices, useInvoiceTotals } from '../../hooks/useInvoices';
import { InvoiceCard } from './InvoiceCard';
import { TotalsCard } from './TotalsCard';

export function InvoicesScreen() {
  const { t } = useTranslation();
  const invoices = useInvoices();
  const totals = useInvoiceTotals();
  const hasInvoices = Boolean(invoices.data?.pages[0]?.items.length);

  return (
    <Screen updatedAtMs={invoices.dataUpdatedAt}>
      <PageHeading
        title={t('tabs.Invoices')}
        subtitle={t('invoices.subtitle')}
      />
      <Divider />
      <PagedList
        testID="invoices-list"
        query={invoices}
        companionQuery={totals}
        getKey={invoice => invoice.id}
        renderItem={({ item }) => <InvoiceCard invoice={item} />}
        header={
          hasInvoices && totals.data ? (
            <TotalsCard totals={totals.data} />
          ) : undefined
        }
        emptyState={
          <MessageState
            icon="file-document-outline"
            title={t('invoices.emptyTitle')}
            message={t('invoices.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
