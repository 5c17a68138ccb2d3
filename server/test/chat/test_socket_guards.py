from unittest.mock import Mock

import pytest
import time_machine
from asgiref.sync import sync_to_async
from django.db import OperationalError

from doran.accounts.models import Session
from doran.chat import socket_actions
from doran.chat.consumer import MAX_FRAME_LENGTH, CloseCode
from doran.chat.tickets import issue_ticket
from doran.notifications.events import close_sockets, publish_event
from doran.profiles.services import sign_out


async def test_an_unknown_ticket_is_refused(open_socket):
    assert await (await open_socket("unknown")).receive_close_code() == CloseCode.UNAUTHORIZED


async def test_a_ticket_from_the_api_opens_one_socket(open_socket, client):
    token = (await sync_to_async(client.post)("/socket-tickets")).json()["token"]
    await (await open_socket(token)).receive_event("ready")

    assert await (await open_socket(token)).receive_close_code() == CloseCode.UNAUTHORIZED


async def test_the_ticket_of_an_ended_session_is_refused(open_socket, member):
    session = await Session.objects.acreate(user=member)
    token = issue_ticket(session)
    await session.adelete()

    assert await (await open_socket(token)).receive_close_code() == CloseCode.UNAUTHORIZED


async def test_sign_out_closes_only_the_sockets_of_that_session(connect, member):
    signed_out, other_device = await connect(member), await connect(member)

    await sync_to_async(sign_out)(session=signed_out.session)
    await sync_to_async(publish_event)(user_ids=[member.id], event_type="test", payload={"a": 1})

    assert await signed_out.receive_close_code() == CloseCode.UNAUTHORIZED
    assert await other_device.receive_event("test") == {"a": 1}


async def test_close_sockets_without_a_session_closes_every_socket(connect, member):
    sockets = [await connect(member), await connect(member)]

    await sync_to_async(close_sockets)(user_id=member.id)

    assert [await socket.receive_close_code() for socket in sockets] == [CloseCode.UNAUTHORIZED] * 2


async def test_a_send_after_the_session_ended_closes_the_socket(connect, member):
    socket = await connect(member)
    await socket.session.adelete()

    await socket.send_json_to({"type": "message.send", "payload": {}})

    assert await socket.receive_close_code() == CloseCode.UNAUTHORIZED


async def test_a_ping_is_answered(connect, member):
    socket = await connect(member)

    await socket.send_json_to({"type": "ping"})

    assert (await socket.receive_frame())["type"] == "pong"


@pytest.mark.parametrize(
    "frame",
    [
        {"text_data": "not json"},
        {"text_data": "[]"},
        {"text_data": "[" * 5000},
        {"text_data": '{"type": "unknown"}'},
        {"text_data": '{"type": "message.send", "payload": 1}'},
        {"text_data": '{"type": "message.send", "payload": {"kind": "\\ud800"}}'},
        {"bytes_data": b"\x00"},
    ],
)
async def test_a_malformed_frame_gets_an_error_event(connect, member, frame):
    socket = await connect(member)

    await socket.send_to(**frame)

    assert (await socket.receive_event("error"))["code"] == "invalid_frame"


@pytest.mark.parametrize(
    "overrides",
    [
        {"body": "  "},
        {"body": "가" * 2001},
        {"body": ["네"]},
        {"kind": "video"},
        {"kind": "photo", "body": ""},
        {"kind": "photo", "body": "", "mediaUrl": "/clubs"},
        {"channelId": "1"},
        {"clientId": {}},
    ],
)
async def test_an_invalid_message_gets_an_error_event(connect, member, match_channel, overrides):
    answer = await (await connect(member)).send_message(match_channel, **overrides)

    assert answer["payload"]["code"] == "invalid_input"


async def test_a_database_failure_gets_an_error_event(connect, member, match_channel, monkeypatch):
    monkeypatch.setattr(socket_actions, "send_message", Mock(side_effect=OperationalError))

    answer = await (await connect(member)).send_message(match_channel)

    assert answer["payload"]["code"] == "server_error"


async def test_an_oversized_frame_closes_the_socket(connect, member):
    socket = await connect(member)

    await socket.send_to("x" * (MAX_FRAME_LENGTH + 1))

    assert await socket.receive_close_code() == CloseCode.FRAME_TOO_LARGE


@pytest.fixture
def frozen_time():
    with time_machine.travel(1_800_000_000, tick=False) as traveller:
        yield traveller


async def test_a_flood_of_frames_closes_the_socket(frozen_time, connect, member, settings):
    settings.SOCKET_FRAMES_PER_MINUTE = 3
    socket = await connect(member)

    for _ in range(4):
        await socket.send_json_to({"type": "ping"})

    assert await socket.receive_close_code() == CloseCode.FLOOD


async def test_the_message_limit_spans_a_members_sockets_for_one_minute(
    frozen_time, connect, member, match_channel, settings
):
    settings.CHAT_MESSAGES_PER_MINUTE = 1
    await (await connect(member)).send_message(match_channel)
    socket = await connect(member)

    assert (await socket.send_message(match_channel))["payload"]["code"] == "rate_limited"
    frozen_time.shift(60)
    assert (await socket.send_message(match_channel))["type"] == "message.ack"
