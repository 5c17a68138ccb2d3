from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from doran.accounts.locks import lock_caller
from doran.accounts.models import User
from doran.core.errors import InvalidInputError
from doran.safety.content import ReportedContent, get_reported_content
from doran.safety.mail import queue_auto_hide_mails
from doran.safety.models import Evidence, EvidenceMedia, Report, ReportState
from doran.safety.services.hiding import hide_if_reported
from doran.uploads.models import Media
from doran.uploads.services import release_media

# The privacy notice states this period.
DECIDED_REPORT_LIFETIME = timedelta(days=90)


@transaction.atomic
def create_report(
    *, reporter: User, context: str, target_ref: UUID, reason: str, note: str = ""
) -> Report:
    """Opens a report with its evidence. Repeating the call returns the same open report."""
    content = get_reported_content(reporter, context, target_ref)
    author_id = content.target.author_id
    if author_id == reporter.id:
        raise InvalidInputError("cannot_report_self", "targetRef is the caller's own content")
    lock_caller(reporter, *filter(None, [author_id]))
    report, is_new = Report.objects.get_or_create(
        reporter=reporter,
        context=context,
        target_ref=target_ref,
        state=ReportState.OPEN,
        defaults={"target_user_id": author_id, "reason": reason, "note": note},
    )
    if is_new:
        store_evidence(report, content)
        if hide_if_reported(report):
            queue_auto_hide_mails(report)
    return report


def store_evidence(report: Report, content: ReportedContent) -> None:
    snapshots = [*content.preceding, content.target, *content.following]
    evidence_rows = Evidence.objects.bulk_create(
        Evidence(
            report=report,
            author_id=snapshot.author_id,
            is_reported=snapshot is content.target,
            title=snapshot.title,
            body=snapshot.body,
            written_at=snapshot.written_at,
        )
        for snapshot in snapshots
    )
    media_ids = [media_id for snapshot in snapshots for media_id in snapshot.media_ids if media_id]
    # The lock keeps a concurrent deletion of the content from releasing these files.
    media_by_id = Media.objects.select_for_update(no_key=True).order_by("id").in_bulk(media_ids)
    EvidenceMedia.objects.bulk_create(
        EvidenceMedia(evidence=evidence, media_id=media_id)
        for evidence, snapshot in zip(evidence_rows, snapshots, strict=True)
        for media_id in snapshot.media_ids
        if media_id in media_by_id
    )


@transaction.atomic
def delete_expired_reports() -> None:
    reports = Report.objects.filter(decided_at__lt=timezone.now() - DECIDED_REPORT_LIFETIME)
    attachments = EvidenceMedia.objects.filter(evidence__report__in=reports)
    release_media(media_ids=attachments.values_list("media_id", flat=True))
    reports.delete()
