"""Selectors load only the listed fields. Reading another one would cost a query for each row."""

import pytest
from django.db.models import Model

from test.contract.access_table import ROWS
from test.contract.operations import send_request
from test.contract.policies import OK
from test.contract.world import Caller


@pytest.mark.parametrize(
    ("row", "caller"),
    [
        (row, caller)
        for row in ROWS
        for caller in (Caller.MEMBER, Caller.HOST)
        if row.method == "get" and row.policy[caller] == OK
    ],
    ids=str,
)
def test_no_read_loads_a_deferred_field(world, row, caller, monkeypatch):
    deferred_loads = []
    refresh_from_db = Model.refresh_from_db

    def record_load(instance, **options):
        deferred_loads.append((type(instance).__name__, options["fields"]))
        refresh_from_db(instance, **options)

    monkeypatch.setattr(Model, "refresh_from_db", record_load)

    send_request(row, world, caller)

    assert deferred_loads == []
