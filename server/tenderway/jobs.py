"""The periodic jobs. Each finds its due rows by query, so it catches up after downtime."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import partial

from tenderway.core.database import AppSession
from tenderway.notifications.emails import send_next_email
from tenderway.notifications.offer_digests import queue_offer_digests
from tenderway.notifications.tasks import (
    issue_due_patient_notices,
    send_due_reminders,
)
from tenderway.runtime import Runtime
from tenderway.trips.tasks import detect_tracking_gaps
from tenderway.workflows.expiry import expire_due_appointments
from tenderway.workflows.retention import delete_expired_rows

# Bounds one run, so that a backlog in one job does not starve the others.
MAX_BATCHES_PER_RUN = 200


@dataclass(frozen=True)
class PeriodicJob:
    name: str
    interval_s: int
    run: Callable[[], None]


def list_jobs(runtime: Runtime) -> list[PeriodicJob]:
    def define_job(
        name: str, interval_s: int, process_batch: Callable[[AppSession], bool]
    ) -> PeriodicJob:
        return PeriodicJob(name, interval_s, partial(_run_batches, runtime, process_batch))

    return [
        define_job("expire_appointments", 10, expire_due_appointments),
        define_job("send_reminders", 10, send_due_reminders),
        define_job("issue_patient_notices", 10, issue_due_patient_notices),
        define_job("detect_tracking_gaps", 10, detect_tracking_gaps),
        define_job("queue_offer_digests", 60, queue_offer_digests),
        define_job("send_emails", 2, partial(send_next_email, mail_sender=runtime.mail_sender)),
        define_job("delete_expired_rows", 600, delete_expired_rows),
        PeriodicJob("publish_outbox", 5, runtime.publish_outbox),
    ]


def run_all_jobs(runtime: Runtime) -> None:
    for job in list_jobs(runtime):
        job.run()


def _run_batches(runtime: Runtime, process_batch: Callable[[AppSession], bool]) -> None:
    """Runs `process_batch` in one transaction each time, while it reports more work."""
    for _ in range(MAX_BATCHES_PER_RUN):
        with runtime.begin() as session:
            has_more = process_batch(session)
        if not has_more:
            return
