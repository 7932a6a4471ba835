"""Loads events as a viewer sees them in lists and on their own page."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from sqlalchemy import (
    Double,
    Row,
    ScalarSelect,
    any_,
    bindparam,
    func,
    select,
    tuple_,
)
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.orm import Session, aliased

from clasp.clubs.models import Club
from clasp.clubs.policy import can_see_club
from clasp.database import inline_constant, is_in_parameter
from clasp.errors import NotFoundError
from clasp.events.models import Event, EventState, Rsvp, RsvpStatus
from clasp.events.policy import (
    can_manage_event,
    can_see_attendance,
    can_see_event,
    is_banned_from_event,
)
from clasp.events.schemas import EventClub, EventDetail, EventSummary, EventVenue
from clasp.galleries.policy import can_add_gallery_items
from clasp.geo import compute_distance_km
from clasp.media.objects import decode_media_object, select_media_json
from clasp.moderation.audit import load_removal_reasons
from clasp.reports.models import TargetType
from clasp.runtime import get_runtime
from clasp.users.models import User
from clasp.users.schemas import UserSummary
from clasp.users.summaries import load_user_summaries
from clasp.venues.models import Venue
from clasp.venues.policy import is_venue_listed
from clasp.visibility import VIEWER_ID
from clasp.visibility.relationships import select_friend_ids

FRIEND_PREVIEW_COUNT = 3

viewer = aliased(User, name="viewer")
own_rsvp = aliased(Rsvp, name="own_rsvp")

# The origin of distances: the given point, or else the viewer's home.
DISTANCE_KM = compute_distance_km(
    Event.lat,
    Event.lng,
    func.coalesce(bindparam("origin_lat", type_=Double), viewer.home_lat),
    func.coalesce(bindparam("origin_lng", type_=Double), viewer.home_lng),
)
FRIEND_IDS_GOING = (
    select(func.array_agg(aggregate_order_by(User.id, User.display_name, User.id)))
    .join_from(Rsvp, User, User.id == Rsvp.user_id)
    .where(
        Rsvp.event_id == Event.id,
        Rsvp.status == inline_constant(RsvpStatus.GOING),
        # As an array, the friends are read once for the whole page.
        Rsvp.user_id == any_(func.array(select_friend_ids(VIEWER_ID).scalar_subquery())),
        can_see_attendance(VIEWER_ID),
    )
    .correlate(Event)
    .scalar_subquery()
)


def count_rsvps(status: RsvpStatus) -> ScalarSelect[int]:
    return (
        select(func.count())
        .where(Rsvp.event_id == Event.id, Rsvp.status == inline_constant(status))
        .correlate_except(Rsvp)
        .scalar_subquery()
    )


SELECT_VISIBLE_EVENTS = (
    select(
        *Event.__table__.columns,
        select_media_json(Event.cover_key).label("cover_json"),
        Venue.name.label("venue_name"),
        Venue.address.label("venue_address"),
        Club.name.label("club_name"),
        DISTANCE_KM.label("distance_km"),
        count_rsvps(RsvpStatus.GOING).label("going_count"),
        FRIEND_IDS_GOING.label("friend_ids"),
        own_rsvp.status.label("rsvp_status"),
        can_manage_event(VIEWER_ID).label("can_manage"),
    )
    .select_from(Event)
    .join(viewer, viewer.id == VIEWER_ID)
    .outerjoin(Venue, (Venue.id == Event.venue_id) & is_venue_listed())
    .outerjoin(Club, (Club.id == Event.club_id) & can_see_club(VIEWER_ID))
    .outerjoin(own_rsvp, (own_rsvp.event_id == Event.id) & (own_rsvp.user_id == VIEWER_ID))
    .where(can_see_event(VIEWER_ID))
)
SELECT_SUMMARIES = SELECT_VISIBLE_EVENTS.where(is_in_parameter(Event.id, "event_ids"))
SELECT_DETAIL = SELECT_VISIBLE_EVENTS.where(Event.id == bindparam("event_id")).add_columns(
    count_rsvps(RsvpStatus.INTERESTED).label("interested_count"),
    count_rsvps(RsvpStatus.WAITLISTED).label("waitlist_count"),
    count_rsvps(RsvpStatus.WAITLISTED)
    .where(tuple_(Rsvp.updated_at, Rsvp.user_id) <= tuple_(own_rsvp.updated_at, own_rsvp.user_id))
    .label("waitlist_rank"),
    is_banned_from_event(VIEWER_ID, Event.id).label("is_banned"),
    can_add_gallery_items(VIEWER_ID).label("can_add_photos"),
)


def get_preview_ids(row: Row[*tuple[Any, ...]]) -> list[UUID]:
    return (row.friend_ids or [])[:FRIEND_PREVIEW_COUNT]


def build_summary_fields(
    session: Session, row: Row[*tuple[Any, ...]], users: dict[UUID, UserSummary]
) -> dict[str, Any]:
    settings = get_runtime(session).settings
    return row._asdict() | {
        "venue": EventVenue(id=row.venue_id, name=row.venue_name) if row.venue_name else None,
        "address": row.venue_address or row.address,
        "distance_km": round(row.distance_km),
        "club": EventClub(id=row.club_id, name=row.club_name) if row.club_name else None,
        "cover": decode_media_object(settings, row.cover_json) if row.cover_json else None,
        "friend_count": len(row.friend_ids or []),
        "friends_going": [users[user_id] for user_id in get_preview_ids(row) if user_id in users],
    }


def load_event_summaries(
    session: Session,
    viewer_id: UUID,
    event_ids: Iterable[UUID],
    *,
    origin_lat: float | None = None,
    origin_lng: float | None = None,
) -> dict[UUID, EventSummary]:
    """Load summaries in at most two statements, in the order of `event_ids`.

    Events that the viewer may not see are left out.
    """
    ordered_ids = list(event_ids)
    if not ordered_ids:
        return {}
    parameters = {
        "viewer_id": viewer_id,
        "event_ids": ordered_ids,
        "origin_lat": origin_lat,
        "origin_lng": origin_lng,
    }
    rows = {row.id: row for row in session.execute(SELECT_SUMMARIES, parameters)}
    friend_ids = [user_id for row in rows.values() for user_id in get_preview_ids(row)]
    users = load_user_summaries(session, viewer_id, friend_ids)
    return {
        event_id: EventSummary.model_validate(build_summary_fields(session, rows[event_id], users))
        for event_id in ordered_ids
        if event_id in rows
    }


def load_event_detail(session: Session, viewer_id: UUID, event_id: UUID) -> EventDetail:
    row = session.execute(
        SELECT_DETAIL,
        {"viewer_id": viewer_id, "event_id": event_id, "origin_lat": None, "origin_lng": None},
    ).one_or_none()
    if row is None:
        raise NotFoundError("Event")
    users = load_user_summaries(session, viewer_id, [row.organiser_id, *get_preview_ids(row)])
    removed_ids = [event_id] if row.state is EventState.REMOVED else []
    removal_reasons = load_removal_reasons(session, TargetType.EVENT, removed_ids)
    is_waitlisted = row.rsvp_status is RsvpStatus.WAITLISTED
    return EventDetail.model_validate(
        build_summary_fields(session, row, users)
        | {
            "organiser": users[row.organiser_id],
            "waitlist_position": row.waitlist_rank if is_waitlisted else None,
            "removal_reason": removal_reasons.get(event_id),
        }
    )
