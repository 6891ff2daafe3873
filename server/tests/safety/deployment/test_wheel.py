import os
import subprocess
import sys
from pathlib import Path

import pytest

from tests.safety.deployment.operator_tasks import create_company, onboard_provider
from tests.support.factory import create_assignment

SERVER_DIRECTORY = Path(__file__).parents[3]


@pytest.fixture
def wheel_executable(tmp_path):
    """The `tenderway` command of a new environment that has no development dependency."""
    environment_directory = tmp_path / "venv"

    def run_uv(*arguments):
        environment = os.environ | {"UV_PROJECT_ENVIRONMENT": str(environment_directory)}
        subprocess.run(["uv", *arguments], cwd=SERVER_DIRECTORY, env=environment, check=True)

    run_uv("build", "--wheel", "--out-dir", tmp_path)
    run_uv("sync", "--frozen", "--no-dev", "--no-install-project", "--python", sys.executable)
    [wheel_path] = tmp_path.glob("*.whl")
    run_uv("pip", "install", "--python", environment_directory, wheel_path)
    return environment_directory / "bin" / "tenderway"


def test_installed_wheel_takes_an_empty_database_to_an_invoice(
    wheel_executable, create_installation, backends
):
    installation = create_installation(wheel_executable, "wheel")
    installation.run_command("migrate")
    installation.start()
    staff = create_company(installation, "wheel-staff@example.com")
    provider = onboard_provider(installation, backends.smtp, staff, "wheel-driver@example.com")

    trip = create_assignment(staff, provider, "completed")

    assert trip["invoice"]["totalCents"] == 10_000
