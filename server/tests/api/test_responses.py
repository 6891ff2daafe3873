from datetime import datetime

import pytest

from tests.support.api_client import ApiClient, expect_refusal
from tests.support.bodies import build_appointment_body


class FailingRouteProvider:
    def find_route(self, _origin, _destination):
        raise RuntimeError("internal detail")


@pytest.fixture
def unexpected_error_response(clock, staff, start_app):
    client = ApiClient(start_app(route_provider=FailingRouteProvider()), staff.access_token)
    return client.request("POST", "/staff/appointments", json=build_appointment_body(clock.now))


def check_common_headers(response, now):
    assert response.headers["Cache-Control"] == "no-store"
    assert datetime.fromisoformat(response.headers["X-Server-Time"]) == now
    assert response.headers["X-Request-Id"]


@pytest.mark.parametrize("path", ["/rules", "/offers", "/unknown"], ids=["200", "401", "404"])
def test_response_carries_the_common_headers(clock, visitor, path):
    check_common_headers(visitor.request("GET", path), clock.now)


def test_unexpected_error_response_carries_the_common_headers(clock, unexpected_error_response):
    check_common_headers(unexpected_error_response, clock.now)


def test_unexpected_error_reveals_no_detail(unexpected_error_response):
    assert unexpected_error_response.status_code == 500
    assert unexpected_error_response.json()["code"] == "internal_error"
    assert "internal detail" not in unexpected_error_response.text


def test_unknown_path_gives_the_error_body(visitor):
    with expect_refusal(404, "not_found"):
        visitor.get("/unknown")


def test_unsupported_method_gives_the_error_body(visitor):
    with expect_refusal(405, "method_not_allowed"):
        visitor.delete("/rules")


def test_validation_error_names_each_field_without_its_value(visitor):
    with expect_refusal(422, "invalid_request") as refusal:
        visitor.post("/auth/login", email="typed-in-secret")

    assert list(refusal.value.body["fields"]) == ["email", "password"]
    assert "typed-in-secret" not in str(refusal.value.body)
