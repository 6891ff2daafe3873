"""Values at and beyond the edges of each JSON Schema type."""

import json
from base64 import urlsafe_b64encode
from datetime import timedelta, timezone
from uuid import UUID

from tests.support.stand_ins import START_TIME

# Python accepts offsets up to 24 hours, PostgreSQL only up to 16.
CURRENT_TIME_WITH_HUGE_OFFSET = START_TIME.astimezone(timezone(timedelta(hours=23))).isoformat()
TIMES = [
    "0001-01-01T00:00:00+14:00",
    "2099-12-31T23:59:59Z",
    "9999-12-31T23:59:59-14:00",
    "2027-03-01T15:00:00",
    "2027-03-01T15:10:00-23:00",
    CURRENT_TIME_WITH_HUGE_OFFSET,
    1e18,
]
DATES = ["0001-01-01", "2099-12-31", "9999-12-31", "2027-02-30"]
NUMBERS = [float("nan"), float("-inf"), -1, 2**31, 2**63, 10**400, 1e308, 5e-324]
TEXTS = ["", "\x00", "a\ud800", "ß" * 10, "İ", "%_\\'{0}", "a\r\nb", "x" * 10_000]
EMAILS = ["a\x00@example.com", "\ud800@example.com", "İ@exämple.com", "a\r\nb@example.com"]
CURSORS = [
    urlsafe_b64encode(json.dumps([sort_key, str(UUID(int=0))]).encode()).decode()
    for sort_key in (CURRENT_TIME_WITH_HUGE_OFFSET, TIMES[0], "\x00", "\ud800", None)
]
STRINGS_BY_FORMAT = {
    "date-time": TIMES,
    "date": DATES,
    "email": EMAILS,
    "uuid": [str(UUID(int=0)), "\ud800"],
}


def list_extreme_values(name, schema, valid_value=None):
    """In an array or an object, varies one element or field and keeps the rest of `valid_value`."""
    if name == "cursor":
        return [*CURSORS, "\ud800", "="]
    match schema:
        case {"anyOf": [first_schema, *_]}:
            return [None, *list_extreme_values(name, first_schema, valid_value)]
        case {"type": "array", "items": item_schema}:
            valid_item = valid_value[0] if valid_value else None
            return [[], *([item] for item in list_extreme_values(name, item_schema, valid_item))]
        case {"properties": field_schemas}:
            return list_extreme_objects(field_schemas, valid_value or {})
        case {"type": "integer" | "number"}:
            return NUMBERS
        case {"enum": _} | {"type": "boolean"}:
            return ["\ud800"]
        case _:
            return STRINGS_BY_FORMAT.get(schema.get("format"), TEXTS)


def list_extreme_objects(field_schemas, valid_object):
    return [
        valid_object | {name: value}
        for name, schema in field_schemas.items()
        for value in list_extreme_values(name, schema, valid_object.get(name))
    ]
