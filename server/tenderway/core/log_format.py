import logging
import traceback
from contextvars import ContextVar
from types import TracebackType

from pythonjsonlogger.json import JsonFormatter

current_request_id: ContextVar[str | None] = ContextVar("request_id", default=None)

ExceptionInfo = (
    tuple[type[BaseException], BaseException, TracebackType | None] | tuple[None, None, None]
)


class RedactingFormatter(JsonFormatter):
    def formatException(self, ei: ExceptionInfo) -> str:  # noqa: N802 (overrides logging's name)
        """Omits the exception's message, in which PostgreSQL and pydantic quote row values."""
        _, error, frames = ei
        database_error = getattr(error, "orig", None)
        return "".join(traceback.format_tb(frames)) + type(database_error or error).__qualname__


def add_request_id(record: logging.LogRecord) -> bool:
    record.request_id = current_request_id.get()
    return True


def configure_logging(level: int = logging.INFO) -> None:
    """Writes one JSON object per record to standard error."""
    handler = logging.StreamHandler()
    handler.setFormatter(RedactingFormatter(["levelname", "name", "message"], timestamp=True))
    handler.addFilter(add_request_id)
    logging.basicConfig(level=level, handlers=[handler], force=True)
    logging.captureWarnings(True)
    # httpx logs request URLs, which hold coordinates and addresses.
    logging.getLogger("httpx").setLevel(logging.WARNING)
    # Celery logs three lines for each periodic task, and quotes a failed task's exception.
    logging.getLogger("celery").setLevel(logging.WARNING)
    logging.getLogger("celery.app.trace").disabled = True
