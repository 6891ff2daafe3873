from enum import StrEnum, auto
from typing import Literal
from uuid import UUID

from tenderway.appointments.schemas import AppointmentFacts, Itinerary
from tenderway.bids.schemas import BidOutput
from tenderway.core.schemas import ResponseSchema
from tenderway.core.time_zones import ZonedTime
from tenderway.models.enums import BidStatus
from tenderway.providers.schemas import Overlap


class OfferStatus(StrEnum):
    """The appointment's status as bidders see it: a trip's progress counts as `awarded`."""

    OFFERED = auto()
    AWARDED = auto()
    CANCELLED = auto()
    EXPIRED = auto()


class OfferSummary(AppointmentFacts):
    appointment_id: UUID
    status: OfferStatus
    bid_deadline: ZonedTime
    bid_status: BidStatus | None
    bid_amount_cents: int | None


class FullOffer(OfferSummary, Itinerary):
    """An offer whose status is `offered`."""

    visibility: Literal["full"] = "full"
    bid: BidOutput | None
    overlaps: list[Overlap]


class RedactedOffer(OfferSummary):
    visibility: Literal["redacted"] = "redacted"
    bid: BidOutput | None


class OfferCounts(ResponseSchema):
    open_count: int
    closing_soon_count: int


class BidWithOffer(BidOutput):
    offer: OfferSummary
