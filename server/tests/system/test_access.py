"""Calls every route of the OpenAPI document with too little access.

A new route fails here until it refuses these callers or is added to the matching set.
"""

import json
import re
from pathlib import Path
from uuid import uuid4

from clasp.users.models import AgeStatus, UserStatus

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
ROUTES = {f"{method.upper()} {path}" for path, item in DOCUMENT["paths"].items() for method in item}

PUBLIC_ROUTES = {
    "GET /health",
    "GET /operator",
    "GET /files/{key}/{variant}",
    "POST /auth/code",
    "POST /auth/verify",
    "POST /auth/refresh",
    "POST /auth/sign-out",
}
ACCOUNT_ROUTES = PUBLIC_ROUTES | {
    "GET /me",
    "DELETE /me",
    "DELETE /me/sessions",
    "GET /me/export",
    "GET /me/standing",
    "POST /me/notices/{noticeId}/appeal",
}
AGE_CHECK_ROUTES = {"GET /age-check", "POST /age-check"}
SETUP_ROUTES = {
    "GET /cities",
    "GET /cities/nearest",
    "GET /discover/city-labels",
    "GET /kinks",
    "GET /media/{key}",
    "POST /media",
    "POST /me/profile",
}


def find_open_routes(caller, routes):
    """Return the routes that answer neither 401 nor 403."""
    open_routes = set()
    for route in routes:
        method, path = route.split()
        response = caller.request(method, re.sub(r"\{\w+\}", str(uuid4()), path), json={})
        if response.status_code not in (401, 403):
            open_routes.add(route)
    return open_routes


def test_anonymous_caller_reaches_only_the_public_routes(client):
    assert find_open_routes(client, ROUTES - PUBLIC_ROUTES) == set()


def test_pending_account_reaches_only_its_account_and_the_age_check(create_member):
    applicant = create_member(age_status=AgeStatus.PENDING, profile_completed_at=None)

    assert find_open_routes(applicant, ROUTES - ACCOUNT_ROUTES) == AGE_CHECK_ROUTES


def test_account_without_a_profile_reaches_only_the_setup_routes(create_member):
    applicant = create_member(profile_completed_at=None)

    assert find_open_routes(applicant, ROUTES - ACCOUNT_ROUTES) == AGE_CHECK_ROUTES | SETUP_ROUTES


def test_suspended_moderator_reaches_only_the_account_routes(create_member):
    suspended = create_member(status=UserStatus.SUSPENDED, is_moderator=True)

    assert find_open_routes(suspended, ROUTES - ACCOUNT_ROUTES) == set()


def test_member_reaches_no_moderation_route(alice):
    moderation_routes = {route for route in ROUTES if " /moderation/" in route}

    assert moderation_routes
    assert find_open_routes(alice, moderation_routes) == set()
