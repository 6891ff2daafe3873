from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, Row, bindparam, select, true
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, update

from tenderway.bids.schemas import BidInput, BidOutput
from tenderway.core import rules
from tenderway.core.database import AppSession, list_schema_columns
from tenderway.core.errors import ConflictError, ErrorCode, InvalidInputError, NotFoundError
from tenderway.core.principals import CurrentProvider
from tenderway.live.schemas import AppointmentUpdatedMessage, BidResultMessage
from tenderway.live.service import send_to_providers, send_to_staff
from tenderway.models import Appointment, Bid, Offer, Provider
from tenderway.models.enums import (
    AppointmentStatus,
    BidStatus,
    Mobility,
    NotificationType,
    ServiceType,
)
from tenderway.notifications.service import notify_providers
from tenderway.providers.service import lock_active_provider_for_share
from tenderway.vehicles.suitability import check_vehicle_suitability, lock_vehicle_for_share

BID_COLUMNS = list_schema_columns(Bid, BidOutput)

SELECT_OFFERED_APPOINTMENT_FOR_SHARE = (
    select(
        col(Appointment.status),
        col(Appointment.bid_deadline),
        col(Appointment.service_type),
        col(Appointment.mobility),
    )
    .join(Offer)
    .where(
        col(Offer.appointment_id) == bindparam("appointment_id"),
        col(Offer.provider_id) == bindparam("provider_id"),
    )
    .with_for_update(read=True, of=Appointment)
)
INSERT_BID = insert(Bid)
UPSERT_BID = INSERT_BID.on_conflict_do_update(
    index_elements=["appointment_id", "provider_id"],
    set_={
        name: INSERT_BID.excluded[name]
        for name in ("vehicle_id", "amount_cents", "note", "status", "updated_at")
    },
).returning(*BID_COLUMNS)


def place_bid(
    session: AppSession, provider: CurrentProvider, appointment_id: UUID, body: BidInput
) -> BidOutput:
    """Places, edits or places again the provider's one bid on the appointment."""
    if not rules.BID_MIN_CENTS <= body.amount_cents <= rules.BID_MAX_CENTS:
        raise InvalidInputError(
            ErrorCode.BID_AMOUNT_OUT_OF_RANGE,
            f"amountCents must be between {rules.BID_MIN_CENTS} and {rules.BID_MAX_CENTS}, "
            f"got {body.amount_cents}",
        )
    lock_active_provider_for_share(session, provider.id)
    equipment = lock_vehicle_for_share(session, provider.id, body.vehicle_id)
    appointment = _lock_open_appointment_for_share(session, provider, appointment_id)
    check_vehicle_suitability(equipment, appointment.service_type, appointment.mobility)
    [row] = session.fetch_rows(
        UPSERT_BID,
        id=uuid4(),
        appointment_id=appointment_id,
        provider_id=provider.id,
        vehicle_id=body.vehicle_id,
        amount_cents=body.amount_cents,
        note=body.note or "",
        status=BidStatus.PLACED,
        updated_at=session.now,
    )
    send_to_staff(
        session, provider.company_id, AppointmentUpdatedMessage(appointment_id=appointment_id)
    )
    return BidOutput.model_validate(row)


def withdraw_bid(session: AppSession, provider: CurrentProvider, appointment_id: UUID) -> BidOutput:
    _lock_open_appointment_for_share(session, provider, appointment_id)
    _withdraw_bids(session, provider.company_id, provider.id, [appointment_id])
    return get_bid(session, provider, appointment_id)


def find_bid(
    session: AppSession, provider: CurrentProvider, appointment_id: UUID
) -> BidOutput | None:
    rows = session.fetch_rows(
        select(*BID_COLUMNS).filter_by(appointment_id=appointment_id, provider_id=provider.id)
    )
    return BidOutput.model_validate(rows[0]) if rows else None


def get_bid(session: AppSession, provider: CurrentProvider, appointment_id: UUID) -> BidOutput:
    bid = find_bid(session, provider, appointment_id)
    if bid is None:
        raise NotFoundError("bid on appointment", appointment_id)
    return bid


def withdraw_live_bids(
    session: AppSession, provider: Provider, condition: ColumnElement[bool] | None = None
) -> None:
    """Withdraws the provider's live bids on the appointments that match `condition`, or on all."""
    appointment_ids = session.scalars(
        select(col(Appointment.id))
        .join(Bid, col(Bid.appointment_id) == Appointment.id)
        .join(Provider, col(Provider.id) == Bid.provider_id)
        .where(col(Bid.provider_id) == provider.id, col(Bid.status) == BidStatus.PLACED)
        .where(true() if condition is None else condition)
        .order_by(col(Appointment.id))
        .with_for_update(read=True, of=Appointment)
    )
    _withdraw_bids(session, provider.client_company_id, provider.id, list(appointment_ids))


def mark_live_bids_lost(
    session: AppSession, appointment: Appointment, notification_type: NotificationType
) -> None:
    """The caller holds the appointment's row lock."""
    rows = session.run(
        update(Bid)
        .filter_by(appointment_id=appointment.id, status=BidStatus.PLACED)
        .values(status=BidStatus.LOST, updated_at=session.now)
        .returning(col(Bid.provider_id))
    )
    provider_ids = rows.scalars().all()
    message = BidResultMessage(appointment_id=appointment.id, status=BidStatus.LOST)
    send_to_providers(session, provider_ids, message)
    notify_providers(session, provider_ids, notification_type, appointment)


def _lock_open_appointment_for_share(
    session: AppSession, provider: CurrentProvider, appointment_id: UUID
) -> Row[AppointmentStatus, datetime, ServiceType, Mobility]:
    appointment = session.run(
        SELECT_OFFERED_APPOINTMENT_FOR_SHARE, appointment_id=appointment_id, provider_id=provider.id
    ).first()
    if appointment is None:
        raise NotFoundError("offer for appointment", appointment_id)
    if appointment.status != AppointmentStatus.OFFERED or session.now >= appointment.bid_deadline:
        raise ConflictError(ErrorCode.BIDDING_CLOSED, f"bidding on {appointment_id} has ended")
    return appointment


def _withdraw_bids(
    session: AppSession, company_id: UUID, provider_id: UUID, appointment_ids: list[UUID]
) -> None:
    session.run(
        update(Bid)
        .filter_by(provider_id=provider_id, status=BidStatus.PLACED)
        .where(col(Bid.appointment_id).in_(appointment_ids))
        .values(status=BidStatus.WITHDRAWN, updated_at=session.now)
    )
    for appointment_id in appointment_ids:
        send_to_staff(session, company_id, AppointmentUpdatedMessage(appointment_id=appointment_id))
