"""Keeps a suspended member from deleting the account and registering again."""

from sqlalchemy.orm import Session

from clasp.auth.models import BannedAddress
from clasp.errors import ForbiddenError
from clasp.runtime import get_runtime
from clasp.signing import compute_keyed_hash


def hash_address(session: Session, email: str) -> str:
    return compute_keyed_hash(get_runtime(session).settings, "banned_address", email)


def ban_address(session: Session, email: str) -> None:
    session.merge(BannedAddress(email_hash=hash_address(session, email)))


def check_address_not_banned(session: Session, email: str) -> None:
    if session.get(BannedAddress, hash_address(session, email)):
        raise ForbiddenError("address_banned", "The address belonged to a suspended account.")
