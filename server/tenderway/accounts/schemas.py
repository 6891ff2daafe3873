from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from tenderway.core.schemas import WITHOUT_NUL, Email, Name, Phone, RequestSchema, ResponseSchema
from tenderway.core.time_zones import TimeZoneName

Secret = Annotated[str, StringConstraints(min_length=1, max_length=1000, pattern=WITHOUT_NUL)]


class LoginInput(RequestSchema):
    email: Email
    password: Secret


class RefreshInput(RequestSchema):
    refresh_token: Secret


class PasswordChangeInput(RequestSchema):
    email: Email
    current_password: Secret
    new_password: Secret


class PasswordResetInput(RequestSchema):
    email: Email


class AccessTokenOutput(ResponseSchema):
    access_token: str


class TokenPair(AccessTokenOutput):
    refresh_token: str


class CompanyInput(RequestSchema):
    name: Name
    dispatch_phone: Phone
    time_zone: TimeZoneName


class CompanyOutput(ResponseSchema):
    id: UUID
    name: str
    dispatch_phone: str
    time_zone: str


class StaffMemberInput(RequestSchema):
    name: Name
    email: Email


class StaffMemberOutput(ResponseSchema):
    id: UUID
    name: str
    email: str
    has_password: bool
    created_at: datetime


class StaffProfile(ResponseSchema):
    id: UUID
    name: str
    email: str
    company: CompanyOutput
    map_tile_url: str | None
    map_attribution: str | None
    has_geocoder: bool
