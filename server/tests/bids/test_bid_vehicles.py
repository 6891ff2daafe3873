import pytest

from tests.support.api_client import expect_refusal
from tests.support.bodies import INTERPRETING, TRANSPORT_AND_INTERPRETING


@pytest.mark.parametrize("service", [{}, TRANSPORT_AND_INTERPRETING], ids=["transport", "both"])
def test_bid_with_transport_needs_a_vehicle(staff, provider, service):
    appointment = staff.create_appointment(**service)

    with expect_refusal(422, "vehicle_required"):
        provider.place_bid(appointment, vehicleId=None)


def test_interpreting_bid_needs_no_vehicle(staff, provider):
    bid = provider.place_bid(staff.create_appointment(**INTERPRETING))

    assert (bid["status"], bid["vehicleId"]) == ("placed", None)


def test_interpreting_bid_with_a_vehicle_is_refused(staff, provider):
    appointment = staff.create_appointment(**INTERPRETING)

    with expect_refusal(422, "vehicle_not_allowed"):
        provider.place_bid(appointment, vehicleId=provider.vehicle["id"])


def test_wheelchair_appointment_needs_an_accessible_vehicle(staff, provider):
    appointment = staff.create_appointment(mobility="wheelchair")
    vehicle = provider.add_vehicle(wheelchairAccessible=False, stretcherCapable=True)

    with expect_refusal(422, "wheelchair_vehicle_required"):
        provider.place_bid(appointment, vehicleId=vehicle["id"])


def test_stretcher_appointment_needs_a_stretcher_vehicle(staff, provider):
    appointment = staff.create_appointment(mobility="stretcher")
    vehicle = provider.add_vehicle(wheelchairAccessible=True)

    with expect_refusal(422, "stretcher_vehicle_required"):
        provider.place_bid(appointment, vehicleId=vehicle["id"])


def test_bid_with_another_providers_vehicle_is_refused(provider, competitor, appointment):
    with expect_refusal(422, "vehicle_not_found"):
        provider.place_bid(appointment, vehicleId=competitor.vehicle["id"])


def test_bid_with_a_deleted_vehicle_is_refused(provider, appointment):
    provider.delete(f"/vehicles/{provider.vehicle['id']}")

    with expect_refusal(422, "vehicle_not_found"):
        provider.place_bid(appointment)
