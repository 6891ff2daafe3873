"""Lookups are POST requests, which keeps addresses and coordinates out of proxy logs."""

from uuid import UUID

from fastapi import APIRouter
from fastapi.concurrency import run_in_threadpool

from tenderway.api.callers import StaffCaller
from tenderway.core.geo import Coordinate
from tenderway.core.pagination import Page, PageQuery
from tenderway.core.schemas import SearchText
from tenderway.locations import geocoding, service
from tenderway.locations.schemas import (
    AddressSearchInput,
    LocationOutput,
    RouteInput,
    RouteOutput,
    SavedLocationInput,
    SavedLocationOutput,
)

router = APIRouter(tags=["staff: locations"])


@router.get("/staff/saved-locations")
async def list_saved_locations(
    caller: StaffCaller, page: PageQuery, q: SearchText = ""
) -> Page[SavedLocationOutput]:
    return await caller.run(service.list_saved_locations, q, page)


@router.post("/staff/saved-locations", status_code=201)
async def save_location(caller: StaffCaller, body: SavedLocationInput) -> SavedLocationOutput:
    return await caller.run(service.save_location, body)


@router.delete("/staff/saved-locations/{id}", status_code=204)
async def delete_saved_location(caller: StaffCaller, id: UUID) -> None:
    await caller.run(service.delete_saved_location, id)


@router.post("/staff/address-searches")
async def search_addresses(caller: StaffCaller, body: AddressSearchInput) -> Page[LocationOutput]:
    await caller.authenticate()
    geocoder_url = caller.context.runtime.settings.geocoder_url
    return Page(items=await geocoding.search_addresses(geocoder_url, body.query))


@router.post("/staff/route-estimates")
async def estimate_route(caller: StaffCaller, body: RouteInput) -> RouteOutput:
    await caller.authenticate()
    route = await run_in_threadpool(
        caller.context.runtime.route_provider.find_route,
        Coordinate(body.pickup_lat, body.pickup_lng),
        Coordinate(body.dest_lat, body.dest_lng),
    )
    return RouteOutput.model_validate(route)
