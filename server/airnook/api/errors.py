"""The one error format of the HTTP API: `{code, message, fieldErrors?}`."""

import logging

from apiflask import APIFlask, HTTPError
from flask.typing import ResponseReturnValue
from sqlalchemy.exc import IntegrityError, OperationalError
from sqlalchemy.orm.exc import StaleDataError

from airnook.api.schemas import Schema

logger = logging.getLogger(__name__)

FRAMEWORK_ERRORS = {
    400: ("bad_request", "The request is not valid JSON, or it is nested too deeply."),
    404: ("not_found", "We couldn't find that. It may have been removed."),
    405: ("method_not_allowed", "That action isn't available here."),
    413: ("body_too_large", "That is too much data to send at once."),
    429: ("rate_limited", "Too many attempts. Wait a little and try again."),
}
UNEXPECTED_ERROR = ("server_error", "Something went wrong on the server. Try again.")


class ErrorOut(Schema):
    code: str
    message: str
    field_errors: dict[str, str] | None = None


class ApiError(Exception):
    """A refusal. `message` is shown to the user, beside `field` if one is given."""

    def __init__(self, status_code: int, code: str, message: str, field: str | None = None) -> None:
        super().__init__(code)
        self.status_code = status_code
        self.body = ErrorOut(
            code=code, message=message, field_errors={field: message} if field else None
        )


class NotFoundError(ApiError):
    def __init__(self, noun: str, field: str | None = None) -> None:
        message = f"We couldn't find that {noun}. It may have been removed."
        super().__init__(404, "not_found", message, field)


class InvalidFieldError(ApiError):
    def __init__(self, field: str, message: str) -> None:
        super().__init__(422, "invalid_input", message, field)


def render_api_error(error: ApiError) -> ResponseReturnValue:
    return error.body.model_dump(exclude_none=True), error.status_code


def render_framework_error(error: HTTPError) -> ResponseReturnValue:
    if error.status_code == 422 and isinstance(error.detail, dict):
        field_errors = {
            field: messages[0]
            for location_errors in error.detail.values()
            for field, messages in location_errors.items()
        }
        first_message = next(iter(field_errors.values()))
        body = ErrorOut(code="invalid_input", message=first_message, field_errors=field_errors)
    else:
        code, message = FRAMEWORK_ERRORS.get(error.status_code, UNEXPECTED_ERROR)
        body = ErrorOut(code=code, message=message)
    return body.model_dump(exclude_none=True), error.status_code, error.headers


def render_database_outage(error: OperationalError) -> ResponseReturnValue:
    logger.error("Database operation failed: %s", error.orig)
    return render_api_error(
        ApiError(503, "unavailable", "The server is busy or restarting. Try again in a moment.")
    )


def render_write_conflict(error: IntegrityError | StaleDataError) -> ResponseReturnValue:
    """Answer a request whose rows another transaction changed after they were checked."""
    logger.warning("Write conflict: %s", type(error).__name__)
    return render_api_error(
        ApiError(409, "conflict", "Someone changed or removed this just now. Try again.")
    )


def init_error_handling(app: APIFlask) -> None:
    app.error_processor(render_framework_error)  # type: ignore[arg-type]
    app.register_error_handler(ApiError, render_api_error)
    app.register_error_handler(OperationalError, render_database_outage)
    app.register_error_handler(IntegrityError, render_write_conflict)
    app.register_error_handler(StaleDataError, render_write_conflict)
