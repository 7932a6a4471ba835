from datetime import datetime

from sqlalchemy import DateTime
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from clasp.database import Base


class RateLimitCounter(Base):
    """The latest request times of one subject, newest first."""

    __tablename__ = "rate_limit_counters"
    # Unlogged, so that counting a read request does not wait for a disk flush.
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    key: Mapped[str] = mapped_column(primary_key=True)
    request_times: Mapped[list[datetime]] = mapped_column(ARRAY(DateTime(timezone=True)))
    expires_at: Mapped[datetime]
