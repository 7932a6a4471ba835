"""Seeded property tests: paging equals a brute-force sort by (haversine distance, id)."""

import math
from datetime import date
from random import Random
from uuid import UUID

import pytest
from sqlalchemy import select

from clasp.clock import get_current_time
from clasp.geo import compute_distance_km, snap_to_grid
from clasp.users.models import AgeStatus, User
from tests.support.discover import build_home, list_all_ids
from tests.support.members import insert_rows

CENTERS = [(52.52, 13.405), (0.0, 0.0), (-16.8, 179.99), (89.97, 40.0)]
# Small spreads give crowded cells and equidistant cells; large ones give sparse areas.
SPREADS_DEGREES = [0, 0.01, 0.01, 0.03, 1, 40]


def load_distances_km(runtime, origin):
    """Use the database's haversine, so that ties do not depend on floating-point rounding."""
    statement = select(User.id, compute_distance_km(User.home_lat, User.home_lng, *origin))
    with runtime.open_transaction() as session:
        return dict(session.execute(statement).all())


def generate_user(random, center):
    spread = random.choice(SPREADS_DEGREES)
    lat = max(-90, min(90, random.gauss(center[0], spread)))
    lng = (random.gauss(center[1], spread) + 180) % 360 - 180
    return User(
        id=UUID(int=random.getrandbits(128)),
        display_name="Generated",
        age_status=AgeStatus.PASSED,
        birthday=date(1990, 1, 1),
        profile_completed_at=get_current_time(),
        kink_ids=[random.choice(["leather", "rubber"])],
        visibility={"distance": "everyone", "kinks": "everyone"},
        **build_home(lat, lng),
    )


@pytest.fixture(params=[None, 1, 3], ids=["default-scan", "minimal-scan", "short-scan"])
def scan_factor(request, monkeypatch):
    """A small factor makes pages switch between the cell scan and the filters' indexes."""
    if request.param:
        monkeypatch.setattr("clasp.discover.service.get_scan_factor", lambda *_: request.param)


@pytest.mark.usefixtures("scan_factor")
@pytest.mark.parametrize("seed", range(len(CENTERS) * 2))
@pytest.mark.parametrize(
    "filters", [{}, {"kinkIds": "leather", "radiusKm": 100}, {"query": "generated"}]
)
def test_paging_equals_brute_force_order(alice, runtime, seed, filters):
    random = Random(seed)
    center = CENTERS[seed % len(CENTERS)]
    users = [generate_user(random, center) for _ in range(120)]
    insert_rows(runtime, *users)
    distances_km = load_distances_km(runtime, snap_to_grid(*center))
    sort_keys = [
        (distances_km[user.id], str(user.id))
        for user in users
        if "kinkIds" not in filters or filters["kinkIds"] in user.kink_ids
    ]
    radius_km = filters.get("radiusKm", math.inf)
    expected_ids = [user_id for km, user_id in sorted(sort_keys) if km <= radius_km]

    ids = list_all_ids(
        alice, "/discover/users", lat=center[0], lng=center[1], limit=3 + seed, **filters
    )

    assert ids == expected_ids
