"""Deletes rows that no rule or record needs any longer."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import tuple_
from sqlmodel import col, delete, select

from tenderway.accounts.attempts import ATTEMPT_WINDOW
from tenderway.core.database import AppSession
from tenderway.models import AuthAttempt, LoginSession, Notification, TemporaryPassword

NOTIFICATION_RETENTION = timedelta(days=30)
BATCH_SIZE = 10_000


def delete_expired_rows(session: AppSession) -> bool:
    """Returns whether more rows may have expired."""
    session.run(
        delete(AuthAttempt).where(col(AuthAttempt.created_at) <= session.now - ATTEMPT_WINDOW)
    )
    session.run(delete(TemporaryPassword).where(col(TemporaryPassword.expires_at) <= session.now))
    session.run(delete(LoginSession).where(col(LoginSession.expires_at) <= datetime.now(UTC)))
    expired_keys = (
        select(Notification.id, Notification.provider_id)
        .where(Notification.created_at <= session.now - NOTIFICATION_RETENTION)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    notification_key = tuple_(col(Notification.id), col(Notification.provider_id))
    return (
        session.run(delete(Notification).where(notification_key.in_(expired_keys))).rowcount
        == BATCH_SIZE
    )
