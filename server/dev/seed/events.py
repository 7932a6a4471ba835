import tomllib
from calendar import SATURDAY
from datetime import datetime, time, timedelta
from pathlib import Path
from random import Random
from zoneinfo import ZoneInfo

from pydantic import BaseModel
from sqlalchemy import select
from sqlalchemy.orm import Session

from clasp.cities.service import find_nearest_city
from clasp.clock import get_current_time
from clasp.clubs.models import Club
from clasp.events.models import Event, EventState, EventType, Rsvp, RsvpStatus
from clasp.galleries.models import GalleryItem
from clasp.users.models import ProfileField, VisibilityLevel
from clasp.venues.models import Venue
from dev.seed.images import store_demo_image
from dev.seed.members import CITY_COORDINATES, Members
from dev.seed.relationships import FRIEND_NAMES


class DemoEvent(BaseModel):
    title: str
    type: EventType
    organiser: str
    location: str
    start_time: time
    hours: int
    cover: str
    description: str
    day: int = 0
    days_from_today: int | None = None
    address: str = ""
    club: str | None = None
    is_club_only: bool = False
    dress_code: str = ""
    has_tickets: bool = False
    capacity: int | None = None
    state: EventState = EventState.PUBLISHED
    cancellation_note: str = ""
    going: str = ""
    guest_count: int = 0
    interested: str = ""
    waitlisted: str = ""
    gallery: str = ""


def compute_start_time(demo: DemoEvent, time_zone: str) -> datetime:
    today = get_current_time().date()
    days_to_saturday = (SATURDAY - today.weekday()) % 7 or 7
    day_offset = demo.days_from_today or days_to_saturday + demo.day
    return datetime.combine(today + timedelta(day_offset), demo.start_time, ZoneInfo(time_zone))


def create_demo_event(session: Session, members: Members, demo: DemoEvent) -> Event:
    organiser_id = members[demo.organiser].id
    venue = session.scalar(select(Venue).where(Venue.name == demo.location))
    lat, lng = (venue.lat, venue.lng) if venue else CITY_COORDINATES[demo.location]
    city = find_nearest_city(session, lat, lng)
    start_at = compute_start_time(demo, city.time_zone)
    event = Event(
        **demo.model_dump(include=set(Event.__table__.columns.keys())),
        organiser_id=organiser_id,
        club_id=session.scalar(select(Club.id).where(Club.name == demo.club)),
        start_at=start_at,
        end_at=start_at + timedelta(hours=demo.hours),
        time_zone=city.time_zone,
        venue_id=venue.id if venue else None,
        city=city.name,
        lat=lat,
        lng=lng,
        cover_key=store_demo_image(session, organiser_id, demo.cover),
        ticket_url="https://example.com/tickets" if demo.has_tickets else None,
    )
    session.add(event)
    session.flush()
    return event


def choose_guest_names(members: Members, demo: DemoEvent) -> list[str]:
    named_guests = demo.going.split()
    excluded_names = {"Robin", *FRIEND_NAMES["Robin"].split(), *named_guests}
    candidates = [
        name
        for name, user in members.items()
        if name not in excluded_names
        and user.visibility[ProfileField.ATTENDANCE] == VisibilityLevel.EVERYONE
    ]
    missing_count = max(demo.guest_count - len(named_guests), 0)
    return named_guests + Random(demo.title).sample(candidates, missing_count)


def seed_events(session: Session, members: Members) -> None:
    source = Path(__file__).with_name("events.toml").read_text(encoding="utf-8")
    for demo in map(DemoEvent.model_validate, tomllib.loads(source)["events"]):
        event = create_demo_event(session, members, demo)
        names_by_status = {
            RsvpStatus.GOING: choose_guest_names(members, demo),
            RsvpStatus.INTERESTED: demo.interested.split(),
            RsvpStatus.WAITLISTED: demo.waitlisted.split(),
        }
        session.add_all(
            Rsvp(event_id=event.id, user_id=members[name].id, status=status)
            for status, names in names_by_status.items()
            for name in names
        )
        for image, name in zip(
            demo.gallery.split(), names_by_status[RsvpStatus.GOING], strict=False
        ):
            uploader_id = members[name].id
            media_key = store_demo_image(session, uploader_id, image)
            session.add(
                GalleryItem(event_id=event.id, uploader_id=uploader_id, media_key=media_key)
            )
