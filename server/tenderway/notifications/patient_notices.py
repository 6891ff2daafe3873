"""Notices to the patient. Callers hold the appointment's row lock."""

from collections.abc import Mapping

from sqlmodel import col, delete, select, update

from tenderway.core import rules
from tenderway.core.database import AppSession
from tenderway.models import (
    Appointment,
    ClientCompany,
    OutboxEmail,
    PatientNotice,
    Provider,
    Vehicle,
)
from tenderway.models.enums import (
    UNFINISHED_ASSIGNMENT_STATUSES,
    PatientNoticeKind,
    PatientNoticeStatus,
    ServiceType,
)
from tenderway.notifications import texts
from tenderway.notifications.emails import UNDELIVERED_STATUSES, queue_email
from tenderway.notifications.formatting import format_local_time, format_vehicle
from tenderway.notifications.schemas import MessageLanguage


def issue_vehicle_notice_if_due(session: AppSession, appointment: Appointment) -> None:
    """Issues the notice, or issues it again, once pickup is within the notice's lead time."""
    notice_time = appointment.scheduled_pickup_at - rules.PATIENT_NOTICE_LEAD_TIME
    if appointment.status not in UNFINISHED_ASSIGNMENT_STATUSES or session.now < notice_time:
        return
    appointment.is_patient_notice_issued = True
    values = {"provider": session.get_one(Provider, appointment.provider_id).company_name}
    templates = texts.PATIENT_INTERPRETER_NOTICE
    if appointment.vehicle_id:
        vehicle = session.get_one(Vehicle, appointment.vehicle_id)
        values |= {"vehicle": format_vehicle(vehicle), "plate": vehicle.plate}
        templates = texts.PATIENT_RIDE_NOTICE
    _issue_notice(session, appointment, PatientNoticeKind.VEHICLE, templates, values)


def issue_cancellation_notice(session: AppSession, appointment: Appointment) -> None:
    """Tells a patient who was given a vehicle notice, or was promised one by a rearrangement."""
    if appointment.is_patient_notice_issued or appointment.replaces_appointment_id:
        templates = texts.PATIENT_CANCELLED_NOTICE
        _issue_notice(session, appointment, PatientNoticeKind.CANCELLED, templates, {})


def issue_rearrangement_notice(session: AppSession, appointment: Appointment) -> None:
    templates = texts.PATIENT_REARRANGED_NOTICE
    _issue_notice(session, appointment, PatientNoticeKind.REARRANGED, templates, {})


def close_undelivered_notices(
    session: AppSession, appointment: Appointment, status: PatientNoticeStatus
) -> int:
    """Gives the undelivered notices `status`, drops their e-mails and returns their count."""
    is_undelivered = (
        col(PatientNotice.appointment_id) == appointment.id,
        col(PatientNotice.status).in_(UNDELIVERED_STATUSES),
    )
    # The e-mail is locked before the notice, as in `send_next_email`.
    email_ids = select(PatientNotice.outbox_email_id).where(*is_undelivered)
    session.run(delete(OutboxEmail).where(col(OutboxEmail.id).in_(email_ids)))
    delivered_at = session.now if status == PatientNoticeStatus.CALLED else None
    return session.run(
        update(PatientNotice)
        .where(*is_undelivered)
        .values(status=status, delivered_at=delivered_at)
    ).rowcount


def _issue_notice(
    session: AppSession,
    appointment: Appointment,
    kind: PatientNoticeKind,
    templates: Mapping[str, texts.EmailText],
    values: Mapping[str, str],
) -> None:
    close_undelivered_notices(session, appointment, PatientNoticeStatus.SUPERSEDED)
    subject, body = _render_notice(session, appointment, templates, values)
    notice = PatientNotice(
        appointment_id=appointment.id,
        kind=kind,
        status=PatientNoticeStatus.NEEDS_CALL,
        text=body,
        created_at=session.now,
    )
    if appointment.patient_email:
        notice.status = PatientNoticeStatus.QUEUED
        notice.outbox_email_id = queue_email(session, appointment.patient_email, subject, body).id
    session.add(notice)


def _render_notice(
    session: AppSession,
    appointment: Appointment,
    templates: Mapping[str, texts.EmailText],
    values: Mapping[str, str],
) -> texts.EmailText:
    spoken_language = appointment.patient_language or appointment.language_code
    language: MessageLanguage = "es" if spoken_language == "es" else "en"
    is_interpreting = appointment.service_type == ServiceType.INTERPRETING
    service_names = texts.PATIENT_INTERPRETING_NAME if is_interpreting else texts.PATIENT_RIDE_NAME
    time = format_local_time(appointment.scheduled_pickup_at, appointment.time_zone, language)
    subject, body = (
        template.format(time=time, service=service_names[language], **values)
        for template in templates[language]
    )
    company = session.get_one(ClientCompany, appointment.client_company_id)
    letter = texts.PATIENT_LETTER[language].format(
        first_name=appointment.patient_first_name,
        body=body,
        company=company.name,
        phone=company.dispatch_phone,
    )
    return texts.EmailText(subject, letter)
