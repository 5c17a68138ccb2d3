import asyncio
from contextlib import suppress

from channels.layers import get_channel_layer

from test.chat.conftest import RECEIVE_TIMEOUT_SECONDS


async def test_renewal_ends_with_the_socket_if_its_cancellation_is_lost(
    connect, member, monkeypatch
):
    layer = get_channel_layer()
    layer.group_expiry = 1
    socket = await connect(member)
    renewal_started = asyncio.get_running_loop().create_future()

    async def discard_cancellation(*args):
        if not renewal_started.done():
            renewal_started.set_result(asyncio.current_task())
            with suppress(asyncio.CancelledError):
                await asyncio.Event().wait()

    monkeypatch.setattr(layer, "group_add", discard_cancellation)
    renewal_task = await asyncio.wait_for(renewal_started, RECEIVE_TIMEOUT_SECONDS)

    await socket.disconnect()
    await asyncio.wait([renewal_task], timeout=RECEIVE_TIMEOUT_SECONDS)

    assert renewal_task.done()
