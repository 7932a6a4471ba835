from datetime import timedelta

from tests.support.servers import find_free_port
from tests.support.sign_in import build_headers, request_code, sign_in

EMAIL = "sam@example.org"


def verify_code(client, code):
    return client.post("/auth/verify", json={"email": EMAIL, "code": code})


def post_code_request(client, email=EMAIL):
    return client.post("/auth/code", json={"email": email})


def test_address_spellings_share_one_account(client, inbox):
    first_tokens = sign_in(client, inbox, "Sam@Example.org")
    second_tokens = sign_in(client, inbox, "sam@example.org ")

    first_profile = client.get("/me", headers=build_headers(first_tokens)).json()
    second_profile = client.get("/me", headers=build_headers(second_tokens)).json()
    assert first_profile["id"] == second_profile["id"]


def test_address_spellings_share_one_rate_limit(client):
    for _ in range(5):
        post_code_request(client, "Sam@Example.org")

    assert post_code_request(client, "sam@example.org ").status_code == 429


def test_sixth_request_within_an_hour_names_the_retry_time(client, clock):
    post_code_request(client)
    clock.shift(timedelta(minutes=20))
    for _ in range(4):
        post_code_request(client)

    response = post_code_request(client)

    assert response.status_code == 429
    assert 2300 < int(response.headers["Retry-After"]) <= 2400


def test_rate_limit_ends_after_an_hour(client, clock):
    for _ in range(5):
        post_code_request(client)
    clock.shift(timedelta(hours=1))

    assert post_code_request(client).status_code == 204


def test_requests_from_one_ip_address_are_limited(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "code_requests_per_ip_per_hour", 2)

    statuses = [post_code_request(client, f"user{i}@example.org").status_code for i in range(3)]

    assert statuses == [204, 204, 429]


def test_code_pasted_with_a_space_is_accepted(client, inbox):
    code = request_code(client, inbox, EMAIL)

    assert verify_code(client, f"{code[:3]} {code[3:]}").status_code == 200


def test_code_is_single_use(client, inbox):
    code = request_code(client, inbox, EMAIL)
    verify_code(client, code)

    assert verify_code(client, code).status_code == 400


def test_code_expires_after_ten_minutes(client, inbox, clock):
    code = request_code(client, inbox, EMAIL)
    clock.shift(timedelta(minutes=10))

    assert verify_code(client, code).json()["code"] == "invalid_code"


def test_five_wrong_attempts_invalidate_the_code(client, inbox):
    code = request_code(client, inbox, EMAIL)
    for _ in range(5):
        verify_code(client, "wrong")

    assert verify_code(client, code).status_code == 400


def test_known_and_unknown_addresses_get_the_same_response(client, alice):
    known, unknown = post_code_request(client, alice.email), post_code_request(client)

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


def test_mail_uses_the_requested_language(client, inbox):
    client.post("/auth/code", json={"email": EMAIL, "language": "de"})

    assert inbox.messages[0].subject == "Dein Clasp-Code"


def test_smtp_outage_does_not_use_up_the_rate_limit(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "smtp_port", find_free_port())

    error_codes = {post_code_request(client).json()["code"] for _ in range(6)}

    assert error_codes == {"mail_unavailable"}
