from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from pydantic.alias_generators import to_snake
from sqlalchemy import Enum
from sqlmodel import Field, SQLModel

SQLModel.metadata.naming_convention = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


class UuidTable(SQLModel):
    id: UUID = Field(default_factory=uuid4, primary_key=True)


# SQLModel annotates `sa_type` as a class although it accepts an instance, hence `Any`.
def define_enum_type(enum_class: type[StrEnum]) -> Any:
    """Returns a PostgreSQL enum whose labels are the values, not the names, of `enum_class`."""
    return Enum(
        enum_class,
        name=to_snake(enum_class.__name__),
        values_callable=lambda members: [member.value for member in members],
    )
