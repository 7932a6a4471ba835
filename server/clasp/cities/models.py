from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column

from clasp.database import Base


class City(Base):
    """A GeoNames city with at least 15,000 inhabitants."""

    __tablename__ = "cities"
    __table_args__ = (Index(None, "lat"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    name: Mapped[str]
    country_code: Mapped[str]
    country_name: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    time_zone: Mapped[str]
    population: Mapped[int]


class CityAlias(Base):
    """A normalized spelling of a city's name."""

    __tablename__ = "city_aliases"

    # The "C" collation lets the primary key serve prefix searches.
    alias: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    city_id: Mapped[int] = mapped_column(ForeignKey("cities.id"), primary_key=True)
    weight: Mapped[int]
