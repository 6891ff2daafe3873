from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum, auto
from uuid import UUID

from tenderway.appointments.schemas import AppointmentFacts, Itinerary, PatientName
from tenderway.audit.schemas import AuditEntryOutput
from tenderway.bids.schemas import BidOutput
from tenderway.core.schemas import ResponseSchema
from tenderway.core.time_zones import ZonedTime
from tenderway.invoices.schemas import InvoiceSummary
from tenderway.models.enums import AppointmentStatus, ServiceType, TripEventType
from tenderway.notifications.schemas import PatientNoticeOutput
from tenderway.onboarding.schemas import DocumentOutput
from tenderway.providers.schemas import Commitment, StaffProviderSummary
from tenderway.vehicles.schemas import VehicleOutput


class AttentionReason(StrEnum):
    BIDS_AWAITING_AWARD = auto()
    NO_BIDS_NEAR_DEADLINE = auto()
    AWARD_NOT_OPENED = auto()
    NOT_STARTED_NEAR_PICKUP = auto()
    TRACKING_GAP = auto()
    STEPS_AFTER_CANCELLATION = auto()
    PATIENT_NOT_NOTIFIED = auto()
    PROVIDER_SUSPENDED = auto()


class TripEventFlag(StrEnum):
    EARLY_ARRIVAL = auto()
    FAR_FROM_PIN = auto()
    UPLOADED_LATE = auto()
    CLOCK_SKEW = auto()
    AFTER_CANCELLATION = auto()
    RECORDED_BY_STAFF = auto()


@dataclass(frozen=True)
class BoardFilter:
    query: str
    day: date | None
    statuses: list[AppointmentStatus] | None
    service_type: ServiceType | None
    provider_id: UUID | None
    needs_attention: bool
    attention_reason: AttentionReason | None


class BoardAppointment(AppointmentFacts, PatientName):
    id: UUID
    status: AppointmentStatus
    bid_deadline: ZonedTime
    claim_number: str | None
    provider_id: UUID | None
    provider_company_name: str | None
    awarded_amount_cents: int | None
    live_bid_count: int
    lowest_bid_cents: int | None
    attention_reasons: list[AttentionReason]


class BoardCounts(ResponseSchema):
    """`status_counts` covers the requested date; the other counts cover every date."""

    status_counts: dict[AppointmentStatus, int]
    attention_count: int
    attention_reason_counts: dict[AttentionReason, int]


class StaffBid(BidOutput):
    provider: StaffProviderSummary
    vehicle: VehicleOutput | None
    overlaps: list[Commitment]


class StaffTripEvent(ResponseSchema):
    """A step, or a tracking gap from `at` to `ended_at`, which is null while the gap lasts."""

    id: UUID
    type: TripEventType
    at: datetime
    ended_at: datetime | None
    received_at: datetime
    lat: float | None
    lng: float | None
    distance_from_pin_m: int | None
    flags: list[TripEventFlag]


class StaffAppointment(BoardAppointment, Itinerary):
    patient_email: str | None
    patient_phone: str | None
    patient_language: str | None
    driver_instructions: str | None
    created_at: ZonedTime
    awarded_bid_id: UUID | None
    awarded_at: ZonedTime | None
    award_opened_at: ZonedTime | None
    ended_at: ZonedTime | None
    cancel_reason: str | None
    replaces_appointment_id: UUID | None
    replaced_by_appointment_id: UUID | None
    offer_count: int
    opened_offer_count: int
    vehicle: VehicleOutput | None
    bids: list[StaffBid]
    events: list[StaffTripEvent]
    patient_notices: list[PatientNoticeOutput]
    audit_entries: list[AuditEntryOutput]
    invoice: InvoiceSummary | None


class StaffProviderDetail(StaffProviderSummary):
    vehicles: list[VehicleOutput]
    documents: list[DocumentOutput]
    commitments: list[Commitment]
    has_trip_in_progress: bool
