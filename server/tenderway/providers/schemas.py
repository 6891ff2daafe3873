from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from tenderway.accounts.schemas import CompanyOutput
from tenderway.core.errors import InvalidFieldError
from tenderway.core.schemas import (
    LanguageCode,
    Name,
    Phone,
    RequestSchema,
    ResponseSchema,
    limit_line,
)
from tenderway.core.time_zones import ZonedSchema
from tenderway.models.enums import (
    DeletionStatus,
    DevicePlatform,
    Mobility,
    ProviderService,
    ProviderStatus,
    ServiceType,
)
from tenderway.notifications.schemas import MessageLanguage, NotificationPrefs
from tenderway.system.schemas import Rules


class ProviderInput(RequestSchema):
    company_name: Name
    contact_name: Name
    phone: Phone
    service_types: list[ProviderService] = Field(min_length=1, max_length=len(ProviderService))
    languages: list[LanguageCode] = Field(max_length=30)

    @model_validator(mode="after")
    def check_interpreter_languages(self) -> Self:
        if ProviderService.INTERPRETING in self.service_types and not self.languages:
            raise InvalidFieldError("languages", "must not be empty with the interpreting service")
        return self


class ProviderOutput(ResponseSchema):
    id: UUID
    company_name: str
    contact_name: str
    phone: str
    service_types: list[ProviderService]
    languages: list[str]
    status: ProviderStatus
    created_at: datetime


class ProviderProfile(ProviderOutput):
    email: str
    client_company: CompanyOutput
    rules: Rules


class StaffProviderSummary(ProviderOutput):
    email: str | None
    erased_at: datetime | None
    # Arrivals among the provider's latest 20, and those within the on-time tolerance.
    arrival_count: int
    on_time_count: int


class Commitment(ZonedSchema):
    """A live bid or an unfinished assignment."""

    kind: Literal["bid", "assignment"]
    appointment_id: UUID
    service_type: ServiceType
    mobility: Mobility
    pickup_area: str
    dest_area: str
    vehicle_id: UUID | None


class Overlap(Commitment):
    """A commitment at the same time. It conflicts by interpreter, or with a bid on its vehicle."""

    needs_same_interpreter: bool


class NotificationPrefsUpdate(RequestSchema):
    offers: bool | None = None
    bid_lost: bool | None = None
    reminders: bool | None = None
    invoices: bool | None = None
    language: MessageLanguage | None = None


class DeviceUpdate(RequestSchema):
    """Omitted fields keep their values, also inside `prefs`."""

    push_handle: Annotated[str, limit_line(500)] | None = None
    platform: DevicePlatform | None = None
    prefs: NotificationPrefsUpdate | None = None


class DeviceOutput(ResponseSchema):
    id: UUID
    push_handle: str | None
    platform: DevicePlatform | None
    prefs: NotificationPrefs


class DeletionRequestOutput(ResponseSchema):
    id: UUID
    status: DeletionStatus
    created_at: datetime
    completed_at: datetime | None


class StaffDeletionRequest(DeletionRequestOutput):
    provider_id: UUID
    company_name: str
    contact_name: str
    unfinished_assignment_count: int
