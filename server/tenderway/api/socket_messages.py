"""The message unions of both sockets, which the OpenAPI file exports for generated types."""

from pydantic import TypeAdapter

from tenderway.core.schemas import ResponseSchema
from tenderway.live.schemas import (
    AppointmentCancelledMessage,
    AppointmentUpdatedMessage,
    BidResultMessage,
    InvoiceUpdatedMessage,
    OfferNewMessage,
    PongMessage,
    ProvidersUpdatedMessage,
    ReadyMessage,
    TrackUpdatedMessage,
)
from tenderway.notifications.schemas import NotificationCreatedMessage

SOCKET_MESSAGE_UNIONS: dict[str, TypeAdapter[ResponseSchema]] = {
    "ProviderMessage": TypeAdapter(
        ReadyMessage
        | PongMessage
        | OfferNewMessage
        | BidResultMessage
        | AppointmentCancelledMessage
        | AppointmentUpdatedMessage
        | InvoiceUpdatedMessage
        | NotificationCreatedMessage
    ),
    "StaffMessage": TypeAdapter(
        ReadyMessage
        | PongMessage
        | AppointmentUpdatedMessage
        | InvoiceUpdatedMessage
        | TrackUpdatedMessage
        | ProvidersUpdatedMessage
    ),
}
