import { useTranslation } from 'react-i18next';

import { useProvider } from '../../hooks/useServices';
import { useTripProgress } from '../../hooks/useTrip';
import type { Assignment } from '../../types/api';
import { getJobKind } from '../../utils/appointment';

/** Says how a trip ended and where its invoice is. */
export function useResultText(assignment: Assignment) {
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
