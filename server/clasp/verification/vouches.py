from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from clasp.errors import ForbiddenError
from clasp.notifications.models import NotificationKind
from clasp.notifications.service import create_notifications, delete_notifications
from clasp.users.locks import lock_users
from clasp.users.summaries import get_visible_user
from clasp.verification.models import Vouch
from clasp.verification.policy import can_vouch
from clasp.verification.ranks import recompute_ranks


def give_vouch(session: Session, voucher_id: UUID, recipient_id: UUID) -> None:
    lock_users(session, [voucher_id, recipient_id])
    get_visible_user(session, voucher_id, recipient_id)
    if not session.scalar(select(can_vouch(voucher_id, recipient_id))):
        raise ForbiddenError("vouch_not_allowed", "Only a friend of rank 1 or more can vouch.")
    statement = insert(Vouch).values(voucher_id=voucher_id, recipient_id=recipient_id)
    if session.scalar(statement.on_conflict_do_nothing().returning(Vouch.voucher_id)):
        recompute_ranks(session, [recipient_id])
        create_notifications(
            session,
            recipient_ids=[recipient_id],
            kind=NotificationKind.VOUCH_RECEIVED,
            target_id=voucher_id,
            actor_id=voucher_id,
        )


def withdraw_vouch(session: Session, voucher_id: UUID, recipient_id: UUID) -> None:
    lock_users(session, [voucher_id, recipient_id])
    statement = delete(Vouch).filter_by(voucher_id=voucher_id, recipient_id=recipient_id)
    if session.scalar(statement.returning(Vouch.voucher_id)):
        recompute_ranks(session, [recipient_id])
        delete_notifications(
            session,
            target_id=voucher_id,
            kind=NotificationKind.VOUCH_RECEIVED,
            recipient_id=recipient_id,
        )
