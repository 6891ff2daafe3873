from dataclasses import dataclass
from datetime import date
from enum import StrEnum, auto
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import model_validator

from tenderway.appointments.schemas import PatientName
from tenderway.core.errors import InvalidFieldError
from tenderway.core.schemas import (
    BlankAsNone,
    Reason,
    RequestSchema,
    ResponseSchema,
)
from tenderway.core.time_zones import ZonedSchema, ZonedTime
from tenderway.models.enums import InvoiceStatus, ServiceType


class InvoiceLineKind(StrEnum):
    SERVICE = auto()
    WAITING = auto()
    NO_SHOW = auto()


class InvoiceLine(ResponseSchema):
    kind: InvoiceLineKind
    label: str
    qty: int
    unit_cents: int


class InvoiceSummary(ZonedSchema):
    id: UUID
    number: str
    appointment_id: UUID
    service_type: ServiceType
    lines: list[InvoiceLine]
    total_cents: int
    status: InvoiceStatus
    submitted_at: ZonedTime
    decided_at: ZonedTime | None
    dispute_reason: str | None


class InvoiceDetail(InvoiceSummary):
    """Waiting runs from `waiting_started_at` to boarding or to the no-show report."""

    client_company_name: str
    bid_amount_cents: int
    waiting_started_at: ZonedTime
    waiting_ended_at: ZonedTime


class StaffInvoice(InvoiceSummary, PatientName):
    provider_id: UUID
    provider_company_name: str
    claim_number: str | None


class InvoiceTotals(ResponseSchema):
    submitted_cents: int
    accepted_cents: int
    disputed_cents: int


class InvoiceDecision(RequestSchema):
    status: Literal[InvoiceStatus.ACCEPTED, InvoiceStatus.DISPUTED]
    reason: Annotated[Reason | None, BlankAsNone] = None

    @model_validator(mode="after")
    def check_dispute_reason(self) -> Self:
        if self.status == InvoiceStatus.DISPUTED and self.reason is None:
            raise InvalidFieldError("reason", "is required when status is disputed")
        return self


@dataclass(frozen=True)
class InvoiceFilter:
    """`first_day` and `last_day` bound the submission date in the company's time zone."""

    query: str
    status: InvoiceStatus | None
    provider_id: UUID | None
    first_day: date | None
    last_day: date | None
