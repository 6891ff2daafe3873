import asyncio
from collections.abc import Awaitable, Callable
from contextlib import suppress
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from sqlalchemy.exc import OperationalError

from tenderway.accounts.identity import load_current_provider, load_current_staff
from tenderway.accounts.tokens import AccessClaims, decode_access_token
from tenderway.api.callers import Caller, get_context
from tenderway.core.errors import ForbiddenError, UnauthenticatedError
from tenderway.live.envelope import CloseCode
from tenderway.live.hub import Subscription
from tenderway.live.schemas import PongMessage, ReadyMessage
from tenderway.models.enums import AccountRole

router = APIRouter()

BEARER_SUBPROTOCOL = "bearer"
HUB_TIMEOUT_S = 2


@router.websocket("/live")
async def stream_provider_messages(websocket: WebSocket) -> None:
    async def get_provider_id(claims: AccessClaims) -> UUID:
        caller = Caller(get_context(websocket), claims, load_current_provider)
        return (await caller.authenticate()).id

    await _serve_socket(websocket, AccountRole.PROVIDER, get_provider_id)


@router.websocket("/staff/live")
async def stream_staff_messages(websocket: WebSocket) -> None:
    async def get_company_id(claims: AccessClaims) -> UUID:
        caller = Caller(get_context(websocket), claims, load_current_staff)
        return (await caller.authenticate()).company_id

    await _serve_socket(websocket, AccountRole.STAFF, get_company_id)


async def _serve_socket(
    websocket: WebSocket,
    role: AccountRole,
    get_recipient_id: Callable[[AccessClaims], Awaitable[UUID]],
) -> None:
    context = get_context(websocket)
    subprotocol, token = _read_credentials(websocket)
    # A client can read the close code only after the handshake is accepted.
    await websocket.accept(subprotocol)
    subscription = Subscription()
    try:
        claims = decode_access_token(context.runtime.settings, token, role)
        await asyncio.wait_for(context.hub.is_connected.wait(), HUB_TIMEOUT_S)
        # Subscribing before the database check leaves no interval in which a revocation is missed.
        context.hub.subscribe(subscription, claims.account_id, claims.login_session_id)
        context.hub.subscribe(subscription, await get_recipient_id(claims))
    except UnauthenticatedError:
        subscription.enqueue(CloseCode.INVALID_TOKEN)
    except ForbiddenError:
        subscription.enqueue(CloseCode.SUSPENDED)
    except (TimeoutError, OperationalError):
        subscription.enqueue(CloseCode.TRY_AGAIN_LATER)
    else:
        subscription.enqueue(ReadyMessage().model_dump_json())

    sender = asyncio.create_task(_send_messages(websocket, subscription))
    try:
        while (await websocket.receive())["type"] == "websocket.receive":
            subscription.enqueue(PongMessage().model_dump_json())
    finally:
        sender.cancel()
        context.hub.unsubscribe(subscription)


async def _send_messages(websocket: WebSocket, subscription: Subscription) -> None:
    with suppress(WebSocketDisconnect):
        while isinstance(content := await subscription.queue.get(), str):
            await websocket.send_text(content)
        await websocket.close(content)


def _read_credentials(websocket: WebSocket) -> tuple[str | None, str]:
    """Returns the subprotocol to accept and the token. Browsers cannot set a header."""
    match websocket.scope["subprotocols"]:
        case [subprotocol, token] if subprotocol == BEARER_SUBPROTOCOL:
            return subprotocol, token
        case _:
            return None, websocket.headers.get("authorization", "").removeprefix("Bearer ")
