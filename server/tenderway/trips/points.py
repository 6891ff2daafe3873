from datetime import datetime
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import bindparam, select, text
from sqlmodel import col

from tenderway.appointments.service import get_appointment
from tenderway.core import rules
from tenderway.core.database import AppSession, list_schema_columns
from tenderway.core.errors import NotFoundError
from tenderway.core.pagination import Page
from tenderway.core.principals import CurrentProvider, CurrentStaff
from tenderway.live.schemas import TrackUpdatedMessage
from tenderway.live.service import send_to_staff
from tenderway.models import Appointment, TrackPoint
from tenderway.models.enums import RUNNING_STATUSES
from tenderway.trips.gaps import end_silence, is_silence_a_gap
from tenderway.trips.schemas import PointBatchResult, PointInput, TrackPointOutput

TRACK_PAGE_SIZE = 2000

LOCK_TRIP = (
    select(
        col(Appointment.status),
        col(Appointment.trip_started_at),
        col(Appointment.ended_at),
        col(Appointment.last_point_received_at),
        col(Appointment.is_tracking_gap_open),
    )
    .where(
        col(Appointment.id) == bindparam("appointment_id"),
        col(Appointment.provider_id) == bindparam("provider_id"),
    )
    .with_for_update(key_share=True)
)
# `points_json` is an array of [lat, lng, accuracy, epoch seconds]. One JSON parameter is encoded
# several times faster than four array parameters.
INSERT_POINTS = text("""
    WITH stored AS (
        INSERT INTO track_points (appointment_id, lat, lng, accuracy_m, recorded_at)
        SELECT :appointment_id, (point->0)::float8, (point->1)::float8, (point->2)::float8,
               to_timestamp((point->3)::float8)
        FROM jsonb_array_elements(CAST(:points_json AS jsonb)) AS point
        ON CONFLICT DO NOTHING
        RETURNING 1
    ), received AS (
        UPDATE appointments SET last_point_received_at = :now
        WHERE id = :appointment_id AND EXISTS (SELECT FROM stored)
    )
    SELECT count(*) FROM stored
""")


def store_points(
    session: AppSession, provider: CurrentProvider, appointment_id: UUID, points: list[PointInput]
) -> PointBatchResult:
    """Repeatable: a point is keyed by its `recorded_at`. No point fails its batch."""
    trip = session.run(LOCK_TRIP, appointment_id=appointment_id, provider_id=provider.id).first()
    if trip is None:
        raise NotFoundError("assignment", appointment_id)
    usable_points = _filter_usable_points(
        points, trip.trip_started_at, trip.ended_at or session.now
    )
    is_silent = trip.status in RUNNING_STATUSES and (
        trip.is_tracking_gap_open or is_silence_a_gap(trip.last_point_received_at, session.now)
    )
    # Loaded before the insert, which overwrites the time at which the silence began.
    silent_trip = session.get_one(Appointment, appointment_id) if is_silent else None
    stored_count = _insert_points(session, appointment_id, usable_points)
    if stored_count:
        send_to_staff(
            session, provider.company_id, TrackUpdatedMessage(appointment_id=appointment_id)
        )
        if silent_trip:
            end_silence(session, silent_trip)
    return PointBatchResult(
        status=trip.status,
        stored_count=stored_count,
        duplicate_count=len(usable_points) - stored_count,
        dropped_count=len(points) - len(usable_points),
    )


def list_track_points(
    session: AppSession, staff: CurrentStaff, appointment_id: UUID, after: datetime | None
) -> Page[TrackPointOutput]:
    get_appointment(session, staff, appointment_id)
    statement = (
        select(*list_schema_columns(TrackPoint, TrackPointOutput))
        .where(col(TrackPoint.appointment_id) == appointment_id)
        .order_by(col(TrackPoint.recorded_at))
        .limit(TRACK_PAGE_SIZE)
    )
    if after:
        statement = statement.where(col(TrackPoint.recorded_at) > after)
    points = [TrackPointOutput.model_validate(row) for row in session.fetch_rows(statement)]
    is_page_full = len(points) == TRACK_PAGE_SIZE
    return Page(
        items=points, next_cursor=points[-1].recorded_at.isoformat() if is_page_full else None
    )


def _insert_points(session: AppSession, appointment_id: UUID, points: list[PointInput]) -> int:
    """Returns how many of `points` were new."""
    rows = [
        (point.lat, point.lng, point.accuracy_m, point.recorded_at.timestamp()) for point in points
    ]
    result = session.run(
        INSERT_POINTS,
        appointment_id=appointment_id,
        points_json=to_json(rows).decode(),
        now=session.now,
    )
    return int(result.scalar_one())


def _filter_usable_points(
    points: list[PointInput], trip_start: datetime | None, trip_end: datetime
) -> list[PointInput]:
    if trip_start is None:
        return []
    earliest = trip_start - rules.CLOCK_SKEW_TOLERANCE
    latest = trip_end + rules.CLOCK_SKEW_TOLERANCE
    return [
        point
        for point in points
        if 0 <= point.accuracy_m <= rules.POINT_MAX_ACCURACY_M
        and earliest <= point.recorded_at <= latest
    ]
