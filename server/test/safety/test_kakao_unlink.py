import pytest

from doran.accounts.models import UserStatus
from doran.safety.models import AccountDeletion
from doran.safety.tasks import retry_kakao_unlinks
from test.safety.support import reload_row, sign_in_again
from test.support import create_client

ADMIN_AUTHORIZATION = {"Authorization": "KakaoAK dev-admin-key"}
FORM_CONTENT_TYPE = "application/x-www-form-urlencoded"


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
