from fastapi import APIRouter

from tenderway.api.callers import ProviderCaller
from tenderway.core.pagination import Page, PageQuery
from tenderway.notifications import service
from tenderway.notifications.schemas import (
    NotificationCounts,
    NotificationOutput,
    NotificationReadInput,
)

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(caller: ProviderCaller, page: PageQuery) -> Page[NotificationOutput]:
    return await caller.run(service.list_notifications, page)


@router.get("/notification-counts")
async def count_notifications(caller: ProviderCaller) -> NotificationCounts:
    return await caller.run(service.count_notifications)


@router.post("/notifications/read", status_code=204)
async def mark_notifications_read(caller: ProviderCaller, body: NotificationReadInput) -> None:
    await caller.run(service.mark_notifications_read, body.ids)
