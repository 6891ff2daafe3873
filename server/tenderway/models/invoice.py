from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, SQLModel

from tenderway.models.base import UuidTable, define_enum_type
from tenderway.models.enums import InvoiceStatus


class Invoice(UuidTable, table=True):
    __tablename__ = "invoices"
    __table_args__ = (
        UniqueConstraint("client_company_id", "number"),
        Index(None, "provider_id", "submitted_at", "id"),
        Index(None, "client_company_id", "submitted_at", "id"),
        Index(None, "client_company_id", "status", "submitted_at", "id"),
    )

    number: str
    appointment_id: UUID = Field(foreign_key="appointments.id", unique=True)
    provider_id: UUID = Field(foreign_key="providers.id")
    client_company_id: UUID = Field(foreign_key="client_companies.id")
    lines: list[dict[str, str | int]] = Field(sa_type=JSONB)
    total_cents: int
    status: InvoiceStatus = Field(
        default=InvoiceStatus.SUBMITTED, sa_type=define_enum_type(InvoiceStatus)
    )
    submitted_at: datetime
    decided_at: datetime | None = None
    dispute_reason: str | None = None


class InvoiceCounter(SQLModel, table=True):
    """A row, unlike a sequence, rolls back with its transaction, so numbers have no gaps."""

    __tablename__ = "invoice_counters"

    client_company_id: UUID = Field(foreign_key="client_companies.id", primary_key=True)
    year: int = Field(primary_key=True)
    last_number: int
