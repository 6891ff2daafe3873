from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Response
from fastapi.concurrency import run_in_threadpool

from tenderway.api.callers import StaffCaller
from tenderway.core.pagination import Page, PageQuery
from tenderway.core.schemas import CalendarDate, SearchText
from tenderway.invoices import service, staff_queries
from tenderway.invoices.export import render_invoice_csv
from tenderway.invoices.schemas import InvoiceDecision, InvoiceFilter, StaffInvoice
from tenderway.models.enums import InvoiceStatus

router = APIRouter(tags=["staff: invoices"])


class CsvResponse(Response):
    media_type = "text/csv"


async def read_invoice_filter(
    q: SearchText = "",
    status: InvoiceStatus | None = None,
    provider_id: Annotated[UUID | None, Query(alias="providerId")] = None,
    first_day: Annotated[CalendarDate | None, Query(alias="from")] = None,
    last_day: Annotated[CalendarDate | None, Query(alias="to")] = None,
) -> InvoiceFilter:
    return InvoiceFilter(q, status, provider_id, first_day, last_day)


InvoiceFilterQuery = Annotated[InvoiceFilter, Depends(read_invoice_filter)]


@router.get("/staff/invoices")
async def list_company_invoices(
    caller: StaffCaller, invoice_filter: InvoiceFilterQuery, page: PageQuery
) -> Page[StaffInvoice]:
    return await caller.run(staff_queries.list_company_invoices, invoice_filter, page)


@router.get("/staff/invoice-export", response_class=CsvResponse)
async def export_invoices(caller: StaffCaller, invoice_filter: InvoiceFilterQuery) -> CsvResponse:
    invoices = await caller.run(staff_queries.list_invoices_for_export, invoice_filter)
    return CsvResponse(
        await run_in_threadpool(render_invoice_csv, invoices),
        headers={"Content-Disposition": 'attachment; filename="invoices.csv"'},
    )


@router.get("/staff/invoices/{id}")
async def get_company_invoice(caller: StaffCaller, id: UUID) -> StaffInvoice:
    return await caller.run(staff_queries.get_company_invoice, id)


@router.patch("/staff/invoices/{id}")
async def decide_invoice(caller: StaffCaller, id: UUID, body: InvoiceDecision) -> StaffInvoice:
    return await caller.run_command(
        staff_queries.get_company_invoice, service.decide_invoice, id, body
    )
