from typing import Any

from sqlalchemy import ColumnElement, Connection, Index, SQLColumnExpression, event, func, inspect
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, Mapper, mapped_column

from clasp.database import Base
from clasp.users.models import User


class HomeCell(Base):
    """A grid cell that is or was some member's home. Discover visits cells nearest first."""

    __tablename__ = "home_cells"

    lat: Mapped[float] = mapped_column(primary_key=True)
    lng: Mapped[float] = mapped_column(primary_key=True)


def compute_unit_vector(
    lat: SQLColumnExpression[Any], lng: SQLColumnExpression[Any]
) -> ColumnElement[Any]:
    """Build the `cube` point on the unit sphere. Chord length sorts as haversine distance does."""
    x, y = func.cosd(lat) * func.cosd(lng), func.cosd(lat) * func.sind(lng)
    return func.cube(func.cube(func.cube(x), y), func.sind(lat))


CELL_VECTOR = compute_unit_vector(HomeCell.lat, HomeCell.lng)
Index("ix_home_cells_unit_vector", CELL_VECTOR, postgresql_using="gist")


@event.listens_for(User, "after_insert")
@event.listens_for(User, "after_update")
def register_home_cell(mapper: Mapper[User], connection: Connection, user: User) -> None:
    """Keep `home_cells` complete. A bulk load that bypasses the ORM must fill the table itself."""
    attributes = inspect(user).attrs
    has_moved = attributes.home_lat.history.added or attributes.home_lng.history.added
    if has_moved and user.home_lat is not None and user.home_lng is not None:
        cell = insert(HomeCell).values(lat=user.home_lat, lng=user.home_lng)
        connection.execute(cell.on_conflict_do_nothing())
