import pytest

from tests.support.reports import create_post, decide_first_case, list_notices, send_report


@pytest.fixture
def suspended_alice(alice, bob, moderator):
    send_report(bob, create_post(alice))
    decide_first_case(moderator, "suspend")
    return alice


def search_member_ids(moderator, query):
    page = moderator.get("/moderation/members", params={"query": query}).json()
    return [member["id"] for member in page["items"]]


def list_audit_entries(moderator, **parameters):
    return moderator.get("/moderation/audit-log", params=parameters).json()["items"]


def test_look_up_ignores_accents(create_member, moderator):
    member = create_member("László")

    assert search_member_ids(moderator, "laszlo") == [member.id]


def test_look_up_matches_only_a_whole_address(alice, moderator):
    assert search_member_ids(moderator, alice.email.upper()) == [alice.id]
    assert search_member_ids(moderator, "@example.com") == []


def test_empty_query_lists_suspended_members(suspended_alice, moderator):
    assert search_member_ids(moderator, "") == [suspended_alice.id]


def test_unsuspension_restores_access(suspended_alice, moderator):
    moderator.delete(f"/moderation/members/{suspended_alice.id}/suspension").raise_for_status()

    assert suspended_alice.get("/feed").status_code == 200
    assert not list_notices(suspended_alice)[0]["isActive"]


def test_unsuspending_an_active_member_is_refused(alice, moderator):
    assert moderator.delete(f"/moderation/members/{alice.id}/suspension").status_code == 409


def test_audit_log_names_the_moderator_newest_first(suspended_alice, moderator):
    moderator.delete(f"/moderation/members/{suspended_alice.id}/suspension")

    entries = [(entry["kind"], entry["moderator"]["id"]) for entry in list_audit_entries(moderator)]
    assert entries == [("unsuspend", moderator.id), ("suspend", moderator.id)]


def test_history_lists_one_members_entries(suspended_alice, bob, moderator):
    assert len(list_audit_entries(moderator, subjectId=suspended_alice.id)) == 1
    assert list_audit_entries(moderator, subjectId=bob.id) == []
