from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, text
from sqlmodel import Field, SQLModel

from tenderway.models.base import UuidTable, define_enum_type
from tenderway.models.enums import NotificationType, PatientNoticeKind, PatientNoticeStatus


class Notification(SQLModel, table=True):
    """An inbox item. Recipients of one event share its `id`, so one broadcast serves them all."""

    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "provider_id", "created_at", "id"),
        Index("ix_notifications_unread", "provider_id", postgresql_where=text("read_at IS NULL")),
    )

    id: UUID = Field(primary_key=True)
    provider_id: UUID = Field(foreign_key="providers.id", primary_key=True)
    type: NotificationType = Field(sa_type=define_enum_type(NotificationType))
    appointment_id: UUID = Field(foreign_key="appointments.id")
    invoice_id: UUID | None = Field(default=None, foreign_key="invoices.id")
    created_at: datetime = Field(index=True)
    read_at: datetime | None = None


class OfferDigestState(SQLModel, table=True):
    """Offers sent up to `checked_through` have been considered for a digest e-mail."""

    __tablename__ = "offer_digest_states"

    provider_id: UUID = Field(foreign_key="providers.id", primary_key=True)
    checked_through: datetime
    next_email_allowed_at: datetime


class OutboxEmail(UuidTable, table=True):
    """An unsent e-mail. Sending deletes the row, because `body` can hold a temporary password."""

    __tablename__ = "outbox_emails"

    recipient: str
    subject: str
    body: str
    attempt_count: int = 0
    next_attempt_at: datetime = Field(index=True)


class PatientNotice(UuidTable, table=True):
    __tablename__ = "patient_notices"

    appointment_id: UUID = Field(foreign_key="appointments.id", index=True)
    kind: PatientNoticeKind = Field(sa_type=define_enum_type(PatientNoticeKind))
    status: PatientNoticeStatus = Field(sa_type=define_enum_type(PatientNoticeStatus), index=True)
    text: str
    outbox_email_id: UUID | None = Field(default=None, index=True)
    created_at: datetime
    delivered_at: datetime | None = None
