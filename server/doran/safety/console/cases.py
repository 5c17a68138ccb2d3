"""Reads for the queue and the case page. A case is all the reports about one member."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.contrib.postgres.aggregates import ArrayAgg
from django.db.models import Count, Min, Prefetch, QuerySet
from django.db.models.functions import Coalesce
from django.urls import reverse

from doran.accounts.models import User
from doran.safety.models import Evidence, Report, ReportContext, ReportReason, ReportState


@dataclass(frozen=True)
class ReportedItem:
    """One piece of content with its reports, oldest first."""

    reports: list[Report]

    @property
    def versions(self) -> list[list[Evidence]]:
        """Returns the evidence of each distinct state in which the content was reported."""
        evidence_by_content = {}
        for report in self.reports:
            evidence = list(report.evidence.all())
            target = next(row for row in evidence if row.is_reported)
            media_ids = tuple(attachment.media_id for attachment in target.attachments.all())
            evidence_by_content[target.title, target.body, media_ids] = evidence
        return list(evidence_by_content.values())


def get_case_url(user_id: UUID | None) -> str:
    """`None` is the case of the content whose author no longer has an account."""
    return reverse("admin:case", kwargs={"user_id": user_id} if user_id else None)


def select_queue_rows() -> QuerySet[Report, Any]:
    """Returns one row for each member with open reports: auto-hidden first, then oldest."""
    return (
        Report.objects.filter(state=ReportState.OPEN)
        .values("target_user_id", is_hidden=Coalesce("target_user__is_hidden", False))
        .annotate(
            open_count=Count("id"),
            reporter_count=Count("reporter", distinct=True),
            opened_at=Min("created_at"),
            reasons=ArrayAgg("reason", distinct=True),
            contexts=ArrayAgg("context", distinct=True),
        )
        .order_by("-is_hidden", "opened_at")
    )


def describe_queue_rows(rows: Sequence[dict[str, Any]]) -> list[dict[str, Any]]:
    members = User.objects.select_related("photo").in_bulk([row["target_user_id"] for row in rows])
    return [
        {
            **row,
            "member": members.get(row["target_user_id"]),
            "url": get_case_url(row["target_user_id"]),
            "reasons": [reason for reason in ReportReason if reason in row["reasons"]],
            "contexts": [context.label for context in ReportContext if context in row["contexts"]],
        }
        for row in rows
    ]


def list_reported_items(reports: QuerySet[Report]) -> list[ReportedItem]:
    """Groups `reports` by content and by the decision that closed them."""
    evidence = Evidence.objects.select_related("author").prefetch_related("attachments__media")
    reports = reports.select_related("reporter").prefetch_related(Prefetch("evidence", evidence))
    reports_by_item = defaultdict(list)
    for report in reports.order_by("-decided_at", "created_at"):
        reports_by_item[report.target_key, report.decided_at].append(report)
    return [ReportedItem(item_reports) for item_reports in reports_by_item.values()]
