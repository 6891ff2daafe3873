from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from tenderway.api.callers import StaffCaller
from tenderway.board import service
from tenderway.board.appointment_detail import get_appointment_detail
from tenderway.board.schemas import (
    AttentionReason,
    BoardAppointment,
    BoardCounts,
    BoardFilter,
    StaffAppointment,
)
from tenderway.core.pagination import Page, PageQuery
from tenderway.core.schemas import CalendarDate, SearchText
from tenderway.models.enums import AppointmentStatus, ServiceType

router = APIRouter(tags=["staff: board"])

DayQuery = Annotated[CalendarDate | None, Query(alias="date")]


async def read_board_filter(
    q: SearchText = "",
    day: DayQuery = None,
    statuses: Annotated[list[AppointmentStatus] | None, Query(alias="status")] = None,
    service_type: Annotated[ServiceType | None, Query(alias="serviceType")] = None,
    provider_id: Annotated[UUID | None, Query(alias="providerId")] = None,
    needs_attention: Annotated[bool, Query(alias="needsAttention")] = False,
    attention_reason: Annotated[AttentionReason | None, Query(alias="attentionReason")] = None,
) -> BoardFilter:
    return BoardFilter(
        q, day, statuses, service_type, provider_id, needs_attention, attention_reason
    )


@router.get("/staff/appointments")
async def list_appointments(
    caller: StaffCaller,
    board_filter: Annotated[BoardFilter, Depends(read_board_filter)],
    page: PageQuery,
) -> Page[BoardAppointment]:
    return await caller.run(service.list_appointments, board_filter, page)


@router.get("/staff/appointment-counts")
async def count_appointments(caller: StaffCaller, day: DayQuery = None) -> BoardCounts:
    return await caller.run(service.count_appointments, day)


@router.get("/staff/appointments/{id}")
async def get_appointment(caller: StaffCaller, id: UUID) -> StaffAppointment:
    return await caller.run(get_appointment_detail, id)
