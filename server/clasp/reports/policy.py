"""A member may report only what the target's own domain lets them see."""

from sqlalchemy import ColumnElement, func, or_, select

from clasp.chat.policy import is_received_message
from clasp.clubs.policy import can_see_club
from clasp.events.policy import can_see_event
from clasp.galleries.policy import can_see_gallery_item
from clasp.posts.policy import can_see_comment, can_see_post
from clasp.reports.models import CaseSnapshot, TargetType
from clasp.users.models import User
from clasp.venues.policy import is_venue_listed
from clasp.visibility import VIEWER_ID
from clasp.visibility.relationships import has_blocked
from clasp.visibility.users import can_see_user

CAN_REPORT_TARGET: dict[TargetType, ColumnElement[bool]] = {
    TargetType.POST: can_see_post(VIEWER_ID),
    TargetType.COMMENT: can_see_comment(VIEWER_ID),
    TargetType.MESSAGE: is_received_message(VIEWER_ID),
    TargetType.EVENT: can_see_event(VIEWER_ID),
    TargetType.CLUB: can_see_club(VIEWER_ID),
    # A blocker still sees the member, in the blocked list.
    TargetType.USER: or_(can_see_user(VIEWER_ID), has_blocked(VIEWER_ID, User.id)),
    TargetType.VENUE: is_venue_listed(),
    TargetType.GALLERY: can_see_gallery_item(VIEWER_ID),
}

# The media that the purge of an account must keep.
SELECT_EVIDENCE_KEYS = select(func.unnest(CaseSnapshot.media_keys))
