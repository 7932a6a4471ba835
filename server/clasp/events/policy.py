from sqlalchemy import ColumnElement, and_, or_

from clasp.clubs.policy import is_club_admin, is_club_member
from clasp.events.models import Event, EventState
from clasp.reports.models import TargetType
from clasp.visibility import IdExpression
from clasp.visibility.reports import is_hidden_by_reports
from clasp.visibility.users import can_see_user_id


def can_manage_event(viewer_id: IdExpression, event: type[Event] = Event) -> ColumnElement[bool]:
    return or_(event.organiser_id == viewer_id, is_club_admin(viewer_id, event.club_id))


def can_see_event(viewer_id: IdExpression, event: type[Event] = Event) -> ColumnElement[bool]:
    is_public = and_(
        event.state != EventState.DRAFT,
        or_(~event.is_club_only, is_club_member(viewer_id, event.club_id)),
    )
    return or_(
        event.organiser_id == viewer_id,
        and_(
            event.state != EventState.REMOVED,
            or_(is_public, can_manage_event(viewer_id, event)),
            can_see_user_id(viewer_id, event.organiser_id),
            ~is_hidden_by_reports(TargetType.EVENT, event.id),
        ),
    )
