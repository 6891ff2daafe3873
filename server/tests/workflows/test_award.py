from uuid import uuid4

import pytest

from tests.support.api_client import expect_refusal


@pytest.fixture
def bid(provider, appointment):
    return provider.place_bid(appointment, 10_000)


def test_award_assigns_the_bidder_and_their_vehicle(staff, provider, bid):
    awarded = staff.award_bid(bid)

    assert (awarded["status"], awarded["awardedBidId"]) == ("awarded", bid["id"])
    assert (awarded["providerId"], awarded["vehicle"]) == (provider.id, provider.vehicle)


def test_winning_bid_is_won_and_the_others_are_lost(staff, provider, competitor, appointment, bid):
    competitor.place_bid(appointment, 9_000)

    staff.award_bid(bid)

    assert provider.get_bid(appointment)["status"] == "won"
    assert competitor.get_bid(appointment)["status"] == "lost"


def test_winner_and_losers_are_notified(staff, provider, competitor, appointment, bid):
    competitor.place_bid(appointment)

    staff.award_bid(bid)

    assert provider.list_notification_types() == ["bid_won", "offer"]
    assert competitor.list_notification_types() == ["bid_lost", "offer"]


def test_withdrawn_bid_stays_withdrawn(staff, competitor, appointment, bid):
    competitor.place_bid(appointment)
    competitor.withdraw_bid(appointment)

    staff.award_bid(bid)

    assert competitor.get_bid(appointment)["status"] == "withdrawn"
    assert competitor.list_notification_types() == ["offer"]


def test_award_after_the_deadline_is_allowed(clock, staff, appointment, bid, run_jobs):
    clock.move_to(appointment["scheduledPickupAt"], seconds=-1)
    run_jobs()

    assert staff.award_bid(bid)["status"] == "awarded"


def test_award_at_pickup_time_is_refused(clock, staff, appointment, bid):
    clock.move_to(appointment["scheduledPickupAt"])

    with expect_refusal(409, "appointment_not_open"):
        staff.award_bid(bid)


def test_award_is_refused_when_the_amount_has_changed(staff, provider, appointment, bid):
    provider.place_bid(appointment, 10_001)

    with expect_refusal(409, "bid_changed"):
        staff.award_bid(bid)


def test_withdrawn_bid_cannot_be_awarded(staff, provider, appointment, bid):
    provider.withdraw_bid(appointment)

    with expect_refusal(409, "bid_not_live"):
        staff.award_bid(bid)


def test_second_bid_cannot_be_awarded(staff, competitor, appointment, bid):
    competing_bid = competitor.place_bid(appointment)
    staff.award_bid(bid)

    with expect_refusal(409, "appointment_not_open"):
        staff.award_bid(competing_bid)


def test_repeated_award_changes_nothing(clock, staff, provider, bid):
    first_result = staff.award_bid(bid)
    clock.advance(seconds=5)

    assert staff.award_bid(bid) == first_result
    assert provider.list_notification_types() == ["bid_won", "offer"]


def test_bid_on_another_appointment_cannot_be_awarded(staff, bid):
    other_appointment = staff.create_appointment()

    with expect_refusal(404, "not_found"):
        staff.award_bid(bid | {"appointmentId": other_appointment["id"]})


def test_unknown_bid_cannot_be_awarded(staff, bid):
    with expect_refusal(404, "not_found"):
        staff.award_bid(bid | {"id": str(uuid4())})
