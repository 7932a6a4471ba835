from datetime import UTC, date, datetime
from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, AwareDatetime, Field, HttpUrl, model_validator

from clasp.events.models import MAX_EVENT_DURATION, EventState, EventType, RsvpStatus
from clasp.media.schemas import MediaObject
from clasp.pagination import Page
from clasp.reports.models import ReportReason
from clasp.schemas import (
    ApiModel,
    ClientId,
    Latitude,
    Longitude,
    Omittable,
    OptionalCoordinates,
    SearchQuery,
    limit_text_length,
)
from clasp.users.schemas import UserSummary

TIME_ZONES = available_timezones() - {"localtime", "Factory"}
MIN_TIME = datetime(2000, 1, 1, tzinfo=UTC)
MAX_TIME = datetime(2100, 1, 1, tzinfo=UTC)


def validate_time_zone(time_zone: str) -> str:
    if time_zone not in TIME_ZONES:
        raise ValueError("must be an IANA time zone")
    return time_zone


EventTime = Annotated[AwareDatetime, Field(ge=MIN_TIME, lt=MAX_TIME)]
EventDate = Annotated[date, Field(ge=MIN_TIME.date(), lt=MAX_TIME.date())]
EventTitle = Annotated[str, limit_text_length(100, min_length=1)]


class EventInput(ApiModel):
    """An event's editable fields. A venue's coordinates replace `lat` and `lng`."""

    type: EventType
    title: EventTitle
    description: Annotated[str, limit_text_length(5000)] = ""
    dress_code: Annotated[str, limit_text_length(200)] = ""
    start_at: EventTime
    end_at: EventTime
    time_zone: Annotated[str, AfterValidator(validate_time_zone)]
    venue_id: UUID | None = None
    address: Annotated[str, limit_text_length(200)] = ""
    lat: Latitude
    lng: Longitude
    club_id: UUID | None = None
    is_club_only: bool = False
    cover_key: UUID | None = None
    ticket_url: HttpUrl | None = None
    capacity: Annotated[int, Field(ge=1, le=100_000)] | None = None
    state: Literal[EventState.DRAFT, EventState.PUBLISHED]

    @model_validator(mode="after")
    def validate_combination(self) -> Self:
        if not self.start_at < self.end_at <= self.start_at + MAX_EVENT_DURATION:
            raise ValueError(f"endAt must follow startAt by at most {MAX_EVENT_DURATION.days} days")
        if self.is_club_only and self.club_id is None:
            raise ValueError("isClubOnly requires clubId")
        return self


class EventCreation(EventInput):
    client_id: ClientId | None = None


class EventCancellation(ApiModel):
    note: Annotated[str, limit_text_length(500)] = ""


class EventScope(StrEnum):
    ALL = "all"
    # The viewer is going, interested or waitlisted.
    ATTENDING = "attending"
    FRIENDS = "friends"
    MANAGED = "managed"
    DRAFTS = "drafts"


class EventFilters(OptionalCoordinates):
    """Dates are local to each event. Without `fromDate`, events that have ended are left out."""

    radius_km: Annotated[float, Field(gt=0, le=20_100)] | None = None
    from_date: EventDate | None = None
    to_date: EventDate | None = None
    type: list[EventType] = Field(default=[], max_length=len(EventType))
    query: SearchQuery = ""
    club_id: UUID | None = None
    venue_id: UUID | None = None
    scope: EventScope = EventScope.ALL
    is_past: Annotated[bool, Field(description="List ended events, latest first.")] = False


class EventVenue(ApiModel):
    id: UUID
    name: str


class EventClub(ApiModel):
    id: UUID
    name: str


class EventSummary(ApiModel):
    id: UUID
    type: EventType
    title: str
    state: EventState
    start_at: datetime
    end_at: datetime
    time_zone: str
    first_date: date
    last_date: date
    venue: Omittable[EventVenue] = None
    address: str
    city: str
    lat: float
    lng: float
    distance_km: int
    club: Omittable[EventClub] = None
    is_club_only: bool
    cover: Omittable[MediaObject] = None
    capacity: int | None
    going_count: int
    friend_count: int
    friends_going: Annotated[list[UserSummary], Field(description="The first three, by name.")]
    rsvp_status: RsvpStatus | None
    can_manage: bool


class EventDetail(EventSummary):
    description: str
    dress_code: str
    ticket_url: str | None
    cancellation_note: str
    organiser: UserSummary
    interested_count: int
    waitlist_count: int
    waitlist_position: int | None
    is_banned: bool
    can_add_photos: bool
    removal_reason: Omittable[ReportReason] = None


class EventDay(ApiModel):
    date: date
    types: list[EventType]


class RsvpInput(ApiModel):
    status: Literal[RsvpStatus.GOING, RsvpStatus.INTERESTED, RsvpStatus.NOT]


class Attendee(UserSummary):
    is_friend: bool


class AttendeePage(Page[Attendee]):
    total_count: int
    unnamed_count: Annotated[int, Field(description="Counted in totalCount and on no page.")]
    is_friends_only: bool
