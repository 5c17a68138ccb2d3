"""Detects that Redis has lost its data, and with it the groups of every open socket.

The Redis client reconnects silently after a quick restart, so no socket gets an error. A key with a
random value, the epoch, disappears along with the groups, and one task a process polls it.
"""

import asyncio
from collections.abc import Awaitable, Callable
from contextlib import suppress
from uuid import uuid4

from asgiref.sync import sync_to_async
from django.core.cache import cache
from redis import RedisError

EPOCH_KEY = "socket-epoch"
POLL_INTERVAL_SECONDS = 2.0

RestartHandler = Callable[[], Awaitable[None]]


async def fetch_epoch() -> str:
    get_or_set = sync_to_async(cache.get_or_set, thread_sensitive=False)
    return str(await get_or_set(EPOCH_KEY, uuid4().hex, timeout=None))


class RestartWatcher:
    def __init__(self) -> None:
        self.epochs_by_handler: dict[RestartHandler, str] = {}
        self.poll_task: asyncio.Task | None = None

    async def add_handler(self, handler: RestartHandler) -> None:
        """Calls `handler` once Redis has lost what is written to it from now on."""
        self.epochs_by_handler[handler] = await fetch_epoch()
        if self.poll_task is None or self.poll_task.done():
            self.poll_task = asyncio.create_task(self.poll_epoch())

    def remove_handler(self, handler: RestartHandler) -> None:
        self.epochs_by_handler.pop(handler, None)

    async def poll_epoch(self) -> None:
        while self.epochs_by_handler:
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
            # During an outage, the first poll after it compares the epoch.
            with suppress(RedisError):
                current_epoch = await fetch_epoch()
                for handler, epoch in list(self.epochs_by_handler.items()):
                    if epoch != current_epoch:
                        await handler()


restart_watcher = RestartWatcher()
