"""A trip's events with the flags that staff weigh when they review an invoice."""

from datetime import timedelta

from sqlmodel import col, select

from tenderway.board.schemas import StaffTripEvent, TripEventFlag
from tenderway.core import rules
from tenderway.core.database import AppSession
from tenderway.core.geo import Coordinate, compute_distance_m
from tenderway.models import Appointment, TripEvent
from tenderway.models.enums import TripEventType

EARLY_ARRIVAL_THRESHOLD = timedelta(minutes=5)
LATE_UPLOAD_THRESHOLD = timedelta(minutes=2)


def list_trip_events(session: AppSession, appointment: Appointment) -> list[StaffTripEvent]:
    events = session.exec(
        select(TripEvent)
        .where(TripEvent.appointment_id == appointment.id)
        .order_by(col(TripEvent.at), col(TripEvent.type))
    )
    return [_describe_event(appointment, event) for event in events]


def _describe_event(appointment: Appointment, event: TripEvent) -> StaffTripEvent:
    distance_m = _measure_distance_from_pin_m(appointment, event)
    is_phone_step = event.type != TripEventType.TRACKING_GAP and not event.is_recorded_by_staff
    flags = {
        TripEventFlag.EARLY_ARRIVAL: event.type == TripEventType.AT_PICKUP
        and appointment.scheduled_pickup_at - event.at > EARLY_ARRIVAL_THRESHOLD,
        TripEventFlag.FAR_FROM_PIN: distance_m is not None and distance_m > rules.ARRIVAL_RADIUS_M,
        TripEventFlag.UPLOADED_LATE: is_phone_step
        and event.received_at - event.at > LATE_UPLOAD_THRESHOLD,
        TripEventFlag.CLOCK_SKEW: event.has_clock_skew,
        TripEventFlag.AFTER_CANCELLATION: event.is_after_cancellation,
        TripEventFlag.RECORDED_BY_STAFF: event.is_recorded_by_staff,
    }
    return StaffTripEvent(
        **event.model_dump(),
        distance_from_pin_m=distance_m,
        flags=[flag for flag, is_set in flags.items() if is_set],
    )


def _measure_distance_from_pin_m(appointment: Appointment, event: TripEvent) -> int | None:
    if event.lat is None or event.lng is None or event.type == TripEventType.EN_ROUTE:
        return None
    if event.type == TripEventType.AT_DESTINATION:
        pin = Coordinate(appointment.dest_lat, appointment.dest_lng)
    else:
        pin = Coordinate(appointment.pickup_lat, appointment.pickup_lng)
    return round(compute_distance_m(pin, Coordinate(event.lat, event.lng)))
