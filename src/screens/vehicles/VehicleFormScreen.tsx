import { useEffect, useState } from 'react';
import { Form } from 'react-final-form';
import { useTranslation } from 'react-i18next';

import { ActionDock } from '../../components/ActionDock';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { DiscardGuard } from '../../components/DiscardGuard';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { hasErrorCode } from '../../hooks/useErrorText';
import { useIsOnline, useProvider } from '../../hooks/useServices';
import { useSaveVehicle } from '../../hooks/useVehicles';
import type { RouteProps } from '../../navigation/routes';
import { submitOrFocusError } from '../../utils/formField';
import { DeleteVehicleAction } from './DeleteVehicleAction';
import { VehicleFields } from './VehicleFields';
import {
  getInitialValues,
  toVehicleInput,
  validateVehicle,
  type VehicleFormValues,
} from './vehicleFormRules';
import { getInUseSheetProps } from './vehicleInUse';

export function VehicleFormScreen({
  route,
  navigation,
}: RouteProps<'VehicleForm'>) {
  const { vehicle } = route.params;
  const { t } = useTranslation();
  const { rules } = useProvider();
  const isOnline = useIsOnline();
  const save = useSaveVehicle(vehicle?.id);
  const [isDeleted, setIsDeleted] = useState(false);
  const isFinished = save.isSuccess || isDeleted;
  const isInUse = hasErrorCode(save.error, 'vehicle_in_use');

  // Leaving in an effect lets `DiscardGuard` release the screen first.
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  return (
    <Screen title={t(vehicle ? 'vehicle.editTitle' : 'vehicle.addTitle')}>
      <Form<VehicleFormValues>
        initialValues={getInitialValues(vehicle)}
        validate={values => validateVehicle(t, values, rules)}
        onSubmit={values => save.mutate(toVehicleInput(values))}
      >
        {({ form, dirty }) => (
          <>
            <ScrollBody>
              <AppText variant="detail" color="textSecondary">
                {t('vehicle.intro')}
              </AppText>
              <VehicleFields />
              {vehicle && (
                <DeleteVehicleAction
                  vehicle={vehicle}
                  onDeleted={() => setIsDeleted(true)}
                />
              )}
            </ScrollBody>
            <ActionDock
              hint={isOnline ? undefined : t('common.needsConnection')}
            >
              {!isInUse && <ErrorNotice error={save.error} />}
              <Button
                label={t('vehicle.save')}
                isDisabled={!isOnline}
                isLoading={save.isPending}
                onPress={() => submitOrFocusError(form)}
              />
            </ActionDock>
            <DiscardGuard hasUnsavedInput={Boolean(dirty) && !isFinished} />
          </>
        )}
      </Form>
      {vehicle && isInUse && (
        <ConfirmSheet
          {...getInUseSheetProps(t, t('vehicle.inUseEdit'), {
            vehicleId: vehicle.id,
            onClose: save.reset,
          })}
        />
      )}
    </Screen>
  );
}
