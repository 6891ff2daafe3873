"""Queues socket messages in a transaction. They are published only after it commits."""

from collections.abc import Iterable
from uuid import UUID

from redis import Redis
from sqlmodel import Session, col, delete, select

from tenderway.core.database import AppSession
from tenderway.core.schemas import ResponseSchema
from tenderway.live.envelope import LIVE_CHANNEL, CloseCode, Envelope
from tenderway.live.schemas import AppointmentUpdatedMessage
from tenderway.models import Appointment, OutboxBroadcast

OUTBOX_BATCH_SIZE = 1000


def send_to_providers(
    session: AppSession, provider_ids: Iterable[UUID], message: ResponseSchema
) -> None:
    _store_envelope(session, list(provider_ids), message.model_dump_json(by_alias=True))


def send_to_staff(session: AppSession, company_id: UUID, message: ResponseSchema) -> None:
    """Skips the outbox: these messages only prompt a refetch, and the website also polls."""
    envelope = Envelope(recipient_ids=[company_id], content=message.model_dump_json(by_alias=True))
    session.transient_broadcasts.append(envelope.model_dump_json())


def close_sockets(session: AppSession, recipient_ids: Iterable[UUID], code: CloseCode) -> None:
    _store_envelope(session, list(recipient_ids), code)


def announce_appointment_update(session: AppSession, appointment: Appointment) -> None:
    """Tells the company's staff and, once there is one, the winning provider."""
    message = AppointmentUpdatedMessage(appointment_id=appointment.id)
    send_to_staff(session, appointment.client_company_id, message)
    if appointment.provider_id:
        send_to_providers(session, [appointment.provider_id], message)


def publish_outbox(session: Session, redis: Redis) -> None:
    """Moves outbox rows to Redis. A `RedisError` rolls the deletion back."""
    pending_ids = (
        select(OutboxBroadcast.id)
        .order_by(col(OutboxBroadcast.id))
        .limit(OUTBOX_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    rows = session.exec(
        delete(OutboxBroadcast)
        .where(col(OutboxBroadcast.id).in_(pending_ids))
        .returning(col(OutboxBroadcast.id), col(OutboxBroadcast.payload))
    )
    for _, payload in sorted(rows):
        redis.publish(LIVE_CHANNEL, payload)


def _store_envelope(
    session: AppSession, recipient_ids: list[UUID], content: CloseCode | str
) -> None:
    if recipient_ids:
        envelope = Envelope(recipient_ids=recipient_ids, content=content)
        session.add(OutboxBroadcast(payload=envelope.model_dump_json()))
        session.has_durable_broadcasts = True
