from datetime import timedelta
from uuid import uuid4

import polyline
import pytest

from tests.support.api_client import expect_invalid_field
from tests.support.bodies import DESTINATION, INTERPRETING, PICKUP


def test_new_appointment_is_offered_to_each_eligible_provider(appointment):
    assert (appointment["status"], appointment["offerCount"]) == ("offered", 2)


def test_repeated_creation_with_a_client_id_makes_one_appointment(staff):
    appointment_id = str(uuid4())

    staff.create_appointment(id=appointment_id)
    staff.create_appointment(id=appointment_id)

    assert staff.list_values("/staff/appointments", "id") == [appointment_id]


def test_times_are_returned_in_the_pickups_zone(staff):
    appointment = staff.create_appointment(timeZone="America/New_York")

    assert appointment["scheduledPickupAt"] == "2027-03-01T13:00:00-05:00"
    assert appointment["zoneAbbreviations"] == {"-05:00": "EST", "-04:00": "EDT"}


def test_route_without_a_routing_server_is_an_estimated_straight_line(staff):
    appointment = staff.create_appointment()

    assert polyline.decode(appointment["routePolyline"]) == [
        tuple(PICKUP.values()),
        tuple(DESTINATION.values()),
    ]
    assert appointment["isRouteEstimated"] is True
    assert (appointment["estDistanceKm"], appointment["estDurationMin"]) == (9.9, 15)


def test_staff_can_override_the_estimates(staff):
    appointment = staff.create_appointment(estDistanceKm=12.5, estDurationMin=40)

    assert (appointment["estDistanceKm"], appointment["estDurationMin"]) == (12.5, 40)


def test_interpreting_has_one_location(staff):
    appointment = staff.create_appointment(**INTERPRETING)

    assert appointment["destAddress"] == appointment["pickupAddress"]
    assert appointment["estDistanceKm"] == 0


def test_deadline_can_equal_the_pickup_time(staff):
    lead_time = timedelta(hours=1)

    appointment = staff.create_appointment(pickup_in=lead_time, deadline_in=lead_time)

    assert appointment["bidDeadline"] == appointment["scheduledPickupAt"]


@pytest.mark.parametrize("offset_s", [0, 3 * 3600 + 1], ids=["now", "after pickup"])
def test_deadline_must_lie_between_now_and_pickup(clock, staff, offset_s):
    with expect_invalid_field("bidDeadline"):
        staff.create_appointment(bidDeadline=clock.format_time(seconds=offset_s))


@pytest.mark.parametrize("field_name", ["languageCode", "sessionDurationMin"])
def test_interpreting_needs_a_language_and_a_session_duration(staff, field_name):
    with expect_invalid_field(field_name):
        staff.create_appointment(**INTERPRETING | {field_name: None})


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("destAddress", None),
        ("timeZone", "Arizona Time"),
        ("scheduledPickupAt", "2027-03-02T09:00:00"),
        ("pickupLat", 91),
        ("patientLastInitial", "Mo"),
        ("patientEmail", "rosa"),
    ],
)
def test_invalid_field_is_refused_by_name(staff, field_name, value):
    with expect_invalid_field(field_name):
        staff.create_appointment(**{field_name: value})


def test_return_time_needs_a_round_trip(clock, staff):
    with expect_invalid_field("returnPickupAt"):
        staff.create_appointment(returnPickupAt=clock.format_time(hours=5))


def test_return_time_must_follow_the_pickup(clock, staff):
    with expect_invalid_field("returnPickupAt"):
        staff.create_appointment(roundTrip=True, returnPickupAt=clock.format_time(hours=3))
