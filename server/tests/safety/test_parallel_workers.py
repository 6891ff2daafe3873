"""Two workers run the same periodic job at once, and its effect occurs once."""

from datetime import timedelta

import pytest

from tenderway.jobs import list_jobs
from tests.safety.locks import run_race
from tests.support.api_client import ApiClient
from tests.support.bodies import PATIENT_EMAIL, build_appointment_body

# A table that each job writes. Locking it suspends the first worker in its transaction.
WRITTEN_TABLES = {
    "expire_appointments": "notifications",
    "send_reminders": "notifications",
    "issue_patient_notices": "patient_notices",
    "detect_tracking_gaps": "trip_events",
    "queue_offer_digests": "outbox_emails",
    "send_emails": "patient_notices",
    "delete_expired_rows": "notifications",
    "publish_outbox": "outbox_broadcasts",
}


@pytest.fixture
def run_on_two_workers(runtime):
    def run(job_name):
        [job] = [job for job in list_jobs(runtime) if job.name == job_name]
        lock_statement = f"LOCK TABLE {WRITTEN_TABLES[job_name]} IN SHARE MODE"
        run_race(runtime.engine, lock_statement, job.run, job.run)

    return run


def test_every_job_has_an_entry(runtime):
    assert {job.name for job in list_jobs(runtime)} == set(WRITTEN_TABLES)


def test_expiry_notifies_a_bidder_once(run_on_two_workers, clock, provider, appointment):
    provider.place_bid(appointment)
    clock.move_to(appointment["scheduledPickupAt"])

    run_on_two_workers("expire_appointments")

    assert provider.list_notification_types().count("offer_expired") == 1


def test_reminder_is_sent_once(run_on_two_workers, clock, provider, create_assignment):
    create_assignment(pickup_in=timedelta(hours=3))
    clock.advance(hours=1)

    run_on_two_workers("send_reminders")

    assert provider.list_notification_types().count("reminder") == 1


def test_patient_notice_is_issued_once(run_on_two_workers, clock, staff, create_assignment):
    assignment = create_assignment(pickup_in=timedelta(hours=25))
    clock.advance(hours=1)

    run_on_two_workers("issue_patient_notices")

    assert len(staff.get_appointment(assignment)["patientNotices"]) == 1


def test_tracking_gap_is_logged_once(run_on_two_workers, clock, staff, create_assignment):
    trip = create_assignment("en_route")
    clock.advance(minutes=2)

    run_on_two_workers("detect_tracking_gaps")

    event_types = [event["type"] for event in staff.get_appointment(trip)["events"]]
    assert event_types == ["en_route", "tracking_gap"]


@pytest.mark.usefixtures("appointment")
def test_offer_digest_is_queued_once(run_on_two_workers, clock, provider, collect_emails):
    clock.advance(minutes=5)

    run_on_two_workers("queue_offer_digests")

    assert len(collect_emails(provider.email)) == 1


def test_each_email_is_sent_once(run_on_two_workers, provider, mail_sender, create_assignment):
    create_assignment()

    run_on_two_workers("send_emails")

    recipients = sorted(email.recipient for email in mail_sender.emails)
    assert recipients == [provider.email, PATIENT_EMAIL]


@pytest.mark.usefixtures("appointment")
def test_expired_rows_are_deleted(run_on_two_workers, clock, provider):
    clock.advance(days=30)

    run_on_two_workers("delete_expired_rows")

    assert provider.list_notification_types() == []


def test_pending_socket_message_is_published_once(
    run_on_two_workers, start_app, tmp_path, clock, staff, provider
):
    http_client_without_redis = start_app({"redis_url": f"unix://{tmp_path}/missing.sock"})
    with provider.open_socket() as socket:
        ApiClient(http_client_without_redis, staff.access_token).post(
            "/staff/appointments", **build_appointment_body(clock.now)
        )

        run_on_two_workers("publish_outbox")

        appointment = socket.receive_message("offer.new")
        staff.cancel_appointment({"id": appointment["appointmentId"]})
        socket.receive_message("appointment.cancelled")
    assert [message["type"] for message in socket.messages].count("offer.new") == 1
