import pytest

from tests.support.api_client import expect_invalid_field, expect_refusal
from tests.support.bodies import INTERPRETING, build_provider_body

SPANISH_INTERPRETER = build_provider_body(serviceTypes=["interpreting"], languages=["es"])


def test_suspension_applies_to_the_next_request(staff, provider):
    staff.suspend_provider(provider)

    with expect_refusal(403, "account_suspended"):
        provider.get("/offers")


def test_suspension_withdraws_live_bids(staff, provider, appointment):
    provider.place_bid(appointment)

    staff.suspend_provider(provider)

    assert [bid["status"] for bid in staff.get_appointment(appointment)["bids"]] == ["withdrawn"]


@pytest.mark.parametrize("status", ["en_route", "at_pickup", "on_board"])
def test_suspension_is_refused_during_a_trip(staff, provider, create_assignment, status):
    create_assignment(status)

    with expect_refusal(409, "trip_in_progress"):
        staff.suspend_provider(provider)


def test_suspension_needs_a_reason(staff, provider):
    with expect_invalid_field("reason"):
        staff.post(f"/staff/providers/{provider.id}/suspend")


def test_reinstated_provider_receives_the_offers_still_open(staff, provider):
    staff.suspend_provider(provider)
    appointment = staff.create_appointment()

    staff.post(f"/staff/providers/{provider.id}/reinstate")

    assert provider.list_values("/offers", "appointmentId") == [appointment["id"]]


def test_open_offers_follow_edited_services(staff, competitor):
    staff.create_appointment()
    interpreting_appointment = staff.create_appointment(**INTERPRETING)

    staff.put(f"/staff/providers/{competitor.id}", **SPANISH_INTERPRETER)

    assert competitor.list_values("/offers", "appointmentId") == [interpreting_appointment["id"]]


def test_removed_service_withdraws_its_live_bids(staff, provider, appointment):
    provider.place_bid(appointment)

    staff.put(f"/staff/providers/{provider.id}", **SPANISH_INTERPRETER)

    assert staff.get_appointment(appointment)["liveBidCount"] == 0


def test_removed_service_keeps_won_assignments(staff, provider, create_assignment):
    assignment = create_assignment()

    staff.put(f"/staff/providers/{provider.id}", **SPANISH_INTERPRETER)

    assert provider.get_assignment(assignment)["status"] == "awarded"


def test_bid_on_a_retracted_offer_opens_without_the_locations(staff, provider, appointment):
    provider.place_bid(appointment)

    staff.put(f"/staff/providers/{provider.id}", **SPANISH_INTERPRETER)

    offer = provider.get_offer(appointment)
    assert (offer["status"], offer["visibility"]) == ("cancelled", "redacted")
