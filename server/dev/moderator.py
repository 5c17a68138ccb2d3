"""The console login of development and of the end-to-end tests."""

import json
from pathlib import Path

from django_otp.oath import totp
from django_otp.plugins.otp_totp.models import TOTPDevice

from doran.accounts.models import Moderator
from doran.safety.services.moderators import enroll_moderator

LOGIN: dict[str, str] = json.loads(Path(__file__).with_suffix(".json").read_text())


def get_or_create_moderator() -> Moderator:
    moderator, is_new = Moderator.objects.get_or_create(
        username=LOGIN["username"], email=LOGIN["email"]
    )
    if is_new:
        enroll_moderator(moderator=moderator, password=LOGIN["password"])
    return moderator


def compute_current_code(moderator: Moderator) -> str:
    """Returns what an authenticator app would show now."""
    return f"{totp(TOTPDevice.objects.get(user=moderator).bin_key):06}"
