"""1,000 messages through two uvicorn processes and Redis, with sockets dropped at random."""

import asyncio
import json
import random
import secrets
import uuid
from contextlib import suppress
from urllib.parse import urlsplit

import httpx
import pytest
from django.db import connection
from websockets.asyncio.client import connect

from dev.backing_services import delete_redis_keys
from dev.sandbox.processes import run_api_server
from dev.settings import env
from doran.accounts.sessions import start_session
from test.factories.accounts import UserFactory
from test.factories.chat import ChannelFactory

SEED = 6
MEMBER_COUNT = 4
MESSAGES_PER_MEMBER = 250
MESSAGE_COUNT = MEMBER_COUNT * MESSAGES_PER_MEMBER
DROP_PROBABILITY = 0.03
TIMEOUT_SECONDS = 300


class SocketDroppedError(Exception):
    pass


class ChatClient:
    """Follows docs/chat.md: one message in flight, subscribe first, catch up from the cursor."""

    def __init__(self, index, *, access_token, channel_id, server_urls):
        self.random = random.Random(SEED + index)
        self.http = httpx.AsyncClient(
            headers={"Authorization": f"Bearer {access_token}"}, timeout=60, trust_env=False
        )
        self.channel_id = channel_id
        self.server_urls = server_urls
        self.outbox = [
            {"clientId": str(uuid.uuid4()), "body": f"{index}:{number}"}
            for number in range(MESSAGES_PER_MEMBER)
        ]
        self.bodies = []
        self.drop_count = 0

    async def run(self):
        async with self.http:
            while self.outbox or len(self.bodies) < MESSAGE_COUNT:
                with suppress(SocketDroppedError):
                    await self.run_connection(self.random.choice(self.server_urls))

    async def run_connection(self, server_url):
        token = (await self.http.post(f"{server_url}/socket-tickets")).json()["token"]
        socket_url = f"{server_url.replace('http', 'ws')}/ws?token={token}"
        async with connect(socket_url, proxy=None, max_queue=None) as socket:
            async for text in socket:
                frame = json.loads(text)
                assert frame["type"] != "error", frame
                if frame["type"] == "ready":
                    await self.catch_up(server_url)
                    await self.send_next(socket)
                elif frame["type"] == "message.ack":
                    assert frame["payload"]["id"] == self.outbox.pop(0)["clientId"]
                    await self.send_next(socket)
                elif frame["type"] == "message.new":
                    await self.receive_message(frame["payload"], server_url)
                if not self.outbox and len(self.bodies) == MESSAGE_COUNT:
                    return

    async def send_next(self, socket):
        if not self.outbox:
            return
        payload = {**self.outbox[0], "channelId": self.channel_id, "kind": "text"}
        await socket.send(json.dumps({"type": "message.send", "payload": payload}))
        if self.random.random() < DROP_PROBABILITY:
            self.drop_count += 1
            socket.transport.abort()
            raise SocketDroppedError

    async def receive_message(self, message, server_url):
        if message["sequence"] == len(self.bodies) + 1:
            self.bodies.append(message["body"])
        elif message["sequence"] > len(self.bodies):
            await self.catch_up(server_url)

    async def catch_up(self, server_url):
        page = {"hasMore": True}
        while page["hasMore"]:
            url = f"{server_url}/chats/{self.channel_id}/messages?after={len(self.bodies)}"
            page = (await self.http.get(url)).json()
            self.bodies += [message["body"] for message in page["results"]]


@pytest.fixture
def server_urls(transactional_db, monkeypatch):
    """Two servers on the test database, with a Redis prefix of their own."""
    key_prefix = f"doran_test_{secrets.token_hex(4)}"
    database_url = urlsplit(env.str("DATABASE_URL", default="postgres://localhost/doran_dev"))
    database_name = connection.settings_dict["NAME"]
    monkeypatch.setenv("DATABASE_URL", database_url._replace(path=database_name).geturl())
    monkeypatch.setenv("DJANGO_SETTINGS_MODULE", "dev.settings")
    monkeypatch.setenv("REDIS_KEY_PREFIX", key_prefix)
    monkeypatch.setenv("CHAT_MESSAGES_PER_MINUTE", str(MESSAGE_COUNT))
    with run_api_server(wait=False) as first_server, run_api_server() as second_server:
        first_server.wait_until_ready()
        yield [first_server.url, second_server.url]
    delete_redis_keys(f"{key_prefix}:*")


async def run_clients(clients):
    await asyncio.wait_for(asyncio.gather(*(client.run() for client in clients)), TIMEOUT_SECONDS)


def test_no_message_is_lost_duplicated_or_reordered(server_urls):
    users = UserFactory.create_batch(MEMBER_COUNT)
    channel = ChannelFactory(members=users)
    clients = [
        ChatClient(
            index,
            access_token=start_session(user=user).access_token,
            channel_id=str(channel.id),
            server_urls=server_urls,
        )
        for index, user in enumerate(users)
    ]

    asyncio.run(run_clients(clients))

    stored_bodies = list(channel.messages.order_by("sequence").values_list("body", flat=True))
    for index, client in enumerate(clients):
        assert client.drop_count > 0
        assert client.bodies == stored_bodies
        own_bodies = [body for body in stored_bodies if body.startswith(f"{index}:")]
        assert own_bodies == [f"{index}:{number}" for number in range(MESSAGES_PER_MEMBER)]
