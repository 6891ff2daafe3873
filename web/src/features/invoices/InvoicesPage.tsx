import { mdiDownload, mdiFileDocumentOutline } from '@mdi/js';
import { Link } from 'react-router';
import { formatUsd } from '../../../../src/utils/money';
import { fetchInvoiceExport, useInvoices } from '../../api/invoices';
import { useToday } from '../../api/profile';
import type { Schemas } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import type { Column } from '../../components/DataTable';
import { TwoLineCell } from '../../components/tableCells';
import { EmptyState, NoMatches } from '../../components/EmptyState';
import { DateFilter, SearchFilter } from '../../components/Filters';
import { Page } from '../../components/Page';
import { PagedTable } from '../../components/PagedTable';
import { Tabs } from '../../components/Tabs';
import { useFileDownload } from '../../hooks/useFileDownload';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { formatPatientName } from '../../labels/appointments';
import { INVOICE_STATUSES } from '../../labels/invoices';
import { formatFullDate } from '../../utils/format';
import { ProviderFilter } from '../providers/ProviderFilter';

const TABS = [
  {
    value: 'submitted',
    label: 'To review',
    emptyTitle: 'No invoices to review',
  },
  { value: 'disputed', label: 'Disputed', emptyTitle: 'No disputed invoices' },
  { value: 'accepted', label: 'Accepted', emptyTitle: 'No accepted invoices' },
  { value: 'all', label: 'All', emptyTitle: 'No invoices yet' },
] as const;

const COLUMNS: Column<Schemas['StaffInvoice']>[] = [
  {
    header: 'Invoice',
    width: 160,
    render: row => (
      <TwoLineCell caption={formatFullDate(row.submittedAt)}>
        <Link className="row-link numeric" to={`/invoices/${row.id}`}>
          {row.number}
        </Link>
      </TwoLineCell>
    ),
  },
  {
    header: 'Provider',
    render: row => <TwoLineCell>{row.providerCompanyName}</TwoLineCell>,
  },
  {
    header: 'Patient',
    render: row => (
      <TwoLineCell caption={row.claimNumber}>
        {formatPatientName(row)}
      </TwoLineCell>
    ),
  },
  {
    header: 'Charges',
    isOptional: true,
    render: row => (
      <div className="secondary truncate">
        {row.lines.map(line => line.label).join(' + ')}
      </div>
    ),
  },
  {
    header: 'Status',
    width: 120,
    render: row => <Badge {...INVOICE_STATUSES[row.status]} />,
  },
  {
    header: 'Total',
    width: 110,
    align: 'end',
    render: row => (
      <strong className="numeric">{formatUsd(row.totalCents)}</strong>
    ),
  },
];

export function InvoicesPage() {
  const { getFilter, getChoice, updateFilters } = useUrlFilters();
  const tab =
    TABS.find(({ value }) => value === getChoice('status', TABS)) ?? TABS[0];
  const narrowingFilters = {
    q: getFilter('q') || undefined,
    providerId: getFilter('provider') || undefined,
    from: getFilter('from') || undefined,
    to: getFilter('to') || undefined,
  };
  const filters = {
    ...narrowingFilters,
    status: tab.value === 'all' ? undefined : tab.value,
  };
  const invoices = useInvoices(filters);
  const download = useFileDownload(`invoices-${useToday()}.csv`, () =>
    fetchInvoiceExport(filters),
  );

  const emptyState = Object.values(narrowingFilters).some(Boolean) ? (
    <NoMatches
      onClear={() =>
        updateFilters({
          q: undefined,
          provider: undefined,
          from: undefined,
          to: undefined,
        })
      }
    />
  ) : (
    <EmptyState
      icon={mdiFileDocumentOutline}
      title={tab.emptyTitle}
      message="An invoice arrives by itself when a trip ends."
    />
  );

  return (
    <Page
      title="Invoices"
      subtitle="Payment is handled outside Tenderway"
      actions={
        <Button
          icon={mdiDownload}
          isPending={download.isPending}
          onClick={() => download.mutate()}
        >
          Export CSV
        </Button>
      }
    >
      <Tabs
        label="Status"
        options={TABS}
        value={tab.value}
        onChange={status => updateFilters({ status })}
      />
      <div className="row">
        <SearchFilter
          label="Search number, patient or claim"
          value={getFilter('q')}
          onChange={q => updateFilters({ q })}
        />
        <ProviderFilter />
        <div className="row">
          <DateFilter
            label="From date"
            value={getFilter('from')}
            onChange={from => updateFilters({ from })}
          />
          <span className="secondary">to</span>
          <DateFilter
            label="To date"
            value={getFilter('to')}
            onChange={to => updateFilters({ to })}
          />
        </div>
      </div>
      <PagedTable
        label="Invoices"
        query={invoices}
        columns={COLUMNS}
        emptyState={emptyState}
      />
    </Page>
  );
}
