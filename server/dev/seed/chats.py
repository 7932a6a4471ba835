from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from sqlalchemy.orm import Session

from clasp.chat.models import Conversation, Message, MessageKind, MessageState, Participant
from clasp.clock import get_current_time
from clasp.media.models import Media
from clasp.media.uploads import store_upload
from clasp.runtime import get_runtime
from clasp.users.models import User
from dev.seed.images import store_demo_image
from dev.seed.members import Members
from dev.seed.voice_notes import synthesize_voice_note

MESSAGE_INTERVAL = timedelta(minutes=2)


@dataclass(frozen=True)
class DemoMessage:
    sender_name: str
    body: str | None = None
    image_name: str | None = None
    voice_seconds: int = 0
    # Without an image, a disappearing message has already expired.
    disappearing: bool = False
    is_unread: bool = False


# The pair's names, the age of the last message, and the messages.
THREADS = [
    (
        ("Robin", "Amara"),
        timedelta(minutes=4),
        [
            DemoMessage("Amara", "Are you coming on Saturday?"),
            DemoMessage("Robin", "Wouldn't miss it"),
            DemoMessage("Amara", image_name="party-1"),
            DemoMessage("Amara", voice_seconds=18),
            DemoMessage("Amara", disappearing=True),
            DemoMessage("Amara", image_name="party-3", disappearing=True, is_unread=True),
            DemoMessage("Amara", "See you at the door at ten?", is_unread=True),
        ],
    ),
    (
        ("Robin", "Piet"),
        timedelta(minutes=37),
        [
            DemoMessage("Robin", "How do I get salt stains out of a good pair of boots?"),
            DemoMessage("Piet", voice_seconds=24, is_unread=True),
        ],
    ),
    (
        ("Robin", "Sasha"),
        timedelta(hours=3),
        [
            DemoMessage("Robin", "Did you find an outfit?"),
            DemoMessage("Sasha", image_name="festival-2", disappearing=True),
        ],
    ),
    (
        ("Robin", "Jonas"),
        timedelta(days=1),
        [
            DemoMessage("Jonas", "Thanks for offering to help with the cloakroom."),
            DemoMessage("Jonas", "Briefing is at nine. Ready for your first shift?"),
            DemoMessage("Robin", "Boots are polished"),
        ],
    ),
    (
        ("Robin", "Imani"),
        timedelta(days=1, hours=2),
        [
            DemoMessage("Robin", "Do I need a partner for the beginners' class?"),
            DemoMessage("Imani", "No, half the room comes alone. Just bring comfortable clothes."),
        ],
    ),
    (
        ("Robin", "Marco"),
        timedelta(days=3),
        [DemoMessage("Marco", "Found our next bar"), DemoMessage("Marco", image_name="bar-2")],
    ),
    (("Robin", "Theo"), timedelta(days=6), [DemoMessage("Theo", "Thanks for vouching!")]),
    (
        ("Robin", "Lena"),
        timedelta(days=9),
        [DemoMessage("Robin", "Antwerp or Amsterdam?"), DemoMessage("Lena", "Antwerp it is")],
    ),
    (
        ("Amara", "Jonas"),
        timedelta(minutes=50),
        [
            DemoMessage("Jonas", "Can you take the door until one?"),
            DemoMessage("Amara", "Yes. Send me the list the day before.", is_unread=True),
        ],
    ),
    (
        ("Amara", "Noor"),
        timedelta(hours=5),
        [DemoMessage("Noor", "The awareness team meets at half past nine.", is_unread=True)],
    ),
    (
        ("Noor", "Imani"),
        timedelta(days=2),
        [
            DemoMessage("Noor", "Could I borrow two ropes on Sunday?"),
            DemoMessage("Imani", "Of course, I'll put them aside.", is_unread=True),
        ],
    ),
]


def store_demo_media(session: Session, sender: User, demo: DemoMessage) -> Media | None:
    if demo.image_name:
        media = session.get_one(Media, store_demo_image(session, sender.id, demo.image_name))
        media.is_served = not demo.disappearing
        return media
    if demo.voice_seconds:
        source = synthesize_voice_note(demo.voice_seconds)
        media = store_upload(get_runtime(session).settings, sender.id, source)
        media.attached_at = get_current_time()
        session.add(media)
        session.flush()
        return media
    return None


def build_message(session: Session, sender: User, demo: DemoMessage) -> Message:
    media = store_demo_media(session, sender, demo)
    media_kind = MessageKind.VOICE if demo.voice_seconds else MessageKind.IMAGE
    return Message(
        sender_id=sender.id,
        client_id=uuid4().hex,
        kind=MessageKind.TEXT if demo.body else media_kind,
        body=demo.body,
        media_key=media.key if media else None,
        media_sha256=media.sha256 if media else None,
        disappearing=demo.disappearing,
        state=MessageState.EXPIRED if demo.disappearing and not media else MessageState.SENT,
    )


def seed_chats(session: Session, members: Members) -> None:
    for names, age, demos in THREADS:
        last_message_at = get_current_time() - age
        conversation = Conversation(
            member_ids=sorted(members[name].id for name in names),
            last_sequence_number=len(demos),
            last_message_at=last_message_at,
        )
        session.add(conversation)
        session.flush()
        for name, peer_name in (names, names[::-1]):
            unread_count = sum(demo.is_unread for demo in demos if demo.sender_name == peer_name)
            session.add(
                Participant(
                    conversation_id=conversation.id,
                    user_id=members[name].id,
                    peer_id=members[peer_name].id,
                    last_read_sequence_number=len(demos) - unread_count,
                )
            )
        for sequence_number, demo in enumerate(demos, start=1):
            message = build_message(session, members[demo.sender_name], demo)
            message.conversation_id = conversation.id
            message.sequence_number = sequence_number
            message.created_at = last_message_at - (len(demos) - sequence_number) * MESSAGE_INTERVAL
            session.add(message)
