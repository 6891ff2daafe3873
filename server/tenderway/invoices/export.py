"""The invoice list as a CSV file for Excel."""

import csv
import io
import re
from decimal import Decimal

from tenderway.invoices.schemas import InvoiceLineKind, StaffInvoice

HEADER = (
    "Invoice",
    "Status",
    "Submitted",
    "Service date",
    "Provider",
    "Claim number",
    "Patient",
    "Service",
    "Service amount",
    "Waiting fee",
    "No-show fee",
    "Total",
    "Dispute reason",
)
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")
# Excel reads such text as a number or a date, and loses leading zeros or digits.
NUMBER_LIKE = re.compile(r"[\d\s.,:/$%-]+([eE][+-]?\d+)?")


def render_invoice_csv(invoices: list[StaffInvoice]) -> bytes:
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow(HEADER)
    writer.writerows(_build_row(invoice) for invoice in invoices)
    # Without the byte order mark, Excel does not read the file as UTF-8.
    return output.getvalue().encode("utf-8-sig")


def _build_row(invoice: StaffInvoice) -> tuple[str | Decimal, ...]:
    cents_by_kind = {line.kind: line.qty * line.unit_cents for line in invoice.lines}
    return (
        invoice.number,
        invoice.status,
        f"{invoice.submitted_at:%Y-%m-%d %H:%M}",
        f"{invoice.scheduled_pickup_at:%Y-%m-%d}",
        _escape_text(invoice.provider_company_name),
        _escape_text(invoice.claim_number or ""),
        _escape_text(f"{invoice.patient_first_name} {invoice.patient_last_initial}."),
        invoice.service_type,
        _convert_to_dollars(cents_by_kind.get(InvoiceLineKind.SERVICE, 0)),
        _convert_to_dollars(cents_by_kind.get(InvoiceLineKind.WAITING, 0)),
        _convert_to_dollars(cents_by_kind.get(InvoiceLineKind.NO_SHOW, 0)),
        _convert_to_dollars(invoice.total_cents),
        _escape_text(invoice.dispute_reason or ""),
    )


def _escape_text(text: str) -> str:
    """Prefixes an apostrophe where a spreadsheet would not keep `text` as text."""
    is_reinterpreted = text.startswith(FORMULA_PREFIXES) or NUMBER_LIKE.fullmatch(text)
    return f"'{text}" if is_reinterpreted else text


def _convert_to_dollars(cents: int) -> Decimal:
    return Decimal(cents).scaleb(-2)
