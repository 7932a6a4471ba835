import csv
from datetime import timedelta
from pathlib import Path
from random import Random
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from clasp.clock import get_current_time
from clasp.clubs.models import Club
from clasp.events.models import Event
from clasp.posts.models import Comment, Post, PostAudience, PostKind, PostLike
from clasp.posts.policy import can_see_post
from clasp.users.models import User
from dev.seed.images import store_demo_image
from dev.seed.members import Members
from dev.seed.videos import store_demo_video

# Comments as (author, text), keyed by the first words of their post.
COMMENTS = {
    "What a night": [
        ("Amara", "Best one yet. My feet disagree."),
        ("Piet", "The cloakroom found a glove I lost in March."),
        ("Robin", "My first one, and I have never felt so welcome."),
        ("Jonas", "That is what we do it for. See you on Sunday."),
    ],
    "Two spots left": [("Noor", "I will bring the snacks."), ("Robin", "Is one still free?")],
    "Fresh off the bench": [
        ("Marco", "I do not need another one. What colours does it come in?"),
        ("Greta", "Black, and a darker black."),
    ],
    "Does anyone have a tailor": [("Nico", "Bring it on Saturday, I have glue and a roller.")],
    "Doors open at ten": [("Amara", "I am on the door until one. Come and say hi.")],
    "Six months in Berlin": [("Amara", "We are keeping you."), ("Jonas", "Only six?")],
    "First proper bootblacking": [("Deniz", "That toe cap! Teach me.")],
}


def resolve_audience(session: Session, name: str) -> tuple[PostAudience, UUID | None, UUID | None]:
    """Return the audience, club id and event id for an audience value, club name or event title."""
    if name in (PostAudience.PUBLIC, PostAudience.FRIENDS):
        return PostAudience(name), None, None
    if club_id := session.scalar(select(Club.id).where(Club.name == name)):
        return PostAudience.CLUB, club_id, None
    event_id = session.scalars(select(Event.id).where(Event.title == name)).one()
    return PostAudience.EVENT, None, event_id


def create_demo_post(session: Session, author: User, row: dict[str, str]) -> Post:
    audience, club_id, event_id = resolve_audience(session, row["audience"])
    store_media = store_demo_video if row["media_kind"] == "video" else store_demo_image
    post = Post(
        author_id=author.id,
        client_id=uuid4().hex,
        kind=PostKind(row["kind"]),
        text=row["text"],
        media_keys=[store_media(session, author.id, name) for name in row["images"].split()],
        audience=audience,
        club_id=club_id,
        event_id=event_id,
        created_at=get_current_time() - timedelta(minutes=int(row["age_minutes"])),
    )
    session.add(post)
    session.flush()
    return post


def add_likes(session: Session, post: Post, max_like_count: int, random: Random) -> None:
    reader_ids = session.scalars(
        select(User.id)
        .join(Post, Post.id == post.id)
        .where(can_see_post(User.id), User.id != post.author_id)
        .order_by(User.display_name)
    ).all()
    liker_ids = random.sample(reader_ids, min(max_like_count, len(reader_ids)))
    session.add_all(PostLike(post_id=post.id, user_id=user_id) for user_id in liker_ids)


def add_comments(session: Session, members: Members, post: Post) -> None:
    comments = next((items for start, items in COMMENTS.items() if post.text.startswith(start)), [])
    session.add_all(
        Comment(
            post_id=post.id,
            author_id=members[name].id,
            client_id=uuid4().hex,
            text=text,
            created_at=post.created_at + timedelta(minutes=2 * position),
        )
        for position, (name, text) in enumerate(comments, start=1)
    )


def seed_posts(session: Session, members: Members) -> None:
    random = Random(3)
    with Path(__file__).with_name("posts.csv").open(encoding="utf-8") as source:
        for row in csv.DictReader(source):
            post = create_demo_post(session, members[row["author"]], row)
            add_likes(session, post, int(row["like_count"]), random)
            add_comments(session, members, post)
