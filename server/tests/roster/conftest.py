import pytest

from tests.support.roster import RosterClient


@pytest.fixture
def roster(manager, school):
    return RosterClient(manager, school)
