import csv
from datetime import date, timedelta
from pathlib import Path
from random import Random

from sqlalchemy.orm import Session

from clasp.clock import get_current_time
from clasp.users.models import AgeStatus, User, UserActivity
from clasp.users.schemas import ProfileCreation
from clasp.users.service import complete_profile
from dev.seed.images import store_demo_image

# Seeded users by display name.
Members = dict[str, User]

CITY_COORDINATES = {
    "Amsterdam": (52.374, 4.890),
    "Antwerp": (51.220, 4.400),
    "Berlin": (52.520, 13.405),
    "Cologne": (50.933, 6.950),
    "Hamburg": (53.551, 9.993),
    "Lisbon": (38.725, -9.150),
    "Madrid": (40.417, -3.703),
    "Paris": (48.853, 2.349),
    "Warsaw": (52.230, 21.012),
}
TEST_LOGINS = {
    "Robin": "free@example.com",
    "Amara": "paid@example.com",
    "Jonas": "organiser@example.com",
    "Noor": "moderator@example.com",
}
PAID_MEMBER_NAMES = {"Amara", "Jonas", "Imani", "Piet", "Greta", "Malik", "Nadia", "Theo"}
EXTRA_PHOTOS = {
    "Robin": ["city-1"],
    "Amara": ["party-2", "rings-1", "coast-2"],
    "Jonas": ["rings-3", "bar-1"],
    "Imani": ["rope-1", "rope-3"],
}


def create_member(session: Session, index: int, row: dict[str, str], random: Random) -> User:
    now = get_current_time()
    name = row["name"]
    user = User(
        email=TEST_LOGINS.get(name, f"member{index}@example.com"),
        age_status=AgeStatus.PASSED,
        is_moderator=name == "Noor",
        member_until=now + timedelta(days=300) if name in PAID_MEMBER_NAMES else None,
        created_at=now - timedelta(days=random.randint(20, 600)),
    )
    session.add(user)
    session.flush()
    idle_time = timedelta(minutes=random.choice([0, 1, 40, 300, 900, 4000]))
    session.add(UserActivity(user_id=user.id, last_active_at=now - idle_time))

    next_birthday = now.date() + timedelta(days=1 + index * 6)
    lat, lng = CITY_COORDINATES[row["city"]]
    profile = {
        "display_name": name,
        "pronouns": row["pronouns"],
        "bio": row["bio"],
        "birthday": date(
            next_birthday.year - int(row["age"]) - 1,
            next_birthday.month,
            min(next_birthday.day, 28),
        ),
        "city": row["city"],
        "home_lat": lat + random.gauss(0, 0.025),
        "home_lng": lng + random.gauss(0, 0.045),
        "kink_ids": row["kinks"].split(),
        "privacy_preset": row["preset"],
        "rules_accepted": True,
        "sensitive_data_consent": True,
    }
    complete_profile(session, user, ProfileCreation.model_validate(profile))
    if row["portrait"]:
        image_names = [f"portrait-{row['portrait']}", *EXTRA_PHOTOS.get(name, [])]
        user.photo_keys = [store_demo_image(session, user.id, image) for image in image_names]
    return user


def seed_members(session: Session) -> Members:
    random = Random(1)
    with Path(__file__).with_name("members.csv").open(encoding="utf-8") as source:
        return {
            row["name"]: create_member(session, index, row, random)
            for index, row in enumerate(csv.DictReader(source))
        }
