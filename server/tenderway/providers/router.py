from fastapi import APIRouter

from tenderway.api.callers import ProviderCaller
from tenderway.core.pagination import Page, PageQuery
from tenderway.providers import deletion_requests, devices, service
from tenderway.providers.schemas import (
    DeletionRequestOutput,
    DeviceOutput,
    DeviceUpdate,
    ProviderProfile,
)

router = APIRouter(tags=["profile"])


@router.get("/me")
async def get_profile(caller: ProviderCaller) -> ProviderProfile:
    return await caller.run(service.get_profile)


@router.get("/devices/me")
async def get_device(caller: ProviderCaller) -> DeviceOutput:
    return await caller.run(devices.get_device)


@router.patch("/devices/me")
async def update_device(caller: ProviderCaller, body: DeviceUpdate) -> DeviceOutput:
    return await caller.run(devices.update_device, body)


@router.get("/deletion-requests")
async def list_own_deletion_requests(
    caller: ProviderCaller, page: PageQuery
) -> Page[DeletionRequestOutput]:
    return await caller.run(deletion_requests.list_own_requests, page)


@router.post("/deletion-requests", status_code=201)
async def request_deletion(caller: ProviderCaller) -> DeletionRequestOutput:
    return await caller.run(deletion_requests.request_deletion)
