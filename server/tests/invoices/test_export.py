"""The staff's invoice list and its CSV export, which share their filters."""

import codecs
import csv
import io

import pytest


@pytest.fixture
def export_rows(staff):
    def export(**query):
        content = staff.request("GET", "/staff/invoice-export", params=query).content
        return list(csv.DictReader(io.StringIO(content.decode("utf-8-sig"))))

    return export


def test_export_has_one_row_per_invoice_in_dollars_and_local_time(issue_invoice, export_rows):
    issue_invoice(waiting_s=25 * 60, patientFirstName="José")

    assert export_rows() == [
        {
            "Invoice": "INV-2027-00001",
            "Status": "submitted",
            "Submitted": "2027-03-01 08:25",
            "Service date": "2027-03-01",
            "Provider": "Desert Rides",
            "Claim number": "WC-48210",
            "Patient": "José M.",
            "Service": "transport",
            "Service amount": "100.00",
            "Waiting fee": "5.00",
            "No-show fee": "0.00",
            "Total": "105.00",
            "Dispute reason": "",
        }
    ]


def test_export_starts_with_the_byte_order_mark_that_excel_needs(staff):
    response = staff.request("GET", "/staff/invoice-export")

    assert response.content.startswith(codecs.BOM_UTF8)
    assert response.headers["Content-Type"] == "text/csv; charset=utf-8"


@pytest.mark.parametrize("claim_number", ["=1+1", "@SUM(A1)", "000123"])
def test_export_keeps_formulas_and_digits_as_text(issue_invoice, export_rows, claim_number):
    issue_invoice(claimNumber=claim_number)

    assert export_rows()[0]["Claim number"] == f"'{claim_number}"


def test_export_quotes_commas_and_line_breaks(staff, invoice, export_rows):
    reason = 'Late, and "far"\nfrom the pickup'

    staff.decide_invoice(invoice, "disputed", reason=reason)

    assert export_rows()[0]["Dispute reason"] == reason


def test_export_filters_by_status(staff, issue_invoice, export_rows):
    issue_invoice()
    accepted = staff.decide_invoice(issue_invoice(), "accepted")

    assert [row["Invoice"] for row in export_rows(status="accepted")] == [accepted["number"]]


def test_date_filter_covers_whole_days_in_the_companys_zone(clock, staff, issue_invoice):
    clock.move_to("2027-03-01T23:59:59-07:00")
    monday_id = issue_invoice()["id"]
    clock.advance(seconds=1)
    tuesday_id = issue_invoice()["id"]

    assert staff.list_values("/staff/invoices", "id", to="2027-03-01") == [monday_id]
    assert staff.list_values("/staff/invoices", "id", **{"from": "2027-03-02"}) == [tuesday_id]


@pytest.mark.parametrize("query", ["wc-777", "INV-2027-00002"])
def test_invoice_search_matches_the_claim_or_invoice_number(staff, issue_invoice, query):
    issue_invoice()
    invoice = issue_invoice(claimNumber="WC-777")

    assert staff.list_values("/staff/invoices", "id", q=query) == [invoice["id"]]


@pytest.mark.usefixtures("invoice")
def test_invoice_list_filters_by_provider(staff, competitor):
    assert staff.list_items("/staff/invoices", providerId=competitor.id) == []
