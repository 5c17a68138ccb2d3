import pytest

from test.factories.matching import create_member


@pytest.fixture
def member(db):
    """An active member with a voice profile."""
    return create_member(["hiking", "travel"], ["kind"])
