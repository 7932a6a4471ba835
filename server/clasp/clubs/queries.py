"""Reads clubs as one viewer sees them."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Double,
    Integer,
    Row,
    Select,
    Text,
    Uuid,
    bindparam,
    case,
    exists,
    func,
    or_,
    select,
    tuple_,
)
from sqlalchemy.orm import Session, aliased

from clasp.clubs.models import Club, ClubBan, ClubJoinRequest, ClubMember, ClubScope, ClubState
from clasp.clubs.policy import can_see_club, can_see_club_member, is_club_admin
from clasp.clubs.schemas import ClubDetail, ClubSearch, ClubSummary, ClubViewerStatus
from clasp.errors import NotFoundError
from clasp.geo import compute_distance_km
from clasp.media.objects import decode_media_object, select_media_json
from clasp.moderation.audit import load_removal_reasons
from clasp.pagination import CursorCodec, Page, PageRequest
from clasp.reports.models import TargetType
from clasp.runtime import get_runtime
from clasp.search import contains_text, normalize_text
from clasp.users.models import ProfileField, User
from clasp.users.summaries import get_visible_user, load_user_summaries
from clasp.visibility import VIEWER_ID
from clasp.visibility.users import can_see_field, can_see_user_id

# Longer than any distance on Earth, so clubs without a distance sort last.
UNKNOWN_DISTANCE_KM = 100_000.0
CLUB_CURSOR = CursorCodec(tuple[float, UUID])
FIRST_PAGE_KEY = (-1.0, UUID(int=0))

VIEWER_MEMBERSHIP = aliased(ClubMember)
IS_JOINED = VIEWER_MEMBERSHIP.user_id.is_not(None)
DISTANCE_KM = compute_distance_km(
    Club.lat, Club.lng, bindparam("lat", type_=Double), bindparam("lng", type_=Double)
)
SORT_DISTANCE_KM = func.coalesce(DISTANCE_KM, UNKNOWN_DISTANCE_KM)


def has_viewer_row(model: type[ClubJoinRequest | ClubBan]) -> ColumnElement[bool]:
    return exists().where(model.club_id == Club.id, model.user_id == VIEWER_ID)


SELECT_CLUBS: Select[*tuple[Any, ...]] = (
    select(
        Club,
        select_media_json(Club.cover_key).label("cover_json"),
        select(func.count()).where(ClubMember.club_id == Club.id).label("member_count"),
        VIEWER_MEMBERSHIP.role.label("viewer_role"),
        case(
            (IS_JOINED, ClubViewerStatus.JOINED.value),
            (has_viewer_row(ClubBan), ClubViewerStatus.BANNED.value),
            (has_viewer_row(ClubJoinRequest), ClubViewerStatus.REQUESTED.value),
            else_=ClubViewerStatus.NONE.value,
        ).label("viewer_status"),
    )
    .select_from(Club)
    .outerjoin(
        VIEWER_MEMBERSHIP,
        (VIEWER_MEMBERSHIP.club_id == Club.id) & (VIEWER_MEMBERSHIP.user_id == VIEWER_ID),
    )
    .where(can_see_club(VIEWER_ID))
)

SELECT_CLUB_DETAIL = SELECT_CLUBS.add_columns(
    select(User.id)
    .where(User.id == Club.owner_id, can_see_club_member(VIEWER_ID, Club.id))
    .label("visible_owner_id"),
    case(
        (
            is_club_admin(VIEWER_ID, Club.id),
            select(func.count())
            .where(
                ClubJoinRequest.club_id == Club.id,
                can_see_user_id(VIEWER_ID, ClubJoinRequest.user_id),
            )
            .scalar_subquery(),
        )
    ).label("join_request_count"),
    case(
        (
            Club.owner_id == VIEWER_ID,
            select(func.count())
            .where(ClubMember.club_id == Club.id, ~can_see_user_id(VIEWER_ID, ClubMember.user_id))
            .scalar_subquery(),
        )
    ).label("hidden_member_count"),
).where(Club.id == bindparam("club_id"))

# The cursor holds a club's id instead of its name, which would appear in access logs.
CURSOR_CLUB = aliased(Club)
CURSOR_ID = bindparam("cursor_id", type_=Uuid)
CURSOR_NAME = select(CURSOR_CLUB.name).where(CURSOR_CLUB.id == CURSOR_ID).scalar_subquery()
SORT_KEY = (SORT_DISTANCE_KM, normalize_text(Club.name), Club.id)
SELECT_CLUB_PAGE = (
    SELECT_CLUBS.add_columns(SORT_DISTANCE_KM.label("distance_km"))
    .where(
        tuple_(*SORT_KEY)
        > tuple_(bindparam("cursor_km", type_=Double), normalize_text(CURSOR_NAME), CURSOR_ID)
    )
    .order_by(*SORT_KEY)
    .limit(bindparam("row_limit", type_=Integer))
)

QUERY = bindparam("query", type_=Text)
SELECT_MATCHES = SELECT_CLUB_PAGE.where(
    Club.scope.in_(bindparam("scopes", expanding=True)),
    or_(QUERY == "", contains_text(Club.name, QUERY), contains_text(Club.city, QUERY)),
)
# Members keep their archived clubs; search offers only the active ones.
SEARCH_STATEMENTS_BY_IS_JOINED = {
    None: SELECT_MATCHES.where(Club.state == ClubState.ACTIVE),
    False: SELECT_MATCHES.where(Club.state == ClubState.ACTIVE, ~IS_JOINED),
    True: SELECT_MATCHES.where(IS_JOINED),
}

USER_MEMBERSHIP = aliased(ClubMember)
SELECT_USER_CLUBS = SELECT_CLUB_PAGE.where(
    Club.state == ClubState.ACTIVE,
    Club.id.in_(
        select(USER_MEMBERSHIP.club_id)
        .join(User, User.id == USER_MEMBERSHIP.user_id)
        .where(User.id == bindparam("user_id"), can_see_field(VIEWER_ID, ProfileField.CLUBS))
    ),
)


def build_club_summary(
    session: Session, row: Row[*tuple[Any, ...]], distance_km: float = UNKNOWN_DISTANCE_KM
) -> ClubSummary:
    club, cover = row.Club, row.cover_json
    return ClubSummary(
        id=club.id,
        name=club.name,
        scope=club.scope,
        state=club.state,
        city=club.city,
        cover=decode_media_object(get_runtime(session).settings, cover) if cover else None,
        requires_approval=club.requires_approval,
        member_count=row.member_count,
        viewer_status=row.viewer_status,
        viewer_role=row.viewer_role,
        distance_km=round(distance_km) if distance_km < UNKNOWN_DISTANCE_KM else None,
    )


def load_club_page(
    session: Session,
    statement: Select[*tuple[Any, ...]],
    parameters: Mapping[str, object],
    page: PageRequest,
) -> Page[ClubSummary]:
    cursor_km, cursor_id = CLUB_CURSOR.decode_cursor(page.cursor) if page.cursor else FIRST_PAGE_KEY
    paging = {"cursor_km": cursor_km, "cursor_id": cursor_id, "row_limit": page.limit + 1}
    rows, next_cursor = CLUB_CURSOR.split_page(
        session.execute(statement, {**parameters, **paging}).all(),
        page.limit,
        lambda row: (row.distance_km, row.Club.id),
    )
    items = [build_club_summary(session, row, row.distance_km) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


def search_clubs(
    session: Session, viewer_id: UUID, search: ClubSearch, page: PageRequest
) -> Page[ClubSummary]:
    """Sort by distance from the search's origin, if it has one, and then by name."""
    parameters = {
        "viewer_id": viewer_id,
        "query": search.query,
        "scopes": [search.scope] if search.scope else list(ClubScope),
        "lat": search.lat,
        "lng": search.lng,
    }
    statement = SEARCH_STATEMENTS_BY_IS_JOINED[search.is_joined]
    return load_club_page(session, statement, parameters, page)


def list_user_clubs(
    session: Session, viewer_id: UUID, user_id: UUID, page: PageRequest
) -> Page[ClubSummary]:
    """Return an empty page for hidden clubs, as for a user who has joined none."""
    get_visible_user(session, viewer_id, user_id)
    parameters = {"viewer_id": viewer_id, "user_id": user_id, "lat": None, "lng": None}
    return load_club_page(session, SELECT_USER_CLUBS, parameters, page)


def load_club_detail(session: Session, viewer_id: UUID, club_id: UUID) -> ClubDetail:
    row = session.execute(SELECT_CLUB_DETAIL, {"viewer_id": viewer_id, "club_id": club_id}).first()
    if row is None:
        raise NotFoundError("Club")
    owner_ids = [row.visible_owner_id] if row.visible_owner_id else []
    removed_ids = [club_id] if row.Club.state is ClubState.REMOVED else []
    return ClubDetail(
        **dict(build_club_summary(session, row)),
        description=row.Club.description,
        lat=row.Club.lat,
        lng=row.Club.lng,
        owner=load_user_summaries(session, viewer_id, owner_ids).get(row.visible_owner_id),
        join_request_count=row.join_request_count,
        hidden_member_count=row.hidden_member_count,
        removal_reason=load_removal_reasons(session, TargetType.CLUB, removed_ids).get(club_id),
    )
