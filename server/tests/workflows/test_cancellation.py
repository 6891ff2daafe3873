import pytest

from tests.support.api_client import expect_invalid_field, expect_refusal
from tests.support.role_clients import REASON


@pytest.mark.parametrize("status", ["awarded", "en_route", "at_pickup"])
def test_assignment_can_be_cancelled_before_boarding(staff, provider, create_assignment, status):
    assignment = create_assignment(status)

    staff.cancel_appointment(assignment)

    cancelled = provider.get_assignment(assignment)
    assert (cancelled["status"], cancelled["cancelReason"]) == ("cancelled", REASON)


@pytest.mark.parametrize("status", ["on_board", "completed"])
def test_assignment_cannot_be_cancelled_after_boarding(staff, create_assignment, status):
    assignment = create_assignment(status)

    with expect_refusal(409, "appointment_not_cancellable"):
        staff.cancel_appointment(assignment)


def test_cancelled_offer_marks_live_bids_lost_and_tells_their_providers(
    staff, provider, competitor, appointment
):
    provider.place_bid(appointment)

    staff.cancel_appointment(appointment)

    assert provider.get_bid(appointment)["status"] == "lost"
    assert provider.list_notification_types() == ["offer", "offer_cancelled"]
    assert competitor.list_notification_types() == ["offer"]


def test_repeated_cancellation_notifies_the_winner_once(staff, provider, create_assignment):
    assignment = create_assignment()

    staff.cancel_appointment(assignment)
    staff.cancel_appointment(assignment)

    assert provider.list_notification_types() == ["bid_won", "cancelled", "offer"]


def test_cancellation_needs_a_reason(staff, appointment):
    with expect_invalid_field("reason"):
        staff.run_command(appointment, "cancel", reason=" ")
