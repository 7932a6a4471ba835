"""Trips for tests, created through the API."""

ANTWERP = {"city": "Antwerp", "lat": 51.22, "lng": 4.40}
# Tuesday to Thursday.
ANTWERP_TRIP = ANTWERP | {"fromDate": "2040-09-11", "toDate": "2040-09-13"}


def create_trip(traveller, **fields):
    return traveller.post("/trips", json=ANTWERP_TRIP | fields).raise_for_status().json()


def list_trip_items(viewer, trip, resource, **parameters):
    response = viewer.get(f"/trips/{trip['id']}/{resource}", params=parameters)
    return response.raise_for_status().json()["items"]
