"""Blocks, with their effects on the other domains."""

from uuid import UUID

from sqlalchemy import case, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from clasp.blocking.schemas import BlockedMember
from clasp.chat.policy import select_conversation_id
from clasp.chat.service import refresh_conversation_between
from clasp.errors import NotFoundError
from clasp.events.rsvps import withdraw_rsvps_between
from clasp.notifications.models import Notification
from clasp.pagination import Page, PageRequest, load_time_page
from clasp.relationships.models import Block
from clasp.relationships.service import check_distinct_users, remove_follow, remove_friendship
from clasp.users.locks import lock_users
from clasp.users.models import User
from clasp.visibility import VIEWER_ID
from clasp.visibility.relationships import has_blocked
from clasp.visibility.users import is_active_user

IS_NAME_VISIBLE = is_active_user() & ~has_blocked(User.id, VIEWER_ID)
SELECT_BLOCKED_MEMBERS = (
    select(
        User.id,
        case((IS_NAME_VISIBLE, User.display_name)),
        Block.created_at,
        select_conversation_id(VIEWER_ID, User.id),
    )
    .join_from(Block, User, User.id == Block.blocked_id)
    .where(Block.blocker_id == VIEWER_ID)
)


def block_user(session: Session, blocker_id: UUID, blocked_id: UUID) -> None:
    """Also accepts a hidden user, so that blocking first cannot prevent being blocked."""
    check_distinct_users(blocker_id, blocked_id)
    lock_users(session, [blocker_id, blocked_id])
    if session.get(User, blocked_id) is None:
        raise NotFoundError("User")
    statement = insert(Block).values(blocker_id=blocker_id, blocked_id=blocked_id)
    if not session.scalar(statement.on_conflict_do_nothing().returning(Block.blocker_id)):
        return
    remove_friendship(session, blocker_id, blocked_id)
    for first_id, second_id in ((blocker_id, blocked_id), (blocked_id, blocker_id)):
        remove_follow(session, follower_id=first_id, followed_id=second_id)
        session.execute(delete(Notification).filter_by(actor_id=first_id, recipient_id=second_id))
    withdraw_rsvps_between(session, blocker_id, blocked_id)
    refresh_conversation_between(session, blocker_id, blocked_id)


def unblock_user(session: Session, blocker_id: UUID, blocked_id: UUID) -> None:
    statement = delete(Block).filter_by(blocker_id=blocker_id, blocked_id=blocked_id)
    if session.scalar(statement.returning(Block.blocker_id)):
        refresh_conversation_between(session, blocker_id, blocked_id)


def list_blocked_members(
    session: Session, viewer_id: UUID, paging: PageRequest
) -> Page[BlockedMember]:
    rows, next_cursor = load_time_page(
        session,
        SELECT_BLOCKED_MEMBERS,
        (Block.created_at, Block.blocked_id),
        paging,
        is_descending=True,
        parameters={"viewer_id": viewer_id},
    )
    items = [
        BlockedMember(
            user_id=user_id,
            display_name=name,
            blocked_at=blocked_at,
            conversation_id=conversation_id,
        )
        for user_id, name, blocked_at, conversation_id in rows
    ]
    return Page(items=items, next_cursor=next_cursor)
