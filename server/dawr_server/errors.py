"""Converts every failure to a `{code, message}` response."""

import errno
import logging
from http import HTTPStatus

from flask import Flask, Response, request
from kombu.exceptions import OperationalError as BrokerError
from pydantic import ValidationError
from sqlalchemy import exc as sqlalchemy_errors
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge

from dawr_server.schemas import ErrorBody

MAX_REPORTED_ERRORS = 3
MAX_ERROR_LENGTH = 300
UNPARSED_BODY_MESSAGE = "body: must be a JSON object, with Content-Type application/json"

logger = logging.getLogger(__name__)


class ApiError(Exception):
    """An expected failure. Clients branch on `code`; `message` is for developers."""

    def __init__(self, status: int, code: str, message: str) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message


def create_error_response(status: int, code: str, message: str) -> Response:
    body = ErrorBody(code=code, message=message)
    response = Response(body.model_dump_json(), status, mimetype="application/json")
    if status == HTTPStatus.UNAUTHORIZED:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


def describe_validation_error(error: ValidationError) -> str:
    """Name the first invalid fields and the limit that each one breaks."""
    descriptions = []
    for details in error.errors(include_input=False)[:MAX_REPORTED_ERRORS]:
        field_path = ".".join(str(part) for part in details["loc"]) or "body"
        descriptions.append(f"{field_path}: {details['msg']}"[:MAX_ERROR_LENGTH])
    return "; ".join(descriptions)


def handle_validation_error(error: ValidationError) -> Response:
    # flask-openapi validates None in place of a body that it cannot parse.
    is_unparsed_body = any(not item["loc"] and item["input"] is None for item in error.errors())
    message = UNPARSED_BODY_MESSAGE if is_unparsed_body else describe_validation_error(error)
    return create_error_response(422, "invalid_request", message)


def handle_api_error(error: ApiError) -> Response:
    return create_error_response(error.status, error.code, error.message)


def handle_http_error(error: HTTPException) -> Response:
    code = error.name.lower().replace(" ", "_")
    response = create_error_response(error.code or 500, code, error.description or error.name)
    response.headers.extend(header for header in error.get_headers() if header[0] != "Content-Type")
    return response


def handle_oversized_body(_error: RequestEntityTooLarge) -> Response:
    message = f"body: must have at most {request.max_content_length} bytes"
    return create_error_response(413, "body_too_large", message)


def handle_recursion_error(_error: RecursionError) -> Response:
    return create_error_response(422, "invalid_request", "body: JSON is nested too deeply")


def handle_database_error(error: Exception) -> Response:
    logger.error("The database is unavailable: %s", error)
    return create_error_response(503, "service_unavailable", "The database is unavailable.")


def handle_broker_error(error: BrokerError) -> Response:
    logger.error("The task queue is unavailable: %s", error)
    return create_error_response(503, "service_unavailable", "The task queue is unavailable.")


def handle_os_error(error: OSError) -> Response:
    if error.errno not in (errno.ENOSPC, errno.EDQUOT):
        raise error
    logger.error("The data directory is full: %s", error.strerror)
    return create_error_response(507, "insufficient_storage", "The server's disk is full.")


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPException, handle_http_error)
    app.register_error_handler(RequestEntityTooLarge, handle_oversized_body)
    app.register_error_handler(RecursionError, handle_recursion_error)
    app.register_error_handler(sqlalchemy_errors.OperationalError, handle_database_error)
    app.register_error_handler(sqlalchemy_errors.TimeoutError, handle_database_error)
    app.register_error_handler(BrokerError, handle_broker_error)
    app.register_error_handler(OSError, handle_os_error)
