import httpx
import pytest

from config.asgi import application
from doran.core.limits import LIMITS
from test.support import create_client, get_error

OVERSIZED_BODY = b"x" * (LIMITS["media"]["maxBytes"] + 2**20)


async def stream_oversized_body():
    yield OVERSIZED_BODY


@pytest.mark.parametrize(
    "create_body", [lambda: OVERSIZED_BODY, stream_oversized_body], ids=["declared", "chunked"]
)
async def test_a_body_past_the_upload_limit_gets_the_api_error(create_body):
    async with httpx.AsyncClient(transport=httpx.ASGITransport(application)) as client:
        response = await client.post("http://testserver/media", content=create_body())

    assert get_error(response) == (413, "file_too_large")


def test_a_json_body_past_the_memory_limit_gets_the_api_error(settings):
    body = {"refreshToken": "x" * settings.DATA_UPLOAD_MAX_MEMORY_SIZE}

    assert get_error(create_client().post("/auth/refresh", body)) == (400, "invalid_input")
