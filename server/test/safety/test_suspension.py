import pytest

from doran.accounts.models import UserStatus
from doran.accounts.sessions import AccountSuspendedError
from doran.safety.services.deletion import delete_account
from test.factories.accounts import UserFactory
from test.factories.safety import open_report
from test.safety.support import (
    create_target,
    list_audit_actions,
    reload_row,
    sign_in_again,
    submit_action,
    suspend_member,
)
from test.support import create_client, get_error


def test_suspension_ends_sessions_with_the_reason_in_the_members_language(console, author):
    author_client = create_client(author)

    suspend_member(console, author, explanation="송금을 요구했어요.")

    response = author_client.get("/me")
    assert get_error(response) == (403, "account_suspended")
    assert response.json()["details"] == {"reason": "돈이나 투자 요구\n송금을 요구했어요."}


def test_suspension_requires_a_reason(console, author):
    response = submit_action(console, f"members/{author.id}/suspend")

    assert response.context["form"].errors.keys() == {"reason"}
    assert reload_row(author).status == UserStatus.ACTIVE


@pytest.mark.parametrize(
    ("should_remove", "actions"), [(True, ["remove_content", "suspend"]), (False, ["suspend"])]
)
def test_suspension_removes_content_when_asked(console, member, club, should_remove, actions):
    post = create_target("post", club)
    report = open_report(post, reporter=member)

    suspend_member(console, club.host, should_remove_content=should_remove)

    assert (reload_row(post).is_deleted, reload_row(report).state) == (should_remove, "actioned")
    assert list_audit_actions() == actions


def test_reinstating_restores_the_profile(console, client, author):
    for _ in range(3):
        open_report(author)
    suspend_member(console, author, should_remove_content=True)

    submit_action(console, f"members/{author.id}/reinstate")

    (card,) = client.get("/recommendations").json()["results"]
    assert card["profile"]["member"]["id"] == str(author.id)
    assert list_audit_actions() == ["suspend", "reinstate"]


def test_reinstating_does_not_skip_onboarding(console):
    user = UserFactory(is_new=True)
    suspend_member(console, user)

    submit_action(console, f"members/{user.id}/reinstate")

    assert reload_row(user).status == UserStatus.ONBOARDING


def test_a_member_who_left_before_the_review_can_be_suspended(console, author):
    delete_account(user=author)

    suspend_member(console, author)

    with pytest.raises(AccountSuspendedError):
        sign_in_again(author)


def test_suspension_follows_a_member_who_left_and_joined_again(console, author):
    delete_account(user=author)
    new_account = sign_in_again(author)

    suspend_member(console, author)

    assert reload_row(new_account).status == UserStatus.SUSPENDED


def test_a_member_who_left_while_suspended_can_be_reinstated(console, author):
    suspend_member(console, author)
    delete_account(user=author)

    submit_action(console, f"members/{author.id}/reinstate")

    assert sign_in_again(author).status == UserStatus.ONBOARDING
