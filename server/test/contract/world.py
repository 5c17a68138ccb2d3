"""One club with a caller of each standing. Its host wrote, and owns, every object in it."""

from dataclasses import dataclass
from enum import StrEnum, auto

from doran.accounts.models import Session, User, UserStatus
from doran.accounts.sessions import TokenPair, issue_tokens
from doran.matching.services import prepare_recommendations
from doran.meetups.services import remove_member
from doran.notifications.models import Notice
from doran.safety.services.blocks import block_member
from doran.safety.services.deletion import delete_account
from doran.safety.services.suspension import apply_suspension
from test.factories.accounts import UserFactory
from test.factories.albums import AlbumPhotoFactory
from test.factories.boards import CommentFactory, PostFactory, PostHeartFactory, PostPhotoFactory
from test.factories.chat import MessageFactory
from test.factories.clubs import ClubFactory, ClubMemberFactory
from test.factories.matching import LikeFactory, create_match, create_member
from test.factories.meetups import AttendanceFactory, MeetupFactory
from test.factories.voice import VoiceRecordingFactory


class Caller(StrEnum):
    ANONYMOUS = auto()
    ONBOARDING = auto()
    NON_MEMBER = auto()
    # In the club, and matched with the host.
    MEMBER = auto()
    # Removed from the club by the host.
    REMOVED = auto()
    # Still in the club, but blocked by the host after they had matched.
    BLOCKED = auto()
    # Signed in again after the suspension.
    SUSPENDED = auto()
    # Holds the tokens from before the deletion.
    DELETED = auto()
    HOST = auto()


CLUB_CALLERS = (Caller.MEMBER, Caller.REMOVED, Caller.BLOCKED, Caller.SUSPENDED, Caller.DELETED)
# Values that no response holds by chance.
PRIVATE_VALUES = {"birth_year": 1957, "lat": 37.61234, "lng": 126.93456}


@dataclass(frozen=True)
class World:
    users: dict[Caller, User]
    sessions: dict[Caller, Session]
    tokens: dict[Caller, TokenPair]
    # By path parameter; the other keys name alternatives.
    ids: dict[str, str]


def create_world():
    users = {
        caller: create_member(nickname=f"{caller}님", **PRIVATE_VALUES)
        for caller in Caller
        if caller not in (Caller.ANONYMOUS, Caller.ONBOARDING)
    }
    users[Caller.ONBOARDING] = UserFactory(status=UserStatus.ONBOARDING, **PRIVATE_VALUES)
    ids = {**create_club_content(users), **create_matches(users)}
    for caller, user in users.items():
        ids[f"{caller}_audio_id"] = VoiceRecordingFactory(user=user).audio_id
    sessions = {caller: Session.objects.create(user=user) for caller, user in users.items()}

    host = users[Caller.HOST]
    remove_member(host=host, club_id=ids["clubId"], user_id=users[Caller.REMOVED].id)
    block_member(blocker=host, user_id=users[Caller.BLOCKED].id)
    delete_account(user=users[Caller.DELETED])
    apply_suspension(users[Caller.SUSPENDED], reason="spam", explanation="")
    sessions[Caller.SUSPENDED] = Session.objects.create(user=users[Caller.SUSPENDED])

    ids |= {f"{caller}_id": user.id for caller, user in users.items()} | {"userId": host.id}
    return World(
        users=users,
        sessions=sessions,
        tokens={caller: issue_tokens(session) for caller, session in sessions.items()},
        ids={name: str(value) for name, value in ids.items()},
    )


def create_club_content(users):
    host = users[Caller.HOST]
    club = ClubFactory(host=host)
    post = PostPhotoFactory(post=PostFactory(club=club)).post
    meetup = MeetupFactory(club=club)
    full_meetup = MeetupFactory(club=club, capacity=1)
    for caller in CLUB_CALLERS:
        ClubMemberFactory(club=club, user=users[caller])
    for user in (host, *(users[caller] for caller in CLUB_CALLERS)):
        PostHeartFactory(post=post, user=user)
        CommentFactory(post=post, author=user)
        PostFactory(club=club, author=user)
        AlbumPhotoFactory(club=club, uploader=user)
        AttendanceFactory(meetup=meetup, user=user)
        MessageFactory(channel=club.chat_channel, sender=user)
    return {
        "clubId": club.id,
        "channelId": club.chat_channel_id,
        "postId": post.id,
        "commentId": CommentFactory(post=post).id,
        "photoId": AlbumPhotoFactory(club=club).id,
        "meetupId": meetup.id,
        "mediaId": host.photo_id,
        "full_meetup_id": full_meetup.id,
        "attendee_id": AttendanceFactory(meetup=full_meetup).user_id,
        "empty_club_id": ClubFactory(host=host).id,
    }


def create_matches(users):
    host = users[Caller.HOST]
    stranger = create_member(**PRIVATE_VALUES)
    for caller in Caller:
        if caller not in (Caller.ANONYMOUS, Caller.ONBOARDING):
            prepare_recommendations(user=users[caller])
    LikeFactory(sender=stranger, recipient=users[Caller.MEMBER])
    LikeFactory(sender=users[Caller.MEMBER], recipient=users[Caller.NON_MEMBER])
    match = create_match(host, users[Caller.MEMBER])
    return {
        "matchId": match.id,
        "noticeId": Notice.objects.filter(recipient=host).first().id,
        "stranger_id": stranger.id,
        "match_channel_id": match.channel_id,
        "match_message_id": MessageFactory(channel=match.channel, sender=host).id,
        "ended_channel_id": create_match(host, users[Caller.BLOCKED]).channel_id,
    }
