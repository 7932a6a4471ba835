"""The map's grid. Each level halves the cell size; a row has fewer columns nearer a pole.

Columns of different levels do not align, so every level locates a member at the centre of their
finest cell (`User.map_lat`, `User.map_lng`). Intersecting levels then reveals nothing finer.
"""

import math
from dataclasses import dataclass
from typing import Any, Self

from sqlalchemy import ColumnElement, Double, SQLColumnExpression, and_, bindparam, func, or_

from clasp.discover.schemas import MapBounds

# Its cells measure 4.9 km, the finest position that the map reveals. The SQL functions
# snap_map_lat and snap_map_lng hold this level too.
MAX_LEVEL = 13
MIN_LEVEL = 3
MAX_CELLS_ACROSS = 12
KM_PER_LATITUDE_DEGREE = 111
CELL_ID_PATTERN = r"^([3-9]|1[0-3])-[0-9]{1,4}-[0-9]{1,4}$"

ROW_HEIGHT = bindparam("row_height", type_=Double)

Coordinate = SQLColumnExpression[Any]


def get_row_height(level: int) -> float:
    return math.ldexp(360, -level)


def choose_level(bounds: MapBounds) -> int:
    """Return the finest level at which `bounds` is at most `MAX_CELLS_ACROSS` cells across."""
    width = bounds.lng_span * math.cos(math.radians((bounds.south + bounds.north) / 2))
    min_row_height = max(width, bounds.north - bounds.south) / MAX_CELLS_ACROSS
    levels = range(MAX_LEVEL, MIN_LEVEL, -1)
    return next((level for level in levels if get_row_height(level) >= min_row_height), MIN_LEVEL)


@dataclass(frozen=True)
class MapCell:
    level: int
    row_index: int
    column_index: int

    @classmethod
    def parse_id(cls, cell_id: str) -> Self:
        return cls(*map(int, cell_id.split("-")))

    @property
    def id(self) -> str:
        return f"{self.level}-{self.row_index}-{self.column_index}"

    @property
    def center_lat(self) -> float:
        return (self.row_index + 0.5) * get_row_height(self.level) - 90

    @property
    def width(self) -> float:
        """In degrees of longitude. `compute_column_index` derives the same value in SQL."""
        row_length = 360 * math.cos(math.radians(self.center_lat))
        return 360 / max(1, math.floor(row_length / get_row_height(self.level)))

    @property
    def center_lng(self) -> float:
        return (self.column_index + 0.5) * self.width - 180

    @property
    def enclosing_radius_km(self) -> float:
        """This circle contains the cell and every finest cell whose centre lies in it.

        A cell is less than twice as wide as it is high.
        """
        row_heights = get_row_height(self.level) + get_row_height(MAX_LEVEL)
        return 1.5 * row_heights * KM_PER_LATITUDE_DEGREE

    def overlaps_longitudes(self, bounds: MapBounds) -> bool:
        east_edge_offset = (self.center_lng + self.width / 2 - bounds.west) % 360
        return east_edge_offset <= bounds.lng_span + self.width

    def get_parameters(self) -> dict[str, float]:
        """Return the bind parameters of `is_in_map_cell`."""
        return {
            "row_height": get_row_height(self.level),
            "row_index": self.row_index,
            "column_index": self.column_index,
        }


def compute_row_index(lat: Coordinate) -> ColumnElement[float]:
    return func.floor((lat + 90) / ROW_HEIGHT, type_=Double)


def compute_column_index(lat: Coordinate, lng: Coordinate) -> ColumnElement[float]:
    center_lat = (compute_row_index(lat) + 0.5) * ROW_HEIGHT - 90
    row_length = 360 * func.cos(func.radians(center_lat), type_=Double)
    column_count = func.greatest(1, func.floor(row_length / ROW_HEIGHT))
    return func.floor((lng + 180) / 360 * column_count, type_=Double)


def is_in_map_cell(lat: Coordinate, lng: Coordinate) -> ColumnElement[bool]:
    return and_(
        compute_row_index(lat) == bindparam("row_index"),
        compute_column_index(lat, lng) == bindparam("column_index"),
    )


def is_in_bounds(lat: Coordinate, lng: Coordinate) -> ColumnElement[bool]:
    """Takes the fields of `MapBounds` as bind parameters."""
    west, east = bindparam("west", type_=Double), bindparam("east", type_=Double)
    is_across_antimeridian = (west > east) & or_(lng >= west, lng <= east)
    return lat.between(bindparam("south"), bindparam("north")) & or_(
        lng.between(west, east), is_across_antimeridian
    )


def expand_to_whole_cells(bounds: MapBounds, level: int) -> MapBounds:
    """Return bounds that contain every cell that `bounds` touches.

    Counting part of a cell would let a viewer locate a member by moving the edge of the map.
    """
    row_height = get_row_height(level)
    edge_rows = [math.floor((lat + 90) / row_height) for lat in (bounds.south, bounds.north)]
    margin = max(MapCell(level, row_index, 0).width for row_index in edge_rows)
    is_full_circle = bounds.lng_span + 2 * margin >= 360
    return MapBounds(
        west=-180 if is_full_circle else (bounds.west - margin + 180) % 360 - 180,
        south=edge_rows[0] * row_height - 90,
        east=180 if is_full_circle else (bounds.east + margin + 180) % 360 - 180,
        north=min(90, (edge_rows[1] + 1) * row_height - 90),
    )
