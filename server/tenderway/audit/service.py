from uuid import UUID

from sqlalchemy import select
from sqlmodel import col, update

from tenderway.audit.schemas import AuditEntryOutput
from tenderway.core.database import AppSession, list_schema_columns
from tenderway.core.pagination import Page, PagedStatement, PageRequest
from tenderway.core.principals import CurrentStaff
from tenderway.models import Account, Appointment, AuditEntry, Invoice, Provider
from tenderway.models.enums import AuditAction, AuditSubjectType

AuditSubject = Appointment | Invoice | Provider | Account

SELECT_ENTRIES = select(*list_schema_columns(AuditEntry, AuditEntryOutput))


def record_action(
    session: AppSession,
    staff: CurrentStaff,
    action: AuditAction,
    subject: AuditSubject,
    reason: str | None = None,
) -> None:
    subject_type, subject_label = _describe_subject(subject)
    session.add(
        AuditEntry(
            client_company_id=staff.company_id,
            staff_id=staff.id,
            staff_name=staff.name,
            action=action,
            subject_type=subject_type,
            subject_id=subject.id,
            subject_label=subject_label,
            reason=reason,
            created_at=session.now,
        )
    )


def list_entries(
    session: AppSession, staff: CurrentStaff, action: AuditAction | None, page: PageRequest
) -> Page[AuditEntryOutput]:
    statement = SELECT_ENTRIES.where(col(AuditEntry.client_company_id) == staff.company_id)
    if action:
        statement = statement.where(col(AuditEntry.action) == action)
    return PagedStatement(
        statement, col(AuditEntry.created_at), col(AuditEntry.id), descending=True
    ).fetch_page(session, page, AuditEntryOutput.model_validate)


def list_subject_entries(session: AppSession, subject_ids: list[UUID]) -> list[AuditEntryOutput]:
    statement = SELECT_ENTRIES.where(col(AuditEntry.subject_id).in_(subject_ids))
    rows = session.fetch_rows(statement.order_by(col(AuditEntry.created_at)))
    return [AuditEntryOutput.model_validate(row) for row in rows]


def relabel_subject(session: AppSession, subject_id: UUID, subject_label: str) -> None:
    session.run(
        update(AuditEntry)
        .where(col(AuditEntry.subject_id) == subject_id)
        .values(subject_label=subject_label)
    )


def _describe_subject(subject: AuditSubject) -> tuple[AuditSubjectType, str]:
    match subject:
        case Appointment():
            patient_name = f"{subject.patient_first_name} {subject.patient_last_initial}."
            return AuditSubjectType.APPOINTMENT, patient_name
        case Invoice():
            return AuditSubjectType.INVOICE, subject.number
        case Provider():
            return AuditSubjectType.PROVIDER, subject.company_name
        case Account():
            return AuditSubjectType.ACCOUNT, subject.email
