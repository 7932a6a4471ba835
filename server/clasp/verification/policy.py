from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, exists, select
from sqlalchemy.orm import aliased

from clasp.users.models import PHOTO_VERIFIED_RANK, User
from clasp.verification.models import Vouch
from clasp.visibility import IdExpression
from clasp.visibility.relationships import are_friends
from clasp.visibility.users import is_active_user

REQUIRED_VOUCH_COUNT = 3


def can_vouch(voucher_id: IdExpression, recipient_id: IdExpression) -> ColumnElement[bool]:
    """The condition for giving a vouch, and for a given vouch to count."""
    voucher = aliased(User)
    is_verified = (
        exists()
        .where(voucher.id == voucher_id, is_active_user(voucher))
        .where(voucher.earned_rank >= PHOTO_VERIFIED_RANK)
        .correlate_except(voucher)
    )
    return and_(is_verified, are_friends(voucher_id, recipient_id))


def has_vouched(voucher_id: IdExpression, recipient_id: IdExpression) -> ColumnElement[bool]:
    vouch = aliased(Vouch)
    return (
        exists()
        .where(vouch.voucher_id == voucher_id, vouch.recipient_id == recipient_id)
        .correlate_except(vouch)
    )


def select_voucher_ids(recipient_id: IdExpression) -> Select[UUID]:
    """Select the users whose vouches count for `recipient_id`."""
    return (
        select(Vouch.voucher_id)
        .where(Vouch.recipient_id == recipient_id, can_vouch(Vouch.voucher_id, Vouch.recipient_id))
        .correlate_except(Vouch)
    )
