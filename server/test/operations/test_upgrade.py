"""Restores the dump of each release, migrates it and reads every row through today's models."""

import json
import os
import secrets
import subprocess
import sys
from collections import Counter
from pathlib import Path

import pytest
from django.conf import settings

from dev.backing_services import build_conninfo, create_missing_database, drop_database

DUMP_PATHS = sorted((Path(__file__).parent / "dumps").glob("*.dump"))
SEEDED_MODELS = {
    *("accounts.user", "uploads.media", "voice.voiceprofile", "matching.like", "matching.match"),
    *("chat.message", "clubs.club", "clubs.clubmember", "meetups.attendance", "boards.post"),
    *("boards.comment", "albums.albumphoto", "safety.report"),
}


def run_command(*arguments, database_name):
    environment = os.environ | {"SANDBOX_NAME": database_name}
    command = [sys.executable, "manage.py", *arguments, "--settings=dev.sandbox.settings"]
    return subprocess.check_output(command, cwd=settings.BASE_DIR, env=environment)


@pytest.fixture(scope="module", params=DUMP_PATHS, ids=lambda path: path.stem)
def migrated_rows(request):
    name = f"doran_upgrade_{secrets.token_hex(4)}"
    create_missing_database(name)
    try:
        options = ["--no-owner", "--exit-on-error", f"--dbname={build_conninfo(name)}"]
        subprocess.run(["pg_restore", *options, request.param], check=True)
        run_command("migrate", database_name=name)
        yield json.loads(run_command("dumpdata", "--all", database_name=name))
    finally:
        drop_database(name)


def list_fields(rows, model):
    return [row["fields"] for row in rows if row["model"] == model]


def test_a_dump_is_kept():
    assert DUMP_PATHS


def test_every_area_keeps_its_rows(migrated_rows):
    assert SEEDED_MODELS - {row["model"] for row in migrated_rows} == set()


def test_a_member_keeps_their_identity(migrated_rows):
    users = list_fields(migrated_rows, "accounts.user")

    assert [user["nickname"] for user in users if user["kakao_id"] == "1001"] == ["은하수"]


def test_member_counts_equal_their_rows(migrated_rows):
    clubs = [row for row in migrated_rows if row["model"] == "clubs.club"]
    memberships = list_fields(migrated_rows, "clubs.clubmember")

    stored_counts = Counter({club["pk"]: club["fields"]["member_count"] for club in clubs})
    assert stored_counts == Counter(membership["club"] for membership in memberships)
