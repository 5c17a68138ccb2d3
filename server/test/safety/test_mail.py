from smtplib import SMTPRecipientsRefused

import pytest
from django.core.mail.backends.locmem import EmailBackend

from doran.accounts.models import Moderator
from doran.safety.models import PendingMail, Report, ReportState
from doran.safety.tasks import send_pending_mails
from test.factories.matching import create_member
from test.factories.safety import open_report
from test.support import run_concurrently


def test_each_active_moderator_is_mailed_once(moderator, author, commit, mailoutbox):
    Moderator.objects.create(username="former", email="former@doran.example", is_active=False)

    with commit():
        for _ in range(4):
            open_report(author)

    (mail,) = mailoutbox
    assert mail.to == [moderator.email]
    assert f"/console/members/{author.id}/" in mail.body


def test_markup_in_a_nickname_stays_text_in_the_mail(moderator, commit, mailoutbox):
    target = create_member(nickname="<b>%s{}</b>")

    with commit():
        for _ in range(3):
            open_report(target)

    (mail,) = mailoutbox
    assert mail.message().get_content_type() == "text/plain"
    assert "Reported member: <b>%s{}</b>" in mail.body
    assert "신고된 회원: <b>%s{}</b>" in mail.body
    assert "<b>" not in mail.subject


@pytest.fixture
def pending_mail(moderator, author):
    return PendingMail.objects.create(report=open_report(author), moderator=moderator)


@pytest.fixture
def refused_addresses(monkeypatch):
    """The mail server refuses the addresses that a test puts in this set."""
    addresses = set()
    send_messages = EmailBackend.send_messages

    def send_or_refuse(backend, messages):
        if any(addresses.intersection(message.to) for message in messages):
            raise SMTPRecipientsRefused({})
        return send_messages(backend, messages)

    monkeypatch.setattr(EmailBackend, "send_messages", send_or_refuse)
    return addresses


def test_a_mail_whose_task_was_lost_is_sent_once(moderator, author, mailoutbox):
    # Without `commit`, the task that the third report queues never runs.
    for _ in range(3):
        open_report(author)

    send_pending_mails()
    send_pending_mails()

    assert [mail.to for mail in mailoutbox] == [[moderator.email]]


def test_a_refused_mail_is_retried(pending_mail, moderator, refused_addresses, mailoutbox):
    refused_addresses.add(moderator.email)
    send_pending_mails()
    refused_addresses.clear()

    send_pending_mails()

    assert len(mailoutbox) == 1


def test_a_refused_address_does_not_affect_other_moderators(
    pending_mail, moderator, refused_addresses, mailoutbox
):
    colleague = Moderator.objects.create(username="mina", email="mina@doran.example")
    PendingMail.objects.create(report=pending_mail.report, moderator=colleague)
    refused_addresses.add(moderator.email)

    send_pending_mails()
    send_pending_mails()

    assert [mail.to for mail in mailoutbox] == [[colleague.email]]


def test_a_mail_about_a_decided_report_is_dropped(pending_mail, mailoutbox):
    Report.objects.update(state=ReportState.DISMISSED)

    send_pending_mails()

    assert mailoutbox == []
    assert not PendingMail.objects.exists()


def test_a_moderator_who_was_disabled_meanwhile_is_not_mailed(pending_mail, mailoutbox):
    Moderator.objects.update(is_active=False)

    send_pending_mails()

    assert mailoutbox == []


def test_concurrent_tasks_send_a_mail_once(transactional_db, pending_mail, mailoutbox):
    run_concurrently([send_pending_mails] * 2)

    assert len(mailoutbox) == 1
