"""A socket that an outage may have cut off from its events tells the client to reconnect."""

import asyncio
from threading import Event
from unittest.mock import Mock

from asgiref.sync import sync_to_async
from channels.layers import get_channel_layer
from django.core.cache import cache
from django.db import OperationalError
from redis import ConnectionError as RedisConnectionError

from doran.chat import consumer, socket_actions, socket_registry
from doran.chat.consumer import CloseCode
from doran.chat.tickets import issue_ticket
from doran.notifications.events import get_user_group


async def test_a_redis_error_in_one_socket_closes_the_others(connect, member, partner, monkeypatch):
    layer = get_channel_layer()
    receive = layer.receive

    async def fail_after_receive(channel):
        await receive(channel)
        raise RedisConnectionError

    monkeypatch.setattr(layer, "receive", fail_after_receive)
    reading_socket, waiting_socket = await connect(member), await connect(partner)

    await layer.group_send(get_user_group(member.id), {"type": "deliver_event"})

    assert await reading_socket.receive_close_code() == CloseCode.RECONNECT
    assert await waiting_socket.receive_close_code() == CloseCode.RECONNECT


async def test_a_redis_restart_without_an_error_closes_the_socket(connect, member, monkeypatch):
    monkeypatch.setattr(socket_registry, "POLL_INTERVAL_SECONDS", 0.01)
    socket = await connect(member)

    cache.clear()

    assert await socket.receive_close_code() == CloseCode.RECONNECT


async def test_a_socket_stays_open_while_redis_keeps_its_data(connect, member, monkeypatch):
    monkeypatch.setattr(socket_registry, "POLL_INTERVAL_SECONDS", 0.01)

    socket = await connect(member)

    assert await socket.receive_nothing()


async def test_a_postgres_outage_closes_a_new_socket_only(
    connect, open_socket, member, monkeypatch
):
    open_member_socket = await connect(member)
    token = await sync_to_async(issue_ticket)(open_member_socket.session)
    monkeypatch.setattr(
        socket_actions, "list_session_channel_ids", Mock(side_effect=OperationalError)
    )

    new_socket = await open_socket(token)

    assert await new_socket.receive_close_code() == CloseCode.RECONNECT
    assert await open_member_socket.receive_nothing()


async def test_a_send_that_waits_for_postgres_stalls_no_other_socket(
    connect, member, partner, monkeypatch
):
    sending_socket, other_socket = await connect(member), await connect(partner)
    has_started, is_released = Event(), Event()

    def block_send(*args):
        has_started.set()
        is_released.wait()
        return {}

    monkeypatch.setattr(socket_actions, "accept_message", block_send)
    await sending_socket.send_json_to({"type": "message.send", "payload": {}})
    await asyncio.to_thread(has_started.wait)

    try:
        await other_socket.send_json_to({"type": "ping"})
        assert (await other_socket.receive_frame())["type"] == "pong"
    finally:
        is_released.set()


async def test_a_closed_socket_leaves_the_registry(connect, member):
    socket = await connect(member)

    await socket.disconnect()

    assert socket_registry.open_sockets.epochs_by_socket == {}


async def test_a_redis_error_before_the_subscription_closes_the_socket(open_socket, monkeypatch):
    monkeypatch.setattr(consumer, "redeem_ticket", Mock(side_effect=RedisConnectionError))

    socket = await open_socket("ticket")

    assert await socket.receive_close_code() == CloseCode.RECONNECT
