import asyncio
import uuid

import pytest
from asgiref.sync import sync_to_async
from channels.layers import get_channel_layer

from doran.accounts.models import User, UserStatus
from doran.chat import services
from doran.chat.models import ChannelMember, Message
from doran.uploads.serializers import AudioSerializer, PhotoSerializer
from test.factories.accounts import BlockFactory, UserFactory
from test.factories.chat import ChannelFactory
from test.factories.uploads import AudioFactory, PhotoFactory


@pytest.fixture
def private_channel(member, partner):
    """A second chat. Its message arrives first only if an earlier one was not delivered."""
    return ChannelFactory(members=[member, partner])


async def test_a_message_reaches_the_other_member(connect, member, partner, match_channel):
    sender, recipient = await connect(member), await connect(partner)

    await sender.send_message(match_channel, "안녕하세요")

    message = await recipient.receive_event("message.new")
    assert (message["body"], message["sequence"]) == ("안녕하세요", 1)
    assert message["sender"]["nickname"] == member.nickname


async def test_the_acknowledgement_carries_the_client_id(connect, member, match_channel):
    client_id = str(uuid.uuid4())

    answer = await (await connect(member)).send_message(match_channel, clientId=client_id)

    assert (answer["type"], answer["payload"]["id"]) == ("message.ack", client_id)


async def test_a_frame_with_only_the_specified_fields_is_accepted(connect, member, match_channel):
    socket = await connect(member)
    payload = {"channelId": str(match_channel.id), "kind": "text", "body": "네", "mediaUrl": None}

    await socket.send_json_to({"type": "message.send", "payload": payload})

    assert (await socket.receive_event("message.ack"))["body"] == "네"


async def test_a_retry_on_a_new_socket_stores_one_message(connect, member, match_channel):
    client_id = str(uuid.uuid4())
    await (await connect(member)).send_message(match_channel, clientId=client_id)

    answer = await (await connect(member)).send_message(match_channel, clientId=client_id)

    assert answer["payload"]["sequence"] == 1
    assert await Message.objects.acount() == 1


async def test_the_id_of_another_members_message_is_refused(
    connect, member, partner, match_channel
):
    answer = await (await connect(member)).send_message(match_channel)

    socket = await connect(partner)
    answer = await socket.send_message(match_channel, clientId=answer["payload"]["id"])

    assert answer["payload"]["code"] == "id_conflict"


async def test_a_non_member_cannot_send(connect, club_channel):
    socket = await connect(await sync_to_async(UserFactory)())

    assert (await socket.send_message(club_channel))["payload"]["code"] == "not_found"


async def test_a_closed_chat_refuses_with_the_client_id(connect, member, match_channel):
    socket = await connect(member)
    await sync_to_async(services.close_channel)(channel=match_channel)
    client_id = str(uuid.uuid4())

    error = (await socket.send_message(match_channel, clientId=client_id))["payload"]

    assert (error["code"], error["clientId"]) == ("chat_closed", client_id)


async def test_closing_a_chat_tells_its_members(connect, partner, match_channel):
    socket = await connect(partner)

    await sync_to_async(services.close_channel)(channel=match_channel)

    assert await socket.receive_event("chat.changed") == {"channelId": str(match_channel.id)}


async def test_a_member_who_joins_receives_on_the_open_socket(connect, member, club_channel):
    new_member = await sync_to_async(UserFactory)()
    socket = await connect(new_member)
    await sync_to_async(services.add_channel_member)(channel=club_channel, user=new_member)
    await socket.receive_event("chat.changed")

    await (await connect(member)).send_message(club_channel, "환영해요")

    assert (await socket.receive_event("message.new"))["body"] == "환영해요"


async def test_a_removed_member_receives_nothing_although_still_subscribed(
    connect, member, partner, club_channel, private_channel
):
    sender, recipient = await connect(member), await connect(partner)
    await ChannelMember.objects.filter(channel=club_channel, user=partner).adelete()

    await sender.send_message(club_channel, "공지")
    await sender.send_message(private_channel, "다음")

    assert (await recipient.receive_event("message.new"))["body"] == "다음"


async def test_a_suspended_member_receives_nothing_although_still_connected(
    connect, member, partner, club_channel
):
    sender, recipient = await connect(member), await connect(partner)
    await User.objects.filter(id=partner.id).aupdate(status=UserStatus.SUSPENDED)
    await sender.send_message(club_channel, "공지")
    await User.objects.filter(id=partner.id).aupdate(status=UserStatus.ACTIVE)

    await sender.send_message(club_channel, "다음")

    assert (await recipient.receive_event("message.new"))["body"] == "다음"


async def test_a_block_applies_to_an_open_socket_until_it_is_lifted(
    connect, member, partner, club_channel
):
    sender, recipient = await connect(member), await connect(partner)
    block = await sync_to_async(BlockFactory)(blocker=partner, blocked=member)
    await sender.send_message(club_channel, "차단 중")
    await block.adelete()

    await sender.send_message(club_channel, "해제 후")

    assert (await recipient.receive_event("message.new"))["body"] == "해제 후"


async def test_a_socket_outlives_the_group_expiry(connect, member, partner, match_channel):
    get_channel_layer().group_expiry = 2
    sender, recipient = await connect(member), await connect(partner)
    await asyncio.sleep(3.5)

    await sender.send_message(match_channel, "아직 계세요?")

    assert (await recipient.receive_event("message.new"))["body"] == "아직 계세요?"


@pytest.mark.parametrize("is_on", [True, False])
async def test_should_notify_follows_the_switch(connect, member, partner, club_channel, is_on):
    sender, recipient = await connect(member), await connect(partner)
    await User.objects.filter(id=partner.id).aupdate(notify_messages=is_on)

    await sender.send_message(club_channel)

    assert (await recipient.receive_event("message.new"))["shouldNotify"] is is_on


async def test_only_the_recipient_sees_a_scam_warning(connect, member, partner, match_channel):
    sender, other_device = await connect(member), await connect(member)
    recipient = await connect(partner)

    answer = await sender.send_message(match_channel, "농협 302-1234-5678-91")

    assert (await recipient.receive_event("message.new"))["scamWarning"] == "bank_account"
    assert (await other_device.receive_event("message.new"))["scamWarning"] is None
    assert answer["payload"]["scamWarning"] is None


async def test_a_club_chat_has_no_scam_warning(connect, member, partner, club_channel):
    sender, recipient = await connect(member), await connect(partner)

    await sender.send_message(club_channel, "회비 계좌 농협 302-1234-5678-91")

    assert (await recipient.receive_event("message.new"))["scamWarning"] is None


@pytest.mark.parametrize(
    ("kind", "factory", "serializer", "field_name"),
    [
        ("photo", PhotoFactory, PhotoSerializer, "photo"),
        ("voice", AudioFactory, AudioSerializer, "audio"),
    ],
)
async def test_a_media_url_attaches_the_senders_upload(
    connect, member, match_channel, kind, factory, serializer, field_name
):
    media = await sync_to_async(factory)(owner=member)

    socket = await connect(member)
    answer = await socket.send_message(
        match_channel, "", kind=kind, mediaUrl=serializer(media).data["url"]
    )

    assert answer["payload"][field_name]["id"] == str(media.id)


async def test_another_members_upload_is_refused(connect, member, partner, match_channel):
    url = PhotoSerializer(await sync_to_async(PhotoFactory)(owner=partner)).data["url"]

    socket = await connect(member)
    answer = await socket.send_message(match_channel, "", kind="photo", mediaUrl=url)

    assert answer["payload"]["code"] == "media_not_found"
