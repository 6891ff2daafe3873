from datetime import datetime
from uuid import UUID

from sqlalchemy import ARRAY, Column, Text
from sqlmodel import Field, SQLModel

from tenderway.models.base import UuidTable, define_enum_type
from tenderway.models.enums import ProviderService


class Invitation(SQLModel, table=True):
    """An invitee's onboarding form. Approval turns it into a Provider and deletes it."""

    __tablename__ = "invitations"

    account_id: UUID = Field(foreign_key="accounts.id", ondelete="CASCADE", primary_key=True)
    token_digest: str = Field(unique=True)
    expires_at: datetime
    company_name: str | None = None
    contact_name: str | None = None
    phone: str | None = None
    service_types: list[ProviderService] = Field(
        default_factory=list,
        sa_column=Column(ARRAY(define_enum_type(ProviderService)), nullable=False),
    )
    languages: list[str] = Field(
        default_factory=list, sa_column=Column(ARRAY(Text), nullable=False)
    )
    submitted_at: datetime | None = None


class CredentialDocument(UuidTable, table=True):
    """The file itself is stored in the upload directory under the row's `id`."""

    __tablename__ = "credential_documents"

    account_id: UUID = Field(foreign_key="accounts.id", index=True)
    file_name: str
    content_type: str
    size_bytes: int
    created_at: datetime
