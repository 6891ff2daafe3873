"""Commands on an appointment. Each returns the appointment as staff see it."""

from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, Query
from fastapi.concurrency import run_in_threadpool

from tenderway.api.callers import StaffCaller
from tenderway.appointments import eligibility, service
from tenderway.appointments.schemas import (
    AppointmentCreate,
    AppointmentUpdate,
    AwardInput,
    EligibilityOutput,
    ReplaceProviderInput,
    RescheduleInput,
)
from tenderway.board.appointment_detail import get_appointment_detail
from tenderway.board.schemas import StaffAppointment
from tenderway.core.schemas import LanguageCode, ReasonInput
from tenderway.models.enums import ServiceType
from tenderway.workflows import award, cancellation

router = APIRouter(tags=["staff: appointments"])


@router.get("/staff/eligibility")
async def count_eligible_providers(
    caller: StaffCaller,
    service_type: Annotated[ServiceType, Query(alias="serviceType")],
    language_code: Annotated[LanguageCode | None, Query(alias="languageCode")] = None,
) -> EligibilityOutput:
    return await caller.run(eligibility.count_eligible_providers, service_type, language_code)


@router.post("/staff/appointments", status_code=201)
async def create_appointment(caller: StaffCaller, body: AppointmentCreate) -> StaffAppointment:
    route = await run_in_threadpool(service.plan_route, caller.context.runtime.route_provider, body)
    return await caller.run_command(
        get_appointment_detail, service.create_appointment, body.id or uuid4(), body, route
    )


@router.patch("/staff/appointments/{id}")
async def edit_appointment(
    caller: StaffCaller, id: UUID, body: AppointmentUpdate
) -> StaffAppointment:
    return await caller.run_command(get_appointment_detail, service.edit_appointment, id, body)


@router.post("/staff/appointments/{id}/award")
async def award_bid(caller: StaffCaller, id: UUID, body: AwardInput) -> StaffAppointment:
    return await caller.run_command(get_appointment_detail, award.award_bid, id, body)


@router.post("/staff/appointments/{id}/cancel")
async def cancel_appointment(caller: StaffCaller, id: UUID, body: ReasonInput) -> StaffAppointment:
    return await caller.run_command(
        get_appointment_detail, cancellation.cancel_appointment, id, body.reason
    )


@router.post("/staff/appointments/{id}/reschedule", status_code=201)
async def reschedule_appointment(
    caller: StaffCaller, id: UUID, body: RescheduleInput
) -> StaffAppointment:
    """Cancels the appointment and returns its linked replacement."""
    return await caller.run_command(
        get_appointment_detail, cancellation.reschedule_appointment, id, body
    )


@router.post("/staff/appointments/{id}/replace-provider", status_code=201)
async def replace_provider(
    caller: StaffCaller, id: UUID, body: ReplaceProviderInput
) -> StaffAppointment:
    """Cancels the appointment and returns a linked one that is offered to the other providers."""
    return await caller.run_command(get_appointment_detail, cancellation.replace_provider, id, body)


@router.post("/staff/appointments/{id}/patient-call")
async def record_patient_call(caller: StaffCaller, id: UUID) -> StaffAppointment:
    """Records that staff read the undelivered notice to the patient."""
    return await caller.run_command(get_appointment_detail, service.record_patient_call, id)
