from django.db.models import QuerySet

from doran.core.errors import NotFoundError
from doran.core.models import Row


def get_first_or_404(rows: QuerySet[Row], resource_name: str) -> Row:
    """Returns the first of `rows`, which the caller has narrowed to what the viewer may see."""
    row = rows.first()
    if row is None:
        raise NotFoundError(resource_name)
    return row
