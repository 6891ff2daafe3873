import logging
from math import ceil

import httpx
import polyline
from pydantic import BaseModel, Field, HttpUrl, ValidationError

from tenderway.core.geo import Coordinate, compute_distance_m
from tenderway.core.ports import Route

logger = logging.getLogger(__name__)

ROUTING_TIMEOUT_S = 3
# Roads are typically this much longer than the straight line between their ends.
ROAD_DETOUR_FACTOR = 1.3
ESTIMATED_SPEED_KMH = 40


class StraightLineRouteProvider:
    def find_route(self, origin: Coordinate, destination: Coordinate) -> Route:
        distance_km = compute_distance_m(origin, destination) / 1000 * ROAD_DETOUR_FACTOR
        return Route(
            polyline=polyline.encode([origin, destination]),
            distance_km=round(distance_km, 1),
            duration_min=ceil(distance_km / ESTIMATED_SPEED_KMH * 60),
            is_estimated=True,
        )


class OsrmRoute(BaseModel):
    geometry: str
    distance_m: float = Field(alias="distance")
    duration_s: float = Field(alias="duration")


class OsrmResponse(BaseModel):
    routes: list[OsrmRoute] = Field(min_length=1)


class OsrmRouteProvider:
    """Asks an OSRM server's route service, and falls back to a straight line when it fails."""

    def __init__(self, routing_url: HttpUrl) -> None:
        self._client = httpx.Client(base_url=str(routing_url), timeout=ROUTING_TIMEOUT_S)

    def find_route(self, origin: Coordinate, destination: Coordinate) -> Route:
        # OSRM takes longitude first, and no exponent notation.
        waypoints = ";".join(f"{lng:.6f},{lat:.6f}" for lat, lng in (origin, destination))
        try:
            response = self._client.get(
                f"/route/v1/driving/{waypoints}",
                params={"overview": "full", "geometries": "polyline"},
            )
            route = OsrmResponse.model_validate_json(response.raise_for_status().content).routes[0]
        except (httpx.HTTPError, ValidationError) as error:
            # The error's text holds the coordinates, so only its type is logged.
            logger.warning("Routing failed with %s; using a straight line", type(error).__name__)
            return StraightLineRouteProvider().find_route(origin, destination)
        return Route(
            polyline=route.geometry,
            distance_km=round(route.distance_m / 1000, 1),
            duration_min=ceil(route.duration_s / 60),
            is_estimated=False,
        )
