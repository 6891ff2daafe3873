from fastapi import APIRouter

from tenderway.api.callers import ProviderCaller
from tenderway.api.parameters import AppointmentIdPath
from tenderway.core.pagination import Page, PageQuery
from tenderway.offers import service
from tenderway.offers.schemas import FullOffer, OfferCounts, OfferSummary, RedactedOffer

router = APIRouter(tags=["offers"])


@router.get("/offers")
async def list_offers(caller: ProviderCaller, page: PageQuery) -> Page[OfferSummary]:
    """Lists the offers that are open for bids, by pickup time."""
    return await caller.run(service.list_open_offers, page)


@router.get("/offer-counts")
async def count_offers(caller: ProviderCaller) -> OfferCounts:
    return await caller.run(service.count_open_offers)


@router.get("/offers/{appointmentId}")
async def open_offer(
    caller: ProviderCaller, appointment_id: AppointmentIdPath
) -> FullOffer | RedactedOffer:
    return await caller.run(service.open_offer, appointment_id)
