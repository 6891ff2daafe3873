import { useSearchParams } from 'react-router';

/** Keeps a page's filters in the query string, so that a view can be shared. */
export function useUrlFilters() {
  const [searchParams, setSearchParams] = useSearchParams();

  /** Applies `changes`; an empty or undefined value removes its parameter. */
  function updateFilters(changes: Record<string, string | undefined>) {
    // `searchParams` lags behind a navigation that has not rendered yet.
    const nextParams = new URLSearchParams(window.location.search);
    for (const [name, value] of Object.entries(changes)) {
      if (value) {
        nextParams.set(name, value);
      } else {
        nextParams.delete(name);
      }
    }
    setSearchParams(nextParams, { replace: true, preventScrollReset: true });
  }

  function getFilter(name: string): string {
    return searchParams.get(name) ?? '';
  }

  /** Returns the parameter only if it is the `value` of one of `options`. */
  function getChoice<Value extends string>(
    name: string,
    options: readonly { value: Value }[],
  ): Value | undefined {
    return options.find(option => option.value === getFilter(name))?.value;
  }

  return { getFilter, getChoice, updateFilters };
}
