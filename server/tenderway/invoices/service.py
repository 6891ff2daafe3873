from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from tenderway.audit.service import record_action
from tenderway.core.database import AppSession
from tenderway.core.errors import ConflictError, ErrorCode, NotFoundError
from tenderway.core.principals import CurrentStaff
from tenderway.core.time_zones import convert_to_zone
from tenderway.invoices.schemas import InvoiceDecision, InvoiceLine
from tenderway.live.schemas import InvoiceUpdatedMessage
from tenderway.live.service import send_to_providers, send_to_staff
from tenderway.models import Appointment, Invoice, InvoiceCounter
from tenderway.models.enums import AuditAction, InvoiceStatus, NotificationType
from tenderway.notifications.service import notify_providers

DECISION_EFFECTS = {
    InvoiceStatus.ACCEPTED: (AuditAction.INVOICE_ACCEPTED, NotificationType.INVOICE_ACCEPTED),
    InvoiceStatus.DISPUTED: (AuditAction.INVOICE_DISPUTED, NotificationType.INVOICE_DISPUTED),
}


def submit_invoice(session: AppSession, appointment: Appointment, lines: list[InvoiceLine]) -> None:
    """The caller holds the appointment's row lock and calls this once, with the final step."""
    invoice = Invoice(
        number=_allocate_number(session, appointment),
        appointment_id=appointment.id,
        provider_id=appointment.winner_id,
        client_company_id=appointment.client_company_id,
        lines=[line.model_dump(mode="json") for line in lines],
        total_cents=sum(line.qty * line.unit_cents for line in lines),
        submitted_at=session.now,
    )
    session.add(invoice)
    appointment.invoice_number = invoice.number
    _announce_invoice(session, invoice)


def decide_invoice(
    session: AppSession, staff: CurrentStaff, invoice_id: UUID, decision: InvoiceDecision
) -> None:
    """Repeating the current decision changes nothing."""
    invoice = session.get(Invoice, invoice_id, with_for_update={"key_share": True})
    if invoice is None or invoice.client_company_id != staff.company_id:
        raise NotFoundError("invoice", invoice_id)
    is_dispute = decision.status == InvoiceStatus.DISPUTED
    if invoice.status == decision.status and (
        not is_dispute or invoice.dispute_reason == decision.reason
    ):
        return
    if invoice.status == InvoiceStatus.ACCEPTED:
        raise ConflictError(
            ErrorCode.INVOICE_ALREADY_ACCEPTED, f"invoice {invoice.number} is accepted"
        )
    invoice.status = decision.status
    invoice.decided_at = session.now
    invoice.dispute_reason = decision.reason if is_dispute else None
    audit_action, notification_type = DECISION_EFFECTS[decision.status]
    record_action(session, staff, audit_action, invoice, decision.reason)
    appointment = session.get_one(Appointment, invoice.appointment_id)
    notify_providers(session, [invoice.provider_id], notification_type, appointment, invoice)
    _announce_invoice(session, invoice)


def _allocate_number(session: AppSession, appointment: Appointment) -> str:
    year = convert_to_zone(session.now, appointment.time_zone).year
    number = session.run(
        insert(InvoiceCounter)
        .values(client_company_id=appointment.client_company_id, year=year, last_number=1)
        .on_conflict_do_update(
            index_elements=["client_company_id", "year"],
            set_={"last_number": col(InvoiceCounter.last_number) + 1},
        )
        .returning(col(InvoiceCounter.last_number))
    ).scalar_one()
    return f"INV-{year}-{number:05d}"


def _announce_invoice(session: AppSession, invoice: Invoice) -> None:
    message = InvoiceUpdatedMessage(
        invoice_id=invoice.id, appointment_id=invoice.appointment_id, status=invoice.status
    )
    send_to_providers(session, [invoice.provider_id], message)
    send_to_staff(session, invoice.client_company_id, message)
