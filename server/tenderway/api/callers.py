"""FastAPI dependencies. None touches the database: a handler's one thread hop does it all."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import partial
from typing import Annotated, Concatenate, Generic, ParamSpec, TypeVar
from uuid import UUID

from anyio import CapacityLimiter, to_thread
from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from starlette.requests import HTTPConnection

from tenderway.accounts.identity import load_current_provider, load_current_staff
from tenderway.accounts.tokens import AccessClaims, decode_access_token
from tenderway.core.database import AppSession
from tenderway.core.principals import CurrentProvider, CurrentStaff
from tenderway.core.rate_limit import RequestRateLimiter
from tenderway.live.hub import LiveHub
from tenderway.models import Invitation
from tenderway.models.enums import AccountRole
from tenderway.onboarding.service import lock_invitation_by_token
from tenderway.runtime import Runtime

Credentials = TypeVar("Credentials")
Principal = TypeVar("Principal")
Result = TypeVar("Result")
Arguments = ParamSpec("Arguments")


class ApiContext:
    """State that one API process shares between requests."""

    def __init__(self, runtime: Runtime) -> None:
        self.runtime = runtime
        self.hub = LiveHub(runtime.settings.redis_url)
        self.rate_limiter = RequestRateLimiter(runtime.settings.requests_per_minute)
        # One thread per pooled connection: excess requests wait here, holding nothing.
        self.database_threads = CapacityLimiter(runtime.settings.database_pool_size)


@dataclass(frozen=True)
class Caller(Generic[Credentials, Principal]):
    context: ApiContext
    credentials: Credentials
    load_principal: Callable[[AppSession, Credentials], Principal]

    async def run(
        self,
        operation: Callable[Concatenate[AppSession, Principal, Arguments], Result],
        *args: Arguments.args,
        **kwargs: Arguments.kwargs,
    ) -> Result:
        """Authenticates the caller and runs `operation` in one committed transaction."""

        def run_transaction() -> Result:
            with self.context.runtime.begin() as session:
                principal = self.load_principal(session, self.credentials)
                return operation(session, principal, *args, **kwargs)

        return await to_thread.run_sync(run_transaction, limiter=self.context.database_threads)

    async def run_command(
        self,
        read: Callable[[AppSession, Principal, UUID], Result],
        command: Callable[Concatenate[AppSession, Principal, UUID, Arguments], UUID | None],
        subject_id: UUID,
        *args: Arguments.args,
        **kwargs: Arguments.kwargs,
    ) -> Result:
        """Runs `command`, then reads its subject, or the new one whose id it returns."""

        def change_and_read(session: AppSession, principal: Principal) -> Result:
            new_subject_id = command(session, principal, subject_id, *args, **kwargs)
            # Loaded objects do not reflect the command's bulk updates.
            session.flush()
            session.expire_all()
            return read(session, principal, new_subject_id or subject_id)

        return await self.run(change_and_read)

    async def authenticate(self) -> Principal:
        return await self.run(lambda _session, principal: principal)


@dataclass(frozen=True)
class UnauthenticatedCaller:
    """A caller without an access token."""

    runtime: Runtime
    address: str

    async def run(
        self,
        operation: Callable[Concatenate[Runtime, Arguments], Result],
        *args: Arguments.args,
        **kwargs: Arguments.kwargs,
    ) -> Result:
        return await to_thread.run_sync(partial(operation, self.runtime, *args, **kwargs))


def get_context(connection: HTTPConnection) -> ApiContext:
    context: ApiContext = connection.app.state.context
    return context


BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_unauthenticated_caller(request: Request) -> UnauthenticatedCaller:
    context = get_context(request)
    address = request.client.host if request.client else ""
    context.rate_limiter.count_request(address)
    return UnauthenticatedCaller(context.runtime, address)


async def get_provider_caller(
    request: Request, bearer: BearerCredentials
) -> Caller[AccessClaims, CurrentProvider]:
    context = get_context(request)
    return Caller(
        context, _read_claims(context, bearer, AccountRole.PROVIDER), load_current_provider
    )


async def get_staff_caller(
    request: Request, bearer: BearerCredentials
) -> Caller[AccessClaims, CurrentStaff]:
    context = get_context(request)
    return Caller(context, _read_claims(context, bearer, AccountRole.STAFF), load_current_staff)


async def get_invitee_caller(
    request: Request, bearer: BearerCredentials
) -> Caller[str, Invitation]:
    await get_unauthenticated_caller(request)
    token = bearer.credentials if bearer else ""
    return Caller(get_context(request), token, lock_invitation_by_token)


def _read_claims(context: ApiContext, bearer: BearerCredentials, role: AccountRole) -> AccessClaims:
    claims = decode_access_token(
        context.runtime.settings, bearer.credentials if bearer else "", role
    )
    context.rate_limiter.count_request(claims.account_id)
    return claims


AnonymousCaller = Annotated[UnauthenticatedCaller, Depends(get_unauthenticated_caller)]
ProviderCaller = Annotated[Caller[AccessClaims, CurrentProvider], Depends(get_provider_caller)]
StaffCaller = Annotated[Caller[AccessClaims, CurrentStaff], Depends(get_staff_caller)]
InviteeCaller = Annotated[Caller[str, Invitation], Depends(get_invitee_caller)]
