from datetime import datetime, timedelta

import pytest

from tests.support.api_client import expect_refusal
from tests.support.stand_ins import START_TIME


@pytest.fixture
def get_step(staff):
    def get(assignment, step_type):
        events = staff.get_appointment(assignment)["events"]
        return next(event for event in events if event["type"] == step_type)

    return get


def test_trip_can_start_60_minutes_before_pickup(provider, create_assignment):
    assignment = create_assignment(pickup_in=timedelta(minutes=60))

    assert provider.record_step(assignment, "en_route")["status"] == "en_route"


def test_trip_cannot_start_earlier_than_60_minutes_before_pickup(provider, create_assignment):
    assignment = create_assignment(pickup_in=timedelta(minutes=60, seconds=1))

    with expect_refusal(409, "trip_start_too_early"):
        provider.record_step(assignment, "en_route")


def test_future_timestamp_does_not_start_a_trip_early(provider, create_assignment):
    assignment = create_assignment(pickup_in=timedelta(hours=3))

    with expect_refusal(409, "trip_start_too_early"):
        provider.record_step(assignment, "en_route", at=assignment["scheduledPickupAt"])


def test_phone_2_minutes_ahead_can_start_at_its_own_boundary(clock, provider, create_assignment):
    assignment = create_assignment(pickup_in=timedelta(minutes=62))

    result = provider.record_step(assignment, "en_route", at=clock.format_time(minutes=2))

    assert result["status"] == "en_route"


def test_no_show_is_allowed_15_minutes_after_arrival(clock, provider, create_assignment):
    assignment = create_assignment("at_pickup")
    clock.advance(minutes=15)

    assert provider.record_step(assignment, "no_show")["status"] == "no_show"


def test_no_show_before_15_minutes_is_refused(clock, provider, create_assignment):
    assignment = create_assignment("at_pickup")
    clock.advance(minutes=15, seconds=-1)

    with expect_refusal(409, "no_show_too_early"):
        provider.record_step(assignment, "no_show")


def test_rule_is_checked_against_the_steps_time_not_its_arrival(clock, provider, create_assignment):
    assignment = create_assignment("at_pickup")
    reported_at = clock.format_time(minutes=10)
    clock.advance(hours=1)

    with expect_refusal(409, "no_show_too_early"):
        provider.record_step(assignment, "no_show", at=reported_at)


def test_no_show_is_not_refused_because_the_arrival_was_clamped(clock, provider, create_assignment):
    assignment = create_assignment("en_route")
    provider.record_step(assignment, "at_pickup", at=clock.format_time(minutes=-5))
    clock.advance(minutes=15)

    result = provider.record_step(assignment, "no_show", at=clock.format_time(minutes=-5))

    assert result["status"] == "no_show"


def test_step_uploaded_later_keeps_its_original_time(clock, provider, create_assignment, get_step):
    assignment = create_assignment("en_route")
    arrival_time = START_TIME + timedelta(minutes=20)
    clock.advance(hours=5)

    provider.record_step(assignment, "at_pickup", at=arrival_time.isoformat())

    assert datetime.fromisoformat(get_step(assignment, "at_pickup")["at"]) == arrival_time


def test_future_step_is_clamped_to_now(clock, provider, create_assignment, get_step):
    assignment = create_assignment("en_route")
    clock.advance(minutes=10)

    provider.record_step(assignment, "at_pickup", at=clock.format_time(days=1))

    assert datetime.fromisoformat(get_step(assignment, "at_pickup")["at"]) == clock.now


def test_backdated_step_is_clamped_to_the_previous_step(
    clock, provider, create_assignment, get_step
):
    assignment = create_assignment("en_route")
    clock.advance(minutes=10)

    provider.record_step(assignment, "at_pickup", at=clock.format_time(days=-1))

    assert get_step(assignment, "at_pickup")["at"] == get_step(assignment, "en_route")["at"]


@pytest.mark.parametrize(("skew_s", "is_flagged"), [(120, False), (121, True), (-121, True)])
def test_skew_over_2_minutes_is_flagged(
    clock, provider, create_assignment, get_step, skew_s, is_flagged
):
    assignment = create_assignment("en_route")

    provider.record_step(assignment, "at_pickup", at=clock.format_time(seconds=skew_s))

    assert ("clock_skew" in get_step(assignment, "at_pickup")["flags"]) is is_flagged
