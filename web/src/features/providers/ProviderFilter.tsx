import { useProviderOptions } from '../../api/providers';
import { SelectFilter } from '../../components/Filters';
import { useUrlFilters } from '../../hooks/useUrlFilters';

/** Edits the `provider` parameter of the URL. */
export function ProviderFilter() {
  const { getFilter, updateFilters } = useUrlFilters();
  const options = useProviderOptions().data ?? [];
  return (
    <SelectFilter
      label="Provider"
      allLabel="All providers"
      options={options}
      value={getFilter('provider')}
      onChange={provider => updateFilters({ provider })}
    />
  );
}
