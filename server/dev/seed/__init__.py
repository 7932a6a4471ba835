"""The demo community. Dates are relative to today."""

from sqlalchemy.orm import Session

from dev.seed.chats import seed_chats
from dev.seed.clubs import seed_clubs
from dev.seed.events import seed_events
from dev.seed.members import seed_members
from dev.seed.moderation import seed_moderation
from dev.seed.notifications import seed_notifications
from dev.seed.posts import seed_posts
from dev.seed.relationships import seed_relationships
from dev.seed.trips import seed_trips
from dev.seed.venues import seed_venues
from dev.seed.verification import seed_verification


def seed_demo_data(session: Session) -> None:
    members = seed_members(session)
    for seed_domain in (
        seed_relationships,
        seed_verification,
        seed_venues,
        seed_clubs,
        seed_events,
        seed_trips,
        seed_posts,
        seed_chats,
        seed_moderation,
        seed_notifications,
    ):
        seed_domain(session, members)
        session.flush()
