"""Periodic jobs. Each claims rows with SKIP LOCKED and returns whether more may be due."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import ColumnElement
from sqlmodel import col, not_, select

from tenderway.core import rules
from tenderway.core.database import AppSession
from tenderway.live.service import announce_appointment_update
from tenderway.models import Appointment, Provider
from tenderway.models.enums import AppointmentStatus, NotificationType, ProviderStatus
from tenderway.notifications.patient_notices import issue_vehicle_notice_if_due
from tenderway.notifications.service import notify_providers

BATCH_SIZE = 100


def send_due_reminders(session: AppSession) -> bool:
    appointments = _claim_assignments(
        session, rules.REMINDER_LEAD_TIME, col(Appointment.is_reminder_pending).is_(True)
    )
    for appointment in appointments:
        appointment.is_reminder_pending = False
        notify_providers(session, [appointment.winner_id], NotificationType.REMINDER, appointment)
    return len(appointments) == BATCH_SIZE


def issue_due_patient_notices(session: AppSession) -> bool:
    appointments = _claim_assignments(
        session, rules.PATIENT_NOTICE_LEAD_TIME, not_(col(Appointment.is_patient_notice_issued))
    )
    for appointment in appointments:
        issue_vehicle_notice_if_due(session, appointment)
        announce_appointment_update(session, appointment)
    return len(appointments) == BATCH_SIZE


def _claim_assignments(
    session: AppSession, lead_time: timedelta, is_pending: ColumnElement[bool]
) -> Sequence[Appointment]:
    """Locks active providers' awarded appointments whose pickup is at most `lead_time` ahead."""
    return session.exec(
        select(Appointment)
        .join(Provider, col(Provider.id) == Appointment.provider_id)
        .where(
            Provider.status == ProviderStatus.ACTIVE,
            Appointment.status == AppointmentStatus.AWARDED,
            Appointment.scheduled_pickup_at > session.now,
            Appointment.scheduled_pickup_at <= session.now + lead_time,
            is_pending,
        )
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True, key_share=True, of=Appointment)
    ).all()
