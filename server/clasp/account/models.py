from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from clasp.database import Base, UserReference


class PendingPurge(Base):
    """A deleted account whose data still exists."""

    __tablename__ = "pending_purges"

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    due_at: Mapped[datetime]
