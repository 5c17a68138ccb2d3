from test.support import get_error


def test_unknown_path_has_the_error_shape(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


def test_malformed_json_has_the_error_shape(client):
    response = client.patch("/me", "{", content_type="application/json")

    assert get_error(response) == (400, "invalid_input")


def test_invalid_list_item_is_named_by_its_index(client):
    response = client.post("/me/consents", {"kinds": ["terms", "other"]})

    assert response.json()["fields"] == {"kinds.1": "invalid_choice"}
