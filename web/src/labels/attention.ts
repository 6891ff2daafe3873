import {
  mdiAccountCancelOutline,
  mdiClockAlertOutline,
  mdiEyeOffOutline,
  mdiGavel,
  mdiMapMarkerAlertOutline,
  mdiPhoneAlertOutline,
  mdiSignalOff,
  mdiTagOffOutline,
} from '@mdi/js';
import type { Schemas } from '../api/types';
import type { BadgeProps } from '../components/Badge';
import { toOptions } from './options';

/** Ordered by urgency. */
const ATTENTION_REASONS: Record<
  Schemas['AttentionReason'],
  Required<BadgeProps> & { advice: string }
> = {
  not_started_near_pickup: {
    label: 'Not started',
    icon: mdiClockAlertOutline,
    tone: 'danger',
    advice:
      'Pickup is near and the provider hasn’t set off. Call them, or replace them.',
  },
  tracking_gap: {
    label: 'Tracking gap',
    icon: mdiSignalOff,
    tone: 'danger',
    advice:
      'The provider’s phone has gone quiet. Call them; if it died, record the steps here.',
  },
  provider_suspended: {
    label: 'Provider suspended',
    icon: mdiAccountCancelOutline,
    tone: 'danger',
    advice: 'They can’t run this assignment. Replace or reinstate them.',
  },
  patient_not_notified: {
    label: 'Call the patient',
    icon: mdiPhoneAlertOutline,
    tone: 'warning',
    advice: 'The notice couldn’t be e-mailed, so the patient hasn’t been told.',
  },
  no_bids_near_deadline: {
    label: 'No bids yet',
    icon: mdiTagOffOutline,
    tone: 'warning',
    advice: 'The offer expires at its deadline unless someone bids.',
  },
  award_not_opened: {
    label: 'Award not opened',
    icon: mdiEyeOffOutline,
    tone: 'warning',
    advice: 'The provider hasn’t looked at this assignment. Call to confirm.',
  },
  steps_after_cancellation: {
    label: 'Steps after cancellation',
    icon: mdiMapMarkerAlertOutline,
    tone: 'warning',
    advice:
      'The provider’s phone was offline and they carried on. Check the timeline.',
  },
  bids_awaiting_award: {
    label: 'Ready to award',
    icon: mdiGavel,
    tone: 'primary',
    advice: 'Compare the bids below and award one.',
  },
};

export const ATTENTION_OPTIONS = toOptions(ATTENTION_REASONS);

/** Returns the details of `reasons`, the most urgent first. */
export function rankAttentionReasons(reasons: Schemas['AttentionReason'][]) {
  return ATTENTION_OPTIONS.filter(option => reasons.includes(option.value));
}
