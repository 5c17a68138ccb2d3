"""Validation of a request's input."""

from typing import Any

from rest_framework.request import Request
from rest_framework.serializers import Serializer


def parse_body(request: Request, serializer_class: type[Serializer]) -> dict[str, Any]:
    """Validates the body. Every field of a PATCH is optional."""
    return validate_input(request.data, serializer_class, is_partial=request.method == "PATCH")


def parse_query(request: Request, serializer_class: type[Serializer]) -> dict[str, Any]:
    return validate_input(request.query_params, serializer_class)


def validate_input(
    data: Any, serializer_class: type[Serializer], *, is_partial: bool = False
) -> dict[str, Any]:
    """Returns `data` validated, with snake_case keys, or raises DRF's `ValidationError`."""
    serializer = serializer_class(data=data, partial=is_partial)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)
