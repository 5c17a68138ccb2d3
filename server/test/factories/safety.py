from doran.safety.models import ReportContext, ReportReason
from doran.safety.services.reports import create_report
from test.factories.accounts import UserFactory

CONTEXTS_BY_MODEL_NAME = {
    "User": ReportContext.PROFILE,
    "Message": ReportContext.CHAT,
    "Post": ReportContext.POST,
    "Comment": ReportContext.COMMENT,
    "AlbumPhoto": ReportContext.PHOTO,
    "Club": ReportContext.CLUB,
}


def get_context(target):
    return CONTEXTS_BY_MODEL_NAME[type(target).__name__]


def open_report(target, *, reporter=None, reason=ReportReason.SPAM, note=""):
    """Reports a member or a piece of content. Without `reporter`, a new member reports."""
    return create_report(
        reporter=reporter or UserFactory(),
        context=get_context(target),
        target_ref=target.id,
        reason=reason,
        note=note,
    )
