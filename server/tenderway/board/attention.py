"""Why an appointment needs a coordinator, as SQL conditions with a `now` parameter."""

from datetime import timedelta

from sqlalchemy import ColumnElement, and_, any_, bindparam, exists, func, not_, select, union
from sqlmodel import UTCDateTime, col

from tenderway.board.schemas import AttentionReason
from tenderway.core import rules
from tenderway.models import Appointment, Bid, PatientNotice, Provider
from tenderway.models.enums import (
    RUNNING_STATUSES,
    UNFINISHED_ASSIGNMENT_STATUSES,
    AppointmentStatus,
    BidStatus,
    PatientNoticeStatus,
    ProviderStatus,
    ServiceType,
)

NOT_STARTED_ALERT_LEAD_TIME = timedelta(minutes=15)

NOW = bindparam("now", type_=UTCDateTime())
IS_OFFERED = col(Appointment.status) == AppointmentStatus.OFFERED
IS_AWARDED = col(Appointment.status) == AppointmentStatus.AWARDED
IS_LIVE_BID = and_(col(Bid.appointment_id) == Appointment.id, col(Bid.status) == BidStatus.PLACED)
HAS_LIVE_BID = exists().where(IS_LIVE_BID).correlate(Appointment)
IS_INTERPRETING_SESSION = and_(
    col(Appointment.service_type) == ServiceType.INTERPRETING,
    col(Appointment.status) == AppointmentStatus.ON_BOARD,
)
IDS_AWAITING_PATIENT_CALL = select(col(PatientNotice.appointment_id)).where(
    col(PatientNotice.status) == PatientNoticeStatus.NEEDS_CALL
)
SUSPENDED_PROVIDER_IDS = (
    select(col(Provider.id)).where(col(Provider.status) == ProviderStatus.SUSPENDED).correlate(None)
)

ATTENTION_CONDITIONS: dict[AttentionReason, ColumnElement[bool]] = {
    AttentionReason.BIDS_AWAITING_AWARD: and_(IS_OFFERED, HAS_LIVE_BID),
    AttentionReason.NO_BIDS_NEAR_DEADLINE: and_(
        IS_OFFERED,
        col(Appointment.bid_deadline) <= NOW + rules.OFFER_CLOSING_SOON,
        not_(HAS_LIVE_BID),
    ),
    AttentionReason.AWARD_NOT_OPENED: and_(IS_AWARDED, col(Appointment.award_opened_at).is_(None)),
    AttentionReason.NOT_STARTED_NEAR_PICKUP: and_(
        IS_AWARDED, col(Appointment.scheduled_pickup_at) <= NOW + NOT_STARTED_ALERT_LEAD_TIME
    ),
    AttentionReason.TRACKING_GAP: and_(
        col(Appointment.status).in_(RUNNING_STATUSES),
        col(Appointment.is_tracking_gap_open),
        not_(IS_INTERPRETING_SESSION),
    ),
    AttentionReason.STEPS_AFTER_CANCELLATION: col(Appointment.has_unreviewed_late_steps).is_(True),
    AttentionReason.PATIENT_NOT_NOTIFIED: col(Appointment.id).in_(IDS_AWAITING_PATIENT_CALL),
    AttentionReason.PROVIDER_SUSPENDED: and_(
        IS_AWARDED, col(Appointment.provider_id).in_(SUSPENDED_PROVIDER_IDS)
    ),
}

# A superset of the appointments that need attention, found by index without reading history.
CANDIDATE_IDS = union(
    select(col(Appointment.id))
    .where(
        col(Appointment.status).in_((AppointmentStatus.OFFERED, *UNFINISHED_ASSIGNMENT_STATUSES))
    )
    .correlate(None),
    select(col(Appointment.id)).where(col(Appointment.has_unreviewed_late_steps)).correlate(None),
    IDS_AWAITING_PATIENT_CALL,
)
# With IN, PostgreSQL prefers to walk the whole history in pickup order.
IS_ATTENTION_CANDIDATE = col(Appointment.id) == any_(func.array(CANDIDATE_IDS.scalar_subquery()))
