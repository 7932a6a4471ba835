from enum import StrEnum

from clasp.schemas import ApiModel


class FriendshipState(StrEnum):
    """A friendship from the viewer's side."""

    NONE = "none"
    OUTGOING = "outgoing"
    INCOMING = "incoming"
    FRIENDS = "friends"


class FriendshipResult(ApiModel):
    friendship: FriendshipState
