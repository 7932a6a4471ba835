"""Location snapping and haversine distance."""

import math
from typing import Any

from sqlalchemy import ColumnElement, Double, SQLColumnExpression, func

GRID_STEP_DEGREES = 0.01
GRID_ROW_COUNT = 18_000

Coordinate = float | SQLColumnExpression[Any]


def snap_to_grid(lat: float, lng: float) -> tuple[float, float]:
    """Return the centre of the roughly 1.1 km square cell that contains the point."""
    row_index = min(math.floor((lat + 90) / GRID_STEP_DEGREES), GRID_ROW_COUNT - 1)
    center_lat = (row_index + 0.5) * GRID_STEP_DEGREES - 90
    column_count = math.ceil(360 * math.cos(math.radians(center_lat)) / GRID_STEP_DEGREES)
    column_width = 360 / column_count
    column_index = math.floor((lng + 180) / column_width) % column_count
    return round(center_lat, 6), round((column_index + 0.5) * column_width - 180, 6)


def compute_distance_km(
    lat_a: Coordinate, lng_a: Coordinate, lat_b: Coordinate, lng_b: Coordinate
) -> ColumnElement[float]:
    """Build the SQL expression for the haversine distance between two points."""
    return func.haversine_km(lat_a, lng_a, lat_b, lng_b, type_=Double)
