from datetime import timedelta

import pytest

from tests.support.api_client import expect_invalid_field, expect_refusal
from tests.support.bodies import PATIENT_EMAIL

TWO_HOURS = timedelta(hours=2)


@pytest.fixture
def sedan(provider):
    return provider.add_vehicle(model="Camry", plate="NEW777")


def test_vehicle_can_be_changed_2_hours_before_pickup(provider, create_assignment, sedan):
    assignment = create_assignment(pickup_in=TWO_HOURS)

    assert provider.change_vehicle(assignment, sedan)["vehicle"] == sedan


def test_vehicle_cannot_be_changed_under_2_hours_before_pickup(provider, create_assignment, sedan):
    assignment = create_assignment(pickup_in=TWO_HOURS - timedelta(seconds=1))

    with expect_refusal(409, "vehicle_change_closed"):
        provider.change_vehicle(assignment, sedan)


def test_new_vehicle_must_fit_the_mobility(provider, create_assignment, sedan):
    assignment = create_assignment(pickup_in=TWO_HOURS, mobility="wheelchair")

    with expect_refusal(422, "wheelchair_vehicle_required"):
        provider.change_vehicle(assignment, sedan)


def test_replaced_vehicle_can_be_deleted(provider, create_assignment, sedan):
    provider.change_vehicle(create_assignment(pickup_in=TWO_HOURS), sedan)

    provider.delete(f"/vehicles/{provider.vehicle['id']}")

    assert provider.list_items("/vehicles") == [sedan]


def test_staff_vehicle_change_after_the_limit_resends_the_notice(
    staff, create_assignment, sedan, collect_emails
):
    assignment = create_assignment("en_route")
    collect_emails(PATIENT_EMAIL)

    changed = staff.run_command(assignment, "vehicle", vehicleId=sedan["id"])

    [email] = collect_emails(PATIENT_EMAIL)
    assert changed["vehicle"] == sedan
    assert "NEW777" in email.body


def test_staff_can_assign_only_the_winners_vehicles(staff, competitor, create_assignment):
    assignment = create_assignment()

    with expect_refusal(422, "vehicle_not_found"):
        staff.run_command(assignment, "vehicle", vehicleId=competitor.vehicle["id"])


def test_finished_trip_keeps_its_vehicle(staff, create_assignment, sedan):
    assignment = create_assignment("completed")

    with expect_refusal(409, "appointment_not_awarded"):
        staff.run_command(assignment, "vehicle", vehicleId=sedan["id"])


def test_staff_vehicle_change_needs_a_reason(staff, create_assignment, sedan):
    assignment = create_assignment()

    with expect_invalid_field("reason"):
        staff.run_command(assignment, "vehicle", vehicleId=sedan["id"], reason="")
