"""Rate limits on password checks and resets.

They are keyed by the client's address, so a stranger elsewhere cannot lock an account.
"""

from datetime import timedelta

from sqlalchemy import func
from sqlmodel import col, delete, select

from tenderway.core.database import AppSession
from tenderway.core.errors import RateLimitedError
from tenderway.core.rules import to_whole_minutes
from tenderway.models import AuthAttempt
from tenderway.models.enums import AuthAttemptKind

ATTEMPT_WINDOW = timedelta(minutes=15)
MAX_ATTEMPTS_PER_EMAIL_AND_ADDRESS = {
    AuthAttemptKind.PASSWORD_CHECK: 10,
    AuthAttemptKind.PASSWORD_RESET: 3,
}
MAX_ATTEMPTS_PER_ADDRESS = 100


def record_attempt(
    session: AppSession, kind: AuthAttemptKind, email: str, client_address: str
) -> None:
    address_count, email_count = session.exec(
        select(func.count(), func.count().filter(col(AuthAttempt.email) == email)).where(
            AuthAttempt.kind == kind,
            AuthAttempt.client_address == client_address,
            AuthAttempt.created_at > session.now - ATTEMPT_WINDOW,
        )
    ).one()
    if (
        email_count >= MAX_ATTEMPTS_PER_EMAIL_AND_ADDRESS[kind]
        or address_count >= MAX_ATTEMPTS_PER_ADDRESS
    ):
        raise RateLimitedError(
            f"too many {kind} attempts in {to_whole_minutes(ATTEMPT_WINDOW)} min"
        )
    session.add(
        AuthAttempt(kind=kind, email=email, client_address=client_address, created_at=session.now)
    )


def clear_password_checks(session: AppSession, email: str, client_address: str) -> None:
    session.run(
        delete(AuthAttempt).where(
            col(AuthAttempt.kind) == AuthAttemptKind.PASSWORD_CHECK,
            col(AuthAttempt.email) == email,
            col(AuthAttempt.client_address) == client_address,
        )
    )
