from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint
from sqlmodel import Field

from tenderway.core import rules
from tenderway.models.base import UuidTable


class Vehicle(UuidTable, table=True):
    __tablename__ = "vehicles"
    __table_args__ = (
        CheckConstraint(
            f"capacity BETWEEN {rules.VEHICLE_MIN_CAPACITY} AND {rules.VEHICLE_MAX_CAPACITY}",
            name="capacity",
        ),
        CheckConstraint(
            f"length(plate) BETWEEN {rules.PLATE_MIN_LENGTH} AND {rules.PLATE_MAX_LENGTH}",
            name="plate",
        ),
    )

    provider_id: UUID = Field(foreign_key="providers.id", index=True)
    make: str
    model: str
    color: str
    plate: str
    capacity: int
    wheelchair_accessible: bool
    stretcher_capable: bool = False
    created_at: datetime
    deleted_at: datetime | None = None
