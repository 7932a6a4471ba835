from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from clasp.database import Base, CreationTime, UserReference, UuidPrimaryKey


class EmailCode(Base):
    """The one-time code that is currently valid for an address. Both are stored as keyed hashes."""

    __tablename__ = "email_codes"

    subject_hash: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class BannedAddress(Base):
    """The keyed hash of the address of an account that was deleted while suspended."""

    __tablename__ = "banned_addresses"

    email_hash: Mapped[str] = mapped_column(primary_key=True)


class AuthSession(Base):
    """One signed-in device. Deleting the row revokes its tokens."""

    __tablename__ = "auth_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserReference] = mapped_column(index=True)
    refresh_generation: Mapped[int] = mapped_column(default=0)
    rotated_at: Mapped[CreationTime]
    expires_at: Mapped[datetime]
