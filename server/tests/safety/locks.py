"""Holds database locks, which suspends requests at a known statement."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

from sqlalchemy import text

from tests.support.api_client import ApiError
from tests.support.servers import wait_until

SUCCESS = "success"
COUNT_BLOCKED_BACKENDS = text("""
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND cardinality(pg_blocking_pids(pid)) > 0
""")


@contextmanager
def hold_lock(engine, statement):
    with engine.connect() as connection:
        connection.execute(text(statement))
        try:
            yield
        finally:
            # Disconnecting releases the lock, and works after PostgreSQL has crashed.
            connection.invalidate()


def count_blocked_backends(engine):
    with engine.connect() as connection:
        return connection.execute(COUNT_BLOCKED_BACKENDS).scalar_one()


def get_outcome(send_request):
    """Returns `SUCCESS`, or the error code of the refusal."""
    try:
        send_request()
    except ApiError as error:
        return error.body["code"]
    return SUCCESS


def run_race(engine, lock_statement, *requests):
    """Returns the outcomes of `requests`, which are all in progress when the lock is released.

    Each starts once the earlier ones are blocked or finished. PostgreSQL grants a lock in the
    order of arrival, so the order of `requests` decides the race.
    """
    futures = []

    def is_every_request_blocked():
        running_count = sum(not future.done() for future in futures)
        return count_blocked_backends(engine) >= running_count

    with ThreadPoolExecutor(len(requests)) as executor, hold_lock(engine, lock_statement):
        for request in requests:
            futures.append(executor.submit(get_outcome, request))
            wait_until(is_every_request_blocked)
    return [future.result() for future in futures]
