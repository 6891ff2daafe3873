"""Staff record the remaining steps when a phone dies mid-trip."""

import pytest

from tests.support.api_client import expect_invalid_field, expect_refusal


@pytest.fixture
def stuck_trip(clock, create_assignment):
    """A trip that arrived at pickup 60 minutes ago."""
    trip = create_assignment("at_pickup")
    clock.advance(minutes=60)
    return trip


@pytest.fixture
def record_step(clock, staff, stuck_trip):
    def record(step_type, minutes_ago, **fields):
        at = clock.format_time(minutes=-minutes_ago)
        return staff.run_command(stuck_trip, "events", type=step_type, at=at, **fields)

    return record


def test_staff_steps_finish_the_trip_and_price_it_by_their_times(record_step):
    record_step("on_board", minutes_ago=35)

    trip = record_step("at_destination", minutes_ago=10)

    assert (trip["status"], trip["invoice"]["totalCents"]) == ("completed", 10_500)


def test_staff_step_is_marked_as_theirs(record_step):
    trip = record_step("on_board", minutes_ago=35)

    assert trip["events"][-1]["flags"] == ["recorded_by_staff"]


def test_staff_cannot_skip_a_step(record_step):
    with expect_refusal(409, "step_out_of_order"):
        record_step("at_destination", minutes_ago=10)


def test_staff_cannot_overwrite_a_step(record_step):
    with expect_refusal(409, "step_out_of_order"):
        record_step("at_pickup", minutes_ago=50)


def test_staff_no_show_needs_the_15_minutes_too(record_step):
    with expect_refusal(409, "no_show_too_early"):
        record_step("no_show", minutes_ago=46)


@pytest.mark.parametrize("minutes_ago", [61, -1], ids=["before the previous step", "future"])
def test_staff_step_outside_the_possible_times_is_refused(record_step, minutes_ago):
    with expect_refusal(422, "step_time_out_of_range"):
        record_step("on_board", minutes_ago)


def test_staff_step_needs_a_reason(record_step):
    with expect_invalid_field("reason"):
        record_step("on_board", minutes_ago=35, reason="")


def test_revived_phone_gets_the_invoice_that_staff_steps_created(provider, stuck_trip, record_step):
    record_step("on_board", minutes_ago=35)
    invoice = record_step("at_destination", minutes_ago=10)["invoice"]

    result = provider.record_step(stuck_trip, "on_board")

    assert result == {"status": "completed", "invoiceId": invoice["id"]}
