"""The map's event, venue and city layers."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from clasp.cities.models import City
from clasp.clock import CURRENT_TIME
from clasp.database import inline_constant
from clasp.discover.map_grid import is_in_bounds
from clasp.discover.schemas import CityLabel, EventPin, MapBounds
from clasp.events.models import MAX_EVENT_DURATION, Event, EventState
from clasp.events.policy import can_see_event
from clasp.venues.models import Venue
from clasp.venues.policy import is_venue_listed
from clasp.venues.schemas import VenueSummary
from clasp.visibility import VIEWER_ID

MAX_PIN_COUNT = 200

SELECT_EVENTS = (
    select(Event)
    .where(Event.state == inline_constant(EventState.PUBLISHED), Event.end_at > CURRENT_TIME)
    # Implied by the condition on end_at, but lets the index on start_at skip past events.
    .where(Event.start_at >= CURRENT_TIME - MAX_EVENT_DURATION)
    .where(is_in_bounds(Event.lat, Event.lng), can_see_event(VIEWER_ID))
    .order_by(Event.start_at, Event.id)
    .limit(MAX_PIN_COUNT)
)
# Ids are random, so a full result is an even sample of the area.
SELECT_VENUES = (
    select(Venue)
    .where(is_in_bounds(Venue.lat, Venue.lng), is_venue_listed())
    .order_by(Venue.id)
    .limit(MAX_PIN_COUNT)
)
SELECT_CITIES = (
    select(City)
    .where(is_in_bounds(City.lat, City.lng))
    .order_by(City.population.desc())
    .limit(MAX_PIN_COUNT)
)


def list_event_pins(session: Session, viewer_id: UUID, bounds: MapBounds) -> list[EventPin]:
    events = session.scalars(SELECT_EVENTS, {**dict(bounds), "viewer_id": viewer_id})
    return [EventPin.model_validate(event) for event in events]


def list_venue_pins(session: Session, bounds: MapBounds) -> list[VenueSummary]:
    venues = session.scalars(SELECT_VENUES, dict(bounds))
    return [VenueSummary.model_validate(venue) for venue in venues]


def list_city_labels(session: Session, bounds: MapBounds) -> list[CityLabel]:
    return [CityLabel.model_validate(city) for city in session.scalars(SELECT_CITIES, dict(bounds))]
