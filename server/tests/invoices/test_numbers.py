from tenderway.models import InvoiceCounter
from tests.support.factory import create_assignment


def test_invoice_numbers_are_consecutive(issue_invoice):
    numbers = [issue_invoice()["number"] for _ in range(2)]

    assert numbers == ["INV-2027-00001", "INV-2027-00002"]


def test_invoice_numbers_restart_at_the_local_new_year(clock, issue_invoice):
    clock.move_to("2027-12-31T23:59:59-07:00")
    last_number = issue_invoice()["number"]
    clock.advance(seconds=1)

    first_number = issue_invoice()["number"]

    assert (last_number, first_number) == ("INV-2027-00001", "INV-2028-00001")


def test_invoice_numbers_grow_past_five_digits(runtime, staff, issue_invoice):
    with runtime.begin() as session:
        session.add(
            InvoiceCounter(client_company_id=staff.company_id, year=2027, last_number=99_999)
        )

    assert issue_invoice()["number"] == "INV-2027-100000"


def test_another_companys_invoices_leave_no_gap(factory, issue_invoice):
    other_staff = factory.create_staff()
    create_assignment(other_staff, factory.create_provider(other_staff), "completed")

    assert issue_invoice()["number"] == "INV-2027-00001"
