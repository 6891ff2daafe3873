"""Stand-ins for the clock, mail and routing. Their state is in Redis, which all processes share."""

from datetime import UTC, datetime, timedelta
from itertools import pairwise
from math import ceil

import polyline
from pydantic import BaseModel
from redis import Redis

from tenderway.core.geo import Coordinate, compute_distance_m
from tenderway.core.ports import Route

CLOCK_OFFSET_KEY = "tenderway:dev:clock-offset-s"
EMAILS_KEY = "tenderway:dev:emails"
CITY_SPEED_KMH = 32


class AdjustableClock:
    def __init__(self, redis: Redis) -> None:
        self._redis = redis

    def get_time(self) -> datetime:
        return datetime.now(UTC) + timedelta(seconds=self.get_offset_s())

    def get_offset_s(self) -> float:
        return float(self._redis.get(CLOCK_OFFSET_KEY) or 0)

    def advance(self, seconds: float) -> None:
        self._redis.incrbyfloat(CLOCK_OFFSET_KEY, seconds)

    def reset(self) -> None:
        self._redis.delete(CLOCK_OFFSET_KEY)


class RecordedEmail(BaseModel):
    to: str
    subject: str
    body: str


class RecordingMailSender:
    def __init__(self, redis: Redis) -> None:
        self._redis = redis

    def send_email(self, recipient: str, subject: str, body: str) -> None:
        email = RecordedEmail(to=recipient, subject=subject, body=body)
        self._redis.rpush(EMAILS_KEY, email.model_dump_json())

    def list_emails(self) -> list[RecordedEmail]:
        """Returns the e-mails in the order sent."""
        return [
            RecordedEmail.model_validate_json(item)
            for item in self._redis.lrange(EMAILS_KEY, 0, -1)
        ]

    def reset(self) -> None:
        self._redis.delete(EMAILS_KEY)


def build_grid_path(origin: Coordinate, destination: Coordinate) -> list[Coordinate]:
    """Follows the preview map's streets, which lie on multiples of 0.01 degrees."""
    start_lat, end_lat = round(origin.lat, 2), round(destination.lat, 2)
    middle_lng = round((origin.lng + destination.lng) / 2, 2)
    corners = [
        origin,
        Coordinate(start_lat, origin.lng),
        Coordinate(start_lat, middle_lng),
        Coordinate(end_lat, middle_lng),
        Coordinate(end_lat, destination.lng),
        destination,
    ]
    return list(dict.fromkeys(corners))


class GridRouteProvider:
    def find_route(self, origin: Coordinate, destination: Coordinate) -> Route:
        path = build_grid_path(origin, destination)
        distance_km = sum(compute_distance_m(*segment) for segment in pairwise(path)) / 1000
        return Route(
            polyline=polyline.encode(list(path)),
            distance_km=round(distance_km, 1),
            duration_min=ceil(distance_km / CITY_SPEED_KMH * 60),
            is_estimated=False,
        )
