import { mdiCalendarBlankOutline, mdiCheckAll, mdiPlus } from '@mdi/js';
import { Button, ButtonLink } from '../../components/Button';
import { EmptyState, NoMatches } from '../../components/EmptyState';
import { formatDate } from '../../utils/format';
import type { BoardFilters } from './useBoardFilters';

export function BoardEmptyState({
  filters,
  isFiltered,
}: {
  filters: BoardFilters;
  isFiltered: boolean;
}) {
  if (isFiltered) {
    return <NoMatches onClear={filters.clearFilters} />;
  }
  if (filters.view === 'attention') {
    return (
      <EmptyState
        icon={mdiCheckAll}
        tone="success"
        title="Nothing needs attention"
        message="Bids to award, late starts and patients to call appear here as they come up."
        action={
          <Button onClick={() => filters.showDate(filters.today)}>
            See today’s appointments
          </Button>
        }
      />
    );
  }
  return (
    <EmptyState
      icon={mdiCalendarBlankOutline}
      title={
        filters.view === 'all'
          ? `No appointments on ${formatDate(filters.date)}`
          : 'No appointments with this status'
      }
      message="Choose another day, or offer a new appointment to your providers."
      action={
        <ButtonLink to="/appointments/new" icon={mdiPlus}>
          Create an appointment
        </ButtonLink>
      }
    />
  );
}
