import json
from datetime import timedelta

import pytest
from pydantic import SecretStr

from clasp.clock import get_current_time


def build_receipt(kind="monthly", minutes_ago=0):
    occurred_at = get_current_time() - timedelta(minutes=minutes_ago)
    content = {"subscriptionId": "store-1", "kind": kind, "occurredAt": occurred_at.isoformat()}
    return {"receipt": json.dumps(content)}


def submit_receipt(member, receipt):
    return member.post("/billing/receipts", json=receipt)


def is_member(member):
    return member.get("/me").json()["isMember"]


@pytest.fixture
def send_store_event(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "billing_events_token", SecretStr("store-token"))
    return lambda receipt, token="store-token": client.post(
        "/billing/events", json=receipt, headers={"Authorization": f"Bearer {token}"}
    )


def test_verified_receipt_starts_a_membership(alice):
    submit_receipt(alice, build_receipt())

    assert is_member(alice)


def test_forged_receipt_is_refused(alice):
    assert submit_receipt(alice, {"receipt": "forged"}).json()["code"] == "invalid_receipt"


def test_profile_update_cannot_set_a_membership(alice):
    alice.patch("/me", json={"isMember": True, "memberUntil": "2099-01-01T00:00:00Z"})

    assert not is_member(alice)


def test_renewal_delivered_twice_is_applied_once(alice):
    renewal = build_receipt()

    assert submit_receipt(alice, renewal).json() == submit_receipt(alice, renewal).json()


def test_renewal_delivered_after_its_refund_changes_nothing(alice, send_store_event):
    submit_receipt(alice, build_receipt(minutes_ago=10))
    send_store_event(build_receipt("refund", minutes_ago=1))

    submit_receipt(alice, build_receipt(minutes_ago=5))

    assert not is_member(alice)


def test_receipt_belongs_to_one_account(alice, bob):
    submit_receipt(alice, build_receipt(minutes_ago=1))

    assert submit_receipt(bob, build_receipt()).json()["code"] == "receipt_in_use"


def test_membership_ends_when_its_period_does(alice, clock):
    submit_receipt(alice, build_receipt())

    clock.shift(timedelta(days=31))

    assert not is_member(alice)


def test_store_event_requires_the_events_token(send_store_event):
    assert send_store_event(build_receipt(), token="wrong").status_code == 401
