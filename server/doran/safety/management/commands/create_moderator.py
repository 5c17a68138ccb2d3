from getpass import getpass
from io import StringIO
from typing import Any

import segno
from django.core.exceptions import ValidationError
from django.core.management.base import BaseCommand, CommandError, CommandParser

from doran.accounts.models import Moderator
from doran.safety.services.moderators import enroll_moderator


class Command(BaseCommand):
    help = "Creates a console login. Asks for its password and prints its authenticator's QR code."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("username")
        parser.add_argument("email", help="Receives the mails about auto-hidden members.")
        parser.add_argument(
            "--replace",
            action="store_true",
            help="Replace the email, password and authenticator of an existing moderator.",
        )

    def handle(self, *args: Any, username: str, email: str, replace: bool, **options: Any) -> None:
        moderator = Moderator.objects.filter(username=username).first()
        if moderator and not replace:
            raise CommandError(f"Moderator {username!r} exists; --replace resets the login.")
        moderator = moderator or Moderator(username=username)
        moderator.email = email
        password = getpass("Password: ")
        if password != getpass("Password (again): "):
            raise CommandError("The two passwords differ.")
        try:
            device = enroll_moderator(moderator=moderator, password=password)
        except ValidationError as error:
            raise CommandError(" ".join(error.messages)) from error
        qr_code = StringIO()
        segno.make(device.config_url).terminal(out=qr_code, compact=True)
        self.stdout.write("Scan this with an authenticator app. It is not shown again.")
        self.stdout.write(qr_code.getvalue() + device.config_url)
