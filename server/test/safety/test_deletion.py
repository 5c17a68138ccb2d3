import pytest

from doran.accounts.kakao import KakaoIdentity
from doran.accounts.models import AgeRejection, UserStatus
from doran.accounts.services import UnderAgeError, sign_in
from doran.accounts.sessions import AccountSuspendedError
from doran.safety.models import AccountDeletion
from doran.safety.tasks import purge_expired_data, retry_kakao_unlinks
from test.factories.accounts import UserFactory
from test.factories.boards import CommentFactory
from test.factories.matching import create_match
from test.factories.meetups import AttendanceFactory
from test.safety.support import reload_row, sign_in_again, upload_photo
from test.support import create_client, get_error, run_concurrently

ADMIN_AUTHORIZATION = {"Authorization": "KakaoAK dev-admin-key"}
FORM_CONTENT_TYPE = "application/x-www-form-urlencoded"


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


def test_the_partner_keeps_an_ended_chat_without_the_member(client, member, author):
    create_match(member, author)

    create_client(author).delete("/me")

    (chat,) = client.get("/chats").json()["results"]
    assert client.get("/matches").json()["results"] == []
    assert (chat["isClosed"], chat["partner"], chat["sharedKeywords"]) == (True, None, [])


def test_the_club_passes_on_and_the_seat_frees_up(member, author, club):
    meetup = AttendanceFactory(meetup__club=club, user=author).meetup

    create_client(author).delete("/me")

    assert (reload_row(club).host, reload_row(meetup).attendee_count) == (member, 0)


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


def test_the_sweep_deletes_an_under_age_account_whose_task_was_lost(member):
    AgeRejection.objects.create(kakao_id=member.kakao_id)

    purge_expired_data()

    assert reload_row(member).status == UserStatus.DELETED


def test_deletion_unlinks_kakao_and_forgets_the_id(client, member, commit, kakao_unlink):
    with commit():
        client.delete("/me")

    assert kakao_unlink.requests == [
        {
            "authorization": "KakaoAK dev-admin-key",
            "target_id_type": "user_id",
            "target_id": member.kakao_id,
        }
    ]
    assert AccountDeletion.objects.get().linked_kakao_id == ""


@pytest.mark.parametrize(
    ("status", "body", "request_count"),
    [(200, {}, 1), (400, {"code": -101}, 1), (400, {"code": -1}, 2), (503, {}, 2)],
)
def test_only_a_failed_unlink_is_retried(client, commit, kakao_unlink, status, body, request_count):
    kakao_unlink.status, kakao_unlink.body = status, body
    with commit():
        client.delete("/me")

    retry_kakao_unlinks()

    assert len(kakao_unlink.requests) == request_count


def test_an_unlink_survives_a_lost_queue(client, kakao_unlink):
    client.delete("/me")
    assert kakao_unlink.requests == []

    retry_kakao_unlinks()

    assert len(kakao_unlink.requests) == 1


def test_a_late_unlink_spares_a_member_who_joined_again(client, member, kakao_unlink):
    client.delete("/me")
    sign_in_again(member)

    retry_kakao_unlinks()

    assert kakao_unlink.requests == []


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_the_webhook_deletes_without_calling_kakao(member, commit, kakao_unlink, method):
    parameters = f"app_id=1&user_id={member.kakao_id}&referrer_type=UNLINK_FROM_APPS"
    query, body = (parameters, "") if method == "GET" else ("", parameters)

    with commit():
        response = create_client().generic(
            method,
            f"/auth/kakao/unlink?{query}",
            body,
            FORM_CONTENT_TYPE,
            headers=ADMIN_AUTHORIZATION,
        )

    assert response.status_code == 200
    assert reload_row(member).status == UserStatus.DELETED
    assert kakao_unlink.requests == []


def test_the_webhook_accepts_an_unknown_id(db):
    response = create_client().get("/auth/kakao/unlink?user_id=1", headers=ADMIN_AUTHORIZATION)

    assert response.status_code == 200


@pytest.mark.parametrize("headers", [{}, {"Authorization": "KakaoAK other-key"}])
def test_the_webhook_requires_the_admin_key(member, headers):
    response = create_client().get(f"/auth/kakao/unlink?user_id={member.kakao_id}", headers=headers)

    assert response.status_code == 401
    assert reload_row(member).status == UserStatus.ACTIVE


@pytest.mark.parametrize(
    ("query", "accepted_language", "heading"),
    [
        ("", "ko-KR", "도란 탈퇴와 정보 삭제"),
        ("?language=en", "ko-KR", "Delete your Doran account"),
        ("?language=xx", "fr", "Delete your Doran account"),
    ],
)
def test_the_public_page_follows_the_language(query, accepted_language, heading):
    headers = {"Accept-Language": accepted_language}

    html = create_client().get(f"/account-deletion{query}", headers=headers).content.decode()

    assert f"<h1>{heading}</h1>" in html
    assert "mailto:help@doran.example" in html
