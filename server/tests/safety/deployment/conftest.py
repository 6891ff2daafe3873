"""Replaces the in-process app with production processes, on servers that these tests own."""

import shutil
import sysconfig
from contextlib import ExitStack, closing, suppress
from itertools import count
from pathlib import Path
from tempfile import TemporaryDirectory
from types import SimpleNamespace
from uuid import uuid4

import pytest
from websockets.exceptions import ConnectionClosed

from tenderway.runtime import Dependencies, Runtime
from tests.safety.deployment.installation import Installation, WallClock
from tests.safety.deployment.processes import PostgresServer, RedisServer
from tests.safety.deployment.smtp_server import SmtpServer
from tests.support.factory import Factory

MAX_SOCKET_ATTEMPTS = 10


@pytest.fixture(scope="session")
def backends():
    # pytest's own temporary directories are unreadable for the `postgres` user.
    with TemporaryDirectory(prefix="tenderway-") as directory, ExitStack() as stack:
        servers = {
            "postgres": PostgresServer(Path(directory)),
            "redis": RedisServer(Path(directory)),
            "smtp": SmtpServer(),
        }
        for server in servers.values():
            stack.callback(server.kill)
            server.start()
        yield SimpleNamespace(**servers)


@pytest.fixture(scope="session")
def executable():
    return shutil.which("tenderway", path=sysconfig.get_path("scripts"))


@pytest.fixture(scope="session")
def define_installation(backends, tmp_path_factory):
    """Each installation has an empty database, a job queue and a directory of its own."""
    redis_indexes = count()

    def define(executable, name):
        return Installation(
            executable,
            tmp_path_factory.mktemp(name),
            backends.postgres.create_database(name),
            backends.redis.build_url(next(redis_indexes)),
            backends.smtp.port,
        )

    return define


@pytest.fixture(scope="session")
def installation(define_installation, executable):
    with closing(define_installation(executable, "tenderway")) as installation:
        installation.run_command("migrate")
        yield installation


@pytest.fixture
def create_installation(define_installation):
    """Returns another installation, whose processes end with the test."""
    with ExitStack() as stack:
        yield lambda *arguments: stack.enter_context(closing(define_installation(*arguments)))


@pytest.fixture(scope="session")
def servers(backends, installation):
    """Each server that a test can kill and start, by name."""
    return vars(backends) | {
        "api": installation.api,
        "worker": installation.worker,
        "scheduler": installation.scheduler,
    }


@pytest.fixture(scope="session")
def runtime(installation):
    dependencies = Dependencies(
        installation.get_settings(), WallClock(), mail_sender=None, route_provider=None
    )
    with closing(Runtime(dependencies)) as runtime:
        yield runtime


@pytest.fixture(scope="session")
def factory(runtime, installation):
    return Factory(runtime, installation.http_client)


@pytest.fixture(scope="session")
def restore_service(backends, installation, runtime):
    """Starts every server that has been killed."""

    def restore():
        for server in vars(backends).values():
            server.start()
        installation.start()
        runtime.engine.dispose()

    return restore


@pytest.fixture(autouse=True)
def reset_state(restore_service):
    """The tables are not emptied under the running worker; each test has a company of its own."""
    restore_service()


@pytest.fixture
def patient_email():
    return f"{uuid4().hex}@patients.example.com"


@pytest.fixture
def open_socket():
    """Reconnects as the app does, because the API refuses sockets until it has Redis again."""
    with ExitStack() as stack:

        def connect(client):
            for _ in range(MAX_SOCKET_ATTEMPTS - 1):
                with suppress(ConnectionClosed):
                    return stack.enter_context(client.open_socket())
            return stack.enter_context(client.open_socket())

        yield connect
