from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlmodel import col, select

from tenderway.core.database import AppSession
from tenderway.models import Account, Device, Provider
from tenderway.notifications.schemas import NotificationPrefs


class EmailRecipient(NamedTuple):
    provider_id: UUID
    email: str
    prefs: NotificationPrefs


def list_email_recipients(
    session: AppSession, provider_ids: Sequence[UUID]
) -> list[EmailRecipient]:
    """Returns each provider's address with the toggles of their most recently updated device."""
    latest_prefs = (
        select(Device.prefs)
        .where(Device.provider_id == Provider.id)
        .order_by(col(Device.updated_at).desc())
        .limit(1)
        .scalar_subquery()
    )
    rows = session.exec(
        select(Provider.id, Account.email, latest_prefs)
        .join(Account, col(Account.id) == Provider.auth_subject)
        .where(col(Provider.id).in_(provider_ids))
    )
    return [
        EmailRecipient(provider_id, email, NotificationPrefs.model_validate(prefs or {}))
        for provider_id, email, prefs in rows
    ]
