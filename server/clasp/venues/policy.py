from sqlalchemy import ColumnElement, and_

from clasp.database import inline_constant
from clasp.reports.models import TargetType
from clasp.venues.models import Venue, VenueState
from clasp.visibility.reports import is_hidden_by_reports


def is_venue_listed(venue: type[Venue] = Venue) -> ColumnElement[bool]:
    return and_(
        venue.state == inline_constant(VenueState.LISTED),
        ~is_hidden_by_reports(TargetType.VENUE, venue.id),
    )
