import pytest

from tests.support.bodies import DESTINATION, PICKUP

METERS_PER_DEGREE_OF_LATITUDE = 111_195


@pytest.fixture
def record_arrival(clock, staff, provider, create_assignment):
    """Returns the flags of an arrival that is uploaded `offset_s` after the pickup time."""
    trip = create_assignment("en_route")

    def record(offset_s=0, **fields):
        clock.move_to(trip["scheduledPickupAt"], seconds=offset_s)
        provider.record_step(trip, "at_pickup", **fields)
        return staff.get_appointment(trip)["events"][-1]["flags"]

    return record


@pytest.mark.parametrize(("offset_s", "flags"), [(-300, []), (-301, ["early_arrival"])])
def test_arrival_over_5_minutes_early_is_flagged(record_arrival, offset_s, flags):
    assert record_arrival(offset_s) == flags


@pytest.mark.parametrize(("distance_m", "flags"), [(500, []), (501, ["far_from_pin"])])
def test_arrival_over_500_m_from_the_pickup_is_flagged(record_arrival, distance_m, flags):
    lat = PICKUP["lat"] + distance_m / METERS_PER_DEGREE_OF_LATITUDE

    assert record_arrival(lat=lat, lng=PICKUP["lng"]) == flags


@pytest.mark.parametrize(("delay_s", "flags"), [(120, []), (121, ["uploaded_late"])])
def test_arrival_uploaded_over_2_minutes_late_is_flagged(record_arrival, delay_s, flags):
    assert record_arrival(delay_s, at="2027-03-01T08:30:00-07:00") == flags


def test_final_step_is_measured_from_the_destination(staff, provider, create_assignment):
    trip = create_assignment("on_board")

    provider.record_step(trip, "at_destination", **DESTINATION)

    assert staff.get_appointment(trip)["events"][-1]["distanceFromPinM"] == 0
