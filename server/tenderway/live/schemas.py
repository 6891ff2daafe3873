"""Socket messages. They carry ids and statuses, never patient data."""

from typing import Literal
from uuid import UUID

from tenderway.core.schemas import ResponseSchema
from tenderway.models.enums import BidStatus, InvoiceStatus


class ReadyMessage(ResponseSchema):
    """The socket is subscribed. Earlier messages were missed, so the client refetches."""

    type: Literal["ready"] = "ready"


class PongMessage(ResponseSchema):
    type: Literal["pong"] = "pong"


class OfferNewMessage(ResponseSchema):
    type: Literal["offer.new"] = "offer.new"
    appointment_id: UUID


class BidResultMessage(ResponseSchema):
    type: Literal["bid.result"] = "bid.result"
    appointment_id: UUID
    status: BidStatus


class AppointmentCancelledMessage(ResponseSchema):
    type: Literal["appointment.cancelled"] = "appointment.cancelled"
    appointment_id: UUID


class AppointmentUpdatedMessage(ResponseSchema):
    type: Literal["appointment.updated"] = "appointment.updated"
    appointment_id: UUID
    # True when the only change for a provider is that the offer left the open list.
    is_offer_closed: bool = False


class InvoiceUpdatedMessage(ResponseSchema):
    type: Literal["invoice.updated"] = "invoice.updated"
    invoice_id: UUID
    appointment_id: UUID
    status: InvoiceStatus


class TrackUpdatedMessage(ResponseSchema):
    type: Literal["track.updated"] = "track.updated"
    appointment_id: UUID


class ProvidersUpdatedMessage(ResponseSchema):
    """A provider, an invitation or a deletion request changed."""

    type: Literal["providers.updated"] = "providers.updated"
