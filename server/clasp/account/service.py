"""Changes to the account itself: its address and its deletion."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import Select, delete, select
from sqlalchemy.orm import Session

from clasp.account.models import PendingPurge
from clasp.account.schemas import EmailChange
from clasp.auth.bans import ban_address, check_address_not_banned
from clasp.auth.codes import consume_code
from clasp.auth.service import revoke_all_auth_sessions
from clasp.billing.models import Subscription
from clasp.chat.service import refresh_focused_conversations
from clasp.clock import get_current_time
from clasp.clubs.service import release_user_clubs
from clasp.errors import ConflictError
from clasp.events.rsvps import withdraw_upcoming_rsvps
from clasp.events.service import cancel_upcoming_events
from clasp.media.models import Media
from clasp.media.service import set_media_served
from clasp.reports.policy import SELECT_EVIDENCE_KEYS
from clasp.users.models import User, UserStatus
from clasp.verification.ranks import recompute_vouched_ranks

# Long enough for attendees to read that the account's events are cancelled.
PURGE_DELAY = timedelta(days=7)


def get_email_change_purpose(user_id: UUID) -> str:
    return f"email_change:{user_id}"


def change_email(session: Session, user: User, change: EmailChange) -> None:
    """Check the code first, so that only the address's owner learns whether it is in use."""
    purpose = get_email_change_purpose(user.id)
    consume_code(session, email=change.email, purpose=purpose, code=change.code)
    check_address_not_banned(session, change.email)
    if session.scalar(select(User.id).where(User.email == change.email, User.id != user.id)):
        raise ConflictError("email_in_use", "email belongs to another account.")
    user.email = change.email


def select_own_media_keys(user_id: UUID) -> Select[UUID]:
    """Select the user's uploads, without the copies that moderators keep as evidence."""
    return select(Media.key).where(
        Media.uploader_id == user_id, Media.key.not_in(SELECT_EVIDENCE_KEYS)
    )


def delete_account(session: Session, user: User) -> None:
    """Hide the account at once and schedule the purge of its data."""
    session.refresh(user, with_for_update={"key_share": True})
    if user.email is None:
        return
    if user.status is UserStatus.SUSPENDED:
        ban_address(session, user.email)
    cancel_upcoming_events(session, user.id)
    withdraw_upcoming_rsvps(session, user.id)
    release_user_clubs(session, user.id)

    user.status = UserStatus.DELETED
    user.email = None
    user.deleted_at = get_current_time()
    recompute_vouched_ranks(session, user.id)
    revoke_all_auth_sessions(session, user.id)
    refresh_focused_conversations(session, user.id)
    set_media_served(
        session, session.scalars(select_own_media_keys(user.id)).all(), is_served=False
    )
    # A running store subscription can then be restored on a new account.
    session.execute(delete(Subscription).where(Subscription.user_id == user.id))
    session.add(PendingPurge(user_id=user.id, due_at=user.deleted_at + PURGE_DELAY))
