"""Assignments. `id` is the appointment's."""

from uuid import UUID

from fastapi import APIRouter

from tenderway.api.callers import ProviderCaller
from tenderway.core.pagination import Page, PageQuery
from tenderway.trips import assignments, points, steps, vehicle_changes
from tenderway.trips.assignments import Assignment
from tenderway.trips.schemas import (
    AssignmentSegment,
    PointBatch,
    PointBatchResult,
    StepInput,
    StepResult,
    VehicleChange,
)

router = APIRouter(tags=["assignments"])


@router.post("/assignments/{id}/points")
async def upload_points(caller: ProviderCaller, id: UUID, body: PointBatch) -> PointBatchResult:
    return await caller.run(points.store_points, id, body.points)


@router.post("/assignments/{id}/events")
async def record_step(caller: ProviderCaller, id: UUID, body: StepInput) -> StepResult:
    return await caller.run(steps.record_step, id, body)


@router.get("/assignments")
async def list_assignments(
    caller: ProviderCaller, page: PageQuery, segment: AssignmentSegment | None = None
) -> Page[Assignment]:
    return await caller.run(assignments.list_assignments, segment, page)


@router.get("/assignments/{id}")
async def open_assignment(caller: ProviderCaller, id: UUID) -> Assignment:
    return await caller.run(assignments.open_assignment, id)


@router.patch("/assignments/{id}")
async def change_own_vehicle(caller: ProviderCaller, id: UUID, body: VehicleChange) -> Assignment:
    return await caller.run(vehicle_changes.change_own_vehicle, id, body.vehicle_id)
