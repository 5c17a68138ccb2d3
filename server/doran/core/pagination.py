"""Keyset pagination over several columns.

DRF's `CursorPagination` keys on one column and falls back to offsets for ties, which skips or
repeats rows when lists with many ties (clubs at one centroid) change between requests.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from typing import Any, Generic, TypeVar

from django.core import signing
from django.db.models import Model, Q, QuerySet
from rest_framework import serializers
from rest_framework.request import Request

from doran.core.errors import InvalidInputError
from doran.core.models import Row
from doran.core.serializers import ApiSerializer
from doran.core.validation import parse_query

DEFAULT_PAGE_SIZE = 20
NEWEST_FIRST = ("-created_at", "-id")

Item = TypeVar("Item")


@dataclass
class Page(Generic[Item]):
    results: list[Item]
    next_cursor: str | None


class CursorQuerySerializer(ApiSerializer):
    cursor = serializers.CharField(required=False, help_text="`nextCursor` of the previous page.")


def parse_cursor(request: Request) -> str | None:
    return parse_query(request, CursorQuerySerializer).get("cursor")


@cache
def create_page_serializer(item_serializer: type[ApiSerializer]) -> type[ApiSerializer]:
    """Returns the serializer of a `Page` whose rows `item_serializer` renders."""
    item_name = item_serializer.__name__.removesuffix("Serializer")
    fields = {
        "results": item_serializer(many=True),
        "next_cursor": serializers.CharField(allow_null=True),
    }
    return type(f"{item_name}PageSerializer", (ApiSerializer,), fields)


def get_page(
    queryset: QuerySet[Row],
    *,
    cursor: str | None,
    ordering: Sequence[str] = NEWEST_FIRST,
    page_size: int = DEFAULT_PAGE_SIZE,
) -> Page[Row]:
    """Returns the rows after `cursor`. `ordering` names non-null attributes, unique together."""
    if cursor:
        last_values = decode_cursor(cursor, model=queryset.model, ordering=ordering)
        queryset = queryset.filter(build_keyset_filter(ordering, last_values))
    rows = list(queryset.order_by(*ordering)[: page_size + 1])
    if len(rows) <= page_size:
        return Page(rows, next_cursor=None)
    last_row = rows[page_size - 1]
    last_values = [str(getattr(last_row, column.lstrip("-"))) for column in ordering]
    next_cursor = create_cursor_signer(queryset.model, ordering).sign_object(last_values)
    return Page(rows[:page_size], next_cursor)


def decode_cursor(cursor: str, *, model: type[Model], ordering: Sequence[str]) -> list[str]:
    """Returns the `ordering` values of the previous page's last row."""
    try:
        return list(create_cursor_signer(model, ordering).unsign_object(cursor))
    except signing.BadSignature as error:
        raise InvalidInputError("invalid_cursor", "cursor is not from this list") from error


def create_cursor_signer(model: type[Model], ordering: Sequence[str]) -> signing.Signer:
    return signing.Signer(salt=f"cursor:{model._meta.label}:{','.join(ordering)}")


def build_keyset_filter(ordering: Sequence[str], last_values: Sequence[Any]) -> Q:
    field_name = ordering[0].lstrip("-")
    comparison = "lt" if ordering[0].startswith("-") else "gt"
    is_after = Q((f"{field_name}__{comparison}", last_values[0]))
    if len(ordering) == 1:
        return is_after
    # The separate inclusive bound lets PostgreSQL start its index scan at the cursor.
    is_at_or_after = Q((f"{field_name}__{comparison}e", last_values[0]))
    return is_at_or_after & (is_after | build_keyset_filter(ordering[1:], last_values[1:]))
