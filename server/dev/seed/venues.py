import csv
from pathlib import Path

from sqlalchemy.orm import Session

from clasp.venues.models import VenueState
from clasp.venues.schemas import VenueInput
from clasp.venues.service import suggest_venue
from dev.seed.members import Members


def seed_venues(session: Session, members: Members) -> None:
    with Path(__file__).with_name("venues.csv").open(encoding="utf-8") as source:
        for index, row in enumerate(csv.DictReader(source)):
            fields = {**row, "website_url": f"https://example.com/venues/{index}"}
            venue = suggest_venue(session, members["Piet"].id, VenueInput.model_validate(fields))
            venue.state = VenueState(row["state"])
