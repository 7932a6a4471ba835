"""Background jobs.

A broker can lose a message, so pending work is always recorded in a row. `enqueue_job` only
shortens the delay: a periodic job finds the same row later. Every job is idempotent.
"""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import Concatenate

import structlog
from sqlalchemy.orm import Session

from clasp.broker import DEFAULT_QUEUE
from clasp.database import run_after_commit
from clasp.runtime import get_runtime

logger = structlog.get_logger()


@dataclass(frozen=True)
class Job:
    """`function` takes a session and string ids; with an `interval` it also runs periodically."""

    name: str
    function: Callable[Concatenate[Session, ...], None]
    interval: timedelta | None = None


def enqueue_job(session: Session, name: str, *ids: str, queue: str = DEFAULT_QUEUE) -> None:
    """Publish the job `name` after the current transaction commits."""
    celery = get_runtime(session).celery

    def publish_job() -> None:
        try:
            celery.send_task(name, args=ids, queue=queue, retry=False)
        except Exception:
            # The transaction is already committed, so the request must still succeed.
            logger.exception("job_publish_failed", job=name)

    run_after_commit(session, publish_job)
