from uuid import UUID

from fastapi import APIRouter

from tenderway.api.callers import StaffCaller
from tenderway.board.provider_detail import get_provider_detail
from tenderway.board.schemas import StaffProviderDetail
from tenderway.core.pagination import Page, PageQuery
from tenderway.core.schemas import ReasonInput, SearchText
from tenderway.models.enums import DeletionStatus, ProviderStatus
from tenderway.providers import deletion_requests, directory
from tenderway.providers.schemas import ProviderInput, StaffDeletionRequest, StaffProviderSummary
from tenderway.workflows import erasure, provider_status

router = APIRouter(tags=["staff: providers"])


@router.get("/staff/providers")
async def list_providers(
    caller: StaffCaller, page: PageQuery, q: SearchText = "", status: ProviderStatus | None = None
) -> Page[StaffProviderSummary]:
    return await caller.run(directory.list_providers, q, status, page)


@router.get("/staff/providers/{id}")
async def get_provider(caller: StaffCaller, id: UUID) -> StaffProviderDetail:
    return await caller.run(get_provider_detail, id)


@router.put("/staff/providers/{id}")
async def edit_provider(caller: StaffCaller, id: UUID, body: ProviderInput) -> StaffProviderDetail:
    return await caller.run_command(get_provider_detail, provider_status.edit_provider, id, body)


@router.post("/staff/providers/{id}/suspend")
async def suspend_provider(caller: StaffCaller, id: UUID, body: ReasonInput) -> StaffProviderDetail:
    return await caller.run_command(
        get_provider_detail, provider_status.suspend_provider, id, body.reason
    )


@router.post("/staff/providers/{id}/reinstate")
async def reinstate_provider(caller: StaffCaller, id: UUID) -> StaffProviderDetail:
    return await caller.run_command(get_provider_detail, provider_status.reinstate_provider, id)


@router.get("/staff/deletion-requests")
async def list_deletion_requests(
    caller: StaffCaller, page: PageQuery, status: DeletionStatus | None = None
) -> Page[StaffDeletionRequest]:
    return await caller.run(deletion_requests.list_company_requests, status, page)


@router.post("/staff/deletion-requests/{id}/complete")
async def complete_deletion_request(caller: StaffCaller, id: UUID) -> StaffDeletionRequest:
    return await caller.run(erasure.complete_deletion_request, id)
