"""Converts every failure to an `ErrorResponse`."""

import logging
from typing import Any

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.middleware.exceptions import ExceptionMiddleware

from tamnat.errors import AppError, ErrorCode, InternalError, InvalidInputError, UpstreamError
from tamnat.logs import describe_exception
from tamnat.schemas import ErrorResponse

logger = logging.getLogger(__name__)

DATABASE_ERRORS = (OperationalError, PoolTimeoutError)
MAX_REPORTED_FIELD_COUNT = 10


def convert_validation_error(error: RequestValidationError | ValidationError) -> AppError:
    """Names each field and its rule, and omits the input, which may be a secret."""
    items = error.errors()[:MAX_REPORTED_FIELD_COUNT]
    details = (f"{'.'.join(map(str, item['loc']))}: {item['msg']}" for item in items)
    return InvalidInputError(ErrorCode.VALIDATION_FAILED, "; ".join(details))


def convert_to_app_error(error: Exception) -> AppError:
    """Also logs `error`, unless the client caused it."""
    if isinstance(error, UpstreamError):
        logger.error(error.detail)
    if isinstance(error, AppError):
        return error
    if isinstance(error, RequestValidationError):
        return convert_validation_error(error)
    if isinstance(error, DATABASE_ERRORS):
        logger.error("Database operation failed: %s", describe_exception(error.__cause__ or error))
        return UpstreamError(ErrorCode.DATABASE_UNAVAILABLE, "the database is unavailable; retry")
    logger.error("Unexpected error", exc_info=error)
    return InternalError(ErrorCode.INTERNAL_ERROR, "unexpected error; see the server's log")


def serialize_error(error: AppError) -> dict[str, Any]:
    return ErrorResponse(code=error.code, message=error.detail).to_json()


async def handle_error(_request: Request, error: Exception) -> JSONResponse:
    app_error = convert_to_app_error(error)
    return JSONResponse(serialize_error(app_error), app_error.status_code)


async def handle_framework_error(_request: Request, error: HTTPException) -> JSONResponse:
    code = ErrorCode.NOT_FOUND if error.status_code == 404 else ErrorCode.VALIDATION_FAILED
    body = ErrorResponse(code=code, message=error.detail)
    # FastAPI answers 400 to some unparsable bodies, and 422 to others.
    status_code = 422 if error.status_code == 400 else error.status_code
    return JSONResponse(body.to_json(), status_code, error.headers)


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(HTTPException)(handle_framework_error)
    for error_class in (AppError, RequestValidationError):
        app.add_exception_handler(error_class, handle_error)
    # The app's own handler for `Exception` runs outside CORSMiddleware, so browsers can't read it.
    app.add_middleware(ExceptionMiddleware, handlers={Exception: handle_error})
