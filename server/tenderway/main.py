import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version
from pathlib import Path

from fastapi import FastAPI
from fastapi.responses import RedirectResponse

from tenderway.accounts import router as accounts
from tenderway.accounts import staff_router as staff_accounts
from tenderway.api.callers import ApiContext
from tenderway.api.error_handlers import add_error_handlers
from tenderway.api.middleware import RequestMiddleware
from tenderway.appointments import staff_router as staff_appointments
from tenderway.audit import staff_router as staff_audit
from tenderway.bids import router as bids
from tenderway.board import staff_router as staff_board
from tenderway.core.schemas import ErrorResponse
from tenderway.core.settings import WEBSITE_BASE_PATH
from tenderway.invoices import router as invoices
from tenderway.invoices import staff_router as staff_invoices
from tenderway.live import router as live
from tenderway.locations import staff_router as staff_locations
from tenderway.notifications import router as notifications
from tenderway.offers import router as offers
from tenderway.onboarding import router as onboarding
from tenderway.onboarding import staff_router as staff_onboarding
from tenderway.providers import router as providers
from tenderway.providers import staff_router as staff_providers
from tenderway.runtime import Dependencies, Runtime
from tenderway.system import router as system
from tenderway.trips import router as trips
from tenderway.trips import staff_router as staff_trips
from tenderway.vehicles import router as vehicles

MAX_BODY_BYTES = 256 * 1024

# Routes are matched in order, so the busiest come first.
ROUTER_MODULES = (
    trips,
    offers,
    bids,
    invoices,
    notifications,
    vehicles,
    providers,
    accounts,
    live,
    system,
    onboarding,
    staff_board,
    staff_appointments,
    staff_trips,
    staff_invoices,
    staff_providers,
    staff_onboarding,
    staff_locations,
    staff_accounts,
    staff_audit,
)


def create_app(dependencies: Dependencies) -> FastAPI:
    context = ApiContext(Runtime(dependencies))

    @asynccontextmanager
    async def run_hub(_app: FastAPI) -> AsyncIterator[None]:
        hub_task = asyncio.create_task(context.hub.run_forever())
        yield
        hub_task.cancel()
        await asyncio.wait([hub_task])
        context.runtime.close()

    app = FastAPI(
        title="Tenderway",
        version=version("tenderway"),
        lifespan=run_hub,
        # The interactive pages load scripts from a CDN; the OpenAPI file is in the repository.
        openapi_url=None,
        # Spans would record query strings, which can hold a patient's name.
        telemetry={"tracing": False, "metrics": False, "logs": False},
        generate_unique_id_function=lambda route: route.name,
        responses={"default": {"model": ErrorResponse, "description": "A refusal or a failure"}},
    )
    app.state.context = context
    app.add_middleware(RequestMiddleware, clock=dependencies.clock)
    add_error_handlers(app)
    for module in ROUTER_MODULES:
        app.include_router(module.router, max_body_size=MAX_BODY_BYTES)
    if dependencies.settings.website_directory:
        _serve_website(app, dependencies.settings.website_directory)
    return app


def _serve_website(app: FastAPI, website_directory: Path) -> None:
    app.frontend(WEBSITE_BASE_PATH, directory=website_directory, fallback="index.html")

    @app.get("/", include_in_schema=False)
    async def redirect_to_website() -> RedirectResponse:
        return RedirectResponse(f"{WEBSITE_BASE_PATH}/")
