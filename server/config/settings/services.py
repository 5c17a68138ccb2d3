"""Builds the settings of each backing service from its address."""

from typing import Any

import environ

env = environ.Env()

# Well below the app's request timeout of 15 seconds, so an outage reaches it as a 503.
DATABASE_TIMEOUT_SECONDS = 5
REDIS_TIMEOUT_SECONDS = 2
# Above the 5 seconds for which the channel layer blocks on a read.
CHANNEL_READ_TIMEOUT_SECONDS = 8


def build_databases(database_url: str) -> dict[str, Any]:
    database = env.db_url_config(database_url)
    options = database.setdefault("OPTIONS", {})
    options.setdefault("connect_timeout", DATABASE_TIMEOUT_SECONDS)
    # DATABASE_POOL_SIZE=0 turns the pool off, as Celery's prefork workers require.
    if pool_size := env.int("DATABASE_POOL_SIZE", default=10):
        options["pool"] = {
            "min_size": 1,
            "max_size": pool_size,
            "timeout": DATABASE_TIMEOUT_SECONDS,
            # The pool doubles its delay between attempts for this long. The default of 300 seconds
            # would keep it waiting for minutes after PostgreSQL is back.
            "reconnect_timeout": DATABASE_TIMEOUT_SECONDS,
        }
    # Replaces the pooled connections that a restart of PostgreSQL has ended.
    database["CONN_HEALTH_CHECKS"] = True
    return {"default": database}


def get_redis_key_prefix() -> str:
    return str(env.str("REDIS_KEY_PREFIX", default="doran"))


def build_redis_timeouts(read_seconds: int = REDIS_TIMEOUT_SECONDS) -> dict[str, int]:
    """Without them, a Redis host that stops answering blocks its callers indefinitely."""
    return {"socket_connect_timeout": REDIS_TIMEOUT_SECONDS, "socket_timeout": read_seconds}


def build_caches(redis_url: str) -> dict[str, Any]:
    return {
        "default": {
            "BACKEND": "django.core.cache.backends.redis.RedisCache",
            "LOCATION": redis_url,
            "KEY_PREFIX": f"{get_redis_key_prefix()}:cache",
            "OPTIONS": build_redis_timeouts(),
        }
    }


def build_channel_layers(redis_url: str) -> dict[str, Any]:
    return {
        "default": {
            "BACKEND": "doran.chat.channel_layer.ShieldedRedisChannelLayer",
            "CONFIG": {
                "hosts": [
                    {"address": redis_url, **build_redis_timeouts(CHANNEL_READ_TIMEOUT_SECONDS)}
                ],
                "prefix": f"{get_redis_key_prefix()}:channels",
                # All sockets of a process share this capacity.
                "capacity": 10_000,
            },
        }
    }


def build_broker_transport_options() -> dict[str, Any]:
    return {"global_keyprefix": f"{get_redis_key_prefix()}:celery:", **build_redis_timeouts()}


def build_social_providers(*, client_id: str, client_secret: str) -> dict[str, Any]:
    return {"kakao": {"APP": {"client_id": client_id, "secret": client_secret}}}
