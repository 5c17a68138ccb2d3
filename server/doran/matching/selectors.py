"""Reads of recommendations, Likes and matches."""

from dataclasses import dataclass
from datetime import date, datetime
from typing import Literal
from uuid import UUID

from django.db.models import (
    Case,
    Exists,
    OuterRef,
    Q,
    QuerySet,
    TextChoices,
    When,
    prefetch_related_objects,
)
from django.utils import timezone

from doran.accounts.models import User
from doran.accounts.selectors import exclude_undiscoverable, get_visible_user
from doran.chat.models import Message
from doran.chat.selectors import get_chats
from doran.core.limits import LIMITS
from doran.core.pagination import Page, get_page
from doran.core.selectors import get_first_or_404
from doran.matching.candidates import exclude_unsuitable
from doran.matching.models import Like, LikeUsage, Match, MatchState, Recommendation
from doran.matching.profiles import Profile, build_profile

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
    recommendations = select_visible_recommendations(viewer).select_related(
        "candidate__photo", "candidate__voice_profile__audio"
    )
    return list(recommendations.defer("candidate__voice_profile__transcript").order_by("id"))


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
    likes = likes.select_related(f"{member_field}__photo", f"{member_field}__voice_profile")
    page = get_page(likes.defer(f"{member_field}__voice_profile__transcript"), cursor=cursor)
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
    return Match.objects.filter(user_a_id=user_a_id, user_b_id=user_b_id).first()


def get_match(viewer: User, match_id: UUID) -> Match:
    return get_first_or_404(select_matches(viewer).filter(id=match_id), "Match")


def get_match_page(viewer: User, *, cursor: str | None = None) -> Page[MatchSummary]:
    """Returns active matches, newest first."""
    partners = exclude_undiscoverable(User.objects.all(), viewer, user_field="id")
    partner_id = Case(When(user_a=viewer, then="user_b_id"), default="user_a_id")
    matches = (
        select_matches(viewer)
        .alias(partner_id=partner_id)
        .filter(Exists(partners.filter(id=OuterRef("partner_id"))), state=MatchState.ACTIVE)
    )
    page = get_page(matches, cursor=cursor)
    chats = get_chats(viewer, [match.channel_id for match in page.results])
    members = [viewer, *(chat.partner for chat in chats.values() if chat.partner)]
    prefetch_related_objects(members, "voice_profile")
    summaries = [
        MatchSummary(
            match,
            build_profile(chat.partner, viewer=viewer),
            last_message=chat.last_message,
            unread_count=chat.unread_count,
        )
        for match in page.results
        # The chat or its partner is missing when the match ended after the first query.
        if (chat := chats.get(match.channel_id)) and chat.partner
    ]
    return Page(summaries, page.next_cursor)


def get_profile_detail(viewer: User, user_id: UUID) -> ProfileDetail:
    member = get_visible_user(viewer, user_id)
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
    like = select_likes_between(viewer, member).first()
    if like is None:
        return Relation.NONE
    return Relation.LIKE_SENT if like.sender_id == viewer.id else Relation.LIKE_RECEIVED
