from uuid import UUID

from clasp.chat.service import set_message_removed
from tests.support.chat import (
    get_unread_count,
    list_conversations,
    list_messages,
    mark_read,
    open_conversation,
    store_message,
)


def test_pair_has_one_conversation(alice, bob, conversation_id):
    assert open_conversation(bob, alice) == conversation_id


def test_conversation_with_oneself_is_refused(alice):
    assert alice.post("/conversations", json={"userId": alice.id}).status_code == 422


def test_empty_conversation_is_unlisted(bob, conversation_id):
    assert list_conversations(bob) == []


def test_list_pages_by_latest_message(alice, bob, carol, conversation_id):
    store_message(carol, open_conversation(carol, alice), body="Older")
    store_message(bob, conversation_id, body="Newer")

    page = alice.get("/conversations?limit=1").json()
    conversations = page["items"] + list_conversations(alice, cursor=page["nextCursor"])

    assert [item["lastMessage"]["body"] for item in conversations] == ["Newer", "Older"]


def test_search_ignores_accents(alice, bob, create_member, conversation_id):
    store_message(bob, conversation_id, body="Hello")
    store_message(alice, open_conversation(alice, create_member("László")), body="Hello")

    [conversation] = list_conversations(alice, query="laszlo")

    assert conversation["peer"]["displayName"] == "László"


def test_unread_count_covers_received_messages_after_the_marker(alice, bob, conversation_id):
    mark_read(bob, store_message(alice, conversation_id, body="Read"))
    store_message(alice, conversation_id, body="Unread")
    store_message(bob, conversation_id, body="Own")

    assert list_conversations(bob)[0]["unreadCount"] == get_unread_count(bob) == 1


def test_badge_leaves_out_a_muted_conversation(alice, bob, conversation_id):
    store_message(alice, conversation_id, body="Hello")

    bob.patch(f"/conversations/{conversation_id}", json={"isMuted": True})

    assert get_unread_count(bob) == 0


def test_deleting_a_thread_affects_only_oneself(alice, bob, conversation_id):
    message = store_message(alice, conversation_id, body="Hello")

    bob.delete(f"/conversations/{conversation_id}")

    assert list_conversations(bob) == list_messages(bob, conversation_id) == []
    assert list_messages(alice, conversation_id) == [message]


def test_new_message_lists_a_deleted_thread_without_its_history(alice, bob, conversation_id):
    store_message(alice, conversation_id, body="Old")
    bob.delete(f"/conversations/{conversation_id}")

    message = store_message(alice, conversation_id, body="New")

    assert list_conversations(bob)[0]["unreadCount"] == 1
    assert list_messages(bob, conversation_id) == [message]


def test_removed_message_remains_for_its_sender_only(alice, bob, conversation_id, runtime):
    message = store_message(alice, conversation_id, body="Hello")

    with runtime.open_transaction() as session:
        set_message_removed(session, UUID(message["id"]), is_removed=True)

    assert list_messages(alice, conversation_id) == [message | {"state": "removed", "body": None}]
    assert list_messages(bob, conversation_id) == []


def test_thread_list_stays_within_the_statement_limit(alice, create_member, count_statements):
    for _ in range(5):
        store_message(alice, open_conversation(alice, create_member()), body="Hello")

    assert count_statements(lambda: list_conversations(alice)) <= 5
