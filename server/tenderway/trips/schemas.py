from datetime import datetime
from enum import StrEnum, auto
from typing import Literal
from uuid import UUID

from pydantic import AwareDatetime, Field

from tenderway.appointments.schemas import AppointmentFacts, Itinerary, PatientName
from tenderway.core import rules
from tenderway.core.schemas import (
    Latitude,
    Longitude,
    ReasonInput,
    RequestSchema,
    ResponseSchema,
    Timestamp,
)
from tenderway.core.time_zones import ZonedTime
from tenderway.models.enums import AppointmentStatus, TripEventType
from tenderway.vehicles.schemas import VehicleOutput

StepType = Literal[
    TripEventType.EN_ROUTE,
    TripEventType.AT_PICKUP,
    TripEventType.ON_BOARD,
    TripEventType.AT_DESTINATION,
    TripEventType.NO_SHOW,
]


class AssignmentSegment(StrEnum):
    """A job that is due today and not started is in both `upcoming` and `today`."""

    UPCOMING = auto()
    TODAY = auto()
    PAST = auto()


class StepInput(RequestSchema):
    type: StepType
    at: AwareDatetime
    lat: Latitude | None = None
    lng: Longitude | None = None


class StaffStepInput(ReasonInput):
    type: StepType
    at: Timestamp


class StepResult(ResponseSchema):
    status: AppointmentStatus
    invoice_id: UUID | None


class PointInput(RequestSchema):
    lat: Latitude
    lng: Longitude
    accuracy_m: float
    recorded_at: AwareDatetime


class PointBatch(RequestSchema):
    points: list[PointInput] = Field(max_length=rules.POINT_BATCH_MAX_LENGTH)


class PointBatchResult(ResponseSchema):
    status: AppointmentStatus
    stored_count: int
    duplicate_count: int
    dropped_count: int


class TrackPointOutput(ResponseSchema):
    lat: float
    lng: float
    accuracy_m: float
    recorded_at: datetime


class VehicleChange(RequestSchema):
    vehicle_id: UUID


class StaffVehicleChange(VehicleChange, ReasonInput):
    pass


class StepOutput(ResponseSchema):
    type: StepType
    at: datetime


class AssignmentBase(AppointmentFacts):
    """`id` is the appointment's."""

    id: UUID
    status: AppointmentStatus
    amount_cents: int
    no_show_fee_cents: int
    vehicle: VehicleOutput | None
    awarded_at: ZonedTime
    patient_notified_at: ZonedTime | None
    events: list[StepOutput]
    ended_at: ZonedTime | None
    invoice_id: UUID | None
    trip_start_allowed_at: ZonedTime
    vehicle_change_allowed_until: ZonedTime


class FullAssignment(AssignmentBase, Itinerary, PatientName):
    visibility: Literal["full"] = "full"
    driver_instructions: str | None
    # Free text that can name the patient, so it is hidden with the other patient data.
    cancel_reason: str | None
    patient_data_expires_at: ZonedTime | None


class RedactedAssignment(AssignmentBase):
    """An assignment whose patient data has expired."""

    visibility: Literal["redacted"] = "redacted"
