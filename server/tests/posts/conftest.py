import pytest

from tests.support.clubs import create_club
from tests.support.events import create_event


@pytest.fixture
def club_id(alice):
    return create_club(alice, name="Boot Club")


@pytest.fixture
def event_id(alice):
    return create_event(alice, title="Boot Night")


@pytest.fixture
def join_club(club_id):
    return lambda member: member.put(f"/clubs/{club_id}/membership").raise_for_status()
