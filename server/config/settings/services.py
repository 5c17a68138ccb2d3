"""Builds the settings of each backing service from its address."""

from typing import Any

import environ

env = environ.Env()


def build_databases(database_url: str) -> dict[str, Any]:
    database = env.db_url_config(database_url)
    options = database.setdefault("OPTIONS", {})
    options.setdefault("connect_timeout", 5)
    # DATABASE_POOL_SIZE=0 turns the pool off, as Celery's prefork workers require.
    if pool_size := env.int("DATABASE_POOL_SIZE", default=10):
        options["pool"] = {"min_size": 1, "max_size": pool_size, "timeout": 10}
    return {"default": database}


def get_redis_key_prefix() -> str:
    return str(env.str("REDIS_KEY_PREFIX", default="doran"))


def build_caches(redis_url: str) -> dict[str, Any]:
    return {
        "default": {
            "BACKEND": "django.core.cache.backends.redis.RedisCache",
            "LOCATION": redis_url,
            "KEY_PREFIX": f"{get_redis_key_prefix()}:cache",
        }
    }


def build_channel_layers(redis_url: str) -> dict[str, Any]:
    return {
        "default": {
            "BACKEND": "channels_redis.core.RedisChannelLayer",
            "CONFIG": {
                "hosts": [redis_url],
                "prefix": f"{get_redis_key_prefix()}:channels",
                # All sockets of a process share this capacity.
                "capacity": 10_000,
            },
        }
    }


def build_broker_transport_options() -> dict[str, Any]:
    return {"global_keyprefix": f"{get_redis_key_prefix()}:celery:"}


def build_social_providers(*, client_id: str, client_secret: str) -> dict[str, Any]:
    return {"kakao": {"APP": {"client_id": client_id, "secret": client_secret}}}
