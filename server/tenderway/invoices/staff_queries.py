"""Invoices as the billed company's staff see them."""

from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col

from tenderway.appointments.search import match_appointment_words
from tenderway.core.database import AppSession
from tenderway.core.errors import ErrorCode, InvalidInputError, NotFoundError
from tenderway.core.pagination import Page, PagedStatement, PageRequest
from tenderway.core.principals import CurrentStaff
from tenderway.core.time_zones import get_day_bounds
from tenderway.invoices.queries import SELECT_SUMMARIES
from tenderway.invoices.schemas import InvoiceFilter, StaffInvoice
from tenderway.models import Appointment, ClientCompany, Invoice, Provider

MAX_EXPORT_ROWS = 50_000

SELECT_STAFF_INVOICES = SELECT_SUMMARIES.add_columns(
    col(Invoice.provider_id),
    col(Provider.company_name).label("provider_company_name"),
    col(Appointment.claim_number),
    col(Appointment.patient_first_name),
    col(Appointment.patient_last_initial),
).join(Provider, col(Provider.id) == Invoice.provider_id)


def list_company_invoices(
    session: AppSession, staff: CurrentStaff, invoice_filter: InvoiceFilter, page: PageRequest
) -> Page[StaffInvoice]:
    statement = SELECT_STAFF_INVOICES.where(*_build_conditions(session, staff, invoice_filter))
    return PagedStatement(
        statement, col(Invoice.submitted_at), col(Invoice.id), descending=True
    ).fetch_page(session, page, StaffInvoice.model_validate)


def list_invoices_for_export(
    session: AppSession, staff: CurrentStaff, invoice_filter: InvoiceFilter
) -> list[StaffInvoice]:
    page = list_company_invoices(session, staff, invoice_filter, PageRequest(limit=MAX_EXPORT_ROWS))
    if page.next_cursor:
        raise InvalidInputError(
            ErrorCode.EXPORT_TOO_LARGE,
            f"the filter matches more than {MAX_EXPORT_ROWS} invoices; narrow from and to",
        )
    return page.items


def get_company_invoice(session: AppSession, staff: CurrentStaff, invoice_id: UUID) -> StaffInvoice:
    rows = session.fetch_rows(
        SELECT_STAFF_INVOICES.where(
            col(Invoice.id) == invoice_id, col(Invoice.client_company_id) == staff.company_id
        )
    )
    if not rows:
        raise NotFoundError("invoice", invoice_id)
    return StaffInvoice.model_validate(rows[0])


def _build_conditions(
    session: AppSession, staff: CurrentStaff, invoice_filter: InvoiceFilter
) -> list[ColumnElement[bool]]:
    time_zone = session.get_one(ClientCompany, staff.company_id).time_zone
    conditions = [
        col(Invoice.client_company_id) == staff.company_id,
        match_appointment_words(session, staff.company_id, invoice_filter.query),
    ]
    if invoice_filter.status:
        conditions.append(col(Invoice.status) == invoice_filter.status)
    if invoice_filter.provider_id:
        conditions.append(col(Invoice.provider_id) == invoice_filter.provider_id)
    if invoice_filter.first_day:
        start, _ = get_day_bounds(invoice_filter.first_day, time_zone)
        conditions.append(col(Invoice.submitted_at) >= start)
    if invoice_filter.last_day:
        _, end = get_day_bounds(invoice_filter.last_day, time_zone)
        conditions.append(col(Invoice.submitted_at) < end)
    return conditions
