from typing import Any

from channels.generic.websocket import AsyncWebsocketConsumer
from django.urls import path, re_path

from doran.chat.consumer import ChatConsumer


class UnknownPathConsumer(AsyncWebsocketConsumer):
    """Refuses the handshake, where `URLRouter` would raise an error."""

    async def connect(self) -> None:
        await self.close()


websocket_urlpatterns: list[Any] = [
    path("ws", ChatConsumer.as_asgi()),  # type: ignore[arg-type]
    re_path("", UnknownPathConsumer.as_asgi()),  # type: ignore[arg-type]
]
