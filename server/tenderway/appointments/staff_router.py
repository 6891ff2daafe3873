"""Commands on an appointment. Each commits, then returns the appointment as staff see it."""

from typing import Annotated
from uuid import UUID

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
    appointment_id = await caller.run(service.create_appointment, body, route)
    return await caller.run(get_appointment_detail, appointment_id)


@router.patch("/staff/appointments/{id}")
async def edit_appointment(
    caller: StaffCaller, id: UUID, body: AppointmentUpdate
) -> StaffAppointment:
    await caller.run(service.edit_appointment, id, body)
    return await caller.run(get_appointment_detail, id)


@router.post("/staff/appointments/{id}/award")
async def award_bid(caller: StaffCaller, id: UUID, body: AwardInput) -> StaffAppointment:
    await caller.run(award.award_bid, id, body)
    return await caller.run(get_appointment_detail, id)


@router.post("/staff/appointments/{id}/cancel")
async def cancel_appointment(caller: StaffCaller, id: UUID, body: ReasonInput) -> StaffAppointment:
    await caller.run(cancellation.cancel_appointment, id, body.reason)
    return await caller.run(get_appointment_detail, id)


@router.post("/staff/appointments/{id}/reschedule", status_code=201)
async def reschedule_appointment(
    caller: StaffCaller, id: UUID, body: RescheduleInput
) -> StaffAppointment:
    """Cancels the appointment and returns its linked replacement."""
    replacement_id = await caller.run(cancellation.reschedule_appointment, id, body)
    return await caller.run(get_appointment_detail, replacement_id)


@router.post("/staff/appointments/{id}/replace-provider", status_code=201)
async def replace_provider(
    caller: StaffCaller, id: UUID, body: ReplaceProviderInput
) -> StaffAppointment:
    """Cancels the appointment and returns a linked one that is offered to the other providers."""
    replacement_id = await caller.run(cancellation.replace_provider, id, body)
    return await caller.run(get_appointment_detail, replacement_id)


@router.post("/staff/appointments/{id}/patient-call")
async def record_patient_call(caller: StaffCaller, id: UUID) -> StaffAppointment:
    """Records that staff read the undelivered notice to the patient."""
    await caller.run(service.record_patient_call, id)
    return await caller.run(get_appointment_detail, id)
