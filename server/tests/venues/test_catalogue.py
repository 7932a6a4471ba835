import pytest

from clasp.reports.models import TargetType
from clasp.venues.models import VenueKind, VenueState
from tests.support.discover import HAMBURG, POTSDAM, list_all_ids, list_items
from tests.support.members import insert_three_reports
from tests.support.venues import insert_venue


def test_venues_are_paged_by_distance(alice, runtime):
    far_id = insert_venue(runtime, **HAMBURG)
    near_ids = sorted(insert_venue(runtime, **POTSDAM) for _ in range(3))

    assert list_all_ids(alice, "/venues", limit=2) == [*near_ids, far_id]


def test_distance_is_measured_from_the_given_origin(alice, runtime):
    insert_venue(runtime, **HAMBURG)

    assert [venue["distanceKm"] for venue in list_items(alice, "/venues", **HAMBURG)] == [0]


@pytest.mark.parametrize("filters", [{"kind": "bar"}, {"query": "cafe"}, {"radiusKm": 25}])
def test_catalogue_is_filtered(alice, runtime, filters):
    bar_id = insert_venue(runtime, "Café Samt", kind=VenueKind.BAR)
    insert_venue(runtime, "Dock Neun", **HAMBURG)

    assert list_all_ids(alice, "/venues", **filters) == [bar_id]


def test_detail_has_exact_coordinates(alice, runtime):
    venue_id = insert_venue(runtime, lat=52.50691, lng=13.44702)

    venue = alice.get(f"/venues/{venue_id}").json()

    assert (venue["lat"], venue["lng"]) == (52.50691, 13.44702)


@pytest.mark.parametrize("state", [VenueState.SUGGESTED, VenueState.REMOVED])
def test_unlisted_venue_is_absent(alice, runtime, state):
    venue_id = insert_venue(runtime, state=state)

    assert list_items(alice, "/venues") == []
    assert alice.get(f"/venues/{venue_id}").status_code == 404


def test_venue_with_three_open_reports_is_absent(alice, runtime, create_member):
    venue_id = insert_venue(runtime)
    insert_three_reports(create_member, TargetType.VENUE, venue_id)

    assert list_items(alice, "/venues") == []
