import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionDock } from '../../components/ActionDock';
import { STATUS_APPEARANCES } from '../../components/appearances';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { InvoiceLines } from '../../components/InvoiceLines';
import { PendingUploadNotice } from '../../components/PendingUploadNotice';
import { RefusalNotice } from '../../components/RefusalNotice';
import { ReturnRideRow } from '../../components/ReturnRideRow';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SupportActions } from '../../components/SupportActions';
import { STEP_COOLDOWN_MS } from '../../config/ui';
import { useCooldown } from '../../hooks/useCooldown';
import { useInvoice } from '../../hooks/useInvoices';
import { useProvider } from '../../hooks/useServices';
import { useTripProgress } from '../../hooks/useTrip';
import { spacing } from '../../theme/tokens';
import type { Assignment } from '../../types/api';
import { getJobKind, hasReturnRide } from '../../utils/appointment';

function IssuedInvoice({ invoiceId }: { invoiceId: string }) {
  const invoice = useInvoice(invoiceId).data;
  return invoice && <InvoiceLines title={invoice.number} invoice={invoice} />;
}

function useResultText(assignment: Assignment) {
  const { t } = useTranslation();
  const company = useProvider().clientCompany.name;
  const { status, invoiceId } = useTripProgress(assignment);
  const kind = getJobKind(assignment);
  const invoiceMessage =
    invoiceId === null
      ? t('trip.invoicePending')
      : t('trip.invoiceSubmitted', { company });

  switch (status) {
    case 'completed':
      return { title: t(`trip.${kind}.completed`), message: invoiceMessage };
    case 'no_show':
      return {
        title: t(`trip.${kind}.steps.no_show`),
        message: invoiceMessage,
      };
    case 'cancelled':
      return {
        title: t(`trip.${kind}.cancelled`),
        message: t('trip.cancelledMessage'),
      };
    default:
      return {
        title: t('trip.stoppedTitle'),
        message: t('trip.stoppedMessage'),
      };
  }
}

/** Shown when the trip has ended, or when this phone has discarded its data. */
export function TripResult({ assignment }: { assignment: Assignment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, invoiceId } = useTripProgress(assignment);
  const { title, message } = useResultText(assignment);
  const isCoolingDown = useCooldown(status, STEP_COOLDOWN_MS);

  return (
    <Screen>
      <ScrollBody contentContainerStyle={styles.content}>
        <View style={styles.result}>
          <IconBadge {...STATUS_APPEARANCES[status]} size={88} />
          <AppText variant="heading" role="heading" isCentered>
            {title}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {message}
          </AppText>
        </View>
        <RefusalNotice appointmentId={assignment.id} />
        {invoiceId === null ? (
          <PendingUploadNotice appointmentId={assignment.id} />
        ) : (
          <IssuedInvoice invoiceId={invoiceId} />
        )}
        {status === 'completed' && hasReturnRide(assignment) && (
          <Card>
            <ReturnRideRow facts={assignment} />
          </Card>
        )}
        {status === 'cancelled' && <SupportActions />}
      </ScrollBody>
      <ActionDock>
        {invoiceId !== null && (
          <Button
            label={t('assignment.viewInvoice')}
            isInert={isCoolingDown}
            onPress={() =>
              navigation.dispatch(
                StackActions.replace('InvoiceDetail', { invoiceId }),
              )
            }
          />
        )}
        <Button
          variant={invoiceId === null ? 'primary' : 'text'}
          label={t('common.done')}
          isInert={isCoolingDown}
          onPress={() => navigation.dispatch(StackActions.popToTop())}
        />
      </ActionDock>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  result: { alignItems: 'center', gap: spacing.md, paddingBottom: spacing.md },
});
