"""Maps every exception to an application/problem+json response."""

from http import HTTPStatus
from typing import Any
from uuid import UUID

import psycopg
import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import Constraint, Index, MetaData, exc
from starlette.exceptions import HTTPException

from spokeline.core.errors import ApiError, FieldError, NotFoundError, RuleError
from spokeline.core.schemas import Schema
from spokeline.core.validation_messages import describe_validation_error

logger = structlog.get_logger()

_CODES_BY_STATUS = {404: "not_found", 405: "method_not_allowed", 413: "request_too_large"}


class ProblemField(Schema):
    field: str
    message: str


class Problem(Schema):
    status: int
    title: str
    code: str
    detail: str
    errors: list[ProblemField]
    record_id: UUID | None = None


class ProblemResponse(JSONResponse):
    media_type = "application/problem+json"

    def __init__(self, error: ApiError) -> None:
        document = {
            "status": error.status,
            "title": HTTPStatus(error.status).phrase,
            "code": error.code,
            "detail": error.detail,
            "errors": [
                {"field": field, "message": message}
                for field, message in error.field_messages.items()
            ],
        }
        super().__init__(document | error.extensions, error.status, error.headers)


def _convert_validation_error(error: RequestValidationError) -> ApiError:
    field_messages: dict[str, str] = {}
    for item in error.errors():
        source, *path = item["loc"]
        if source == "path":
            return NotFoundError()
        field = "" if item["type"] == "json_invalid" else ".".join(map(str, path))
        field_messages.setdefault(field, describe_validation_error(item))
    return FieldError(field_messages)


def _collect_constraint_errors(metadata: MetaData) -> dict[str, dict[str, Any]]:
    """Return the `info` of each constraint and index that declares a field error, by name."""
    items: list[Constraint | Index] = []
    for table in metadata.tables.values():
        items += [*table.constraints, *table.indexes]
    return {str(item.name): item.info for item in items if "field" in item.info}


def register_problem_handlers(app: FastAPI, metadata: MetaData) -> None:
    constraint_errors = _collect_constraint_errors(metadata)

    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> ProblemResponse:
        return ProblemResponse(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(_: Request, error: RequestValidationError) -> ProblemResponse:
        return ProblemResponse(_convert_validation_error(error))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> ProblemResponse:
        if error.status_code == 400:
            # FastAPI's status for a body that it cannot decode.
            return ProblemResponse(FieldError({"": "The request could not be read."}))
        code = _CODES_BY_STATUS.get(error.status_code, "bad_request")
        return ProblemResponse(ApiError(error.status_code, code, error.detail))

    @app.exception_handler(exc.DBAPIError)
    async def handle_database_error(request: Request, error: exc.DBAPIError) -> ProblemResponse:
        cause = error.orig
        if isinstance(cause, psycopg.IntegrityError) and (
            info := constraint_errors.get(cause.diag.constraint_name or "")
        ):
            return ProblemResponse(FieldError({info["field"]: info["message"]}, code=info["code"]))
        if isinstance(cause, psycopg.errors.NumericValueOutOfRange):
            return ProblemResponse(RuleError("validation_failed", "This amount is too large."))
        if isinstance(cause, psycopg.OperationalError) or error.connection_invalidated:
            return await handle_unavailable_database(request, error)
        raise error

    @app.exception_handler(exc.TimeoutError)
    async def handle_unavailable_database(_: Request, error: Exception) -> ProblemResponse:
        logger.warning(
            "database_unavailable", error_type=type(getattr(error, "orig", error)).__name__
        )
        detail = "The server is not available right now. Try again in a moment."
        return ProblemResponse(ApiError(503, "service_unavailable", detail))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, __: Exception) -> ProblemResponse:
        detail = "Something went wrong on the server. Nothing was changed."
        return ProblemResponse(ApiError(500, "internal_error", detail))
