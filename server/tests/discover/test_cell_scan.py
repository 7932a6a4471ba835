"""The cell scan's own results. In other tests a short page comes from the filters' indexes."""

import pytest

from clasp.reports.models import TargetType
from clasp.users.models import UserStatus
from tests.support.discover import build_home, list_names
from tests.support.members import insert_block, insert_friendship, insert_three_reports

FIELD_FILTERS = [
    ("kinks", {"kinkIds": "leather"}),
    ("age", {"minAge": 18}),
    ("lastActive", {"isRecentlyActive": True}),
    ("distance", {}),
    ("distance", {"query": "target"}),
]


@pytest.fixture
def viewer(create_member, monkeypatch):
    """A home beyond the radius completes the scan, so the second statement must not be needed."""
    create_member(**build_home(-33.9, 151.2))
    monkeypatch.delattr("clasp.discover.statements.select_by_filters")
    return create_member("Viewer", is_member=True)


def list_nearby_names(viewer, **filters):
    return list_names(viewer, radiusKm=100, **filters)


@pytest.mark.parametrize(("field", "filters"), FIELD_FILTERS)
def test_friends_only_field_matches_only_for_a_friend(viewer, create_member, field, filters):
    columns = {"kink_ids": ["leather"], "visibility": {field: "friends"}}
    create_member("Target stranger", **columns)
    insert_friendship(viewer, create_member("Target friend", **columns))

    assert list_nearby_names(viewer, **filters) == ["Target friend"]


def test_blocked_members_are_absent(viewer, alice, bob):
    insert_block(viewer, alice)
    insert_block(bob, viewer)

    assert list_nearby_names(viewer) == []


def test_suspended_member_is_absent(viewer, create_member):
    create_member(status=UserStatus.SUSPENDED)

    assert list_nearby_names(viewer) == []


def test_member_with_three_open_reports_is_absent(viewer, bob, create_member):
    insert_three_reports(create_member, TargetType.USER, bob.uuid)

    assert "Bob" not in list_nearby_names(viewer)
