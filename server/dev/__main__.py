"""Development commands: `python -m dev --help`."""

import logging

import typer
from redis import RedisError
from sqlalchemy.exc import OperationalError
from sqlmodel import select

from dev.databases import create_database_if_missing, drop_database
from dev.reset import reset_state
from dev.runtime import create_dev_dependencies
from dev.settings import DevSettings
from tenderway import worker
from tenderway.api.openapi import render_openapi_file
from tenderway.api.server import run_api_server
from tenderway.core.database import parse_database_url
from tenderway.core.log_format import configure_logging
from tenderway.main import create_app
from tenderway.migrations import upgrade_database
from tenderway.models import ClientCompany
from tenderway.runtime import Runtime

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.callback()
def set_up_logging() -> None:
    configure_logging(logging.WARNING)


@cli.command("prepare")
def prepare_database(reseed: bool = False, recreate: bool = False) -> None:
    """Create and migrate the database, and seed it when it is empty."""
    dependencies = create_dev_dependencies()
    database_url = dependencies.settings.database_url
    try:
        dependencies.clock.get_time()
    except RedisError as error:
        raise SystemExit(
            f"Redis is unreachable: {error}\nStart it, or set REDIS_URL (redis://host:6379/0)."
        ) from None
    try:
        if recreate:
            drop_database(database_url)
        create_database_if_missing(database_url)
    except OperationalError as error:
        raise SystemExit(
            f"PostgreSQL is unreachable at {parse_database_url(database_url)}: {error.orig}\n"
            "Start it, or set DATABASE_URL (postgresql://user:password@host:5432/tenderway_dev)."
        ) from None
    upgrade_database(database_url)
    runtime = Runtime(dependencies)
    with runtime.begin() as session:
        is_empty = session.exec(select(ClientCompany.id)).first() is None
    if reseed or is_empty:
        reset_state(dependencies, runtime, should_seed=True)


@cli.command("api")
def run_api() -> None:
    """Serve the API on API_PORT."""
    run_api_server("dev.app:create_dev_app", "127.0.0.1", DevSettings().api_port)


@cli.command("worker")
def run_worker() -> None:
    worker.run_worker(create_dev_dependencies(), concurrency=2)


@cli.command("scheduler")
def run_scheduler() -> None:
    worker.run_scheduler(create_dev_dependencies())


@cli.command("openapi")
def print_openapi_file() -> None:
    """Print the production API's OpenAPI document."""
    typer.echo(render_openapi_file(create_app(create_dev_dependencies())), nl=False)


cli()
