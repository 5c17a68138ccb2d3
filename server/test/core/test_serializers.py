from types import SimpleNamespace

import pytest
from rest_framework import serializers

from doran.core.serializers import ApiSerializer


class OwnerSerializer(ApiSerializer):
    owner_name = serializers.CharField(source="owner.name", allow_null=True)


class ViewerSerializer(ApiSerializer):
    viewer_name = serializers.SerializerMethodField()

    def get_viewer_name(self, instance):
        return self.context.get("viewer_name")


class ViewerListSerializer(ApiSerializer):
    results = ViewerSerializer(many=True)


def test_a_source_reads_keys_and_attributes():
    instance = {"owner": SimpleNamespace(name="은하수")}

    assert OwnerSerializer(instance).data == {"ownerName": "은하수"}


def test_a_null_within_a_source_renders_as_null():
    assert OwnerSerializer({"owner": None}).data == {"ownerName": None}


def test_a_missing_attribute_is_an_error():
    with pytest.raises(AttributeError, match="name"):
        OwnerSerializer().to_representation({"owner": SimpleNamespace()})


def test_a_nested_serializer_sees_only_the_context_of_its_own_root():
    contexts = [{"viewer_name": "은하수"}, {}, {"viewer_name": "솔바람"}]

    pages = [ViewerListSerializer({"results": [1]}, context=context).data for context in contexts]

    assert [page["results"][0]["viewerName"] for page in pages] == ["은하수", None, "솔바람"]
