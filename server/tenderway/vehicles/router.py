from uuid import UUID

from fastapi import APIRouter

from tenderway.api.callers import ProviderCaller
from tenderway.core.pagination import Page, PageQuery
from tenderway.providers.schemas import Commitment
from tenderway.vehicles import service
from tenderway.vehicles.schemas import VehicleCreate, VehicleInput, VehicleOutput

router = APIRouter(tags=["vehicles"])


@router.get("/vehicles")
async def list_vehicles(caller: ProviderCaller, page: PageQuery) -> Page[VehicleOutput]:
    return await caller.run(service.list_vehicles, page)


@router.post("/vehicles", status_code=201)
async def create_vehicle(caller: ProviderCaller, body: VehicleCreate) -> VehicleOutput:
    return await caller.run(service.create_vehicle, body)


@router.get("/vehicles/{id}")
async def get_vehicle(caller: ProviderCaller, id: UUID) -> VehicleOutput:
    return await caller.run(service.get_vehicle, id)


@router.put("/vehicles/{id}")
async def update_vehicle(caller: ProviderCaller, id: UUID, body: VehicleInput) -> VehicleOutput:
    return await caller.run(service.update_vehicle, id, body)


@router.delete("/vehicles/{id}", status_code=204)
async def delete_vehicle(caller: ProviderCaller, id: UUID) -> None:
    await caller.run(service.delete_vehicle, id)


@router.get("/vehicles/{id}/commitments")
async def list_vehicle_commitments(caller: ProviderCaller, id: UUID) -> Page[Commitment]:
    """Lists the live bids and unfinished assignments that cause a `vehicle_in_use` refusal."""
    return await caller.run(service.list_vehicle_commitments, id)
