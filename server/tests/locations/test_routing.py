"""The replies follow the route service in OSRM's HTTP API documentation."""

import pytest

from tenderway.core.geo import Coordinate
from tenderway.locations.routing import OsrmRouteProvider
from tests.support.api_client import ApiClient
from tests.support.bodies import DESTINATION, PICKUP, build_appointment_body

ROAD_POLYLINE = "ojdkEnssjU_|B?_|B_yF"
ROUTE_REPLY = {
    "code": "Ok",
    "routes": [{"geometry": ROAD_POLYLINE, "distance": 12_340.5, "duration": 1_081.2, "legs": []}],
    "waypoints": [],
}


def find_route(routing_url):
    return OsrmRouteProvider(routing_url).find_route(
        Coordinate(**PICKUP), Coordinate(**DESTINATION)
    )


def test_request_puts_longitude_first(json_server):
    json_server.reply = (200, ROUTE_REPLY)

    find_route(json_server.url)

    assert json_server.requests == [
        (
            "/maps/route/v1/driving/-112.070000,33.450000;-112.030000,33.510000",
            {"overview": "full", "geometries": "polyline"},
        )
    ]


def test_appointment_takes_the_road_route(clock, staff, start_app, json_server):
    json_server.reply = (200, ROUTE_REPLY)
    http_client = start_app(route_provider=OsrmRouteProvider(json_server.url))

    appointment = ApiClient(http_client, staff.access_token).post(
        "/staff/appointments", **build_appointment_body(clock.now)
    )

    assert (appointment["routePolyline"], appointment["isRouteEstimated"]) == (ROAD_POLYLINE, False)
    assert (appointment["estDistanceKm"], appointment["estDurationMin"]) == (12.3, 19)


@pytest.mark.parametrize(
    "reply",
    [(400, {"code": "NoRoute"}), (200, {"code": "Ok", "routes": []}), (502, "Bad Gateway")],
    ids=["no route", "empty", "proxy error"],
)
def test_failed_routing_falls_back_to_a_straight_line(json_server, reply):
    json_server.reply = reply

    assert find_route(json_server.url).is_estimated


def test_unreachable_routing_server_falls_back_to_a_straight_line(unreachable_url):
    assert find_route(unreachable_url).is_estimated


def test_route_is_estimated_before_the_appointment_exists(staff, appointment):
    names = ("pickupLat", "pickupLng", "destLat", "destLng")

    route = staff.post("/staff/route-estimates", **{name: appointment[name] for name in names})

    assert route["polyline"] == appointment["routePolyline"]
