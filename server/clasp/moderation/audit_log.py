"""The audit log as moderators read it."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from clasp.moderation.members import load_member_references
from clasp.moderation.models import ModerationAction
from clasp.moderation.schemas import AuditEntry
from clasp.pagination import Page, PageRequest, load_time_page


def build_audit_entries(session: Session, actions: Sequence[ModerationAction]) -> list[AuditEntry]:
    members = load_member_references(
        session,
        (user_id for action in actions for user_id in (action.moderator_id, action.subject_id)),
    )
    return [
        AuditEntry(
            id=action.id,
            case_id=action.case_id,
            kind=action.kind,
            moderator=members.get(action.moderator_id),
            subject=members.get(action.subject_id),
            target_type=action.target_type,
            reason=action.reason,
            note=action.note,
            created_at=action.created_at,
            ended_at=action.ended_at,
        )
        for action in actions
    ]


def list_audit_entries(
    session: Session, moderator_id: UUID, subject_id: UUID | None, paging: PageRequest
) -> Page[AuditEntry]:
    """List the newest first, without the entries about the reading moderator."""
    statement = select(ModerationAction).where(
        ModerationAction.subject_id.is_distinct_from(moderator_id)
    )
    if subject_id is not None:
        statement = statement.where(ModerationAction.subject_id == subject_id)
    sort_key = (ModerationAction.created_at, ModerationAction.id)
    rows, next_cursor = load_time_page(session, statement, sort_key, paging, is_descending=True)
    actions = [action for (action,) in rows]
    return Page(items=build_audit_entries(session, actions), next_cursor=next_cursor)
