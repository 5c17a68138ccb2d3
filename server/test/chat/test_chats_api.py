import uuid

import pytest

from doran.chat import services
from doran.chat.models import Message, MessageKind
from doran.chat.selectors import MESSAGE_PAGE_SIZE
from doran.uploads.models import Media
from test.factories.accounts import BlockFactory, UserFactory
from test.factories.chat import ChannelFactory, MatchChannelFactory, MessageFactory
from test.factories.uploads import PhotoFactory
from test.support import count_queries, create_client, get_error, run_concurrently


def send_text(sender, channel, body="안녕"):
    return services.send_message(
        sender=sender,
        message_id=uuid.uuid4(),
        channel_id=channel.id,
        kind=MessageKind.TEXT,
        body=body,
    )


def get_history(client, channel, **query):
    return client.get(f"/chats/{channel.id}/messages", query).json()


def list_values(page, key):
    return [row[key] for row in page["results"]]


def test_chats_are_ordered_by_their_latest_message(client, partner, match_channel, club_channel):
    send_text(partner, match_channel)

    assert list_values(client.get("/chats").json(), "kind") == ["match", "club"]


def test_a_page_counts_the_unread_messages_of_later_pages(client, member, partner, monkeypatch):
    monkeypatch.setattr("doran.chat.selectors.CHAT_PAGE_SIZE", 1)
    for message_count in (1, 2, 4):
        channel = ChannelFactory(members=[member, partner])
        for _ in range(message_count):
            send_text(partner, channel)

    pages = [client.get("/chats").json()]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(client.get("/chats", {"cursor": cursor}).json())

    assert [page["laterUnreadCount"] for page in pages] == [3, 1, 0]


def test_the_unread_count_skips_own_and_read_messages(client, member, partner, match_channel):
    for sender in (partner, partner, member, partner):
        send_text(sender, match_channel)

    client.put(f"/chats/{match_channel.id}/read", {"sequence": 1})

    assert list_values(client.get("/chats").json(), "unreadCount") == [2]


def test_the_chat_list_has_a_constant_query_count(client, member, partner, match_channel):
    send_text(partner, match_channel)
    expected_count = count_queries(lambda: client.get("/chats"))
    for other_member in UserFactory.create_batch(3):
        send_text(other_member, MatchChannelFactory(members=[member, other_member]))
        send_text(member, ChannelFactory(members=[member], cover=PhotoFactory()))

    assert count_queries(lambda: client.get("/chats")) == expected_count


def test_the_history_has_a_constant_query_count(client, club_channel):
    MessageFactory(channel=club_channel)
    expected_count = count_queries(lambda: get_history(client, club_channel))
    MessageFactory.create_batch(4, channel=club_channel, kind="photo", media=PhotoFactory())

    assert count_queries(lambda: get_history(client, club_channel)) == expected_count


def test_history_pages_backwards_from_the_newest(client, partner, match_channel):
    MessageFactory.create_batch(MESSAGE_PAGE_SIZE + 2, channel=match_channel, sender=partner)

    newest_page = get_history(client, match_channel)
    older_page = get_history(client, match_channel, before=3)

    assert list_values(newest_page, "sequence") == list(range(3, MESSAGE_PAGE_SIZE + 3))
    assert list_values(older_page, "sequence") == [1, 2]
    assert (newest_page["hasMore"], older_page["hasMore"]) == (True, False)


def test_no_message_precedes_sequence_zero(client, partner, match_channel):
    MessageFactory(channel=match_channel, sender=partner)

    assert get_history(client, match_channel, before=0)["results"] == []


def test_catch_up_returns_a_page_and_one_missed_messages(client, partner, match_channel):
    MessageFactory.create_batch(MESSAGE_PAGE_SIZE + 1, channel=match_channel, sender=partner)

    first_page = get_history(client, match_channel, after=0)
    second_page = get_history(client, match_channel, after=MESSAGE_PAGE_SIZE)

    sequences = list_values(first_page, "sequence") + list_values(second_page, "sequence")
    assert sequences == list(range(1, MESSAGE_PAGE_SIZE + 2))
    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)


@pytest.fixture
def newcomer_client(member, club_channel):
    """A member who joined `club_channel` after its first message."""
    newcomer = UserFactory()
    send_text(member, club_channel, "가입 전")
    services.add_channel_member(channel=club_channel, user=newcomer)
    return create_client(newcomer)


def test_a_new_club_member_gets_no_preview_of_an_earlier_message(newcomer_client):
    assert list_values(newcomer_client.get("/chats").json(), "lastMessage") == [None]


def test_a_new_club_member_sees_chat_from_the_moment_of_joining(
    newcomer_client, member, club_channel
):
    send_text(member, club_channel, "가입 후")

    assert list_values(get_history(newcomer_client, club_channel, after=0), "body") == ["가입 후"]


@pytest.mark.parametrize(
    ("method", "suffix"), [("get", ""), ("delete", ""), ("get", "/messages"), ("put", "/read")]
)
def test_a_non_member_gets_not_found(club_channel, method, suffix):
    send_request = getattr(create_client(UserFactory()), method)

    response = send_request(f"/chats/{club_channel.id}{suffix}", {"sequence": 1})

    assert get_error(response) == (404, "not_found")


def test_a_block_hides_club_messages_from_history_preview_and_count(
    client, member, partner, club_channel
):
    send_text(member, club_channel, "제 글")
    send_text(partner, club_channel, "차단된 분의 글")
    BlockFactory(blocker=member, blocked=partner)

    chat = client.get(f"/chats/{club_channel.id}").json()
    history = get_history(client, club_channel)

    assert (chat["lastMessage"]["body"], chat["unreadCount"]) == ("제 글", 0)
    assert (list_values(history, "body"), history["lastSequence"]) == (["제 글"], 2)


def test_a_block_hides_the_match_chat_from_the_blocker(client, member, partner, match_channel):
    BlockFactory(blocker=member, blocked=partner)

    assert client.get("/chats").json()["results"] == []


def test_the_blocked_member_sees_an_ordinary_ended_chat(client, member, partner, match_channel):
    send_text(partner, match_channel)
    services.close_channel(channel=match_channel)
    services.remove_channel_member(channel=match_channel, user=partner)
    expected = (client.get("/chats").json(), get_history(client, match_channel))

    BlockFactory(blocker=partner, blocked=member)

    assert (client.get("/chats").json(), get_history(client, match_channel)) == expected


def test_a_read_mark_is_published_to_the_partner(
    client, partner, match_channel, commit, get_published_events
):
    send_text(partner, match_channel)

    with commit():
        client.put(f"/chats/{match_channel.id}/read", {"sequence": 99})

    assert [event["sequence"] for event in get_published_events(partner, "chat.read")] == [1]


def test_a_read_mark_never_moves_back(client, partner, match_channel):
    MessageFactory.create_batch(2, channel=match_channel, sender=partner)

    for sequence in (2, 1):
        client.put(f"/chats/{match_channel.id}/read", {"sequence": sequence})

    chats = create_client(partner).get("/chats").json()
    assert list_values(chats, "partnerReadSequence") == [2]


def test_an_open_chat_cannot_be_dismissed(client, match_channel):
    assert get_error(client.delete(f"/chats/{match_channel.id}")) == (409, "chat_open")


def test_the_last_dismissal_deletes_messages_and_media(client, partner, match_channel, commit):
    photo = PhotoFactory(owner=partner)
    MessageFactory(channel=match_channel, sender=partner, kind="photo", media=photo)
    services.close_channel(channel=match_channel)
    services.remove_channel_member(channel=match_channel, user=partner)

    with commit():
        client.delete(f"/chats/{match_channel.id}")

    assert not Message.objects.exists()
    assert not Media.objects.filter(id=photo.id).exists()


def test_a_removed_message_loses_its_content(
    client, member, partner, club_channel, commit, get_published_events
):
    with commit():
        services.remove_message(message=send_text(partner, club_channel))

    [message] = get_history(client, club_channel)["results"]
    assert (message["isRemoved"], message["body"]) == (True, "")
    assert get_published_events(member, "history.changed") == [{"channelId": str(club_channel.id)}]


def test_only_the_blocker_is_told_to_reload_after_a_block(
    member, partner, club_channel, commit, get_published_events
):
    with commit():
        services.refresh_shared_chats(blocker=member, blocked=partner)

    assert len(get_published_events(member, "history.changed")) == 1
    assert get_published_events(partner, "history.changed") == []


def test_deleting_chat_data_unsigns_texts_and_erases_media(client, partner, club_channel, commit):
    photo = PhotoFactory(owner=partner)
    send_text(partner, club_channel)
    MessageFactory(channel=club_channel, sender=partner, kind="photo", body="", media=photo)

    with commit():
        services.delete_chat_data(user=partner)

    history = get_history(client, club_channel)
    assert list_values(history, "sender") == [None, None]
    assert list_values(history, "isRemoved") == [False, True]
    assert not Media.objects.filter(id=photo.id).exists()


def test_deleting_chat_data_ends_match_chats(client, partner, match_channel):
    services.delete_chat_data(user=partner)

    chat = client.get(f"/chats/{match_channel.id}").json()
    assert (chat["isClosed"], chat["partner"]) == (True, None)


def test_concurrent_messages_get_consecutive_sequences(transactional_db, member, club_channel):
    messages = run_concurrently([lambda: send_text(member, club_channel)] * 4)

    assert sorted(message.sequence for message in messages) == [1, 2, 3, 4]
