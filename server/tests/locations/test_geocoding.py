"""The replies follow the `jsonv2` place output in Nominatim's API documentation."""

import pytest

from tests.support.api_client import ApiClient, expect_refusal

CLINIC = {
    "place_id": 1,
    "lat": "33.5100",
    "lon": "-112.0300",
    "name": "Biltmore Clinic",
    "display_name": "Biltmore Clinic, 900, Clinic Road, Biltmore, Phoenix, Arizona, United States",
    "address": {
        "house_number": "900",
        "road": "Clinic Road",
        "suburb": "Biltmore",
        "city": "Phoenix",
        "state": "Arizona",
        "postcode": "85016",
    },
}
TOWN = CLINIC | {"display_name": "Gilbert, Arizona", "address": {"town": "Gilbert"}}


@pytest.fixture
def search_addresses(staff, start_app):
    def search(geocoder_url):
        client = ApiClient(start_app({"geocoder_url": geocoder_url}), staff.access_token)
        return client.post("/staff/address-searches", query="900 Clinic Rd #2")["items"]

    return search


def test_search_asks_for_address_details(json_server, search_addresses):
    json_server.reply = (200, [])

    search_addresses(json_server.url)

    query = {"q": "900 Clinic Rd #2", "format": "jsonv2", "addressdetails": "1", "limit": "6"}
    assert json_server.requests == [("/maps/search", query)]


def test_places_become_addresses_with_an_area(json_server, search_addresses):
    json_server.reply = (200, [CLINIC, TOWN])

    locations = search_addresses(json_server.url)

    assert [tuple(location.values()) for location in locations] == [
        (
            "Biltmore Clinic, 900 Clinic Road, Phoenix, Arizona 85016",
            "Biltmore, Phoenix",
            33.51,
            -112.03,
        ),
        ("Gilbert, Arizona", "Gilbert", 33.51, -112.03),
    ]


def test_geocoder_error_is_reported(json_server, search_addresses):
    json_server.reply = (500, {"error": {"code": 500, "message": "Internal Server Error"}})

    with expect_refusal(503, "geocoder_unavailable"):
        search_addresses(json_server.url)


def test_unreachable_geocoder_is_reported(unreachable_url, search_addresses):
    with expect_refusal(503, "geocoder_unavailable"):
        search_addresses(unreachable_url)


def test_search_without_a_geocoder_is_unavailable(staff):
    with expect_refusal(503, "geocoder_unavailable"):
        staff.post("/staff/address-searches", query="900 Clinic Rd")
