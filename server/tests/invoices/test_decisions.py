from tests.support.api_client import expect_invalid_field, expect_refusal

DISPUTE_REASON = "The waiting time is wrong"


def test_accepted_invoice_notifies_the_provider(staff, provider, invoice):
    staff.decide_invoice(invoice, "accepted")

    assert provider.list_values("/invoices", "status") == ["accepted"]
    assert "invoice_accepted" in provider.list_notification_types()


def test_provider_sees_the_dispute_reason(staff, provider, invoice):
    staff.decide_invoice(invoice, "disputed", reason=DISPUTE_REASON)

    assert provider.get(f"/invoices/{invoice['id']}")["disputeReason"] == DISPUTE_REASON
    assert "invoice_disputed" in provider.list_notification_types()


def test_dispute_needs_a_reason(staff, invoice):
    with expect_invalid_field("reason"):
        staff.decide_invoice(invoice, "disputed", reason=" ")


def test_disputed_invoice_can_be_accepted(staff, invoice):
    staff.decide_invoice(invoice, "disputed", reason=DISPUTE_REASON)

    accepted = staff.decide_invoice(invoice, "accepted")

    assert (accepted["status"], accepted["disputeReason"]) == ("accepted", None)


def test_accepted_invoice_cannot_be_disputed(staff, invoice):
    staff.decide_invoice(invoice, "accepted")

    with expect_refusal(409, "invoice_already_accepted"):
        staff.decide_invoice(invoice, "disputed", reason=DISPUTE_REASON)


def test_invoice_cannot_return_to_submitted(staff, invoice):
    with expect_invalid_field("status"):
        staff.decide_invoice(invoice, "submitted")


def test_repeated_decision_notifies_once(staff, provider, invoice):
    staff.decide_invoice(invoice, "accepted")
    staff.decide_invoice(invoice, "accepted")

    assert provider.list_notification_types().count("invoice_accepted") == 1


def test_totals_are_summed_by_status(staff, provider, issue_invoice):
    issue_invoice(amount_cents=100)
    issue_invoice(amount_cents=200)
    staff.decide_invoice(issue_invoice(amount_cents=400), "accepted")

    totals = provider.get("/invoice-totals")

    assert totals == {"submittedCents": 300, "acceptedCents": 400, "disputedCents": 0}
