import pytest

from clasp.users.models import AgeStatus


@pytest.fixture
def create_applicant(create_member):
    return lambda **columns: create_member(
        age_status=AgeStatus.PENDING, profile_completed_at=None, **columns
    )


def run_age_check(applicant):
    applicant.post("/age-check")
    return [applicant.get("/age-check").json()["status"] for _ in range(3)]


def test_pending_account_cannot_read_community_data(create_applicant):
    response = create_applicant().get("/kinks")

    assert (response.status_code, response.json()["code"]) == (403, "age_check_required")


def test_passed_check_is_stored(create_applicant):
    applicant = create_applicant()

    assert run_age_check(applicant) == ["pending", "pending", "passed"]
    assert applicant.get("/me").json()["ageStatus"] == "passed"


def test_failed_check_cannot_be_restarted(create_applicant):
    applicant = create_applicant(email="fail-age@example.com")
    run_age_check(applicant)

    assert applicant.post("/age-check").status_code == 409


def test_provider_failure_keeps_the_status_pending(create_applicant, runtime, monkeypatch):
    def raise_timeout(user_id):
        raise TimeoutError

    monkeypatch.setattr(runtime.providers.age_check, "get_status", raise_timeout)

    assert create_applicant().get("/age-check").json() == {"status": "pending"}
