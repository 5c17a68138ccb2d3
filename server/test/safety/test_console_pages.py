import re
import uuid
from pathlib import Path

import pytest
from django.conf import settings
from django.utils import translation
from django.utils.html import escape

from doran.accounts.models import UserStatus
from doran.safety.services.deletion import delete_account
from test.factories.accounts import UserFactory
from test.factories.boards import PostFactory
from test.factories.chat import MessageFactory
from test.factories.clubs import ClubMemberFactory
from test.factories.matching import create_match, create_member
from test.factories.safety import open_report
from test.safety.support import CONTEXTS, create_target, suspend_member, upload_audio, upload_photo
from test.support import count_queries

MARKUP = '"><img src=x alt="markup">'


def get_html(console, path):
    response = console.get(f"/console/{path}")
    assert response.status_code == 200
    return response.content.decode()


def assert_markup_is_text(html):
    assert escape(MARKUP) in html
    assert "<img src=x" not in html


def test_the_queue_puts_hidden_members_first_then_the_oldest(console):
    oldest, newer, hidden = UserFactory.create_batch(3)
    for target in (oldest, newer, newer, hidden, hidden, hidden):
        open_report(target)

    rows = console.get("/console/").context["rows"]

    expected_rows = [(hidden, 3), (oldest, 1), (newer, 2)]
    assert [(row["member"], row["open_count"]) for row in rows] == expected_rows


@pytest.mark.parametrize("path", ["", "members/", "members/{author.id}/"])
def test_the_query_count_of_a_page_is_constant(console, author, path):
    def count_after_more_reports():
        open_report(author)
        open_report(UserFactory())
        return count_queries(lambda: get_html(console, path.format(author=author)))

    assert count_after_more_reports() == count_after_more_reports()


def test_a_case_plays_and_shows_the_reported_media(console, member, author):
    channel = create_match(member, author).channel
    MessageFactory(channel=channel, sender=author, kind="photo", media=upload_photo(author))
    voice = MessageFactory(channel=channel, sender=author, kind="voice", media=upload_audio(author))
    open_report(voice, reporter=member)

    html = get_html(console, f"members/{author.id}/")

    urls = re.findall(r'"(/media/[^"]+/(?:photo\.jpg|audio\.m4a)[^"]+)"', html)
    content_types = [console.get(url.replace("&amp;", "&"))["Content-Type"] for url in urls]
    assert content_types == ["image/jpeg", "audio/mp4"]


def test_a_case_shows_no_unreported_chat(console, member, author):
    other_channel = create_match(create_member(), author).channel
    MessageFactory(channel=other_channel, sender=author, body="unreported text")
    channel = create_match(member, author).channel
    open_report(MessageFactory(channel=channel, sender=author, body="광고"), reporter=member)

    html = get_html(console, f"members/{author.id}/")

    assert "광고" in html
    assert "unreported text" not in html


def test_a_case_shows_each_reported_version_of_an_edited_post(console, member, club):
    post = PostFactory(club=club, body="first version")
    open_report(post, reporter=member)
    post.body = "second version"
    post.save()
    for membership in ClubMemberFactory.create_batch(2, club=club):
        open_report(post, reporter=membership.user)

    html = get_html(console, f"members/{club.host_id}/")

    assert (html.count("first version"), html.count("second version")) == (1, 1)


def test_the_queue_leads_to_content_without_an_author(console, member, club):
    open_report(PostFactory(club=club, author=None, body="남은 글"), reporter=member)

    assert 'href="/console/members/deleted/"' in get_html(console, "")
    assert "남은 글" in get_html(console, "members/deleted/")


def test_the_case_of_a_deleted_member_keeps_its_evidence(console, author):
    open_report(author)
    delete_account(user=author)

    assert "<h4>황소걸음</h4>" in get_html(console, f"members/{author.id}/")


@pytest.mark.parametrize("path", ["members/{}/", "members/{}/suspend/", "reports/{}/remove/"])
def test_an_unknown_id_is_not_found(console, path):
    response = console.get(f"/console/{path.format(uuid.uuid4())}")

    assert response.status_code == 404
    assert "This page no longer exists" in response.content.decode()


@pytest.mark.parametrize("context", CONTEXTS)
def test_markup_in_content_stays_text(console, member, club, context):
    open_report(create_target(context, club, MARKUP), reporter=member)

    assert_markup_is_text(get_html(console, f"members/{club.host_id}/"))


@pytest.mark.parametrize(
    "path", ["", "members/", "members/{}/", "members/{}/suspend/", "audit-log/"]
)
def test_markup_in_nicknames_and_notes_stays_text(console, path):
    target = UserFactory(nickname=MARKUP)
    suspend_member(console, target, note=MARKUP, explanation=MARKUP)
    open_report(target, reporter=UserFactory(nickname=MARKUP), note=MARKUP)

    assert_markup_is_text(get_html(console, path.format(target.id)))


def test_markup_in_a_search_stays_text(console):
    assert_markup_is_text(get_html(console, f"members/?query={MARKUP}"))


@pytest.mark.parametrize(
    ("query", "expected_nicknames"),
    [
        ({"query": "바람"}, ["솔바람"]),
        ({"query": "4242"}, ["솔바람"]),
        ({"is_suspended": "on"}, ["봄날"]),
        ({"query": "\x00"}, ["봄날", "솔바람"]),
    ],
)
def test_the_member_list_filters(console, query, expected_nicknames):
    UserFactory(nickname="솔바람", kakao_id="4242")
    UserFactory(nickname="봄날", status=UserStatus.SUSPENDED)

    members = console.get("/console/members/", query).context["object_list"]

    assert [member.nickname for member in members] == expected_nicknames


def test_a_long_list_links_its_next_page(console):
    UserFactory.create_batch(51, nickname="봄날", photo=None)

    assert 'href="?query=%EB%B4%84&amp;page=2"' in get_html(console, "members/?query=봄")


def test_a_moderator_can_switch_to_korean(console):
    console.post("/console/language/", {"language": "ko"})

    assert "신고 대기열" in get_html(console, "")


def test_the_compiled_catalog_is_complete_and_current():
    catalog = (Path(settings.LOCALE_PATHS[0]) / "ko/LC_MESSAGES/django.po").read_text()
    entries = re.findall(r'\n\n(?:#.*\n)*msgid "(.+)"\nmsgstr "(.*)"', catalog)

    with translation.override("ko"):
        assert [(source, translation.gettext(source)) for source, _ in entries] == entries
    assert len(entries) > 100
