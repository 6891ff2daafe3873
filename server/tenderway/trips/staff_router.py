from uuid import UUID

from fastapi import APIRouter

from tenderway.api.callers import StaffCaller
from tenderway.board.appointment_detail import get_appointment_detail
from tenderway.board.schemas import StaffAppointment
from tenderway.core.pagination import Page
from tenderway.core.schemas import Timestamp
from tenderway.trips import points, steps, vehicle_changes
from tenderway.trips.schemas import StaffStepInput, StaffVehicleChange, TrackPointOutput

router = APIRouter(tags=["staff: trips"])


@router.get("/staff/appointments/{id}/track-points")
async def list_track_points(
    caller: StaffCaller, id: UUID, after: Timestamp | None = None
) -> Page[TrackPointOutput]:
    """Lists points recorded later than `after`. `nextCursor` is the next request's `after`."""
    return await caller.run(points.list_track_points, id, after)


@router.post("/staff/appointments/{id}/events")
async def record_step_as_staff(
    caller: StaffCaller, id: UUID, body: StaffStepInput
) -> StaffAppointment:
    return await caller.run_command(get_appointment_detail, steps.record_step_as_staff, id, body)


@router.post("/staff/appointments/{id}/vehicle")
async def change_vehicle_as_staff(
    caller: StaffCaller, id: UUID, body: StaffVehicleChange
) -> StaffAppointment:
    return await caller.run_command(
        get_appointment_detail, vehicle_changes.change_vehicle_as_staff, id, body
    )


@router.post("/staff/appointments/{id}/late-steps-review")
async def review_late_steps(caller: StaffCaller, id: UUID) -> StaffAppointment:
    """Clears the `steps_after_cancellation` attention reason."""
    return await caller.run_command(get_appointment_detail, steps.review_late_steps, id)
