from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path, Query

from clasp.auth.dependencies import Viewer
from clasp.dependencies import RequestSession
from clasp.events.schemas import EventSummary
from clasp.pagination import Page, Paging
from clasp.trips import people, queries, service
from clasp.trips.models import Trip
from clasp.trips.schemas import OwnTrip, SharedTrip, TripCreation, TripFriend, TripUpdate
from clasp.users.dependencies import UserId
from clasp.users.schemas import UserSummary

router = APIRouter(tags=["trips"])

TripId = Annotated[UUID, Path(alias="tripId")]


def get_requested_trip(trip_id: TripId, viewer: Viewer, session: RequestSession) -> Trip:
    return service.get_own_trip(session, viewer.id, trip_id)


def lock_requested_trip(trip_id: TripId, viewer: Viewer, session: RequestSession) -> Trip:
    return service.get_own_trip(session, viewer.id, trip_id, for_update=True)


RequestedTrip = Annotated[Trip, Depends(get_requested_trip)]
LockedTrip = Annotated[Trip, Depends(lock_requested_trip)]


@router.get("/trips")
def list_own_trips(
    page: Paging,
    viewer: Viewer,
    session: RequestSession,
    is_past: Annotated[bool, Query(alias="isPast")] = False,
) -> Page[OwnTrip]:
    """List trips that have not ended, earliest first; with `isPast`, ended ones, latest first."""
    return queries.list_own_trips(session, viewer.id, page, is_past=is_past)


@router.post("/trips", status_code=201)
def create_trip(creation: TripCreation, viewer: Viewer, session: RequestSession) -> OwnTrip:
    return queries.describe_trip(session, service.create_trip(session, viewer.id, creation))


@router.get("/trips/{tripId}")
def get_trip(trip: RequestedTrip, session: RequestSession) -> OwnTrip:
    return queries.describe_trip(session, trip)


@router.patch("/trips/{tripId}")
def update_trip(changes: TripUpdate, trip: LockedTrip, session: RequestSession) -> OwnTrip:
    service.save_trip(session, trip, changes)
    return queries.describe_trip(session, trip)


@router.delete("/trips/{tripId}", status_code=204)
def delete_trip(trip: LockedTrip, session: RequestSession) -> None:
    session.delete(trip)


@router.get("/trips/{tripId}/events")
def list_trip_events(
    trip: RequestedTrip, page: Paging, viewer: Viewer, session: RequestSession
) -> Page[EventSummary]:
    return queries.list_trip_events(session, viewer, trip, page)


@router.get("/trips/{tripId}/friends")
def list_trip_friends(
    trip: RequestedTrip, page: Paging, session: RequestSession
) -> Page[TripFriend]:
    """List friends who live at the destination or visit it on a day of the trip."""
    return people.list_friends(session, trip, page)


@router.get("/trips/{tripId}/travellers")
def list_trip_travellers(
    trip: RequestedTrip, page: Paging, session: RequestSession
) -> Page[UserSummary]:
    """List non-friends who visit the destination in a week of the trip."""
    return people.list_travellers(session, trip, page)


@router.get("/users/{userId}/trips")
def list_user_trips(user_id: UserId, viewer: Viewer, session: RequestSession) -> Page[SharedTrip]:
    """A non-friend receives only trips that are under way or overlap their own, without dates."""
    return people.list_shared_trips(session, viewer.id, user_id)
