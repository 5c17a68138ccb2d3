import pytest
from django.db import transaction

from test.contract.world import create_world


@pytest.fixture(scope="module")
def shared_world(django_db_setup, django_db_blocker):
    """Builds the world once, in a transaction that is open while the module's tests run."""
    atomic = transaction.atomic()
    with django_db_blocker.unblock():
        atomic.__enter__()
    try:
        with django_db_blocker.unblock():
            world = create_world()
        yield world
    finally:
        with django_db_blocker.unblock():
            transaction.set_rollback(True)
            atomic.__exit__(None, None, None)


@pytest.fixture
def world(shared_world, db, monkeypatch):
    """The shared world. `db` rolls each test back to a savepoint."""
    monkeypatch.setattr("doran.safety.kakao.request_unlink", lambda kakao_id: None)
    return shared_world
