"""Cancelling an appointment, alone or together with a linked replacement."""

from uuid import UUID

from tenderway.appointments.offering import list_offered_provider_ids, lock_company_for_share
from tenderway.appointments.schemas import AppointmentCreate, ReplaceProviderInput, RescheduleInput
from tenderway.appointments.service import lock_appointment, open_appointment
from tenderway.audit.service import record_action
from tenderway.bids.service import mark_live_bids_lost
from tenderway.core.database import AppSession, RowDict
from tenderway.core.errors import ConflictError, ErrorCode
from tenderway.core.principals import CurrentStaff
from tenderway.live.schemas import AppointmentCancelledMessage
from tenderway.live.service import announce_appointment_update, send_to_providers
from tenderway.models import Appointment
from tenderway.models.enums import AppointmentStatus, AuditAction, NotificationType
from tenderway.notifications.patient_notices import (
    issue_cancellation_notice,
    issue_rearrangement_notice,
)
from tenderway.notifications.service import notify_providers
from tenderway.trips.gaps import end_silence

CANCELLABLE_STATUSES = (
    AppointmentStatus.OFFERED,
    AppointmentStatus.AWARDED,
    AppointmentStatus.EN_ROUTE,
    AppointmentStatus.AT_PICKUP,
)
COPIED_FIELDS = {
    *AppointmentCreate.model_fields,
    "route_polyline",
    "is_route_estimated",
    "excluded_provider_ids",
} - {"id"}


def cancel_appointment(
    session: AppSession, staff: CurrentStaff, appointment_id: UUID, reason: str
) -> None:
    """Repeating a cancellation changes nothing."""
    appointment = lock_appointment(session, staff, appointment_id)
    if appointment.status != AppointmentStatus.CANCELLED:
        _cancel(session, appointment, reason)
        issue_cancellation_notice(session, appointment)
        record_action(session, staff, AuditAction.APPOINTMENT_CANCELLED, appointment, reason)


def reschedule_appointment(
    session: AppSession, staff: CurrentStaff, appointment_id: UUID, body: RescheduleInput
) -> UUID:
    lock_company_for_share(session, staff.company_id)
    appointment = lock_appointment(session, staff, appointment_id)
    record_action(session, staff, AuditAction.APPOINTMENT_RESCHEDULED, appointment, body.reason)
    return _rearrange(session, staff, appointment, body.reason, body.model_dump(exclude={"reason"}))


def replace_provider(
    session: AppSession, staff: CurrentStaff, appointment_id: UUID, body: ReplaceProviderInput
) -> UUID:
    lock_company_for_share(session, staff.company_id)
    appointment = lock_appointment(session, staff, appointment_id)
    if appointment.provider_id is None:
        raise ConflictError(
            ErrorCode.APPOINTMENT_NOT_AWARDED, f"appointment {appointment.id} has no provider"
        )
    record_action(session, staff, AuditAction.PROVIDER_REPLACED, appointment, body.reason)
    changes = body.model_dump(exclude={"reason"}, exclude_none=True)
    changes["excluded_provider_ids"] = [*appointment.excluded_provider_ids, appointment.provider_id]
    return _rearrange(session, staff, appointment, body.reason, changes)


def _rearrange(
    session: AppSession,
    staff: CurrentStaff,
    appointment: Appointment,
    reason: str,
    changes: RowDict,
) -> UUID:
    """Cancels `appointment` and offers a copy with `changes`. Returns the copy's id."""
    _cancel(session, appointment, reason)
    issue_rearrangement_notice(session, appointment)
    fields = appointment.model_dump(include=COPIED_FIELDS) | changes
    return open_appointment(session, staff, fields | {"replaces_appointment_id": appointment.id})


def _cancel(session: AppSession, appointment: Appointment, reason: str) -> None:
    if appointment.status not in CANCELLABLE_STATUSES:
        raise ConflictError(
            ErrorCode.APPOINTMENT_NOT_CANCELLABLE,
            f"appointment {appointment.id} is {appointment.status}",
        )
    appointment.status = AppointmentStatus.CANCELLED
    appointment.ended_at = session.now
    appointment.cancel_reason = reason
    end_silence(session, appointment)
    message = AppointmentCancelledMessage(appointment_id=appointment.id)
    if appointment.provider_id:
        send_to_providers(session, [appointment.provider_id], message)
        notify_providers(
            session, [appointment.provider_id], NotificationType.CANCELLED, appointment
        )
    else:
        send_to_providers(session, list_offered_provider_ids(session, appointment.id), message)
        mark_live_bids_lost(session, appointment, NotificationType.OFFER_CANCELLED)
    announce_appointment_update(session, appointment)
