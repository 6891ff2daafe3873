import { useTranslation } from 'react-i18next';

import { ActionDock } from '../../components/ActionDock';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { MessageState } from '../../components/MessageState';
import { QueryScreen } from '../../components/QueryScreen';
import { ScrollBody } from '../../components/ScrollBody';
import { useVehicles } from '../../hooks/useVehicles';
import type { RouteProps } from '../../navigation/routes';
import { VehicleListCard } from './VehicleListCard';

export function VehiclesScreen({ navigation }: RouteProps<'Vehicles'>) {
  const { t } = useTranslation();
  const query = useVehicles();
  return (
    <QueryScreen title={t('vehicles.title')} query={query}>
      {vehicles => (
        <>
          <ScrollBody>
            {vehicles.length === 0 ? (
              <MessageState
                icon="van-passenger"
                title={t('vehicles.emptyTitle')}
                message={t('vehicles.emptyMessage')}
              />
            ) : (
              <AppText variant="detail" color="textSecondary">
                {t('vehicles.intro')}
              </AppText>
            )}
            {vehicles.map(vehicle => (
              <VehicleListCard key={vehicle.id} vehicle={vehicle} />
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
