import math
from datetime import timedelta
from random import Random

import pytest

from clasp.clock import get_current_time
from clasp.discover.map_grid import MapCell, get_row_height
from clasp.events.models import Event, EventState, EventType
from clasp.reports.models import TargetType
from clasp.users.models import User
from clasp.venues.models import VenueState
from tests.support.discover import (
    BERLIN_BOUNDS,
    HAMBURG,
    build_home,
    list_all_ids,
    list_clusters,
    list_items,
)
from tests.support.members import (
    BERLIN_LAT,
    BERLIN_LNG,
    insert_block,
    insert_friendship,
    insert_rows,
    insert_three_reports,
)
from tests.support.venues import insert_venue

WORLD_BOUNDS = {"west": -180, "south": -90, "east": 180, "north": 90}


def count_people(viewer, **parameters):
    return sum(cluster["count"] for cluster in list_clusters(viewer, **parameters))


def build_tiny_bounds(lat, lng):
    return {"west": lng - 1e-4, "south": lat - 1e-4, "east": lng + 1e-4, "north": lat + 1e-4}


def insert_event(organiser, title, *, start_offset_days=1, **columns):
    start_at = get_current_time() + timedelta(days=start_offset_days)
    defaults = {"state": EventState.PUBLISHED, "lat": 52.51, "lng": 13.45}
    event = Event(
        organiser_id=organiser.uuid,
        type=EventType.PARTY,
        title=title,
        start_at=start_at,
        end_at=start_at + timedelta(hours=6),
        time_zone="Europe/Berlin",
        **defaults | columns,
    )
    insert_rows(organiser.runtime, event)


def list_event_titles(viewer):
    return [pin["title"] for pin in list_items(viewer, "/discover/event-pins", **BERLIN_BOUNDS)]


def test_cluster_counts_other_members_inside_the_bounds(alice, bob, carol, create_member):
    create_member(**build_home(**HAMBURG))

    assert [cluster["count"] for cluster in list_clusters(alice)] == [2]


def test_bounds_across_the_antimeridian_return_both_sides(alice, create_member):
    for lng in (179.9, -179.9, 0):
        create_member(**build_home(-16.8, lng))

    clusters = list_clusters(alice, west=179, south=-18, east=-179, north=-16)

    assert sorted(round(cluster["lng"]) for cluster in clusters) == [-180, 180]


def test_tiny_bounds_reveal_only_the_centre_of_a_5_km_cell(alice, bob):
    [cluster] = list_clusters(alice, **build_tiny_bounds(BERLIN_LAT, BERLIN_LNG))

    corner_bounds = build_tiny_bounds(cluster["lat"] + 0.02, cluster["lng"] + 0.035)
    opposite_bounds = build_tiny_bounds(cluster["lat"] - 0.02, cluster["lng"] - 0.035)

    assert list_clusters(alice, **corner_bounds) == [cluster]
    assert list_clusters(alice, **opposite_bounds) == [cluster]


@pytest.mark.parametrize("level", [6, 9, 12])
def test_coarser_level_does_not_split_a_5_km_cell(alice, create_member, level):
    """Neighbours on either side of a coarse column's edge are counted together."""
    row_index = math.floor((BERLIN_LAT + 90) / get_row_height(level))
    edge_lng = 2 * MapCell(level, row_index, 0).width - 180
    for lng in (edge_lng - 1e-6, edge_lng + 1e-6):
        create_member(home_lat=BERLIN_LAT, home_lng=lng)
    margin = 4 * get_row_height(level)
    bounds = build_tiny_bounds(BERLIN_LAT, edge_lng) | {
        "south": BERLIN_LAT - margin,
        "north": BERLIN_LAT + margin,
    }

    assert [cluster["count"] for cluster in list_clusters(alice, **bounds)] == [2]


@pytest.mark.parametrize("home", [(52.52, 13.4), (-33.9, 151.2), (0.01, -0.01), (89.99, 40)])
def test_stored_map_position_is_the_centre_of_the_finest_cell(alice, create_member, runtime, home):
    member = create_member(**build_home(*home))
    with runtime.open_transaction() as session:
        user = session.get_one(User, member.uuid)
        stored_position = (user.map_lat, user.map_lng)
        bounds = build_tiny_bounds(user.home_lat, user.home_lng)

    [cluster] = list_clusters(alice, **bounds)

    assert (cluster["lat"], cluster["lng"]) == pytest.approx(stored_position)


def test_friend_is_counted_once(alice, bob):
    insert_friendship(alice, bob)

    assert count_people(alice) == 1


def test_blocked_members_are_not_counted(alice, bob, carol):
    insert_block(alice, bob)
    insert_block(carol, alice)

    assert list_clusters(alice) == []


def test_member_with_three_open_reports_is_not_counted(alice, create_member):
    reported = create_member(**build_home(**HAMBURG))
    insert_three_reports(create_member, TargetType.USER, reported.uuid)

    assert list_clusters(alice, **build_tiny_bounds(**HAMBURG)) == []


@pytest.mark.parametrize("bounds", [BERLIN_BOUNDS, WORLD_BOUNDS])
def test_each_cluster_lists_as_many_members_as_it_counts(alice, create_member, bounds):
    random = Random(1)
    for _ in range(30):
        create_member(**build_home(random.gauss(52.52, 0.1), random.gauss(13.4, 0.2)))

    clusters = list_clusters(alice, **bounds)

    assert clusters
    for cluster in clusters:
        member_ids = list_all_ids(alice, f"/discover/clusters/{cluster['id']}/users")
        assert len(member_ids) == cluster["count"]


def test_cluster_finer_than_5_km_is_refused(alice):
    assert alice.get("/discover/clusters/14-0-0/users").status_code == 422


def test_event_pins_are_upcoming_published_events_in_the_bounds(alice):
    insert_event(alice, "Upcoming")
    insert_event(alice, "Past", start_offset_days=-1)
    insert_event(alice, "Draft", state=EventState.DRAFT)
    insert_event(alice, "Elsewhere", **HAMBURG)

    assert list_event_titles(alice) == ["Upcoming"]


def test_running_event_has_a_pin(alice):
    insert_event(alice, "Running", start_offset_days=-0.1)

    assert list_event_titles(alice) == ["Running"]


def test_event_of_a_blocked_organiser_has_no_pin(alice, bob):
    insert_event(bob, "Party")
    insert_block(alice, bob)

    assert list_event_titles(alice) == []


def test_venue_pins_are_listed_venues_in_the_bounds(alice, runtime):
    listed_id = insert_venue(runtime)
    insert_venue(runtime, state=VenueState.SUGGESTED)
    insert_venue(runtime, **HAMBURG)

    assert list_all_ids(alice, "/discover/venue-pins", **BERLIN_BOUNDS) == [listed_id]


def test_city_labels_are_available_during_profile_setup(create_member):
    newcomer = create_member(profile_completed_at=None)

    assert list_items(newcomer, "/discover/city-labels", **BERLIN_BOUNDS)[0]["name"] == "Berlin"
