from datetime import datetime
from uuid import UUID

from tenderway.core.schemas import Email, RequestSchema, ResponseSchema
from tenderway.models.enums import ProviderService


class InvitationInput(RequestSchema):
    email: Email


class DocumentOutput(ResponseSchema):
    id: UUID
    file_name: str
    content_type: str
    size_bytes: int
    created_at: datetime


class InvitationSummary(ResponseSchema):
    """`id` is the invitee's account. `submitted_at` is set once the form awaits approval."""

    id: UUID
    email: str
    company_name: str | None
    contact_name: str | None
    phone: str | None
    service_types: list[ProviderService]
    languages: list[str]
    created_at: datetime
    expires_at: datetime
    submitted_at: datetime | None


class InvitationDetail(InvitationSummary):
    client_company_name: str
    documents: list[DocumentOutput]
