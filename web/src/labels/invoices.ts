import { mdiAlertOutline, mdiCheck, mdiSendOutline } from '@mdi/js';
import type { Schemas } from '../api/types';
import type { BadgeProps } from '../components/Badge';

export const INVOICE_STATUSES: Record<Schemas['InvoiceStatus'], BadgeProps> = {
  submitted: { label: 'Submitted', icon: mdiSendOutline, tone: 'primary' },
  disputed: { label: 'Disputed', icon: mdiAlertOutline, tone: 'danger' },
  accepted: { label: 'Accepted', icon: mdiCheck, tone: 'success' },
};
