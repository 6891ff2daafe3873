import {
  mdiDeleteOutline,
  mdiMapMarkerStarOutline,
  mdiPencilOutline,
  mdiPlus,
} from '@mdi/js';
import { useState } from 'react';
import { deleteLocation, useSavedLocations } from '../../api/locations';
import type { Schemas } from '../../api/types';
import { Button, IconButton } from '../../components/Button';
import type { Column } from '../../components/DataTable';
import { EmptyState, NoMatches } from '../../components/EmptyState';
import { SearchFilter } from '../../components/Filters';
import { ConfirmDialog } from '../../components/form/ConfirmDialog';
import { Page } from '../../components/Page';
import { PagedTable } from '../../components/PagedTable';
import { useUrlFilters } from '../../hooks/useUrlFilters';
import { formatCoordinate } from '../../parsing/coordinates';
import { filterLocations, toStopTexts } from './location';
import { LocationDialog, type LocationTexts } from './LocationDialog';

type Location = Schemas['SavedLocationOutput'];

const LOCATION_COLUMNS: Column<Location>[] = [
  {
    header: 'Name',
    render: row => <strong className="user-text">{row.name}</strong>,
  },
  {
    header: 'Address',
    width: '32%',
    render: row => <span className="user-text">{row.address}</span>,
  },
  {
    header: 'Area',
    render: row => <span className="user-text">{row.area}</span>,
  },
  {
    header: 'Coordinates',
    isOptional: true,
    render: row => (
      <span className="caption numeric">{formatCoordinate(row)}</span>
    ),
  },
];

export function LocationsPage() {
  const { getFilter, updateFilters } = useUrlFilters();
  const locations = useSavedLocations();
  const [editedTexts, setEditedTexts] = useState<LocationTexts>();
  const [locationToDelete, setLocationToDelete] = useState<Location>();
  const searchText = getFilter('q');

  const renderActions = (row: Location) => (
    <>
      <IconButton
        icon={mdiPencilOutline}
        label={`Edit ${row.name}`}
        onClick={() => setEditedTexts({ ...row, ...toStopTexts(row) })}
      />
      <IconButton
        icon={mdiDeleteOutline}
        label={`Delete ${row.name}`}
        onClick={() => setLocationToDelete(row)}
      />
    </>
  );

  return (
    <Page
      title="Saved locations"
      subtitle="Clinics and other places that fill in an appointment in a few keys"
      actions={
        <Button
          variant="primary"
          icon={mdiPlus}
          onClick={() => setEditedTexts({})}
        >
          Add location
        </Button>
      }
    >
      <SearchFilter
        label="Search locations"
        value={searchText}
        onChange={q => updateFilters({ q })}
      />
      <PagedTable
        label="Saved locations"
        query={{
          ...locations,
          data: locations.data && filterLocations(locations.data, searchText),
        }}
        columns={[
          ...LOCATION_COLUMNS,
          {
            header: 'Actions',
            width: 120,
            align: 'end',
            render: renderActions,
          },
        ]}
        emptyState={
          searchText ? (
            <NoMatches onClear={() => updateFilters({ q: undefined })} />
          ) : (
            <EmptyState
              icon={mdiMapMarkerStarOutline}
              title="No saved locations yet"
              message="Add the clinics you send patients to most often."
            />
          )
        }
      />
      {editedTexts && (
        <LocationDialog
          initialTexts={editedTexts}
          onClose={() => setEditedTexts(undefined)}
        />
      )}
      {locationToDelete && (
        <ConfirmDialog
          title={`Delete ${locationToDelete.name}?`}
          description="Existing appointments keep their addresses."
          submitLabel="Delete location"
          isDestructive
          submit={() => deleteLocation(locationToDelete.id)}
          successMessage="Location deleted."
          onClose={() => setLocationToDelete(undefined)}
        />
      )}
    </Page>
  );
}
