"""Periodic deletion of expired infrastructure rows."""

from datetime import timedelta

from sqlalchemy import delete, text
from sqlalchemy.orm import Session

from clasp.auth.models import AuthSession, EmailCode
from clasp.clock import CURRENT_TIME
from clasp.jobs import Job
from clasp.rate_limits.models import RateLimitCounter


def delete_expired_rows(session: Session) -> None:
    for model in (AuthSession, EmailCode, RateLimitCounter):
        session.execute(delete(model).where(model.expires_at <= CURRENT_TIME))
    # The database broker marks consumed messages and never deletes them.
    session.execute(text("DELETE FROM kombu_message WHERE NOT visible"))


JOBS = [Job("maintenance.delete_expired_rows", delete_expired_rows, timedelta(minutes=10))]
