"""Mail to moderators. It is plain text, and holds no evidence and no member's text in a header."""

import logging

from django.conf import settings
from django.core.mail import send_mail
from django.db import transaction
from django.utils import translation
from django.utils.translation import gettext as _

from doran.accounts.models import Moderator
from doran.core.task_queue import queue_on_commit
from doran.safety.console.cases import get_case_url
from doran.safety.models import PendingMail, Report, ReportState

logger = logging.getLogger(__name__)


def queue_auto_hide_mails(report: Report) -> None:
    """Stores one mail for each active moderator, so it survives a failure of Redis or SMTP."""
    moderators = Moderator.objects.filter(is_active=True).exclude(email="")
    PendingMail.objects.bulk_create(
        PendingMail(report=report, moderator=moderator) for moderator in moderators
    )
    queue_on_commit("doran.safety.tasks.send_pending_mails")


@transaction.atomic
def send_pending_mail(*, mail_id: int) -> None:
    """Makes one attempt. After a failure the row stays, for the periodic retry."""
    mail = PendingMail.objects.select_for_update(skip_locked=True).filter(id=mail_id).first()
    if mail is None:
        return
    try:
        if mail.report.state == ReportState.OPEN and mail.moderator.is_active:
            send_auto_hide_mail(mail.report, mail.moderator)
    except OSError:
        logger.exception("The mail to moderator_id=%s failed", mail.moderator_id)
    else:
        mail.delete()


def send_auto_hide_mail(report: Report, moderator: Moderator) -> None:
    """Sends one mail that has its text in every language of the console."""
    subjects, paragraphs = [], []
    for language, _name in settings.LANGUAGES:
        with translation.override(language):
            subjects.append(_("Reports need a review"))
            paragraphs.append(describe_auto_hide(report))
    subject = f"[Doran] {' / '.join(subjects)}"
    body = "\n\n".join([*paragraphs, settings.PUBLIC_URL + get_case_url(report.target_user_id)])
    send_mail(subject, body, from_email=None, recipient_list=[moderator.email])


def describe_auto_hide(report: Report) -> str:
    nickname = report.target_user.nickname if report.target_user else ""
    return "\n".join(
        [
            _("After three members' reports, a member or their content is hidden until a review."),
            _("Reported member: %s") % (nickname or _("Deleted member")),
            _("Latest reason: %s") % report.get_reason_display(),
        ]
    )
