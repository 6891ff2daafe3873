"""Trip steps, from the provider's phone or entered by staff, under one set of rules."""

from datetime import datetime
from uuid import UUID

from sqlmodel import select

from tenderway.appointments.service import lock_appointment
from tenderway.audit.service import record_action
from tenderway.core import rules
from tenderway.core.database import AppSession
from tenderway.core.errors import ConflictError, ErrorCode, InvalidInputError
from tenderway.core.principals import CurrentProvider, CurrentStaff
from tenderway.live.service import announce_appointment_update
from tenderway.models import Appointment, Invoice, TripEvent
from tenderway.models.enums import (
    UNFINISHED_ASSIGNMENT_STATUSES,
    AppointmentStatus,
    AuditAction,
    TripEventType,
)
from tenderway.providers.service import lock_active_provider_for_share
from tenderway.trips.assignments import get_won_appointment
from tenderway.trips.progress import (
    StepTimes,
    advance_trip,
    check_step_timing,
    get_previous_step_time,
)
from tenderway.trips.schemas import StaffStepInput, StepInput, StepResult


def record_step(
    session: AppSession, provider: CurrentProvider, appointment_id: UUID, step: StepInput
) -> StepResult:
    """Repeatable: a step is keyed by its appointment and type."""
    lock_active_provider_for_share(session, provider.id)
    appointment = get_won_appointment(session, provider, appointment_id)
    session.refresh(appointment, with_for_update={"key_share": True})
    step_times = _load_step_times(session, appointment)
    if step.type not in step_times:
        _store_step(session, appointment, step_times, step)
    invoice_id = session.exec(
        select(Invoice.id).where(Invoice.appointment_id == appointment_id)
    ).first()
    return StepResult(status=appointment.status, invoice_id=invoice_id)


def record_step_as_staff(
    session: AppSession, staff: CurrentStaff, appointment_id: UUID, body: StaffStepInput
) -> None:
    """Refuses a time that a phone's step would have clamped: a typo would change the invoice."""
    appointment = lock_appointment(session, staff, appointment_id)
    step_times = _load_step_times(session, appointment)
    if appointment.status not in UNFINISHED_ASSIGNMENT_STATUSES or body.type in step_times:
        raise ConflictError(
            ErrorCode.STEP_OUT_OF_ORDER, f"{body.type} cannot follow status {appointment.status}"
        )
    previous_time = get_previous_step_time(appointment, step_times, body.type)
    # Staff enter whole minutes, so the previous step's own minute is accepted.
    if not previous_time.replace(second=0, microsecond=0) <= body.at <= session.now:
        raise InvalidInputError(
            ErrorCode.STEP_TIME_OUT_OF_RANGE,
            f"at must be between {previous_time.isoformat()} and now",
        )
    event = _store_step(session, appointment, step_times, StepInput(type=body.type, at=body.at))
    event.is_recorded_by_staff = True
    record_action(session, staff, AuditAction.STEP_RECORDED, appointment, body.reason)


def review_late_steps(session: AppSession, staff: CurrentStaff, appointment_id: UUID) -> None:
    appointment = lock_appointment(session, staff, appointment_id)
    if appointment.has_unreviewed_late_steps:
        appointment.has_unreviewed_late_steps = False
        record_action(session, staff, AuditAction.LATE_STEPS_REVIEWED, appointment)
        announce_appointment_update(session, appointment)


def _load_step_times(session: AppSession, appointment: Appointment) -> StepTimes:
    rows = session.exec(
        select(TripEvent.type, TripEvent.at).where(
            TripEvent.appointment_id == appointment.id, TripEvent.type != TripEventType.TRACKING_GAP
        )
    )
    return {TripEventType(step_type): at for step_type, at in rows}


def _store_step(
    session: AppSession, appointment: Appointment, step_times: StepTimes, step: StepInput
) -> TripEvent:
    previous_time = get_previous_step_time(appointment, step_times, step.type)
    at = _clamp_time(step.at, previous_time, session.now)
    event = TripEvent(
        appointment_id=appointment.id,
        type=step.type,
        at=at,
        lat=step.lat,
        lng=step.lng,
        received_at=session.now,
        has_clock_skew=abs(step.at - at) > rules.CLOCK_SKEW_TOLERANCE,
        is_after_cancellation=appointment.status == AppointmentStatus.CANCELLED,
    )
    session.add(event)
    if event.is_after_cancellation:
        appointment.has_unreviewed_late_steps = True
    else:
        rule_time = _get_rule_time(session, appointment, step, previous_time)
        check_step_timing(appointment, step.type, rule_time, previous_time)
        advance_trip(session, appointment, step_times | {step.type: at}, step.type)
    announce_appointment_update(session, appointment)
    return event


def _get_rule_time(
    session: AppSession, appointment: Appointment, step: StepInput, previous_time: datetime
) -> datetime:
    """Returns the time against which the step's rules are checked, so that skew refuses nothing."""
    # A clock that runs ahead within the tolerance is trusted.
    claimed_time = _clamp_time(step.at, previous_time, session.now + rules.CLOCK_SKEW_TOLERANCE)
    skewed_step_id = session.exec(
        select(TripEvent.id).filter_by(appointment_id=appointment.id, has_clock_skew=True)
    ).first()
    # Once a step of the trip has been clamped, the phone's times are not comparable with it.
    return max(claimed_time, session.now) if skewed_step_id else claimed_time


def _clamp_time(instant: datetime, earliest: datetime, latest: datetime) -> datetime:
    return max(earliest, min(instant, latest))
