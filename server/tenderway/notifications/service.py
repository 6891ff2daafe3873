"""Provider notifications: an inbox row, a socket message and, for some types, an e-mail."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import bindparam, func, select, text
from sqlmodel import col, update

from tenderway.core.database import AppSession, list_schema_columns
from tenderway.core.pagination import Page, PagedStatement, PageRequest
from tenderway.core.principals import CurrentProvider
from tenderway.live.service import send_to_providers
from tenderway.models import Appointment, Invoice, Notification
from tenderway.models.enums import NotificationType
from tenderway.notifications.emails import queue_email
from tenderway.notifications.formatting import format_local_time
from tenderway.notifications.recipients import list_email_recipients
from tenderway.notifications.schemas import (
    NotificationCounts,
    NotificationCreatedMessage,
    NotificationOutput,
)
from tenderway.notifications.texts import PROVIDER_EMAILS

MAX_UNREAD_COUNT = 100

INSERT_NOTIFICATIONS = text("""
    INSERT INTO notifications (id, provider_id, type, appointment_id, invoice_id, created_at)
    VALUES (:id, unnest(CAST(:provider_ids AS uuid[])), :type, :appointment_id, :invoice_id, :now)
""")

INBOX = PagedStatement(
    select(
        *list_schema_columns(Notification, NotificationOutput),
        col(Appointment.time_zone),
        col(Appointment.scheduled_pickup_at),
        col(Appointment.service_type),
        col(Appointment.est_distance_km),
        col(Invoice.number).label("invoice_number"),
        col(Invoice.total_cents).label("invoice_total_cents"),
    )
    .join_from(Notification, Appointment)
    .outerjoin(Invoice, col(Invoice.id) == Notification.invoice_id)
    .where(col(Notification.provider_id) == bindparam("provider_id")),
    col(Notification.created_at),
    col(Notification.id),
    descending=True,
)


def notify_providers(
    session: AppSession,
    provider_ids: Sequence[UUID],
    notification_type: NotificationType,
    appointment: Appointment,
    invoice: Invoice | None = None,
) -> None:
    if not provider_ids:
        return
    notification = NotificationOutput(
        id=uuid4(),
        type=notification_type,
        appointment_id=appointment.id,
        time_zone=appointment.time_zone,
        scheduled_pickup_at=appointment.scheduled_pickup_at,
        service_type=appointment.service_type,
        est_distance_km=appointment.est_distance_km,
        invoice_id=invoice.id if invoice else None,
        invoice_number=invoice.number if invoice else None,
        invoice_total_cents=invoice.total_cents if invoice else None,
        created_at=session.now,
        read_at=None,
    )
    session.run(
        INSERT_NOTIFICATIONS,
        id=notification.id,
        provider_ids=list(provider_ids),
        type=notification_type.value,
        appointment_id=appointment.id,
        invoice_id=notification.invoice_id,
        now=session.now,
    )
    send_to_providers(session, provider_ids, NotificationCreatedMessage(notification=notification))
    if notification_type in PROVIDER_EMAILS:
        _queue_email_copies(session, provider_ids, notification)


def list_notifications(
    session: AppSession, provider: CurrentProvider, page: PageRequest
) -> Page[NotificationOutput]:
    return INBOX.fetch_page(
        session, page, NotificationOutput.model_validate, provider_id=provider.id
    )


def count_notifications(session: AppSession, provider: CurrentProvider) -> NotificationCounts:
    unread = (
        select(col(Notification.id))
        .where(col(Notification.provider_id) == provider.id, col(Notification.read_at).is_(None))
        .limit(MAX_UNREAD_COUNT)
        .subquery()
    )
    return NotificationCounts(
        unread_count=session.run(select(func.count()).select_from(unread)).scalar_one()
    )


def mark_notifications_read(
    session: AppSession, provider: CurrentProvider, notification_ids: list[UUID] | None
) -> None:
    statement = update(Notification).where(
        col(Notification.provider_id) == provider.id, col(Notification.read_at).is_(None)
    )
    if notification_ids is not None:
        statement = statement.where(col(Notification.id).in_(notification_ids))
    session.run(statement.values(read_at=session.now))


def _queue_email_copies(
    session: AppSession, provider_ids: Sequence[UUID], notification: NotificationOutput
) -> None:
    for recipient in list_email_recipients(session, provider_ids):
        if notification.type == NotificationType.REMINDER and not recipient.prefs.reminders:
            continue
        language = recipient.prefs.language
        time = format_local_time(notification.scheduled_pickup_at, notification.time_zone, language)
        subject, body = PROVIDER_EMAILS[notification.type][language]
        queue_email(session, recipient.email, subject.format(time=time), body.format(time=time))
