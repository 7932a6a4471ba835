import pytest

from tests.support import reports


@pytest.fixture(params=["post", "comment"])
def target(request, alice):
    return reports.CONTENT_BUILDERS[request.param](alice)


@pytest.fixture
def removed_target(target, bob, moderator):
    reports.send_report(bob, target)
    reports.decide_first_case(moderator, "remove", reason="explicit")
    return target


def get_content(viewer, target):
    body = viewer.get(target.path).json()
    return body["items"][0] if target.type == "comment" else body


def test_author_sees_the_removal_with_its_reason(alice, removed_target):
    content = get_content(alice, removed_target)

    assert (content["state"], content["removalReason"]) == ("removed", "explicit")


def test_others_do_not_see_removed_content(bob, removed_target):
    assert not removed_target.is_visible_to(bob)


def test_author_sees_hidden_content_as_under_review(alice, target, create_member):
    reports.send_three_reports(create_member, target)

    assert get_content(alice, target)["isUnderReview"]
