import pytest

from tests.support.events import add_guests, create_event, get_event
from tests.support.members import insert_block, insert_friendship


@pytest.fixture
def guests(create_member):
    return [create_member(f"Guest {index:02}") for index in range(40)]


@pytest.fixture
def event_id(alice):
    return create_event(alice)


@pytest.fixture
def paid_member(create_member):
    return create_member("Paid", is_member=True)


def list_attendees(viewer, event_id, **parameters):
    response = viewer.get(f"/events/{event_id}/attendees", params={"limit": 100} | parameters)
    return response.raise_for_status().json()


def get_names(page):
    return [attendee["displayName"] for attendee in page["items"]]


def test_free_member_gets_the_total_and_friends_only(event_id, guests, bob):
    add_guests(event_id, *guests)
    insert_friendship(bob, guests[3])
    insert_friendship(bob, guests[7])

    page = list_attendees(bob, event_id)

    assert (page["totalCount"], get_names(page)) == (40, ["Guest 03", "Guest 07"])


def test_free_member_gets_no_trace_of_a_non_friend(event_id, bob, carol):
    carol.patch("/me", json={"photoKeys": [photo_key := carol.upload_image()]}).raise_for_status()
    add_guests(event_id, bob, carol)

    paths = ["/events", f"/events/{event_id}", f"/events/{event_id}/attendees"]
    responses = "".join(bob.get(path).raise_for_status().text for path in paths)

    assert [trace for trace in (carol.id, "Carol", photo_key) if trace in responses] == []


def test_blocked_attendee_is_counted_and_not_named(event_id, guests, paid_member):
    add_guests(event_id, *guests)
    insert_block(paid_member, guests[0])

    page = list_attendees(paid_member, event_id)

    assert (page["totalCount"], len(page["items"]), page["unnamedCount"]) == (40, 39, 1)


def test_hidden_attendance_is_not_named_to_a_paid_member(event_id, paid_member, create_member):
    add_guests(event_id, create_member(visibility={"attendance": "friends"}))

    assert get_names(list_attendees(paid_member, event_id)) == []


def test_hidden_attendance_is_not_among_friends_going(event_id, bob, create_member):
    friend = create_member(visibility={"attendance": "nobody"})
    insert_friendship(bob, friend)
    add_guests(event_id, friend)

    event = get_event(bob, event_id)

    assert (event["friendCount"], event["friendsGoing"]) == (0, [])


def test_organiser_sees_hidden_attendance(event_id, alice, create_member):
    add_guests(event_id, create_member("Private", visibility={"attendance": "nobody"}))

    assert get_names(list_attendees(alice, event_id)) == ["Private"]


def test_friends_come_first_across_pages(event_id, alice, bob, carol, paid_member):
    add_guests(event_id, alice, bob, carol)
    insert_friendship(paid_member, carol)

    first_page = list_attendees(paid_member, event_id, limit=2)
    second_page = list_attendees(paid_member, event_id, cursor=first_page["nextCursor"])

    assert get_names(first_page) + get_names(second_page) == ["Carol", "Alice", "Bob"]


def test_waitlist_is_in_order_of_arrival_across_pages(alice, bob, carol):
    event_id = create_event(alice, capacity=1)
    add_guests(event_id, alice, carol, bob)

    first_page = list_attendees(alice, event_id, status="waitlisted", limit=1)
    cursor = first_page["nextCursor"]
    second_page = list_attendees(alice, event_id, status="waitlisted", cursor=cursor)

    assert get_names(first_page) + get_names(second_page) == ["Carol", "Bob"]


def test_waitlist_is_for_managers_only(event_id, paid_member):
    response = paid_member.get(f"/events/{event_id}/attendees", params={"status": "waitlisted"})

    assert response.status_code == 403
