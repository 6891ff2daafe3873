"""Operator commands: `tenderway --help`."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from typing import Annotated

import typer
from pydantic import ValidationError

from tenderway import worker
from tenderway.accounts import service as accounts
from tenderway.accounts.schemas import CompanyInput, StaffMemberInput
from tenderway.api.server import run_api_server
from tenderway.core.errors import DomainError
from tenderway.core.log_format import configure_logging
from tenderway.core.settings import DatabaseSettings
from tenderway.migrations import upgrade_database
from tenderway.production import create_production_dependencies
from tenderway.runtime import Dependencies, Runtime

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)

RequiredOption = Annotated[str, typer.Option()]


@cli.command("migrate")
def migrate_database() -> None:
    """Upgrade the database at DATABASE_URL to the latest schema."""
    with _exit_on_invalid_input(str.upper):
        settings = DatabaseSettings()
    upgrade_database(settings.database_url)


@cli.command("create-company")
def create_company(
    name: RequiredOption,
    dispatch_phone: RequiredOption,
    time_zone: RequiredOption,
    staff_name: RequiredOption,
    staff_email: RequiredOption,
) -> None:
    """Create a client company and its first staff account, and print its temporary password."""
    runtime = Runtime(_load_dependencies())
    with _exit_on_invalid_input():
        company = CompanyInput(name=name, dispatch_phone=dispatch_phone, time_zone=time_zone)
        member = StaffMemberInput(name=staff_name, email=staff_email)
        with runtime.begin() as session:
            password = accounts.create_company(session, company, member)
    typer.echo(f"Sign in at {runtime.settings.build_website_url('sign-in')} as {member.email}")
    typer.echo(f"Temporary password: {password}")


@cli.command("api")
def run_api(host: str = "127.0.0.1", port: int = 8000, processes: int = 1) -> None:
    """Serve the API, its sockets and the website."""
    _load_dependencies()
    run_api_server("tenderway.production:create_production_app", host, port, processes)


@cli.command("worker")
def run_worker(concurrency: int = 4) -> None:
    """Run the periodic jobs that the scheduler queues."""
    worker.run_worker(_load_dependencies(), concurrency)


@cli.command("scheduler")
def run_scheduler() -> None:
    """Queue the periodic jobs."""
    worker.run_scheduler(_load_dependencies())


def _load_dependencies() -> Dependencies:
    configure_logging()
    with _exit_on_invalid_input(str.upper):
        return create_production_dependencies()


@contextmanager
def _exit_on_invalid_input(format_name: Callable[[str], str] = str) -> Iterator[None]:
    try:
        yield
    except ValidationError as error:
        problems = (f"{format_name(str(item['loc'][0]))}: {item['msg']}" for item in error.errors())
        raise SystemExit("\n".join(problems)) from None
    except DomainError as error:
        raise SystemExit(error.message) from None
