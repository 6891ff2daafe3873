"""The invitee's onboarding page. Its Bearer token is the one in the e-mailed link."""

from uuid import UUID

from fastapi import APIRouter, UploadFile

from tenderway.api.callers import InviteeCaller
from tenderway.core import rules
from tenderway.onboarding import documents, service
from tenderway.onboarding.schemas import DocumentOutput, InvitationDetail
from tenderway.providers.schemas import ProviderInput

router = APIRouter(tags=["onboarding"])

MULTIPART_OVERHEAD_BYTES = 4096


@router.get("/onboarding")
async def get_onboarding(caller: InviteeCaller) -> InvitationDetail:
    return await caller.run(service.describe_invitation)


@router.put("/onboarding")
async def submit_onboarding(caller: InviteeCaller, body: ProviderInput) -> InvitationDetail:
    return await caller.run(service.submit_onboarding, body)


@router.post(
    "/onboarding/documents",
    status_code=201,
    max_body_size=rules.DOCUMENT_MAX_BYTES + MULTIPART_OVERHEAD_BYTES,
)
async def upload_document(caller: InviteeCaller, file: UploadFile) -> DocumentOutput:
    return await caller.run(documents.add_document, file.filename or "", await file.read())


@router.delete("/onboarding/documents/{id}", status_code=204)
async def remove_document(caller: InviteeCaller, id: UUID) -> None:
    await caller.run(documents.remove_document, id)
