"""The operator commands and the production app that they start."""

import logging
import re

import pytest
from sqlalchemy import func, select
from typer.testing import CliRunner

from tenderway.cli import cli
from tenderway.core.database import create_database_engine
from tenderway.models import Account
from tenderway.production import create_production_app
from tests.support.api_client import ApiClient, expect_refusal
from tests.support.databases import create_temporary_database
from tests.support.processes import build_environment
from tests.support.servers import serve_app

COMPANY_OPTIONS = {
    "--name": "Ironwood Health",
    "--dispatch-phone": "(520) 555-0100",
    "--time-zone": "America/Phoenix",
    "--staff-name": "Taylor Nez",
    "--staff-email": "taylor@example.com",
}


@pytest.fixture(autouse=True)
def production_environment(monkeypatch, caplog, settings):
    for name, value in build_environment(settings).items():
        monkeypatch.setenv(name, value)
    # The commands reconfigure the root logger; these two lines restore it after the test.
    monkeypatch.setattr(logging.root, "handlers", [])
    caplog.set_level(logging.WARNING)


def run_command(*arguments):
    return CliRunner().invoke(cli, arguments)


def create_company(**overrides):
    options = COMPANY_OPTIONS | overrides
    return run_command("create-company", *(f"{name}={value}" for name, value in options.items()))


def test_migrated_database_holds_no_account(monkeypatch):
    with create_temporary_database() as database_url:
        monkeypatch.setenv("DATABASE_URL", database_url)

        result = run_command("migrate")

        engine = create_database_engine(database_url)
        with engine.connect() as connection:
            account_count = connection.scalar(select(func.count()).select_from(Account))
        engine.dispose()
    assert (result.exit_code, account_count) == (0, 0)


def test_first_staff_account_signs_in_to_the_production_app():
    password = re.search(r"Temporary password: (\S+)", create_company().stdout)[1]

    with serve_app(create_production_app()) as http_client:
        visitor = ApiClient(http_client)

        with expect_refusal(409, "password_change_required"):
            visitor.sign_in("taylor@example.com", password, "/staff/auth/login")


def test_company_with_a_used_email_is_refused(staff):
    result = create_company(**{"--staff-email": staff.email})

    assert (result.exit_code, result.output.strip()) == (1, "email already has an account")


def test_company_with_an_unknown_time_zone_is_refused():
    result = create_company(**{"--time-zone": "Arizona Time"})

    assert result.exit_code == 1
    assert "IANA time zone" in result.output


@pytest.mark.parametrize(
    "name",
    [
        "DATABASE_URL",
        "REDIS_URL",
        "JWT_SECRET",
        "PUBLIC_URL",
        "UPLOAD_DIRECTORY",
        "SMTP_HOST",
        "MAIL_FROM",
    ],
)
def test_missing_setting_stops_start_up_with_its_name(monkeypatch, name):
    monkeypatch.delenv(name)

    result = create_company()

    assert (result.exit_code, result.output.strip()) == (1, f"{name}: Field required")


def test_short_secret_stops_start_up_without_printing_it(monkeypatch):
    monkeypatch.setenv("JWT_SECRET", "s" * 31)

    result = create_company()

    assert (result.exit_code, result.output.split(":")[0]) == (1, "JWT_SECRET")
    assert "s" * 31 not in result.output


def test_production_app_has_no_dev_route():
    requests = [("GET", "/dev/emails"), ("POST", "/dev/clock"), ("POST", "/dev/reset")]

    with serve_app(create_production_app()) as http_client:
        status_codes = {http_client.request(*request).status_code for request in requests}

    assert status_codes == {404}
