"""Completes a deletion request. Invoices and the provider's company name stay."""

from uuid import UUID

from sqlmodel import col, delete, select, update

from tenderway.accounts.emails import queue_erasure_email
from tenderway.accounts.service import delete_account
from tenderway.audit.service import record_action, relabel_subject
from tenderway.bids.service import withdraw_live_bids
from tenderway.core.database import AppSession
from tenderway.core.errors import ConflictError, ErrorCode
from tenderway.core.principals import CurrentStaff
from tenderway.live.schemas import ProvidersUpdatedMessage
from tenderway.live.service import send_to_staff
from tenderway.models import (
    Account,
    Appointment,
    Bid,
    DeletionRequest,
    Device,
    Notification,
    OfferDigestState,
    PatientNotice,
    Provider,
    TrackPoint,
    TripEvent,
    Vehicle,
)
from tenderway.models.enums import AuditAction, DeletionStatus, PatientNoticeKind, ProviderStatus
from tenderway.onboarding.documents import delete_account_documents
from tenderway.providers.deletion_requests import get_company_request
from tenderway.providers.schemas import StaffDeletionRequest

ERASED_NOTICE_TEXT = "The text was erased at the provider's request."


def complete_deletion_request(
    session: AppSession, staff: CurrentStaff, request_id: UUID
) -> StaffDeletionRequest:
    provider_id = get_company_request(session, staff, request_id).provider_id
    provider = session.get_one(Provider, provider_id, with_for_update={"key_share": True})
    # Read again under the provider's lock, which excludes a concurrent award or completion.
    request = get_company_request(session, staff, request_id)
    if request.status == DeletionStatus.DONE:
        return request
    if request.unfinished_assignment_count:
        raise ConflictError(
            ErrorCode.ASSIGNMENTS_UNFINISHED,
            f"unfinishedAssignmentCount must be 0, got {request.unfinished_assignment_count}",
        )
    withdraw_live_bids(session, provider)
    _erase_trip_data(session, provider)
    _erase_identity(session, provider)
    session.run(
        update(DeletionRequest)
        .filter_by(id=request_id)
        .values(status=DeletionStatus.DONE, completed_at=session.now)
    )
    record_action(session, staff, AuditAction.PROVIDER_ERASED, provider)
    send_to_staff(session, staff.company_id, ProvidersUpdatedMessage())
    return get_company_request(session, staff, request_id)


def _erase_trip_data(session: AppSession, provider: Provider) -> None:
    won_ids = select(Appointment.id).where(Appointment.provider_id == provider.id)
    session.run(update(Appointment).filter_by(provider_id=provider.id).values(vehicle_id=None))
    session.run(update(Bid).filter_by(provider_id=provider.id).values(vehicle_id=None, note=""))
    session.run(delete(Vehicle).filter_by(provider_id=provider.id))
    session.run(delete(TrackPoint).where(col(TrackPoint.appointment_id).in_(won_ids)))
    session.run(
        update(TripEvent)
        .where(col(TripEvent.appointment_id).in_(won_ids))
        .values(lat=None, lng=None)
    )
    # A vehicle notice describes the vehicle and its plate.
    session.run(
        update(PatientNotice)
        .where(col(PatientNotice.appointment_id).in_(won_ids))
        .filter_by(kind=PatientNoticeKind.VEHICLE)
        .values(text=ERASED_NOTICE_TEXT)
    )


def _erase_identity(session: AppSession, provider: Provider) -> None:
    account = session.get_one(Account, provider.auth_subject, with_for_update=True)
    provider.auth_subject = None
    provider.contact_name = ""
    provider.phone = ""
    provider.status = ProviderStatus.SUSPENDED
    provider.erased_at = session.now
    for table in (Device, Notification, OfferDigestState):
        session.run(delete(table).filter_by(provider_id=provider.id))
    relabel_subject(session, account.id, provider.company_name)
    delete_account_documents(session, account.id)
    delete_account(session, account)
    queue_erasure_email(session, account)
