"""Password flows. Each uses short transactions, so no connection is held while bcrypt runs."""

from sqlalchemy import func
from sqlmodel import col, delete, select

from tenderway.accounts import attempts, passwords
from tenderway.accounts.emails import queue_password_reset_email
from tenderway.accounts.schemas import LoginInput, PasswordChangeInput, TokenPair
from tenderway.accounts.sessions import get_active_provider, revoke_sessions, start_session
from tenderway.core.database import AppSession
from tenderway.core.errors import ConflictError, ErrorCode, UnauthenticatedError
from tenderway.models import Account, LoginSession, TemporaryPassword
from tenderway.models.enums import AccountRole, AuthAttemptKind
from tenderway.runtime import Runtime

# Past this count a reset sends nothing: the owner's inbox already holds valid passwords.
MAX_VALID_TEMPORARY_PASSWORDS = 10


class InvalidCredentialsError(UnauthenticatedError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.INVALID_CREDENTIALS, "email or password is incorrect")


def sign_in(
    runtime: Runtime, role: AccountRole, client_address: str, body: LoginInput
) -> TokenPair:
    account, is_temporary = _verify_credentials(
        runtime, role, client_address, body.email, body.password
    )
    with runtime.begin() as session:
        _lock_unchanged_account(session, account)
        if not is_temporary:
            return start_session(session, account)
        if role == AccountRole.PROVIDER:
            get_active_provider(session, account)
    raise ConflictError(ErrorCode.PASSWORD_CHANGE_REQUIRED, "password is temporary")


def change_password(
    runtime: Runtime, role: AccountRole, client_address: str, body: PasswordChangeInput
) -> TokenPair:
    """Revokes every other session of the account and signs the caller in."""
    passwords.check_new_password(body.new_password, body.current_password)
    account, _ = _verify_credentials(
        runtime, role, client_address, body.email, body.current_password
    )
    password_hash = passwords.hash_password(body.new_password)
    with runtime.begin() as session:
        _lock_unchanged_account(session, account).password_hash = password_hash
        session.run(
            delete(TemporaryPassword).where(col(TemporaryPassword.account_id) == account.id)
        )
        revoke_sessions(session, col(LoginSession.account_id) == account.id)
        return start_session(session, account)


def reset_password(runtime: Runtime, role: AccountRole, client_address: str, email: str) -> None:
    """E-mails a temporary password. The current password stays valid."""
    with runtime.begin() as session:
        attempts.record_attempt(session, AuthAttemptKind.PASSWORD_RESET, email, client_address)
        account = _find_account(session, role, email)
        if account is None:
            return
        valid_password_count = session.exec(
            select(func.count()).where(
                TemporaryPassword.account_id == account.id,
                TemporaryPassword.expires_at > session.now,
            )
        ).one()
        if valid_password_count < MAX_VALID_TEMPORARY_PASSWORDS:
            queue_password_reset_email(session, account)


def _verify_credentials(
    runtime: Runtime, role: AccountRole, client_address: str, email: str, password: str
) -> tuple[Account, bool]:
    """Returns the account, and whether `password` is a temporary one."""
    with runtime.begin() as session:
        # Counted before the check, so that concurrent guesses count too.
        attempts.record_attempt(session, AuthAttemptKind.PASSWORD_CHECK, email, client_address)
        account = _find_account(session, role, email)
        is_temporary = account is not None and passwords.is_temporary_password(
            session, account.id, password
        )
    is_valid = is_temporary or passwords.verify_password(
        password, account.password_hash if account else None
    )
    if account is None or not is_valid:
        raise InvalidCredentialsError
    with runtime.begin() as session:
        attempts.clear_password_checks(session, email, client_address)
    return account, is_temporary


def _lock_unchanged_account(session: AppSession, verified: Account) -> Account:
    """Refuses when the account was deleted or its password changed while bcrypt ran."""
    account = session.get(Account, verified.id, with_for_update={"key_share": True})
    if account is None or account.password_hash != verified.password_hash:
        raise InvalidCredentialsError
    return account


def _find_account(session: AppSession, role: AccountRole, email: str) -> Account | None:
    return session.exec(select(Account).where(Account.email == email, Account.role == role)).first()
