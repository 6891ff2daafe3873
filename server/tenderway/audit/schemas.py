from datetime import datetime
from uuid import UUID

from tenderway.core.schemas import ResponseSchema
from tenderway.models.enums import AuditAction, AuditSubjectType


class AuditEntryOutput(ResponseSchema):
    id: UUID
    staff_name: str
    action: AuditAction
    subject_type: AuditSubjectType
    subject_id: UUID
    subject_label: str
    reason: str | None
    created_at: datetime
