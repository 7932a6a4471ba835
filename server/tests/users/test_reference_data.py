import pytest


def test_catalog_has_at_least_eighty_kinks(alice):
    assert len(alice.get("/kinks").json()["items"]) >= 80


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("ber", "Berlin"),
        ("München", "Munich"),
        ("warszawa", "Warsaw"),
        ("Lisboa", "Lisbon"),
        ("Paris, France", "Paris"),
    ],
)
def test_city_suggestions_start_with_the_likeliest(alice, query, expected_name):
    cities = alice.get("/cities", params={"query": query}).json()["items"]

    assert cities[0]["name"] == expected_name


def test_wildcard_in_a_city_query_is_literal(alice):
    assert alice.get("/cities", params={"query": "%"}).json()["items"] == []


def test_point_in_a_district_resolves_to_its_metropolis(alice):
    city = alice.get("/cities/nearest", params={"lat": 52.499, "lng": 13.403}).json()

    assert (city["name"], city["timeZone"]) == ("Berlin", "Europe/Berlin")
