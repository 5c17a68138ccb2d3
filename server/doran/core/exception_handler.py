"""Gives every API error the shape `{code, message, fields?, details?}`."""

from collections.abc import Iterator
from typing import Any

from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.views import exception_handler

from doran.core.errors import ApiError, UnavailableError
from doran.core.outages import OUTAGE_ERRORS, log_outage

CODES_BY_STATUS = {400: "invalid_input", 401: "unauthorized", 429: "rate_limited"}


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(exception, OUTAGE_ERRORS):
        log_outage(exception)
        exception = UnavailableError("server_error", "A backing service is unavailable")
    if isinstance(exception, ApiError):
        body: dict[str, Any] = {"code": exception.code, "message": exception.message}
        if exception.details:
            body["details"] = exception.details
        return Response(body, status=exception.status_code)

    response = exception_handler(exception, context)
    if response is None:
        return None
    if isinstance(exception, exceptions.ValidationError):
        response.data = describe_validation_error(exception)
    else:
        detail = response.data["detail"]
        code = CODES_BY_STATUS.get(response.status_code, detail.code)
        response.data = {"code": code, "message": str(detail)}
    return response


def describe_validation_error(exception: exceptions.ValidationError) -> dict[str, Any]:
    errors = dict(flatten_errors(exception.detail, path=()))
    return {
        "code": "invalid_input",
        "message": " ".join(f"{field_path}: {error}" for field_path, error in errors.items()),
        "fields": {field_path: error.code for field_path, error in errors.items()},
    }


def flatten_errors(
    detail: Any, *, path: tuple[str, ...]
) -> Iterator[tuple[str, exceptions.ErrorDetail]]:
    if isinstance(detail, dict):
        for key, value in detail.items():
            yield from flatten_errors(value, path=(*path, str(key)))
    elif isinstance(detail, list):
        for value in detail:
            yield from flatten_errors(value, path=path)
    else:
        yield ".".join(path), detail
