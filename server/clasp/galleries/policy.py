from sqlalchemy import ColumnElement, and_, exists, or_, select
from sqlalchemy.orm import aliased

from clasp.events.models import Event, EventState, RsvpStatus
from clasp.events.policy import can_manage_event, can_see_event, has_rsvp
from clasp.galleries.models import GalleryItem, GalleryItemState
from clasp.reports.models import TargetType
from clasp.users.models import User
from clasp.visibility import IdExpression
from clasp.visibility.reports import is_hidden_by_reports
from clasp.visibility.users import is_active_user


def can_add_gallery_items(viewer_id: IdExpression) -> ColumnElement[bool]:
    return and_(
        Event.state == EventState.PUBLISHED,
        or_(can_manage_event(viewer_id), has_rsvp(viewer_id, Event.id, [RsvpStatus.GOING])),
    )


def can_see_gallery_item(
    viewer_id: IdExpression, item: type[GalleryItem] = GalleryItem
) -> ColumnElement[bool]:
    """A block does not hide a photo: its disappearance would identify the anonymous uploader."""
    event, uploader = aliased(Event), aliased(User)
    is_event_visible = exists().where(event.id == item.event_id, can_see_event(viewer_id, event))
    # A scalar subquery: under OR, PostgreSQL may evaluate EXISTS by hashing every user.
    is_uploader_active = select(is_active_user(uploader)).where(uploader.id == item.uploader_id)
    is_shown = and_(
        item.state == GalleryItemState.VISIBLE,
        is_uploader_active.correlate_except(uploader).scalar_subquery(),
        ~is_hidden_by_reports(TargetType.GALLERY, item.id),
    )
    return and_(
        is_event_visible.correlate_except(event), or_(item.uploader_id == viewer_id, is_shown)
    )
