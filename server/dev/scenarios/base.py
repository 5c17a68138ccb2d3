from django.apps import apps
from django.core.cache import cache
from django.db import connection

from dev.backing_services import delete_redis_keys

# Migrations fill the tables of these apps.
PRESERVED_APP_LABELS = {"auth", "contenttypes"}


def reset_state() -> None:
    """Empties the database and the cache. On small tables DELETE is much faster than TRUNCATE."""
    table_names = {
        model._meta.db_table
        for model in apps.get_models(include_auto_created=True)
        if model._meta.managed and model._meta.app_label not in PRESERVED_APP_LABELS
    }
    with connection.cursor() as cursor:
        quote_name = connection.ops.quote_name
        cursor.execute(";".join(f"DELETE FROM {quote_name(name)}" for name in sorted(table_names)))
    # cache.clear() would flush the whole Redis database, which other runs share.
    delete_redis_keys(cache.make_key("*"))
