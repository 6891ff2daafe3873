from datetime import timedelta

import pytest
from sqlalchemy import text

from tests.safety.deployment.processes import PROCESS_TIMEOUT_S
from tests.support.servers import wait_until

ADVANCE_PICKUP = text("""
    UPDATE appointments SET scheduled_pickup_at = now() + interval '23 hours', bid_deadline = now()
    WHERE id = :id
""")


@pytest.fixture
def wait_for_notice_status(staff):
    def wait(assignment, expected_status):
        def has_expected_status():
            notices = staff.get_appointment(assignment)["patientNotices"]
            return [notice["status"] for notice in notices] == [expected_status]

        wait_until(has_expected_status, PROCESS_TIMEOUT_S)

    return wait


@pytest.mark.parametrize(
    ("server_name", "logged_error"), [("postgres", "OperationalError"), ("redis", "broker")]
)
def test_worker_sends_a_due_notice_after_an_outage(
    server_name,
    logged_error,
    servers,
    restore_service,
    runtime,
    create_assignment,
    patient_email,
    wait_for_notice_status,
):
    assignment = create_assignment(pickup_in=timedelta(days=2), patientEmail=patient_email)
    log_offset = len(servers["worker"].read_log())
    servers[server_name].kill()
    servers["worker"].wait_for_log(logged_error, log_offset)
    restore_service()

    with runtime.engine.begin() as connection:
        connection.execute(ADVANCE_PICKUP, {"id": assignment["id"]})

    wait_for_notice_status(assignment, "sent")
    assert len(servers["smtp"].list_emails(patient_email)) == 1


def test_notice_is_sent_once_after_the_worker_is_killed_while_sending_it(
    backends, installation, create_assignment, patient_email, wait_for_notice_status
):
    backends.smtp.stalled_recipient = patient_email
    assignment = create_assignment(patientEmail=patient_email)
    wait_until(lambda: backends.smtp.stalled_recipient is None, PROCESS_TIMEOUT_S)

    installation.worker.kill()
    installation.worker.start()

    wait_for_notice_status(assignment, "sent")
    assert len(backends.smtp.list_emails(patient_email)) == 1


def test_notice_is_sent_once_after_an_smtp_outage(
    backends, runtime, create_assignment, patient_email, wait_for_notice_status
):
    backends.smtp.kill()
    assignment = create_assignment(patientEmail=patient_email)
    wait_for_notice_status(assignment, "needs_call")

    backends.smtp.start()
    # Skips the retry delay.
    with runtime.engine.begin() as connection:
        connection.execute(text("UPDATE outbox_emails SET next_attempt_at = now()"))

    wait_for_notice_status(assignment, "sent")
    assert len(backends.smtp.list_emails(patient_email)) == 1


def test_award_without_redis_reaches_the_socket_after_redis_returns(
    backends, installation, open_socket, provider, create_assignment, patient_email
):
    # Stopped until the socket is open, so that the message is not published earlier.
    installation.worker.kill()
    backends.redis.kill()
    assignment = create_assignment(patientEmail=patient_email)

    backends.redis.start()
    socket = open_socket(provider)
    installation.worker.start()
    backends.smtp.wait_for_email(patient_email)

    assert socket.receive_message("bid.result")["appointmentId"] == assignment["id"]
