from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Column, Index, Text, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field

from tenderway.models.base import UuidTable, define_enum_type
from tenderway.models.enums import DeletionStatus, DevicePlatform, ProviderService, ProviderStatus


class Provider(UuidTable, table=True):
    """Erasure clears `auth_subject` and the contact details; invoices keep `company_name`."""

    __tablename__ = "providers"
    __table_args__ = (Index(None, "client_company_id", "company_name", "id"),)

    client_company_id: UUID = Field(foreign_key="client_companies.id")
    auth_subject: UUID | None = Field(foreign_key="accounts.id", unique=True)
    company_name: str
    contact_name: str
    phone: str
    service_types: list[ProviderService] = Field(
        sa_column=Column(ARRAY(define_enum_type(ProviderService)), nullable=False)
    )
    languages: list[str] = Field(sa_column=Column(ARRAY(Text), nullable=False))
    status: ProviderStatus = Field(
        default=ProviderStatus.ACTIVE, sa_type=define_enum_type(ProviderStatus)
    )
    created_at: datetime
    erased_at: datetime | None = None


class Device(UuidTable, table=True):
    """One per sign-in. It outlives its login session so that the next one inherits `prefs`."""

    __tablename__ = "devices"
    __table_args__ = (Index(None, "provider_id", "updated_at"),)

    provider_id: UUID = Field(foreign_key="providers.id")
    login_session_id: UUID | None = Field(
        foreign_key="login_sessions.id", ondelete="SET NULL", unique=True
    )
    push_handle: str | None = None
    platform: DevicePlatform | None = Field(default=None, sa_type=define_enum_type(DevicePlatform))
    prefs: dict[str, bool | str] = Field(sa_type=JSONB)
    updated_at: datetime


class DeletionRequest(UuidTable, table=True):
    __tablename__ = "deletion_requests"
    __table_args__ = (
        Index(
            "uq_deletion_requests_pending",
            "provider_id",
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
    )

    provider_id: UUID = Field(foreign_key="providers.id")
    status: DeletionStatus = Field(
        default=DeletionStatus.PENDING, sa_type=define_enum_type(DeletionStatus)
    )
    created_at: datetime
    completed_at: datetime | None = None
