"""The e-mail outbox: rows are written in the causing transaction and sent by a periodic job."""

import logging
from datetime import timedelta

from sqlmodel import col, select, update

from tenderway.core.database import AppSession
from tenderway.core.ports import MailRejectedError, MailSender, MailUnavailableError
from tenderway.live.schemas import AppointmentUpdatedMessage
from tenderway.live.service import send_to_staff
from tenderway.models import Appointment, OutboxEmail, PatientNotice
from tenderway.models.enums import PatientNoticeStatus

logger = logging.getLogger(__name__)

RETRY_DELAY_STEP = timedelta(seconds=15)
MAX_RETRY_DELAY = timedelta(minutes=10)
UNDELIVERED_STATUSES = (PatientNoticeStatus.QUEUED, PatientNoticeStatus.NEEDS_CALL)


def queue_email(session: AppSession, recipient: str, subject: str, body: str) -> OutboxEmail:
    email = OutboxEmail(
        recipient=recipient, subject=subject, body=body, next_attempt_at=session.now
    )
    session.add(email)
    return email


def send_next_email(session: AppSession, mail_sender: MailSender) -> bool:
    """Attempts the oldest due e-mail. Returns False when none is due."""
    email = session.exec(
        select(OutboxEmail)
        .where(OutboxEmail.next_attempt_at <= session.now)
        .order_by(col(OutboxEmail.next_attempt_at))
        .limit(1)
        .with_for_update(skip_locked=True)
    ).first()
    if email is None:
        return False
    try:
        mail_sender.send_email(email.recipient, email.subject, email.body)
    except MailUnavailableError as error:
        logger.warning("E-mail %s will be retried: %s", email.id, error)
        email.attempt_count += 1
        retry_delay = min(RETRY_DELAY_STEP * email.attempt_count, MAX_RETRY_DELAY)
        email.next_attempt_at = session.now + retry_delay
        _set_notice_status(session, email, PatientNoticeStatus.NEEDS_CALL)
    except MailRejectedError as error:
        logger.warning("E-mail %s was rejected: %s", email.id, error)
        session.delete(email)
        _set_notice_status(session, email, PatientNoticeStatus.NEEDS_CALL)
    else:
        session.delete(email)
        _set_notice_status(session, email, PatientNoticeStatus.SENT)
    return True


def _set_notice_status(
    session: AppSession, email: OutboxEmail, status: PatientNoticeStatus
) -> None:
    """Updates the patient notice that `email` carries, if it carries one."""
    appointment = session.run(
        update(PatientNotice)
        .where(
            col(PatientNotice.outbox_email_id) == email.id,
            col(PatientNotice.status).in_(UNDELIVERED_STATUSES),
            col(PatientNotice.appointment_id) == Appointment.id,
        )
        .values(
            status=status, delivered_at=session.now if status == PatientNoticeStatus.SENT else None
        )
        .returning(col(PatientNotice.appointment_id), col(Appointment.client_company_id))
    ).first()
    if appointment:
        message = AppointmentUpdatedMessage(appointment_id=appointment.appointment_id)
        send_to_staff(session, appointment.client_company_id, message)
