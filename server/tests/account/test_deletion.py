import pytest
from sqlalchemy import select, text

from clasp.database import Base
from clasp.events.announcements import DELIVERY_JOB
from clasp.media.models import Media
from clasp.media.storage import get_media_directory
from clasp.users.models import User, UserStatus
from tests.support.activity import use_every_feature
from tests.support.chat import list_messages
from tests.support.events import create_event, send_rsvp
from tests.support.sign_in import build_headers, sign_in

MESSAGE_TABLES = {"conversations", "conversation_participants", "messages"}
MODERATION_TABLES = {"reports", "moderation_actions"}


@pytest.fixture
def conversation_id(alice, bob, carol, moderator):
    return use_every_feature(alice, bob, carol, moderator)


@pytest.fixture
def purge_alice(alice, purge_account):
    return lambda: purge_account(alice)


def find_tables_mentioning(runtime, value):
    with runtime.open_transaction() as session:
        return {
            name
            for name in Base.metadata.tables
            if session.scalar(
                text(f"SELECT count(*) FROM {name} AS row WHERE strpos(row::text, :value) > 0"),
                {"value": value},
            )
        }


@pytest.mark.usefixtures("conversation_id")
def test_purge_leaves_only_received_messages_and_moderation_records(alice, runtime, purge_alice):
    purge_alice()

    expected_tables = {"users"} | MESSAGE_TABLES | MODERATION_TABLES
    assert find_tables_mentioning(runtime, alice.id) == expected_tables


@pytest.mark.usefixtures("conversation_id")
def test_purge_empties_the_user_row(alice, runtime, purge_alice):
    purge_alice()

    with runtime.open_transaction() as session:
        user = session.get_one(User, alice.uuid)
    personal_values = [user.email, user.display_name, user.bio, user.birthday, user.city]
    assert not any([*personal_values, user.home_lat, user.kink_ids, user.photo_keys])


@pytest.mark.usefixtures("conversation_id")
def test_purge_deletes_every_uploaded_file(alice, runtime, purge_alice):
    with runtime.open_transaction() as session:
        keys = session.scalars(select(Media.key).where(Media.uploader_id == alice.uuid)).all()
    directories = [get_media_directory(runtime.settings, key) for key in keys]
    assert len([path for path in directories if path.exists()]) >= 6

    purge_alice()

    assert [path for path in directories if path.exists()] == []


def test_received_messages_outlive_the_purge(bob, conversation_id, purge_alice):
    purge_alice()

    assert "See you there" in [message["body"] for message in list_messages(bob, conversation_id)]


def test_deleted_profile_is_hidden_at_once(alice, bob):
    alice.delete("/me")

    assert bob.get(f"/users/{alice.id}").status_code == 404


def test_deletion_revokes_the_tokens(alice):
    alice.delete("/me")

    assert alice.get("/me").status_code == 401


def test_deletion_stops_serving_photos_at_once(alice, client):
    photo = alice.patch("/me", json={"photoKeys": [alice.upload_image()]}).json()["photos"][0]

    alice.delete("/me")

    assert client.get(photo["url"]).status_code == 404


def test_deletion_tells_attendees_that_the_event_is_cancelled(alice, bob, run_job):
    send_rsvp(bob, create_event(alice))

    alice.delete("/me")
    run_job(DELIVERY_JOB)

    assert bob.list_notification_kinds() == ["event_cancelled"]


def test_address_of_a_deleted_account_starts_a_new_one(alice, client, inbox):
    alice.delete("/me")

    tokens = sign_in(client, inbox, alice.email)

    assert client.get("/me", headers=build_headers(tokens)).json()["ageStatus"] == "pending"


def test_address_deleted_while_suspended_cannot_register_again(alice, client, inbox):
    alice.update_columns(status=UserStatus.SUSPENDED)
    alice.delete("/me")

    assert sign_in(client, inbox, alice.email)["code"] == "address_banned"
