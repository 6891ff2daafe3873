"""Invoices as their provider sees them."""

from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlmodel import col

from tenderway.core.database import AppSession, list_schema_columns
from tenderway.core.errors import NotFoundError
from tenderway.core.pagination import Page, PagedStatement, PageRequest
from tenderway.core.principals import CurrentProvider
from tenderway.invoices.schemas import InvoiceDetail, InvoiceSummary, InvoiceTotals
from tenderway.models import Appointment, Bid, ClientCompany, Invoice, TripEvent
from tenderway.models.enums import InvoiceStatus, TripEventType

SELECT_SUMMARIES = select(
    *list_schema_columns(Invoice, InvoiceSummary),
    col(Appointment.time_zone),
    col(Appointment.scheduled_pickup_at),
    col(Appointment.service_type),
).join_from(Invoice, Appointment)
IS_OWN_INVOICE = col(Invoice.provider_id) == bindparam("provider_id")
OWN_INVOICES = PagedStatement(
    SELECT_SUMMARIES.where(IS_OWN_INVOICE),
    col(Invoice.submitted_at),
    col(Invoice.id),
    descending=True,
)
SELECT_DETAIL = (
    SELECT_SUMMARIES.add_columns(
        col(ClientCompany.name).label("client_company_name"),
        col(Bid.amount_cents).label("bid_amount_cents"),
        col(Appointment.arrived_at).label("waiting_started_at"),
        col(TripEvent.at).label("waiting_ended_at"),
    )
    .join(ClientCompany, col(ClientCompany.id) == Invoice.client_company_id)
    .join(Bid, col(Bid.id) == Appointment.awarded_bid_id)
    .join(TripEvent, col(TripEvent.appointment_id) == Appointment.id)
    .where(
        IS_OWN_INVOICE,
        col(Invoice.id) == bindparam("invoice_id"),
        col(TripEvent.type).in_([TripEventType.ON_BOARD, TripEventType.NO_SHOW]),
    )
)
SUM_BY_STATUS = (
    select(col(Invoice.status), func.sum(Invoice.total_cents))
    .where(IS_OWN_INVOICE)
    .group_by(col(Invoice.status))
)


def list_invoices(
    session: AppSession, provider: CurrentProvider, page: PageRequest
) -> Page[InvoiceSummary]:
    return OWN_INVOICES.fetch_page(
        session, page, InvoiceSummary.model_validate, provider_id=provider.id
    )


def get_invoice(session: AppSession, provider: CurrentProvider, invoice_id: UUID) -> InvoiceDetail:
    rows = session.fetch_rows(SELECT_DETAIL, provider_id=provider.id, invoice_id=invoice_id)
    if not rows:
        raise NotFoundError("invoice", invoice_id)
    return InvoiceDetail.model_validate(rows[0])


def sum_invoices(session: AppSession, provider: CurrentProvider) -> InvoiceTotals:
    rows = session.run(SUM_BY_STATUS, provider_id=provider.id)
    cents_by_status = {row[0]: row[1] for row in rows}
    return InvoiceTotals(
        submitted_cents=cents_by_status.get(InvoiceStatus.SUBMITTED, 0),
        accepted_cents=cents_by_status.get(InvoiceStatus.ACCEPTED, 0),
        disputed_cents=cents_by_status.get(InvoiceStatus.DISPUTED, 0),
    )
