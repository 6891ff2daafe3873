import { useBoard, useBoardCounts } from '../../api/appointments';
import { SearchFilter, SelectFilter } from '../../components/Filters';
import { Page } from '../../components/Page';
import { PagedTable } from '../../components/PagedTable';
import { Tabs } from '../../components/Tabs';
import { formatDate, formatRelativeDate } from '../../utils/format';
import { ProviderFilter } from '../providers/ProviderFilter';
import { AttentionFilter } from './AttentionFilter';
import { BoardEmptyState } from './BoardEmptyState';
import { BOARD_COLUMNS } from './columns';
import { DayPicker } from './DayPicker';
import {
  SERVICE_OPTIONS,
  useBoardFilters,
  VIEW_OPTIONS,
} from './useBoardFilters';
import { countAppointments } from './views';

export function BoardPage() {
  const filters = useBoardFilters();
  const { view, date, today, apiFilters, spansEveryDay, updateFilters } =
    filters;
  const board = useBoard(apiFilters);
  const counts = useBoardCounts(date).data;

  // The day's counts ignore the search and filters, so they are hidden while any is set.
  const isFiltered = Boolean(
    apiFilters.q ?? apiFilters.serviceType ?? apiFilters.providerId,
  );
  const tabs = VIEW_OPTIONS.map(option => {
    const count =
      option.value === 'attention'
        ? counts?.attentionCount
        : counts && countAppointments(option, counts);
    return { ...option, count: isFiltered ? undefined : count };
  });
  const everyDaySubtitle =
    view === 'attention'
      ? 'What needs you, across all days'
      : 'Search results across all days';

  return (
    <Page
      title="Board"
      subtitle={
        spansEveryDay ? everyDaySubtitle : `Appointments on ${formatDate(date)}`
      }
      actions={
        <DayPicker date={date} today={today} onChange={filters.showDate} />
      }
    >
      <Tabs
        label="View"
        options={tabs}
        value={view}
        onChange={filters.showView}
      />
      {view === 'attention' && counts && (
        <AttentionFilter
          counts={counts.attentionReasonCounts}
          value={apiFilters.attentionReason}
          onChange={reason => updateFilters({ reason })}
        />
      )}
      <div className="row">
        <SearchFilter
          label="Search patient, claim or address"
          value={apiFilters.q ?? ''}
          onChange={filters.searchBoard}
        />
        <SelectFilter
          label="Service"
          allLabel="All services"
          options={SERVICE_OPTIONS}
          value={apiFilters.serviceType ?? ''}
          onChange={service => updateFilters({ service })}
        />
        <ProviderFilter />
      </div>
      <PagedTable
        label="Appointments"
        query={board}
        columns={BOARD_COLUMNS}
        getGroupLabel={
          spansEveryDay
            ? row => formatRelativeDate(row.scheduledPickupAt, today)
            : undefined
        }
        emptyState={
          <BoardEmptyState
            filters={filters}
            isFiltered={isFiltered || Boolean(apiFilters.attentionReason)}
          />
        }
      />
    </Page>
  );
}
