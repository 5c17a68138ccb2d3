from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from doran.accounts.models import Session, User, UserStatus
from doran.accounts.sessions import start_session
from doran.accounts.tasks import delete_expired_sessions
from test.support import create_client, get_error


@pytest.fixture
def tokens(member):
    return start_session(user=member)


def refresh_tokens(refresh_token):
    return create_client().post("/auth/refresh", {"refreshToken": refresh_token})


def fetch_me(access_token):
    return create_client().get("/me", headers={"Authorization": f"Bearer {access_token}"})


def travel_days(day_count):
    return time_machine.travel(timezone.now() + timedelta(days=day_count))


def test_request_without_a_token_is_unauthorized(db):
    assert get_error(create_client().get("/me")) == (401, "unauthorized")


def test_access_token_expires(tokens):
    with travel_days(1):
        assert get_error(fetch_me(tokens.access_token)) == (401, "unauthorized")


def test_refresh_token_is_not_an_access_token(tokens):
    assert get_error(fetch_me(tokens.refresh_token)) == (401, "unauthorized")


def test_refresh_works_after_months(tokens):
    with travel_days(150):
        access_token = refresh_tokens(tokens.refresh_token).json()["accessToken"]

        assert fetch_me(access_token).status_code == 200


def test_refresh_token_survives_a_lost_response(tokens):
    refresh_tokens(tokens.refresh_token)

    assert refresh_tokens(tokens.refresh_token).status_code == 200


def test_sign_out_revokes_both_tokens(tokens):
    headers = {"Authorization": f"Bearer {tokens.access_token}"}

    create_client().post("/auth/sign-out", headers=headers)

    assert fetch_me(tokens.access_token).status_code == 401
    assert refresh_tokens(tokens.refresh_token).status_code == 401


def test_sign_out_leaves_other_devices_signed_in(tokens, client):
    client.post("/auth/sign-out")

    assert fetch_me(tokens.access_token).status_code == 200


def test_refresh_for_a_purged_member_is_unauthorized(tokens, member):
    member.delete()

    assert get_error(refresh_tokens(tokens.refresh_token)) == (401, "unauthorized")


def test_session_ended_by_suspension_names_the_reason(tokens):
    User.objects.update(status=UserStatus.SUSPENDED, suspension_reason="scam")
    Session.objects.all().delete()

    assert fetch_me(tokens.access_token).json()["details"] == {"reason": "scam"}


def test_the_periodic_task_deletes_only_sessions_that_were_not_refreshed(member, tokens):
    start_session(user=member)
    with travel_days(100):
        refresh_tokens(tokens.refresh_token)

    with travel_days(200):
        delete_expired_sessions()

    assert Session.objects.count() == 1
