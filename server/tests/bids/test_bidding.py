from datetime import timedelta

import pytest

from tests.support.api_client import expect_invalid_field, expect_refusal


@pytest.mark.parametrize("amount_cents", [100, 500_000])
def test_amount_at_the_limit_is_accepted(provider, appointment, amount_cents):
    bid = provider.place_bid(appointment, amount_cents)

    assert (bid["status"], bid["amountCents"]) == ("placed", amount_cents)


@pytest.mark.parametrize("amount_cents", [99, 500_001, -100])
def test_amount_outside_the_limits_is_refused(provider, appointment, amount_cents):
    with expect_refusal(422, "bid_amount_out_of_range"):
        provider.place_bid(appointment, amount_cents)


def test_fractional_cents_are_refused(provider, appointment):
    with expect_invalid_field("amountCents"):
        provider.place_bid(appointment, 100.5)


def test_note_of_300_characters_is_stored(provider, appointment):
    bid = provider.place_bid(appointment, note="n" * 300)

    assert bid["note"] == "n" * 300


def test_note_of_301_characters_is_refused(provider, appointment):
    with expect_invalid_field("note"):
        provider.place_bid(appointment, note="n" * 301)


def test_second_bid_edits_the_one_live_bid(staff, provider, appointment):
    provider.place_bid(appointment, 10_000)

    provider.place_bid(appointment, 9_000)

    assert [bid["amountCents"] for bid in staff.get_appointment(appointment)["bids"]] == [9_000]


def test_withdrawn_bid_is_not_live(staff, provider, appointment):
    provider.place_bid(appointment)

    bid = provider.withdraw_bid(appointment)

    assert bid["status"] == "withdrawn"
    assert staff.get_appointment(appointment)["liveBidCount"] == 0


def test_withdrawn_bid_can_be_placed_again(provider, appointment):
    provider.place_bid(appointment)
    provider.withdraw_bid(appointment)

    bid = provider.place_bid(appointment, 8_000)

    assert (bid["status"], bid["amountCents"]) == ("placed", 8_000)


def test_withdrawal_without_a_bid_is_not_found(provider, appointment):
    with expect_refusal(404, "not_found"):
        provider.withdraw_bid(appointment)


def test_bid_one_second_before_the_deadline_is_accepted(clock, provider, appointment):
    clock.move_to(appointment["bidDeadline"], seconds=-1)

    assert provider.place_bid(appointment)["status"] == "placed"


def test_bid_at_the_deadline_is_refused(clock, provider, appointment):
    clock.move_to(appointment["bidDeadline"])

    with expect_refusal(409, "bidding_closed"):
        provider.place_bid(appointment)


def test_withdrawal_at_the_deadline_is_refused(clock, provider, appointment):
    provider.place_bid(appointment)
    clock.move_to(appointment["bidDeadline"])

    with expect_refusal(409, "bidding_closed"):
        provider.withdraw_bid(appointment)


def test_award_before_the_deadline_ends_bidding(staff, provider, competitor, appointment):
    staff.award_bid(competitor.place_bid(appointment))

    with expect_refusal(409, "bidding_closed"):
        provider.place_bid(appointment)


def test_provider_without_an_offer_cannot_bid(factory, staff):
    interpreter = factory.create_provider(staff, ("interpreting",), ("es",))
    appointment = staff.create_appointment()

    with expect_refusal(404, "not_found"):
        interpreter.place_bid(appointment)


def test_bid_list_shows_every_status_latest_first(clock, staff, provider, competitor):
    lost, won, withdrawn, placed = (
        staff.create_appointment(pickup_in=timedelta(days=day)) for day in range(1, 5)
    )
    provider.place_bid(lost)
    staff.award_bid(competitor.place_bid(lost))
    clock.advance(minutes=1)
    staff.award_bid(provider.place_bid(won))
    clock.advance(minutes=1)
    provider.place_bid(withdrawn)
    provider.withdraw_bid(withdrawn)
    clock.advance(minutes=1)
    provider.place_bid(placed)

    assert provider.list_values("/bids", "status") == ["placed", "withdrawn", "won", "lost"]
