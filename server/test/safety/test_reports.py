from datetime import timedelta

import pytest
from django.utils import timezone

from doran.boards.services import remove_post
from doran.safety.models import Report, ReportState
from doran.safety.services.deletion import delete_account
from doran.safety.tasks import purge_expired_data
from doran.uploads.models import Media
from doran.uploads.signed_urls import build_media_url
from test.factories.boards import CommentFactory, PostFactory, PostPhotoFactory
from test.factories.chat import MessageFactory
from test.factories.clubs import ClubMemberFactory
from test.factories.matching import create_match, create_member
from test.factories.safety import open_report
from test.safety.support import CONTEXTS, create_target, post_report, upload_photo
from test.support import create_client, get_error


def list_evidence_bodies():
    return [row.body for row in Report.objects.get().evidence.all()]


@pytest.mark.parametrize("context", CONTEXTS)
def test_a_report_names_the_author_and_copies_the_content(client, club, author, context):
    response = post_report(client, create_target(context, club, "광고입니다"), note=" 또 광고예요 ")

    report = Report.objects.get(id=response.json()["id"])
    evidence = report.evidence.get(is_reported=True)
    assert (report.target_user, report.state, report.note) == (author, "open", "또 광고예요")
    assert "광고입니다" in (evidence.title, evidence.body)


@pytest.mark.parametrize("context", CONTEXTS)
def test_content_can_be_reported_after_blocking_its_author(client, club, author, context):
    target = create_target(context, club)
    client.post("/blocks", {"userId": author.id})

    assert post_report(client, target).status_code == 201


def test_a_match_chat_can_be_reported_after_the_block_ended_it(client, member, author):
    message = MessageFactory(channel=create_match(member, author).channel, sender=author)
    client.post("/blocks", {"userId": author.id})

    assert post_report(client, message).status_code == 201


def test_blocking_first_does_not_protect_from_a_report(client, member, author):
    create_client(author).post("/blocks", {"userId": member.id})

    assert post_report(client, author).status_code == 201


@pytest.mark.parametrize("context", ["chat", "post", "comment", "photo"])
def test_a_non_member_cannot_report_club_content(club, context):
    response = post_report(create_client(create_member()), create_target(context, club))

    assert get_error(response) == (404, "not_found")


def test_a_third_member_cannot_report_a_match_chat(client, author):
    message = MessageFactory(channel=create_match(create_member(), author).channel, sender=author)

    assert get_error(post_report(client, message)) == (404, "not_found")


def test_a_message_from_before_joining_cannot_be_reported(club):
    message = create_target("chat", club)
    newcomer = ClubMemberFactory(club=club).user

    assert get_error(post_report(create_client(newcomer), message)) == (404, "not_found")


def test_own_content_cannot_be_reported(client, member):
    assert get_error(post_report(client, member)) == (400, "cannot_report_self")


@pytest.mark.parametrize(
    "fields", [{"note": "가" * 501}, {"reason": "boring"}, {"context": "x"}, {"targetRef": "1"}]
)
def test_invalid_input_names_its_field(client, author, fields):
    assert post_report(client, author, **fields).json()["fields"].keys() == fields.keys()


def test_a_repeat_returns_the_open_report(client, author):
    report_ids = {post_report(client, author).json()["id"] for _ in range(2)}

    assert report_ids == {str(Report.objects.get().id)}


def test_the_post_of_a_deleted_member_can_be_reported(client, club):
    post_report(client, PostFactory(club=club, author=None))

    assert Report.objects.get().target_user is None


def test_chat_evidence_holds_ten_messages_before_and_five_after(member, club):
    messages = [create_target("chat", club, str(index)) for index in range(20)]

    open_report(messages[12], reporter=member)

    assert list_evidence_bodies() == [str(index) for index in range(2, 18)]


def test_chat_evidence_omits_messages_from_before_joining(club):
    create_target("chat", club, "before")
    newcomer = ClubMemberFactory(club=club).user

    open_report(create_target("chat", club, "after"), reporter=newcomer)

    assert list_evidence_bodies() == ["after"]


def test_reply_evidence_holds_the_post_and_the_parent(member, club):
    parent = CommentFactory(post__club=club, post__body="post", body="parent")

    open_report(CommentFactory(post=parent.post, parent=parent, body="reply"), reporter=member)

    assert list_evidence_bodies() == ["post", "parent", "reply"]


def test_evidence_outlives_the_content_and_its_author(client, club, author, commit):
    photo = upload_photo(author)
    post = PostPhotoFactory(post__club=club, post__body="광고입니다", media=photo).post
    post_report(client, post)

    with commit():
        remove_post(post=post)
        delete_account(user=author)

    assert list_evidence_bodies() == ["광고입니다"]
    assert client.get(build_media_url(photo.id, "photo.jpg")).status_code == 200


@pytest.mark.parametrize(("day_count", "is_kept"), [(89, True), (91, False)])
def test_evidence_expires_90_days_after_the_decision(author, commit, day_count, is_kept):
    open_report(author)
    decided_at = timezone.now() - timedelta(days=day_count)
    Report.objects.update(state=ReportState.DISMISSED, decided_at=decided_at)
    delete_account(user=author)

    with commit():
        purge_expired_data()

    assert Report.objects.exists() == is_kept
    assert Media.objects.filter(id=author.photo_id).exists() == is_kept
