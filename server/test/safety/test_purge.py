"""Proves the privacy notice's section on erasure against every model and the storage."""

from datetime import timedelta

import pytest
import time_machine
from django.apps import apps
from django.utils import timezone

from doran.accounts.location_uses import start_location_use
from doran.accounts.models import Session, SuspendedIdentity, User, UserStatus
from doran.accounts.services import hash_kakao_id
from doran.boards.models import BoardVisit
from doran.chat.models import Channel
from doran.clubs.models import ClubRemoval
from doran.matching.services import create_like
from doran.meetups.models import SeatRequest
from doran.notifications.services import register_device
from doran.safety.models import AuditRecord, Evidence
from doran.safety.services.deletion import delete_account
from doran.safety.tasks import purge_expired_data
from test.factories.accounts import BlockFactory, UserFactory
from test.factories.albums import AlbumPhotoFactory
from test.factories.boards import CommentFactory, PostHeartFactory, PostPhotoFactory
from test.factories.chat import MessageFactory
from test.factories.clubs import ClubFactory, ClubMemberFactory
from test.factories.matching import RecommendationFactory, create_match, create_member
from test.factories.meetups import AttendanceFactory, MeetupFactory
from test.factories.safety import open_report
from test.factories.voice import VoiceProfileFactory, VoiceRecordingFactory
from test.safety.support import upload_audio, upload_photo
from test.support import create_client

# A new reference to `User` needs an entry here, a row in `shared_photos`, and its erasure in
# `doran.safety.services.deletion`.
REFERENCES_ENDED_AT_DELETION = {
    *("Session.user", "Block.blocker", "Block.blocked", "Notice.recipient", "Notice.actor"),
    *("VoiceProfile.user", "VoiceRecording.user", "LocationUse.user"),
    *("ChannelMember.user", "ChannelMember.partner", "Message.sender"),
    *("Recommendation.user", "Recommendation.candidate", "Like.sender", "Like.recipient"),
    *("LikeUsage.user", "Match.user_a", "Match.user_b"),
    *("Club.host", "ClubMember.user", "ClubRemoval.user"),
    *("Meetup.creator", "Attendance.user", "SeatRequest.user"),
    *("Post.author", "PostHeart.user", "Comment.author", "AlbumPhoto.uploader"),
}
REFERENCES_ENDED_AT_PURGE = {
    *("Consent.user", "Media.owner", "AccountDeletion.user", "AuditRecord.member"),
    *("Report.reporter", "Report.target_user", "Evidence.author"),
}
# Marks private text. Text that the privacy notice lists as staying is marked as `SHARED`.
PRIVATE, SHARED = "비공개표식", "공개된흔적"


def list_user_references():
    return {
        f"{model.__name__}.{field.name}": field
        for model in apps.get_models(include_auto_created=True)
        for field in model._meta.fields
        if field.related_model is User
    }


def list_filled_references(user_id):
    return {
        name
        for name, field in list_user_references().items()
        if field.model._base_manager.filter(**{field.name: user_id}).exists()
    }


def list_models_containing(*values):
    return {
        model.__name__
        for model in apps.get_models(include_auto_created=True)
        for row in model._base_manager.values_list()
        if any(str(value) in str(row) for value in values)
    }


def list_stored_media_ids(media_directory):
    return {path.name[:36] for path in media_directory.rglob("*") if path.is_file()}


def run_purge(commit, *, day_count):
    with time_machine.travel(timezone.now() + timedelta(days=day_count)), commit():
        purge_expired_data()


def fill_profile(user):
    user.photo = upload_photo(user)
    user.save()
    upload_photo(user)
    VoiceProfileFactory(
        user=user, audio=upload_audio(user), transcript=PRIVATE, self_keywords=[f"free:{PRIVATE}"]
    )
    VoiceRecordingFactory(user=user, audio=upload_audio(user), transcript=PRIVATE)
    start_location_use(user=user)
    register_device(session=Session.objects.create(user=user), token=PRIVATE, platform="ios")


def fill_connections(user):
    for partner_id in ("0" * 32, "f" * 32):
        partner = User.objects.get(id=create_member(id=partner_id).id)
        channel = create_match(user, partner).channel
        MessageFactory(channel=channel, sender=user, body=SHARED)
        MessageFactory(channel=channel, sender=user, kind="photo", media=upload_photo(user))
        MessageFactory(channel=channel, sender=user, kind="voice", media=upload_audio(user))
    create_like(sender=user, recipient_id=create_member().id)
    create_like(sender=create_member(), recipient_id=user.id)
    RecommendationFactory(user=user)
    RecommendationFactory(candidate=user)
    BlockFactory(blocker=user)
    BlockFactory(blocked=user)


def fill_clubs(user):
    """Returns the photos that `user` shared with a club."""
    club = ClubFactory(host=user, description=SHARED)
    other = ClubMemberFactory(club=club).user
    post_photo = PostPhotoFactory(post__club=club, post__body=SHARED, media=upload_photo(user))
    album_photo = AlbumPhotoFactory(club=club, caption=SHARED, media=upload_photo(user))
    CommentFactory(post=post_photo.post, body=SHARED)
    PostHeartFactory(post=post_photo.post, user=user)
    BoardVisit.objects.create(membership=club.memberships.get(user=user), seen_until=timezone.now())
    AttendanceFactory(meetup__club=club, meetup__title=SHARED, user=user)
    SeatRequest.objects.create(meetup=MeetupFactory(club=club), user=user)
    ClubRemoval.objects.create(club=ClubFactory(), user=user)
    open_report(post_photo.post, reporter=other)
    return [post_photo.media, album_photo.media]


@pytest.fixture
def departing_member(db):
    return UserFactory(nickname=PRIVATE, kakao_id="771234567890123", lat=37.123456789)


@pytest.fixture
def shared_photos(departing_member, moderator):
    """Gives `departing_member` a row behind every reference to `User`."""
    fill_profile(departing_member)
    fill_connections(departing_member)
    open_report(UserFactory(), reporter=departing_member, note=SHARED)
    AuditRecord.objects.create(
        moderator=moderator, action="dismiss", member=departing_member, note=PRIVATE
    )
    return fill_clubs(departing_member)


def test_every_reference_to_a_user_has_a_deletion_rule():
    assert list_user_references().keys() == REFERENCES_ENDED_AT_DELETION | REFERENCES_ENDED_AT_PURGE


def test_the_test_account_fills_every_reference(departing_member, shared_photos):
    unfilled_references = list_user_references().keys() - list_filled_references(
        departing_member.id
    )

    assert unfilled_references == {"AccountDeletion.user"}


def test_deletion_erases_all_but_the_records_of_moderation(
    departing_member, shared_photos, commit, media_directory
):
    with commit():
        delete_account(user=departing_member)

    assert list_filled_references(departing_member.id) == REFERENCES_ENDED_AT_PURGE
    assert list_models_containing(PRIVATE, departing_member.kakao_id, departing_member.lat) == {
        "AuditRecord"
    }
    assert list_stored_media_ids(media_directory) == {str(photo.id) for photo in shared_photos}


def test_the_purge_leaves_only_what_the_privacy_notice_lists(
    departing_member, shared_photos, commit, media_directory
):
    # Without the commit, neither the unlink nor the deletion of files runs before the purge.
    delete_account(user=departing_member)

    run_purge(commit, day_count=29)

    identifiers = (
        departing_member.id,
        departing_member.kakao_id,
        hash_kakao_id(departing_member.kakao_id),
    )
    assert list_models_containing(PRIVATE, departing_member.lat, *identifiers) == set()
    assert list_models_containing(SHARED) == {
        *("Post", "Comment", "AlbumPhoto", "Message", "Club", "Meetup"),
        *("Report", "Evidence"),
    }
    assert list_stored_media_ids(media_directory) == {str(photo.id) for photo in shared_photos}


def test_a_suspension_outlives_the_purge_as_a_hash(db, commit):
    user = UserFactory(status=UserStatus.SUSPENDED, kakao_id="771234567890123")
    delete_account(user=user)

    run_purge(commit, day_count=29)

    assert list_models_containing(user.id, user.kakao_id) == set()
    assert SuspendedIdentity.objects.get().kakao_id_hash == hash_kakao_id(user.kakao_id)


def test_the_evidence_of_an_open_report_outlives_the_purge(author, commit):
    open_report(author)
    delete_account(user=author)

    run_purge(commit, day_count=29)

    assert Evidence.objects.get(author=None).title == author.nickname


def test_the_purge_spares_recent_deletions_and_live_members(member, author, commit):
    delete_account(user=author)

    run_purge(commit, day_count=27)

    assert User.objects.count() == 2


def test_a_chat_is_deleted_once_both_members_are_gone_from_it(member, author, commit):
    channel = create_match(member, author).channel
    MessageFactory(channel=channel, sender=author)
    delete_account(user=author)
    create_client(member).delete(f"/chats/{channel.id}")

    run_purge(commit, day_count=0)

    assert not Channel.objects.exists()
