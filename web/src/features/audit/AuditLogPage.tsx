import { mdiHistory } from '@mdi/js';
import { Link } from 'react-router';
import { useAuditEntries } from '../../api/staff';
import type { Schemas } from '../../api/types';
import { CompanyDate } from '../../components/CompanyDate';
import type { Column } from '../../components/DataTable';
import { TwoLineCell } from '../../components/tableCells';
import { EmptyState, NoMatches } from '../../components/EmptyState';
import { SelectFilter } from '../../components/Filters';
import { Page } from '../../components/Page';
import { PagedTable } from '../../components/PagedTable';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { AUDIT_ACTIONS } from '../../labels/audit';
import { toOptions } from '../../labels/options';

type Entry = Schemas['AuditEntryOutput'];

const ACTION_OPTIONS = toOptions(AUDIT_ACTIONS);
const SUBJECT_PATHS: Partial<Record<Entry['subjectType'], string>> = {
  appointment: '/appointments',
  invoice: '/invoices',
  provider: '/providers',
};

function renderSubject({ subjectType, subjectId, subjectLabel }: Entry) {
  const path = SUBJECT_PATHS[subjectType];
  return (
    <TwoLineCell>
      {path ? (
        <Link className="row-link" to={`${path}/${subjectId}`}>
          {subjectLabel}
        </Link>
      ) : (
        subjectLabel
      )}
    </TwoLineCell>
  );
}

const COLUMNS: Column<Entry>[] = [
  {
    header: 'When',
    width: 196,
    render: row => (
      <span className="secondary">
        <CompanyDate instant={row.createdAt} hasTime />
      </span>
    ),
  },
  {
    header: 'Who',
    width: '16%',
    render: row => <TwoLineCell>{row.staffName}</TwoLineCell>,
  },
  {
    header: 'Action',
    render: row => (
      <>
        {AUDIT_ACTIONS[row.action].label}
        <div className="caption user-text">{row.reason}</div>
      </>
    ),
  },
  { header: 'Subject', render: renderSubject },
];

export function AuditLogPage() {
  const { getChoice, updateFilters } = useUrlFilters();
  const action = getChoice('action', ACTION_OPTIONS);
  return (
    <Page
      title="Audit log"
      subtitle="Who did what, and why"
      actions={
        <SelectFilter
          label="Action"
          allLabel="All actions"
          options={ACTION_OPTIONS}
          value={action ?? ''}
          onChange={value => updateFilters({ action: value })}
        />
      }
    >
      <PagedTable
        label="Audit entries"
        query={useAuditEntries(action)}
        columns={COLUMNS}
        emptyState={
          action ? (
            <NoMatches onClear={() => updateFilters({ action: undefined })} />
          ) : (
            <EmptyState
              icon={mdiHistory}
              title="Nothing recorded yet"
              message="Awards, cancellations, corrections and decisions appear here."
            />
          )
        }
      />
    </Page>
  );
}
