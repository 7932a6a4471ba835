from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from clasp.database import Base


class KinkGroup(StrEnum):
    GEAR = "gear"
    PRACTICES = "practices"
    DYNAMICS = "dynamics"
    SCENES = "scenes"


class Kink(Base):
    __tablename__ = "kinks"

    id: Mapped[str] = mapped_column(primary_key=True)
    name_key: Mapped[str]
    group: Mapped[KinkGroup]
    sort_index: Mapped[int]
