from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from tenderway.core.errors import InvalidFieldError
from tenderway.core.schemas import (
    BlankAsNone,
    Email,
    LanguageCode,
    Latitude,
    Longitude,
    Name,
    Phone,
    ReasonInput,
    RequestSchema,
    ResponseSchema,
    Timestamp,
    limit_line,
    limit_text,
)
from tenderway.core.time_zones import TimeZoneName, ZonedSchema, ZonedTime
from tenderway.locations.schemas import Address
from tenderway.models.enums import Mobility, ServiceType

DESTINATION_FIELDS = {
    "dest_address": "destAddress",
    "dest_area": "destArea",
    "dest_lat": "destLat",
    "dest_lng": "destLng",
}


class EditableFields(RequestSchema):
    """The fields that staff can still edit after the offer is sent."""

    return_pickup_at: Timestamp | None = None
    driver_instructions: Annotated[Annotated[str, limit_text(1000)] | None, BlankAsNone] = None
    claim_number: Annotated[Annotated[str, limit_line(60)] | None, BlankAsNone] = None
    patient_email: Annotated[Email | None, BlankAsNone] = None
    patient_phone: Annotated[Phone | None, BlankAsNone] = None
    patient_language: LanguageCode | None = None


class AppointmentCreate(EditableFields):
    """A client-generated `id` makes the request repeatable.

    An interpreting-only appointment has one location, so it ignores the destination fields.
    """

    id: UUID | None = None
    service_type: ServiceType
    language_code: LanguageCode | None = None
    session_duration_min: int | None = Field(default=None, ge=5, le=720)
    mobility: Mobility = Mobility.AMBULATORY
    time_zone: TimeZoneName
    scheduled_pickup_at: Timestamp
    bid_deadline: Timestamp
    round_trip: bool = False
    pickup_address: Address
    pickup_area: Name
    pickup_lat: Latitude
    pickup_lng: Longitude
    dest_address: Address | None = None
    dest_area: Name | None = None
    dest_lat: Latitude | None = None
    dest_lng: Longitude | None = None
    est_distance_km: float | None = Field(default=None, ge=0, le=5000)
    est_duration_min: int | None = Field(default=None, ge=0, le=2880)
    patient_first_name: Annotated[str, limit_line(60)]
    patient_last_initial: Annotated[str, limit_line(1)]

    @model_validator(mode="after")
    def check_fields_of_service_type(self) -> Self:
        message = f"is required when serviceType is {self.service_type}"
        if self.service_type != ServiceType.TRANSPORT:
            if self.language_code is None:
                raise InvalidFieldError("languageCode", message)
            if self.session_duration_min is None:
                raise InvalidFieldError("sessionDurationMin", message)
        if self.service_type != ServiceType.INTERPRETING:
            for field_name, json_name in DESTINATION_FIELDS.items():
                if getattr(self, field_name) is None:
                    raise InvalidFieldError(json_name, message)
        return self


class AppointmentUpdate(EditableFields, ReasonInput):
    """Omitted fields keep their values, and null clears one."""


class AwardInput(RequestSchema):
    bid_id: UUID
    amount_cents: int


class RescheduleInput(ReasonInput):
    bid_deadline: Timestamp
    scheduled_pickup_at: Timestamp
    return_pickup_at: Timestamp | None = None


class ReplaceProviderInput(ReasonInput):
    """A new `scheduled_pickup_at` is needed when the provider has already missed the pickup."""

    bid_deadline: Timestamp
    scheduled_pickup_at: Timestamp | None = None


class EligibilityOutput(ResponseSchema):
    provider_count: int


class AppointmentFacts(ZonedSchema):
    """What every provider who received the offer may see, at any time."""

    service_type: ServiceType
    language_code: str | None
    session_duration_min: int | None
    mobility: Mobility
    round_trip: bool
    return_pickup_at: ZonedTime | None
    pickup_area: str
    dest_area: str
    est_distance_km: float
    est_duration_min: int
    is_route_estimated: bool


class Itinerary(ResponseSchema):
    """Exact locations. `route_polyline` is an encoded polyline with 5 decimal places."""

    pickup_address: str
    pickup_lat: float
    pickup_lng: float
    dest_address: str
    dest_lat: float
    dest_lng: float
    route_polyline: str


class PatientName(ResponseSchema):
    patient_first_name: str
    patient_last_initial: str
