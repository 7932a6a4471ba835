from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from clasp.clock import get_current_time
from tests.support.members import insert_friendship
from tests.support.reports import decide_first_case, get_profile_target, send_report
from tests.support.verification import get_rank, verify_photos


@pytest.fixture
def friends(alice, create_member):
    """Three of Alice's friends, each of rank 1."""
    members = [create_member(earned_rank=1) for _ in range(3)]
    for member in members:
        insert_friendship(alice, member)
    return members


@pytest.fixture
def vouchers(alice, friends):
    """The friends whose vouches bring Alice to rank 2."""
    alice.update_columns(earned_rank=1)
    for friend in friends:
        friend.put(f"/users/{alice.id}/vouch").raise_for_status()
    return friends


def test_three_vouches_give_rank_two(alice, vouchers):
    assert get_rank(alice) == 2


def test_repeated_vouch_counts_once(alice, friends):
    alice.update_columns(earned_rank=1)

    for friend in (friends[0], friends[1], friends[1]):
        friend.put(f"/users/{alice.id}/vouch")

    assert get_rank(alice) == 1


def test_parallel_vouches_all_count(alice, friends):
    alice.update_columns(earned_rank=1)

    with ThreadPoolExecutor() as executor:
        list(executor.map(lambda friend: friend.put(f"/users/{alice.id}/vouch"), friends))

    assert get_rank(alice) == 2


def test_vouches_count_once_the_photos_are_verified(alice, friends, moderator):
    for friend in friends:
        friend.put(f"/users/{alice.id}/vouch")
    assert get_rank(alice) == 0

    verify_photos(moderator, alice)

    assert get_rank(alice) == 2


def test_rank_zero_friend_cannot_vouch(alice, bob):
    insert_friendship(alice, bob)

    assert bob.put(f"/users/{alice.id}/vouch").json()["code"] == "vouch_not_allowed"


def test_verified_stranger_cannot_vouch(alice, create_member):
    stranger = create_member(earned_rank=1)

    assert stranger.put(f"/users/{alice.id}/vouch").json()["code"] == "vouch_not_allowed"


def test_vouch_notifies_the_recipient(alice, friends):
    friends[0].put(f"/users/{alice.id}/vouch")

    assert alice.list_notification_kinds() == ["vouch_received"]


def test_status_lists_the_vouchers(alice, vouchers):
    listed_ids = [user["id"] for user in alice.get("/me/verification").json()["vouchers"]]

    assert listed_ids == [voucher.id for voucher in vouchers]


def test_rank_three_lasts_as_long_as_the_membership(alice, vouchers, clock):
    alice.update_columns(member_until=get_current_time() + timedelta(days=1))
    assert get_rank(alice) == 3

    clock.shift(timedelta(days=2))

    assert get_rank(alice) == 2


def test_membership_without_vouches_keeps_rank_one(create_member):
    assert get_rank(create_member(earned_rank=1, is_member=True)) == 1


@pytest.mark.parametrize(
    ("method", "resource"), [("DELETE", "vouch"), ("DELETE", "friendship"), ("PUT", "block")]
)
def test_losing_a_vouch_lowers_the_rank(alice, vouchers, method, resource):
    vouchers[0].request(method, f"/users/{alice.id}/{resource}")

    assert get_rank(alice) == 1


def test_rank_follows_a_vouchers_photo_verification(alice, vouchers, moderator):
    vouchers[0].update_columns(earned_rank=0)
    verify_photos(moderator, vouchers[0])

    vouchers[0].patch("/me", json={"photoKeys": [vouchers[0].upload_image()]})
    assert get_rank(alice) == 1

    verify_photos(moderator, vouchers[0])
    assert get_rank(alice) == 2


def test_deleting_a_vouchers_account_lowers_the_rank(alice, vouchers):
    vouchers[0].delete("/me").raise_for_status()

    assert get_rank(alice) == 1


@pytest.fixture
def suspended_voucher(vouchers, bob, moderator):
    send_report(bob, get_profile_target(vouchers[0]))
    decide_first_case(moderator, "suspend")
    return vouchers[0]


def test_suspending_a_voucher_lowers_the_rank(alice, suspended_voucher):
    assert get_rank(alice) == 1


def test_unsuspending_a_voucher_restores_the_rank(alice, suspended_voucher, moderator):
    moderator.delete(f"/moderation/members/{suspended_voucher.id}/suspension").raise_for_status()

    assert get_rank(alice) == 2
