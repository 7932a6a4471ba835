"""The "Download my data" archive."""

from dataclasses import dataclass
from datetime import timedelta
from pathlib import Path
from tempfile import TemporaryFile
from typing import IO, Any
from uuid import UUID
from zipfile import ZipFile

from pydantic.alias_generators import to_camel
from pydantic_core import to_json
from sqlalchemy import select
from sqlalchemy.orm import QueryableAttribute, Session

from clasp.account.service import select_own_media_keys
from clasp.billing.models import Subscription
from clasp.calendar.models import ArchivedRsvp
from clasp.chat.models import Message
from clasp.clubs.models import Club, ClubJoinRequest, ClubMember
from clasp.events.models import Event, Rsvp
from clasp.galleries.models import GalleryItem
from clasp.media.models import Media, MediaState
from clasp.media.storage import MediaVariant, get_content_type, get_media_path
from clasp.moderation.standing import list_notices
from clasp.notifications.models import NotificationPreferences
from clasp.posts.models import Comment, Post, PostLike
from clasp.rate_limits.service import RateLimit, consume_rate_limit
from clasp.relationships.models import Block, Follow
from clasp.reports.models import Report
from clasp.runtime import get_runtime
from clasp.trips.models import Trip
from clasp.users.models import User, UserActivity
from clasp.venues.models import Venue
from clasp.verification.models import PhotoVerification, Vouch
from clasp.visibility.relationships import select_friend_ids

EXPORT_LIMIT = RateLimit("export", 5, timedelta(hours=1))
FILE_EXTENSIONS = {"image/webp": ".webp", "video/mp4": ".mp4", "audio/mp4": ".m4a"}

# What the member created. Rows about the member, such as reports and blocks, would expose others.
OWNER_COLUMNS: dict[str, QueryableAttribute[Any]] = {
    "profile": User.id,
    "activity": UserActivity.user_id,
    "posts": Post.author_id,
    "comments": Comment.author_id,
    "likes": PostLike.user_id,
    "sentMessages": Message.sender_id,
    "events": Event.organiser_id,
    "rsvps": Rsvp.user_id,
    "archivedRsvps": ArchivedRsvp.user_id,
    "galleryItems": GalleryItem.uploader_id,
    "ownedClubs": Club.owner_id,
    "clubMemberships": ClubMember.user_id,
    "clubJoinRequests": ClubJoinRequest.user_id,
    "trips": Trip.user_id,
    "suggestedVenues": Venue.suggester_id,
    "follows": Follow.follower_id,
    "blocks": Block.blocker_id,
    "vouches": Vouch.voucher_id,
    "photoVerifications": PhotoVerification.user_id,
    "reports": Report.reporter_id,
    "subscriptions": Subscription.user_id,
    "notificationSettings": NotificationPreferences.user_id,
}


@dataclass(frozen=True)
class ExportContent:
    records: dict[str, Any]
    # Source path by name in the archive.
    files: dict[str, Path]


def load_records(session: Session, user_id: UUID) -> dict[str, Any]:
    records: dict[str, Any] = {}
    for name, column in OWNER_COLUMNS.items():
        rows = session.execute(select(column.table).where(column == user_id)).mappings()
        records[name] = [{to_camel(key): value for key, value in row.items()} for row in rows]
    records["friendIds"] = session.scalars(select_friend_ids(user_id)).all()
    records["moderationNotices"] = list_notices(session, user_id)
    return records


def locate_files(session: Session, user_id: UUID) -> dict[str, Path]:
    """Disappearing and removed media is not served, and stays out of the archive too."""
    settings = get_runtime(session).settings
    statement = (
        select_own_media_keys(user_id)
        .add_columns(Media.kind)
        .where(Media.is_served, Media.state == MediaState.READY)
    )
    files = {}
    for key, kind in session.execute(statement):
        extension = FILE_EXTENSIONS[get_content_type(kind, MediaVariant.DISPLAY)]
        files[f"media/{key}{extension}"] = get_media_path(settings, key, MediaVariant.DISPLAY)
    return files


def load_export_content(session: Session, user_id: UUID) -> ExportContent:
    consume_rate_limit(session, EXPORT_LIMIT, user_id)
    return ExportContent(load_records(session, user_id), locate_files(session, user_id))


def write_archive(content: ExportContent) -> IO[bytes]:
    """Return an unnamed temporary file, which the system deletes when it is closed."""
    archive_file = TemporaryFile()  # noqa: SIM115
    with ZipFile(archive_file, "w") as archive:
        archive.writestr("data.json", to_json(content.records, indent=2))
        for name, path in content.files.items():
            archive.write(path, name)
    archive_file.seek(0)
    return archive_file
