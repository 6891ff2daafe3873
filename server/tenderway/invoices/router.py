from uuid import UUID

from fastapi import APIRouter

from tenderway.api.callers import ProviderCaller
from tenderway.core.pagination import Page, PageQuery
from tenderway.invoices import queries
from tenderway.invoices.schemas import InvoiceDetail, InvoiceSummary, InvoiceTotals

router = APIRouter(tags=["invoices"])


@router.get("/invoices")
async def list_invoices(caller: ProviderCaller, page: PageQuery) -> Page[InvoiceSummary]:
    return await caller.run(queries.list_invoices, page)


@router.get("/invoice-totals")
async def sum_invoices(caller: ProviderCaller) -> InvoiceTotals:
    return await caller.run(queries.sum_invoices)


@router.get("/invoices/{id}")
async def get_invoice(caller: ProviderCaller, id: UUID) -> InvoiceDetail:
    return await caller.run(queries.get_invoice, id)
