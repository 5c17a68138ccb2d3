"""Cancelling a `receive`, as Channels does when a socket closes, on the production Redis layer."""

import asyncio
from uuid import uuid4

import pytest
from channels.layers import get_channel_layer
from redis import ConnectionError as RedisConnectionError
from redis.asyncio import Connection, Redis

from config.settings import services

TIMEOUT_SECONDS = 10
MESSAGE = {"type": "deliver_event", "text": "{}"}


@pytest.fixture
async def layer(settings, monkeypatch):
    monkeypatch.setenv("REDIS_KEY_PREFIX", f"doran-test-{uuid4().hex}")
    settings.CHANNEL_LAYERS = services.build_channel_layers(settings.REDIS_URL)
    layer = get_channel_layer()
    existing_tasks = asyncio.all_tasks()
    yield layer
    while tasks := asyncio.all_tasks() - existing_tasks - {asyncio.current_task()}:
        for task in tasks:
            task.cancel()
        await asyncio.sleep(0)
    await layer.flush()


async def receive_message(layer, channel):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        return await layer.receive(channel)


async def test_a_receive_cancelled_during_a_redis_write_finishes(layer, monkeypatch):
    send_packed_command = Connection.send_packed_command

    async def cancel_during_write(*args, **kwargs):
        if not receive_task.cancelling():
            asyncio.get_running_loop().call_soon(receive_task.cancel)
        await send_packed_command(*args, **kwargs)

    monkeypatch.setattr(Connection, "send_packed_command", cancel_during_write)
    receive_task = asyncio.create_task(layer.receive(await layer.new_channel()))

    await asyncio.wait([receive_task], timeout=TIMEOUT_SECONDS)

    assert receive_task.cancelled()


async def test_a_cancelled_receive_keeps_the_popped_message_of_another_channel(layer, monkeypatch):
    closing_channel, open_channel = await layer.new_channel(), await layer.new_channel()
    await layer.send(open_channel, MESSAGE)
    bzpopmin = Redis.bzpopmin

    async def cancel_after_pop(*args, **kwargs):
        result = await bzpopmin(*args, **kwargs)
        receive_task.cancel()
        await asyncio.sleep(0)
        return result

    monkeypatch.setattr(Redis, "bzpopmin", cancel_after_pop)
    receive_task = asyncio.create_task(layer.receive(closing_channel))
    await asyncio.wait([receive_task], timeout=TIMEOUT_SECONDS)

    assert await receive_message(layer, open_channel) == MESSAGE


async def test_a_redis_error_after_a_cancellation_does_not_fail_a_later_receive(layer, monkeypatch):
    channel = await layer.new_channel()

    async def cancel_and_fail(*args, **kwargs):
        receive_task.cancel()
        raise RedisConnectionError

    with monkeypatch.context() as patch:
        patch.setattr(Redis, "bzpopmin", cancel_and_fail)
        receive_task = asyncio.create_task(layer.receive(await layer.new_channel()))
        await asyncio.wait([receive_task], timeout=TIMEOUT_SECONDS)
    await layer.send(channel, MESSAGE)

    assert await receive_message(layer, channel) == MESSAGE


async def test_a_redis_error_reaches_the_waiting_receive(layer, monkeypatch):
    async def raise_error(*args, **kwargs):
        raise RedisConnectionError

    monkeypatch.setattr(Redis, "bzpopmin", raise_error)

    with pytest.raises(RedisConnectionError):
        await receive_message(layer, await layer.new_channel())
