"""Brings members to a rank through the API."""


def add_photo(member):
    photo_keys = [*member.get("/me").json()["photoKeys"], member.upload_image()]
    member.patch("/me", json={"photoKeys": photo_keys}).raise_for_status()
    return photo_keys[-1]


def submit_selfie(member):
    if not member.get("/me").json()["photoKeys"]:
        add_photo(member)
    member.put("/me/verification/pose").raise_for_status()
    body = {"mediaKey": member.upload_image()}
    return member.post("/me/verification/selfie", json=body).raise_for_status()


def find_pending_selfie(moderator, member):
    items = moderator.get("/moderation/verifications").json()["items"]
    return next((item for item in items if item["userId"] == member.id), None)


def decide_selfie(moderator, submission, rejection_reason=None):
    body = {"isApproved": rejection_reason is None, "rejectionReason": rejection_reason}
    return moderator.post(f"/moderation/verifications/{submission['id']}/decision", json=body)


def verify_photos(moderator, member):
    submit_selfie(member)
    decide_selfie(moderator, find_pending_selfie(moderator, member)).raise_for_status()


def get_rank(member):
    return member.get("/me").json()["verificationRank"]
