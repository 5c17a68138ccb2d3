"""The base serializer and the fields that several apps share."""

from collections.abc import Callable
from functools import cache, cached_property
from typing import Any, NamedTuple

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from doran.core.neighborhoods import Neighborhood, load_neighborhoods
from doran.core.text import count_graphemes, normalize_text

# The longest emoji sequences have 10 code points; the cap keeps out stacks of combining marks.
MAX_CODE_POINTS_PER_GRAPHEME = 16


@cache
def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


class OutputField(NamedTuple):
    wire_name: str
    source_names: list[str]
    render: Callable[[Any], Any]


# Fields are declared and validated in snake_case, and are camelCase on the wire. DRF looks up
# `validate_<field>` by the wire name, so use `validators` or `validate` instead. This is not a
# docstring because every subclass would inherit it as its OpenAPI description.
class ApiSerializer(serializers.Serializer):
    def get_fields(self) -> dict[str, serializers.Field]:
        fields = {}
        for name, field in super().get_fields().items():
            wire_name = convert_to_camel_case(name)
            if isinstance(field, serializers.SerializerMethodField):
                field.method_name = field.method_name or f"get_{name}"
            elif field.source is None and wire_name != name:
                field.source = name
            fields[wire_name] = field
        return fields

    def to_representation(self, instance: Any) -> dict[str, Any]:
        """Reads each `source` as attributes or `dict` keys, which must exist. A null ends it.

        DRF's version also allows for callables, defaults and other mappings, at twice the cost.
        """
        data = {}
        for wire_name, source_names, render in self.output_fields:
            value = instance
            for name in source_names:
                value = value[name] if isinstance(value, dict) else getattr(value, name)
                if value is None:
                    break
            data[wire_name] = None if value is None else render(value)
        return data

    @cached_property
    def output_fields(self) -> list[OutputField]:
        """Without a context, all instances of a class share one set, so a field keeps no state."""
        return list_output_fields(self) if self.context else list_shared_output_fields(type(self))


def list_output_fields(serializer: ApiSerializer) -> list[OutputField]:
    return [
        OutputField(wire_name, field.source_attrs, field.to_representation)
        for wire_name, field in serializer.fields.items()
        if not field.write_only
    ]


@cache
def list_shared_output_fields(serializer_class: type[ApiSerializer]) -> list[OutputField]:
    return list_output_fields(serializer_class())


class TextField(serializers.CharField):
    """Text that a member typed: trimmed, in NFC, with limits counted in graphemes."""

    def __init__(
        self,
        *,
        max_graphemes: int,
        min_graphemes: int = 0,
        is_multiline: bool = False,
        **kwargs: Any,
    ) -> None:
        self.min_graphemes = min_graphemes
        self.max_graphemes = max_graphemes
        self.is_multiline = is_multiline
        kwargs.setdefault("help_text", f"At most {max_graphemes} graphemes.")
        super().__init__(**kwargs)

    def to_internal_value(self, data: Any) -> str:
        raw_text = super().to_internal_value(data)
        if len(raw_text) > self.max_graphemes * MAX_CODE_POINTS_PER_GRAPHEME:
            self.fail("max_length", max_length=self.max_graphemes)
        text = normalize_text(raw_text, is_multiline=self.is_multiline)
        if not text and not self.allow_blank:
            self.fail("blank")
        grapheme_count = count_graphemes(text)
        if grapheme_count < self.min_graphemes:
            self.fail("min_length", min_length=self.min_graphemes)
        if grapheme_count > self.max_graphemes:
            self.fail("max_length", max_length=self.max_graphemes)
        return text


class ClientIdField(serializers.UUIDField):
    """The id of a row to create. It makes a retry or a double tap store one row."""

    def __init__(self, *, source: str) -> None:
        super().__init__(source=source, help_text="Client-generated; a retry reuses it.")


@extend_schema_field({"type": "string", "pattern": r"^\d{10}$", "example": "1138052000"})
class NeighborhoodCodeField(serializers.Field):
    """Reads an official neighborhood code as a `Neighborhood`."""

    default_error_messages = {"unknown_neighborhood": "Not a known neighborhood code."}

    def to_internal_value(self, data: Any) -> Neighborhood:
        neighborhood = load_neighborhoods().get(str(data))
        if neighborhood is None:
            self.fail("unknown_neighborhood")
        return neighborhood


class BoundedFloatField(serializers.FloatField):
    """A float within `-bound` to `bound`. Unlike `min_value` and `max_value`, it refuses NaN."""

    bound: float

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-self.bound, max_value=self.bound, **kwargs)

    def to_internal_value(self, data: Any) -> float:
        value = super().to_internal_value(data)
        if not -self.bound <= value <= self.bound:
            self.fail("invalid")
        return value


class LatitudeField(BoundedFloatField):
    bound = 90


class LongitudeField(BoundedFloatField):
    bound = 180


class ServiceInfoSerializer(ApiSerializer):
    operator_name = serializers.CharField()
    contact_email = serializers.EmailField()
