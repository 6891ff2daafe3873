"""A fictional week in Phoenix, created through the real services with backdated transactions."""

from sqlmodel import col, delete, update

from dev.seed.people import seed_people
from dev.seed.week import seed_week
from tenderway.core.database import AppSession
from tenderway.models import Notification, OfferDigestState, OutboxBroadcast, OutboxEmail
from tenderway.models.enums import NotificationType


def seed_database(session: AppSession) -> None:
    now = session.now
    seed_week(session, seed_people(session), now)
    # The seeded history has already been delivered and mostly read.
    session.run(delete(OutboxBroadcast))
    session.run(delete(OutboxEmail))
    session.transient_broadcasts.clear()
    session.run(update(OfferDigestState).values(checked_through=now))
    session.run(
        update(Notification)
        .where(col(Notification.type) != NotificationType.INVOICE_DISPUTED)
        .values(read_at=now)
    )
