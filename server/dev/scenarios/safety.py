from dev import moderator
from dev.scenarios.clubs import create_club
from dev.scenarios.members import create_member
from dev.seed import safety
from doran.accounts.models import AgeRejection, Gender, User
from doran.clubs.models import Club
from doran.safety.models import ReportReason, ReportState
from doran.safety.services import moderation


def count_open_reports(*, user_id: str) -> int:
    return User.objects.get(id=user_id).reports.filter(state=ReportState.OPEN).count()


def suspend_member(
    *, user_id: str, reason: str = ReportReason.MONEY_REQUEST, explanation: str = ""
) -> None:
    """reason is a ReportReason; explanation is the moderator's own text."""
    user = User.objects.get(id=user_id)
    moderation.suspend_member(
        decision=moderation.Decision(moderator.get_or_create_moderator()),
        user_id=user.id,
        reports=user.reports.all(),
        reason=reason,
        explanation=explanation,
    )


def remove_profile(*, user_id: str) -> None:
    """Reports the member's profile, and removes it as the console does."""
    user = User.objects.get(id=user_id)
    safety.report_profile(reporter=create_user("목련"), target=user)
    moderation.remove_content(
        decision=moderation.Decision(moderator.get_or_create_moderator()),
        reports=user.reports.all(),
    )


def get_moderator_login() -> dict[str, str]:
    code = moderator.compute_current_code(moderator.get_or_create_moderator())
    return {**moderator.LOGIN, "code": code}


def fill_report_queue() -> dict[str, str]:
    """Creates the cases of dev/seed/safety.py and one age rejection. Returns the reported ids."""
    reporters = [create_user(nickname) for nickname in ("목련", "가을편지", "새벽별")]
    scammer, advertiser, impostor = (
        create_user(nickname, Gender.MALE) for nickname in ("황소걸음", "커피한잔", "나무향")
    )
    club = create_club(host_id=str(advertiser.id), member_ids=[str(user.id) for user in reporters])
    safety.report_money_request(reporter=reporters[0], target=scammer)
    safety.report_profile(reporter=reporters[1], target=scammer)
    safety.report_profile(reporter=reporters[2], target=impostor)
    safety.report_advertisement(
        club=Club.objects.get(id=club["id"]), author=advertiser, reporters=reporters
    )
    AgeRejection.objects.create(kakao_id="3184029571")
    return {"scammerId": str(scammer.id), "advertiserId": str(advertiser.id)}


def create_user(nickname: str, gender: str = Gender.FEMALE) -> User:
    member = create_member(nickname=nickname, gender=gender, language="ko")
    return User.objects.get(id=member["id"])
