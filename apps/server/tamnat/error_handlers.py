"""Converts every expected failure to an `ErrorResponse`."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from tamnat.errors import AppError, ErrorCode, InvalidInputError, UpstreamError
from tamnat.schemas import ErrorResponse

logger = logging.getLogger(__name__)

DATABASE_ERRORS = (OperationalError, PoolTimeoutError)
EXPECTED_ERRORS = (AppError, ValidationError, *DATABASE_ERRORS)


def convert_to_app_error(error: Exception) -> AppError:
    """Takes a `RequestValidationError` or one of `EXPECTED_ERRORS`."""
    if isinstance(error, AppError):
        return error
    if isinstance(error, RequestValidationError | ValidationError):
        # Names each field and its rule, and omits the input, which may be a secret.
        details = (f"{'.'.join(map(str, item['loc']))}: {item['msg']}" for item in error.errors())
        return InvalidInputError(ErrorCode.VALIDATION_FAILED, "; ".join(details))
    logger.error("Database operation failed: %s", error)
    return UpstreamError(ErrorCode.DATABASE_UNAVAILABLE, "the database is unavailable; retry")


async def handle_expected_error(_request: Request, error: Exception) -> JSONResponse:
    app_error = convert_to_app_error(error)
    body = ErrorResponse(code=app_error.code, message=app_error.detail)
    return JSONResponse(body.to_json(), app_error.status_code)


async def handle_framework_error(_request: Request, error: HTTPException) -> JSONResponse:
    code = ErrorCode.NOT_FOUND if error.status_code == 404 else ErrorCode.VALIDATION_FAILED
    body = ErrorResponse(code=code, message=error.detail)
    return JSONResponse(body.to_json(), error.status_code, error.headers)


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(HTTPException)(handle_framework_error)
    for error_class in (AppError, RequestValidationError, *DATABASE_ERRORS):
        app.add_exception_handler(error_class, handle_expected_error)
