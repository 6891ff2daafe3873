import {
  mdiCheck,
  mdiClockOutline,
  mdiPhoneAlertOutline,
  mdiPhoneCheckOutline,
} from '@mdi/js';
import type { Appointment, Schemas } from '../../api/types';
import { Badge, type BadgeProps } from '../../components/Badge';
import { Card } from '../../components/Card';
import { formatDateTime } from '../../utils/format';
import { toWallTime } from '../../utils/timeZone';
import './NoticesCard.css';

const KIND_LABELS: Record<Schemas['PatientNoticeKind'], string> = {
  vehicle: 'Who is coming',
  cancelled: 'Cancellation',
  rearranged: 'Being rearranged',
};

const STATUS_BADGES: Record<Schemas['PatientNoticeStatus'], BadgeProps> = {
  queued: { label: 'Sending', icon: mdiClockOutline },
  sent: { label: 'E-mailed', icon: mdiCheck, tone: 'success' },
  needs_call: {
    label: 'Needs a call',
    icon: mdiPhoneAlertOutline,
    tone: 'warning',
  },
  called: {
    label: 'Told by phone',
    icon: mdiPhoneCheckOutline,
    tone: 'success',
  },
  superseded: { label: 'Replaced' },
};

export function NoticesCard({
  appointment: { patientNotices, timeZone, endedAt },
}: {
  appointment: Appointment;
}) {
  return (
    <Card title="Patient notices">
      {patientNotices.length === 0 && (
        <p className="secondary">
          {endedAt
            ? 'None were sent.'
            : 'None yet. Once awarded, the patient is told a day before pickup who is coming.'}
        </p>
      )}
      {patientNotices.map(notice => (
        <details key={notice.id} className="notice">
          <summary>
            <span className="notice__title">
              {KIND_LABELS[notice.kind]}
              <span className="caption">
                {formatDateTime(
                  toWallTime(notice.deliveredAt ?? notice.createdAt, timeZone),
                )}
              </span>
            </span>
            <Badge {...STATUS_BADGES[notice.status]} />
          </summary>
          <p className="quotation user-text">{notice.text}</p>
        </details>
      ))}
    </Card>
  );
}
