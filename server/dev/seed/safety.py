"""The development moderator, and a queue with a romance scam, an advertisement and a profile."""

from datetime import timedelta

from django.db.models import F

from dev.moderator import get_or_create_moderator
from dev.seed.boards import seed_post
from dev.seed.chats import send_lines
from dev.seed.clubs import get_club
from dev.seed.members import get_member
from doran.accounts.models import AgeRejection, User
from doran.clubs.models import Club
from doran.matching.selectors import find_match
from doran.matching.services import create_like
from doran.safety.models import Evidence, Report, ReportContext, ReportReason
from doran.safety.services.reports import create_report

MONEY_REQUEST = "급하게 병원비가 필요해서요. 300만 원만 보내 주시면 다음 주에 꼭 갚을게요."
ADVERTISEMENT = "무릎에 좋은 건강식품을 반값에 드려요. 이번 주까지만 주문받으니 연락 주세요."


def seed_safety() -> None:
    get_or_create_moderator()
    AgeRejection.objects.bulk_create(
        AgeRejection(kakao_id=kakao_id) for kakao_id in ("3184029571", "3407716240")
    )
    report_money_request(reporter=get_member("가을편지"), target=get_member("황소걸음"))
    report_advertisement(
        club=get_club("북한산 느린 걸음"),
        author=get_member("커피한잔"),
        reporters=[get_member(nickname) for nickname in ("목련", "청산", "새벽별")],
    )
    report_profile(reporter=get_member("햇살가득"), target=get_member("나무향"))


def report_money_request(*, reporter: User, target: User) -> None:
    """Matches the two, and reports the request for money in their chat."""
    create_like(sender=reporter, recipient_id=target.id)
    create_like(sender=target, recipient_id=reporter.id)
    match = find_match(reporter, target)
    assert match is not None
    lines = [
        (target, "지금은 일 때문에 외국에 나와 있어요."),
        (target, {"photo": "lighthouse-at-sunset"}),
        (reporter, "멀리 계시는군요. 언제 들어오세요?"),
        (target, {"voice": "man-1"}),
        (target, MONEY_REQUEST),
        (reporter, "돈 이야기는 곤란해요."),
    ]
    send_lines(match.channel, lines, hours_ago=0)
    create_report(
        reporter=reporter,
        context=ReportContext.CHAT,
        target_ref=match.channel.messages.get(body=MONEY_REQUEST).id,
        reason=ReportReason.MONEY_REQUEST,
        note="만난 적도 없는데 돈을 빌려 달라고 해요.",
    )
    backdate_reports(target, hours=26)


def report_advertisement(*, club: Club, author: User, reporters: list[User]) -> None:
    row = {"author": author.nickname, "body": ADVERTISEMENT, "photos": ["green-tea-terraces"]}
    post = seed_post(club, row)
    notes = ["모임과 상관없는 광고예요.", "", "지난 모임에서도 물건을 권했어요."]
    for reporter, note in zip(reporters, notes, strict=True):
        create_report(
            reporter=reporter,
            context=ReportContext.POST,
            target_ref=post.id,
            reason=ReportReason.SPAM,
            note=note,
        )
    backdate_reports(author, hours=2)


def report_profile(*, reporter: User, target: User) -> None:
    create_report(
        reporter=reporter,
        context=ReportContext.PROFILE,
        target_ref=target.id,
        reason=ReportReason.FAKE_PROFILE,
        note="사진과 목소리가 다른 사람 같아요.",
    )
    backdate_reports(target, hours=5)


def backdate_reports(target: User, *, hours: int) -> None:
    age = timedelta(hours=hours)
    Report.objects.filter(target_user=target).update(created_at=F("created_at") - age)
    Evidence.objects.filter(report__target_user=target).update(written_at=F("written_at") - age)
