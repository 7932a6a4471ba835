"""A member who has used every feature, for the export and the purge."""

import json

from clasp.clock import get_current_time
from tests.support.chat import open_conversation, store_disappearing_photo, store_message
from tests.support.clubs import create_club
from tests.support.events import add_gallery_photo, create_event, send_rsvp
from tests.support.posts import create_comment, create_moment, create_post
from tests.support.trips import create_trip
from tests.support.verification import verify_photos


def use_every_feature(member, friend, stranger, moderator):
    member.put(f"/users/{friend.id}/friendship").raise_for_status()
    friend.put(f"/users/{member.id}/friendship").raise_for_status()
    for first, second in ((member, friend), (friend, member)):
        verify_photos(moderator, first)
        first.put(f"/users/{second.id}/vouch").raise_for_status()
        first.put(f"/users/{second.id}/follow").raise_for_status()
        post = create_post(first, mediaKeys=[first.upload_image()])
        create_comment(second, post)
        second.put(f"/posts/{post['id']}/like").raise_for_status()
        event_id = create_event(first, coverKey=first.upload_image())
        send_rsvp(second, event_id).raise_for_status()
        add_gallery_photo(second, event_id)
        create_club(first, second)
    create_moment(member)
    create_trip(member)

    conversation_id = open_conversation(member, friend)
    store_message(member, conversation_id, body="See you there")
    store_disappearing_photo(member, conversation_id)

    venue = {"kind": "bar", "name": "Anker", "lat": 52.5, "lng": 13.4}
    report = {"targetType": "user", "targetId": stranger.id, "reason": "spam"}
    receipt = {"subscriptionId": "s", "kind": "yearly", "occurredAt": str(get_current_time())}
    settings = {"showsPreviews": True, "mutedCategories": []}
    for response in (
        member.patch("/me", json={"bio": "Private words", "kinkIds": ["rope"]}),
        member.post("/venues", json=venue),
        member.post("/reports", json=report),
        member.put(f"/users/{stranger.id}/block"),
        member.post("/billing/receipts", json={"receipt": json.dumps(receipt)}),
        member.put("/notifications/settings", json=settings),
        member.put("/notifications/device", json={"token": "device"}),
    ):
        response.raise_for_status()
    return conversation_id
