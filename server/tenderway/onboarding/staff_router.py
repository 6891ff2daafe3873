from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import FileResponse

from tenderway.api.callers import StaffCaller
from tenderway.board.provider_detail import get_provider_detail
from tenderway.board.schemas import StaffProviderDetail
from tenderway.core.pagination import Page, PageQuery
from tenderway.onboarding import documents, service
from tenderway.onboarding.schemas import InvitationDetail, InvitationInput, InvitationSummary
from tenderway.workflows.provider_status import approve_provider

router = APIRouter(tags=["staff: onboarding"])


@router.get("/staff/invitations")
async def list_invitations(caller: StaffCaller, page: PageQuery) -> Page[InvitationSummary]:
    return await caller.run(service.list_invitations, page)


@router.post("/staff/invitations", status_code=201)
async def invite_provider(caller: StaffCaller, body: InvitationInput) -> InvitationDetail:
    return await caller.run(service.invite_provider, body.email)


@router.get("/staff/invitations/{id}")
async def get_invitation(caller: StaffCaller, id: UUID) -> InvitationDetail:
    return await caller.run(service.get_invitation, id)


@router.delete("/staff/invitations/{id}", status_code=204)
async def revoke_invitation(caller: StaffCaller, id: UUID) -> None:
    await caller.run(service.revoke_invitation, id)


@router.post("/staff/invitations/{id}/resend")
async def resend_invitation(caller: StaffCaller, id: UUID) -> InvitationDetail:
    return await caller.run(service.resend_invitation, id)


@router.post("/staff/invitations/{id}/approve")
async def approve_invitation(caller: StaffCaller, id: UUID) -> StaffProviderDetail:
    return await caller.run_command(get_provider_detail, approve_provider, id)


@router.get("/staff/documents/{id}", response_class=FileResponse)
async def download_document(caller: StaffCaller, id: UUID) -> FileResponse:
    document = await caller.run(documents.get_company_document, id)
    return FileResponse(
        documents.get_document_path(caller.context.runtime.settings, document.id),
        media_type=document.content_type,
        filename=document.file_name,
    )
