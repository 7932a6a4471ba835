"""Reportable content of every type, and requests that report and decide it."""

from dataclasses import dataclass

from tests.support import events, posts
from tests.support.chat import open_conversation, store_message
from tests.support.clubs import create_club
from tests.support.venues import insert_venue

TEXT = "Buy cheap boots"


@dataclass(frozen=True)
class Target:
    type: str
    id: str
    # A route whose response contains `id` for whoever can see the target.
    path: str

    def is_visible_to(self, viewer):
        response = viewer.get(self.path)
        return response.is_success and self.id in response.text


def create_post(author, **fields):
    post_id = posts.create_post(author, text=TEXT, **fields)["id"]
    return Target("post", post_id, f"/posts/{post_id}")


def create_comment(author):
    post = posts.create_post(author)
    comment_id = posts.create_comment(author, post, text=TEXT)["id"]
    return Target("comment", comment_id, f"/posts/{post['id']}/comments")


def create_event(author):
    event_id = events.create_event(author, description=TEXT)
    return Target("event", event_id, f"/events/{event_id}")


def create_gallery_item(author):
    event_id = events.create_event(author)
    item_id = events.add_gallery_photo(author, event_id)
    return Target("gallery", item_id, f"/events/{event_id}/gallery")


def create_club_target(author):
    club_id = create_club(author, description=TEXT)
    return Target("club", club_id, f"/clubs/{club_id}")


def create_venue(author):
    venue_id = insert_venue(author.runtime, description=TEXT)
    return Target("venue", venue_id, f"/venues/{venue_id}")


def get_profile_target(author):
    return Target("user", author.id, "/discover/users?lat=52.52&lng=13.405")


def create_message(sender, recipient, body=TEXT, **fields):
    conversation_id = open_conversation(sender, recipient)
    message = store_message(sender, conversation_id, body=body, **fields)
    return Target("message", message["id"], f"/conversations/{conversation_id}/messages")


CONTENT_BUILDERS = {
    "post": create_post,
    "comment": create_comment,
    "event": create_event,
    "club": create_club_target,
    "venue": create_venue,
    "gallery": create_gallery_item,
}


def send_report(reporter, target, reason="spam", **fields):
    body = {"targetType": target.type, "targetId": target.id, "reason": reason}
    return reporter.post("/reports", json=body | fields)


def send_three_reports(create_member, target):
    for _ in range(3):
        send_report(create_member(), target).raise_for_status()


def list_cases(moderator):
    return moderator.get("/moderation/cases").raise_for_status().json()["items"]


def get_first_case(moderator):
    return moderator.get(f"/moderation/cases/{list_cases(moderator)[0]['id']}").json()


def send_decision(moderator, case_id, action, **fields):
    body = {"action": action} | ({} if action == "dismiss" else {"reason": "spam"})
    return moderator.post(f"/moderation/cases/{case_id}/decision", json=body | fields)


def decide_first_case(moderator, action, **fields):
    case_id = list_cases(moderator)[0]["id"]
    send_decision(moderator, case_id, action, **fields).raise_for_status()
    return case_id


def list_notices(member):
    return member.get("/me/standing").raise_for_status().json()["notices"]


def send_appeal(member, notice_id=None):
    path = f"/me/notices/{notice_id or list_notices(member)[0]['id']}/appeal"
    return member.post(path, json={"text": "That was a misunderstanding."})


def decide_first_appeal(moderator, *, is_granted, **fields):
    appeal_id = moderator.get("/moderation/appeals").json()["items"][0]["id"]
    body = {"isGranted": is_granted} | fields
    moderator.post(f"/moderation/appeals/{appeal_id}/decision", json=body).raise_for_status()
    return appeal_id
