import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from typing import cast

from django.conf import settings
from django.core.management import call_command
from django.db import connections
from django.db.backends.postgresql.base import DatabaseWrapper

from dev.backing_services import (
    check_services,
    create_missing_database,
    delete_redis_keys,
    drop_database,
)


@contextmanager
def use_temporary_database(*, migrate: bool = True) -> Iterator[None]:
    """Creates the sandbox database; on exit deletes it with its Redis keys and media files."""
    # Only the sandbox settings define SANDBOX_NAME, so other settings fail before any deletion.
    name = settings.SANDBOX_NAME  # type: ignore[misc]
    check_services()
    create_missing_database(name)
    try:
        if migrate:
            call_command("migrate", verbosity=0, skip_checks=True)
        yield
    finally:
        connections.close_all()
        # Pooled connections would outlive the database and break its next use.
        cast(DatabaseWrapper, connections["default"]).close_pool()
        drop_database(name)
        delete_redis_keys(f"*{name}*")
        shutil.rmtree(settings.MEDIA_ROOT, ignore_errors=True)
