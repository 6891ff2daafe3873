"""Invoice lines. All amounts are integer cents."""

from datetime import timedelta

from tenderway.core import rules
from tenderway.invoices.schemas import InvoiceLine, InvoiceLineKind
from tenderway.models.enums import ServiceType

SERVICE_LABELS = {
    ServiceType.TRANSPORT: "Transport",
    ServiceType.INTERPRETING: "Interpreting",
    ServiceType.BOTH: "Transport and interpreting",
}


def compute_no_show_fee_cents(bid_amount_cents: int) -> int:
    """Returns half of the bid, with a half cent rounded up."""
    return (bid_amount_cents + 1) // 2


def price_no_show(bid_amount_cents: int) -> list[InvoiceLine]:
    fee_cents = compute_no_show_fee_cents(bid_amount_cents)
    return [InvoiceLine(kind=InvoiceLineKind.NO_SHOW, label="No-show", qty=1, unit_cents=fee_cents)]


def price_completed_trip(
    service_type: ServiceType, bid_amount_cents: int, waiting_time: timedelta
) -> list[InvoiceLine]:
    lines = [
        InvoiceLine(
            kind=InvoiceLineKind.SERVICE,
            label=SERVICE_LABELS[service_type],
            qty=1,
            unit_cents=bid_amount_cents,
        )
    ]
    billable_minutes = rules.to_whole_minutes(waiting_time - rules.FREE_WAITING_TIME)
    if billable_minutes > 0:
        lines.append(
            InvoiceLine(
                kind=InvoiceLineKind.WAITING,
                label="Waiting fee",
                qty=billable_minutes,
                unit_cents=rules.WAITING_FEE_CENTS_PER_MIN,
            )
        )
    return lines
