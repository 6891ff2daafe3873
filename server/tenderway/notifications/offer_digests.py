"""One e-mail per provider and interval about the offers that they have not opened."""

from datetime import timedelta

from sqlalchemy import bindparam, func, select, true
from sqlmodel import col, update

from tenderway.core import rules
from tenderway.core.database import AppSession, RowDict
from tenderway.models import Appointment, ClientCompany, Offer, OfferDigestState, Provider
from tenderway.models.enums import AppointmentStatus, ProviderStatus
from tenderway.notifications.emails import queue_email
from tenderway.notifications.formatting import format_local_time
from tenderway.notifications.recipients import EmailRecipient, list_email_recipients
from tenderway.notifications.texts import OFFER_DIGEST_EMAIL

# An offer counts as unopened only after the provider has had this long to open it.
OFFER_DIGEST_DELAY = timedelta(minutes=2)

UNOPENED_OFFERS = (
    select(
        func.count().label("offer_count"),
        func.min(Appointment.bid_deadline).label("first_deadline"),
    )
    .join_from(Offer, Appointment)
    .where(
        col(Offer.provider_id) == OfferDigestState.provider_id,
        col(Offer.sent_at) > OfferDigestState.checked_through,
        col(Offer.sent_at) <= bindparam("cutoff"),
        col(Offer.opened_at).is_(None),
        col(Appointment.status) == AppointmentStatus.OFFERED,
        col(Appointment.bid_deadline) > bindparam("now"),
    )
    .correlate(OfferDigestState)
    .lateral()
)
CLAIM_DUE_DIGESTS = (
    select(col(OfferDigestState.provider_id), col(ClientCompany.time_zone), *UNOPENED_OFFERS.c)
    .join_from(OfferDigestState, Provider)
    .join(ClientCompany)
    .join(UNOPENED_OFFERS, true())
    .where(
        col(OfferDigestState.next_email_allowed_at) <= bindparam("now"),
        col(OfferDigestState.checked_through) < bindparam("cutoff"),
        col(Provider.status) == ProviderStatus.ACTIVE,
    )
    .with_for_update(skip_locked=True, of=OfferDigestState)
)


def queue_offer_digests(session: AppSession) -> bool:
    """Handles every due provider in one batch, so it never reports more work."""
    cutoff = session.now - OFFER_DIGEST_DELAY
    rows = session.fetch_rows(CLAIM_DUE_DIGESTS, now=session.now, cutoff=cutoff)
    digests = {row["provider_id"]: row for row in rows if row["offer_count"]}
    recipients = [
        item for item in list_email_recipients(session, list(digests)) if item.prefs.offers
    ]
    for recipient in recipients:
        _queue_digest(session, recipient, digests[recipient.provider_id])
    provider_id = col(OfferDigestState.provider_id)
    session.run(
        update(OfferDigestState)
        .where(provider_id.in_([row["provider_id"] for row in rows]))
        .values(checked_through=cutoff)
    )
    session.run(
        update(OfferDigestState)
        .where(provider_id.in_([recipient.provider_id for recipient in recipients]))
        .values(next_email_allowed_at=session.now + rules.OFFER_DIGEST_INTERVAL)
    )
    return False


def _queue_digest(session: AppSession, recipient: EmailRecipient, digest: RowDict) -> None:
    language = recipient.prefs.language
    time = format_local_time(digest["first_deadline"], digest["time_zone"], language)
    subject, body = (
        template.format(offer_count=digest["offer_count"], time=time)
        for template in OFFER_DIGEST_EMAIL[language]
    )
    queue_email(session, recipient.email, subject, body)
