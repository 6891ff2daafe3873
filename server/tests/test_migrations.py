import io

from alembic import command
from sqlalchemy import CheckConstraint, Enum, inspect
from sqlmodel import SQLModel

from tenderway.migrations import create_alembic_config

TABLES = SQLModel.metadata.tables


def test_migrations_match_the_models(settings):
    config = create_alembic_config(settings.database_url)
    config.stdout = io.StringIO()

    command.check(config)

    assert config.stdout.getvalue() == "No new upgrade operations detected.\n"


def test_enum_labels_match_the_models(runtime):
    """Alembic's comparison does not cover them."""
    column_types = [column.type for table in TABLES.values() for column in table.columns]
    model_labels = {enum.name: enum.enums for enum in column_types if isinstance(enum, Enum)}

    stored_labels = {enum["name"]: enum["labels"] for enum in inspect(runtime.engine).get_enums()}

    assert {name: stored_labels.get(name) for name in model_labels} == model_labels


def test_check_constraints_match_the_models(runtime):
    """Alembic's comparison does not cover them."""
    model_names = {
        constraint.name
        for table in TABLES.values()
        for constraint in table.constraints
        if isinstance(constraint, CheckConstraint)
    }

    stored_constraints = inspect(runtime.engine).get_multi_check_constraints().values()

    assert {check["name"] for checks in stored_constraints for check in checks} == model_names
