"""Tracking gaps, measured on receipt. Callers hold the appointment's row lock."""

from datetime import datetime

from sqlmodel import update

from tenderway.core import rules
from tenderway.core.database import AppSession
from tenderway.live.schemas import AppointmentUpdatedMessage
from tenderway.live.service import send_to_staff
from tenderway.models import Appointment, TripEvent
from tenderway.models.enums import TripEventType


def is_silence_a_gap(last_point_received_at: datetime, now: datetime) -> bool:
    return now - last_point_received_at >= rules.TRACKING_GAP_THRESHOLD


def open_gap_if_silent(session: AppSession, appointment: Appointment) -> None:
    """Logs one event for the current silence, once it has reached the threshold."""
    silence_start = appointment.last_point_received_at
    if silence_start is None or appointment.is_tracking_gap_open:
        return
    if is_silence_a_gap(silence_start, session.now):
        appointment.is_tracking_gap_open = True
        session.add(
            TripEvent(
                appointment_id=appointment.id,
                type=TripEventType.TRACKING_GAP,
                at=silence_start,
                received_at=session.now,
            )
        )
        _announce_gap(session, appointment)


def end_silence(session: AppSession, appointment: Appointment) -> None:
    """Called when a point arrives or the trip ends. Logs the gap if the job has not yet."""
    open_gap_if_silent(session, appointment)
    if appointment.is_tracking_gap_open:
        appointment.is_tracking_gap_open = False
        session.run(
            update(TripEvent)
            .filter_by(
                appointment_id=appointment.id, type=TripEventType.TRACKING_GAP, ended_at=None
            )
            .values(ended_at=session.now)
        )
        _announce_gap(session, appointment)


def _announce_gap(session: AppSession, appointment: Appointment) -> None:
    message = AppointmentUpdatedMessage(appointment_id=appointment.id)
    send_to_staff(session, appointment.client_company_id, message)
