import re
from uuid import uuid4

from tests.support.members import insert_block
from tests.support.reports import (
    create_post,
    list_cases,
    send_decision,
    send_report,
    send_three_reports,
)


def test_every_moderation_route_refuses_a_member(app, alice):
    statuses = {
        alice.request(method, re.sub(r"{\w+}", str(uuid4()), path)).status_code
        for path, operations in app.openapi()["paths"].items()
        if path.startswith("/moderation/")
        for method in operations
    }

    assert statuses == {403}


def test_reports_on_one_target_form_one_case(alice, bob, carol, moderator):
    post = create_post(alice)
    send_report(bob, post, "spam")
    send_report(carol, post, "explicit")

    assert [case["reasons"] for case in list_cases(moderator)] == [["spam", "explicit"]]


def test_queue_lists_underage_then_hidden_then_oldest(alice, bob, moderator, create_member):
    oldest, newer, hidden, underage = (create_post(alice) for _ in range(4))
    send_report(bob, oldest)
    send_report(bob, newer)
    send_three_reports(create_member, hidden)
    send_report(bob, underage, "underage")

    target_ids = [case["targetId"] for case in list_cases(moderator)]
    assert target_ids == [underage.id, hidden.id, oldest.id, newer.id]


def test_second_page_continues_the_queue(alice, bob, moderator):
    for reason in ["spam", "underage", "spam"]:
        send_report(bob, create_post(alice), reason)

    first_page = moderator.get("/moderation/cases?limit=2").json()
    second_page = moderator.get("/moderation/cases", params={"cursor": first_page["nextCursor"]})

    assert first_page["items"] + second_page.json()["items"] == list_cases(moderator)


def test_block_does_not_hide_a_case_from_the_moderator(alice, bob, moderator):
    send_report(bob, create_post(alice))
    insert_block(alice, moderator)

    assert list_cases(moderator)[0]["subject"]["displayName"] == "Alice"


def test_moderator_cannot_list_read_or_decide_their_own_case(bob, moderator, create_member):
    send_report(bob, create_post(moderator))
    [case] = list_cases(create_member(is_moderator=True))

    assert list_cases(moderator) == []
    assert moderator.get(f"/moderation/cases/{case['id']}").json()["code"] == "own_case"
    assert send_decision(moderator, case["id"], "dismiss").json()["code"] == "own_case"


def test_queue_runs_a_bounded_number_of_statements(bob, moderator, create_member, count_statements):
    for _ in range(10):
        send_report(bob, create_post(create_member()))

    assert count_statements(lambda: list_cases(moderator)) <= 8
