"""Login sessions and their rotating refresh tokens."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import ColumnElement
from sqlmodel import col, delete, select

from tenderway.accounts.identity import SessionRevokedError, check_provider_active
from tenderway.accounts.schemas import TokenPair
from tenderway.accounts.tokens import (
    AccessClaims,
    compute_digest,
    create_access_token,
    generate_opaque_token,
)
from tenderway.core.database import AppSession
from tenderway.core.errors import ErrorCode, NotFoundError
from tenderway.live.envelope import CloseCode
from tenderway.live.service import close_sockets
from tenderway.models import Account, Device, LoginSession, Provider, RefreshToken
from tenderway.models.enums import AccountRole
from tenderway.notifications.recipients import list_email_recipients
from tenderway.runtime import Runtime

# A session ends after this long without a refresh.
SESSION_IDLE_TIMEOUTS = {
    AccountRole.PROVIDER: timedelta(days=90),
    AccountRole.STAFF: timedelta(hours=12),
}


def get_active_provider(session: AppSession, account: Account) -> Provider:
    provider = session.exec(select(Provider).where(Provider.auth_subject == account.id)).first()
    if provider is None:
        raise NotFoundError("provider for account", account.id, ErrorCode.PROVIDER_NOT_ONBOARDED)
    check_provider_active(provider.id, provider.status)
    return provider


def start_session(session: AppSession, account: Account) -> TokenPair:
    login_session = LoginSession(account_id=account.id, expires_at=_compute_expiry(account.role))
    session.add(login_session)
    session.flush()
    if account.role == AccountRole.PROVIDER:
        provider = get_active_provider(session, account)
        [recipient] = list_email_recipients(session, [provider.id])
        session.add(
            Device(
                provider_id=provider.id,
                login_session_id=login_session.id,
                prefs=recipient.prefs.model_dump(),
                updated_at=session.now,
            )
        )
    return _issue_tokens(session, login_session, account.role, parent_digest=None)


def refresh_session(runtime: Runtime, role: AccountRole, refresh_token: str) -> TokenPair:
    """Issues a successor of `refresh_token`.

    The token and its successors stay valid until one successor is used, so a lost or repeated
    response signs no one out.
    """
    digest = compute_digest(runtime.settings, refresh_token)
    with runtime.begin() as session:
        row = session.exec(
            select(LoginSession, Account)
            .join(Account)
            .where(_has_refresh_token(digest), Account.role == role)
            .where(LoginSession.expires_at > datetime.now(UTC))
            .with_for_update(of=LoginSession)
        ).first()
        # A concurrent refresh can delete the token while this one waits for the lock.
        if row is None or session.get(RefreshToken, digest) is None:
            raise SessionRevokedError
        login_session, account = row
        if role == AccountRole.PROVIDER:
            get_active_provider(session, account)
        session.run(
            delete(RefreshToken).where(
                col(RefreshToken.login_session_id) == login_session.id,
                col(RefreshToken.digest) != digest,
                col(RefreshToken.parent_digest).is_distinct_from(digest),
            )
        )
        login_session.expires_at = _compute_expiry(role)
        return _issue_tokens(session, login_session, role, parent_digest=digest)


def end_session(runtime: Runtime, refresh_token: str) -> None:
    with runtime.begin() as session:
        revoke_sessions(
            session, _has_refresh_token(compute_digest(runtime.settings, refresh_token))
        )


def revoke_sessions(session: AppSession, condition: ColumnElement[bool]) -> None:
    revoked_ids = session.run(delete(LoginSession).where(condition).returning(col(LoginSession.id)))
    close_sockets(session, revoked_ids.scalars(), CloseCode.INVALID_TOKEN)


def _has_refresh_token(digest: str) -> ColumnElement[bool]:
    owner_id = select(RefreshToken.login_session_id).where(RefreshToken.digest == digest)
    return col(LoginSession.id) == owner_id.scalar_subquery()


def _compute_expiry(role: AccountRole) -> datetime:
    return datetime.now(UTC) + SESSION_IDLE_TIMEOUTS[role]


def _issue_tokens(
    session: AppSession, login_session: LoginSession, role: AccountRole, parent_digest: str | None
) -> TokenPair:
    refresh_token = generate_opaque_token()
    session.add(
        RefreshToken(
            digest=compute_digest(session.settings, refresh_token),
            parent_digest=parent_digest,
            login_session_id=login_session.id,
        )
    )
    claims = AccessClaims(login_session.account_id, login_session.id)
    return TokenPair(
        access_token=create_access_token(session.settings, claims, role),
        refresh_token=refresh_token,
    )
