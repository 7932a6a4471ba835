from tests.support.members import insert_follow


def test_follow_is_one_way(alice, bob):
    alice.put(f"/users/{bob.id}/follow")

    profile = alice.get(f"/users/{bob.id}").json()
    assert (profile["isFollowing"], profile["isFollower"]) == (True, False)


def test_repeated_follow_notifies_once(alice, bob):
    alice.put(f"/users/{bob.id}/follow")
    alice.put(f"/users/{bob.id}/follow")

    assert bob.list_notification_kinds() == ["new_follower"]


def test_unfollow_withdraws_the_notification(alice, bob):
    alice.put(f"/users/{bob.id}/follow")

    alice.delete(f"/users/{bob.id}/follow")

    assert bob.list_notification_kinds() == []


def test_removing_a_follower_keeps_the_opposite_follow(alice, bob):
    insert_follow(alice, bob)
    insert_follow(bob, alice)

    alice.delete(f"/me/followers/{bob.id}")

    profile = alice.get(f"/users/{bob.id}").json()
    assert (profile["isFollowing"], profile["isFollower"]) == (True, False)
