"""Appointments as the providers who were offered them see them."""

from uuid import UUID

from sqlalchemy import and_, bindparam, func, select
from sqlmodel import col

from tenderway.appointments.schemas import AppointmentFacts
from tenderway.bids.service import BID_COLUMNS, find_bid
from tenderway.core import rules
from tenderway.core.database import AppSession, RowDict, list_schema_columns
from tenderway.core.errors import NotFoundError
from tenderway.core.pagination import Page, PagedStatement, PageRequest
from tenderway.core.principals import CurrentProvider
from tenderway.models import Appointment, Bid, Offer
from tenderway.models.enums import AppointmentStatus
from tenderway.offers.schemas import (
    BidWithOffer,
    FullOffer,
    OfferCounts,
    OfferStatus,
    OfferSummary,
    RedactedOffer,
)
from tenderway.providers.commitments import find_overlaps, list_commitments

OFFER_STATUSES = {
    AppointmentStatus.OFFERED: OfferStatus.OFFERED,
    AppointmentStatus.CANCELLED: OfferStatus.CANCELLED,
    AppointmentStatus.EXPIRED: OfferStatus.EXPIRED,
}

SUMMARY_COLUMNS = (
    *list_schema_columns(Appointment, AppointmentFacts),
    col(Appointment.bid_deadline),
    col(Bid.status).label("bid_status"),
    col(Bid.amount_cents).label("bid_amount_cents"),
)
IS_OPEN_OFFER = and_(
    col(Offer.provider_id) == bindparam("provider_id"),
    col(Appointment.status) == AppointmentStatus.OFFERED,
    col(Appointment.bid_deadline) > bindparam("now"),
)
OPEN_OFFERS = PagedStatement(
    select(*SUMMARY_COLUMNS, col(Offer.appointment_id), col(Appointment.status))
    .join_from(Appointment, Offer)
    .outerjoin(
        Bid,
        and_(col(Bid.appointment_id) == Appointment.id, col(Bid.provider_id) == Offer.provider_id),
    )
    .where(IS_OPEN_OFFER),
    col(Appointment.scheduled_pickup_at),
    col(Appointment.id),
)
OWN_BIDS = PagedStatement(
    select(*SUMMARY_COLUMNS, *BID_COLUMNS, col(Appointment.status).label("appointment_status"))
    .join_from(Bid, Appointment, col(Appointment.id) == Bid.appointment_id)
    .where(col(Bid.provider_id) == bindparam("provider_id")),
    col(Bid.updated_at),
    col(Bid.id),
    descending=True,
)


def list_open_offers(
    session: AppSession, provider: CurrentProvider, page: PageRequest
) -> Page[OfferSummary]:
    return OPEN_OFFERS.fetch_page(
        session, page, OfferSummary.model_validate, provider_id=provider.id, now=session.now
    )


def count_open_offers(session: AppSession, provider: CurrentProvider) -> OfferCounts:
    is_closing_soon = col(Appointment.bid_deadline) <= session.now + rules.OFFER_CLOSING_SOON
    statement = (
        select(func.count(), func.count().filter(is_closing_soon))
        .join_from(Appointment, Offer)
        .where(IS_OPEN_OFFER)
    )
    counts = session.run(statement, provider_id=provider.id, now=session.now).one()
    return OfferCounts(open_count=counts[0], closing_soon_count=counts[1])


def list_bids_with_offers(
    session: AppSession, provider: CurrentProvider, page: PageRequest
) -> Page[BidWithOffer]:
    return OWN_BIDS.fetch_page(session, page, _build_bid_with_offer, provider_id=provider.id)


def open_offer(
    session: AppSession, provider: CurrentProvider, appointment_id: UUID
) -> FullOffer | RedactedOffer:
    """Returns the offer and marks it opened, which keeps it out of the digest e-mail."""
    offer = session.get(Offer, (appointment_id, provider.id))
    bid = find_bid(session, provider, appointment_id)
    if offer is None and bid is None:
        raise NotFoundError("offer for appointment", appointment_id)
    appointment = session.get_one(Appointment, appointment_id)
    fields = appointment.model_dump() | {
        "appointment_id": appointment.id,
        # A bid outlives an offer that was retracted when the provider stopped being eligible.
        "status": _convert_status(appointment.status) if offer else OfferStatus.CANCELLED,
        "bid": bid,
        "bid_status": bid.status if bid else None,
        "bid_amount_cents": bid.amount_cents if bid else None,
    }
    if offer is None or appointment.status != AppointmentStatus.OFFERED:
        return RedactedOffer(**fields)
    offer.opened_at = offer.opened_at or session.now
    overlaps = find_overlaps(appointment, list_commitments(session, [provider.id]))
    return FullOffer(**fields, overlaps=overlaps)


def _convert_status(status: AppointmentStatus) -> OfferStatus:
    return OFFER_STATUSES.get(status, OfferStatus.AWARDED)


def _build_bid_with_offer(row: RowDict) -> BidWithOffer:
    offer_fields = row | {"status": _convert_status(row["appointment_status"])}
    return BidWithOffer.model_validate(row | {"offer": offer_fields})
