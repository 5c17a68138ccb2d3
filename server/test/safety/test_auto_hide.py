from functools import partial

import pytest

from doran.safety.models import Report
from test.factories.boards import CommentFactory, PostFactory
from test.factories.clubs import ClubMemberFactory
from test.factories.safety import open_report
from test.safety.support import create_target, reload_row
from test.support import run_concurrently


def report_by_new_members(target, club, *, count):
    for membership in ClubMemberFactory.create_batch(count, club=club):
        open_report(target, reporter=membership.user)


@pytest.mark.parametrize("context", ["profile", "post", "club"])
@pytest.mark.parametrize(("reporter_count", "is_hidden"), [(2, False), (3, True)])
def test_three_reporters_hide_the_target_and_its_author(club, context, reporter_count, is_hidden):
    target = create_target(context, club)

    report_by_new_members(target, club, count=reporter_count)

    assert (reload_row(target).is_hidden, reload_row(club.host).is_hidden) == (is_hidden, is_hidden)


def test_a_hidden_member_leaves_recommendations(client, author):
    assert len(client.get("/recommendations").json()["results"]) == 1

    for _ in range(3):
        open_report(author)

    assert client.get("/recommendations").json()["results"] == []


def test_reports_by_one_member_count_once(member, club, author):
    for post in PostFactory.create_batch(3, club=club):
        open_report(post, reporter=member)

    assert not reload_row(author).is_hidden


def test_reports_about_different_posts_hide_only_their_author(club, author):
    posts = PostFactory.create_batch(3, club=club)

    for post in posts:
        report_by_new_members(post, club, count=1)

    assert reload_row(author).is_hidden
    assert not any(reload_row(post).is_hidden for post in posts)


@pytest.mark.parametrize("has_author", [True, False])
def test_concurrent_reports_hide_and_mail_once(
    transactional_db, moderator, club, mailoutbox, has_author
):
    post = PostFactory(club=club, author=club.host if has_author else None)
    reporters = [row.user for row in ClubMemberFactory.create_batch(3, club=club)]

    run_concurrently([partial(open_report, post, reporter=user) for user in reporters])

    assert reload_row(post).is_hidden
    assert len(mailoutbox) == 1


def test_a_double_tap_stores_one_report(transactional_db, member, author):
    run_concurrently([partial(open_report, author, reporter=member)] * 2)

    assert Report.objects.get().evidence.count() == 1


def test_reports_about_a_comment_do_not_count_against_a_post_with_the_same_id(member, club):
    post = PostFactory(club=club)
    comment = CommentFactory(id=post.id, post=post, author=member)
    report_by_new_members(comment, club, count=2)

    report_by_new_members(post, club, count=1)

    assert not reload_row(post).is_hidden
