from uuid import UUID

from tenderway.appointments.service import get_appointment
from tenderway.audit.service import record_action
from tenderway.core import rules
from tenderway.core.database import AppSession
from tenderway.core.errors import ConflictError, ErrorCode
from tenderway.core.principals import CurrentProvider, CurrentStaff
from tenderway.live.service import announce_appointment_update
from tenderway.models import Appointment
from tenderway.models.enums import UNFINISHED_ASSIGNMENT_STATUSES, AuditAction
from tenderway.notifications.patient_notices import issue_vehicle_notice_if_due
from tenderway.trips.assignments import Assignment, get_won_appointment, open_assignment
from tenderway.trips.schemas import StaffVehicleChange
from tenderway.vehicles.suitability import check_vehicle_suitability, lock_vehicle_for_share


def change_own_vehicle(
    session: AppSession, provider: CurrentProvider, appointment_id: UUID, vehicle_id: UUID
) -> Assignment:
    appointment = get_won_appointment(session, provider, appointment_id)
    cutoff = appointment.scheduled_pickup_at - rules.VEHICLE_CHANGE_CUTOFF
    if session.now > cutoff:
        raise ConflictError(
            ErrorCode.VEHICLE_CHANGE_CLOSED, f"vehicleId was editable until {cutoff.isoformat()}"
        )
    _assign_vehicle(session, appointment, vehicle_id)
    return open_assignment(session, provider, appointment_id)


def change_vehicle_as_staff(
    session: AppSession, staff: CurrentStaff, appointment_id: UUID, body: StaffVehicleChange
) -> None:
    appointment = get_appointment(session, staff, appointment_id)
    _assign_vehicle(session, appointment, body.vehicle_id)
    record_action(session, staff, AuditAction.VEHICLE_CHANGED, appointment, body.reason)


def _assign_vehicle(session: AppSession, appointment: Appointment, vehicle_id: UUID) -> None:
    _check_unfinished(appointment)
    equipment = lock_vehicle_for_share(session, appointment.winner_id, vehicle_id)
    # The appointment is locked after the vehicle, so its status is checked again.
    session.refresh(appointment, with_for_update={"key_share": True})
    _check_unfinished(appointment)
    check_vehicle_suitability(equipment, appointment.service_type, appointment.mobility)
    if appointment.vehicle_id != vehicle_id:
        appointment.vehicle_id = vehicle_id
        issue_vehicle_notice_if_due(session, appointment)
        announce_appointment_update(session, appointment)


def _check_unfinished(appointment: Appointment) -> None:
    if appointment.status not in UNFINISHED_ASSIGNMENT_STATUSES:
        raise ConflictError(
            ErrorCode.APPOINTMENT_NOT_AWARDED,
            f"appointment {appointment.id} is {appointment.status}",
        )
