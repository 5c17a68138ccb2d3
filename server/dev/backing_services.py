"""PostgreSQL and Redis as the active settings name them.

`python -m dev.backing_services` checks both and creates the database when it is missing.
"""

import sys
from urllib.parse import urlsplit

import psycopg
import redis
from django.conf import settings
from psycopg import sql

CONNECT_TIMEOUT_SECONDS = 5


def build_conninfo(database_name: str) -> str:
    """Returns the libpq connection string of a database on the configured server."""
    database = settings.DATABASES["default"]
    parameters = {
        key.lower(): str(database[key])
        for key in ("HOST", "PORT", "USER", "PASSWORD")
        if database.get(key)
    }
    return psycopg.conninfo.make_conninfo("", dbname=database_name, **parameters)


def connect_to_postgres() -> psycopg.Connection:
    """Connects to the maintenance database, or exits with one line that names the address."""
    conninfo = build_conninfo("postgres")
    try:
        return psycopg.connect(conninfo, autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS)
    except psycopg.OperationalError as error:
        parameters = psycopg.conninfo.conninfo_to_dict(conninfo)
        address = f"{parameters.get('host', 'localhost')}:{parameters.get('port', 5432)}"
        reason = str(error).splitlines()[0].rpartition("failed: ")[2]
        sys.exit(
            f"Cannot connect to PostgreSQL at {address} ({reason}). Start it or set DATABASE_URL."
        )


def connect_to_redis() -> redis.Redis:
    """Connects to Redis, or exits with one line that names the address."""
    client = redis.Redis.from_url(
        settings.REDIS_URL, socket_connect_timeout=CONNECT_TIMEOUT_SECONDS
    )
    try:
        client.ping()
    except redis.RedisError as error:
        url = urlsplit(settings.REDIS_URL)
        address = f"{url.hostname}:{url.port or 6379}"
        reason = str(error).rstrip(".").rpartition(". ")[2]
        sys.exit(f"Cannot connect to Redis at {address} ({reason}). Start it or set REDIS_URL.")
    return client


def check_services() -> None:
    connect_to_postgres().close()
    connect_to_redis().close()


def create_missing_database(name: str) -> None:
    with connect_to_postgres() as connection:
        if connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
            return
        statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
        connection.execute(statement.format(sql.Identifier(name)))


def drop_database(name: str) -> None:
    with connect_to_postgres() as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(name)))


def delete_redis_keys(pattern: str) -> None:
    with connect_to_redis() as client:
        if keys := list(client.scan_iter(pattern, count=1000)):
            client.delete(*keys)


if __name__ == "__main__":
    check_services()
    create_missing_database(str(settings.DATABASES["default"]["NAME"]))
