import { mdiStarOutline } from '@mdi/js';
import { useFormContext } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import type { Stop } from '../locations/location';
import type { LocationTexts } from '../locations/LocationDialog';
import { StopFields } from '../locations/StopFields';
import type { AppointmentValues } from './values';

export function RouteCard({
  onSaveLocation,
}: {
  onSaveLocation: (texts: LocationTexts) => void;
}) {
  const form = useFormContext<AppointmentValues>();
  const values = form.watch();
  const hasRide = values.serviceType !== 'interpreting';

  const renderSaveButton = (stop: Stop, label: string) =>
    values[`${stop}Address`] && (
      <Button
        variant="quiet"
        size="small"
        icon={mdiStarOutline}
        onClick={() =>
          onSaveLocation({
            address: values[`${stop}Address`],
            area: values[`${stop}Area`],
            coordinate: values[`${stop}Coordinate`],
          })
        }
      >
        {label}
      </Button>
    );

  return (
    <Card
      title={hasRide ? 'Route' : 'Location'}
      actions={
        <>
          {renderSaveButton(
            'pickup',
            hasRide ? 'Save pickup' : 'Save location',
          )}
          {hasRide && renderSaveButton('dest', 'Save destination')}
        </>
      }
    >
      <StopFields stop="pickup" legend={hasRide ? 'Pickup' : 'Session'} />
      {hasRide && (
        <>
          <hr />
          <StopFields stop="dest" legend="Destination" />
        </>
      )}
    </Card>
  );
}
