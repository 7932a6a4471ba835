from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from clasp.clock import get_current_time
from clasp.notifications.models import KIND_CATEGORIES, Notification
from clasp.notifications.policy import can_show_notification
from clasp.notifications.schemas import InboxItem
from clasp.pagination import Page, PageRequest, load_time_page
from clasp.users.summaries import load_user_summaries
from clasp.visibility import VIEWER_ID

MAX_UNREAD_COUNT = 100

SELECT_INBOX = select(Notification).where(
    Notification.recipient_id == VIEWER_ID, can_show_notification()
)
COUNT_UNREAD = select(func.count()).select_from(
    SELECT_INBOX.where(Notification.read_at.is_(None)).limit(MAX_UNREAD_COUNT).subquery()
)


def list_inbox(session: Session, viewer_id: UUID, paging: PageRequest) -> Page[InboxItem]:
    rows, next_cursor = load_time_page(
        session,
        SELECT_INBOX,
        (Notification.created_at, Notification.id),
        paging,
        is_descending=True,
        parameters={"viewer_id": viewer_id},
    )
    actor_ids = (row.actor_id for (row,) in rows if row.actor_id)
    actors = load_user_summaries(session, viewer_id, actor_ids)
    items = [
        InboxItem(
            id=row.id,
            kind=row.kind,
            category=KIND_CATEGORIES.get(row.kind),
            actor=actors.get(row.actor_id) if row.actor_id else None,
            target_id=row.target_id,
            subject=row.subject,
            is_read=row.read_at is not None,
            created_at=row.created_at,
        )
        for (row,) in rows
    ]
    return Page(items=items, next_cursor=next_cursor)


def count_unread(session: Session, viewer_id: UUID) -> int:
    return session.scalars(COUNT_UNREAD, {"viewer_id": viewer_id}).one()


def mark_inbox_read(session: Session, viewer_id: UUID, until: datetime) -> None:
    session.execute(
        update(Notification)
        .where(
            Notification.recipient_id == viewer_id,
            Notification.read_at.is_(None),
            Notification.created_at <= until,
        )
        .values(read_at=get_current_time(), is_push_pending=False)
        .execution_options(synchronize_session=False)
    )
