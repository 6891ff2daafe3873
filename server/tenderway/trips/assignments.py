"""Won appointments as their provider sees them."""

from datetime import datetime
from functools import partial
from uuid import UUID

from sqlalchemy import and_, bindparam, func, not_, or_, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlmodel import col

from tenderway.core import rules
from tenderway.core.database import AppSession, RowDict, list_schema_columns
from tenderway.core.errors import NotFoundError
from tenderway.core.pagination import Page, PagedStatement, PageRequest
from tenderway.core.principals import CurrentProvider
from tenderway.core.time_zones import convert_to_zone
from tenderway.invoices.pricing import compute_no_show_fee_cents
from tenderway.live.schemas import AppointmentUpdatedMessage
from tenderway.live.service import send_to_staff
from tenderway.models import Appointment, Bid, Invoice, PatientNotice, TripEvent, Vehicle
from tenderway.models.enums import (
    RUNNING_STATUSES,
    AppointmentStatus,
    PatientNoticeKind,
    TripEventType,
)
from tenderway.trips.schemas import AssignmentSegment, FullAssignment, RedactedAssignment

Assignment = FullAssignment | RedactedAssignment

VEHICLE_JSON = select(func.to_json(Vehicle.metadata.tables["vehicles"].table_valued())).where(
    col(Vehicle.id) == Appointment.vehicle_id
)
STEPS_JSON = select(
    func.json_agg(
        aggregate_order_by(
            func.json_build_object("type", TripEvent.type, "at", TripEvent.at), col(TripEvent.type)
        )
    )
).where(
    col(TripEvent.appointment_id) == Appointment.id,
    col(TripEvent.type) != TripEventType.TRACKING_GAP,
    not_(col(TripEvent.is_after_cancellation)),
)
PATIENT_NOTIFIED_AT = select(func.max(PatientNotice.delivered_at)).where(
    col(PatientNotice.appointment_id) == Appointment.id,
    col(PatientNotice.kind) == PatientNoticeKind.VEHICLE,
)
SELECT_ASSIGNMENTS = (
    select(
        *list_schema_columns(Appointment, FullAssignment),
        col(Bid.amount_cents),
        col(Invoice.id).label("invoice_id"),
        VEHICLE_JSON.scalar_subquery().label("vehicle"),
        STEPS_JSON.scalar_subquery().label("events"),
        PATIENT_NOTIFIED_AT.scalar_subquery().label("patient_notified_at"),
    )
    .join_from(Appointment, Bid, col(Bid.id) == Appointment.awarded_bid_id)
    .outerjoin(Invoice, col(Invoice.appointment_id) == Appointment.id)
    .where(col(Appointment.provider_id) == bindparam("provider_id"))
)

IS_AWARDED = col(Appointment.status) == AppointmentStatus.AWARDED
HAS_RETURN_RIDE_TODAY = and_(
    col(Appointment.status) == AppointmentStatus.COMPLETED,
    col(Appointment.round_trip),
    col(Appointment.pickup_day_ends_at) > bindparam("now"),
)
SEGMENT_CONDITIONS = {
    AssignmentSegment.UPCOMING: IS_AWARDED,
    AssignmentSegment.TODAY: or_(
        col(Appointment.status).in_(RUNNING_STATUSES),
        and_(IS_AWARDED, col(Appointment.pickup_day_starts_at) <= bindparam("now")),
        HAS_RETURN_RIDE_TODAY,
    ),
    AssignmentSegment.PAST: and_(
        col(Appointment.ended_at).is_not(None), not_(HAS_RETURN_RIDE_TODAY)
    ),
}
SEGMENTS = {
    segment: PagedStatement(
        SELECT_ASSIGNMENTS.where(SEGMENT_CONDITIONS[segment]) if segment else SELECT_ASSIGNMENTS,
        col(Appointment.scheduled_pickup_at),
        col(Appointment.id),
        descending=segment in (AssignmentSegment.PAST, None),
    )
    for segment in (*AssignmentSegment, None)
}


def list_assignments(
    session: AppSession,
    provider: CurrentProvider,
    segment: AssignmentSegment | None,
    page: PageRequest,
) -> Page[Assignment]:
    build_item = partial(_build_assignment, session.now)
    return SEGMENTS[segment].fetch_page(
        session, page, build_item, provider_id=provider.id, now=session.now
    )


def open_assignment(
    session: AppSession, provider: CurrentProvider, appointment_id: UUID
) -> Assignment:
    """Returns the assignment, and shows staff that the provider has seen the award."""
    appointment = get_won_appointment(session, provider, appointment_id)
    if appointment.award_opened_at is None:
        appointment.award_opened_at = session.now
        send_to_staff(
            session, provider.company_id, AppointmentUpdatedMessage(appointment_id=appointment_id)
        )
    [row] = session.fetch_rows(
        SELECT_ASSIGNMENTS.where(col(Appointment.id) == appointment_id), provider_id=provider.id
    )
    return _build_assignment(session.now, row)


def get_won_appointment(
    session: AppSession, provider: CurrentProvider, appointment_id: UUID
) -> Appointment:
    appointment = session.get(Appointment, appointment_id)
    if appointment is None or appointment.provider_id != provider.id:
        raise NotFoundError("assignment", appointment_id)
    return appointment


def _build_assignment(now: datetime, row: RowDict) -> Assignment:
    expires_at = row["ended_at"] + rules.PATIENT_DATA_VISIBILITY if row["ended_at"] else None
    schema = RedactedAssignment if expires_at and now >= expires_at else FullAssignment
    steps = [
        {
            "type": step["type"],
            "at": convert_to_zone(datetime.fromisoformat(step["at"]), row["time_zone"]),
        }
        for step in row["events"] or []
    ]
    return schema.model_validate(
        row
        | {
            "events": steps,
            "no_show_fee_cents": compute_no_show_fee_cents(row["amount_cents"]),
            "trip_start_allowed_at": row["scheduled_pickup_at"] - rules.TRIP_START_LEAD_TIME,
            "vehicle_change_allowed_until": row["scheduled_pickup_at"]
            - rules.VEHICLE_CHANGE_CUTOFF,
            "patient_data_expires_at": expires_at,
        }
    )
