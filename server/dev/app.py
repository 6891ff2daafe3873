"""The production app with stand-ins handed in, plus the /dev routes."""

import logging
from datetime import timedelta
from random import Random

from fastapi import APIRouter, FastAPI
from pydantic import Field

from dev.reset import reset_state
from dev.runtime import DevDependencies, create_dev_dependencies
from dev.seed.drafts import Draft, build_appointment
from dev.seed.locations import CLINICS, PATIENTS
from dev.stand_ins import RecordedEmail
from tenderway.appointments.schemas import AppointmentCreate
from tenderway.core.log_format import configure_logging
from tenderway.core.pagination import Page
from tenderway.core.schemas import LanguageCode, RequestSchema, ResponseSchema
from tenderway.jobs import run_all_jobs
from tenderway.main import create_app
from tenderway.models.enums import Mobility, ServiceType
from tenderway.runtime import Runtime

# Each reset restarts the sequence of drafts, which keeps the browser tests reproducible.
DRAFT_SEED = 6


class ClockAdvance(RequestSchema):
    advance_seconds: float = Field(ge=0, le=timedelta(days=400).total_seconds())


class ClockState(ResponseSchema):
    offset_seconds: float


class ResetInput(RequestSchema):
    seed: bool = True


class DraftInput(RequestSchema):
    service_type: ServiceType = ServiceType.TRANSPORT
    mobility: Mobility = Mobility.AMBULATORY
    language_code: LanguageCode = "es"
    round_trip: bool = False
    pickup_in_minutes: float = 180
    deadline_in_minutes: float | None = None


def create_dev_router(dependencies: DevDependencies, runtime: Runtime) -> APIRouter:
    router = APIRouter(prefix="/dev")
    draft_random = Random(DRAFT_SEED)

    @router.get("/clock")
    def get_clock() -> ClockState:
        return ClockState(offset_seconds=dependencies.clock.get_offset_s())

    @router.post("/clock")
    def advance_clock(body: ClockAdvance) -> ClockState:
        dependencies.clock.advance(body.advance_seconds)
        return get_clock()

    @router.get("/emails")
    def list_emails() -> Page[RecordedEmail]:
        return Page(items=dependencies.mail_sender.list_emails())

    @router.post("/jobs", status_code=204)
    def run_jobs() -> None:
        run_all_jobs(runtime)

    @router.post("/reset", status_code=204)
    def reset_server(body: ResetInput) -> None:
        draft_random.seed(DRAFT_SEED)
        reset_state(dependencies, runtime, should_seed=body.seed)

    @router.post("/appointment-drafts")
    def draft_appointment(body: DraftInput) -> AppointmentCreate:
        now = dependencies.clock.get_time()
        draft = Draft(
            draft_random.choice(list(PATIENTS)),
            draft_random.choice(list(CLINICS)),
            now + timedelta(minutes=body.pickup_in_minutes),
            **body.model_dump(exclude={"pickup_in_minutes", "deadline_in_minutes"}),
        )
        deadline_in_minutes = body.deadline_in_minutes or body.pickup_in_minutes / 2
        return build_appointment(draft, now + timedelta(minutes=deadline_in_minutes))

    return router


def create_dev_app() -> FastAPI:
    configure_logging(logging.WARNING)
    dependencies = create_dev_dependencies()
    app = create_app(dependencies)
    app.include_router(create_dev_router(dependencies, app.state.context.runtime))
    return app
