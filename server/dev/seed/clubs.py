from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy.orm import Session

from clasp.clock import get_current_time
from clasp.clubs.models import Club, ClubJoinRequest, ClubMember, ClubRole, ClubScope
from dev.seed.images import store_demo_image
from dev.seed.members import CITY_COORDINATES, Members


@dataclass(frozen=True)
class DemoClub:
    """The first of `member_names` is the owner and the second is an admin."""

    name: str
    city: str | None
    cover: str
    description: str
    member_names: str
    applicant_names: str = ""


DEMO_CLUBS = [
    DemoClub(
        "Spree Leather Club",
        "Berlin",
        "rings-2",
        "Berlin's leather and gear club since 1998. We run a monthly party, a Sunday table and "
        "a bootblack stand. All genders welcome, no gear needed for your first visit.",
        "Jonas Piet Robin Amara Marco Rui Greta Deniz Kwame Walter Odile Henrik Mika Bruno Kai "
        "Toni Noor Sasha László Ada Carla Leila Nico Selin",
        "Felix Eli",
    ),
    DemoClub(
        "Berlin Rope Circle",
        "Berlin",
        "rope-2",
        "Peer practice every week and a beginners' class every month. Come alone or with a "
        "partner. We talk about consent and safety before anyone picks up a rope.",
        "Imani Noor Robin Priya Eli Sam Jo Zoe Yuki Pax Ruth",
    ),
    DemoClub(
        "Kreuzberg Sports Gear",
        "Berlin",
        "party-3",
        "Tracksuits, lycra and trainers. We run on Tuesdays and dance on Saturdays.",
        "Sasha Theo Lena Ines Felix Tom Stefan Omar Maja Noor",
    ),
    DemoClub(
        "Antwerp Gear Collective",
        "Antwerp",
        "city-2",
        "Locals who love showing visitors around. Drinks on the first Friday of the month.",
        "Malik Fleur Wout Jules Nadia",
    ),
    DemoClub(
        "Amsterdam Munch Society",
        "Amsterdam",
        "bar-3",
        "Everyday clothes, a long table and good conversation, every Thursday.",
        "Femke Bram Nadia",
    ),
    DemoClub(
        "European Rubber Alliance",
        None,
        "festival-2",
        "Rubber clubs and their members from across Europe. Share travel plans, tailors and "
        "care tips, and meet at the big weekends.",
        "Amara Nadia Nico László Fleur Wout Sven Leila Alex Ola Maja Jonas",
    ),
    DemoClub(
        "Leather Riders International",
        None,
        "coast-1",
        "Motorbike tours for people in leather, from the Baltic to the Algarve.",
        "Rui Matteo Jonas Henrik Duarte Iker Łukasz Walter",
        "Kai",
    ),
]


def create_demo_club(session: Session, members: Members, demo: DemoClub) -> Club:
    owner = members[demo.member_names.split()[0]]
    lat, lng = CITY_COORDINATES[demo.city] if demo.city else (None, None)
    club = Club(
        name=demo.name,
        description=demo.description,
        scope=ClubScope.LOCAL if demo.city else ClubScope.INTERNATIONAL,
        city=demo.city,
        lat=lat,
        lng=lng,
        owner_id=owner.id,
        cover_key=store_demo_image(session, owner.id, demo.cover),
        requires_approval=bool(demo.applicant_names),
    )
    session.add(club)
    session.flush()
    return club


def seed_clubs(session: Session, members: Members) -> None:
    roles_by_index = {0: ClubRole.OWNER, 1: ClubRole.ADMIN}
    for demo in DEMO_CLUBS:
        club = create_demo_club(session, members, demo)
        session.add_all(
            ClubMember(
                club_id=club.id,
                user_id=members[name].id,
                role=roles_by_index.get(index, ClubRole.MEMBER),
                created_at=get_current_time() - timedelta(days=19, hours=-index),
            )
            for index, name in enumerate(demo.member_names.split())
        )
        session.add_all(
            ClubJoinRequest(club_id=club.id, user_id=members[name].id)
            for name in demo.applicant_names.split()
        )
