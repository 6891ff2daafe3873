import secrets
from datetime import timedelta
from uuid import UUID

from passlib.context import CryptContext

from tenderway.accounts.tokens import compute_digest
from tenderway.core import rules
from tenderway.core.database import AppSession
from tenderway.core.errors import ErrorCode, InvalidInputError
from tenderway.models import TemporaryPassword

PASSWORD_CONTEXT = CryptContext(schemes=["bcrypt"])

INVITATION_LIFETIME = timedelta(days=7)
RESET_PASSWORD_LIFETIME = timedelta(hours=1)
# Without 0, o, 1, i and l, which are easy to misread.
TEMPORARY_PASSWORD_ALPHABET = "abcdefghjkmnpqrstuvwxyz23456789"


def hash_password(password: str) -> str:
    return PASSWORD_CONTEXT.hash(password)


def verify_password(password: str, password_hash: str | None) -> bool:
    """Takes equally long without a `password_hash`, so timing does not reveal accounts."""
    if len(password.encode()) > rules.PASSWORD_MAX_BYTES:
        return False
    return PASSWORD_CONTEXT.verify(password, password_hash)


def check_new_password(new_password: str, current_password: str) -> None:
    if len(new_password) < rules.PASSWORD_MIN_LENGTH:
        raise InvalidInputError(
            ErrorCode.PASSWORD_TOO_SHORT,
            f"newPassword must have at least {rules.PASSWORD_MIN_LENGTH} characters",
        )
    if len(new_password.encode()) > rules.PASSWORD_MAX_BYTES:
        raise InvalidInputError(
            ErrorCode.PASSWORD_TOO_LONG,
            f"newPassword must have at most {rules.PASSWORD_MAX_BYTES} bytes in UTF-8",
        )
    if new_password == current_password:
        raise InvalidInputError(
            ErrorCode.PASSWORD_UNCHANGED, "newPassword must differ from currentPassword"
        )


def issue_temporary_password(session: AppSession, account_id: UUID, lifetime: timedelta) -> str:
    groups = (
        "".join(secrets.choice(TEMPORARY_PASSWORD_ALPHABET) for _ in range(4)) for _ in range(3)
    )
    password = "-".join(groups)
    store_temporary_password(session, account_id, password, lifetime)
    return password


def store_temporary_password(
    session: AppSession, account_id: UUID, password: str, lifetime: timedelta
) -> None:
    session.add(
        TemporaryPassword(
            account_id=account_id,
            digest=_compute_temporary_digest(session, password),
            expires_at=session.now + lifetime,
        )
    )


def is_temporary_password(session: AppSession, account_id: UUID, password: str) -> bool:
    stored = session.get(
        TemporaryPassword, (account_id, _compute_temporary_digest(session, password))
    )
    return stored is not None and session.now < stored.expires_at


def _compute_temporary_digest(session: AppSession, password: str) -> str:
    # A password copied from an e-mail often gains spaces or a capital first letter.
    return compute_digest(session.settings, password.strip().lower())
