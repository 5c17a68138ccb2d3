from uuid import uuid4

import pytest

from doran.boards.models import Comment
from doran.notifications.models import Notice
from test.factories.boards import CommentFactory, PostFactory
from test.factories.clubs import ClubMemberFactory
from test.support import count_queries, get_error


def send_comment(client, post, **fields):
    return client.post(f"/posts/{post.id}/comments", {"id": uuid4(), "body": "좋네요", **fields})


def list_comments(client, post):
    return client.get(f"/posts/{post.id}/comments").json()["results"]


def list_notice_recipient_ids():
    return sorted(Notice.objects.values_list("recipient_id", flat=True))


def test_replies_follow_their_parent(client, post):
    first = CommentFactory(post=post, body="1")
    CommentFactory(post=post, body="2")

    send_comment(client, post, body="1-1", parentId=first.id)

    assert [row["body"] for row in list_comments(client, post)] == ["1", "1-1", "2"]


def test_reply_to_a_reply_stays_one_level_deep(client, post):
    parent = CommentFactory(post=post)
    reply = CommentFactory(post=post, parent=parent)

    assert send_comment(client, post, parentId=reply.id).json()["parentId"] == str(parent.id)


def test_parent_on_another_post_is_refused(client, club, post):
    other_comment = CommentFactory(post=PostFactory(club=club))

    assert send_comment(client, post, parentId=other_comment.id).status_code == 404


def test_thread_continues_on_the_next_page(client, post):
    parent = CommentFactory(post=post)
    last_comment = CommentFactory(post=post)
    replies = CommentFactory.create_batch(30, post=post, parent=parent)
    cursor = client.get(f"/posts/{post.id}/comments").json()["nextCursor"]

    rows = client.get(f"/posts/{post.id}/comments", {"cursor": cursor}).json()["results"]

    assert [row["id"] for row in rows] == [str(replies[-1].id), str(last_comment.id)]


@pytest.mark.parametrize(("body", "code"), [("가" * 501, "max_length"), (" ", "blank")])
def test_invalid_body_is_refused(client, post, body, code):
    assert send_comment(client, post, body=body).json()["fields"] == {"body": code}


def test_retry_creates_one_comment_and_one_notice(client, post):
    comment_id = uuid4()

    send_comment(client, post, id=comment_id)
    send_comment(client, post, id=comment_id)

    assert (Comment.objects.count(), Notice.objects.count()) == (1, 1)


def test_id_of_another_members_comment_is_refused(client, post):
    comment = CommentFactory(post=post)

    assert get_error(send_comment(client, post, id=comment.id)) == (409, "id_conflict")


def test_reply_notifies_the_authors_of_post_and_comment(client, post, peer):
    send_comment(client, post, parentId=CommentFactory(post=post, author=peer).id)

    assert list_notice_recipient_ids() == sorted([post.author_id, peer.id])


def test_comment_on_own_post_sends_no_notice(host_client, post):
    send_comment(host_client, post)

    assert list_notice_recipient_ids() == []


def test_author_who_left_gets_no_notice(client, club, peer):
    post = PostFactory(club=club, author=peer)
    club.memberships.filter(user=peer).delete()

    send_comment(client, post)

    assert list_notice_recipient_ids() == []


def test_author_edits_a_comment(client, member, post):
    comment = CommentFactory(post=post, author=member)

    client.put(f"/comments/{comment.id}", {"body": "고친 댓글"})

    [row] = list_comments(client, post)
    assert (row["body"], row["editedAt"] is not None) == ("고친 댓글", True)


def test_host_cannot_edit_a_members_comment(host_client, member, post):
    comment = CommentFactory(post=post, author=member)

    response = host_client.put(f"/comments/{comment.id}", {"body": "글"})

    assert get_error(response) == (403, "author_only")


def test_member_cannot_delete_another_members_comment(client, post):
    comment = CommentFactory(post=post)

    assert get_error(client.delete(f"/comments/{comment.id}")) == (403, "author_only")


def test_host_deletes_a_members_comment(host_client, member, post):
    host_client.delete(f"/comments/{CommentFactory(post=post, author=member).id}")

    assert list_comments(host_client, post) == []


def test_deleted_comment_with_replies_leaves_an_empty_uncounted_row(host_client, post):
    parent = CommentFactory(post=post)
    CommentFactory(post=post, parent=parent)

    host_client.delete(f"/comments/{parent.id}")

    row, _ = list_comments(host_client, post)
    assert (row["isDeleted"], row["body"], row["author"]) == (True, "", None)
    assert host_client.get(f"/posts/{post.id}").json()["commentCount"] == 1


def test_empty_row_goes_with_its_last_reply(host_client, post):
    parent = CommentFactory(post=post)
    reply = CommentFactory(post=post, parent=parent)
    host_client.delete(f"/comments/{parent.id}")

    host_client.delete(f"/comments/{reply.id}")

    assert list_comments(host_client, post) == []


def test_query_count_does_not_grow_with_the_page(client, club, post):
    baseline_count = count_queries(lambda: list_comments(client, post))
    for membership in ClubMemberFactory.create_batch(4, club=club):
        CommentFactory(post=post, author=membership.user)

    assert count_queries(lambda: list_comments(client, post)) == baseline_count
