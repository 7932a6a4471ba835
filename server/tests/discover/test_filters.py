from datetime import UTC, date, datetime, time, timedelta

import pytest

from clasp.clock import get_current_time
from tests.support.discover import (
    ANTWERP,
    BERLIN_BOUNDS,
    insert_antwerp_trip,
    list_names,
    list_people,
)

PAID_FILTERS = [
    {"kinkIds": ["leather", "rubber", "lycra"]},
    {"minAge": 25},
    {"maxAge": 40},
    {"minVerificationRank": 1},
    {"isRecentlyActive": True},
]


@pytest.fixture
def paid_member(create_member):
    return create_member("Paid", is_member=True)


@pytest.mark.parametrize("kink_ids", [["leather", "rubber"], "leather,rubber"])
def test_free_member_filters_by_either_of_two_kinks(alice, create_member, kink_ids):
    for kink_id in ("leather", "rubber", "lycra"):
        create_member(kink_id, kink_ids=[kink_id])

    assert sorted(list_names(alice, kinkIds=kink_ids)) == ["leather", "rubber"]


@pytest.mark.parametrize("filters", [*PAID_FILTERS, {"hasActiveTrip": True}])
def test_paid_filter_is_refused_for_a_free_member(alice, filters):
    response = alice.get("/discover/users", params=filters)

    assert (response.status_code, response.json()["code"]) == (403, "membership_required")


@pytest.mark.parametrize("path", ["/discover/clusters", "/discover/clusters/13-0-0/users"])
@pytest.mark.parametrize("filters", PAID_FILTERS)
def test_paid_filter_is_refused_on_the_map(alice, path, filters):
    assert alice.get(path, params=BERLIN_BOUNDS | filters).status_code == 403


def test_paid_filter_is_refused_after_the_membership_expires(paid_member, clock):
    clock.shift(timedelta(days=31))

    assert paid_member.get("/discover/users", params={"minAge": 25}).status_code == 403


def test_disabled_paid_filters_are_free(alice, bob):
    assert list_names(alice, hasActiveTrip=False, minVerificationRank=0) == ["Bob"]


def test_age_range_includes_both_limits(paid_member, create_member):
    for age in (24, 25, 30, 31):
        create_member(str(age), birthday=date(get_current_time().year - age, 1, 1))

    assert sorted(list_names(paid_member, minAge=25, maxAge=30)) == ["25", "30"]


@pytest.mark.parametrize(
    ("birthday", "today", "age"),
    [
        (date(2010, 6, 15), date(2040, 6, 14), 29),
        (date(2010, 6, 15), date(2040, 6, 15), 30),
        (date(2008, 2, 29), date(2038, 2, 28), 29),
        (date(2008, 2, 29), date(2038, 3, 1), 30),
        (date(2010, 3, 1), date(2040, 2, 29), 29),
    ],
)
def test_age_filter_agrees_with_the_displayed_age(create_member, clock, birthday, today, age):
    clock.move_to(datetime.combine(today, time(12), UTC))
    viewer = create_member(is_member=True)
    create_member(birthday=birthday)

    assert [card["age"] for card in list_people(viewer, minAge=age, maxAge=age)] == [age]


def test_rank_filter_counts_the_membership_rank(paid_member, create_member):
    create_member("Rank 2", earned_rank=2)
    create_member("Rank 3", earned_rank=2, is_member=True)

    assert list_names(paid_member, minVerificationRank=3) == ["Rank 3"]


def test_recently_active_means_within_24_hours(paid_member, create_member):
    for hours in (23, 25):
        create_member(f"{hours} h", last_active_at=get_current_time() - timedelta(hours=hours))

    assert list_names(paid_member, isRecentlyActive=True) == ["23 h"]


def test_traveller_is_located_at_the_destination(paid_member, bob, carol):
    insert_antwerp_trip(bob)

    [card] = list_people(paid_member, **ANTWERP, hasActiveTrip=True)

    assert (card["id"], card["distanceKm"]) == (bob.id, 0)


def test_travellers_include_the_viewer(paid_member):
    insert_antwerp_trip(paid_member)

    assert list_names(paid_member, **ANTWERP, hasActiveTrip=True) == ["Paid"]


def test_traveller_with_two_active_trips_is_listed_once(paid_member, bob):
    insert_antwerp_trip(bob)
    insert_antwerp_trip(bob)

    assert list_names(paid_member, **ANTWERP, hasActiveTrip=True) == ["Bob"]


def test_trip_elsewhere_is_not_travelling_here(paid_member, bob):
    insert_antwerp_trip(bob)

    assert list_names(paid_member, hasActiveTrip=True) == []


@pytest.mark.parametrize(
    ("utc_hour", "offset_days", "expected_names"),
    [(12, 0, ["Bob"]), (12, 1, []), (12, -1, []), (23, 1, ["Bob"]), (23, 0, [])],
)
def test_trip_counts_only_on_its_dates_at_the_destination(
    clock, create_member, utc_hour, offset_days, expected_names
):
    clock.move_to(datetime(2030, 1, 10, utc_hour, 30, tzinfo=UTC))
    viewer, bob = create_member(is_member=True), create_member("Bob")
    insert_antwerp_trip(bob, start_offset_days=offset_days, end_offset_days=offset_days)

    assert list_names(viewer, **ANTWERP, hasActiveTrip=True) == expected_names
