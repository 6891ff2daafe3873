from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Cookie, Response

from tenderway.accounts import service, sessions, sign_in
from tenderway.accounts.schemas import (
    AccessTokenOutput,
    LoginInput,
    PasswordChangeInput,
    PasswordResetInput,
    StaffMemberInput,
    StaffMemberOutput,
    StaffProfile,
    TokenPair,
)
from tenderway.api.callers import AnonymousCaller, StaffCaller, UnauthenticatedCaller
from tenderway.core.pagination import Page, PageQuery
from tenderway.models.enums import AccountRole

router = APIRouter(tags=["staff: accounts"])

REFRESH_COOKIE_NAME = "tenderway_refresh"
REFRESH_COOKIE_PATH = "/staff/auth"

RefreshCookie = Annotated[str, Cookie(alias=REFRESH_COOKIE_NAME, include_in_schema=False)]


@router.post("/staff/auth/login")
async def sign_in_staff(
    caller: AnonymousCaller, body: LoginInput, response: Response
) -> AccessTokenOutput:
    tokens = await caller.run(sign_in.sign_in, AccountRole.STAFF, caller.address, body)
    return _set_refresh_cookie(caller, response, tokens)


@router.post("/staff/auth/refresh")
async def refresh_staff_session(
    caller: AnonymousCaller, response: Response, refresh_token: RefreshCookie = ""
) -> AccessTokenOutput:
    tokens = await caller.run(sessions.refresh_session, AccountRole.STAFF, refresh_token)
    return _set_refresh_cookie(caller, response, tokens)


@router.post("/staff/auth/logout", status_code=204)
async def sign_out_staff(
    caller: AnonymousCaller, response: Response, refresh_token: RefreshCookie = ""
) -> None:
    await caller.run(sessions.end_session, refresh_token)
    response.delete_cookie(REFRESH_COOKIE_NAME, REFRESH_COOKIE_PATH)


@router.post("/staff/auth/password")
async def change_staff_password(
    caller: AnonymousCaller, body: PasswordChangeInput, response: Response
) -> AccessTokenOutput:
    tokens = await caller.run(sign_in.change_password, AccountRole.STAFF, caller.address, body)
    return _set_refresh_cookie(caller, response, tokens)


@router.post("/staff/auth/password-reset", status_code=204)
async def reset_staff_password(caller: AnonymousCaller, body: PasswordResetInput) -> None:
    await caller.run(sign_in.reset_password, AccountRole.STAFF, caller.address, body.email)


@router.get("/staff/me")
async def get_staff_profile(caller: StaffCaller) -> StaffProfile:
    return await caller.run(service.get_staff_profile)


@router.get("/staff/members")
async def list_members(caller: StaffCaller, page: PageQuery) -> Page[StaffMemberOutput]:
    return await caller.run(service.list_members, page)


@router.post("/staff/members", status_code=201)
async def invite_member(caller: StaffCaller, body: StaffMemberInput) -> StaffMemberOutput:
    return await caller.run(service.invite_member, body)


@router.delete("/staff/members/{id}", status_code=204)
async def remove_member(caller: StaffCaller, id: UUID) -> None:
    await caller.run(service.remove_member, id)


def _set_refresh_cookie(
    caller: UnauthenticatedCaller, response: Response, tokens: TokenPair
) -> AccessTokenOutput:
    response.set_cookie(
        REFRESH_COOKIE_NAME,
        tokens.refresh_token,
        path=REFRESH_COOKIE_PATH,
        httponly=True,
        samesite="strict",
        secure=caller.runtime.settings.public_url.scheme == "https",
    )
    return AccessTokenOutput(access_token=tokens.access_token)
