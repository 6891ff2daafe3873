import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionDock } from '../../components/ActionDock';
import { STATUS_APPEARANCES } from '../../components/appearances';
import { AreaStops } from '../../components/AppointmentStops';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { InfoRow } from '../../components/InfoRow';
import { InvoiceLines } from '../../components/InvoiceLines';
import { PendingUploadNotice } from '../../components/PendingUploadNotice';
import { RefusalNotice } from '../../components/RefusalNotice';
import { ReturnRideRow } from '../../components/ReturnRideRow';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { SupportActions } from '../../components/SupportActions';
import { useInvoice } from '../../hooks/useInvoices';
import { useTripProgress } from '../../hooks/useTrip';
import { formatPatientName } from '../../i18n/appointmentFormats';
import { spacing } from '../../theme/tokens';
import type { Assignment } from '../../types/api';
import { hasReturnRide } from '../../utils/appointment';
import { useResultText } from './useResultText';

function IssuedInvoice({ invoiceId }: { invoiceId: string }) {
  const invoice = useInvoice(invoiceId).data;
  return invoice && <InvoiceLines title={invoice.number} invoice={invoice} />;
}

/** Shown when the trip has ended, or when this phone has discarded its data. */
export function TripResult({ assignment }: { assignment: Assignment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, invoiceId } = useTripProgress(assignment);
  const { title, message } = useResultText(assignment);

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
          <>
            <Card>
              <InfoRow
                icon="account"
                title={formatPatientName(t, assignment)}
              />
              <AreaStops facts={assignment} />
            </Card>
            <PendingUploadNotice appointmentId={assignment.id} />
          </>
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
