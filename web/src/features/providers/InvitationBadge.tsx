import {
  mdiClipboardCheckOutline,
  mdiEmailOutline,
  mdiTimerSandComplete,
} from '@mdi/js';
import { useServerNow } from '../../api/serverClock';
import type { Schemas } from '../../api/types';
import { Badge } from '../../components/Badge';

export function InvitationBadge({
  invitation,
}: {
  invitation: Schemas['InvitationSummary'];
}) {
  const isExpired = Date.parse(invitation.expiresAt) <= useServerNow();
  if (invitation.submittedAt) {
    return (
      <Badge
        label="Ready for review"
        tone="warning"
        icon={mdiClipboardCheckOutline}
      />
    );
  }
  return isExpired ? (
    <Badge label="Link expired" tone="danger" icon={mdiTimerSandComplete} />
  ) : (
    <Badge label="Invited" icon={mdiEmailOutline} />
  );
}
