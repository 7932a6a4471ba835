import pytest
from sqlalchemy import update

from clasp.clubs.models import Club, ClubState
from clasp.reports.models import TargetType
from tests.support.clubs import create_club
from tests.support.events import add_guests, create_event
from tests.support.members import (
    insert_block,
    insert_follow,
    insert_friendship,
    insert_three_reports,
)
from tests.support.posts import create_post, list_texts, submit_post

READERS = {
    "public": {"author", "friend", "follower", "club_member", "attendee", "stranger"},
    "friends": {"author", "friend"},
    "club": {"author", "club_member"},
    "event": {"author", "attendee"},
}
FEED_READERS = READERS | {"public": {"author", "friend", "follower"}}


@pytest.fixture
def viewers(alice, create_member, join_club, event_id):
    roles = ["friend", "follower", "club_member", "attendee", "stranger", "blocked"]
    viewers = {"author": alice} | {role: create_member(role) for role in roles}
    insert_friendship(alice, viewers["friend"])
    insert_follow(viewers["follower"], alice)
    join_club(viewers["club_member"])
    add_guests(event_id, viewers["attendee"])
    join_club(viewers["blocked"])
    add_guests(event_id, viewers["blocked"])
    insert_block(alice, viewers["blocked"])
    return viewers


@pytest.fixture(params=READERS)
def post(request, alice, club_id, event_id):
    audience_ids = {"club": {"clubId": club_id}, "event": {"eventId": event_id}}
    return create_post(alice, audience=request.param, **audience_ids.get(request.param, {}))


def find_readers(viewers, path):
    return {role for role, viewer in viewers.items() if viewer.get(path).json().get("items")}


def test_only_the_audience_opens_a_post(viewers, post):
    statuses = {
        role: viewer.get(f"/posts/{post['id']}").status_code for role, viewer in viewers.items()
    }

    assert statuses == {role: 200 if role in READERS[post["audience"]] else 404 for role in viewers}


def test_only_the_audience_finds_a_post_on_the_profile(alice, viewers, post):
    assert find_readers(viewers, f"/users/{alice.id}/posts") == READERS[post["audience"]]


def test_only_subscribed_audience_members_get_a_post_in_the_feed(viewers, post):
    assert find_readers(viewers, "/feed") == FEED_READERS[post["audience"]]


def test_only_members_list_club_posts(alice, viewers, club_id):
    create_post(alice, audience="club", clubId=club_id)

    assert find_readers(viewers, f"/clubs/{club_id}/posts") == READERS["club"]


def test_only_attendees_list_event_posts(alice, viewers, event_id):
    create_post(alice, audience="event", eventId=event_id)

    assert find_readers(viewers, f"/events/{event_id}/posts") == READERS["event"]


@pytest.mark.parametrize(("status", "expected_texts"), [("interested", ["Hello"]), ("not", [])])
def test_rsvp_status_decides_on_event_posts(alice, bob, event_id, status, expected_texts):
    add_guests(event_id, bob, status=status)
    create_post(alice, audience="event", eventId=event_id)

    assert list_texts(bob, "/feed") == expected_texts


def test_posts_of_a_removed_club_are_hidden(runtime, alice, bob, club_id, join_club):
    join_club(bob)
    create_post(alice, audience="club", clubId=club_id)
    with runtime.open_transaction() as session:
        session.execute(update(Club).values(state=ClubState.REMOVED))

    assert list_texts(bob, "/feed") == []


def test_profile_posts_of_a_blocker_answer_404(alice, bob):
    insert_block(alice, bob)

    assert bob.get(f"/users/{alice.id}/posts").status_code == 404


def test_non_member_cannot_post_to_a_club(bob, club_id):
    response = submit_post(bob, audience="club", clubId=club_id)

    assert response.json()["code"] == "audience_not_allowed"


def test_non_attendee_cannot_post_to_an_event(bob, event_id):
    response = submit_post(bob, audience="event", eventId=event_id)

    assert response.json()["code"] == "audience_not_allowed"


def test_audience_options_are_own_clubs_and_events(bob, club_id, event_id, join_club):
    join_club(bob)
    add_guests(event_id, bob)

    assert bob.get("/me/post-audiences").json() == {
        "clubs": [{"id": club_id, "name": "Boot Club"}],
        "events": [{"id": event_id, "name": "Boot Night"}],
    }


def test_stranger_has_no_audience_options(bob, club_id, event_id):
    assert bob.get("/me/post-audiences").json() == {"clubs": [], "events": []}


def test_own_post_does_not_name_a_hidden_club(alice, bob, create_member):
    club_id = create_club(alice, bob)
    post = create_post(bob, audience="club", clubId=club_id)

    insert_three_reports(create_member, TargetType.CLUB, club_id)

    detail = bob.get(f"/posts/{post['id']}").json()
    assert (detail["audienceName"], detail["clubId"]) == (None, None)


def test_own_post_does_not_name_the_event_of_a_blocker(alice, bob):
    event_id = create_event(alice)
    add_guests(event_id, bob)
    post = create_post(bob, audience="event", eventId=event_id)

    alice.put(f"/users/{bob.id}/block")

    detail = bob.get(f"/posts/{post['id']}").json()
    assert (detail["audienceName"], detail["eventId"]) == (None, None)
