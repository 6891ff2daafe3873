import { useToday } from '../../api/profile';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { SERVICE_TYPES } from '../../labels/appointments';
import { ATTENTION_OPTIONS } from '../../labels/attention';
import { toOptions } from '../../labels/options';
import { isIsoDate } from '../../utils/calendar';
import { BOARD_VIEWS, type BoardViewName } from './views';

export const VIEW_OPTIONS = toOptions(BOARD_VIEWS);
export const SERVICE_OPTIONS = toOptions(SERVICE_TYPES);

/** Reads the board's filters from the URL. "Needs attention" and a search span every day. */
export function useBoardFilters() {
  const { getFilter, getChoice, updateFilters } = useUrlFilters();
  const today = useToday();
  const view = getChoice('view', VIEW_OPTIONS) ?? 'attention';
  const isAttentionView = view === 'attention';
  const dayView = isAttentionView ? 'all' : view;
  const chosenDate = isIsoDate(getFilter('date'))
    ? getFilter('date')
    : undefined;
  const searchText = getFilter('q');
  const spansEveryDay = isAttentionView || (searchText !== '' && !chosenDate);

  return {
    today,
    view,
    date: chosenDate ?? today,
    spansEveryDay,
    apiFilters: {
      date: spansEveryDay ? undefined : (chosenDate ?? today),
      status: BOARD_VIEWS[view].statuses,
      needsAttention: isAttentionView || undefined,
      attentionReason: isAttentionView
        ? getChoice('reason', ATTENTION_OPTIONS)
        : undefined,
      serviceType: getChoice('service', SERVICE_OPTIONS),
      providerId: getFilter('provider') || undefined,
      q: searchText || undefined,
    },
    updateFilters,
    showView: (name: BoardViewName) =>
      updateFilters({ view: name, reason: undefined }),
    showDate: (date: string) =>
      updateFilters({ view: dayView, date, reason: undefined }),
    searchBoard: (q: string) =>
      updateFilters({ view: dayView, q, date: undefined, reason: undefined }),
    clearFilters: () =>
      updateFilters({
        q: undefined,
        service: undefined,
        provider: undefined,
        reason: undefined,
      }),
  };
}

export type BoardFilters = ReturnType<typeof useBoardFilters>;
