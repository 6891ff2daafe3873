"""Creates the Offer records. Only providers who have one can see or bid on an appointment."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import UTCDateTime, col

from tenderway.appointments.eligibility import IS_ELIGIBLE
from tenderway.core.database import AnyResult, AppSession
from tenderway.live.schemas import AppointmentUpdatedMessage, OfferNewMessage
from tenderway.live.service import send_to_providers
from tenderway.models import Appointment, ClientCompany, Offer, Provider
from tenderway.models.enums import AppointmentStatus, NotificationType
from tenderway.notifications.service import notify_providers


def lock_company_for_share(session: AppSession, company_id: UUID) -> None:
    """Precedes creating an appointment, so that no concurrently approved provider misses it."""
    session.get_one(ClientCompany, company_id, with_for_update={"read": True})


def lock_company(session: AppSession, company_id: UUID) -> None:
    """Precedes a change of eligibility, which must not overlap the creation of an appointment."""
    session.get_one(ClientCompany, company_id, with_for_update={"key_share": True})


def offer_appointment(session: AppSession, appointment: Appointment) -> None:
    offers = _insert_offers(session, col(Appointment.id) == appointment.id)
    provider_ids = [offer.provider_id for offer in offers]
    send_to_providers(session, provider_ids, OfferNewMessage(appointment_id=appointment.id))
    notify_providers(session, provider_ids, NotificationType.OFFER, appointment)


def offer_open_appointments(session: AppSession, provider_id: UUID) -> None:
    """Gives a newly eligible provider the offers still open, with one message for all of them."""
    offer = _insert_offers(session, col(Provider.id) == provider_id).first()
    if offer:
        send_to_providers(
            session, [provider_id], OfferNewMessage(appointment_id=offer.appointment_id)
        )


def list_offered_provider_ids(session: AppSession, appointment_id: UUID) -> Sequence[UUID]:
    statement = select(col(Offer.provider_id)).where(col(Offer.appointment_id) == appointment_id)
    return session.scalars(statement).all()


def announce_offer_closed(session: AppSession, appointment: Appointment) -> None:
    message = AppointmentUpdatedMessage(appointment_id=appointment.id, is_offer_closed=True)
    send_to_providers(session, list_offered_provider_ids(session, appointment.id), message)


def _insert_offers(session: AppSession, condition: ColumnElement[bool]) -> AnyResult:
    eligible_pairs = (
        select(
            func.gen_random_uuid(),
            col(Appointment.id),
            col(Provider.id),
            literal(session.now, UTCDateTime()),
        )
        .join_from(Appointment, Provider, IS_ELIGIBLE)
        .where(
            condition,
            col(Appointment.status) == AppointmentStatus.OFFERED,
            col(Appointment.bid_deadline) > session.now,
        )
    )
    return session.run(
        insert(Offer)
        .from_select(["id", "appointment_id", "provider_id", "sent_at"], eligible_pairs)
        .on_conflict_do_nothing()
        .returning(col(Offer.appointment_id), col(Offer.provider_id))
    )
