"""A uniform view of the eight kinds of row that members can report."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from clasp.chat.models import Message
from clasp.clock import get_current_time
from clasp.clubs.models import Club
from clasp.events.models import Event
from clasp.galleries.models import GalleryItem
from clasp.posts.models import Comment, Post
from clasp.reports.models import TargetType
from clasp.users.models import User
from clasp.venues.models import Venue

Target = Post | Comment | Message | Event | Club | User | Venue | GalleryItem

TARGET_MODELS: dict[TargetType, type[Any]] = {
    TargetType.POST: Post,
    TargetType.COMMENT: Comment,
    TargetType.MESSAGE: Message,
    TargetType.EVENT: Event,
    TargetType.CLUB: Club,
    TargetType.USER: User,
    TargetType.VENUE: Venue,
    TargetType.GALLERY: GalleryItem,
}


@dataclass(frozen=True)
class TargetContent:
    author_id: UUID | None
    title: str = ""
    text: str = ""
    media_keys: Sequence[UUID] = ()


def join_paragraphs(*paragraphs: str | None) -> str:
    return "\n\n".join(filter(None, paragraphs))


def wrap_optional_key(key: UUID | None) -> list[UUID]:
    return [key] if key else []


def extract_content(target: Target) -> TargetContent:
    match target:
        case Post():
            return TargetContent(target.author_id, "", target.text, target.media_keys)
        case Comment():
            return TargetContent(target.author_id, "", target.text)
        case Message():
            media_keys = wrap_optional_key(target.media_key)
            return TargetContent(target.sender_id, "", target.body or "", media_keys)
        case Event():
            text = join_paragraphs(
                target.description,
                target.dress_code,
                target.address,
                target.ticket_url,
                target.cancellation_note,
            )
            media_keys = wrap_optional_key(target.cover_key)
            return TargetContent(target.organiser_id, target.title, text, media_keys)
        case Club():
            media_keys = wrap_optional_key(target.cover_key)
            return TargetContent(target.owner_id, target.name, target.description, media_keys)
        case User():
            text = join_paragraphs(target.pronouns, target.bio)
            return TargetContent(target.id, target.display_name, text, target.photo_keys)
        case Venue():
            text = join_paragraphs(target.address, target.description)
            return TargetContent(target.suggester_id, target.name, text)
        case GalleryItem():
            return TargetContent(target.uploader_id, media_keys=[target.media_key])


@contextmanager
def track_content_change(target: User | Event | Club) -> Iterator[None]:
    """List `target` for review again if the block changes its text or images."""
    previous_content = extract_content(target)
    yield
    if extract_content(target) != previous_content:
        target.content_changed_at = get_current_time()
