"""Mail to moderators. It is plain text, and holds no evidence and no member's text in a header."""

from django.conf import settings
from django.core.mail import send_mass_mail
from django.utils import translation
from django.utils.translation import gettext as _

from doran.accounts.models import Moderator
from doran.safety.console.cases import get_case_url
from doran.safety.models import Report


def send_auto_hide_mail(report: Report) -> None:
    """Sends each active moderator one mail in every language of the console."""
    subjects, paragraphs = [], []
    for language, _name in settings.LANGUAGES:
        with translation.override(language):
            subjects.append(_("Reports need a review"))
            paragraphs.append(describe_auto_hide(report))
    subject = f"[Doran] {' / '.join(subjects)}"
    body = "\n\n".join([*paragraphs, settings.PUBLIC_URL + get_case_url(report.target_user_id)])
    moderators = Moderator.objects.filter(is_active=True).exclude(email="")
    send_mass_mail([(subject, body, None, [moderator.email]) for moderator in moderators])


def describe_auto_hide(report: Report) -> str:
    nickname = report.target_user.nickname if report.target_user else ""
    return "\n".join(
        [
            _("After three members' reports, a member or their content is hidden until a review."),
            _("Reported member: %s") % (nickname or _("Deleted member")),
            _("Latest reason: %s") % report.get_reason_display(),
        ]
    )
