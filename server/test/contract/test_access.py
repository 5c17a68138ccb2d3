import pytest

from test.contract.access_table import ROWS
from test.contract.operations import ROUTES, get_outcome, send_request
from test.contract.world import Caller


def test_the_table_has_every_operation():
    assert {row.operation_id for row in ROWS} == set(ROUTES)


@pytest.mark.parametrize("caller", Caller)
@pytest.mark.parametrize("row", ROWS, ids=str)
def test_access(world, row, caller):
    assert get_outcome(send_request(row, world, caller)) == row.policy[caller]
