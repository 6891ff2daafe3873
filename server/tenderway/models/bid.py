from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlmodel import Field

from tenderway.core import rules
from tenderway.models.base import UuidTable, define_enum_type
from tenderway.models.enums import BidStatus


class Bid(UuidTable, table=True):
    """One row per provider and appointment. A bid is live while its status is `placed`."""

    __tablename__ = "bids"
    __table_args__ = (
        UniqueConstraint("appointment_id", "provider_id"),
        CheckConstraint(
            f"amount_cents BETWEEN {rules.BID_MIN_CENTS} AND {rules.BID_MAX_CENTS}", name="amount"
        ),
        Index(
            "uq_bids_won", "appointment_id", unique=True, postgresql_where=text("status = 'won'")
        ),
        Index(None, "provider_id", "status"),
        Index(None, "provider_id", "updated_at", "id"),
    )

    appointment_id: UUID = Field(foreign_key="appointments.id")
    provider_id: UUID = Field(foreign_key="providers.id")
    vehicle_id: UUID | None = Field(foreign_key="vehicles.id")
    amount_cents: int
    note: str = ""
    status: BidStatus = Field(default=BidStatus.PLACED, sa_type=define_enum_type(BidStatus))
    updated_at: datetime
