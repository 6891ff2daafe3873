from datetime import timedelta

import pytest

from tests.support.bodies import INTERPRETING


@pytest.fixture
def list_reasons(staff):
    """Returns the reasons on the "Needs attention" list, after checking the counts against it."""

    def list_all():
        rows = staff.list_values("/staff/appointments", "attentionReasons", needsAttention=True)
        reasons = [reason for row in rows for reason in row]
        counts = staff.get("/staff/appointment-counts")["attentionReasonCounts"]
        assert counts == {reason: reasons.count(reason) for reason in counts}
        return reasons

    return list_all


@pytest.fixture
def create_opened_assignment(provider, create_assignment):
    return lambda *status, **options: provider.get_assignment(create_assignment(*status, **options))


def test_live_bid_awaits_an_award(provider, appointment, list_reasons):
    provider.place_bid(appointment)

    assert list_reasons() == ["bids_awaiting_award"]


@pytest.mark.parametrize(("offset_s", "reasons"), [(-1, []), (0, ["no_bids_near_deadline"])])
def test_offer_without_bids_needs_attention_60_minutes_before_the_deadline(
    clock, appointment, list_reasons, offset_s, reasons
):
    clock.move_to(appointment["bidDeadline"], minutes=-60, seconds=offset_s)

    assert list_reasons() == reasons


def test_unopened_award_needs_attention(create_assignment, list_reasons):
    create_assignment()

    assert list_reasons() == ["award_not_opened"]


@pytest.mark.parametrize(("offset_s", "reasons"), [(-1, []), (0, ["not_started_near_pickup"])])
def test_trip_not_started_needs_attention_15_minutes_before_pickup(
    clock, create_opened_assignment, list_reasons, offset_s, reasons
):
    assignment = create_opened_assignment()

    clock.move_to(assignment["scheduledPickupAt"], minutes=-15, seconds=offset_s)

    assert list_reasons() == reasons


def test_tracking_gap_needs_attention_until_a_point_arrives(
    clock, provider, create_assignment, run_jobs, list_reasons
):
    trip = create_assignment("on_board")
    clock.advance(minutes=2)
    run_jobs()
    reasons_during_gap = list_reasons()

    provider.upload_points(trip)

    assert (reasons_during_gap, list_reasons()) == (["tracking_gap"], [])


@pytest.mark.parametrize(("status", "reasons"), [("en_route", ["tracking_gap"]), ("on_board", [])])
def test_interpreters_gap_raises_an_alert_only_before_the_session(
    clock, create_assignment, run_jobs, list_reasons, status, reasons
):
    create_assignment(status, **INTERPRETING)
    clock.advance(minutes=2)

    run_jobs()

    assert list_reasons() == reasons


def test_steps_after_a_cancellation_need_attention_until_reviewed(
    staff, provider, create_assignment, list_reasons
):
    trip = create_assignment("en_route")
    staff.cancel_appointment(trip)
    provider.record_step(trip, "at_pickup")
    reasons_before_review = list_reasons()

    staff.run_command(trip, "late-steps-review")

    assert (reasons_before_review, list_reasons()) == (["steps_after_cancellation"], [])


def test_patient_without_a_notice_needs_attention_until_called(
    staff, create_opened_assignment, list_reasons
):
    assignment = create_opened_assignment(patientEmail=None)
    reasons_before_call = list_reasons()

    staff.run_command(assignment, "patient-call")

    assert (reasons_before_call, list_reasons()) == (["patient_not_notified"], [])


def test_patient_not_told_of_a_cancellation_needs_attention(staff, create_assignment, list_reasons):
    assignment = create_assignment(patientEmail=None)
    staff.run_command(assignment, "patient-call")

    staff.cancel_appointment(assignment)

    assert list_reasons() == ["patient_not_notified"]


def test_suspended_providers_assignment_needs_attention(
    staff, provider, create_opened_assignment, list_reasons
):
    create_opened_assignment(pickup_in=timedelta(days=2))

    staff.suspend_provider(provider)

    assert list_reasons() == ["provider_suspended"]


@pytest.mark.usefixtures("appointment")
def test_board_filters_by_one_attention_reason(staff, provider, create_assignment):
    provider.place_bid(staff.create_appointment())
    assignment = create_assignment()

    ids = staff.list_values("/staff/appointments", "id", attentionReason="award_not_opened")

    assert ids == [assignment["id"]]
