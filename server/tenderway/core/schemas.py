"""Base classes and field types for request and response bodies."""

from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import (
    AfterValidator,
    AliasGenerator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    EmailStr,
    Field,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

from tenderway.core.errors import ErrorCode

# PostgreSQL text cannot hold NUL.
WITHOUT_NUL = r"^[^\x00]*$"
SINGLE_LINE = r"^[^\x00-\x1f]*$"
EARLIEST_TIME = datetime(2000, 1, 1, tzinfo=UTC)
LATEST_TIME = datetime(2100, 1, 1, tzinfo=UTC)


class RequestSchema(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, allow_inf_nan=False)


class ResponseSchema(BaseModel):
    model_config = ConfigDict(
        alias_generator=AliasGenerator(serialization_alias=to_camel),
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class ErrorResponse(BaseModel):
    code: ErrorCode
    message: str
    fields: dict[str, str] | None = None


def limit_line(max_length: int, min_length: int = 1) -> StringConstraints:
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=SINGLE_LINE
    )


def limit_text(max_length: int, min_length: int = 0) -> StringConstraints:
    return StringConstraints(
        strip_whitespace=True, min_length=min_length, max_length=max_length, pattern=WITHOUT_NUL
    )


def convert_blank_to_none(value: object) -> object:
    return None if isinstance(value, str) and not value.strip() else value


def check_phone_digit_count(phone: str) -> str:
    digit_count = sum(character.isdigit() for character in phone)
    if digit_count < 7:
        raise ValueError(f"must hold at least 7 digits, got {digit_count}")
    return phone


BlankAsNone = BeforeValidator(convert_blank_to_none)

Name = Annotated[str, limit_line(120)]
Reason = Annotated[str, limit_text(500, min_length=1)]
SearchText = Annotated[str, limit_line(200, min_length=0)]
Email = Annotated[EmailStr, AfterValidator(str.lower)]
Phone = Annotated[str, limit_line(30), AfterValidator(check_phone_digit_count)]
LanguageCode = Annotated[
    str, StringConstraints(strip_whitespace=True, to_lower=True, pattern=r"^[A-Za-z]{2,3}$")
]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
CalendarDate = Annotated[date, Field(ge=EARLIEST_TIME.date(), lt=LATEST_TIME.date())]
Timestamp = Annotated[AwareDatetime, Field(ge=EARLIEST_TIME, lt=LATEST_TIME)]


class ReasonInput(RequestSchema):
    reason: Reason
