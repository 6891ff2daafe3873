from uuid import UUID

from sqlalchemy import func, select

from tenderway.appointments.offering import (
    list_offered_provider_ids,
    lock_company_for_share,
    offer_appointment,
)
from tenderway.appointments.schemas import AppointmentCreate, AppointmentUpdate
from tenderway.audit.service import record_action
from tenderway.core.database import AppSession, RowDict
from tenderway.core.errors import InvalidFieldError, NotFoundError
from tenderway.core.geo import Coordinate
from tenderway.core.ports import Route, RouteProvider
from tenderway.core.principals import CurrentStaff
from tenderway.core.time_zones import convert_to_zone, get_day_bounds
from tenderway.live.schemas import AppointmentUpdatedMessage
from tenderway.live.service import announce_appointment_update, send_to_providers
from tenderway.locations.routing import StraightLineRouteProvider
from tenderway.models import Appointment
from tenderway.models.enums import AppointmentStatus, AuditAction, PatientNoticeStatus, ServiceType
from tenderway.notifications.patient_notices import (
    close_undelivered_notices,
    issue_vehicle_notice_if_due,
)


def plan_route(route_provider: RouteProvider, body: AppointmentCreate) -> Route:
    """Can call the routing server, so it runs before the transaction."""
    pickup = Coordinate(body.pickup_lat, body.pickup_lng)
    if (
        body.service_type == ServiceType.INTERPRETING
        or body.dest_lat is None
        or body.dest_lng is None
    ):
        return StraightLineRouteProvider().find_route(pickup, pickup)
    return route_provider.find_route(pickup, Coordinate(body.dest_lat, body.dest_lng))


def create_appointment(
    session: AppSession,
    staff: CurrentStaff,
    appointment_id: UUID,
    body: AppointmentCreate,
    route: Route,
) -> None:
    """Repeating it with the same `appointment_id` changes nothing."""
    lock_company_for_share(session, staff.company_id)
    if _is_id_taken(session, appointment_id):
        return
    fields: RowDict = {
        "route_polyline": route.polyline,
        "is_route_estimated": route.is_estimated,
        "est_distance_km": route.distance_km,
        "est_duration_min": route.duration_min,
    } | body.model_dump(exclude_none=True)
    if body.service_type == ServiceType.TRANSPORT:
        fields["session_duration_min"] = None
    if body.service_type == ServiceType.INTERPRETING:
        fields |= {
            "dest_address": body.pickup_address,
            "dest_area": body.pickup_area,
            "dest_lat": body.pickup_lat,
            "dest_lng": body.pickup_lng,
            "round_trip": False,
        }
    open_appointment(session, staff, fields | {"id": appointment_id})


def open_appointment(session: AppSession, staff: CurrentStaff, fields: RowDict) -> UUID:
    """Stores an appointment and offers it. The caller holds `lock_company_for_share`."""
    pickup_day = convert_to_zone(fields["scheduled_pickup_at"], fields["time_zone"]).date()
    day_start, day_end = get_day_bounds(pickup_day, fields["time_zone"])
    appointment = Appointment(
        **fields,
        client_company_id=staff.company_id,
        pickup_day_starts_at=day_start,
        pickup_day_ends_at=day_end,
        created_at=session.now,
    )
    if appointment.bid_deadline <= session.now:
        raise InvalidFieldError("bidDeadline", "must be in the future")
    if appointment.bid_deadline > appointment.scheduled_pickup_at:
        raise InvalidFieldError("bidDeadline", "must not be after scheduledPickupAt")
    _check_return_time(appointment)
    session.add(appointment)
    offer_appointment(session, appointment)
    record_action(session, staff, AuditAction.APPOINTMENT_CREATED, appointment)
    announce_appointment_update(session, appointment)
    return appointment.id


def edit_appointment(
    session: AppSession, staff: CurrentStaff, appointment_id: UUID, body: AppointmentUpdate
) -> None:
    appointment = lock_appointment(session, staff, appointment_id)
    previous_contact = (appointment.patient_email, appointment.patient_language)
    appointment.sqlmodel_update(body.model_dump(exclude_unset=True, exclude={"reason"}))
    _check_return_time(appointment)
    if (appointment.patient_email, appointment.patient_language) != previous_contact:
        issue_vehicle_notice_if_due(session, appointment)
    if (
        appointment.status == AppointmentStatus.OFFERED
        and "return_pickup_at" in body.model_fields_set
    ):
        message = AppointmentUpdatedMessage(appointment_id=appointment.id)
        send_to_providers(session, list_offered_provider_ids(session, appointment.id), message)
    record_action(session, staff, AuditAction.APPOINTMENT_EDITED, appointment, body.reason)
    announce_appointment_update(session, appointment)


def record_patient_call(session: AppSession, staff: CurrentStaff, appointment_id: UUID) -> None:
    appointment = lock_appointment(session, staff, appointment_id)
    if close_undelivered_notices(session, appointment, PatientNoticeStatus.CALLED):
        record_action(session, staff, AuditAction.PATIENT_CALLED, appointment)
        announce_appointment_update(session, appointment)


def get_appointment(session: AppSession, staff: CurrentStaff, appointment_id: UUID) -> Appointment:
    appointment = session.get(Appointment, appointment_id)
    if appointment is None or appointment.client_company_id != staff.company_id:
        raise NotFoundError("appointment", appointment_id)
    return appointment


def lock_appointment(session: AppSession, staff: CurrentStaff, appointment_id: UUID) -> Appointment:
    appointment = get_appointment(session, staff, appointment_id)
    session.refresh(appointment, with_for_update={"key_share": True})
    return appointment


def _is_id_taken(session: AppSession, appointment_id: UUID) -> bool:
    # No row exists to lock yet, so an advisory lock serializes concurrent repeats.
    session.run(select(func.pg_advisory_xact_lock(func.hashtext(str(appointment_id)))))
    return session.get(Appointment, appointment_id) is not None


def _check_return_time(appointment: Appointment) -> None:
    if appointment.return_pickup_at is None:
        return
    if not appointment.round_trip:
        raise InvalidFieldError("returnPickupAt", "requires roundTrip")
    if appointment.return_pickup_at <= appointment.scheduled_pickup_at:
        raise InvalidFieldError("returnPickupAt", "must be after scheduledPickupAt")
