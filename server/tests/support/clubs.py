"""Clubs for tests, created through the API."""

LOCAL_CLUB = {"name": "Boot Club", "scope": "local", "city": "Berlin", "lat": 52.52, "lng": 13.405}


def create_club(owner, *members, **fields):
    """Create a club that `members` have joined or, if it requires approval, asked to join."""
    club_id = owner.post("/clubs", json=LOCAL_CLUB | fields).raise_for_status().json()["id"]
    for member in members:
        member.put(f"/clubs/{club_id}/membership").raise_for_status()
    return club_id


def appoint_admin(owner, club_id, member):
    owner.patch(f"/clubs/{club_id}/members/{member.id}", json={"role": "admin"}).raise_for_status()


def get_club(viewer, club_id):
    return viewer.get(f"/clubs/{club_id}").raise_for_status().json()


def list_member_names(viewer, club_id, **parameters):
    page = viewer.get(f"/clubs/{club_id}/members", params=parameters).raise_for_status().json()
    return [entry["user"]["displayName"] for entry in page["items"]]
