from datetime import timedelta

import pytest

from tenderway.core.ports import MailRejectedError, MailUnavailableError
from tests.support.bodies import PATIENT_EMAIL

OUTAGE = MailUnavailableError("connection refused")
REJECTION = MailRejectedError("SMTP reply 550")


@pytest.fixture
def assignment(create_assignment):
    return create_assignment(pickup_in=timedelta(hours=5))


@pytest.fixture
def fail_delivery(clock, mail_sender, run_jobs):
    """Fails one attempt of each queued e-mail, then waits out the longest retry delay."""

    def fail(error):
        mail_sender.error = error
        run_jobs()
        mail_sender.error = None
        clock.advance(minutes=10)

    return fail


def test_patient_without_an_address_gives_staff_the_text_to_call_with(create_assignment):
    [notice] = create_assignment(patientEmail=None)["patientNotices"]

    assert notice["status"] == "needs_call"
    assert "White Toyota Sienna" in notice["text"]


@pytest.mark.parametrize("error", [OUTAGE, REJECTION], ids=["outage", "rejection"])
def test_failed_delivery_asks_staff_to_call(staff, assignment, fail_delivery, error):
    fail_delivery(error)

    [notice] = staff.get_appointment(assignment)["patientNotices"]
    assert notice["status"] == "needs_call"


def test_email_is_retried_after_an_outage(staff, assignment, fail_delivery, collect_emails):
    for _ in range(3):
        fail_delivery(OUTAGE)

    assert len(collect_emails(PATIENT_EMAIL)) == 1
    assert staff.get_appointment(assignment)["patientNotices"][0]["status"] == "sent"


@pytest.mark.usefixtures("assignment")
def test_rejected_email_is_not_retried(fail_delivery, collect_emails):
    fail_delivery(REJECTION)

    assert collect_emails(PATIENT_EMAIL) == []


def test_recorded_call_replaces_the_email(staff, assignment, fail_delivery, collect_emails):
    fail_delivery(OUTAGE)

    [notice] = staff.run_command(assignment, "patient-call")["patientNotices"]

    assert notice["status"] == "called"
    assert collect_emails(PATIENT_EMAIL) == []


def test_outdated_notice_is_not_delivered(provider, assignment, fail_delivery, collect_emails):
    fail_delivery(OUTAGE)

    provider.change_vehicle(assignment, provider.add_vehicle(plate="NEW777"))

    [email] = collect_emails(PATIENT_EMAIL)
    assert "NEW777" in email.body
