"""A stand-in age-check provider with its own hand-off page."""

from collections import Counter
from pathlib import Path
from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import FileResponse
from sqlalchemy import NullPool, create_engine, select

from clasp.database import parse_database_url
from clasp.users.models import AgeStatus, User
from dev.settings import DevSettings

FAILING_EMAIL = "fail-age@example.com"
POLL_COUNT_TO_FINISH = 3

router = APIRouter(include_in_schema=False)


@router.get("/dev/age-check")
def get_hand_off_page() -> FileResponse:
    return FileResponse(Path(__file__).with_name("age_check.html"))


class FakeAgeCheckService:
    """Finishes on the third poll after the start; only FAILING_EMAIL fails."""

    def __init__(self, settings: DevSettings) -> None:
        self.hand_off_url = f"http://localhost:{settings.api_port}/dev/age-check"
        self.engine = create_engine(parse_database_url(settings.database_url), poolclass=NullPool)
        self.poll_counts: Counter[UUID] = Counter()

    def start_check(self, user_id: UUID) -> str:
        self.poll_counts.setdefault(user_id, 0)
        return self.hand_off_url

    def get_status(self, user_id: UUID) -> AgeStatus:
        if user_id not in self.poll_counts:
            return AgeStatus.PENDING
        self.poll_counts[user_id] += 1
        if self.poll_counts[user_id] < POLL_COUNT_TO_FINISH:
            return AgeStatus.PENDING
        with self.engine.connect() as connection:
            email = connection.scalar(select(User.email).where(User.id == user_id))
        return AgeStatus.FAILED if email == FAILING_EMAIL else AgeStatus.PASSED
