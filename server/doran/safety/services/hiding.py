"""Auto-hiding: open reports from enough different members hide a member, post or club."""

from dataclasses import dataclass

from django.db.models import QuerySet

from doran.accounts.models import User
from doran.boards.models import Post
from doran.clubs.models import Club
from doran.safety.models import Report, ReportContext, ReportState

AUTO_HIDE_REPORTER_COUNT = 3
HIDEABLE_MODELS_BY_CONTEXT: dict[str, type[Post] | type[Club]] = {
    ReportContext.POST: Post,
    ReportContext.CLUB: Club,
}


@dataclass(frozen=True)
class HidingTarget:
    """One hideable row, with the open reports that count against it."""

    rows: QuerySet[User] | QuerySet[Post] | QuerySet[Club]
    open_reports: QuerySet[Report]

    def lock_and_check_threshold(self) -> bool:
        """The lock comes first, so that the last of several concurrent reports counts them all."""
        list(self.rows.select_for_update(no_key=True).values_list("id"))
        reporter_count = self.open_reports.values("reporter").distinct().count()
        return reporter_count >= AUTO_HIDE_REPORTER_COUNT


def list_hiding_targets(report: Report) -> list[HidingTarget]:
    open_reports = Report.objects.filter(state=ReportState.OPEN)
    targets = []
    if report.target_user_id:
        users = User.objects.filter(id=report.target_user_id)
        targets.append(HidingTarget(users, open_reports.filter(target_user=report.target_user_id)))
    if model := HIDEABLE_MODELS_BY_CONTEXT.get(report.context):
        rows = model.objects.filter(id=report.target_ref)
        content_reports = open_reports.filter(context=report.context, target_ref=report.target_ref)
        targets.append(HidingTarget(rows, content_reports))
    return targets


def hide_if_reported(report: Report) -> bool:
    """Runs after `report` was opened. Returns whether it hid anything."""
    hidden_counts = [
        target.rows.filter(is_hidden=False).update(is_hidden=True)
        for target in list_hiding_targets(report)
        if target.lock_and_check_threshold()
    ]
    return any(hidden_counts)


def unhide_if_cleared(report: Report) -> None:
    """Runs after `report` was decided."""
    for target in list_hiding_targets(report):
        if not target.lock_and_check_threshold():
            target.rows.update(is_hidden=False)
