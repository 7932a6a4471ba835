"""The venue catalogue and members' suggestions."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, tuple_
from sqlalchemy.orm import Session

from clasp.cities.service import find_nearest_city
from clasp.discover.origin import DISTANCE_CURSOR
from clasp.errors import NotFoundError
from clasp.geo import compute_distance_km
from clasp.moderation.audit import load_removal_reasons
from clasp.pagination import Page, PageRequest
from clasp.rate_limits.service import RateLimit, consume_rate_limit
from clasp.reports.models import TargetType
from clasp.search import contains_normalized_text
from clasp.users.models import User
from clasp.venues.models import Venue, VenueState
from clasp.venues.policy import can_see_venue, is_venue_listed
from clasp.venues.schemas import NearbyVenue, VenueDetail, VenueInput, VenueSearch, VenueSummary

SUGGESTION_LIMIT = RateLimit("venue_suggestion", max_count=20, window=timedelta(days=1))


def build_nearby_venue(venue: Venue, distance_km: float) -> NearbyVenue:
    return NearbyVenue(
        **dict(VenueSummary.model_validate(venue)),
        description=venue.description,
        distance_km=round(distance_km),
    )


def list_venues(
    session: Session, viewer: User, search: VenueSearch, paging: PageRequest
) -> Page[NearbyVenue]:
    """List the catalogue by distance from the search origin."""
    distance_km = compute_distance_km(Venue.lat, Venue.lng, *search.get_origin(viewer))
    statement = select(Venue, distance_km).where(is_venue_listed())
    if search.radius_km:
        statement = statement.where(distance_km <= search.radius_km)
    if search.kind:
        statement = statement.where(Venue.kind == search.kind)
    if search.query:
        statement = statement.where(
            contains_normalized_text(Venue.normalized_name, search.query)
            | contains_normalized_text(Venue.normalized_city, search.query)
        )
    if paging.cursor:
        last_key = DISTANCE_CURSOR.decode_cursor(paging.cursor)
        statement = statement.where(tuple_(distance_km, Venue.id) > last_key)
    rows, next_cursor = DISTANCE_CURSOR.split_page(
        session.execute(statement.order_by(distance_km, Venue.id).limit(paging.limit + 1)).all(),
        paging.limit,
        lambda row: (row[1], row[0].id),
    )
    return Page(items=[build_nearby_venue(*row) for row in rows], next_cursor=next_cursor)


def load_venue_detail(session: Session, viewer_id: UUID, venue_id: UUID) -> VenueDetail:
    venue = session.scalar(select(Venue).where(Venue.id == venue_id, can_see_venue(viewer_id)))
    if venue is None:
        raise NotFoundError("Venue")
    removed_ids = [venue_id] if venue.state is VenueState.REMOVED else []
    removal_reason = load_removal_reasons(session, TargetType.VENUE, removed_ids).get(venue_id)
    return VenueDetail.model_validate(venue).model_copy(update={"removal_reason": removal_reason})


def apply_venue_input(session: Session, venue: Venue, venue_input: VenueInput) -> None:
    city = find_nearest_city(session, venue_input.lat, venue_input.lng)
    venue.city, venue.time_zone = city.name, city.time_zone
    for name, value in venue_input:
        setattr(venue, name, value)
    venue.website_url = str(venue_input.website_url) if venue_input.website_url else None


def suggest_venue(session: Session, suggester_id: UUID, venue_input: VenueInput) -> Venue:
    consume_rate_limit(session, SUGGESTION_LIMIT, suggester_id)
    venue = Venue(state=VenueState.SUGGESTED, suggester_id=suggester_id)
    apply_venue_input(session, venue, venue_input)
    session.add(venue)
    session.flush()
    return venue
