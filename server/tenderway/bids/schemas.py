from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StrictInt

from tenderway.core import rules
from tenderway.core.schemas import RequestSchema, ResponseSchema, limit_text
from tenderway.models.enums import BidStatus


class BidInput(RequestSchema):
    amount_cents: StrictInt
    vehicle_id: UUID | None = None
    note: Annotated[str, limit_text(rules.BID_NOTE_MAX_LENGTH)] | None = None


class BidOutput(ResponseSchema):
    id: UUID
    appointment_id: UUID
    vehicle_id: UUID | None
    amount_cents: int
    note: str
    status: BidStatus
    updated_at: datetime
