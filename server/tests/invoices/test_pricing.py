import pytest

from tests.support.bodies import INTERPRETING


def list_lines(invoice):
    return [(line["label"], line["qty"], line["unitCents"]) for line in invoice["lines"]]


def test_arrival_at_the_destination_submits_an_invoice_for_the_bid(invoice):
    assert (invoice["status"], invoice["totalCents"]) == ("submitted", 10_000)
    assert list_lines(invoice) == [("Transport", 1, 10_000)]


def test_bid_of_100_with_25_minutes_at_pickup_totals_105(issue_invoice):
    invoice = issue_invoice(waiting_s=25 * 60)

    assert invoice["totalCents"] == 10_500
    assert list_lines(invoice) == [("Transport", 1, 10_000), ("Waiting fee", 10, 50)]


@pytest.mark.parametrize(
    ("waiting_s", "expected_lines"),
    [(16 * 60 - 1, []), (16 * 60, [("Waiting fee", 1, 50)])],
    ids=["15:59", "16:00"],
)
def test_waiting_fee_counts_completed_minutes_after_the_first_15(
    issue_invoice, waiting_s, expected_lines
):
    assert list_lines(issue_invoice(waiting_s))[1:] == expected_lines


def test_time_on_board_is_not_waiting_time(clock, staff, provider, create_assignment):
    assignment = create_assignment("on_board")
    clock.advance(hours=1)

    provider.record_step(assignment, "at_destination")

    assert staff.get_appointment(assignment)["invoice"]["totalCents"] == 10_000


def test_no_show_invoice_holds_only_half_of_the_bid(issue_invoice):
    invoice = issue_invoice(40 * 60, ["no_show"])

    assert list_lines(invoice) == [("No-show", 1, 5_000)]


@pytest.mark.parametrize(("amount_cents", "total_cents"), [(101, 51), (10_003, 5_002)])
def test_no_show_half_cent_rounds_up(issue_invoice, amount_cents, total_cents):
    invoice = issue_invoice(15 * 60, ["no_show"], amount_cents=amount_cents)

    assert invoice["totalCents"] == total_cents


def test_interpreting_is_invoiced_under_its_own_label(issue_invoice):
    assert list_lines(issue_invoice(**INTERPRETING)) == [("Interpreting", 1, 10_000)]


def test_round_trip_is_one_invoice_for_the_one_bid(provider, issue_invoice):
    issue_invoice(roundTrip=True)

    assert provider.list_values("/invoices", "totalCents") == [10_000]


def test_repeated_final_step_creates_no_second_invoice(provider, invoice):
    result = provider.record_step({"id": invoice["appointmentId"]}, "at_destination")

    assert provider.list_values("/invoices", "id") == [result["invoiceId"]] == [invoice["id"]]


def test_invoice_shows_the_waiting_period_behind_its_fee(issue_invoice):
    invoice = issue_invoice(waiting_s=25 * 60)

    assert invoice["waitingStartedAt"] == "2027-03-01T08:00:00-07:00"
    assert invoice["waitingEndedAt"] == "2027-03-01T08:25:00-07:00"
