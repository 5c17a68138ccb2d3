from typing import Any

from django.core.management.base import BaseCommand

from dev.moderator import compute_current_code, get_or_create_moderator


class Command(BaseCommand):
    help = "Prints the development moderator's current authenticator code."

    def handle(self, *args: Any, **options: Any) -> None:
        self.stdout.write(compute_current_code(get_or_create_moderator()))
