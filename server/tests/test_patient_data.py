"""What each provider may see of the patient, across the features."""

import json
import logging
from datetime import timedelta

import pytest

from tests.support.bodies import DESTINATION, PATIENT_EMAIL, PICKUP

STAFF_ONLY_VALUES = {PATIENT_EMAIL, "555-0140", "WC-48210"}
WINNER_ONLY_VALUES = {"Rosa", "side gate"}
LOCATION_VALUES = {"Palm Lane", "Clinic Road", str(PICKUP["lng"]), str(DESTINATION["lng"])}
PATIENT_VALUES = STAFF_ONLY_VALUES | WINNER_ONLY_VALUES | LOCATION_VALUES


def find_patient_values(*bodies):
    text = json.dumps(bodies, default=str)
    return {value for value in PATIENT_VALUES if value in text}


def test_offer_list_shows_areas_only(provider, appointment):
    [offer] = provider.list_items("/offers")

    assert offer["pickupArea"] == appointment["pickupArea"]
    assert find_patient_values(offer) == set()


def test_bidder_sees_the_locations_but_not_the_name(provider, appointment):
    assert find_patient_values(provider.get_offer(appointment)) == LOCATION_VALUES


def test_losing_bidder_loses_the_locations(staff, provider, competitor, appointment):
    provider.place_bid(appointment)

    staff.award_bid(competitor.place_bid(appointment))

    offer = provider.get_offer(appointment)
    assert find_patient_values(offer, provider.get("/bids")) == set()
    assert "routePolyline" not in offer


def test_cancelled_offer_hides_the_locations(staff, provider, appointment):
    staff.cancel_appointment(appointment)

    assert find_patient_values(provider.get_offer(appointment)) == set()


def test_winner_sees_the_name_but_no_contact_details(provider, create_assignment):
    assignment = provider.get_assignment(create_assignment())

    assert find_patient_values(assignment) == WINNER_ONLY_VALUES | LOCATION_VALUES


def test_patient_data_is_visible_until_30_days_after_completion(clock, provider, create_assignment):
    assignment = create_assignment("completed")
    clock.advance(days=30, seconds=-1)

    visible = provider.get_assignment(assignment)

    assert visible["patientFirstName"] == "Rosa"
    assert visible["patientDataExpiresAt"] == "2027-03-31T08:00:00-07:00"


def test_patient_data_is_hidden_30_days_after_completion(clock, provider, create_assignment):
    assignment = create_assignment("completed")
    clock.advance(days=30)

    hidden = provider.get_assignment(assignment)

    assert find_patient_values(hidden, provider.get("/assignments")) == set()
    assert "routePolyline" not in hidden


def test_patient_data_is_hidden_30_days_after_cancellation(
    clock, staff, provider, create_assignment
):
    assignment = create_assignment()
    staff.run_command(assignment, "cancel", reason="Rosa is unwell")
    clock.advance(days=30)

    assert find_patient_values(provider.get_assignment(assignment)) == set()


def test_providers_invoice_holds_no_patient_data(provider, create_assignment):
    invoice = create_assignment("completed")["invoice"]

    detail = provider.get(f"/invoices/{invoice['id']}")

    assert find_patient_values(detail, provider.get("/invoices")) == set()


def test_provider_notifications_hold_no_patient_data(
    clock, staff, provider, create_assignment, run_jobs, collect_emails
):
    with provider.open_socket() as socket:
        assignment = create_assignment(pickup_in=timedelta(hours=3))
        clock.advance(hours=1)
        run_jobs()
        staff.cancel_appointment(assignment)
        socket.receive_message("appointment.cancelled")

    emails = collect_emails(provider.email)
    assert len(emails) == 3
    assert find_patient_values(socket.messages, emails, provider.get("/notifications")) == set()


@pytest.fixture
def get_server_logs(caplog):
    caplog.set_level(logging.INFO, "tenderway")
    return lambda: [vars(record) for record in caplog.records]


def test_logs_hold_no_patient_data_or_tokens(get_server_logs, staff, provider, create_assignment):
    provider.upload_points(create_assignment("en_route"))
    staff.get("/staff/appointments", q="Rosa")
    staff.get("/staff/me")

    logs = get_server_logs()

    assert logs
    assert find_patient_values(logs) == set()
    assert provider.access_token not in str(logs)
