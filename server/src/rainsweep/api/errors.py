"""Typed errors and their one JSON representation."""

from typing import ClassVar

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as sqlalchemy_errors
from starlette.exceptions import HTTPException

from rainsweep.api.schemas import ApiModel, describe_validation_errors

logger = structlog.get_logger()


class ErrorBody(ApiModel):
    code: str
    message: str


class ApiError(Exception):
    """The app selects its own wording by `code`; `message` is for programmers."""

    status_code: ClassVar[int]

    def __init__(self, code: str, message: str, headers: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.code = code
        self.headers = headers or {}

    def build_response(self) -> JSONResponse:
        return build_error_response(self.status_code, self.code, str(self), **self.headers)


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    status_code = 404


class InvalidRequestError(ApiError):
    status_code = 422


class RateLimitError(ApiError):
    status_code = 429


class UnavailableError(ApiError):
    status_code = 503


def build_error_response(status_code: int, code: str, message: str, **headers: str) -> JSONResponse:
    body = ErrorBody(code=code, message=message)
    return JSONResponse(body.model_dump(), status_code, {"Cache-Control": "no-store", **headers})


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return error.build_response()

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        return build_error_response(error.status_code, "http_error", error.detail, **(error.headers or {}))

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
        return build_error_response(422, "invalid_request", describe_validation_errors(error.errors()))

    @app.exception_handler(sqlalchemy_errors.OperationalError)
    @app.exception_handler(sqlalchemy_errors.TimeoutError)
    async def handle_database_outage(request: Request, error: Exception) -> JSONResponse:
        logger.error("database_unavailable", error=str(error))
        return build_error_response(503, "database_unavailable", "The database is unavailable.")

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        """Starlette raises `error` again after the response, so uvicorn logs its traceback."""
        return build_error_response(500, "internal_error", "The server failed to handle the request.")
