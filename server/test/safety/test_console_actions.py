import pytest
from django.utils import timezone

from doran.accounts.models import AgeRejection, UserStatus
from doran.notifications.models import Notice
from doran.safety.models import AuditRecord, Report
from test.factories.clubs import ClubMemberFactory
from test.factories.matching import create_match
from test.factories.safety import open_report
from test.safety.support import (
    create_target,
    list_audit_actions,
    reload_row,
    submit_action,
)
from test.support import create_client

REMOVAL_CHECKS = {
    "profile": lambda rows: rows.filter(photo=None, voice_profile=None, status="onboarding"),
    "chat": lambda rows: rows.filter(is_removed=True),
    "post": lambda rows: rows.filter(is_deleted=True),
    "comment": lambda rows: not rows,
    "photo": lambda rows: not rows,
    "club": lambda rows: rows.exclude(archived_at=None),
}
REMOVAL_NOTICE_KINDS = {
    "profile": "profile_removed",
    "chat": "message_removed",
    "post": "post_removed",
    "comment": "comment_removed",
    "photo": "photo_removed",
    "club": "club_removed",
}


def list_notice_kinds(user):
    return list(Notice.objects.filter(recipient=user).values_list("kind", flat=True))


def test_dismissing_shows_the_post_and_its_author_again(console, club, author):
    post = create_target("post", club)
    for membership in ClubMemberFactory.create_batch(3, club=club):
        report = open_report(post, reporter=membership.user)

    submit_action(console, f"reports/{report.id}/dismiss")

    assert (reload_row(post).is_hidden, reload_row(author).is_hidden) == (False, False)
    assert {report.state for report in Report.objects.all()} == {"dismissed"}


def test_a_member_stays_hidden_while_three_reporters_remain(console, member, club, author):
    post_report = open_report(create_target("post", club), reporter=member)
    for _ in range(3):
        open_report(author)

    submit_action(console, f"reports/{post_report.id}/dismiss")

    assert reload_row(post_report).state == "dismissed"
    assert reload_row(author).is_hidden


def test_an_action_records_who_decided_what(console, moderator, author):
    open_report(author)

    submit_action(console, f"members/{author.id}/dismiss", note="오해였음")

    record = AuditRecord.objects.get(moderator=moderator, member=author)
    assert (record.action, record.report_count, record.note) == ("dismiss", 1, "오해였음")


def test_a_reporter_is_told_once(console, member, club, author):
    open_report(author, reporter=member)
    open_report(club, reporter=member)

    submit_action(console, f"members/{author.id}/dismiss")

    assert list_notice_kinds(member) == ["report_dismissed"]


def test_a_report_that_arrived_during_the_review_stays_open(console, author):
    open_report(author)
    rendered_at = timezone.now()
    late_report = open_report(author)

    submit_action(console, f"members/{author.id}/dismiss", until=rendered_at.isoformat())

    assert list(Report.objects.filter(state="open")) == [late_report]


def test_a_second_decision_changes_nothing(console, member, club):
    post = create_target("post", club)
    report = open_report(post, reporter=member)
    submit_action(console, f"reports/{report.id}/dismiss")

    response = submit_action(console, f"reports/{report.id}/remove")

    assert "This was already handled" in response.content.decode()
    assert not reload_row(post).is_deleted
    assert list_audit_actions() == ["dismiss"]


def test_opening_an_action_page_changes_nothing(console, author):
    report = open_report(author)

    response = console.get(f"/console/reports/{report.id}/remove/")

    assert "This cannot be undone." in response.content.decode()
    assert list_audit_actions() == []


@pytest.mark.parametrize("context", REMOVAL_CHECKS)
def test_removal_erases_the_content(console, member, club, context):
    target = create_target(context, club)
    report = open_report(target, reporter=member)

    submit_action(console, f"reports/{report.id}/remove")

    assert REMOVAL_CHECKS[context](type(target).objects.filter(id=target.id))
    assert list_audit_actions() == ["remove_content"]


@pytest.mark.parametrize("context", REMOVAL_CHECKS)
def test_removal_tells_the_reporter(console, member, club, context):
    report = open_report(create_target(context, club), reporter=member)

    submit_action(console, f"reports/{report.id}/remove")

    assert list_notice_kinds(member) == ["report_actioned"]


@pytest.mark.parametrize("context", REMOVAL_CHECKS)
def test_removal_tells_the_author(console, member, club, author, context):
    report = open_report(create_target(context, club), reporter=member)

    submit_action(console, f"reports/{report.id}/remove")

    assert list_notice_kinds(author) == [REMOVAL_NOTICE_KINDS[context]]


def test_the_notice_of_a_removed_club_names_it(console, club, author):
    submit_action(console, f"reports/{open_report(club).id}/remove")

    assert Notice.objects.get(recipient=author).subject_title == club.name


def test_an_author_who_deleted_the_content_first_gets_no_notice(console, member, club, author):
    post = create_target("post", club)
    report = open_report(post, reporter=member)
    create_client(author).delete(f"/posts/{post.id}")

    submit_action(console, f"reports/{report.id}/remove")

    assert list_notice_kinds(author) == []


def test_removal_closes_a_report_whose_content_is_gone(console, member, club):
    photo = create_target("photo", club)
    report = open_report(photo, reporter=member)
    photo.delete()

    submit_action(console, f"reports/{report.id}/remove")

    assert reload_row(report).state == "actioned"


@pytest.mark.parametrize("path", ["/matches", "/chats", "/recommendations"])
def test_a_reset_profile_does_not_break_the_partners_lists(console, member, author, path):
    create_match(member, author)

    submit_action(console, f"reports/{open_report(author).id}/remove")

    assert create_client(member).get(path).status_code == 200


def test_an_account_can_be_deleted_on_request(console, author):
    submit_action(console, f"members/{author.id}/delete")

    assert reload_row(author).status == UserStatus.DELETED
    assert list_audit_actions() == ["delete_account"]


def test_clearing_an_age_rejection_keeps_only_its_last_digits(console):
    AgeRejection.objects.create(kakao_id="3184029571")

    submit_action(console, "age-rejections/3184029571/clear", note="오타")

    record = AuditRecord.objects.get()
    assert not AgeRejection.objects.exists()
    assert (record.action, record.note) == ("clear_age_rejection", "…9571 오타")
