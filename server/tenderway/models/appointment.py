from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import (
    ARRAY,
    CheckConstraint,
    Column,
    ForeignKeyConstraint,
    Index,
    Uuid,
    literal_column,
    text,
)
from sqlmodel import Field, SQLModel

from tenderway.models.base import UuidTable, define_enum_type
from tenderway.models.enums import AppointmentStatus, Mobility, ServiceType

# Queries must use this exact expression for its trigram index to apply.
SEARCH_TEXT_SQL = (
    "(patient_first_name || ' ' || patient_last_initial || '. ' || coalesce(claim_number, '')"
    " || ' ' || pickup_address || ' ' || pickup_area || ' ' || dest_address || ' ' || dest_area"
    " || ' ' || coalesce(invoice_number, ''))"
)


class Appointment(UuidTable, table=True):
    __tablename__ = "appointments"
    __table_args__ = (
        # Bids refer to appointments too, so this key is added after both tables exist.
        ForeignKeyConstraint(["awarded_bid_id"], ["bids.id"], use_alter=True),
        CheckConstraint("bid_deadline <= scheduled_pickup_at", name="deadline"),
        CheckConstraint("(awarded_bid_id IS NULL) = (provider_id IS NULL)", name="award"),
        Index(None, "status", "scheduled_pickup_at", "id"),
        Index(None, "client_company_id", "scheduled_pickup_at", "id"),
        Index(None, "provider_id", "scheduled_pickup_at", "id"),
        Index(None, "provider_id", "status"),
        Index(
            "ix_appointments_search",
            literal_column(SEARCH_TEXT_SQL).label("search_text"),
            postgresql_ops={"search_text": "gin_trgm_ops"},
            postgresql_using="gin",
        ),
        Index(
            "ix_appointments_unreviewed_late_steps",
            "client_company_id",
            postgresql_where=text("has_unreviewed_late_steps"),
        ),
    )

    client_company_id: UUID = Field(foreign_key="client_companies.id")
    status: AppointmentStatus = Field(
        default=AppointmentStatus.OFFERED, sa_type=define_enum_type(AppointmentStatus)
    )
    service_type: ServiceType = Field(sa_type=define_enum_type(ServiceType))
    language_code: str | None = None
    mobility: Mobility = Field(sa_type=define_enum_type(Mobility))
    session_duration_min: int | None = None
    created_at: datetime

    time_zone: str
    scheduled_pickup_at: datetime
    # Bounds of the pickup's calendar day in `time_zone`.
    pickup_day_starts_at: datetime
    pickup_day_ends_at: datetime
    bid_deadline: datetime
    round_trip: bool
    return_pickup_at: datetime | None = None

    pickup_address: str
    pickup_area: str
    pickup_lat: float
    pickup_lng: float
    dest_address: str
    dest_area: str
    dest_lat: float
    dest_lng: float
    route_polyline: str
    is_route_estimated: bool
    est_distance_km: float
    est_duration_min: int

    patient_first_name: str
    patient_last_initial: str
    patient_email: str | None = None
    patient_phone: str | None = None
    patient_language: str | None = None
    claim_number: str | None = None
    driver_instructions: str | None = None

    # The winner, and the vehicle now assigned, which can differ from the bid's.
    awarded_bid_id: UUID | None = None
    provider_id: UUID | None = Field(default=None, foreign_key="providers.id")
    vehicle_id: UUID | None = Field(default=None, foreign_key="vehicles.id")
    awarded_at: datetime | None = None
    award_opened_at: datetime | None = None
    is_reminder_pending: bool = False
    is_patient_notice_issued: bool = False

    trip_started_at: datetime | None = None
    arrived_at: datetime | None = None
    last_point_received_at: datetime | None = None
    is_tracking_gap_open: bool = False
    has_unreviewed_late_steps: bool = False

    ended_at: datetime | None = None
    # A copy of the invoice's number, so that one index serves every search.
    invoice_number: str | None = None
    cancel_reason: str | None = None
    replaces_appointment_id: UUID | None = Field(
        default=None, foreign_key="appointments.id", unique=True
    )
    # The providers whom staff replaced on this appointment's predecessors.
    excluded_provider_ids: list[UUID] = Field(
        default_factory=list, sa_column=Column(ARRAY(Uuid), nullable=False)
    )

    @property
    def winner_id(self) -> UUID:
        """`provider_id`, for code that runs only after the award."""
        if self.provider_id is None:
            raise ValueError(f"appointment {self.id} has no winner")
        return self.provider_id


class Offer(SQLModel, table=True):
    __tablename__ = "offers"
    __table_args__ = (Index(None, "provider_id", "sent_at"),)

    # Not indexed: nothing looks an offer up by it, and one appointment inserts a row per provider.
    id: UUID = Field(default_factory=uuid4)
    appointment_id: UUID = Field(foreign_key="appointments.id", primary_key=True)
    provider_id: UUID = Field(foreign_key="providers.id", primary_key=True)
    sent_at: datetime
    opened_at: datetime | None = None
