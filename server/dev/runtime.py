from dataclasses import dataclass

from redis import Redis

from dev.settings import DevSettings
from dev.stand_ins import AdjustableClock, GridRouteProvider, RecordingMailSender
from tenderway.locations.routing import OsrmRouteProvider
from tenderway.runtime import Dependencies


@dataclass(frozen=True)
class DevDependencies(Dependencies):
    settings: DevSettings
    clock: AdjustableClock
    mail_sender: RecordingMailSender


def create_dev_dependencies() -> DevDependencies:
    settings = DevSettings()
    redis = Redis.from_url(settings.redis_url)
    return DevDependencies(
        settings=settings,
        clock=AdjustableClock(redis),
        mail_sender=RecordingMailSender(redis),
        route_provider=(
            OsrmRouteProvider(settings.routing_url) if settings.routing_url else GridRouteProvider()
        ),
    )
