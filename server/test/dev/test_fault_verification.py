"""The fault benchmark's checks report the defects that they exist to find."""

from uuid import uuid4

from benchmarks.load.protocol import Row
from benchmarks.load.verification import count_wrong_counters, list_lost_writes
from test.factories.chat import ChannelFactory
from test.factories.uploads import PhotoFactory


def test_a_stored_row_is_not_lost(member):
    assert list_lost_writes({Row("accounts.User", (("id", member.id),)): True}) == []


def test_a_missing_row_is_lost(db):
    row = Row("boards.Post", (("id", uuid4()),))

    assert list_lost_writes({row: True}) == [row]


def test_a_deletion_is_lost_while_its_row_exists(member):
    row = Row("accounts.User", (("id", member.id),))

    assert list_lost_writes({row: False}) == [row]


def test_an_upload_without_its_files_is_lost(db):
    row = Row("uploads.Media", (("id", PhotoFactory().id),))

    assert list_lost_writes({row: True}) == [row]


def test_a_count_above_its_rows_is_wrong(member):
    channel = ChannelFactory(members=[member])
    channel.last_sequence = 1
    channel.save()

    assert count_wrong_counters() == 1
