"""The access table of the socket: who connects, who may send, and who receives each event."""

import pytest
from asgiref.sync import async_to_sync, sync_to_async
from channels.layers import channel_layers
from channels.testing import WebsocketCommunicator

from config.asgi import application
from doran.chat.consumer import CloseCode
from doran.chat.tickets import issue_ticket
from doran.notifications.events import publish_event
from test.contract.operations import OPENAPI
from test.contract.policies import CLUB_MEMBERS, MATCHED_PAIR, NOT_FOUND, OK, override
from test.contract.triggers import DELIVERIES
from test.contract.world import Caller

TIMEOUT_SECONDS = 10
# An event type that the tests publish last, so that they need not wait for silence.
LAST_EVENT_TYPE = "test.last"
REFUSED = "refused"
REFUSALS = dict.fromkeys(("anonymous", "onboarding", "suspended", "deleted"), REFUSED)

# By key of `World.ids`: the answer to `message.send`, as `message.ack` or the code of `error`.
SEND_POLICIES = {
    "channelId": override(CLUB_MEMBERS, **REFUSALS),
    "match_channel_id": override(MATCHED_PAIR, **REFUSALS),
    "ended_channel_id": override(MATCHED_PAIR, **REFUSALS)
    | {Caller.BLOCKED: "chat_closed", Caller.MEMBER: NOT_FOUND, Caller.HOST: NOT_FOUND},
}


@pytest.fixture
def run_socket(world, monkeypatch):
    """Returns a function that awaits `use_socket(socket)` on a caller's socket, or is `REFUSED`.

    The consumer's queries run on this thread instead of a pool, and so in the world's transaction.
    """

    async def run_in_test_thread(function, *arguments):
        return await sync_to_async(function)(*arguments)

    monkeypatch.setattr("doran.chat.consumer.run_in_thread", run_in_test_thread)
    monkeypatch.setattr("channels.db.close_old_connections", lambda: None)

    @async_to_sync
    async def run_as_caller(caller, use_socket):
        token = issue_ticket(world.sessions[caller]) if caller in world.sessions else ""
        socket = WebsocketCommunicator(application, f"/ws?token={token}")
        await socket.connect(TIMEOUT_SECONDS)
        try:
            first_output = await socket.receive_output(TIMEOUT_SECONDS)
            is_refused = first_output.get("code") == CloseCode.UNAUTHORIZED
            return REFUSED if is_refused else await use_socket(socket)
        finally:
            await socket.disconnect(timeout=TIMEOUT_SECONDS)

    yield run_as_caller
    channel_layers.backends.clear()


def list_event_types(component_name):
    return set(OPENAPI["components"]["schemas"][component_name]["properties"])


def test_the_tables_have_every_event():
    delivered_types = {delivery.event_type for delivery in DELIVERIES}

    assert list_event_types("ClientEvents") == {"message.send"}
    assert list_event_types("ServerEvents") == {"message.ack", "error", *delivered_types}


@pytest.mark.parametrize("caller", Caller)
@pytest.mark.parametrize("channel_key", SEND_POLICIES)
def test_sending(world, run_socket, channel_key, caller):
    async def send_message(socket):
        payload = {"channelId": world.ids[channel_key], "kind": "text", "body": "안녕하세요"}
        await socket.send_json_to({"type": "message.send", "payload": payload})
        answer = await socket.receive_json_from(TIMEOUT_SECONDS)
        return OK if answer["type"] == "message.ack" else answer["payload"]["code"]

    assert run_socket(caller, send_message) == SEND_POLICIES[channel_key][caller]


@pytest.mark.parametrize("caller", Caller)
@pytest.mark.parametrize("delivery", DELIVERIES, ids=str)
def test_delivery(world, run_socket, commit, delivery, caller):
    @sync_to_async
    def trigger_events():
        with commit():
            delivery.trigger(world)
            publish_event(user_ids=[world.users[caller].id], event_type=LAST_EVENT_TYPE, payload={})

    async def receive_event_types(socket):
        await trigger_events()
        event_types = []
        while LAST_EVENT_TYPE not in event_types:
            event_types.append((await socket.receive_json_from(TIMEOUT_SECONDS))["type"])
        return event_types

    result = run_socket(caller, receive_event_types)

    is_delivered = result != REFUSED and delivery.event_type in result
    assert is_delivered == (caller in delivery.recipients)
