from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from doran.accounts.models import AgeRejection, SuspendedIdentity, User
from doran.accounts.services import hash_kakao_id
from test.accounts.login_flow import sign_in, sign_up
from test.factories.accounts import UserFactory
from test.support import create_client, get_error


@pytest.fixture
def signup_token(kakao):
    kakao.set_birth_year(None)
    return sign_in().json()["signupToken"]


def fetch_me(tokens):
    headers = {"Authorization": f"Bearer {tokens['accessToken']}"}
    return create_client().get("/me", headers=headers).json()


def test_new_member_starts_onboarding(kakao):
    assert fetch_me(sign_in().json()["tokens"])["status"] == "onboarding"


def test_returning_member_gets_their_account_without_a_birth_year(kakao):
    member = UserFactory(kakao_id="4242")
    kakao.set_birth_year(None)

    assert fetch_me(sign_in().json()["tokens"])["id"] == str(member.id)


def test_birth_year_from_kakao_replaces_the_typed_one(kakao):
    UserFactory(kakao_id="4242", birth_year=1950)

    assert fetch_me(sign_in().json()["tokens"])["birthYear"] == 1968


def test_under_age_sign_in_is_refused(kakao):
    kakao.set_birth_year(1990)

    assert get_error(sign_in()) == (403, "under_age")


def test_under_age_refusal_names_the_kakao_id_for_an_appeal(kakao):
    kakao.set_birth_year(1990)

    assert sign_in().json()["details"] == {"kakaoId": "4242"}


def test_under_age_sign_in_stores_only_the_kakao_id_and_a_flag(kakao):
    kakao.set_birth_year(1990)

    sign_in()

    assert list(AgeRejection.objects.values()) == [{"kakao_id": "4242", "is_rejected": True}]
    assert not User.objects.exists()


@pytest.mark.parametrize(("utc_hour", "expected_status"), [(14, 403), (15, 200)])
def test_age_changes_at_new_year_in_seoul(kakao, utc_hour, expected_status):
    kakao.set_birth_year(1977)

    with time_machine.travel(datetime(2026, 12, 31, utc_hour, tzinfo=UTC)):
        assert sign_in().status_code == expected_status


def test_missing_birth_year_stores_nothing(signup_token):
    assert signup_token
    assert not User.objects.exists()


def test_typed_birth_year_creates_the_account(signup_token):
    assert fetch_me(sign_up(signup_token, 1960).json())["birthYear"] == 1960


def test_retried_sign_up_creates_one_account(signup_token):
    sign_up(signup_token, 1960)
    sign_up(signup_token, 1960)

    assert User.objects.count() == 1


def test_rejected_id_cannot_retry_with_another_typed_year(signup_token):
    sign_up(signup_token, 1990)

    assert get_error(sign_up(signup_token, 1960)) == (403, "under_age")


@pytest.mark.parametrize("birth_year", [68, 2968])
def test_impossible_year_is_invalid_input_and_not_a_rejection(signup_token, birth_year):
    assert get_error(sign_up(signup_token, birth_year)) == (400, "invalid_input")
    assert not AgeRejection.objects.exists()


def test_rejected_id_is_admitted_when_the_year_from_kakao_passes(kakao):
    AgeRejection.objects.create(kakao_id="4242")

    assert sign_in().status_code == 200


def test_signup_token_expires(signup_token):
    with time_machine.travel(datetime.now(UTC) + timedelta(hours=1)):
        assert get_error(sign_up(signup_token, 1960)) == (400, "signup_expired")


def test_deleted_suspended_account_cannot_join_again(kakao):
    SuspendedIdentity.objects.create(kakao_id_hash=hash_kakao_id("4242"), suspension_reason="scam")

    assert get_error(sign_in()) == (403, "account_suspended")


def test_sign_in_is_rate_limited(kakao, settings):
    settings.RATE_LIMITS = {**settings.RATE_LIMITS, "sign_in": "1/minute"}
    sign_in()

    assert get_error(sign_in()) == (429, "rate_limited")
