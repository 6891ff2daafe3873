"""Address search through the operator's Nominatim server."""

import httpx
from pydantic import BaseModel, HttpUrl, TypeAdapter, ValidationError

from tenderway.core.errors import ErrorCode, UnavailableError
from tenderway.locations.schemas import LocationOutput

GEOCODER_TIMEOUT_S = 5
RESULT_LIMIT = 6
DISTRICT_KEYS = ("suburb", "city_district", "borough", "neighbourhood")
CITY_KEYS = ("city", "town", "village", "hamlet", "municipality", "county")


class NominatimPlace(BaseModel):
    lat: float
    lon: float
    display_name: str
    name: str | None = None
    address: dict[str, str] = {}


NOMINATIM_PLACES = TypeAdapter(list[NominatimPlace])


async def search_addresses(geocoder_url: HttpUrl | None, query: str) -> list[LocationOutput]:
    if geocoder_url is None:
        raise UnavailableError(ErrorCode.GEOCODER_UNAVAILABLE, "GEOCODER_URL is not set")
    parameters = {"q": query, "format": "jsonv2", "addressdetails": "1", "limit": str(RESULT_LIMIT)}
    try:
        async with httpx.AsyncClient(
            base_url=str(geocoder_url), timeout=GEOCODER_TIMEOUT_S
        ) as client:
            response = await client.get("/search", params=parameters)
        places = NOMINATIM_PLACES.validate_json(response.raise_for_status().content)
    except (httpx.HTTPError, ValidationError) as error:
        raise UnavailableError(
            ErrorCode.GEOCODER_UNAVAILABLE, f"address search failed with {type(error).__name__}"
        ) from None
    return [_convert_place(place) for place in places]


def _convert_place(place: NominatimPlace) -> LocationOutput:
    parts = place.address
    city = next((parts[key] for key in CITY_KEYS if key in parts), None)
    district = next((parts[key] for key in DISTRICT_KEYS if key in parts), None)
    street = _join_present(" ", parts.get("house_number"), parts.get("road"))
    region = _join_present(" ", parts.get("state"), parts.get("postcode"))
    name = None if place.name == parts.get("road") else place.name
    return LocationOutput(
        address=_join_present(", ", name, street, city, region) if street else place.display_name,
        area=_join_present(", ", district, city),
        lat=place.lat,
        lng=place.lon,
    )


def _join_present(separator: str, *parts: str | None) -> str:
    return separator.join(part for part in parts if part)
