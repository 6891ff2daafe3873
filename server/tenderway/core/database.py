from collections.abc import Callable
from datetime import datetime
from typing import Any, TypeAlias

from pydantic import BaseModel
from sqlalchemy import URL, CursorResult, Engine, Executable, create_engine, make_url
from sqlalchemy.sql.elements import KeyedColumnElement
from sqlmodel import Session, SQLModel

from tenderway.core.settings import Settings

CONNECT_TIMEOUT_S = 5

# Column and row types depend on the statement; a schema validates each row that is returned.
AnyColumn: TypeAlias = KeyedColumnElement[Any]
RowDict: TypeAlias = dict[str, Any]
AnyResult: TypeAlias = CursorResult[*tuple[Any, ...]]


def parse_database_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(database_url: str, pool_size: int = 1) -> Engine:
    return create_engine(
        parse_database_url(database_url),
        pool_size=pool_size,
        max_overflow=0,
        # Bound parameters hold patient data, which must stay out of logged exceptions.
        hide_parameters=True,
        # psycopg parses UTC timestamps fastest, and JIT compilation only delays short queries.
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_S,
            "options": "-c timezone=UTC -c jit=off",
        },
    )


class AppSession(Session):
    """One transaction, with the time at which it began and the work that follows its commit."""

    def __init__(self, engine: Engine, settings: Settings, now: datetime) -> None:
        super().__init__(engine, expire_on_commit=False)
        self.settings = settings
        self.now = now
        self.transient_broadcasts: list[str] = []
        self.has_durable_broadcasts = False
        self.commit_callbacks: list[Callable[[], None]] = []

    def run(self, statement: Executable, **parameters: object) -> AnyResult:
        """Executes `statement` without the ORM's object loading, after flushing pending objects."""
        self.flush()
        return self.connection().execute(statement, parameters)

    def fetch_rows(self, statement: Executable, **parameters: object) -> list[RowDict]:
        result = self.run(statement, **parameters)
        keys = tuple(result.keys())
        return [dict(zip(keys, row, strict=True)) for row in result.all()]


def list_schema_columns(table_model: type[SQLModel], schema: type[BaseModel]) -> list[AnyColumn]:
    """Returns the columns of `table_model` that `schema` has a field for."""
    table = SQLModel.metadata.tables[str(table_model.__tablename__)]
    return [column for column in table.columns if column.name in schema.model_fields]
