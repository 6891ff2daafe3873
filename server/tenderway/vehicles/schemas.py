from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from tenderway.core import rules
from tenderway.core.schemas import RequestSchema, ResponseSchema, limit_line


def normalize_plate(plate: object) -> object:
    return plate.upper() if isinstance(plate, str) else plate


VehicleText = Annotated[str, limit_line(rules.VEHICLE_TEXT_MAX_LENGTH)]
Plate = Annotated[
    str,
    limit_line(rules.PLATE_MAX_LENGTH, rules.PLATE_MIN_LENGTH),
    BeforeValidator(normalize_plate),
]


class VehicleInput(RequestSchema):
    make: VehicleText
    model: VehicleText
    color: VehicleText
    plate: Plate
    capacity: int = Field(ge=rules.VEHICLE_MIN_CAPACITY, le=rules.VEHICLE_MAX_CAPACITY)
    wheelchair_accessible: bool
    stretcher_capable: bool = False


class VehicleCreate(VehicleInput):
    """A client-generated `id` makes the request repeatable."""

    id: UUID | None = None


class VehicleOutput(ResponseSchema):
    id: UUID
    make: str
    model: str
    color: str
    plate: str
    capacity: int
    wheelchair_accessible: bool
    stretcher_capable: bool
