from fastapi import APIRouter

from tenderway.accounts import sessions, sign_in
from tenderway.accounts.schemas import (
    LoginInput,
    PasswordChangeInput,
    PasswordResetInput,
    RefreshInput,
    TokenPair,
)
from tenderway.api.callers import AnonymousCaller
from tenderway.models.enums import AccountRole

router = APIRouter(tags=["auth"])


@router.post("/auth/login")
async def sign_in_provider(caller: AnonymousCaller, body: LoginInput) -> TokenPair:
    return await caller.run(sign_in.sign_in, AccountRole.PROVIDER, caller.address, body)


@router.post("/auth/refresh")
async def refresh_provider_session(caller: AnonymousCaller, body: RefreshInput) -> TokenPair:
    return await caller.run(sessions.refresh_session, AccountRole.PROVIDER, body.refresh_token)


@router.post("/auth/logout", status_code=204)
async def sign_out_provider(caller: AnonymousCaller, body: RefreshInput) -> None:
    await caller.run(sessions.end_session, body.refresh_token)


@router.post("/auth/password")
async def change_provider_password(caller: AnonymousCaller, body: PasswordChangeInput) -> TokenPair:
    return await caller.run(sign_in.change_password, AccountRole.PROVIDER, caller.address, body)


@router.post("/auth/password-reset", status_code=204)
async def reset_provider_password(caller: AnonymousCaller, body: PasswordResetInput) -> None:
    await caller.run(sign_in.reset_password, AccountRole.PROVIDER, caller.address, body.email)
