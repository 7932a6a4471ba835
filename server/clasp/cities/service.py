from collections.abc import Sequence

from sqlalchemy import BigInteger, case, cast, func, select
from sqlalchemy.orm import Session

from clasp.cities.models import City, CityAlias
from clasp.geo import compute_distance_km
from clasp.search import normalize_text

SUGGESTION_COUNT = 8
EXACT_MATCH_FACTOR = 20
LAST_CODE_POINT = "\U0010ffff"
NEARBY_KM = 25
NEARBY_DEGREES = 0.25
DISTRICT_RADIUS_KM = 1


def suggest_cities(session: Session, query: str) -> Sequence[City]:
    """Return the most likely cities for a name prefix; "Paris, France" matches as "Paris"."""
    name = query.partition(",")[0].strip()
    if not name:
        return []
    prefix = normalize_text(name)
    factor = case((CityAlias.alias == prefix, EXACT_MATCH_FACTOR), else_=1)
    score = func.max(cast(CityAlias.weight, BigInteger) * factor).label("score")
    matches = (
        select(CityAlias.city_id, score)
        .where(CityAlias.alias.between(prefix, prefix + LAST_CODE_POINT))
        .group_by(CityAlias.city_id)
        .order_by(score.desc())
        .limit(SUGGESTION_COUNT)
        .subquery()
    )
    statement = select(City).join(matches, matches.c.city_id == City.id)
    return session.scalars(statement.order_by(matches.c.score.desc())).all()


def find_nearest_city(session: Session, lat: float, lng: float) -> City:
    """Return the city that names the point and gives its time zone.

    Distance is scaled by city size, so that a point in a metropolis resolves to the metropolis
    and not to one of its districts.
    """
    distance_km = compute_distance_km(City.lat, City.lng, lat, lng)
    scaled_distance = (distance_km + DISTRICT_RADIUS_KM) / func.sqrt(City.population + 1)
    is_nearby = City.lat.between(lat - NEARBY_DEGREES, lat + NEARBY_DEGREES) & (
        distance_km < NEARBY_KM
    )
    nearby_city = session.scalar(select(City).where(is_nearby).order_by(scaled_distance).limit(1))
    return nearby_city or session.scalars(select(City).order_by(distance_km).limit(1)).one()
