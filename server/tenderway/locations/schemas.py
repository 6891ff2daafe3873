from typing import Annotated
from uuid import UUID

from tenderway.core.schemas import (
    Latitude,
    Longitude,
    Name,
    RequestSchema,
    ResponseSchema,
    limit_line,
)

Address = Annotated[str, limit_line(300)]


class SavedLocationInput(RequestSchema):
    """Saving under an existing `name` replaces that location."""

    name: Name
    address: Address
    area: Name
    lat: Latitude
    lng: Longitude


class LocationOutput(ResponseSchema):
    address: str
    area: str
    lat: float
    lng: float


class SavedLocationOutput(LocationOutput):
    id: UUID
    name: str


class AddressSearchInput(RequestSchema):
    query: Address


class RouteInput(RequestSchema):
    pickup_lat: Latitude
    pickup_lng: Longitude
    dest_lat: Latitude
    dest_lng: Longitude


class RouteOutput(ResponseSchema):
    polyline: str
    distance_km: float
    duration_min: int
    is_estimated: bool
