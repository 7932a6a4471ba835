from datetime import timedelta

import pytest

from clasp.clock import get_current_time
from clasp.clubs.models import Club, ClubMember, ClubRole, ClubScope
from clasp.events.models import Event, EventState, EventType, Rsvp, RsvpStatus
from clasp.media.models import Media, MediaKind, MediaState
from tests.support.members import insert_rows


@pytest.fixture
def club(runtime, alice):
    """A club that Alice owns."""
    club = Club(name="Boot Club", scope=ClubScope.INTERNATIONAL, owner_id=alice.uuid)
    insert_rows(runtime, club)
    insert_rows(runtime, ClubMember(club_id=club.id, user_id=alice.uuid, role=ClubRole.OWNER))
    return club


@pytest.fixture
def event(runtime, alice):
    """An event that Alice organises."""
    start_at = get_current_time() + timedelta(days=7)
    event = Event(
        organiser_id=alice.uuid,
        type=EventType.PARTY,
        title="Boot Night",
        start_at=start_at,
        end_at=start_at + timedelta(hours=6),
        time_zone="Europe/Berlin",
        lat=52.5,
        lng=13.4,
        state=EventState.PUBLISHED,
    )
    insert_rows(runtime, event)
    return event


@pytest.fixture
def join_club(runtime, club):
    return lambda member: insert_rows(runtime, ClubMember(club_id=club.id, user_id=member.uuid))


@pytest.fixture
def attend_event(runtime, event):
    return lambda member, status=RsvpStatus.GOING: insert_rows(
        runtime, Rsvp(event_id=event.id, user_id=member.uuid, status=status)
    )


@pytest.fixture
def insert_video(runtime):
    def insert_ready_video(uploader, duration_ms):
        video = Media(
            uploader_id=uploader.uuid,
            kind=MediaKind.VIDEO,
            state=MediaState.READY,
            duration_ms=duration_ms,
        )
        insert_rows(runtime, video)
        return str(video.key)

    return insert_ready_video
