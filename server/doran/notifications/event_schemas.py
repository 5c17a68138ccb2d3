"""Puts the payload of every socket event in the OpenAPI components."""

from collections.abc import Callable
from typing import Any, Literal, TypeVar

from drf_spectacular.generators import SchemaGenerator
from drf_spectacular.openapi import AutoSchema
from rest_framework.request import Request
from rest_framework.views import APIView

from doran.core.serializers import ApiSerializer

SerializerClass = TypeVar("SerializerClass", bound=type[ApiSerializer])
Sender = Literal["server", "client"]

PAYLOAD_SERIALIZERS: dict[Sender, dict[str, type[ApiSerializer]]] = {"server": {}, "client": {}}


def register_event(
    event_type: str, *, sender: Sender = "server"
) -> Callable[[SerializerClass], SerializerClass]:
    """Declares the decorated serializer as the payload of `event_type`."""

    def register_serializer(serializer_class: SerializerClass) -> SerializerClass:
        PAYLOAD_SERIALIZERS[sender][event_type] = serializer_class
        return serializer_class

    return register_serializer


class EventSchemaGenerator(SchemaGenerator):
    """Adds `ServerEvents` and `ClientEvents`, which map each event type to its payload."""

    def parse(self, input_request: Request | None, public: bool) -> dict[str, Any]:
        paths: dict[str, Any] = super().parse(input_request, public)
        for sender, serializer_classes in PAYLOAD_SERIALIZERS.items():
            fields = {name: serializer_classes[name]() for name in sorted(serializer_classes)}
            events_serializer = type(f"{sender.title()}EventsSerializer", (ApiSerializer,), fields)
            self.add_component(events_serializer())
        return paths

    def add_component(self, serializer: ApiSerializer) -> None:
        schema = AutoSchema()
        schema.view = APIView(request=None)
        schema.registry = self.registry
        schema.resolve_serializer(serializer, "response")
