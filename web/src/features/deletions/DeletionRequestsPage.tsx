import { mdiAccountRemoveOutline, mdiCheck } from '@mdi/js';
import { useState } from 'react';
import { Link } from 'react-router';
import {
  completeDeletionRequest,
  useDeletionRequests,
} from '../../api/deletionRequests';
import type { Schemas } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { CompanyDate } from '../../components/CompanyDate';
import type { Column } from '../../components/DataTable';
import { NameCell } from '../../components/tableCells';
import { DetailList } from '../../components/DetailList';
import { EmptyState } from '../../components/EmptyState';
import { ConfirmDialog } from '../../components/form/ConfirmDialog';
import { Page } from '../../components/Page';
import { PagedTable } from '../../components/PagedTable';
import { Tabs } from '../../components/Tabs';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { formatCount } from '../../utils/format';

type DeletionRequest = Schemas['StaffDeletionRequest'];

const TABS = [
  { value: 'pending', label: 'Pending' },
  { value: 'done', label: 'Completed' },
] as const;

const COLUMNS: Column<DeletionRequest>[] = [
  {
    header: 'Provider',
    render: row => (
      <NameCell name={row.companyName} caption={row.contactName}>
        <Link className="row-link" to={`/providers/${row.providerId}`}>
          {row.companyName}
        </Link>
      </NameCell>
    ),
  },
  {
    header: 'Requested',
    width: 160,
    render: row => <CompanyDate instant={row.createdAt} />,
  },
];

export function DeletionRequestsPage() {
  const { getChoice, updateFilters } = useUrlFilters();
  const status = getChoice('status', TABS) ?? 'pending';
  const requests = useDeletionRequests(status);
  const [requestToComplete, setRequestToComplete] = useState<DeletionRequest>();

  function renderNextStep(row: DeletionRequest) {
    if (row.completedAt) {
      return (
        <span className="row">
          <CompanyDate instant={row.completedAt} />
          <Badge label="Erased" icon={mdiCheck} tone="success" />
        </span>
      );
    }
    if (row.unfinishedAssignmentCount > 0) {
      return (
        <Badge
          tone="warning"
          label={`Waiting on ${formatCount(row.unfinishedAssignmentCount, 'assignment')}`}
        />
      );
    }
    return (
      <Button size="small" onClick={() => setRequestToComplete(row)}>
        Erase data
      </Button>
    );
  }

  return (
    <Page
      title="Deletion requests"
      subtitle="Data can be erased once a provider has no unfinished assignments"
    >
      <Tabs
        label="Status"
        options={TABS}
        value={status}
        onChange={value => updateFilters({ status: value })}
      />
      <PagedTable
        label="Deletion requests"
        query={requests}
        columns={[
          ...COLUMNS,
          {
            header: 'Erasure',
            width: 230,
            align: 'end',
            render: renderNextStep,
          },
        ]}
        emptyState={
          <EmptyState
            icon={mdiAccountRemoveOutline}
            title={
              status === 'pending'
                ? 'No pending requests'
                : 'No completed requests'
            }
            message="Providers ask for deletion from their profile in the app."
          />
        }
      />
      {requestToComplete && (
        <ConfirmDialog
          title={`Erase the data of ${requestToComplete.companyName}?`}
          description="This can’t be undone. Their live bids are withdrawn, and they get a last e-mail."
          submitLabel="Erase permanently"
          isDestructive
          submit={() => completeDeletionRequest(requestToComplete.id)}
          successMessage="The provider’s data is erased."
          onClose={() => setRequestToComplete(undefined)}
        >
          <DetailList
            details={{
              Erased:
                'Login, contact details, devices, vehicles, documents and location history',
              Kept: 'Invoices, with the company name',
            }}
          />
        </ConfirmDialog>
      )}
    </Page>
  );
}
