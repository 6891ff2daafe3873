from datetime import timedelta
from functools import partial

import pytest

from tests.support.bodies import INTERPRETING


@pytest.fixture
def list_ids(staff):
    return partial(staff.list_values, "/staff/appointments", "id")


def test_day_filter_covers_a_25_hour_day_in_the_companys_zone(factory):
    staff = factory.create_staff(time_zone="America/New_York")
    pickup_times = (
        "2027-11-06T23:59:59-04:00",
        "2027-11-07T00:00:00-04:00",
        "2027-11-07T23:59:59-05:00",
        "2027-11-08T00:00:00-05:00",
    )
    ids = [staff.create_appointment(scheduledPickupAt=time)["id"] for time in pickup_times]

    assert staff.list_values("/staff/appointments", "id", date="2027-11-07") == ids[1:3]


def test_status_filter_takes_several_statuses(staff, appointment, create_assignment, list_ids):
    assignment = create_assignment()
    staff.cancel_appointment(staff.create_appointment())

    assert list_ids(status=["offered", "awarded"]) == [appointment["id"], assignment["id"]]


@pytest.mark.usefixtures("appointment")
def test_board_filters_by_service_type(staff, list_ids):
    interpreting_appointment = staff.create_appointment(**INTERPRETING)

    assert list_ids(serviceType="interpreting") == [interpreting_appointment["id"]]


@pytest.mark.usefixtures("appointment")
def test_board_filters_by_provider(provider, create_assignment, list_ids):
    assignment = create_assignment()

    assert list_ids(providerId=provider.id) == [assignment["id"]]


@pytest.mark.parametrize("query", ["luis m.", "wc-777", "LUIS clinic"])
def test_search_matches_every_word_in_any_field(staff, list_ids, query):
    staff.create_appointment()
    appointment = staff.create_appointment(patientFirstName="Luis", claimNumber="WC-777")

    assert list_ids(q=query) == [appointment["id"]]


@pytest.mark.usefixtures("appointment")
def test_search_has_no_wildcards(list_ids):
    assert list_ids(q="%") == []


@pytest.mark.usefixtures("appointment")
def test_status_counts_cover_today_by_default(staff, create_assignment):
    create_assignment()
    staff.create_appointment(pickup_in=timedelta(days=1))

    counts = staff.get("/staff/appointment-counts")["statusCounts"]

    assert (counts["offered"], counts["awarded"], counts["completed"]) == (1, 1, 0)


def test_bids_are_listed_lowest_first(staff, provider, competitor, appointment):
    provider.place_bid(appointment, 10_000)
    competitor.place_bid(appointment, 9_000)

    detail = staff.get_appointment(appointment)

    assert [bid["provider"]["id"] for bid in detail["bids"]] == [competitor.id, provider.id]
    assert (detail["liveBidCount"], detail["lowestBidCents"]) == (2, 9_000)


@pytest.mark.parametrize(("uses_same_vehicle", "overlap_count"), [(True, 1), (False, 0)])
def test_bid_overlaps_an_assignment_only_with_the_same_vehicle(
    staff, provider, appointment, create_assignment, uses_same_vehicle, overlap_count
):
    create_assignment(pickup_in=timedelta(hours=3))
    vehicle = provider.vehicle if uses_same_vehicle else provider.add_vehicle()

    provider.place_bid(appointment, vehicleId=vehicle["id"])

    assert len(staff.get_appointment(appointment)["bids"][0]["overlaps"]) == overlap_count
