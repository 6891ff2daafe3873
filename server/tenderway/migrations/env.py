from alembic import context

from tenderway.core.database import create_database_engine
from tenderway.core.settings import DatabaseSettings
from tenderway.models import Appointment


def is_comparable(_schema_item: object, name: str | None, *_details: object) -> bool:
    """PostgreSQL rewrites the search index's expression, which Alembic would report as drift."""
    return name != "ix_appointments_search"


database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_database_engine(database_url)

with engine.connect() as connection:
    context.configure(
        connection=connection, target_metadata=Appointment.metadata, include_object=is_comparable
    )
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
