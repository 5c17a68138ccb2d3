import pytest

from test.support import get_error


def test_unknown_path_has_the_error_shape(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


def test_malformed_json_has_the_error_shape(client):
    response = client.patch("/me", "{", content_type="application/json")

    assert get_error(response) == (400, "invalid_input")


def test_invalid_list_item_is_named_by_its_index(client):
    response = client.post("/me/consents", {"kinds": ["terms", "other"]})

    assert response.json()["fields"] == {"kinds.1": "invalid_choice"}


@pytest.mark.parametrize(
    "body", ['{"language": "\\ud800"}', "[" * 100_000], ids=["lone surrogate", "deep nesting"]
)
def test_json_that_cannot_be_processed_is_invalid_input(client, body):
    response = client.patch("/me", body, content_type="application/json")

    assert get_error(response) == (400, "invalid_input")
