import pytest
from django.core.management import CommandError, call_command
from django.test import Client
from django_otp.plugins.otp_totp.models import TOTPDevice

from dev.moderator import LOGIN
from doran.accounts.models import Moderator
from test.safety.support import is_logged_in, log_in

NEW_PASSWORD = "a long new passphrase"


@pytest.fixture
def run_create_moderator(db, monkeypatch):
    def run_command(*arguments, password=NEW_PASSWORD):
        target = "doran.safety.management.commands.create_moderator.getpass"
        monkeypatch.setattr(target, lambda prompt: password)
        call_command("create_moderator", *arguments)

    return run_command


def test_the_command_prints_the_authenticator_url(run_create_moderator, capsys):
    run_create_moderator("mina", "mina@doran.example")

    assert TOTPDevice.objects.get().config_url in capsys.readouterr().out


def test_a_created_moderator_can_log_in(run_create_moderator):
    run_create_moderator("mina", "mina@doran.example")

    moderator = Moderator.objects.get()
    assert log_in(Client(), moderator, username="mina", password=NEW_PASSWORD).status_code == 302


@pytest.mark.parametrize(("email", "password"), [("a@doran.example", "short"), ("a", NEW_PASSWORD)])
def test_the_command_refuses_invalid_input(run_create_moderator, email, password):
    with pytest.raises(CommandError):
        run_create_moderator("mina", email, password=password)

    assert not Moderator.objects.exists()


def test_the_command_keeps_an_existing_login(run_create_moderator, moderator):
    with pytest.raises(CommandError, match="--replace"):
        run_create_moderator(moderator.username, moderator.email)


def test_replacing_a_login_ends_its_session(run_create_moderator, moderator, console):
    run_create_moderator(moderator.username, moderator.email, "--replace")

    assert not is_logged_in(console)


def test_a_moderator_can_change_their_password(moderator, console):
    fields = {"new_password1": NEW_PASSWORD, "new_password2": NEW_PASSWORD}

    response = console.post(
        "/console/password_change/", {"old_password": LOGIN["password"], **fields}, follow=True
    )

    assert "Your password was changed." in response.content.decode()
    assert Moderator.objects.get().check_password(NEW_PASSWORD)


def test_disabling_a_moderator_ends_their_session(moderator, console):
    call_command("disable_moderator", moderator.username)

    assert not is_logged_in(console)
