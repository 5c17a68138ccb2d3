"""Reads of recommendations, Likes and matches."""

from dataclasses import dataclass
from datetime import date, datetime
from typing import Literal
from uuid import UUID

from django.db.models import (
    Exists,
    F,
    OuterRef,
    Prefetch,
    Q,
    QuerySet,
    TextChoices,
    prefetch_related_objects,
)
from django.utils import timezone

from doran.accounts.models import User
from doran.accounts.selectors import exclude_undiscoverable, select_visible_users
from doran.chat.models import ChannelMember, Message
from doran.chat.selectors import annotate_activity, get_last_messages
from doran.core.limits import LIMITS
from doran.core.pagination import Page, get_page
from doran.core.selectors import find_first, get_first_or_404, load_only, prefix_fields
from doran.matching.candidates import exclude_unsuitable
from doran.matching.models import Like, LikeUsage, Match, MatchState, Recommendation
from doran.matching.profiles import (
    KEYWORD_FIELDS,
    PROFILE_FIELDS,
    PROFILE_SUMMARY_FIELDS,
    Profile,
    build_profile,
)
from doran.profiles.selectors import MEMBER_FIELDS
from doran.voice.models import VoiceProfile

DAILY_LIKE_COUNT = LIMITS["matching"]["dailyLikeCount"]


class Relation(TextChoices):
    SELF = "self"
    NONE = "none"
    LIKE_SENT = "like_sent"
    LIKE_RECEIVED = "like_received"
    MATCHED = "matched"
    ENDED = "ended"


@dataclass(frozen=True)
class ProfileDetail:
    profile: Profile
    relation: Relation
    # Set while the two are matched.
    channel_id: UUID | None = None


@dataclass(frozen=True)
class LikeSummary:
    profile: Profile
    created_at: datetime
    is_new: bool


@dataclass(frozen=True)
class MatchSummary:
    match: Match
    profile: Profile
    last_message: Message | None = None
    unread_count: int = 0


def select_daily_recommendations(viewer: User) -> QuerySet[Recommendation]:
    """Returns today's stored cards, including those that `viewer` may no longer see."""
    return Recommendation.objects.filter(user=viewer, date=timezone.localdate())


def select_visible_recommendations(viewer: User) -> QuerySet[Recommendation]:
    return exclude_unsuitable(select_daily_recommendations(viewer), viewer, user_field="candidate")


def list_recommendations(viewer: User) -> list[Recommendation]:
    recommendations = load_only(
        select_visible_recommendations(viewer),
        *("score", "action", "is_shown", *prefix_fields("candidate", PROFILE_FIELDS)),
    )
    return list(recommendations.order_by("id"))


def get_recommendation(viewer: User, candidate_id: UUID) -> Recommendation:
    """Returns the latest card of `candidate_id`, since a screen can stay open past midnight."""
    recommendations = Recommendation.objects.filter(user=viewer, candidate_id=candidate_id)
    return get_first_or_404(recommendations.order_by("-date"), "Recommendation")


def count_sent_likes(user: User, day: date) -> int:
    return sum(LikeUsage.objects.filter(user=user, date=day).values_list("like_count", flat=True))


def count_remaining_likes(user: User) -> int:
    return DAILY_LIKE_COUNT - count_sent_likes(user, timezone.localdate())


def get_like_page(
    viewer: User, *, direction: Literal["received", "sent"], cursor: str | None = None
) -> Page[LikeSummary]:
    """Returns unanswered Likes, newest first."""
    viewer_field, member_field = (
        ("recipient", "sender") if direction == "received" else ("sender", "recipient")
    )
    replies = Like.objects.filter(sender=OuterRef("recipient"), recipient=OuterRef("sender"))
    likes = Like.objects.filter(~Exists(replies), **{viewer_field: viewer})
    likes = exclude_undiscoverable(likes, viewer, user_field=member_field)
    member_fields = prefix_fields(member_field, PROFILE_SUMMARY_FIELDS)
    page = get_page(load_only(likes, "created_at", "is_seen", *member_fields), cursor=cursor)
    summaries = [
        LikeSummary(
            build_profile(getattr(like, member_field), viewer=viewer),
            created_at=like.created_at,
            is_new=direction == "received" and not like.is_seen,
        )
        for like in page.results
    ]
    return Page(summaries, page.next_cursor)


def select_matches(user: User) -> QuerySet[Match]:
    return Match.objects.filter(Q(user_a=user) | Q(user_b=user))


def find_match(user: User, other_user: User) -> Match | None:
    user_a_id, user_b_id = sorted([user.id, other_user.id])
    return find_first(Match.objects.filter(user_a_id=user_a_id, user_b_id=user_b_id))


def get_match(viewer: User, match_id: UUID) -> Match:
    return get_first_or_404(select_matches(viewer).filter(id=match_id), "Match")


def get_match_page(viewer: User, *, cursor: str | None = None) -> Page[MatchSummary]:
    """Returns active matches, newest first."""
    # The chat membership has what a row needs besides the match: the partner and the read mark.
    memberships = ChannelMember.objects.filter(user=viewer, channel__match__state=MatchState.ACTIVE)
    memberships = load_only(
        exclude_undiscoverable(memberships, viewer, user_field="partner"),
        *("channel__match__channel", "channel__match__created_at"),
        *prefix_fields("partner", MEMBER_FIELDS),
    )
    rows = annotate_activity(memberships, viewer, messages=Message.objects.all()).annotate(
        matched_at=F("channel__match__created_at"), match_id=F("channel__match__id")
    )
    page: Page = get_page(rows, cursor=cursor, ordering=("-matched_at", "-match_id"))
    # A sixth join would double the planning time, and the viewer's profile takes a query anyway.
    members = [viewer, *(row.partner for row in page.results)]
    voice_profiles = VoiceProfile.objects.only(*KEYWORD_FIELDS)
    prefetch_related_objects(members, Prefetch("voice_profile", voice_profiles))
    last_messages = get_last_messages(page.results)
    summaries = [
        MatchSummary(
            row.channel.match,
            build_profile(row.partner, viewer=viewer),
            last_message=last_messages.get(row.last_message_id),
            unread_count=row.unread_count,
        )
        for row in page.results
    ]
    return Page(summaries, page.next_cursor)


def get_profile_detail(viewer: User, user_id: UUID) -> ProfileDetail:
    members = load_only(select_visible_users(viewer), *PROFILE_FIELDS)
    member = get_first_or_404(members.filter(id=user_id), "User")
    profile = build_profile(member, viewer=viewer)
    if member == viewer:
        return ProfileDetail(profile, Relation.SELF)
    match = find_match(viewer, member)
    if match is None:
        return ProfileDetail(profile, get_like_relation(viewer, member))
    if match.state == MatchState.ENDED:
        return ProfileDetail(profile, Relation.ENDED)
    return ProfileDetail(profile, Relation.MATCHED, channel_id=match.channel_id)


def select_likes_between(user: User, other_user: User) -> QuerySet[Like]:
    return Like.objects.filter(
        Q(sender=user, recipient=other_user) | Q(sender=other_user, recipient=user)
    )


def get_like_relation(viewer: User, member: User) -> Relation:
    like = find_first(select_likes_between(viewer, member))
    if like is None:
        return Relation.NONE
    return Relation.LIKE_SENT if like.sender_id == viewer.id else Relation.LIKE_RECEIVED
