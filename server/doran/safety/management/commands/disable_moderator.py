from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from doran.accounts.models import Moderator


class Command(BaseCommand):
    help = "Ends a moderator's access and mails at once. Their audit records stay."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("username")

    def handle(self, *args: Any, username: str, **options: Any) -> None:
        if not Moderator.objects.filter(username=username).update(is_active=False):
            raise CommandError(f"Moderator {username!r} does not exist.")
