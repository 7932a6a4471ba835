from clasp.venues.models import Venue, VenueKind, VenueState
from tests.support.members import insert_rows


def insert_venue(runtime, name="Kesselhalle", **columns):
    """Insert a listed venue in Berlin and return its id."""
    defaults = {"kind": VenueKind.VENUE, "state": VenueState.LISTED, "lat": 52.51, "lng": 13.45}
    venue = Venue(name=name, **defaults | columns)
    insert_rows(runtime, venue)
    return str(venue.id)
