from datetime import timedelta
from random import Random

from sqlalchemy import select
from sqlalchemy.orm import Session

from clasp.clock import get_current_time
from clasp.users.models import PHOTO_VERIFIED_RANK, User
from clasp.verification.models import PhotoVerification, SelfiePose, SelfieState, Vouch
from clasp.verification.policy import can_vouch
from clasp.verification.ranks import recompute_ranks
from dev.seed.images import store_demo_image
from dev.seed.members import Members

VERIFIED_NAMES = (
    "Robin Amara Jonas Noor Piet Sasha Imani Marco Theo Rui Greta Kwame Yuki Nadia Malik Fleur "
    "Walter Priya Nico Henrik Odile Maja Eli Selin Ada Omar Wout Matteo Chloé"
)
# Robin is one vouch short of rank 2.
ROBIN_VOUCHER_NAMES = ["Theo", "Imani"]
PENDING_SELFIES = {"Mika": "portrait-29", "Deniz": "portrait-06", "Felix": "portrait-28"}


def add_attempt(session: Session, user: User, random: Random, **columns: object) -> None:
    session.add(
        PhotoVerification(
            user_id=user.id,
            pose=random.choice(list(SelfiePose)),
            photo_keys=user.photo_keys,
            submitted_at=get_current_time() - timedelta(hours=random.randint(1, 20)),
            **columns,
        )
    )


def seed_verification(session: Session, members: Members) -> None:
    random = Random(3)
    verified_users = [members[name] for name in VERIFIED_NAMES.split()]
    for user in verified_users:
        user.earned_rank = PHOTO_VERIFIED_RANK
        add_attempt(session, user, random, state=SelfieState.APPROVED)
    for name, image_name in PENDING_SELFIES.items():
        selfie_key = store_demo_image(session, members[name].id, image_name)
        add_attempt(
            session, members[name], random, state=SelfieState.PENDING, selfie_key=selfie_key
        )
    for user in verified_users:
        if user is members["Robin"]:
            voucher_ids = [members[name].id for name in ROBIN_VOUCHER_NAMES]
        else:
            voucher_ids = list(session.scalars(select(User.id).where(can_vouch(User.id, user.id))))
        session.add_all(
            Vouch(voucher_id=voucher_id, recipient_id=user.id)
            for voucher_id in voucher_ids
            if voucher_id != members["Robin"].id
        )
    recompute_ranks(session, [user.id for user in verified_users])
