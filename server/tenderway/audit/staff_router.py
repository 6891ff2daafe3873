from fastapi import APIRouter

from tenderway.api.callers import StaffCaller
from tenderway.audit import service
from tenderway.audit.schemas import AuditEntryOutput
from tenderway.core.pagination import Page, PageQuery
from tenderway.models.enums import AuditAction

router = APIRouter(tags=["staff: audit"])


@router.get("/staff/audit-entries")
async def list_audit_entries(
    caller: StaffCaller, page: PageQuery, action: AuditAction | None = None
) -> Page[AuditEntryOutput]:
    return await caller.run(service.list_entries, action, page)
