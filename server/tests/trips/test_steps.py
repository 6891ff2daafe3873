import pytest

from tests.support.api_client import expect_refusal


@pytest.mark.parametrize(
    ("status", "step_type", "expected_status"),
    [
        ("awarded", "en_route", "en_route"),
        ("en_route", "at_pickup", "at_pickup"),
        ("at_pickup", "on_board", "on_board"),
        ("on_board", "at_destination", "completed"),
    ],
)
def test_next_step_advances_the_status(
    provider, create_assignment, status, step_type, expected_status
):
    assignment = create_assignment(status)

    assert provider.record_step(assignment, step_type)["status"] == expected_status


@pytest.mark.parametrize(
    ("status", "step_type"),
    [
        ("awarded", "at_pickup"),
        ("en_route", "on_board"),
        ("en_route", "no_show"),
        ("at_pickup", "at_destination"),
        ("on_board", "no_show"),
    ],
)
def test_step_out_of_order_is_refused(provider, create_assignment, status, step_type):
    assignment = create_assignment(status)

    with expect_refusal(409, "step_out_of_order"):
        provider.record_step(assignment, step_type)


def test_no_step_follows_a_no_show(clock, provider, create_assignment):
    assignment = create_assignment("at_pickup")
    clock.advance(minutes=15)
    provider.record_step(assignment, "no_show")

    with expect_refusal(409, "step_out_of_order"):
        provider.record_step(assignment, "on_board")


def test_repeated_step_succeeds_and_changes_nothing(clock, provider, create_assignment):
    assignment = create_assignment("on_board")
    state_before = provider.get_assignment(assignment)
    clock.advance(minutes=1)

    result = provider.record_step(assignment, "at_pickup")

    assert result["status"] == "on_board"
    assert provider.get_assignment(assignment) == state_before


def test_only_the_winner_can_start_the_trip(clock, staff, provider, competitor, appointment):
    competitor.place_bid(appointment)
    staff.award_bid(provider.place_bid(appointment))
    clock.move_to(appointment["scheduledPickupAt"])

    with expect_refusal(404, "not_found"):
        competitor.record_step(appointment, "en_route")


def test_status_history_lists_the_steps_in_order(clock, provider, create_assignment):
    assignment = create_assignment("en_route")
    clock.advance(minutes=20)

    provider.record_step(assignment, "at_pickup")

    assert provider.get_assignment(assignment)["events"] == [
        {"type": "en_route", "at": "2027-03-01T08:00:00-07:00"},
        {"type": "at_pickup", "at": "2027-03-01T08:20:00-07:00"},
    ]


def test_late_steps_leave_a_cancelled_trip_cancelled(staff, provider, create_assignment):
    assignment = create_assignment("at_pickup")
    staff.cancel_appointment(assignment)

    results = [provider.record_step(assignment, step) for step in ("on_board", "at_destination")]

    assert results == [{"status": "cancelled", "invoiceId": None}] * 2


def test_late_steps_are_stored_for_staff(staff, provider, create_assignment):
    assignment = create_assignment("at_pickup")
    staff.cancel_appointment(assignment)

    provider.record_step(assignment, "on_board")

    late_step = staff.get_appointment(assignment)["events"][-1]
    assert late_step["type"] == "on_board"
    assert "after_cancellation" in late_step["flags"]
