"""The production entry point's dependencies."""

import gc

from fastapi import FastAPI

from tenderway.core.log_format import configure_logging
from tenderway.core.ports import SystemClock
from tenderway.core.settings import Settings
from tenderway.locations.routing import OsrmRouteProvider, StraightLineRouteProvider
from tenderway.main import create_app
from tenderway.notifications.smtp import SmtpMailSender
from tenderway.runtime import Dependencies


def create_production_dependencies() -> Dependencies:
    settings = Settings()
    return Dependencies(
        settings=settings,
        clock=SystemClock(),
        mail_sender=SmtpMailSender(settings),
        route_provider=(
            OsrmRouteProvider(settings.routing_url)
            if settings.routing_url
            else StraightLineRouteProvider()
        ),
    )


def create_production_app() -> FastAPI:
    configure_logging()
    app = create_app(create_production_dependencies())
    # Each full collection would otherwise scan every module's objects and stall requests.
    gc.freeze()
    return app
