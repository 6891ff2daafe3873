from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Index, UniqueConstraint, text
from sqlmodel import Field, SQLModel

from tenderway.models.base import UuidTable, define_enum_type
from tenderway.models.enums import TripEventType


class TripEvent(UuidTable, table=True):
    """A step, or a tracking gap that lasts from `at` to `ended_at`."""

    __tablename__ = "trip_events"
    __table_args__ = (
        Index(
            "uq_trip_events_step",
            "appointment_id",
            "type",
            unique=True,
            postgresql_where=text("type <> 'tracking_gap'"),
        ),
        Index(None, "appointment_id", "at"),
    )

    appointment_id: UUID = Field(foreign_key="appointments.id")
    type: TripEventType = Field(sa_type=define_enum_type(TripEventType))
    at: datetime
    ended_at: datetime | None = None
    lat: float | None = None
    lng: float | None = None
    received_at: datetime
    has_clock_skew: bool = False
    is_after_cancellation: bool = False
    is_recorded_by_staff: bool = False


class TrackPoint(SQLModel, table=True):
    __tablename__ = "track_points"
    __table_args__ = (UniqueConstraint("appointment_id", "recorded_at"),)

    id: int | None = Field(default=None, primary_key=True, sa_type=BigInteger)
    appointment_id: UUID = Field(foreign_key="appointments.id")
    lat: float
    lng: float
    accuracy_m: float
    recorded_at: datetime
