from sqlalchemy.orm import Session

from dev.seed.members import Members


def seed_posts(session: Session, members: Members) -> None:
    pass
