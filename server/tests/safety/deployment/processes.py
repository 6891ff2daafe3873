"""Server processes that the tests own, and may therefore stop and kill."""

import os
import shutil
import signal
import socket
import subprocess
from pathlib import Path

import psycopg

from tests.support.servers import find_free_port, wait_until

HOST = "127.0.0.1"
# Covers a process's start and a periodic job's interval on a loaded machine.
PROCESS_TIMEOUT_S = 120


def is_port_open(port):
    with socket.socket() as client:
        return client.connect_ex((HOST, port)) == 0


def find_postgres_program(name):
    """Debian keeps PostgreSQL's server programs off PATH, in the directory that pg_config names."""
    if path := shutil.which(name):
        return path
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip()) / name


class ServerProcess:
    stop_signal = signal.SIGKILL

    def __init__(self, command, log_path, port=None, **popen_options):
        self.port = port
        self._command = [str(argument) for argument in command]
        self._log_path = log_path
        self._popen_options = {"cwd": log_path.parent} | popen_options
        self._process = None

    def is_running(self):
        return self._process is not None and self._process.poll() is None

    def launch(self):
        if not self.is_running():
            with self._log_path.open("ab") as log_file:
                self._process = subprocess.Popen(
                    self._command, stdout=log_file, stderr=log_file, **self._popen_options
                )

    def start(self):
        """Does nothing when the process already runs."""
        self.launch()
        wait_until(self._check_started, PROCESS_TIMEOUT_S)

    def kill(self):
        """Ends the process at once, as a crash would."""
        if self.is_running():
            self._process.send_signal(self.stop_signal)
            self._process.wait(PROCESS_TIMEOUT_S)

    def read_log(self):
        return self._log_path.read_text()

    def wait_for_log(self, text, offset=0):
        wait_until(lambda: text in self.read_log()[offset:], PROCESS_TIMEOUT_S)

    def is_ready(self):
        return self.port is None or is_port_open(self.port)

    def _check_started(self):
        if not self.is_running():
            raise RuntimeError(f"{self._command} exited:\n{self.read_log()}")
        return self.is_ready()


class RedisServer(ServerProcess):
    """Keeps nothing on disk, so a restart loses every key."""

    def __init__(self, directory):
        port = find_free_port()
        command = ["redis-server", "--bind", HOST, "--port", port, "--save", ""]
        super().__init__(command, directory / "redis.log", port)

    def build_url(self, database_index):
        return f"redis://{HOST}:{self.port}/{database_index}"


class PostgresServer(ServerProcess):
    # An immediate shutdown: the backends end too, and the next start runs crash recovery.
    stop_signal = signal.SIGQUIT

    def __init__(self, directory):
        data_directory = directory / "postgres"
        data_directory.mkdir(mode=0o700)
        popen_options = {"cwd": data_directory}
        # PostgreSQL refuses to run as root.
        if os.geteuid() == 0:
            popen_options["user"] = "postgres"
            directory.chmod(0o711)
            shutil.chown(data_directory, "postgres")
        initdb_options = ["--username=postgres", "--auth=trust", "--encoding=UTF8", "--locale=C"]
        subprocess.run(
            [find_postgres_program("initdb"), *initdb_options, "--no-sync", data_directory],
            check=True,
            stdout=subprocess.DEVNULL,
            **popen_options,
        )
        port = find_free_port()
        # The operating system keeps running, so a crash of PostgreSQL alone needs no fsync (-F).
        options = ["-D", data_directory, "-h", HOST, "-p", port, "-k", "", "-F"]
        command = [find_postgres_program("postgres"), *options]
        super().__init__(command, directory / "postgres.log", port, **popen_options)

    def build_url(self, name):
        return f"postgresql://{name}@{HOST}:{self.port}/{name}"

    def create_database(self, name):
        """Returns the URL of a new database whose owner, as in production, is no superuser."""
        with psycopg.connect(self.build_url("postgres"), autocommit=True) as connection:
            connection.execute(f'CREATE USER "{name}"')
            connection.execute(f'CREATE DATABASE "{name}" OWNER "{name}"')
        return self.build_url(name)

    def is_ready(self):
        try:
            psycopg.connect(self.build_url("postgres")).close()
        except psycopg.OperationalError:
            return False
        return True
