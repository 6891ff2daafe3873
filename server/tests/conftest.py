"""One database and one served app per pytest process. Each test starts with empty tables."""

import os
from contextlib import ExitStack
from dataclasses import replace
from functools import partial

import pytest

from dev.databases import empty_tables
from tenderway.core.settings import Settings
from tenderway.jobs import run_all_jobs
from tenderway.locations.routing import StraightLineRouteProvider
from tenderway.main import create_app
from tenderway.migrations import upgrade_database
from tenderway.runtime import Dependencies, Runtime
from tests.support import factory as factories
from tests.support.api_client import ApiClient
from tests.support.databases import create_temporary_database
from tests.support.onboarding import INVITEE_EMAIL, InviteeClient
from tests.support.servers import serve_app
from tests.support.stand_ins import START_TIME, FixedClock, RecordingMailSender


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    with create_temporary_database() as database_url:
        upgrade_database(database_url)
        yield Settings(
            database_url=database_url,
            redis_url=os.environ.get("REDIS_URL") or "redis://127.0.0.1:6379",
            jwt_secret="test-only-secret-with-32-or-more-characters",
            public_url="http://tenderway.example.com",
            upload_directory=tmp_path_factory.mktemp("uploads"),
            website_directory=None,
            smtp_host="127.0.0.1",
            mail_from="notifications@example.com",
            routing_url=None,
            geocoder_url=None,
            requests_per_minute=1_000_000,
        )


@pytest.fixture(scope="session")
def dependencies(settings):
    return Dependencies(settings, FixedClock(), RecordingMailSender(), StraightLineRouteProvider())


@pytest.fixture(scope="session")
def app(dependencies):
    return create_app(dependencies)


@pytest.fixture(scope="session")
def http_client(app):
    with serve_app(app) as client:
        yield client


@pytest.fixture(scope="session")
def runtime(dependencies):
    """Connection pools that are separate from the app's, as a worker's are."""
    worker_runtime = Runtime(dependencies)
    yield worker_runtime
    worker_runtime.close()


@pytest.fixture(autouse=True)
def reset_state(runtime, http_client):
    with runtime.engine.begin() as connection:
        empty_tables(connection)
    runtime.clock.now = START_TIME
    runtime.mail_sender.reset()
    http_client.cookies.clear()


@pytest.fixture
def clock(dependencies):
    return dependencies.clock


@pytest.fixture
def mail_sender(dependencies):
    return dependencies.mail_sender


@pytest.fixture
def run_jobs(runtime):
    return partial(run_all_jobs, runtime)


@pytest.fixture
def collect_emails(run_jobs, mail_sender):
    """Runs the jobs, and returns the e-mails to `recipient` that no earlier call returned."""

    def collect(recipient):
        run_jobs()
        emails = [email for email in mail_sender.emails if email.recipient == recipient]
        mail_sender.emails[:] = [email for email in mail_sender.emails if email not in emails]
        return emails

    return collect


@pytest.fixture
def start_app(dependencies):
    """Serves another app on the same database, and returns its `httpx.Client`."""
    with ExitStack() as stack:

        def start(setting_overrides=None, **dependency_overrides):
            settings = dependencies.settings.model_copy(update=setting_overrides)
            app = create_app(replace(dependencies, settings=settings, **dependency_overrides))
            return stack.enter_context(serve_app(app))

        yield start


@pytest.fixture
def factory(runtime, http_client):
    return factories.Factory(runtime, http_client)


@pytest.fixture
def visitor(http_client):
    return ApiClient(http_client)


@pytest.fixture
def staff(factory):
    return factory.create_staff()


@pytest.fixture
def provider(factory, staff):
    return factory.create_provider(staff, ("transport", "interpreting"), ("es",))


@pytest.fixture
def competitor(factory, staff):
    return factory.create_provider(staff, company_name="Valley Vans")


@pytest.fixture
def appointment(staff, provider, competitor):
    """An offer to both providers: pickup in 3 hours, deadline in 90 minutes."""
    return staff.create_appointment()


@pytest.fixture
def create_assignment(staff, provider):
    return partial(factories.create_assignment, staff, provider)


@pytest.fixture
def invitee(staff, http_client, collect_emails):
    invitation = staff.post("/staff/invitations", email=INVITEE_EMAIL)
    [email] = collect_emails(INVITEE_EMAIL)
    return InviteeClient(http_client, invitation, email)
