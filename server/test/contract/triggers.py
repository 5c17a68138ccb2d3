"""Every event that the server sends unasked, with an action that causes it and who receives it."""

from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID, uuid4

from doran.chat.models import Message
from doran.chat.services import remove_message, send_message
from test.contract import inputs
from test.contract.operations import Row, send_request
from test.contract.world import Caller

HOST, MEMBER, BLOCKED, NON_MEMBER = Caller.HOST, Caller.MEMBER, Caller.BLOCKED, Caller.NON_MEMBER


@dataclass(frozen=True)
class Delivery:
    event_type: str
    trigger: Callable
    recipients: set[Caller]

    def __str__(self):
        return self.event_type


def request_as(caller, operation_id, body=None, **path_ids):
    row = Row(operation_id, policy={}, body=body, path_ids=path_ids)

    def send_successful_request(world):
        assert send_request(row, world, caller).status_code < 400

    return send_successful_request


def write_as(caller, channel_key):
    return lambda world: send_message(
        sender=world.users[caller],
        message_id=uuid4(),
        channel_id=UUID(world.ids[channel_key]),
        kind="text",
        body="안녕하세요",
    )


def remove_club_message(world):
    message = Message.objects.get(channel=world.ids["channelId"], sender=world.users[MEMBER])
    remove_message(message=message)


READ_MARK = {"sequence": 1}
DELIVERIES = [
    Delivery("message.new", write_as(HOST, "channelId"), {HOST, MEMBER}),
    Delivery("message.new", write_as(BLOCKED, "channelId"), {BLOCKED, MEMBER}),
    Delivery("message.new", write_as(HOST, "match_channel_id"), {HOST, MEMBER}),
    Delivery("chat.read", request_as(MEMBER, "markChatRead", READ_MARK), {MEMBER}),
    Delivery(
        "chat.read",
        request_as(MEMBER, "markChatRead", READ_MARK, channelId="match_channel_id"),
        {HOST, MEMBER},
    ),
    Delivery("chat.changed", request_as(HOST, "updateClub", inputs.CLUB), {HOST, MEMBER, BLOCKED}),
    Delivery("history.changed", remove_club_message, {HOST, MEMBER, BLOCKED}),
    Delivery("club.left", request_as(HOST, "removeClubMember", userId="member_id"), {MEMBER}),
    Delivery(
        "like.received",
        request_as(HOST, "createLike", inputs.refer_to(toId="non_member_id")),
        {NON_MEMBER},
    ),
    Delivery(
        "match.created",
        request_as(NON_MEMBER, "createLike", inputs.refer_to(toId="member_id")),
        {MEMBER, NON_MEMBER},
    ),
    Delivery("match.ended", request_as(HOST, "leaveMatch"), {HOST, MEMBER}),
    Delivery(
        "meetup.updated",
        request_as(HOST, "updateMeetup", {"title": "새 제목"}),
        {HOST, MEMBER, BLOCKED},
    ),
    Delivery("meetup.cancelled", request_as(HOST, "cancelMeetup"), {HOST, MEMBER, BLOCKED}),
    Delivery("notice.new", request_as(MEMBER, "createComment", inputs.build_comment), {HOST}),
]
