"""The point that a search by distance starts from."""

from typing import Annotated
from uuid import UUID

from pydantic import Field

from clasp.pagination import CursorCodec
from clasp.schemas import OptionalCoordinates
from clasp.users.models import User

# Above half of the Earth's circumference, so it excludes no point.
MAX_RADIUS_KM = 20_100
DISTANCE_CURSOR = CursorCodec(tuple[Annotated[float, Field(ge=0, le=MAX_RADIUS_KM)], UUID])


class OriginSearch(OptionalCoordinates):
    """Without `lat` and `lng`, the origin is the viewer's home."""

    radius_km: Annotated[float, Field(gt=0, le=MAX_RADIUS_KM)] | None = None

    def get_origin(self, viewer: User) -> tuple[float, float]:
        if self.lat is not None and self.lng is not None:
            return self.lat, self.lng
        if viewer.home_lat is None or viewer.home_lng is None:
            raise ValueError(f"viewer {viewer.id} has no home coordinates")
        return viewer.home_lat, viewer.home_lng
