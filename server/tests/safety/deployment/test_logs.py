import json

import pytest
from sqlalchemy import text

from tests.support.api_client import ApiClient
from tests.support.bodies import DESTINATION, PICKUP, build_appointment_body
from tests.support.factory import PASSWORD

PATIENT_DATA = [
    "Rosa",
    "patients.example.com",
    "555-0140",
    "WC-48210",
    "Palm Lane",
    "Clinic Road",
    "side gate",
    str(PICKUP["lng"]),
    str(DESTINATION["lng"]),
]


def find_in_logs(installation, secrets):
    logs = "".join(process.read_log() for process in installation.processes)
    return [secret for secret in secrets if secret in logs]


def list_request_records(installation, response):
    request_id = response.headers["X-Request-Id"]
    installation.api.wait_for_log(request_id)
    lines = installation.api.read_log().splitlines()
    return [json.loads(line) for line in lines if request_id in line]


@pytest.fixture
def failed_response(runtime, staff):
    """The response to a new appointment that PostgreSQL refuses, quoting the row in its error."""

    def alter_appointments(action):
        with runtime.engine.begin() as connection:
            connection.execute(text(f"ALTER TABLE appointments {action}"))

    body = build_appointment_body(staff.clock.now)
    alter_appointments("ADD CONSTRAINT injected_fault CHECK (false) NOT VALID")
    try:
        return staff.request("POST", "/staff/appointments", json=body)
    finally:
        alter_appointments("DROP CONSTRAINT injected_fault")


def test_every_log_line_is_a_json_object(installation, create_assignment):
    create_assignment("completed")

    logs = "".join(process.read_log() for process in installation.processes)
    lines = [line for line in logs.splitlines(keepends=True) if line.endswith("\n")]

    assert lines
    assert [line for line in lines if not line.startswith("{")] == []
    assert all({"timestamp", "levelname", "message"} <= json.loads(line).keys() for line in lines)


def test_request_is_logged_under_the_id_in_its_response(installation, provider):
    response = provider.request("GET", "/offers", params={"limit": 5})

    [record] = list_request_records(installation, response)

    assert (record["message"], record["status"]) == ("GET /offers", 200)


def test_logs_of_a_trip_hold_no_patient_data(
    installation, backends, staff, provider, create_assignment, patient_email
):
    trip = create_assignment("on_board", patientEmail=patient_email)
    backends.smtp.wait_for_email(patient_email)
    provider.upload_points(trip)
    provider.record_step(trip, "at_destination", **DESTINATION)

    list_request_records(installation, staff.request("GET", "/staff/appointments?q=Rosa"))

    assert find_in_logs(installation, PATIENT_DATA) == []


def test_logs_of_a_sign_in_hold_no_credentials(installation, open_socket, provider):
    visitor = ApiClient(installation.http_client)
    tokens = visitor.post("/auth/login", email=provider.email, password=PASSWORD)
    visitor.post("/auth/refresh", refreshToken=tokens["refreshToken"])
    client = ApiClient(installation.http_client, tokens["accessToken"])
    open_socket(client)

    list_request_records(installation, client.request("GET", "/me"))

    assert find_in_logs(installation, [PASSWORD, provider.email, *tokens.values()]) == []


def test_unexpected_error_is_logged_under_the_id_in_its_response(installation, failed_response):
    installation.api.wait_for_log("CheckViolation")

    records = list_request_records(installation, failed_response)

    assert failed_response.status_code == 500
    assert "ERROR" in [record["levelname"] for record in records]


@pytest.mark.usefixtures("failed_response")
def test_log_of_a_database_error_holds_no_patient_data(installation):
    installation.api.wait_for_log("CheckViolation")

    assert find_in_logs(installation, PATIENT_DATA) == []
