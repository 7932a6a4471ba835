"""Members for tests, and arrangements between them."""

from datetime import date, timedelta
from functools import partialmethod
from io import BytesIO
from uuid import uuid4

from PIL import Image
from sqlalchemy import select

from clasp.auth.models import AuthSession
from clasp.auth.tokens import create_token_pair
from clasp.clock import get_current_time
from clasp.geo import snap_to_grid
from clasp.notifications.models import Notification
from clasp.relationships.models import Block, Follow, FriendshipStatus
from clasp.reports.models import Report, ReportReason
from clasp.users.models import AgeStatus, MessagePolicy, User, UserActivity
from clasp.users.presets import PRESET_VISIBILITY
from clasp.users.schemas import PrivacyPreset
from dev.seed.relationships import build_friendship

BERLIN_LAT, BERLIN_LNG = snap_to_grid(52.52, 13.405)


class Member:
    """An HTTP client for one user. Its token is always fresh, so tests can move the clock."""

    def __init__(self, client, runtime, user, auth_session):
        self.client = client
        self.runtime = runtime
        self.auth_session = auth_session
        self.uuid = user.id
        self.id = str(user.id)
        self.email = user.email

    @property
    def access_token(self):
        return create_token_pair(self.runtime.settings, self.auth_session).access_token

    def request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.access_token}", **options.pop("headers", {})}
        return self.client.request(method, path, headers=headers, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")

    def upload_image(self):
        content = BytesIO()
        Image.new("RGB", (60, 40), "teal").save(content, "JPEG")
        response = self.post("/media", files={"file": ("photo.jpg", content.getvalue())})
        return response.raise_for_status().json()["mediaKey"]

    def update_columns(self, **columns):
        with self.runtime.open_transaction() as session:
            user = session.get_one(User, self.uuid)
            for name, value in columns.items():
                setattr(user, name, value)

    def list_notification_kinds(self):
        statement = select(Notification.kind).where(Notification.recipient_id == self.uuid)
        with self.runtime.open_transaction() as session:
            return session.scalars(statement.order_by(Notification.created_at)).all()


def insert_member(
    client, runtime, *, visibility=None, is_member=False, last_active_at=None, **columns
):
    now = get_current_time()
    defaults = {
        "email": f"{uuid4().hex}@example.com",
        "age_status": AgeStatus.PASSED,
        "birthday": date(1990, 6, 15),
        "city": "Berlin",
        "home_lat": BERLIN_LAT,
        "home_lng": BERLIN_LNG,
        "message_policy": MessagePolicy.EVERYONE,
        "visibility": PRESET_VISIBILITY[PrivacyPreset.OPEN] | (visibility or {}),
        "member_until": now + timedelta(days=30) if is_member else None,
        "profile_completed_at": now,
    }
    with runtime.open_transaction() as session:
        user = User(**defaults | columns)
        session.add(user)
        session.flush()
        session.add(UserActivity(user_id=user.id, last_active_at=last_active_at or now))
        auth_session = AuthSession(user_id=user.id, expires_at=now + timedelta(days=3650))
        session.add(auth_session)
    return Member(client, runtime, user, auth_session)


def insert_rows(runtime, *rows):
    with runtime.open_transaction() as session:
        for row in rows:
            session.add(row)
            session.flush()


def insert_friendship(first, second):
    users = User(id=first.uuid), User(id=second.uuid)
    insert_rows(first.runtime, build_friendship(*users, FriendshipStatus.ACCEPTED))


def insert_follow(follower, followed):
    insert_rows(follower.runtime, Follow(follower_id=follower.uuid, followed_id=followed.uuid))


def insert_block(blocker, blocked):
    insert_rows(blocker.runtime, Block(blocker_id=blocker.uuid, blocked_id=blocked.uuid))


def insert_three_reports(create_member, target_type, target_id):
    for reporter in (create_member(), create_member(), create_member()):
        report = Report(
            reporter_id=reporter.uuid,
            target_type=target_type,
            target_id=target_id,
            reason=ReportReason.SPAM,
        )
        insert_rows(reporter.runtime, report)
