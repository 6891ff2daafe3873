import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ErrorNotice } from '../../components/ErrorNotice';
import { InfoRow } from '../../components/InfoRow';
import { MenuRow } from '../../components/MenuRow';
import {
  useDeletionRequests,
  useRequestDeletion,
} from '../../hooks/useDeletionRequests';
import { useProvider } from '../../hooks/useServices';
import { formatDate } from '../../i18n/dateFormats';
import { spacing } from '../../theme/tokens';
import { toPhoneIsoTime } from '../../utils/time';

export function DeletionRow() {
  const { t } = useTranslation();
  const company = useProvider().clientCompany.name;
  const request = useDeletionRequests().data?.[0];
  const requestDeletion = useRequestDeletion();
  const [isConfirming, setIsConfirming] = useState(false);

  if (request) {
    const date = formatDate(t, toPhoneIsoTime(request.createdAt));
    return (
      <View accessible style={styles.status}>
        <InfoRow
          icon="delete-clock-outline"
          tone="warning"
          title={t('deletion.statusTitle')}
          subtitle={t('deletion.requestedOn', { date })}
          trailing={
            <Chip
              tone={request.status === 'pending' ? 'warning' : 'success'}
              label={t(`deletion.statuses.${request.status}`)}
            />
          }
        />
      </View>
    );
  }

  return (
    <>
      <MenuRow
        icon="delete-outline"
        tone="neutral"
        title={t('deletion.request')}
        subtitle={t('deletion.requestSubtitle')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          icon="delete-outline"
          tone="danger"
          title={t('deletion.title')}
          message={t('deletion.message', { company })}
          action={{
            label: t('deletion.confirm'),
            isLoading: requestDeletion.isPending,
            onPress: requestDeletion.mutate,
          }}
          onClose={() => setIsConfirming(false)}
        >
          <ErrorNotice error={requestDeletion.error} />
        </ConfirmSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { paddingVertical: spacing.sm },
});
