from enum import IntEnum
from uuid import UUID

from pydantic import BaseModel

LIVE_CHANNEL = "tenderway:live"


class CloseCode(IntEnum):
    TRY_AGAIN_LATER = 1013
    INVALID_TOKEN = 4401
    SUSPENDED = 4403


class Envelope(BaseModel):
    """What Redis carries between processes: a JSON message to send, or a code to close with.

    A socket is addressed by its login session, its account, and its provider or client company.
    """

    recipient_ids: list[UUID]
    content: CloseCode | str
