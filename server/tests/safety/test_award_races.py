from functools import partial

import pytest

from tests.safety.locks import SUCCESS


@pytest.fixture
def bid(provider, appointment):
    return provider.place_bid(appointment, 10_000)


@pytest.fixture
def award_bid(staff, bid):
    return partial(staff.award_bid, bid)


@pytest.fixture
def raise_bid(provider, appointment):
    return partial(provider.place_bid, appointment, 20_000)


@pytest.fixture
def withdraw_bid(provider, appointment):
    return partial(provider.withdraw_bid, appointment)


@pytest.fixture
def delete_vehicle(provider):
    return partial(provider.delete, f"/vehicles/{provider.vehicle['id']}")


def test_edit_behind_an_award_is_refused(race, award_bid, raise_bid, provider, appointment):
    outcomes = race(award_bid, raise_bid)

    assert outcomes == [SUCCESS, "bidding_closed"]
    assert provider.get_assignment(appointment)["amountCents"] == 10_000


def test_award_behind_an_edit_is_refused(race, award_bid, raise_bid, staff, appointment):
    outcomes = race(raise_bid, award_bid)

    assert outcomes == [SUCCESS, "bid_changed"]
    assert staff.get_appointment(appointment)["status"] == "offered"


def test_withdrawal_behind_an_award_is_refused(
    race, award_bid, withdraw_bid, provider, appointment
):
    outcomes = race(award_bid, withdraw_bid)

    assert outcomes == [SUCCESS, "bidding_closed"]
    assert provider.get_bid(appointment)["status"] == "won"


def test_award_behind_a_withdrawal_is_refused(race, award_bid, withdraw_bid, staff, appointment):
    outcomes = race(withdraw_bid, award_bid)

    assert outcomes == [SUCCESS, "bid_not_live"]
    assert staff.get_appointment(appointment)["status"] == "offered"


def test_vehicle_deletion_behind_an_award_is_refused(race, award_bid, delete_vehicle):
    assert race(award_bid, delete_vehicle) == [SUCCESS, "vehicle_in_use"]


def test_vehicle_deletion_ahead_of_an_award_is_refused(race, award_bid, delete_vehicle):
    assert race(delete_vehicle, award_bid) == ["vehicle_in_use", SUCCESS]


def test_vehicle_deletion_behind_a_first_bid_is_refused(
    race, provider, appointment, delete_vehicle
):
    outcomes = race(partial(provider.place_bid, appointment), delete_vehicle)

    assert outcomes == [SUCCESS, "vehicle_in_use"]


def test_award_behind_a_change_of_the_bids_vehicle_is_refused(
    race, award_bid, provider, appointment
):
    vehicle_id = provider.add_vehicle(plate="XYZ789")["id"]

    outcomes = race(partial(provider.place_bid, appointment, vehicleId=vehicle_id), award_bid)

    assert outcomes == [SUCCESS, "bid_changed"]


def test_second_of_two_awards_is_refused(race, award_bid, staff, competitor, appointment):
    competing_bid = competitor.place_bid(appointment, 11_000)

    outcomes = race(award_bid, partial(staff.award_bid, competing_bid))

    assert outcomes == [SUCCESS, "appointment_not_open"]
    assert [bid["status"] for bid in staff.get_appointment(appointment)["bids"]] == ["won", "lost"]


def test_duplicated_award_notifies_the_winner_once(race, award_bid, provider):
    outcomes = race(award_bid, award_bid)

    assert outcomes == [SUCCESS, SUCCESS]
    assert provider.list_notification_types() == ["bid_won", "offer"]


def test_bid_ahead_of_an_award_is_marked_lost(race, award_bid, competitor, appointment):
    vehicle_id = competitor.vehicle["id"]

    race(partial(competitor.place_bid, appointment, vehicleId=vehicle_id), award_bid)

    assert competitor.get_bid(appointment)["status"] == "lost"


def test_award_behind_a_suspension_is_refused(race, award_bid, staff, provider):
    outcomes = race(partial(staff.suspend_provider, provider), award_bid)

    assert outcomes == [SUCCESS, "bid_not_live"]


def test_award_behind_an_erasure_is_refused(race, award_bid, staff, provider):
    request_id = provider.post("/deletion-requests")["id"]
    erase_provider = partial(staff.post, f"/staff/deletion-requests/{request_id}/complete")

    assert race(erase_provider, award_bid) == [SUCCESS, "bid_not_live"]
