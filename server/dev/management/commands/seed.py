from typing import Any

from django.core.management.base import BaseCommand
from django.db import transaction

from dev.seed.albums import seed_albums
from dev.seed.boards import seed_boards
from dev.seed.chats import seed_chats
from dev.seed.clubs import seed_clubs
from dev.seed.likes import seed_likes
from dev.seed.meetups import seed_meetups
from dev.seed.members import seed_members
from dev.seed.safety import seed_safety
from doran.accounts.models import User

# Each step uses the rows of the earlier ones.
SEED_STEPS = (
    seed_members,
    seed_likes,
    seed_clubs,
    seed_meetups,
    seed_albums,
    seed_boards,
    seed_chats,
    seed_safety,
)


class Command(BaseCommand):
    help = "Fills an empty development database with demo data."

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        if User.objects.exists():
            self.stdout.write("The database has members already; it was not seeded.")
            return
        for run_step in SEED_STEPS:
            self.stdout.write(f"Running {run_step.__name__}")
            run_step()
