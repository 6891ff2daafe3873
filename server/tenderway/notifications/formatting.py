from datetime import datetime

from babel.dates import format_datetime

from tenderway.core.time_zones import convert_to_zone
from tenderway.models import Vehicle
from tenderway.notifications.schemas import MessageLanguage

TIME_PATTERNS = {"en": "EEEE, MMMM d, h:mm a", "es": "EEEE d 'de' MMMM, h:mm a"}


def format_local_time(instant: datetime, time_zone: str, language: MessageLanguage) -> str:
    local_time = convert_to_zone(instant, time_zone)
    text = format_datetime(local_time, TIME_PATTERNS[language], locale=f"{language}_US")
    return f"{text} {local_time:%Z}"


def format_vehicle(vehicle: Vehicle) -> str:
    return f"{vehicle.color} {vehicle.make} {vehicle.model}"
