from django.contrib.auth.password_validation import validate_password
from django.db import transaction
from django_otp.plugins.otp_totp.models import TOTPDevice

from doran.accounts.models import Moderator


@transaction.atomic
def enroll_moderator(*, moderator: Moderator, password: str) -> TOTPDevice:
    """Saves `moderator` with a new password and authenticator, which ends their sessions."""
    validate_password(password, moderator)
    moderator.set_password(password)
    moderator.is_active = moderator.is_staff = True
    moderator.full_clean()
    moderator.save()
    TOTPDevice.objects.filter(user=moderator).delete()
    return TOTPDevice.objects.create(user=moderator, name="authenticator")
