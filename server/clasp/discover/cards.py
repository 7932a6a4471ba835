"""Loads members as the people grid shows them."""

from collections.abc import Mapping
from uuid import UUID

from sqlalchemy.orm import Session

from clasp.discover.schemas import PersonCard
from clasp.runtime import get_runtime
from clasp.users.summaries import SELECT_SUMMARIES, decode_user_summary
from clasp.visibility import VIEWER_ID
from clasp.visibility.fields import get_visible_activity, get_visible_age

SELECT_CARDS = SELECT_SUMMARIES.add_columns(
    get_visible_age(VIEWER_ID), get_visible_activity(VIEWER_ID)
)


def load_person_cards(
    session: Session, viewer_id: UUID, distances_km: Mapping[UUID, float | None]
) -> list[PersonCard]:
    """Load cards in one statement, in the order of `distances_km`, whose keys are user ids.

    The caller passes None for a distance that the viewer may not see.
    """
    if not distances_km:
        return []
    settings = get_runtime(session).settings
    rows = session.execute(SELECT_CARDS, {"viewer_id": viewer_id, "user_ids": list(distances_km)})
    cards = {}
    for summary_json, age, last_active in rows:
        summary = decode_user_summary(settings, summary_json)
        distance_km = distances_km[summary.id]
        cards[summary.id] = PersonCard(
            **dict(summary),
            age=age,
            last_active=last_active,
            distance_km=None if distance_km is None else round(distance_km),
        )
    return [cards[user_id] for user_id in distances_km if user_id in cards]
