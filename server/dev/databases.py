"""Creates and empties the databases of the development server and the tests."""

from sqlalchemy import Connection, text
from sqlmodel import SQLModel

from tenderway.core.database import create_database_engine, parse_database_url


def create_database_if_missing(database_url: str) -> None:
    name = parse_database_url(database_url).database
    if not _run_as_administrator(
        database_url, "SELECT FROM pg_database WHERE datname = :name", name=name
    ):
        _run_as_administrator(database_url, f'CREATE DATABASE "{name}"')


def drop_database(database_url: str) -> None:
    name = parse_database_url(database_url).database
    _run_as_administrator(database_url, f'DROP DATABASE IF EXISTS "{name}" WITH (FORCE)')


def rename_database_in_url(database_url: str, name: str) -> str:
    return parse_database_url(database_url).set(database=name).render_as_string(hide_password=False)


def empty_tables(connection: Connection) -> None:
    """Deletes every row in one statement, which is faster than TRUNCATE on small tables."""
    table_names = list(SQLModel.metadata.tables)
    deletions = ", ".join(f"{name}_rows AS (DELETE FROM {name})" for name in table_names)
    # Shorter than PostgreSQL's deadlock timeout, so this transaction is the one that yields.
    connection.execute(text("SET LOCAL lock_timeout = '500ms'"))
    connection.execute(text(f"LOCK TABLE {', '.join(table_names)} IN EXCLUSIVE MODE"))
    connection.execute(text(f"WITH {deletions} SELECT 1"))


def _run_as_administrator(database_url: str, statement: str, **parameters: str | None) -> bool:
    """Runs `statement` in the server's maintenance database. Returns whether it matched a row."""
    engine = create_database_engine(rename_database_in_url(database_url, "postgres"))
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        row_count = connection.execute(text(statement), parameters).rowcount
    engine.dispose()
    return row_count > 0
