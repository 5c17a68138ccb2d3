from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from django.db.models import Q

from doran.accounts.models import Session, User, UserStatus
from doran.accounts.selectors import exclude_blocked
from doran.core.errors import NotFoundError
from doran.notifications.events import publish_user_events
from doran.notifications.models import DevicePlatform, DeviceToken, Notice, NoticeKind
from doran.notifications.serializers import NoticeSerializer

# The `User` switch that turns each kind off. Kinds without one are always sent.
SWITCHES_BY_KIND = {
    NoticeKind.LIKE: "notify_likes",
    NoticeKind.MATCH: "notify_matches",
    NoticeKind.MESSAGE: "notify_messages",
    NoticeKind.COMMENT: "notify_comments",
    NoticeKind.MEETUP_CANCELLED: "notify_meetups",
    NoticeKind.MEETUP_CHANGED: "notify_meetups",
}


def send_notice(
    *,
    recipient_ids: Iterable[UUID],
    kind: NoticeKind,
    subject_id: UUID,
    subject_title: str = "",
    actor: User | None = None,
) -> None:
    """Stores and publishes a notice, skipping `actor`, blocks and members who switched it off."""
    recipients = User.objects.filter(id__in=list(recipient_ids), status=UserStatus.ACTIVE)
    if switch_name := SWITCHES_BY_KIND.get(kind):
        recipients = recipients.filter(**{switch_name: True})
    if actor:
        recipients = exclude_blocked(recipients.exclude(id=actor.id), actor, user_field="id")
    notices = Notice.objects.bulk_create(
        Notice(
            recipient_id=recipient_id,
            kind=kind,
            actor=actor,
            subject_id=subject_id,
            subject_title=subject_title,
        )
        for recipient_id in recipients.values_list("id", flat=True)
    )
    payloads = {notice.recipient_id: NoticeSerializer(notice).data for notice in notices}
    publish_user_events(event_type="notice.new", payloads=payloads)


def mark_notices_read(*, user: User, until: datetime) -> None:
    Notice.objects.filter(recipient=user, created_at__lte=until, is_read=False).update(is_read=True)


def mark_notice_read(*, user: User, notice_id: UUID) -> None:
    if not Notice.objects.filter(recipient=user, id=notice_id).update(is_read=True):
        raise NotFoundError("Notice")


def register_device(*, session: Session, token: str, platform: DevicePlatform) -> None:
    """Gives `token` to `session`, taking it from whichever account registered it before."""
    DeviceToken.objects.filter(session=session).exclude(token=token).delete()
    DeviceToken.objects.update_or_create(
        token=token, defaults={"session": session, "platform": platform}
    )


def delete_notice_data(*, user: User) -> None:
    """Deletes the notices that `user` received and those that name them."""
    Notice.objects.filter(Q(recipient=user) | Q(actor=user)).delete()
