from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from tenderway.jobs import list_jobs
from tenderway.worker import create_celery_app
from tenderway.workflows import expiry
from tests.support.bodies import PATIENT_EMAIL

EXPECTED_NOTIFICATIONS = ["bid_won", "offer", "offer", "offer_expired", "reminder"]


@pytest.fixture
def overdue_work(clock, provider, appointment, create_assignment):
    """An expiry, a patient notice and a reminder that all came due while no job ran."""
    provider.place_bid(appointment)
    assignment = create_assignment(pickup_in=timedelta(days=3))
    clock.move_to(assignment["scheduledPickupAt"], minutes=-30)


@pytest.mark.usefixtures("overdue_work")
def test_jobs_catch_up_after_downtime(provider, collect_emails):
    assert len(collect_emails(PATIENT_EMAIL)) == 1
    assert provider.list_notification_types() == EXPECTED_NOTIFICATIONS


@pytest.mark.usefixtures("overdue_work")
def test_later_run_repeats_nothing(clock, provider, run_jobs, collect_emails):
    run_jobs()
    clock.advance(minutes=1)

    assert len(collect_emails(PATIENT_EMAIL)) == 1
    assert provider.list_notification_types() == EXPECTED_NOTIFICATIONS


@pytest.mark.usefixtures("overdue_work")
def test_concurrent_workers_do_each_job_once(provider, run_jobs, collect_emails):
    with ThreadPoolExecutor() as executor:
        for run in [executor.submit(run_jobs) for _ in range(4)]:
            run.result()

    assert len(collect_emails(PATIENT_EMAIL)) == 1
    assert provider.list_notification_types() == EXPECTED_NOTIFICATIONS


def test_nothing_is_announced_for_a_pickup_that_passed_during_downtime(
    clock, provider, create_assignment, collect_emails
):
    create_assignment(pickup_in=timedelta(days=3))

    clock.advance(days=4)

    assert collect_emails(PATIENT_EMAIL) == []
    assert "reminder" not in provider.list_notification_types()


def test_one_run_clears_a_backlog_of_several_batches(monkeypatch, clock, staff, run_jobs):
    monkeypatch.setattr(expiry, "BATCH_SIZE", 2)
    for _ in range(5):
        staff.create_appointment()
    clock.advance(days=1)

    run_jobs()

    assert staff.list_values("/staff/appointments", "status") == ["expired"] * 5


def test_celery_schedules_every_job(dependencies, runtime):
    schedule = create_celery_app(dependencies).conf.beat_schedule

    assert {name: entry["schedule"] for name, entry in schedule.items()} == {
        job.name: job.interval_s for job in list_jobs(runtime)
    }


def test_scheduled_celery_task_runs_its_job(clock, dependencies, staff, appointment):
    celery_app = create_celery_app(dependencies)
    entry = celery_app.conf.beat_schedule["expire_appointments"]
    clock.move_to(appointment["bidDeadline"])

    celery_app.tasks[entry["task"]].apply(entry["args"], throw=True)

    assert staff.get_appointment(appointment)["status"] == "expired"
