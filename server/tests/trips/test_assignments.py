from datetime import timedelta

import pytest

# Clocks in New York move from 02:00 to 03:00 on 2027-03-14.
SPRING_FORWARD_PICKUP = {
    "timeZone": "America/New_York",
    "scheduledPickupAt": "2027-03-14T03:30:00-04:00",
}


@pytest.fixture
def list_segments(provider):
    """Returns the segments that are not empty."""
    return lambda: [
        segment
        for segment in ("upcoming", "today", "past")
        if provider.list_items("/assignments", segment=segment)
    ]


def test_assignment_on_a_later_day_is_upcoming(create_assignment, list_segments):
    create_assignment(pickup_in=timedelta(days=1))

    assert list_segments() == ["upcoming"]


def test_assignment_joins_today_at_midnight_in_the_pickups_zone(
    clock, create_assignment, list_segments
):
    create_assignment(pickup_in=timedelta(days=1))

    clock.move_to("2027-03-02T00:00:00-07:00")

    assert list_segments() == ["upcoming", "today"]


def test_running_trip_stays_under_today_past_midnight(clock, create_assignment, list_segments):
    create_assignment("on_board")

    clock.advance(days=1)

    assert list_segments() == ["today"]


def test_completed_trip_is_past(create_assignment, list_segments):
    create_assignment("completed")

    assert list_segments() == ["past"]


def test_cancelled_assignment_is_past(staff, create_assignment, list_segments):
    staff.cancel_appointment(create_assignment())

    assert list_segments() == ["past"]


@pytest.mark.parametrize(
    ("time", "segment"),
    [("2027-03-14T23:59:59-04:00", "today"), ("2027-03-15T00:00:00-04:00", "past")],
)
def test_round_trip_stays_under_today_until_its_23_hour_day_ends(
    clock, create_assignment, list_segments, time, segment
):
    clock.move_to("2027-03-14T03:00:00-04:00")
    create_assignment("completed", roundTrip=True, **SPRING_FORWARD_PICKUP)

    clock.move_to(time)

    assert list_segments() == [segment]


def test_time_limits_count_elapsed_time_across_a_daylight_saving_change(
    provider, create_assignment
):
    assignment = provider.get_assignment(create_assignment(**SPRING_FORWARD_PICKUP))

    assert assignment["scheduledPickupAt"] == "2027-03-14T03:30:00-04:00"
    assert assignment["tripStartAllowedAt"] == "2027-03-14T01:30:00-05:00"
    assert assignment["vehicleChangeAllowedUntil"] == "2027-03-14T00:30:00-05:00"


def test_assignment_states_the_bid_and_the_no_show_fee(provider, create_assignment):
    assignment = provider.get_assignment(create_assignment(amount_cents=8_451))

    assert (assignment["amountCents"], assignment["noShowFeeCents"]) == (8_451, 4_226)
