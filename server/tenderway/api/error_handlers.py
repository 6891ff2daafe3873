"""Turns every failure into an `ErrorResponse`."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import Response
from sqlalchemy import exc
from starlette.exceptions import HTTPException

from tenderway.core.errors import DomainError, ErrorCode
from tenderway.core.schemas import ErrorResponse

logger = logging.getLogger(__name__)

MAX_REPORTED_FIELDS = 20
ERROR_CODE_BY_HTTP_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.REQUEST_TOO_LARGE,
}


def build_error_response(
    status_code: int, code: ErrorCode, message: str, fields: dict[str, str] | None = None
) -> Response:
    body = ErrorResponse(code=code, message=message, fields=fields)
    return Response(
        body.model_dump_json(exclude_none=True), status_code, media_type="application/json"
    )


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(_request: Request, error: DomainError) -> Response:
        return build_error_response(error.status_code, error.code, error.message, error.fields)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
        # The input is not echoed: it can be a password, NaN or a lone surrogate.
        fields = {
            ".".join(map(str, problem["loc"][1:] or problem["loc"])): problem["msg"]
            for problem in error.errors()[:MAX_REPORTED_FIELDS]
        }
        message = "; ".join(f"{name}: {problem}" for name, problem in fields.items())
        return build_error_response(422, ErrorCode.INVALID_REQUEST, message, fields)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> Response:
        code = ERROR_CODE_BY_HTTP_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        return build_error_response(error.status_code, code, error.detail)

    @app.exception_handler(exc.OperationalError)
    @app.exception_handler(exc.TimeoutError)
    async def handle_database_outage(_request: Request, error: exc.SQLAlchemyError) -> Response:
        logger.warning("Database unavailable", exc_info=error)
        return build_error_response(503, ErrorCode.SERVICE_UNAVAILABLE, "database is unavailable")
