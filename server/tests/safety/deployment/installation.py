"""Tenderway as an operator runs it: the `tenderway` command, configured by its environment."""

import os
import subprocess
from datetime import UTC, datetime

import httpx

from tenderway.core.settings import Settings
from tests.safety.deployment.processes import HOST, PROCESS_TIMEOUT_S, ServerProcess
from tests.support.servers import find_free_port, wait_until
from tests.support.stand_ins import FixedClock


class WallClock(FixedClock):
    """Gives the test clients the time that the production entry points use."""

    def __init__(self):
        pass

    @property
    def now(self):
        return datetime.now(UTC)


class Installation:
    def __init__(self, executable, directory, database_url, redis_url, smtp_port):
        self.executable = executable
        self.directory = directory
        self.database_url = database_url
        self.upload_directory = directory / "uploads"
        self.setting_values = {
            "database_url": database_url,
            "redis_url": redis_url,
            "jwt_secret": "deployment-test-secret-with-32-or-more-characters",
            "public_url": "http://tenderway.example.com",
            "upload_directory": str(self.upload_directory),
            "smtp_host": HOST,
            "smtp_port": str(smtp_port),
            "smtp_security": "none",
            "mail_from": "notifications@example.com",
            "requests_per_minute": "1000000",
        }
        # Nothing else is inherited, so a developer's own settings cannot reach the processes.
        self._environment = {"PATH": os.environ["PATH"]} | {
            name.upper(): value for name, value in self.setting_values.items()
        }
        port = find_free_port()
        self.api = self._define_process("api", "--port", port, port=port)
        self.worker = self._define_process("worker")
        self.scheduler = self._define_process("scheduler")
        self.processes = (self.api, self.worker, self.scheduler)
        self.http_client = httpx.Client(
            base_url=f"http://{HOST}:{port}",
            timeout=PROCESS_TIMEOUT_S,
            trust_env=False,
            # A kept connection would be to a killed process.
            headers={"Connection": "close"},
        )

    def get_settings(self):
        return Settings(**self.setting_values)

    def run_command(self, *arguments):
        return subprocess.check_output(
            [self.executable, *arguments],
            cwd=self.directory,
            env=self._environment,
            text=True,
            timeout=PROCESS_TIMEOUT_S,
        )

    def start(self):
        """Starts the processes that are not running, and waits until the API is ready."""
        for process in self.processes:
            process.launch()
        self.api.start()
        wait_until(lambda: self.http_client.get("/ready").is_success, PROCESS_TIMEOUT_S)

    def close(self):
        self.http_client.close()
        for process in self.processes:
            process.kill()

    def _define_process(self, name, *options, port=None):
        command = [self.executable, name, *options]
        return ServerProcess(command, self.directory / f"{name}.log", port, env=self._environment)
