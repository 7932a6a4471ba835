"""The current time. SQL uses the application's clock, so that tests can control both."""

from datetime import UTC, datetime

from sqlalchemy import DateTime, bindparam


def get_current_time() -> datetime:
    return datetime.now(UTC)


# Evaluated on every execution, so it is safe in statements that are built once.
CURRENT_TIME = bindparam("current_time", callable_=get_current_time, type_=DateTime(timezone=True))
