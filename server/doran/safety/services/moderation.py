"""A moderator's actions. Each writes its audit record in the same transaction."""

from dataclasses import dataclass
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from doran.accounts.locks import lock_members
from doran.accounts.models import AgeRejection, Moderator, User, UserStatus
from doran.notifications.models import NoticeKind
from doran.notifications.services import send_notice
from doran.safety.models import AuditAction, AuditRecord, Report, ReportContext, ReportState
from doran.safety.services import suspension
from doran.safety.services.deletion import delete_account
from doran.safety.services.hiding import unhide_if_cleared
from doran.safety.services.removal import REMOVERS_BY_CONTEXT

AUDITED_KAKAO_DIGIT_COUNT = 4
NOTICE_KINDS_BY_STATE = {
    ReportState.ACTIONED: NoticeKind.REPORT_ACTIONED,
    ReportState.DISMISSED: NoticeKind.REPORT_DISMISSED,
}


class AlreadyHandledError(Exception):
    """The state that the action would change no longer holds."""


@dataclass(frozen=True)
class Decision:
    moderator: Moderator
    note: str = ""

    def record_action(
        self, action: AuditAction, *, member_id: UUID | None = None, report_count: int = 0
    ) -> None:
        AuditRecord.objects.create(
            moderator=self.moderator,
            note=self.note,
            action=action,
            member_id=member_id,
            report_count=report_count,
        )


@transaction.atomic
def dismiss_reports(*, decision: Decision, reports: QuerySet[Report]) -> None:
    """`reports` concern one member, as in the other functions that take them."""
    open_reports = require_open_reports(reports)
    close_reports(open_reports, ReportState.DISMISSED)
    decision.record_action(
        AuditAction.DISMISS,
        member_id=open_reports[0].target_user_id,
        report_count=len(open_reports),
    )


@transaction.atomic
def remove_content(*, decision: Decision, reports: QuerySet[Report]) -> None:
    open_reports = require_open_reports(reports)
    remove_targets(open_reports, decision)
    close_reports(open_reports, ReportState.ACTIONED)


@transaction.atomic
def suspend_member(
    *,
    decision: Decision,
    user_id: UUID,
    reports: QuerySet[Report],
    reason: str,
    explanation: str = "",
    should_remove_content: bool = False,
) -> User:
    """Returns the suspended account, which is the newer one if `user_id` left and joined again."""
    user = suspension.get_current_account(lock_members(user_id)[user_id])
    if suspension.find_suspension_reason(user) is not None:
        raise AlreadyHandledError(f"User {user.id} is already suspended")
    open_reports = lock_open_reports(reports)
    # The suspension itself takes a profile out of sight, and a reinstatement restores it.
    content_reports = [row for row in open_reports if row.context != ReportContext.PROFILE]
    if should_remove_content and content_reports:
        remove_targets(content_reports, decision)
    suspension.apply_suspension(user, reason=reason, explanation=explanation)
    close_reports(open_reports, ReportState.ACTIONED)
    decision.record_action(AuditAction.SUSPEND, member_id=user.id, report_count=len(open_reports))
    return user


@transaction.atomic
def reinstate_member(*, decision: Decision, user_id: UUID) -> None:
    user = lock_members(user_id)[user_id]
    if suspension.find_suspension_reason(user) is None:
        raise AlreadyHandledError(f"User {user_id} is not suspended")
    suspension.lift_suspension(user)
    decision.record_action(AuditAction.REINSTATE, member_id=user_id)


@transaction.atomic
def delete_account_on_request(*, decision: Decision, user: User) -> None:
    if user.status == UserStatus.DELETED:
        raise AlreadyHandledError(f"User {user.id} is already deleted")
    delete_account(user=user)
    decision.record_action(AuditAction.DELETE_ACCOUNT, member_id=user.id)


@transaction.atomic
def clear_age_rejection(*, decision: Decision, kakao_id: str) -> None:
    """Lets `kakao_id` take the age check again. The audit record keeps only its last digits."""
    deleted_count, _ = AgeRejection.objects.filter(kakao_id=kakao_id).delete()
    if not deleted_count:
        raise AlreadyHandledError("kakao_id has no age rejection")
    note = f"…{kakao_id[-AUDITED_KAKAO_DIGIT_COUNT:]} {decision.note}".strip()
    Decision(decision.moderator, note).record_action(AuditAction.CLEAR_AGE_REJECTION)


def lock_open_reports(reports: QuerySet[Report]) -> list[Report]:
    """Locks the reported member first, as `create_report` does."""
    lock_members(*filter(None, reports.values_list("target_user_id", flat=True)))
    return list(reports.filter(state=ReportState.OPEN).select_for_update().order_by("id"))


def require_open_reports(reports: QuerySet[Report]) -> list[Report]:
    open_reports = lock_open_reports(reports)
    if not open_reports:
        raise AlreadyHandledError("None of reports is open")
    return open_reports


def remove_targets(reports: list[Report], decision: Decision) -> None:
    for context, target_ref in {report.target_key for report in reports}:
        REMOVERS_BY_CONTEXT[context](target_ref)
    decision.record_action(
        AuditAction.REMOVE_CONTENT, member_id=reports[0].target_user_id, report_count=len(reports)
    )


def close_reports(reports: list[Report], state: ReportState) -> None:
    """Ends auto-hiding where too few reports remain, and tells each reporter once."""
    report_ids = [report.id for report in reports]
    Report.objects.filter(id__in=report_ids).update(state=state, decided_at=timezone.now())
    for report in {report.target_key: report for report in reports}.values():
        unhide_if_cleared(report)
    for reporter_id, report_id in {row.reporter_id: row.id for row in reports}.items():
        if reporter_id:
            kind = NOTICE_KINDS_BY_STATE[state]
            send_notice(recipient_ids=[reporter_id], kind=kind, subject_id=report_id)
