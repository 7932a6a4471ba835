"""Member look-up for moderators."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import and_, func, select
from sqlalchemy.orm import Session

from clasp.database import inline_constant
from clasp.errors import ConflictError, NotFoundError
from clasp.moderation.audit import record_action
from clasp.moderation.models import ActionKind, AppealStatus
from clasp.moderation.sanctions import (
    check_not_subject,
    end_sanction,
    list_active_suspensions,
    set_suspended,
)
from clasp.moderation.schemas import MemberRecord, MemberReference
from clasp.pagination import Page, PageRequest, load_time_page
from clasp.reports.models import TargetType
from clasp.schemas import normalize_email
from clasp.search import contains_ngrams
from clasp.users.models import User, UserStatus


def load_member_references(
    session: Session, user_ids: Iterable[UUID | None]
) -> dict[UUID | None, MemberReference]:
    statement = select(User.id, User.display_name, User.status).where(User.id.in_(set(user_ids)))
    return {row.id: MemberReference.model_validate(row) for row in session.execute(statement)}


def search_members(session: Session, query: str, paging: PageRequest) -> Page[MemberRecord]:
    """Match a part of the name or the whole address. An empty `query` lists suspended members."""
    has_address = User.email == normalize_email(query)
    is_match = (
        and_(
            # A plain pattern lets the planner estimate how many names match.
            User.normalized_name.like(func.contains_pattern(query)) | has_address,
            # The indexes answer this clause exactly, so no row's n-grams are computed again.
            contains_ngrams(User.normalized_name, query) | has_address,
        )
        if query
        else User.status == inline_constant(UserStatus.SUSPENDED)
    )
    statement = select(User).where(
        is_match, User.status != UserStatus.DELETED, User.profile_completed_at.is_not(None)
    )
    sort_key = (User.created_at, User.id)
    rows, next_cursor = load_time_page(session, statement, sort_key, paging, is_descending=True)
    return Page(
        items=[MemberRecord.model_validate(user) for (user,) in rows], next_cursor=next_cursor
    )


def unsuspend_member(session: Session, moderator_id: UUID, user_id: UUID) -> None:
    check_not_subject(moderator_id, user_id)
    user = session.get(User, user_id, with_for_update={"key_share": True})
    if user is None:
        raise NotFoundError("User")
    if user.status is not UserStatus.SUSPENDED:
        raise ConflictError("not_suspended", "The member is not suspended.")
    for suspension in list_active_suspensions(session, user_id):
        end_sanction(session, suspension, AppealStatus.GRANTED)
    set_suspended(session, user_id, is_suspended=False)
    record_action(
        session,
        kind=ActionKind.UNSUSPEND,
        moderator_id=moderator_id,
        subject_id=user_id,
        target_type=TargetType.USER,
        target_id=user_id,
    )
