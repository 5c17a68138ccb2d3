from drf_spectacular.settings import spectacular_settings


def test_event_payloads_are_openapi_components():
    schema = spectacular_settings.DEFAULT_GENERATOR_CLASS().get_schema(public=True)

    components = schema["components"]["schemas"]
    expected_types = {"message.new", "notice.new", "match.created", "meetup.cancelled"}
    assert expected_types <= components["ServerEvents"]["properties"].keys()
    assert "message.send" in components["ClientEvents"]["properties"]
