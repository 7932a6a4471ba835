from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from clasp.database import Base, UserReference


class Subscription(Base):
    """A store subscription, in the state that its newest billing event left."""

    __tablename__ = "subscriptions"

    id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserReference] = mapped_column(index=True)
    last_event_at: Mapped[datetime]
    member_until: Mapped[datetime]
