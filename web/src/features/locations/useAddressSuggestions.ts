import { mdiMagnify, mdiMapMarkerOutline, mdiStarOutline } from '@mdi/js';
import { useState } from 'react';
import { describeError } from '../../api/errors';
import { useAddressSearch, useSavedLocations } from '../../api/locations';
import { useProfile } from '../../api/profile';
import type { Schemas } from '../../api/types';
import type { Suggestion } from '../../components/form/Combobox';
import { filterLocations } from './location';

const MAX_SAVED_SUGGESTIONS = 6;

/** Suggests saved locations while typing, and geocoder results on request. */
export function useAddressSuggestions(
  text: string,
  onSelect: (location: Schemas['LocationOutput']) => void,
) {
  const { hasGeocoder } = useProfile();
  const savedLocations = useSavedLocations().data ?? [];
  const [searchedText, setSearchedText] = useState<string>();
  const isSearched = searchedText === text;
  const search = useAddressSearch(isSearched ? text : undefined);

  const savedSuggestions = filterLocations(savedLocations, text)
    .slice(0, MAX_SAVED_SUGGESTIONS)
    .map(location => ({
      id: location.id,
      label: location.name,
      caption: location.address.replace(`${location.name}, `, ''),
      icon: mdiStarOutline,
      onSelect: () => onSelect(location),
    }));
  const foundSuggestions = (search.data?.items ?? []).map(
    (location, index) => ({
      id: String(index),
      label: location.address,
      icon: mdiMapMarkerOutline,
      onSelect: () => onSelect(location),
    }),
  );
  const searchSuggestion = {
    id: 'search',
    label: `Search for “${text}”`,
    icon: mdiMagnify,
    isPersistent: true,
    onSelect: () => setSearchedText(text),
  };
  const canSearch = hasGeocoder && text.trim() !== '';
  const suggestions: Suggestion[] = isSearched
    ? foundSuggestions
    : [...savedSuggestions, ...(canSearch ? [searchSuggestion] : [])];

  function describeSearch(): string | undefined {
    if (search.isFetching) {
      return 'Searching…';
    }
    if (search.error) {
      return describeError(search.error);
    }
    return search.data?.items.length === 0
      ? 'No address found. Paste coordinates or place the pin.'
      : undefined;
  }

  return { suggestions, searchStatus: describeSearch() };
}
