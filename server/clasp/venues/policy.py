from sqlalchemy import ColumnElement, and_, or_

from clasp.database import inline_constant
from clasp.reports.models import TargetType
from clasp.venues.models import Venue, VenueState
from clasp.visibility import IdExpression
from clasp.visibility.reports import is_hidden_by_reports


def is_venue_listed(venue: type[Venue] = Venue) -> ColumnElement[bool]:
    return and_(
        venue.state == inline_constant(VenueState.LISTED),
        ~is_hidden_by_reports(TargetType.VENUE, venue.id),
    )


def can_see_venue(viewer_id: IdExpression, venue: type[Venue] = Venue) -> ColumnElement[bool]:
    """The suggester also sees a venue that awaits a decision, is hidden or was removed."""
    return or_(is_venue_listed(venue), venue.suggester_id == viewer_id)
