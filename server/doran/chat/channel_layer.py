"""The Redis channel layer, with reads that a closing socket does not cancel.

One consumer at a time reads from Redis for the whole process, and Channels cancels that read when
the consumer's socket closes. Cancelling it is unsafe in two ways:

- With `socket_timeout`, redis-py writes inside `asyncio.wait_for`, which on Python 3.11 discards a
  cancellation that coincides with the end of the write. The consumer then never finishes.
- A message that Redis has already popped is lost, although it is addressed to other sockets.
"""

import asyncio
from typing import Any

from channels_redis.core import RedisChannelLayer


class ShieldedRedisChannelLayer(RedisChannelLayer):
    def __init__(self, **config: Any) -> None:
        super().__init__(**config)
        self.detached_reads: dict[str, asyncio.Task] = {}

    async def receive_single(self, channel: str) -> Any:
        """If cancelled, leaves the read running, and the next call for `channel` awaits it."""
        read_task = self.detached_reads.pop(channel, None)
        # The error of a detached read may date from an outage that has ended.
        if read_task is None or has_failed(read_task):
            read_task = asyncio.create_task(super().receive_single(channel))
        try:
            return await asyncio.shield(read_task)
        except asyncio.CancelledError:
            self.detached_reads[channel] = read_task
            raise


def has_failed(task: asyncio.Task) -> bool:
    return task.done() and (task.cancelled() or task.exception() is not None)
