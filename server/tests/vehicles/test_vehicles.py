from uuid import uuid4

import pytest

from tests.support.api_client import expect_invalid_field, expect_refusal
from tests.support.bodies import build_vehicle_body


@pytest.fixture
def vehicle_path(provider):
    return f"/vehicles/{provider.vehicle['id']}"


def test_added_vehicle_is_listed_with_a_normalized_plate(provider):
    vehicle = provider.add_vehicle(plate=" abc 123 ")

    expected_fields = build_vehicle_body(plate="ABC 123", stretcherCapable=False)
    assert provider.list_items("/vehicles") == [expected_fields | {"id": vehicle["id"]}]


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("plate", "A1"), ("plate", "A" * 10), ("capacity", 1), ("capacity", 15)],
)
def test_vehicle_field_at_its_limit_is_accepted(provider, field_name, value):
    assert provider.add_vehicle(**{field_name: value})[field_name] == value


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("plate", "A"), ("plate", "A" * 11), ("capacity", 0), ("capacity", 16), ("make", " ")],
)
def test_vehicle_field_outside_its_limits_is_refused(provider, field_name, value):
    with expect_invalid_field(field_name):
        provider.add_vehicle(**{field_name: value})


def test_repeated_creation_with_a_client_id_adds_one_vehicle(provider):
    vehicle_id = str(uuid4())

    provider.add_vehicle(id=vehicle_id)
    provider.add_vehicle(id=vehicle_id)

    assert provider.list_values("/vehicles", "id") == [vehicle_id]


def test_edit_is_stored(provider, vehicle_path):
    provider.put(vehicle_path, **build_vehicle_body(color="Red"))

    assert provider.get(vehicle_path)["color"] == "Red"


def test_deleted_vehicle_leaves_the_list(provider, vehicle_path):
    provider.delete(vehicle_path)

    assert provider.list_items("/vehicles") == []


def test_vehicle_on_a_live_bid_cannot_be_deleted(provider, appointment, vehicle_path):
    provider.place_bid(appointment)

    with expect_refusal(409, "vehicle_in_use"):
        provider.delete(vehicle_path)


@pytest.mark.parametrize("status", ["awarded", "on_board"])
def test_vehicle_on_an_unfinished_assignment_cannot_be_deleted(
    provider, create_assignment, vehicle_path, status
):
    create_assignment(status)

    with expect_refusal(409, "vehicle_in_use"):
        provider.delete(vehicle_path)


def test_vehicle_of_a_withdrawn_bid_can_be_deleted(provider, appointment, vehicle_path):
    provider.place_bid(appointment)
    provider.withdraw_bid(appointment)

    provider.delete(vehicle_path)

    assert provider.list_items("/vehicles") == []


def test_completed_assignment_keeps_its_deleted_vehicle(provider, create_assignment, vehicle_path):
    assignment = create_assignment("completed")

    provider.delete(vehicle_path)

    assert provider.get_assignment(assignment)["vehicle"] == provider.vehicle


def test_commitments_name_what_the_vehicle_is_attached_to(provider, appointment, vehicle_path):
    provider.place_bid(appointment)

    [commitment] = provider.list_items(f"{vehicle_path}/commitments")

    assert (commitment["kind"], commitment["appointmentId"]) == ("bid", appointment["id"])


def test_edit_that_makes_the_vehicle_unfit_for_a_live_bid_is_refused(staff, provider, vehicle_path):
    provider.place_bid(staff.create_appointment(mobility="wheelchair"))

    with expect_refusal(409, "vehicle_in_use"):
        provider.put(vehicle_path, **build_vehicle_body(wheelchairAccessible=False))


def test_edit_that_makes_the_vehicle_unfit_for_an_assignment_is_refused(
    provider, create_assignment, vehicle_path
):
    create_assignment(mobility="stretcher")

    with expect_refusal(409, "vehicle_in_use"):
        provider.put(vehicle_path, **build_vehicle_body(wheelchairAccessible=True))
