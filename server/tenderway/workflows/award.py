from uuid import UUID

from tenderway.appointments.eligibility import is_provider_eligible
from tenderway.appointments.offering import announce_offer_closed
from tenderway.appointments.schemas import AwardInput
from tenderway.appointments.service import get_appointment, lock_appointment
from tenderway.audit.service import record_action
from tenderway.bids.service import mark_live_bids_lost
from tenderway.core import rules
from tenderway.core.database import AppSession
from tenderway.core.errors import ConflictError, ErrorCode, NotFoundError
from tenderway.core.principals import CurrentStaff
from tenderway.live.schemas import BidResultMessage
from tenderway.live.service import announce_appointment_update, send_to_providers
from tenderway.models import Appointment, Bid, Provider, Vehicle
from tenderway.models.enums import AppointmentStatus, AuditAction, BidStatus, NotificationType
from tenderway.notifications.patient_notices import issue_vehicle_notice_if_due
from tenderway.notifications.service import notify_providers
from tenderway.vehicles.suitability import check_vehicle_suitability, lock_vehicle_for_share


def award_bid(
    session: AppSession, staff: CurrentStaff, appointment_id: UUID, body: AwardInput
) -> None:
    """Repeating an award that succeeded changes nothing."""
    get_appointment(session, staff, appointment_id)
    bid = session.get(Bid, body.bid_id)
    if bid is None or bid.appointment_id != appointment_id:
        raise NotFoundError("bid", body.bid_id)

    # Locks follow the global order: provider, vehicle, appointment. The bid is then read again.
    locked_vehicle_id = bid.vehicle_id
    session.get_one(Provider, bid.provider_id, with_for_update={"read": True})
    if locked_vehicle_id:
        session.get(Vehicle, locked_vehicle_id, with_for_update={"read": True})
    appointment = lock_appointment(session, staff, appointment_id)
    session.refresh(bid)

    if appointment.status == AppointmentStatus.AWARDED and appointment.awarded_bid_id == bid.id:
        return
    _check_awardable(session, appointment, bid)
    if (bid.amount_cents, bid.vehicle_id) != (body.amount_cents, locked_vehicle_id):
        raise ConflictError(
            ErrorCode.BID_CHANGED, f"bid {bid.id} was edited; its amountCents is {bid.amount_cents}"
        )
    equipment = lock_vehicle_for_share(session, bid.provider_id, bid.vehicle_id)
    check_vehicle_suitability(equipment, appointment.service_type, appointment.mobility)
    _apply_award(session, appointment, bid)
    record_action(session, staff, AuditAction.APPOINTMENT_AWARDED, appointment)


def _check_awardable(session: AppSession, appointment: Appointment, bid: Bid) -> None:
    if (
        appointment.status != AppointmentStatus.OFFERED
        or session.now >= appointment.scheduled_pickup_at
    ):
        raise ConflictError(
            ErrorCode.APPOINTMENT_NOT_OPEN, f"appointment {appointment.id} is no longer offered"
        )
    if bid.status != BidStatus.PLACED:
        raise ConflictError(ErrorCode.BID_NOT_LIVE, f"bid {bid.id} is {bid.status}")
    if not is_provider_eligible(session, bid.provider_id, appointment.id):
        raise ConflictError(
            ErrorCode.PROVIDER_NOT_ELIGIBLE, f"provider {bid.provider_id} is no longer eligible"
        )


def _apply_award(session: AppSession, appointment: Appointment, bid: Bid) -> None:
    bid.status = BidStatus.WON
    bid.updated_at = session.now
    appointment.status = AppointmentStatus.AWARDED
    appointment.awarded_bid_id = bid.id
    appointment.provider_id = bid.provider_id
    appointment.vehicle_id = bid.vehicle_id
    appointment.awarded_at = session.now
    time_to_pickup = appointment.scheduled_pickup_at - session.now
    appointment.is_reminder_pending = time_to_pickup >= rules.REMINDER_LEAD_TIME

    message = BidResultMessage(appointment_id=appointment.id, status=BidStatus.WON)
    send_to_providers(session, [bid.provider_id], message)
    notify_providers(session, [bid.provider_id], NotificationType.BID_WON, appointment)
    mark_live_bids_lost(session, appointment, NotificationType.BID_LOST)
    issue_vehicle_notice_if_due(session, appointment)
    announce_offer_closed(session, appointment)
    announce_appointment_update(session, appointment)
