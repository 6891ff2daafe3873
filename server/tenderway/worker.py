import logging

from celery import Celery
from celery.signals import task_failure

from tenderway.jobs import list_jobs
from tenderway.runtime import Dependencies, Runtime

logger = logging.getLogger(__name__)


@task_failure.connect
def log_job_failure(args: list[str], exception: Exception, **_details: object) -> None:
    """Replaces Celery's own log line, which quotes the exception's message."""
    logger.error("Job %s failed", args[0], exc_info=exception)


def create_celery_app(dependencies: Dependencies) -> Celery:
    app = Celery("tenderway", broker=dependencies.settings.redis_url, set_as_current=False)
    app.conf.update(
        task_ignore_result=True,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        worker_hijack_root_logger=False,
        worker_redirect_stdouts=False,
        worker_enable_remote_control=False,
        # The jobs keep their progress in PostgreSQL, so the scheduler needs no state file.
        beat_scheduler="celery.beat:Scheduler",
    )
    jobs = {job.name: job for job in list_jobs(Runtime(dependencies))}

    @app.task(name="run_job", shared=False)
    def run_job(job_name: str) -> None:
        jobs[job_name].run()

    for job in jobs.values():
        # A run that is not started within a minute is redundant: a later one does its work.
        app.add_periodic_task(job.interval_s, run_job.s(job.name), name=job.name, expires=60)
    return app


def run_worker(dependencies: Dependencies, concurrency: int) -> None:
    create_celery_app(dependencies).worker_main(
        [
            "--quiet",
            "worker",
            "--pool=threads",
            f"--concurrency={concurrency}",
            "--without-mingle",
            "--without-gossip",
        ]
    )


def run_scheduler(dependencies: Dependencies) -> None:
    create_celery_app(dependencies).start(["--quiet", "beat"])
