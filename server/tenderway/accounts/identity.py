"""Resolves an access token on each request, so revocation and suspension apply at once."""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlmodel import col

from tenderway.accounts.tokens import AccessClaims
from tenderway.core.database import AppSession
from tenderway.core.errors import ErrorCode, ForbiddenError, UnauthenticatedError
from tenderway.core.principals import CurrentProvider, CurrentStaff
from tenderway.models import Account, LoginSession, Provider
from tenderway.models.enums import ProviderStatus

SELECT_PROVIDER = (
    select(col(Provider.id), col(Provider.client_company_id), col(Provider.status))
    .join(LoginSession, col(LoginSession.account_id) == Provider.auth_subject)
    .where(col(LoginSession.id) == bindparam("login_session_id"))
)
SELECT_STAFF = (
    select(col(Account.client_company_id), col(Account.name))
    .join(LoginSession)
    .where(col(LoginSession.id) == bindparam("login_session_id"))
)


class SessionRevokedError(UnauthenticatedError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.INVALID_TOKEN, "the token's login session has ended")


def check_provider_active(provider_id: UUID, status: ProviderStatus) -> None:
    if status != ProviderStatus.ACTIVE:
        raise ForbiddenError(ErrorCode.ACCOUNT_SUSPENDED, f"provider {provider_id} is suspended")


def load_current_provider(session: AppSession, claims: AccessClaims) -> CurrentProvider:
    row = session.run(SELECT_PROVIDER, login_session_id=claims.login_session_id).first()
    if row is None:
        raise SessionRevokedError
    provider_id, company_id, status = row
    check_provider_active(provider_id, status)
    return CurrentProvider(provider_id, company_id, claims.login_session_id)


def load_current_staff(session: AppSession, claims: AccessClaims) -> CurrentStaff:
    row = session.run(SELECT_STAFF, login_session_id=claims.login_session_id).first()
    if row is None:
        raise SessionRevokedError
    return CurrentStaff(claims.account_id, row.client_company_id, claims.login_session_id, row.name)
