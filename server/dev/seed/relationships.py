from itertools import combinations
from random import Random

from sqlalchemy.orm import Session

from clasp.relationships.models import Follow, Friendship, FriendshipStatus
from clasp.users.models import User
from dev.seed.members import Members

FRIEND_NAMES = {
    "Robin": "Amara Piet Sasha Jonas Imani Marco Theo Lena Noor Malik Fleur Leila",
    "Amara": "Piet Jonas Imani Marco Sasha Noor Greta Nico Yuki Nadia Fleur",
    "Jonas": "Piet Marco Rui Noor Imani Kwame Walter Deniz Henrik Matteo Wout",
    "Noor": "Imani Priya Eli Pax Mika Lena Sasha",
}
FOLLOWED_NAMES = ["Greta", "Kwame", "Yuki", "Nadia"]
REQUESTER_NAMES = ["Mika", "Deniz"]
NEIGHBOUR_FRIENDSHIP_PROBABILITY = 0.15


def build_friendship(requester: User, recipient: User, status: FriendshipStatus) -> Friendship:
    user_a_id, user_b_id = sorted([requester.id, recipient.id])
    return Friendship(
        user_a_id=user_a_id, user_b_id=user_b_id, requester_id=requester.id, status=status
    )


def seed_relationships(session: Session, members: Members) -> None:
    random = Random(2)
    other_names = [name for name in members if name not in FRIEND_NAMES]
    pairs = {
        frozenset([name, friend_name])
        for name, friend_names in FRIEND_NAMES.items()
        for friend_name in friend_names.split()
    } | {
        frozenset([first, second])
        for first, second in combinations(other_names, 2)
        if members[first].city == members[second].city
        and random.random() < NEIGHBOUR_FRIENDSHIP_PROBABILITY
    }
    for first, second in pairs:
        session.add(build_friendship(members[first], members[second], FriendshipStatus.ACCEPTED))
    for name in REQUESTER_NAMES:
        session.add(build_friendship(members[name], members["Robin"], FriendshipStatus.REQUESTED))
    for name in FRIEND_NAMES:
        for followed_name in FOLLOWED_NAMES:
            session.add(Follow(follower_id=members[name].id, followed_id=members[followed_name].id))
        for follower_name in random.sample(other_names, 9):
            session.add(Follow(follower_id=members[follower_name].id, followed_id=members[name].id))
