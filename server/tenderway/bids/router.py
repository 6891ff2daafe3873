from fastapi import APIRouter

from tenderway.api.callers import ProviderCaller
from tenderway.api.parameters import AppointmentIdPath
from tenderway.bids import service
from tenderway.bids.schemas import BidInput, BidOutput
from tenderway.core.pagination import Page, PageQuery
from tenderway.offers.schemas import BidWithOffer
from tenderway.offers.service import list_bids_with_offers

router = APIRouter(tags=["bids"])


@router.get("/bids")
async def list_bids(caller: ProviderCaller, page: PageQuery) -> Page[BidWithOffer]:
    return await caller.run(list_bids_with_offers, page)


@router.get("/bids/{appointmentId}")
async def get_bid(caller: ProviderCaller, appointment_id: AppointmentIdPath) -> BidOutput:
    return await caller.run(service.get_bid, appointment_id)


@router.put("/bids/{appointmentId}")
async def place_bid(
    caller: ProviderCaller, appointment_id: AppointmentIdPath, body: BidInput
) -> BidOutput:
    return await caller.run(service.place_bid, appointment_id, body)


@router.delete("/bids/{appointmentId}")
async def withdraw_bid(caller: ProviderCaller, appointment_id: AppointmentIdPath) -> BidOutput:
    return await caller.run(service.withdraw_bid, appointment_id)
