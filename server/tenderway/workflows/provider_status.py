"""Staff decisions that change which offers a provider may receive."""

from uuid import UUID

from sqlalchemy import not_
from sqlmodel import col, delete

from tenderway.accounts.emails import queue_approval_email
from tenderway.appointments.eligibility import IS_ELIGIBLE
from tenderway.appointments.offering import lock_company, offer_open_appointments
from tenderway.audit.service import record_action
from tenderway.bids.service import withdraw_live_bids
from tenderway.core.database import AppSession
from tenderway.core.errors import ConflictError, ErrorCode
from tenderway.core.principals import CurrentStaff
from tenderway.live.envelope import CloseCode
from tenderway.live.schemas import ProvidersUpdatedMessage
from tenderway.live.service import close_sockets, send_to_staff
from tenderway.models import Appointment, Offer, OfferDigestState, Provider
from tenderway.models.enums import RUNNING_STATUSES, AppointmentStatus, AuditAction, ProviderStatus
from tenderway.onboarding.service import lock_invitation
from tenderway.providers.commitments import list_commitments
from tenderway.providers.schemas import ProviderInput
from tenderway.providers.service import lock_provider


def approve_provider(session: AppSession, staff: CurrentStaff, account_id: UUID) -> UUID:
    lock_company(session, staff.company_id)
    account, invitation = lock_invitation(session, staff, account_id)
    if invitation.submitted_at is None:
        raise ConflictError(
            ErrorCode.ONBOARDING_INCOMPLETE, f"invitation {account_id} has not been submitted"
        )
    provider = Provider(
        **invitation.model_dump(include=set(ProviderInput.model_fields)),
        client_company_id=staff.company_id,
        auth_subject=account.id,
        created_at=session.now,
    )
    session.add(provider)
    session.delete(invitation)
    offer_open_appointments(session, provider.id)
    session.add(
        OfferDigestState(
            provider_id=provider.id, checked_through=session.now, next_email_allowed_at=session.now
        )
    )
    queue_approval_email(session, account)
    _record_change(session, staff, AuditAction.PROVIDER_APPROVED, provider)
    return provider.id


def edit_provider(
    session: AppSession, staff: CurrentStaff, provider_id: UUID, body: ProviderInput
) -> None:
    """Open offers follow the new services and languages. Won assignments are not affected."""
    lock_company(session, staff.company_id)
    provider = lock_provider(session, staff, provider_id)
    provider.sqlmodel_update(body.model_dump())
    _synchronize_offers(session, provider)
    _record_change(session, staff, AuditAction.PROVIDER_EDITED, provider)


def suspend_provider(
    session: AppSession, staff: CurrentStaff, provider_id: UUID, reason: str
) -> None:
    provider = lock_provider(session, staff, provider_id)
    if provider.status == ProviderStatus.SUSPENDED:
        return
    for commitment in list_commitments(session, [provider.id]):
        if commitment.appointment.status in RUNNING_STATUSES:
            raise ConflictError(
                ErrorCode.TRIP_IN_PROGRESS, f"trip {commitment.appointment.id} is in progress"
            )
    provider.status = ProviderStatus.SUSPENDED
    withdraw_live_bids(session, provider)
    close_sockets(session, filter(None, [provider.auth_subject]), CloseCode.SUSPENDED)
    _record_change(session, staff, AuditAction.PROVIDER_SUSPENDED, provider, reason)


def reinstate_provider(session: AppSession, staff: CurrentStaff, provider_id: UUID) -> None:
    lock_company(session, staff.company_id)
    provider = lock_provider(session, staff, provider_id)
    if provider.status == ProviderStatus.SUSPENDED:
        provider.status = ProviderStatus.ACTIVE
        _synchronize_offers(session, provider)
        _record_change(session, staff, AuditAction.PROVIDER_REINSTATED, provider)


def _synchronize_offers(session: AppSession, provider: Provider) -> None:
    is_ineligible = not_(IS_ELIGIBLE)
    withdraw_live_bids(session, provider, is_ineligible)
    session.run(
        delete(Offer).where(
            col(Offer.provider_id) == provider.id,
            col(Provider.id) == Offer.provider_id,
            col(Appointment.id) == Offer.appointment_id,
            col(Appointment.status) == AppointmentStatus.OFFERED,
            is_ineligible,
        )
    )
    offer_open_appointments(session, provider.id)


def _record_change(
    session: AppSession,
    staff: CurrentStaff,
    action: AuditAction,
    provider: Provider,
    reason: str | None = None,
) -> None:
    record_action(session, staff, action, provider, reason)
    send_to_staff(session, staff.company_id, ProvidersUpdatedMessage())
