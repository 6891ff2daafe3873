"""Interfaces that an entry point hands in: production adapters, or stand-ins."""

from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Protocol

from tenderway.core.geo import Coordinate


class Clock(Protocol):
    def get_time(self) -> datetime: ...


class SystemClock:
    def get_time(self) -> datetime:
        return datetime.now(UTC)


class MailUnavailableError(Exception):
    """The mail server cannot take messages now; a retry can succeed."""


class MailRejectedError(Exception):
    """The mail server refused this message permanently."""


class MailSender(Protocol):
    def send_email(self, recipient: str, subject: str, body: str) -> None:
        """Raises `MailUnavailableError` or `MailRejectedError` on failure."""


@dataclass(frozen=True)
class Route:
    polyline: str
    distance_km: float
    duration_min: int
    is_estimated: bool


class RouteProvider(Protocol):
    def find_route(self, origin: Coordinate, destination: Coordinate) -> Route: ...
