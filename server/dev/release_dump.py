"""`python -m dev.release_dump PATH` writes a dump of a newly migrated and seeded database."""

import os
import subprocess
import sys

import django
from django.conf import settings
from django.core.management import call_command

from dev.backing_services import build_conninfo
from dev.sandbox.database import use_temporary_database


def write_release_dump(output_path: str) -> None:
    os.environ["DJANGO_SETTINGS_MODULE"] = "dev.sandbox.settings"
    django.setup()
    with use_temporary_database():
        call_command("seed")
        conninfo = build_conninfo(str(settings.DATABASES["default"]["NAME"]))
        options = ["--format=custom", "--no-owner", "--no-privileges", f"--file={output_path}"]
        subprocess.run(["pg_dump", *options, conninfo], check=True)


if __name__ == "__main__":
    write_release_dump(sys.argv[1])
