import { useTranslation } from 'react-i18next';

import { INVOICE_APPEARANCES } from '../../components/appearances';
import { Chip } from '../../components/Chip';
import type { InvoiceStatus } from '../../types/api';

export function InvoiceStatusChip({ status }: { status: InvoiceStatus }) {
  const { t } = useTranslation();
  return (
    <Chip
      {...INVOICE_APPEARANCES[status]}
      label={t(`invoice.statuses.${status}`)}
    />
  );
}
