from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import ConfigDict, Field

from tenderway.core.pagination import MAX_PAGE_SIZE
from tenderway.core.schemas import RequestSchema, ResponseSchema
from tenderway.core.time_zones import ZonedSchema, ZonedTime
from tenderway.models.enums import (
    NotificationType,
    PatientNoticeKind,
    PatientNoticeStatus,
    ServiceType,
)

MessageLanguage = Literal["en", "es"]


class NotificationPrefs(RequestSchema):
    """Awarded and cancelled notices have no toggle. `language` selects the e-mails' language."""

    model_config = ConfigDict(json_schema_serialization_defaults_required=True)

    offers: bool = True
    bid_lost: bool = True
    reminders: bool = True
    invoices: bool = True
    language: MessageLanguage = "en"


class NotificationOutput(ZonedSchema):
    """Holds no patient name or address. The app composes the text from these fields."""

    id: UUID
    type: NotificationType
    appointment_id: UUID
    service_type: ServiceType
    est_distance_km: float
    invoice_id: UUID | None
    invoice_number: str | None
    invoice_total_cents: int | None
    created_at: ZonedTime
    read_at: datetime | None


class NotificationCreatedMessage(ResponseSchema):
    type: Literal["notification.created"] = "notification.created"
    notification: NotificationOutput


class NotificationReadInput(RequestSchema):
    """Without `ids`, every notification is marked read."""

    ids: list[UUID] | None = Field(default=None, max_length=MAX_PAGE_SIZE)


class NotificationCounts(ResponseSchema):
    """Counting stops at 100."""

    unread_count: int


class PatientNoticeOutput(ResponseSchema):
    id: UUID
    kind: PatientNoticeKind
    status: PatientNoticeStatus
    text: str
    created_at: datetime
    delivered_at: datetime | None
