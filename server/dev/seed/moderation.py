"""Twenty open cases of every type, and a few decided ones with appeals."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from clasp.clock import get_current_time
from clasp.moderation.decisions import decide_case
from clasp.moderation.models import ModerationAction
from clasp.moderation.schemas import CaseDecision, DecisionAction
from clasp.moderation.standing import create_appeal
from clasp.reports.models import ModerationCase, Report, ReportReason, TargetType
from clasp.reports.schemas import ReportCreation
from clasp.reports.service import create_report, request_gallery_review
from clasp.venues.models import Venue
from clasp.venues.policy import is_venue_listed
from dev.seed import moderation_targets as targets
from dev.seed.members import Members

EXPLICIT, HARASSMENT, UNDERAGE, SPAM, OTHER = ReportReason
REPORTER_NAMES = ["Priya", "Walter", "Ada"]

# Author, text, image, reason and one note for each reporter.
POST_CASES = [
    ("Tom", "Uncensored set from last night. The rest is on my paid page.", "rope-2", EXPLICIT,
     ["Advertises explicit content.", "", "Third time this week."]),
    ("Stefan", "Replica harnesses 70% off, today only! Message me for the link.", "rings-2", SPAM,
     ["The same advert is in several clubs.", ""]),
    ("Omar", "Guess whose office I saw at the party. Shall I tell his boss?", "", HARASSMENT,
     ["This threatens to out someone.", "Please act quickly.", ""]),
    ("Kai", "What a crowd on Saturday!", "party-3", OTHER, ["Cameras were banned at this party."]),
    ("Luca", "Earn 500 a day from home. Ask me how.", "", SPAM, [""]),
    ("Selin", "Some people should learn to iron a uniform.", "", HARASSMENT, ["Aimed at me."]),
]  # fmt: skip
COMMENT_CASES = [
    ("Omar", "Nobody wants you here. Stay at home next time.", HARASSMENT, ["Every time.", ""]),
    ("Luca", "Nice! See my profile for crypto tips.", SPAM, [""]),
    ("Bruno", "That outfit is a crime and I am calling the police.", OTHER, ["Is this a joke?"]),
]  # fmt: skip
MESSAGE_CASES = [
    ("Tom", HARASSMENT, "I said no twice.",
     ["Drink tonight?", "No, thank you.", "Come on.", "Please stop.", "I know where you work."]),
    ("Stefan", SPAM, "", ["Hello!", "Hi, have we met?", "No, but I have a discount code for you."]),
]  # fmt: skip
PROFILE_CASES = [
    ("Kai", UNDERAGE, "He told me that he is still at school."),
    ("Sven", OTHER, "I think that this profile pretends to be someone else."),
]


def file_reports(
    session: Session,
    members: Members,
    target: tuple[TargetType, UUID],
    reason: ReportReason,
    notes: list[str],
) -> None:
    for name, note in zip(REPORTER_NAMES, notes, strict=False):
        creation = ReportCreation(
            target_type=target[0], target_id=target[1], reason=reason, note=note
        )
        create_report(session, members[name].id, creation)


def seed_member_cases(session: Session, members: Members) -> None:
    for name, text, image_name, reason, notes in POST_CASES:
        post_id = targets.insert_post(session, members[name], text, image_name)
        file_reports(session, members, (TargetType.POST, post_id), reason, notes)
    post_id = targets.insert_post(session, members["Maja"], "First night out in the new suit.")
    for name, text, reason, notes in COMMENT_CASES:
        comment_id = targets.insert_comment(session, members[name], post_id, text)
        file_reports(session, members, (TargetType.COMMENT, comment_id), reason, notes)
    recipient = members[REPORTER_NAMES[0]]
    for name, reason, note, bodies in MESSAGE_CASES:
        message_id = targets.insert_conversation(session, members[name], recipient, bodies)
        file_reports(session, members, (TargetType.MESSAGE, message_id), reason, [note])
    for name, reason, note in PROFILE_CASES:
        file_reports(session, members, (TargetType.USER, members[name].id), reason, [note])


def seed_listing_cases(session: Session, members: Members) -> None:
    """The invented event and club get three reports, which keeps them out of the demo's lists."""
    notes = ["Asks for money up front.", "", "The address does not exist."]
    text = "Secret location. Send 150 euros by gift card to get on the list."
    event_id = targets.insert_event(session, members["Luca"], "VIP Night", text, timedelta(days=9))
    file_reports(session, members, (TargetType.EVENT, event_id), SPAM, notes)
    text = "We trade uncensored videos. Join for the links."
    club_id = targets.insert_club(session, members["Tom"], "Video Exchange", text)
    file_reports(session, members, (TargetType.CLUB, club_id), EXPLICIT, ["", "", ""])

    text = "Drinks by the harbour. Everyday clothes, newcomers welcome."
    event_id = targets.insert_event(
        session, members["Sven"], "Harbour Munch", text, timedelta(days=16)
    )
    file_reports(session, members, (TargetType.EVENT, event_id), OTHER, ["Listed twice?"])
    item_id = targets.insert_gallery_item(session, members["Sven"], event_id, "bar-2")
    request_gallery_review(session, requester_id=members["Ada"].id, item_id=item_id)
    item_id = targets.insert_gallery_item(session, members["Sven"], event_id, "bar-3")
    file_reports(session, members, (TargetType.GALLERY, item_id), EXPLICIT, [""])

    venue_ids = session.scalars(select(Venue.id).where(is_venue_listed()).order_by(Venue.name))
    notes = ["The opening hours are out of date.", "I heard that they have moved."]
    for venue_id, note in zip(venue_ids.all(), notes, strict=False):
        file_reports(session, members, (TargetType.VENUE, venue_id), OTHER, [note])


def seed_appeals(session: Session, members: Members) -> None:
    for name, text, action, appeal_text in [
        ("Stefan", "Boots for sale, all sizes!", DecisionAction.WARN, ""),
        ("Carla", "Tickets for my show are out.", DecisionAction.REMOVE, "It is a charity night."),
        ("Ola", "Follow my shop for offers.", DecisionAction.SUSPEND, "My account was misused."),
    ]:
        post_id = targets.insert_post(session, members[name], text)
        file_reports(session, members, (TargetType.POST, post_id), SPAM, [""])
        case_id = session.scalars(select(ModerationCase.id).filter_by(target_id=post_id)).one()
        decision = CaseDecision(action=action, reason=SPAM, note="Clasp is not for advertising.")
        decide_case(session, members["Noor"].id, case_id, decision)
        if appeal_text:
            notice_id = session.scalars(
                select(ModerationAction.id).filter_by(case_id=case_id)
            ).one()
            create_appeal(session, members[name].id, notice_id, appeal_text)


def seed_moderation(session: Session, members: Members) -> None:
    seed_appeals(session, members)
    seed_member_cases(session, members)
    seed_listing_cases(session, members)
    statement = select(ModerationCase).order_by(ModerationCase.created_at.desc())
    for index, case in enumerate(session.scalars(statement)):
        case.created_at = get_current_time() - timedelta(minutes=12 + index * 47)
        session.execute(
            update(Report).filter_by(target_id=case.target_id).values(created_at=case.created_at)
        )
