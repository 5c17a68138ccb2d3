"""The subscribed sockets of this process, which must reconnect when Redis loses their groups.

The Redis client reconnects silently after a quick restart, so no socket gets an error. A key with a
random value, the epoch, disappears along with the groups, and one task a process polls it.
"""

import asyncio
from contextlib import suppress
from typing import Protocol
from uuid import uuid4

from asgiref.sync import sync_to_async
from django.core.cache import cache
from redis import RedisError

EPOCH_KEY = "socket-epoch"
POLL_INTERVAL_SECONDS = 2.0


class Socket(Protocol):
    async def request_reconnect(self) -> None: ...


async def fetch_epoch() -> str:
    get_or_set = sync_to_async(cache.get_or_set, thread_sensitive=False)
    return str(await get_or_set(EPOCH_KEY, uuid4().hex, timeout=None))


class SocketRegistry:
    def __init__(self) -> None:
        self.epochs_by_socket: dict[Socket, str] = {}
        self.poll_task: asyncio.Task | None = None

    async def add_socket(self, socket: Socket) -> None:
        """Must precede the subscriptions of `socket`, so that its epoch is not newer than they."""
        self.epochs_by_socket[socket] = await fetch_epoch()
        if self.poll_task is None or self.poll_task.done():
            self.poll_task = asyncio.create_task(self.poll_epoch())

    def remove_socket(self, socket: Socket) -> None:
        self.epochs_by_socket.pop(socket, None)

    async def reconnect_sockets(self, *, except_epoch: str | None = None) -> None:
        for socket, epoch in list(self.epochs_by_socket.items()):
            if epoch != except_epoch:
                await socket.request_reconnect()

    async def poll_epoch(self) -> None:
        while self.epochs_by_socket:
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
            # During an outage, the first poll after it compares the epoch.
            with suppress(RedisError):
                await self.reconnect_sockets(except_epoch=await fetch_epoch())


open_sockets = SocketRegistry()
