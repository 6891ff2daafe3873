"""The trip's state machine: the order of steps, their timing rules and their effects."""

from datetime import datetime

from tenderway.core import rules
from tenderway.core.database import AppSession
from tenderway.core.errors import ConflictError, ErrorCode
from tenderway.invoices.pricing import price_completed_trip, price_no_show
from tenderway.invoices.service import submit_invoice
from tenderway.models import Appointment, Bid
from tenderway.models.enums import AppointmentStatus, PatientNoticeStatus, TripEventType
from tenderway.notifications.patient_notices import close_undelivered_notices
from tenderway.trips.gaps import end_silence

StepTimes = dict[TripEventType, datetime]

PREVIOUS_STEPS = {
    TripEventType.AT_PICKUP: TripEventType.EN_ROUTE,
    TripEventType.ON_BOARD: TripEventType.AT_PICKUP,
    TripEventType.NO_SHOW: TripEventType.AT_PICKUP,
    TripEventType.AT_DESTINATION: TripEventType.ON_BOARD,
}
STATUS_AFTER_STEP = {
    TripEventType.EN_ROUTE: AppointmentStatus.EN_ROUTE,
    TripEventType.AT_PICKUP: AppointmentStatus.AT_PICKUP,
    TripEventType.ON_BOARD: AppointmentStatus.ON_BOARD,
    TripEventType.NO_SHOW: AppointmentStatus.NO_SHOW,
    TripEventType.AT_DESTINATION: AppointmentStatus.COMPLETED,
}


def get_previous_step_time(
    appointment: Appointment, step_times: StepTimes, step_type: TripEventType
) -> datetime:
    """Returns the time of the latest step, or of the award. Refuses a step that is not next."""
    latest_step = next((step for step in reversed(STATUS_AFTER_STEP) if step in step_times), None)
    if latest_step != PREVIOUS_STEPS.get(step_type):
        raise ConflictError(
            ErrorCode.STEP_OUT_OF_ORDER, f"{step_type} cannot follow {latest_step or 'the award'}"
        )
    if latest_step:
        return step_times[latest_step]
    return appointment.awarded_at or appointment.created_at


def check_step_timing(
    appointment: Appointment, step_type: TripEventType, at: datetime, previous_time: datetime
) -> None:
    start_time = appointment.scheduled_pickup_at - rules.TRIP_START_LEAD_TIME
    if step_type == TripEventType.EN_ROUTE and at < start_time:
        raise ConflictError(
            ErrorCode.TRIP_START_TOO_EARLY, f"en_route is allowed from {start_time.isoformat()}"
        )
    no_show_time = previous_time + rules.NO_SHOW_MIN_WAIT
    if step_type == TripEventType.NO_SHOW and at < no_show_time:
        raise ConflictError(
            ErrorCode.NO_SHOW_TOO_EARLY, f"no_show is allowed from {no_show_time.isoformat()}"
        )


def advance_trip(
    session: AppSession, appointment: Appointment, step_times: StepTimes, step_type: TripEventType
) -> None:
    """Applies the step that has just been added to `step_times`."""
    at = step_times[step_type]
    appointment.status = STATUS_AFTER_STEP[step_type]
    if step_type == TripEventType.EN_ROUTE:
        appointment.trip_started_at = at
        appointment.last_point_received_at = at
    elif step_type == TripEventType.AT_PICKUP:
        appointment.arrived_at = at
    elif step_type != TripEventType.ON_BOARD:
        _finish_trip(session, appointment, step_times, at)


def _finish_trip(
    session: AppSession, appointment: Appointment, step_times: StepTimes, at: datetime
) -> None:
    appointment.ended_at = at
    end_silence(session, appointment)
    close_undelivered_notices(session, appointment, PatientNoticeStatus.SUPERSEDED)
    bid_amount_cents = session.get_one(Bid, appointment.awarded_bid_id).amount_cents
    if appointment.status == AppointmentStatus.NO_SHOW:
        lines = price_no_show(bid_amount_cents)
    else:
        waiting_time = step_times[TripEventType.ON_BOARD] - step_times[TripEventType.AT_PICKUP]
        lines = price_completed_trip(appointment.service_type, bid_amount_cents, waiting_time)
    submit_invoice(session, appointment, lines)
