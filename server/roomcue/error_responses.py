"""Turns every exception into an `ErrorResponse`, and documents those responses."""

import logging
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import Field
from starlette.exceptions import HTTPException

from roomcue.database import DATABASE_UNAVAILABLE_ERRORS, describe_database_error
from roomcue.errors import (
    CODES_BY_STATUS,
    STATUS_BY_CODE,
    ApiError,
    ErrorCode,
    build_field_error,
    get_validation_message,
)
from roomcue.limits import MAX_BODY_BYTES
from roomcue.schemas import OMITTED, ApiModel

logger = logging.getLogger(__name__)


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    field: str = OMITTED
    limit: int = OMITTED
    resource: str = OMITTED
    archived: bool = OMITTED
    assignee_name: str = OMITTED
    cancelled_by_name: str | None = Field(default=None, description="Null if the request expired.")
    target_name: str | None = Field(
        default=None, description="Null for a next-available request that has no candidate."
    )


def describe_errors(*statuses: int) -> dict[int | str, dict[str, Any]]:
    """Build the `responses` argument of a route."""
    return {
        status: {"model": ErrorResponse, "description": ", ".join(CODES_BY_STATUS[status])}
        for status in statuses
    }


# The responses of an admin's writes to a list.
CREATE_ITEM_RESPONSES = describe_errors(403, 409, 413, 422)
UPDATE_ITEM_RESPONSES = describe_errors(403, 404, 409, 413, 422)
DELETE_ITEM_RESPONSES = describe_errors(403, 404, 422) | {
    200: {"description": "Archived, because it is in use"},
    204: {"description": "Deleted"},
}


def add_error_handlers(app: FastAPI) -> None:
    expected_errors = (ApiError, RequestValidationError, HTTPException)
    for error_class in (*expected_errors, *DATABASE_UNAVAILABLE_ERRORS, Exception):
        app.add_exception_handler(error_class, _handle_error)


async def _handle_error(request: Request, exception: Exception) -> JSONResponse:
    return build_error_response(exception)


def build_error_response(exception: Exception) -> JSONResponse:
    error = convert_exception(exception)
    body = ErrorResponse.model_validate(
        {"code": error.code, "message": error.message, **error.details}
    )
    response = JSONResponse(body.model_dump(exclude_unset=True), STATUS_BY_CODE[error.code])
    if response.status_code == 401:
        response.headers["WWW-Authenticate"] = "Bearer"
    if isinstance(exception, HTTPException) and exception.headers:
        response.headers.update(exception.headers)
    return response


def convert_exception(exception: Exception) -> ApiError:
    if isinstance(exception, DATABASE_UNAVAILABLE_ERRORS):
        logger.warning("Database unavailable: %s", describe_database_error(exception))
        return ApiError(ErrorCode.DATABASE_UNAVAILABLE, "the database is unavailable")
    match exception:
        case ApiError():
            return exception
        case RequestValidationError():
            detail = exception.errors()[0]
            # The location is ("body", field, ...), or has no field if the body is not an object.
            names = [part for part in detail["loc"][:2] if isinstance(part, str)]
            return build_field_error(names[-1], get_validation_message(detail))
        case HTTPException(status_code=400):
            return build_field_error("body", "expected JSON in UTF-8")
        case HTTPException(status_code=404):
            return ApiError(ErrorCode.NOT_FOUND, "no resource has this path")
        case HTTPException(status_code=405):
            return ApiError(ErrorCode.METHOD_NOT_ALLOWED, "this path does not allow the method")
        case HTTPException(status_code=413):
            message = f"the request body exceeds the limit of {MAX_BODY_BYTES} bytes (64 KiB)"
            return ApiError(ErrorCode.BODY_TOO_LARGE, message, limit=MAX_BODY_BYTES)
        case _:
            return ApiError(ErrorCode.INTERNAL_ERROR, "unexpected error; see the server log")
