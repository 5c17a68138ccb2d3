from collections.abc import Iterable

from django.db.models import IntegerField, QuerySet, Subquery

from doran.core.errors import NotFoundError
from doran.core.models import Row


class SubqueryCount(Subquery):
    template = "(SELECT count(*) FROM (%(subquery)s) counted_rows)"
    output_field = IntegerField()


def find_first(rows: QuerySet[Row]) -> Row | None:
    """Unlike `QuerySet.first`, adds no ordering, which is slow to compile for a wide row."""
    return next(iter(rows[:1]), None)


def get_first_or_404(rows: QuerySet[Row], resource_name: str) -> Row:
    """Returns the first of `rows`, which the caller has narrowed to what the viewer may see."""
    row = find_first(rows)
    if row is None:
        raise NotFoundError(resource_name)
    return row


def require_row(rows: QuerySet, resource_name: str) -> None:
    """`get_first_or_404` for a caller that needs only the access check."""
    if not rows.exists():
        raise NotFoundError(resource_name)


def prefix_fields(relation: str, field_paths: Iterable[str]) -> list[str]:
    return [f"{relation}__{field_path}" for field_path in field_paths]


def load_only(rows: QuerySet[Row], *field_paths: str) -> QuerySet[Row]:
    """Loads `field_paths` and the primary keys, with a join for each relation on a path."""
    relations = dict.fromkeys(path.rpartition("__")[0] for path in field_paths if "__" in path)
    rows = rows.only(*field_paths)
    # Without arguments, `select_related` would join every relation.
    return rows.select_related(*relations) if relations else rows
