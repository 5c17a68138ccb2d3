from channels.generic.websocket import AsyncWebsocketConsumer
from django.urls import path, re_path

from doran.chat.consumer import ChatConsumer


class UnknownPathConsumer(AsyncWebsocketConsumer):
    """Refuses the handshake, where `URLRouter` would raise an error."""

    async def connect(self) -> None:
        await self.close()


websocket_urlpatterns = [
    path("ws", ChatConsumer.as_asgi()),
    re_path("", UnknownPathConsumer.as_asgi()),
]
