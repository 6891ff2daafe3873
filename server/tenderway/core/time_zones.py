"""Times in the pickup's zone. The app has no zone database, so responses carry the offsets."""

from datetime import UTC, date, datetime, time, timedelta
from functools import cache
from typing import Annotated
from zoneinfo import ZoneInfo, available_timezones

from pydantic import AfterValidator, ValidationInfo, computed_field

from tenderway.core.schemas import ResponseSchema

list_time_zones = cache(available_timezones)


def check_time_zone(time_zone: str) -> str:
    if time_zone not in list_time_zones():
        raise ValueError("must be an IANA time zone name, such as America/Phoenix")
    return time_zone


def convert_to_zone(instant: datetime, time_zone: str) -> datetime:
    return instant.astimezone(ZoneInfo(time_zone))


def convert_to_schema_zone(instant: datetime, info: ValidationInfo) -> datetime:
    return convert_to_zone(instant, info.data["time_zone"])


def get_day_bounds(day: date, time_zone: str) -> tuple[datetime, datetime]:
    """Returns the UTC start and exclusive end of `day`, which lasts 23 to 25 hours."""
    start = datetime.combine(day, time.min, ZoneInfo(time_zone))
    return start.astimezone(UTC), (start + timedelta(days=1)).astimezone(UTC)


@cache
def get_zone_abbreviations(time_zone: str, year: int) -> dict[str, str]:
    """Maps the zone's winter and summer UTC offsets (`-07:00`) to abbreviations (`MST`)."""
    samples = [datetime(year, month, 1, tzinfo=ZoneInfo(time_zone)) for month in (1, 7)]
    return {sample.isoformat()[-6:]: sample.strftime("%Z") for sample in samples}


TimeZoneName = Annotated[str, AfterValidator(check_time_zone)]

# A field of a `ZonedSchema` that is serialized with the UTC offset of its `time_zone`.
ZonedTime = Annotated[datetime, AfterValidator(convert_to_schema_zone)]


class ZonedSchema(ResponseSchema):
    """A response about one appointment, with its times in the pickup's zone."""

    time_zone: str
    scheduled_pickup_at: ZonedTime

    @computed_field
    def zone_abbreviations(self) -> dict[str, str]:
        return get_zone_abbreviations(self.time_zone, self.scheduled_pickup_at.year)
