"""The start and the end of a match."""

from uuid import UUID, uuid4

from django.db import transaction
from django.db.models import Q

from doran.accounts.locks import lock_members
from doran.accounts.models import User
from doran.chat.models import ChannelKind
from doran.chat.services import close_channel, create_channel, remove_channel_member
from doran.matching import selectors
from doran.matching.models import Like, LikeUsage, Match, MatchState, Recommendation
from doran.matching.profiles import ReasonKind, build_profile
from doran.matching.serializers import MatchSerializer, MemberEventSerializer
from doran.notifications.events import publish_event
from doran.notifications.models import NoticeKind
from doran.notifications.services import send_notice
from doran.voice.keywords import get_keyword


def create_match(user: User, partner: User) -> Match:
    """Creates the match and its channel, and tells both. The caller has locked both members."""
    user_a, user_b = sorted([user, partner], key=lambda member: member.id)
    match_id = uuid4()
    channel = create_channel(
        kind=ChannelKind.MATCH,
        subject_id=match_id,
        members=[user_a, user_b],
        shared_keywords=list_shared_interests(user, partner),
    )
    match = Match.objects.create(id=match_id, user_a=user_a, user_b=user_b, channel=channel)
    for recipient, actor in [(user, partner), (partner, user)]:
        payload = MatchSerializer(summarize_new_match(match, viewer=recipient)).data
        publish_event(user_ids=[recipient.id], event_type="match.created", payload=payload)
        send_notice(
            recipient_ids=[recipient.id], kind=NoticeKind.MATCH, subject_id=channel.id, actor=actor
        )
    return match


def summarize_new_match(match: Match, *, viewer: User) -> selectors.MatchSummary:
    return selectors.MatchSummary(match, build_profile(match.get_partner(viewer), viewer=viewer))


def list_shared_interests(user: User, partner: User) -> list[dict[str, str]]:
    """Returns the shared activities. A trait such as `non_smoker` makes no conversation opener."""
    return [
        {"id": keyword.id, "label_ko": keyword.label_ko, "label_en": keyword.label_en}
        for reason in build_profile(partner, viewer=user).reasons
        if reason.kind == ReasonKind.SHARED_INTEREST
        for keyword in map(get_keyword, reason.keywords)
    ]


def leave_match(*, user: User, match_id: UUID) -> None:
    disconnect_members(user=user, other_user=selectors.get_match(user, match_id).get_partner(user))


@transaction.atomic
def disconnect_members(*, user: User, other_user: User) -> None:
    """Deletes the Likes between the two and ends their match, when `user` leaves or blocks.

    The chat disappears for `user`. `other_user` keeps it as ended, and cannot tell which happened.
    """
    lock_members(user.id, other_user.id)
    selectors.select_likes_between(user, other_user).delete()
    match = selectors.find_match(user, other_user)
    if match is None:
        return
    remove_channel_member(channel=match.channel, user=user)
    if match.state == MatchState.ENDED:
        return
    match.state = MatchState.ENDED
    match.save(update_fields=["state"])
    close_channel(channel=match.channel)
    for recipient, partner in [(user, other_user), (other_user, user)]:
        payload = MemberEventSerializer({"user_id": partner.id}).data
        publish_event(user_ids=[recipient.id], event_type="match.ended", payload=payload)


@transaction.atomic
def delete_matching_data(*, user: User) -> None:
    """Ends `user`'s matches, and deletes every card, Like and match that names them."""
    matches = selectors.select_matches(user)
    for match in matches.filter(state=MatchState.ACTIVE).select_related("user_a", "user_b"):
        disconnect_members(user=user, other_user=match.get_partner(user))
    matches.delete()
    Like.objects.filter(Q(sender=user) | Q(recipient=user)).delete()
    LikeUsage.objects.filter(user=user).delete()
    Recommendation.objects.filter(Q(user=user) | Q(candidate=user)).delete()
