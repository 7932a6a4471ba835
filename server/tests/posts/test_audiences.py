import pytest
from sqlalchemy import update

from clasp.clubs.models import Club, ClubState
from clasp.events.models import RsvpStatus
from tests.support.members import insert_block, insert_follow, insert_friendship
from tests.support.posts import create_post, list_texts, submit_post

READERS = {
    "public": {"author", "friend", "follower", "club_member", "attendee", "stranger"},
    "friends": {"author", "friend"},
    "club": {"author", "club_member"},
    "event": {"author", "attendee"},
}
FEED_READERS = READERS | {"public": {"author", "friend", "follower"}}


@pytest.fixture
def viewers(alice, create_member, join_club, attend_event):
    roles = ["friend", "follower", "club_member", "attendee", "stranger", "blocked"]
    viewers = {"author": alice} | {role: create_member(role) for role in roles}
    insert_friendship(alice, viewers["friend"])
    insert_follow(viewers["follower"], alice)
    join_club(viewers["club_member"])
    attend_event(viewers["attendee"])
    join_club(viewers["blocked"])
    attend_event(viewers["blocked"])
    insert_block(alice, viewers["blocked"])
    return viewers


@pytest.fixture(params=READERS)
def post(request, alice, club, event):
    audience_ids = {"club": {"clubId": str(club.id)}, "event": {"eventId": str(event.id)}}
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


def test_only_members_list_club_posts(alice, viewers, club):
    create_post(alice, audience="club", clubId=str(club.id))

    assert find_readers(viewers, f"/clubs/{club.id}/posts") == READERS["club"]


def test_only_attendees_list_event_posts(alice, viewers, event):
    create_post(alice, audience="event", eventId=str(event.id))

    assert find_readers(viewers, f"/events/{event.id}/posts") == READERS["event"]


@pytest.mark.parametrize(
    ("status", "expected_texts"), [(RsvpStatus.INTERESTED, ["Hello"]), (RsvpStatus.NOT, [])]
)
def test_rsvp_status_decides_on_event_posts(
    alice, bob, event, attend_event, status, expected_texts
):
    attend_event(bob, status)
    create_post(alice, audience="event", eventId=str(event.id))

    assert list_texts(bob, "/feed") == expected_texts


def test_posts_of_a_removed_club_are_hidden(runtime, alice, bob, club, join_club):
    join_club(bob)
    create_post(alice, audience="club", clubId=str(club.id))
    with runtime.open_transaction() as session:
        session.execute(update(Club).values(state=ClubState.REMOVED))

    assert list_texts(bob, "/feed") == []


def test_profile_posts_of_a_blocker_answer_404(alice, bob):
    insert_block(alice, bob)

    assert bob.get(f"/users/{alice.id}/posts").status_code == 404


def test_non_member_cannot_post_to_a_club(bob, club):
    response = submit_post(bob, audience="club", clubId=str(club.id))

    assert response.json()["code"] == "audience_not_allowed"


def test_non_attendee_cannot_post_to_an_event(bob, event):
    response = submit_post(bob, audience="event", eventId=str(event.id))

    assert response.json()["code"] == "audience_not_allowed"


def test_audience_options_are_own_clubs_and_events(bob, club, event, join_club, attend_event):
    join_club(bob)
    attend_event(bob)

    assert bob.get("/me/post-audiences").json() == {
        "clubs": [{"id": str(club.id), "name": "Boot Club"}],
        "events": [{"id": str(event.id), "name": "Boot Night"}],
    }


def test_stranger_has_no_audience_options(bob, club, event):
    assert bob.get("/me/post-audiences").json() == {"clubs": [], "events": []}
