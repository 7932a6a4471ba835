"""Walks every read route as a paid friend, the member who is allowed to see the most."""

import re
from datetime import date, timedelta

import pytest

from clasp.clock import get_current_time
from clasp.geo import snap_to_grid
from clasp.users.models import ProfileField
from tests.support.chat import open_conversation, store_message
from tests.support.clubs import create_club
from tests.support.events import add_gallery_photo, add_guests, create_event
from tests.support.members import insert_follow, insert_friendship
from tests.support.posts import create_comment, create_moment, create_post
from tests.support.trips import create_trip

BIRTH_YEAR = 1937
HOME_LAT, HOME_LNG = snap_to_grid(52.483, 13.437)
TRIP_LAT, TRIP_LNG = snap_to_grid(51.243, 4.437)
MAP_BOUNDS = {"west": 13.3, "south": 52.4, "east": 13.6, "north": 52.6}
# These routes return a file, take the id of something that names no member, or need a moderator.
EXCLUDED_PREFIXES = ("/files/", "/media/", "/venues/", "/cities/", "/moderation/")


@pytest.fixture
def subject(create_member):
    return create_member(
        "Subject",
        birthday=date(BIRTH_YEAR, get_current_time().month, 15),
        home_lat=HOME_LAT,
        home_lng=HOME_LNG,
        earned_rank=1,
        visibility=dict.fromkeys(ProfileField, "everyone"),
    )


@pytest.fixture
def viewer(create_member, subject):
    member = create_member("Viewer", is_member=True)
    insert_friendship(member, subject)
    insert_follow(member, subject)
    insert_follow(subject, member)
    subject.put(f"/users/{member.id}/vouch").raise_for_status()
    return member


@pytest.fixture
def resource_ids(viewer, subject):
    """The id of one resource of each collection, each of which involves the subject."""
    club_id = create_club(subject, viewer)
    event_id = create_event(subject, clubId=club_id)
    add_guests(event_id, subject, viewer)
    add_gallery_photo(subject, event_id)
    create_post(subject, audience="club", clubId=club_id)
    create_post(subject, audience="event", eventId=event_id)
    create_moment(subject)
    post = create_post(subject)
    create_comment(subject, post)
    conversation_id = open_conversation(subject, viewer)
    store_message(subject, conversation_id, body="Hello")
    create_trip(subject, lat=TRIP_LAT, lng=TRIP_LNG)
    return {
        "users": subject.id,
        "clubs": club_id,
        "events": event_id,
        "posts": post["id"],
        "conversations": conversation_id,
        "trips": create_trip(viewer)["id"],
        "clusters": viewer.get("/discover/clusters", params=MAP_BOUNDS).json()["items"][0]["id"],
    }


def list_read_paths(app, resource_ids):
    def insert_id(match):
        return f"/{match[1]}/{resource_ids[match[1]]}"

    return [
        re.sub(r"/(\w+)/\{\w+\}", insert_id, path)
        for path, operations in app.openapi()["paths"].items()
        if "get" in operations and not path.startswith(EXCLUDED_PREFIXES)
    ]


def read_route(viewer, path):
    month_start = get_current_time().date().replace(day=1)
    dates = {"fromDate": str(month_start), "toDate": str(month_start + timedelta(days=45))}
    response = viewer.get(path, params=MAP_BOUNDS | dates | {"audience": "friend"})
    # Only the routes for organisers and club admins refuse this viewer.
    assert response.status_code in (200, 403), f"{path}: {response.text}"
    return response.text


def test_no_response_contains_coordinates_email_or_birth_year(app, viewer, subject, resource_ids):
    private_values = [subject.email, BIRTH_YEAR, HOME_LAT, HOME_LNG, TRIP_LAT, TRIP_LNG]
    alternatives = "|".join(re.escape(str(value)) for value in private_values)
    # The boundaries skip digits inside ids, signatures and timestamps.
    private_pattern = re.compile(rf"(?<![\w.-])({alternatives})\b")

    bodies = {path: read_route(viewer, path) for path in list_read_paths(app, resource_ids)}

    assert private_pattern.search(subject.get("/me").text)
    assert [path for path, body in bodies.items() if private_pattern.search(body)] == []
