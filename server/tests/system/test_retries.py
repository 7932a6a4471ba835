"""A creation request whose response was lost is sent again with the same clientId."""

from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.clubs import LOCAL_CLUB, create_club
from tests.support.events import build_event_body
from tests.support.trips import ANTWERP_TRIP

BODIES_BY_PATH = {"/events": build_event_body(), "/clubs": LOCAL_CLUB, "/trips": ANTWERP_TRIP}
for_each_path = pytest.mark.parametrize("path", BODIES_BY_PATH)


def create_row(member, path, client_id="form-1"):
    body = BODIES_BY_PATH[path] | {"clientId": client_id}
    return member.post(path, json=body).raise_for_status().json()["id"]


@for_each_path
def test_parallel_retries_create_one_row(alice, path):
    with ThreadPoolExecutor(4) as executor:
        row_ids = set(executor.map(lambda _: create_row(alice, path), range(4)))

    assert [row["id"] for row in alice.get(path).json()["items"]] == list(row_ids)


@for_each_path
def test_a_client_id_is_scoped_to_its_member(alice, bob, path):
    assert create_row(alice, path) != create_row(bob, path)


@for_each_path
def test_requests_without_a_client_id_each_create_a_row(alice, path):
    assert create_row(alice, path, client_id=None) != create_row(alice, path, client_id=None)


def test_a_retry_does_not_attach_the_cover_again(alice):
    fields = {"clientId": "form-1", "coverKey": alice.upload_image()}

    assert create_club(alice, **fields) == create_club(alice, **fields)


def test_a_club_can_pass_to_an_owner_who_used_the_same_client_id(alice, bob):
    club_id = create_club(alice, bob, clientId="form-1")
    create_club(bob, clientId="form-1")

    assert alice.put(f"/clubs/{club_id}/owner", json={"userId": bob.id}).status_code == 204
