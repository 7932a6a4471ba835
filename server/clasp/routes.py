"""Assigns every router an access level, so that a new route is closed by default."""

from fastapi import APIRouter, Depends

from clasp import health
from clasp.account import router as account
from clasp.age_check import router as age_check
from clasp.auth import router as auth
from clasp.auth.dependencies import (
    require_account,
    require_adult,
    require_moderator,
    require_viewer,
)
from clasp.billing import router as billing
from clasp.blocking import router as blocking
from clasp.calendar import router as calendar
from clasp.chat import router as chat
from clasp.cities import router as cities
from clasp.clubs import router as clubs
from clasp.discover import router as discover
from clasp.errors import ErrorResponse
from clasp.events import router as events
from clasp.galleries import router as galleries
from clasp.kinks import router as kinks
from clasp.legal import router as legal
from clasp.media import router as media
from clasp.moderation import router as moderation
from clasp.notifications import router as notifications
from clasp.posts import router as posts
from clasp.profiles import router as profiles
from clasp.relationships import router as relationships
from clasp.reports import router as reports
from clasp.trips import router as trips
from clasp.users import router as users
from clasp.venues import router as venues
from clasp.verification import router as verification

MAX_JSON_BODY_BYTES = 256_000

PUBLIC_ROUTERS = [
    health.public_router,
    auth.public_router,
    legal.public_router,
    media.public_router,
]
# These routes wait on a client or a provider, so each checks access itself with DetachedAccount.
SELF_GATED_ROUTERS = [
    account.self_gated_router,
    age_check.self_gated_router,
    billing.self_gated_router,
    media.self_gated_router,
    reports.self_gated_router,
]
ACCOUNT_ROUTERS = [
    account.account_router,
    moderation.account_router,
    users.account_router,
]
ADULT_ROUTERS = [
    cities.adult_router,
    discover.adult_router,
    kinks.adult_router,
    users.adult_router,
]
# Routers are matched in order, so the most requested come first.
VIEWER_ROUTERS = [
    posts.router,
    chat.router,
    events.router,
    discover.router,
    profiles.router,
    calendar.router,
    notifications.router,
    account.router,
    blocking.router,
    clubs.router,
    galleries.router,
    relationships.router,
    reports.router,
    trips.router,
    users.router,
    venues.router,
    verification.router,
]
MODERATOR_ROUTERS = [
    moderation.moderator_router,
    venues.moderator_router,
    verification.moderator_router,
]


def create_api_router() -> APIRouter:
    api_router = APIRouter(
        max_body_size=MAX_JSON_BODY_BYTES,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
    )
    for routers, dependencies in (
        (VIEWER_ROUTERS, [Depends(require_viewer)]),
        (PUBLIC_ROUTERS + SELF_GATED_ROUTERS, []),
        (ACCOUNT_ROUTERS, [Depends(require_account)]),
        (ADULT_ROUTERS, [Depends(require_adult)]),
    ):
        for router in routers:
            api_router.include_router(router, dependencies=dependencies)
    for router in MODERATOR_ROUTERS:
        api_router.include_router(
            router, prefix="/moderation", dependencies=[Depends(require_moderator)]
        )
    return api_router
