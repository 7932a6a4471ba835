"""The purge of deleted accounts."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from clasp.account.models import PendingPurge
from clasp.account.service import select_own_media_keys
from clasp.calendar.history import archive_cancelled_rsvps
from clasp.chat.models import Participant
from clasp.chat.service import delete_abandoned_conversations
from clasp.clock import CURRENT_TIME
from clasp.database import Base
from clasp.events.models import Event
from clasp.galleries.models import GalleryItem
from clasp.jobs import Job
from clasp.media.models import Media
from clasp.media.service import delete_media
from clasp.notifications.models import Notification
from clasp.posts.models import Post
from clasp.posts.service import delete_posts
from clasp.reports.models import Report
from clasp.users.models import User

# These hold received messages, moderation records and their evidence.
RETAINED_TABLES = {Participant.__table__, Report.__table__, Media.__table__}
RETAINED_USER_COLUMNS = (User.id, User.status, User.created_at, User.deleted_at)


def delete_content(session: Session, user_id: UUID) -> None:
    """Delete what has files or notifications, including others' additions to the user's events."""
    event_ids = select(Event.id).where(Event.organiser_id == user_id)
    delete_posts(session, (Post.author_id == user_id) | Post.event_id.in_(event_ids))
    session.execute(delete(Notification).where(Notification.target_id.in_(event_ids)))
    delete_abandoned_conversations(session, user_id)
    gallery_keys = select(GalleryItem.media_key).where(GalleryItem.event_id.in_(event_ids))
    cover_keys = select(Event.cover_key).where(Event.organiser_id == user_id)
    keys = session.scalars(select_own_media_keys(user_id).union(gallery_keys, cover_keys))
    delete_media(session, [key for key in keys if key is not None])


def apply_delete_rules(session: Session, user_id: UUID) -> None:
    """Do what each foreign key's ON DELETE rule would do if the user's row were deleted."""
    for table in reversed(Base.metadata.sorted_tables):
        for foreign_key in table.foreign_keys:
            if foreign_key.column.table is not User.__table__ or table in RETAINED_TABLES:
                continue
            column = foreign_key.parent
            if foreign_key.ondelete == "CASCADE":
                session.execute(delete(table).where(column == user_id))
            elif foreign_key.ondelete == "SET NULL":
                session.execute(update(table).where(column == user_id).values({column: None}))


def empty_user_row(session: Session, user_id: UUID) -> None:
    """Reset the row to its defaults. Received messages and moderation records refer to it."""
    kept_values = select(*RETAINED_USER_COLUMNS).where(User.id == user_id)
    row = session.execute(kept_values).mappings().one()
    # An upsert of a new row takes every other column from the model's defaults.
    new_row = insert(User).values(**row)
    stored_names = [column.name for column in User.__table__.columns if column.computed is None]
    new_values = {name: new_row.excluded[name] for name in stored_names}
    session.execute(new_row.on_conflict_do_update(index_elements=[User.id], set_=new_values))


def purge_due_accounts(session: Session) -> None:
    """Purge each account in its own transaction, so that a killed worker leaves none half done."""
    next_due_id = (
        select(PendingPurge.user_id)
        .where(PendingPurge.due_at <= CURRENT_TIME)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while user_id := session.scalar(next_due_id):
        archive_cancelled_rsvps(session, user_id)
        delete_content(session, user_id)
        apply_delete_rules(session, user_id)
        empty_user_row(session, user_id)
        session.commit()


JOBS = [Job("account.purge_due_accounts", purge_due_accounts, timedelta(minutes=30))]
