from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field

from tenderway.models.base import UuidTable, define_enum_type
from tenderway.models.enums import AuditAction, AuditSubjectType


class AuditEntry(UuidTable, table=True):
    """Names are copied and ids are not foreign keys, so an entry outlives what it refers to."""

    __tablename__ = "audit_entries"
    __table_args__ = (
        Index(None, "client_company_id", "created_at", "id"),
        Index(None, "client_company_id", "action", "created_at", "id"),
    )

    client_company_id: UUID = Field(foreign_key="client_companies.id")
    staff_id: UUID
    staff_name: str
    action: AuditAction = Field(sa_type=define_enum_type(AuditAction))
    subject_type: AuditSubjectType = Field(sa_type=define_enum_type(AuditSubjectType))
    subject_id: UUID = Field(index=True)
    subject_label: str
    reason: str | None = None
    created_at: datetime
