import os
from contextlib import contextmanager
from uuid import uuid4

from dev.databases import create_database_if_missing, drop_database, rename_database_in_url


@contextmanager
def create_temporary_database():
    """Yields the URL of an empty, uniquely named database on the server of DATABASE_URL."""
    server_url = os.environ.get("DATABASE_URL") or "postgresql:///"
    database_url = rename_database_in_url(server_url, f"tenderway_test_{uuid4().hex}")
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)
