"""Periodic jobs. Each claims rows with SKIP LOCKED and returns whether more may be due."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import ColumnElement, func
from sqlmodel import col, not_, select

from tenderway.core import rules
from tenderway.core.database import AppSession
from tenderway.live.service import announce_appointment_update
from tenderway.models import Appointment, ClientCompany, Offer, OfferDigestState, Provider
from tenderway.models.enums import AppointmentStatus, NotificationType, ProviderStatus
from tenderway.notifications.emails import queue_email
from tenderway.notifications.formatting import format_local_time
from tenderway.notifications.patient_notices import issue_vehicle_notice_if_due
from tenderway.notifications.recipients import list_email_recipients
from tenderway.notifications.service import notify_providers
from tenderway.notifications.texts import OFFER_DIGEST_EMAIL

BATCH_SIZE = 100
# An offer counts as unopened only after the provider has had this long to open it.
OFFER_DIGEST_DELAY = timedelta(minutes=2)


def send_due_reminders(session: AppSession) -> bool:
    appointments = _claim_assignments(
        session, rules.REMINDER_LEAD_TIME, col(Appointment.is_reminder_pending).is_(True)
    )
    for appointment in appointments:
        appointment.is_reminder_pending = False
        notify_providers(session, [appointment.winner_id], NotificationType.REMINDER, appointment)
    return len(appointments) == BATCH_SIZE


def issue_due_patient_notices(session: AppSession) -> bool:
    appointments = _claim_assignments(
        session, rules.PATIENT_NOTICE_LEAD_TIME, not_(col(Appointment.is_patient_notice_issued))
    )
    for appointment in appointments:
        issue_vehicle_notice_if_due(session, appointment)
        announce_appointment_update(session, appointment)
    return len(appointments) == BATCH_SIZE


def queue_offer_digests(session: AppSession) -> bool:
    cutoff = session.now - OFFER_DIGEST_DELAY
    due_states = session.exec(
        select(OfferDigestState)
        .where(OfferDigestState.next_email_allowed_at <= session.now)
        .with_for_update(skip_locked=True)
    )
    states = {state.provider_id: state for state in due_states}
    unopened_rows = session.exec(
        select(
            Offer.provider_id,
            func.count(),
            func.min(Appointment.bid_deadline),
            ClientCompany.time_zone,
        )
        .join(OfferDigestState, col(OfferDigestState.provider_id) == Offer.provider_id)
        .join(Appointment, col(Appointment.id) == Offer.appointment_id)
        .join(Provider, col(Provider.id) == Offer.provider_id)
        .join(ClientCompany, col(ClientCompany.id) == Provider.client_company_id)
        .where(
            col(OfferDigestState.provider_id).in_(states),
            Offer.sent_at > OfferDigestState.checked_through,
            Offer.sent_at <= cutoff,
            col(Offer.opened_at).is_(None),
            Appointment.status == AppointmentStatus.OFFERED,
            Appointment.bid_deadline > session.now,
            Provider.status == ProviderStatus.ACTIVE,
        )
        .group_by(col(Offer.provider_id), col(ClientCompany.time_zone))
    )
    unopened = {row[0]: row[1:] for row in unopened_rows}
    for provider_id, email, prefs in list_email_recipients(session, list(unopened)):
        if prefs.offers:
            offer_count, first_deadline, time_zone = unopened[provider_id]
            time = format_local_time(first_deadline, time_zone, prefs.language)
            subject, body = (
                template.format(offer_count=offer_count, time=time)
                for template in OFFER_DIGEST_EMAIL[prefs.language]
            )
            queue_email(session, email, subject, body)
            states[provider_id].next_email_allowed_at = session.now + rules.OFFER_DIGEST_INTERVAL
    for state in states.values():
        state.checked_through = max(state.checked_through, cutoff)
    return False


def _claim_assignments(
    session: AppSession, lead_time: timedelta, is_pending: ColumnElement[bool]
) -> Sequence[Appointment]:
    """Locks active providers' awarded appointments whose pickup is at most `lead_time` ahead."""
    return session.exec(
        select(Appointment)
        .join(Provider, col(Provider.id) == Appointment.provider_id)
        .where(
            Provider.status == ProviderStatus.ACTIVE,
            Appointment.status == AppointmentStatus.AWARDED,
            Appointment.scheduled_pickup_at > session.now,
            Appointment.scheduled_pickup_at <= session.now + lead_time,
            is_pending,
        )
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True, key_share=True, of=Appointment)
    ).all()
