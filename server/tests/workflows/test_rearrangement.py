"""Reschedule and Replace provider: a cancellation and a linked offer in one step."""

from datetime import timedelta

import pytest

from tests.support.api_client import expect_invalid_field, expect_refusal
from tests.support.bodies import PATIENT_EMAIL

COPIED_FIELDS = ("patientFirstName", "claimNumber", "pickupAddress", "routePolyline", "mobility")


@pytest.fixture
def assignment(create_assignment, competitor, collect_emails):
    """An assignment whose patient notice has been delivered."""
    assignment = create_assignment(pickup_in=timedelta(hours=3), mobility="wheelchair")
    collect_emails(PATIENT_EMAIL)
    return assignment


@pytest.fixture
def rearrange(clock, staff):
    def run(appointment, command, **overrides):
        fields = {"bidDeadline": clock.format_time(hours=1)}
        if command == "reschedule":
            fields["scheduledPickupAt"] = clock.format_time(days=2)
        return staff.run_command(appointment, command, **fields | overrides)

    return run


for_each_command = pytest.mark.parametrize("command", ["reschedule", "replace-provider"])


@for_each_command
def test_original_is_cancelled_and_linked_to_a_new_offer(staff, assignment, rearrange, command):
    replacement = rearrange(assignment, command)

    original = staff.get_appointment(assignment)
    assert (original["status"], replacement["status"]) == ("cancelled", "offered")
    assert original["replacedByAppointmentId"] == replacement["id"]
    assert replacement["replacesAppointmentId"] == original["id"]


@for_each_command
def test_patient_gets_one_rearrangement_message(assignment, rearrange, collect_emails, command):
    rearrange(assignment, command)

    [email] = collect_emails(PATIENT_EMAIL)
    assert email.subject == "Your ride is being rearranged"


@for_each_command
def test_rearrangement_needs_a_reason(assignment, rearrange, command):
    with expect_invalid_field("reason"):
        rearrange(assignment, command, reason="")


def test_rescheduled_offer_keeps_the_details_at_the_new_time(assignment, rearrange):
    replacement = rearrange(assignment, "reschedule")

    assert replacement["scheduledPickupAt"] == "2027-03-03T08:00:00-07:00"
    assert [replacement[name] for name in COPIED_FIELDS] == [
        assignment[name] for name in COPIED_FIELDS
    ]


def test_rescheduled_offer_also_goes_to_the_previous_winner(provider, assignment, rearrange):
    replacement = rearrange(assignment, "reschedule")

    assert provider.list_values("/offers", "appointmentId") == [replacement["id"]]


def test_replaced_provider_does_not_receive_the_new_offer(
    provider, competitor, assignment, rearrange
):
    replacement = rearrange(assignment, "replace-provider")

    assert provider.list_items("/offers") == []
    assert competitor.list_values("/offers", "appointmentId") == [replacement["id"]]


def test_second_replacement_excludes_both_replaced_providers(
    staff, competitor, assignment, rearrange
):
    first_replacement = rearrange(assignment, "replace-provider")
    staff.award_bid(competitor.place_bid(first_replacement))

    second_replacement = rearrange(first_replacement, "replace-provider")

    assert second_replacement["offerCount"] == 0


def test_provider_who_missed_the_pickup_is_replaced_at_a_new_time(clock, assignment, rearrange):
    clock.move_to(assignment["scheduledPickupAt"], minutes=30)

    replacement = rearrange(
        assignment, "replace-provider", scheduledPickupAt=clock.format_time(hours=1)
    )

    assert replacement["scheduledPickupAt"] == "2027-03-01T12:30:00-07:00"
    assert replacement["offerCount"] == 1


def test_invalid_new_times_leave_the_original_in_place(clock, staff, assignment, rearrange):
    with expect_invalid_field("bidDeadline"):
        rearrange(assignment, "reschedule", bidDeadline=clock.format_time(days=3))

    assert staff.get_appointment(assignment)["status"] == "awarded"


def test_appointment_cannot_be_rescheduled_twice(assignment, rearrange):
    rearrange(assignment, "reschedule")

    with expect_refusal(409, "appointment_not_cancellable"):
        rearrange(assignment, "reschedule")


def test_offer_without_a_winner_has_no_provider_to_replace(appointment, rearrange):
    with expect_refusal(409, "appointment_not_awarded"):
        rearrange(appointment, "replace-provider")


def test_patient_is_told_when_the_replacement_is_cancelled(
    staff, assignment, rearrange, collect_emails
):
    replacement = rearrange(assignment, "reschedule")
    collect_emails(PATIENT_EMAIL)

    staff.cancel_appointment(replacement)

    [email] = collect_emails(PATIENT_EMAIL)
    assert email.subject.startswith("Cancelled")


def test_patient_is_told_when_the_replacement_expires(clock, assignment, rearrange, collect_emails):
    replacement = rearrange(assignment, "replace-provider")
    collect_emails(PATIENT_EMAIL)

    clock.move_to(replacement["bidDeadline"])

    [email] = collect_emails(PATIENT_EMAIL)
    assert email.subject.startswith("Cancelled")
