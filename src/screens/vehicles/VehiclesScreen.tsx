import { useTranslation } from 'react-i18next';

import { ActionDock } from '../../components/ActionDock';
import { MOBILITY_ICONS } from '../../components/appearances';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { Chip, ChipRow } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { InfoRow } from '../../components/InfoRow';
import { MessageState } from '../../components/MessageState';
import { QueryScreen } from '../../components/QueryScreen';
import { ScrollBody } from '../../components/ScrollBody';
import { useVehicles } from '../../hooks/useVehicles';
import { formatVehicleName } from '../../i18n/appointmentFormats';
import type { RouteProps } from '../../navigation/routes';
import type { Vehicle } from '../../types/api';

function VehicleItem(props: { vehicle: Vehicle; onPress(): void }) {
  const { t } = useTranslation();
  const { vehicle } = props;
  return (
    <ListCard testID={`vehicle-${vehicle.id}`} onPress={props.onPress}>
      <InfoRow
        icon="van-passenger"
        title={formatVehicleName(t, vehicle)}
        subtitle={vehicle.plate}
        trailing={<Icon name="chevron-right" />}
      />
      <ChipRow>
        <Chip
          icon="seat-passenger"
          label={t('vehicles.seats', { count: vehicle.capacity })}
        />
        {vehicle.wheelchairAccessible && (
          <Chip
            icon={MOBILITY_ICONS.wheelchair}
            label={t('mobility.wheelchair')}
          />
        )}
        {vehicle.stretcherCapable && (
          <Chip
            icon={MOBILITY_ICONS.stretcher}
            label={t('mobility.stretcher')}
          />
        )}
      </ChipRow>
    </ListCard>
  );
}

export function VehiclesScreen({ navigation }: RouteProps<'Vehicles'>) {
  const { t } = useTranslation();
  const query = useVehicles();
  return (
    <QueryScreen title={t('vehicles.title')} query={query}>
      {vehicles => (
        <>
          <ScrollBody>
            {vehicles.length === 0 && (
              <MessageState
                icon="van-passenger"
                title={t('vehicles.emptyTitle')}
                message={t('vehicles.emptyMessage')}
              />
            )}
            {vehicles.map(vehicle => (
              <VehicleItem
                key={vehicle.id}
                vehicle={vehicle}
                onPress={() => navigation.navigate('VehicleForm', { vehicle })}
              />
            ))}
          </ScrollBody>
          <ActionDock>
            <Button
              icon="plus"
              label={t('vehicles.add')}
              onPress={() => navigation.navigate('VehicleForm', {})}
            />
          </ActionDock>
        </>
      )}
    </QueryScreen>
  );
}
