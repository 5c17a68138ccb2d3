"""The socket at `/ws?token=`. docs/chat.md describes its frames and close codes."""

import asyncio
import logging
from collections.abc import Callable
from contextlib import suppress
from enum import IntEnum
from io import BytesIO
from typing import Any, TypeVar

from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from django.conf import settings
from django.db import DatabaseError
from django.http import QueryDict
from redis import RedisError
from rest_framework.exceptions import ParseError, ValidationError

from doran.chat import socket_actions
from doran.chat.events import get_channel_group
from doran.chat.socket_registry import open_sockets
from doran.chat.tickets import Ticket, redeem_ticket
from doran.core.errors import ApiError, UnauthorizedError
from doran.core.exception_handler import describe_validation_error
from doran.core.outages import OUTAGE_ERRORS, log_outage
from doran.core.parsers import StrictJsonParser
from doran.notifications.events import encode_event, get_user_group

logger = logging.getLogger(__name__)

Result = TypeVar("Result")

MAX_FRAME_LENGTH = 65_536
# The layer drops a socket from its groups after `group_expiry`, even while it is connected.
RENEWALS_PER_GROUP_EXPIRY = 3


class CloseCode(IntEnum):
    RECONNECT = 4000
    UNAUTHORIZED = 4401
    FRAME_TOO_LARGE = 4413
    FLOOD = 4429


class ChatConsumer(AsyncWebsocketConsumer):
    ticket: Ticket
    user_id: str

    def __init__(self) -> None:
        super().__init__()
        # The base class leaves each of `groups` when the socket closes.
        self.groups: list[str] = []
        self.is_closing = False
        self.renewal_task: asyncio.Task | None = None
        self.counted_minute = 0
        self.frame_count = 0

    async def __call__(self, *args: Any, **kwargs: Any) -> None:
        # Channels skips `disconnect` when a handler raises, so the clean-up is here.
        try:
            await super().__call__(*args, **kwargs)
        except OUTAGE_ERRORS as error:
            log_outage(error)
            await self.request_reconnect()
            # A restart of Redis empties every group, but only the one consumer that was reading
            # for the process gets an error. The others would stay open and receive nothing.
            if isinstance(error, RedisError):
                await open_sockets.reconnect_sockets()
        finally:
            open_sockets.remove_socket(self)
            if self.renewal_task:
                self.renewal_task.cancel()

    async def connect(self) -> None:
        # A refusal before `accept` would reach the client as HTTP 403, without a close code.
        await self.accept()
        token = QueryDict(self.scope["query_string"]).get("token", "")
        ticket = await run_in_thread(redeem_ticket, token)
        if ticket is None:
            await self.close_once(CloseCode.UNAUTHORIZED)
            return
        self.ticket, self.user_id = ticket, str(ticket.user_id)
        await open_sockets.add_socket(self)
        await self.subscribe()
        await self.send_event("ready", {})
        self.renewal_task = asyncio.create_task(self.renew_subscriptions())

    async def subscribe(self) -> None:
        # The member's group comes first, so no sign-out or new chat falls between the two steps.
        await self.join_group(get_user_group(self.ticket.user_id))
        try:
            channel_ids = await run_in_thread(
                socket_actions.list_session_channel_ids, self.ticket.session_id
            )
        except UnauthorizedError:
            await self.close_once(CloseCode.UNAUTHORIZED)
            return
        for channel_id in channel_ids:
            await self.join_group(get_channel_group(channel_id))

    async def renew_subscriptions(self) -> None:
        group_expiry = self.channel_layer.group_expiry  # type: ignore[attr-defined]
        try:
            # redis-py can discard the cancellation of this task; see `channel_layer.py`.
            while not self.is_closing:
                await asyncio.sleep(group_expiry / RENEWALS_PER_GROUP_EXPIRY)
                await self.subscribe()
        except Exception:
            # Without renewal the socket would stay open and receive nothing.
            await self.request_reconnect()
            raise

    async def join_group(self, group: str) -> None:
        if group not in self.groups:
            self.groups.append(group)
        await self.channel_layer.group_add(group, self.channel_name)

    async def websocket_disconnect(self, message: Any) -> None:
        self.is_closing = True
        await super().websocket_disconnect(message)

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        if self.is_closing:
            return
        if self.count_frame() > settings.SOCKET_FRAMES_PER_MINUTE:
            await self.close_once(CloseCode.FLOOD)
            return
        if len(text_data or bytes_data or "") > MAX_FRAME_LENGTH:
            await self.close_once(CloseCode.FRAME_TOO_LARGE)
            return
        match parse_frame(text_data):
            case {"type": "ping"}:
                await self.send_event("pong", {})
            case {"type": "message.send", "payload": dict(payload)}:
                await self.receive_message(payload)
            case _:
                await self.send_error("invalid_frame", "Expected JSON text with a known type")

    def count_frame(self) -> int:
        """Returns how many frames this socket has sent in the current minute."""
        minute = socket_actions.get_current_minute()
        self.frame_count = self.frame_count + 1 if minute == self.counted_minute else 1
        self.counted_minute = minute
        return self.frame_count

    async def receive_message(self, payload: dict[str, Any]) -> None:
        try:
            message = await run_in_thread(
                socket_actions.accept_message, self.ticket.session_id, payload
            )
        except UnauthorizedError:
            await self.close_once(CloseCode.UNAUTHORIZED)
        except ApiError as error:
            await self.send_error(error.code, error.message, payload.get("clientId"))
        except ValidationError as error:
            description = describe_validation_error(error)["message"]
            await self.send_error("invalid_input", description, payload.get("clientId"))
        except DatabaseError:
            logger.exception("message.send failed for member %s", self.user_id)
            await self.send_error("server_error", "Send it again later", payload.get("clientId"))
        else:
            await self.send_event("message.ack", message)

    async def deliver_event(self, group_message: dict[str, Any]) -> None:
        await self.send_frame(group_message["text"])

    async def deliver_message(self, group_message: dict[str, Any]) -> None:
        if frame_name := group_message["frame_names"].get(self.user_id):
            await self.send_frame(group_message["frames"][frame_name])

    async def sync_channel(self, group_message: dict[str, Any]) -> None:
        group = get_channel_group(group_message["channel_id"])
        if group_message["is_member"]:
            await self.join_group(group)
        else:
            await self.channel_layer.group_discard(group, self.channel_name)
        await self.send_event("chat.changed", {"channelId": group_message["channel_id"]})

    async def close_session(self, group_message: dict[str, Any]) -> None:
        if group_message["session_id"] in (None, str(self.ticket.session_id)):
            await self.close_once(CloseCode.UNAUTHORIZED)

    async def send_error(self, code: str, message: str, client_id: Any = None) -> None:
        client_id = client_id if isinstance(client_id, str) else None
        await self.send_event("error", {"code": code, "message": message, "clientId": client_id})

    async def send_event(self, event_type: str, payload: dict[str, Any]) -> None:
        await self.send_frame(encode_event(event_type, payload))

    async def send_frame(self, text: str) -> None:
        if self.is_closing:
            return
        try:
            await self.send(text_data=text)
        except OSError:
            # The client has gone. Waiting for the disconnect lets the base class leave the groups.
            self.is_closing = True

    async def request_reconnect(self) -> None:
        await self.close_once(CloseCode.RECONNECT)

    async def close_once(self, code: CloseCode) -> None:
        if not self.is_closing:
            self.is_closing = True
            # The client may have gone already.
            with suppress(OSError):
                await self.close(code.value)


async def run_in_thread(function: Callable[..., Result], *arguments: Any) -> Result:
    """By default all sockets of a process share one thread, and one slow query stalls them all."""
    return await database_sync_to_async(function, thread_sensitive=False)(*arguments)


def parse_frame(text: str | None) -> Any:
    """Returns None unless `text` is JSON that the HTTP API would accept too."""
    try:
        return StrictJsonParser().parse(BytesIO((text or "").encode()))
    except ParseError:
        return None
