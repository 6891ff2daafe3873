from datetime import timedelta

import pytest

from tests.support.bodies import INTERPRETING


def test_open_offers_are_ordered_by_pickup_time(staff, provider):
    later = staff.create_appointment(pickup_in=timedelta(days=2))
    sooner = staff.create_appointment(pickup_in=timedelta(days=1))

    assert provider.list_values("/offers", "appointmentId") == [sooner["id"], later["id"]]


def test_offer_row_shows_the_providers_own_bid(provider, appointment):
    provider.place_bid(appointment, 4_200)

    [offer] = provider.list_items("/offers")

    assert (offer["bidStatus"], offer["bidAmountCents"]) == ("placed", 4_200)


def test_provider_never_sees_a_competing_bid(provider, competitor, appointment):
    competitor.place_bid(appointment, 4_200)

    assert provider.list_values("/offers", "bidAmountCents") == [None]
    assert provider.get_offer(appointment)["bid"] is None
    assert provider.list_items("/bids") == []


def test_offer_leaves_the_list_at_the_deadline(clock, provider, appointment):
    clock.move_to(appointment["bidDeadline"])

    assert provider.list_items("/offers") == []


def test_awarded_offer_leaves_the_list(staff, provider, competitor, appointment):
    staff.award_bid(competitor.place_bid(appointment))

    assert provider.list_items("/offers") == []


def test_interpreting_offer_shows_the_language_and_session_duration(staff, provider):
    staff.create_appointment(**INTERPRETING)

    [offer] = provider.list_items("/offers")

    assert (offer["languageCode"], offer["sessionDurationMin"]) == ("es", 60)


def test_offer_closes_soon_from_60_minutes_before_its_deadline(staff, provider):
    staff.create_appointment(deadline_in=timedelta(minutes=60))
    staff.create_appointment(deadline_in=timedelta(minutes=60, seconds=1))

    assert provider.get("/offer-counts") == {"openCount": 2, "closingSoonCount": 1}


def test_staff_see_how_many_providers_opened_the_offer(staff, provider, appointment):
    provider.get_offer(appointment)

    assert staff.get_appointment(appointment)["openedOfferCount"] == 1


@pytest.mark.parametrize(("pickup_in_min", "overlap_count"), [(59, 1), (60, 0)])
def test_offer_warns_of_an_assignment_that_has_not_ended_by_pickup(
    staff, provider, create_assignment, pickup_in_min, overlap_count
):
    create_assignment(pickup_in=timedelta(minutes=30), estDurationMin=30)
    appointment = staff.create_appointment(pickup_in=timedelta(minutes=pickup_in_min))

    assert len(provider.get_offer(appointment)["overlaps"]) == overlap_count


def test_offer_warns_of_a_return_ride(clock, provider, appointment, create_assignment):
    assignment = create_assignment(roundTrip=True, returnPickupAt=clock.format_time(hours=3))

    [overlap] = provider.get_offer(appointment)["overlaps"]

    assert overlap["appointmentId"] == assignment["id"]


def test_overlapping_interpreting_bid_needs_the_same_interpreter(staff, provider):
    provider.place_bid(staff.create_appointment(**INTERPRETING))
    appointment = staff.create_appointment(**INTERPRETING)

    [overlap] = provider.get_offer(appointment)["overlaps"]

    assert (overlap["kind"], overlap["needsSameInterpreter"]) == ("bid", True)
