"""Sliding-window rate limits, stored as rows so that they hold across processes."""

import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import text
from sqlalchemy.orm import Session

from clasp.clock import get_current_time
from clasp.errors import RateLimitError
from clasp.rate_limits.models import RateLimitCounter
from clasp.runtime import get_runtime
from clasp.signing import compute_keyed_hash

# Returns no row when the max_count-th newest request is still inside the window.
RECORD_REQUEST = text("""
    INSERT INTO rate_limit_counters AS counter (key, request_times, expires_at)
    VALUES (:key, ARRAY[:now], :expires_at)
    ON CONFLICT (key) DO UPDATE
    SET request_times = (excluded.request_times || counter.request_times)[1 : :max_count],
        expires_at = excluded.expires_at
    WHERE coalesce(counter.request_times[:max_count] <= :window_start, true)
    RETURNING key
""")
REMOVE_NEWEST_REQUEST = text(
    "UPDATE rate_limit_counters SET request_times = request_times[2:] WHERE key = :key"
)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window: timedelta


def build_counter_key(session: Session, limit: RateLimit, subject: UUID | str) -> str:
    return compute_keyed_hash(get_runtime(session).settings, limit.name, str(subject))


def consume_rate_limit(session: Session, limit: RateLimit, subject: UUID | str) -> None:
    """Count one request by `subject`, or raise RateLimitError. A rollback uncounts it."""
    key = build_counter_key(session, limit, subject)
    now = get_current_time()
    parameters = {
        "key": key,
        "now": now,
        "expires_at": now + limit.window,
        "window_start": now - limit.window,
        "max_count": limit.max_count,
    }
    if session.execute(RECORD_REQUEST, parameters).first() is None:
        oldest_time: datetime = session.get_one(RateLimitCounter, key).request_times[-1]
        raise RateLimitError(math.ceil((oldest_time + limit.window - now).total_seconds()))


def refund_rate_limit(session: Session, limit: RateLimit, subject: UUID | str) -> None:
    """Uncount a committed request that failed through no fault of `subject`."""
    session.execute(REMOVE_NEWEST_REQUEST, {"key": build_counter_key(session, limit, subject)})
