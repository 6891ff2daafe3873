import pytest


@pytest.fixture
def issue_invoice(clock, provider, create_assignment):
    """Runs a trip with `waiting_s` at pickup, and returns the provider's view of its invoice."""

    def issue(waiting_s=0, final_steps=("on_board", "at_destination"), **options):
        assignment = create_assignment("at_pickup", **options)
        clock.advance(seconds=waiting_s)
        results = [provider.record_step(assignment, step_type) for step_type in final_steps]
        return provider.get(f"/invoices/{results[-1]['invoiceId']}")

    return issue


@pytest.fixture
def invoice(issue_invoice):
    return issue_invoice()
