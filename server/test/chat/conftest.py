import json
import uuid

import pytest
from asgiref.sync import sync_to_async
from channels.layers import channel_layers
from channels.testing import WebsocketCommunicator
from django.db import close_old_connections

from config.asgi import application
from doran.accounts.models import Session
from doran.chat.tickets import issue_ticket
from test.factories.accounts import UserFactory
from test.factories.chat import ChannelFactory, MatchChannelFactory

RECEIVE_TIMEOUT_SECONDS = 10


class Socket(WebsocketCommunicator):
    async def receive_frame(self):
        return await self.receive_json_from(RECEIVE_TIMEOUT_SECONDS)

    async def receive_event(self, event_type):
        """Returns the payload of the next frame of `event_type`, skipping other frames."""
        while (frame := await self.receive_frame())["type"] != event_type:
            pass
        return frame["payload"]

    async def receive_close_code(self):
        while True:
            output = await self.receive_output(RECEIVE_TIMEOUT_SECONDS)
            if output["type"] == "websocket.close":
                return output["code"]

    async def send_message(self, channel, body="안녕", **overrides):
        """Sends a text and returns the frame that answers it: `message.ack` or `error`."""
        payload = {"clientId": str(uuid.uuid4()), "channelId": str(channel.id), "kind": "text"}
        frame = {"type": "message.send", "payload": {**payload, "body": body, **overrides}}
        await self.send_to(json.dumps(frame))
        while (answer := await self.receive_frame())["type"] not in ("message.ack", "error"):
            pass
        return answer


@pytest.fixture
def partner(db):
    return UserFactory()


@pytest.fixture
def match_channel(member, partner):
    return MatchChannelFactory(members=[member, partner])


@pytest.fixture
def club_channel(member, partner):
    return ChannelFactory(members=[member, partner], title="북한산 산우회")


@pytest.fixture
async def open_socket(transactional_db, monkeypatch):
    """Returns a function that opens `/ws?token=` and does not wait for a frame."""
    # Channels' communicator switches this clean-up off, which leaves a connection in each thread.
    monkeypatch.setattr("channels.testing.application.no_op", close_old_connections)
    sockets = []

    async def open_with_token(token):
        socket = Socket(application, f"/ws?token={token}")
        sockets.append(socket)
        await socket.connect(RECEIVE_TIMEOUT_SECONDS)
        return socket

    yield open_with_token
    for socket in sockets:
        await socket.disconnect(timeout=RECEIVE_TIMEOUT_SECONDS)
    channel_layers.backends.clear()


@pytest.fixture
def connect(open_socket):
    """Returns a function that opens a subscribed socket for a new session of a member."""

    async def connect_user(user):
        session = await Session.objects.acreate(user=user)
        socket = await open_socket(await sync_to_async(issue_ticket)(session))
        socket.session = session
        await socket.receive_event("ready")
        return socket

    return connect_user
