import pytest

from doran.accounts.kakao import KakaoIdentity
from doran.accounts.models import AgeRejection, UserStatus
from doran.accounts.services import UnderAgeError, sign_in
from doran.accounts.sessions import AccountSuspendedError
from doran.safety.tasks import purge_expired_data
from doran.uploads.serializers import AudioSerializer
from test.factories.accounts import UserFactory
from test.factories.boards import CommentFactory
from test.factories.matching import create_match
from test.factories.meetups import AttendanceFactory
from test.factories.voice import VoiceProfileFactory
from test.safety.support import reload_row, sign_in_again, upload_audio, upload_photo
from test.support import create_client, get_error, run_concurrently


def test_deletion_revokes_every_session(client, member):
    other_device = create_client(member)

    assert client.delete("/me").status_code == 204
    assert get_error(other_device.get("/me")) == (401, "unauthorized")


def test_signing_in_again_starts_a_new_account(client, member):
    client.delete("/me")

    new_account = sign_in_again(member)

    assert new_account.id != member.id
    assert new_account.status == UserStatus.ONBOARDING


def test_posts_and_comments_stay_without_an_author(client, club, author):
    post = CommentFactory(post__club=club).post

    create_client(author).delete("/me")

    (listed_post,) = client.get(f"/clubs/{club.id}/posts").json()["results"]
    (comment,) = client.get(f"/posts/{post.id}/comments").json()["results"]
    assert (listed_post["author"], comment["author"]) == (None, None)


def test_the_photo_url_stops_working(client, member, commit):
    url = client.patch("/me", {"photoId": upload_photo(member).id}).json()["photo"]["url"]
    assert client.get(url).status_code == 200

    with commit():
        client.delete("/me")

    assert client.get(url).status_code == 404


def test_the_voice_url_stops_working(client, member, commit):
    profile = VoiceProfileFactory(user=member, audio=upload_audio(member))
    url = AudioSerializer(profile.audio).data["url"]
    assert create_client().get(url).status_code == 200

    with commit():
        client.delete("/me")

    assert create_client().get(url).status_code == 404


def test_the_partner_keeps_an_ended_chat_without_the_member(client, member, author):
    create_match(member, author)

    create_client(author).delete("/me")

    (chat,) = client.get("/chats").json()["results"]
    assert (chat["isClosed"], chat["partner"], chat["sharedKeywords"]) == (True, None, [])


def test_the_partner_loses_the_match(client, member, author):
    create_match(member, author)

    create_client(author).delete("/me")

    assert client.get("/matches").json()["results"] == []


def test_the_club_passes_on(member, author, club):
    create_client(author).delete("/me")

    assert reload_row(club).host == member


def test_the_meetup_seat_frees_up(author, club):
    meetup = AttendanceFactory(meetup__club=club, user=author).meetup

    create_client(author).delete("/me")

    assert reload_row(meetup).attendee_count == 0


def test_a_member_can_leave_during_onboarding(db):
    assert create_client(UserFactory(is_new=True)).delete("/me").status_code == 204


def test_deleting_a_suspended_account_keeps_the_suspension(db):
    user = UserFactory(status=UserStatus.SUSPENDED, suspension_reason="광고")

    assert create_client(user).delete("/me").status_code == 204
    with pytest.raises(AccountSuspendedError) as error:
        sign_in_again(user)
    assert error.value.details == {"reason": "광고"}


def test_two_partners_can_leave_at_the_same_instant(transactional_db, member, author, club):
    create_match(member, author)
    clients = [create_client(member), create_client(author)]

    responses = run_concurrently([lambda client=client: client.delete("/me") for client in clients])

    assert [response.status_code for response in responses] == [204, 204]


def test_an_under_age_year_from_kakao_deletes_the_account(member, commit):
    with commit(), pytest.raises(UnderAgeError):
        sign_in(identity=KakaoIdentity(kakao_id=member.kakao_id, birth_year=1990))

    assert reload_row(member).status == UserStatus.DELETED
    assert AgeRejection.objects.get().kakao_id == member.kakao_id


def test_the_periodic_task_deletes_an_under_age_account_whose_task_was_lost(member):
    AgeRejection.objects.create(kakao_id=member.kakao_id)

    purge_expired_data()

    assert reload_row(member).status == UserStatus.DELETED
