from importlib import import_module
from typing import Any

from django.core.management.base import BaseCommand
from django.db import transaction

from dev.seed import SEED_MODULE_NAMES
from doran.accounts.models import User


class Command(BaseCommand):
    help = "Fills an empty development database with demo data."

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        if User.objects.exists():
            self.stdout.write("The database has members already; it was not seeded.")
            return
        for module_name in SEED_MODULE_NAMES:
            self.stdout.write(f"Seeding {module_name}")
            import_module(f"dev.seed.{module_name}").seed()
