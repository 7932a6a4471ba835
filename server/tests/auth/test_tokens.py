from datetime import timedelta

import pytest

from tests.support.sign_in import build_headers, sign_in


@pytest.fixture
def tokens(client, inbox):
    return sign_in(client, inbox, "sam@example.org")


def refresh_tokens(client, tokens):
    return client.post("/auth/refresh", json={"refreshToken": tokens["refreshToken"]})


def get_profile_status(client, tokens):
    return client.get("/me", headers=build_headers(tokens)).status_code


def test_access_token_expires(client, tokens, clock):
    clock.shift(timedelta(minutes=16))

    assert get_profile_status(client, tokens) == 401


def test_refresh_token_is_not_an_access_token(client, tokens):
    assert get_profile_status(client, {"accessToken": tokens["refreshToken"]}) == 401


def test_retry_after_a_lost_refresh_response_stays_signed_in(client, tokens, clock):
    refresh_tokens(client, tokens)
    clock.shift(timedelta(seconds=30))

    assert get_profile_status(client, refresh_tokens(client, tokens).json()) == 200


def test_two_tabs_that_refresh_together_can_both_refresh_again(client, tokens):
    tab_tokens = [refresh_tokens(client, tokens).json() for _ in range(2)]

    assert [refresh_tokens(client, pair).status_code for pair in tab_tokens] == [200, 200]


def test_late_reuse_of_a_refresh_token_revokes_the_auth_session(client, tokens, clock):
    rotated_tokens = refresh_tokens(client, tokens).json()
    clock.shift(timedelta(seconds=61))

    refresh_tokens(client, tokens)

    assert get_profile_status(client, rotated_tokens) == 401


def test_sign_out_takes_effect_on_the_next_request(client, tokens):
    client.post("/auth/sign-out", json={"refreshToken": tokens["refreshToken"]})

    assert get_profile_status(client, tokens) == 401


@pytest.mark.parametrize("token", ["", "a.b.c", "ü", "a" * 600])
def test_malformed_refresh_token_is_unauthorized(client, token):
    assert refresh_tokens(client, {"refreshToken": token}).status_code == 401
