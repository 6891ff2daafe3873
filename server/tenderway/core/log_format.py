import logging
from contextvars import ContextVar

from pythonjsonlogger.json import JsonFormatter

current_request_id: ContextVar[str | None] = ContextVar("request_id", default=None)


def add_request_id(record: logging.LogRecord) -> bool:
    record.request_id = current_request_id.get()
    return True


def configure_logging(level: int = logging.INFO) -> None:
    """Writes one JSON object per record to standard error."""
    handler = logging.StreamHandler()
    handler.setFormatter(JsonFormatter(["levelname", "name", "message"], timestamp=True))
    handler.addFilter(add_request_id)
    logging.basicConfig(level=level, handlers=[handler], force=True)
    # httpx logs request URLs, which hold coordinates and addresses.
    logging.getLogger("httpx").setLevel(logging.WARNING)
    # Celery logs three lines for each periodic task.
    logging.getLogger("celery").setLevel(logging.WARNING)
