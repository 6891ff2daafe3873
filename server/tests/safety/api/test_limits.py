from contextlib import closing
from http.client import HTTPConnection

import pytest

from tests.safety.api.matrix import get_rightful_caller
from tests.safety.api.operations import OPERATIONS
from tests.safety.locks import hold_lock
from tests.support.api_client import ApiClient, expect_invalid_field, expect_refusal
from tests.support.bodies import PDF_CONTENT, build_point
from tests.support.servers import TIMEOUT_S

MAX_BODY_BYTES = 256 * 1024
MAX_DOCUMENT_BYTES = 10 * 1024 * 1024
MAX_BATCH_LENGTH = 500
MAX_PAGE_SIZE = 200
REQUESTS_PER_MINUTE = 3


def send_headers_only(client, method, path, content_type, content_length):
    """Returns the status of a request whose announced body is never sent."""
    url = client.http_client.base_url
    headers = client.headers | {"Content-Type": content_type, "Content-Length": content_length}
    with closing(HTTPConnection(url.host, url.port, TIMEOUT_S)) as connection:
        connection.request(method, path, headers=headers)
        return connection.getresponse().status


def build_points(clock, point_count):
    return [build_point(clock.format_time(milliseconds=index)) for index in range(point_count)]


@pytest.fixture
def limited_http_client(start_app):
    return start_app({"requests_per_minute": REQUESTS_PER_MINUTE})


@pytest.fixture
def exhausted_provider(limited_http_client, provider):
    client = ApiClient(limited_http_client, provider.access_token)
    for _ in range(REQUESTS_PER_MINUTE):
        client.get("/offers")
    return client


def test_oversized_body_is_refused_unread_by_every_operation(scenario):
    statuses = {
        send_headers_only(
            get_rightful_caller(scenario, operation),
            operation.method,
            operation.build_path(scenario.offer_id),
            "application/json",
            MAX_BODY_BYTES + 1,
        )
        for operation in OPERATIONS
        if operation.field_schemas["json"]
    }

    assert statuses == {413}


def test_body_at_the_limit_is_accepted(provider):
    body = b"{}".ljust(MAX_BODY_BYTES)
    headers = {"Content-Type": "application/json"}

    assert provider.request("PATCH", "/devices/me", content=body, headers=headers).is_success


def test_oversized_body_without_a_length_is_refused(provider):
    chunks = iter([b"{}".ljust(MAX_BODY_BYTES), b" "])
    headers = {"Content-Type": "application/json"}

    with expect_refusal(413, "request_too_large"):
        provider.send("PATCH", "/devices/me", content=chunks, headers=headers)


def test_document_at_the_limit_is_accepted(invitee):
    document = invitee.upload_document(PDF_CONTENT.ljust(MAX_DOCUMENT_BYTES))

    assert document["sizeBytes"] == MAX_DOCUMENT_BYTES


def test_document_over_the_limit_is_refused(invitee):
    with expect_refusal(413, "request_too_large"):
        invitee.upload_document(PDF_CONTENT.ljust(MAX_DOCUMENT_BYTES + 1))


def test_oversized_upload_is_refused_unread(invitee):
    content_type = "multipart/form-data; boundary=boundary"

    status = send_headers_only(
        invitee, "POST", "/onboarding/documents", content_type, 2 * MAX_DOCUMENT_BYTES
    )

    assert status == 413


def test_batch_at_the_limit_is_stored(clock, provider, create_assignment):
    points = build_points(clock, MAX_BATCH_LENGTH)

    result = provider.upload_points(create_assignment("en_route"), points)

    assert result["storedCount"] == MAX_BATCH_LENGTH


def test_batch_over_the_limit_is_refused_without_a_query(runtime, clock, provider, appointment):
    with hold_lock(runtime.engine, "LOCK TABLE login_sessions"), expect_invalid_field("points"):
        provider.upload_points(appointment, build_points(clock, MAX_BATCH_LENGTH + 1))


@pytest.mark.parametrize(
    ("limit", "expected_status"), [(0, 422), (MAX_PAGE_SIZE, 200), (MAX_PAGE_SIZE + 1, 422)]
)
def test_page_size_is_limited_on_every_list(scenario, limit, expected_status):
    statuses = {
        operation.send_request(
            get_rightful_caller(scenario, operation), params={"limit": limit}
        ).status_code
        for operation in OPERATIONS
        if "limit" in operation.field_schemas["params"]
    }

    assert statuses == {expected_status}


def test_request_over_the_rate_is_refused_without_a_query(runtime, exhausted_provider):
    with (
        hold_lock(runtime.engine, "LOCK TABLE login_sessions"),
        expect_refusal(429, "rate_limited"),
    ):
        exhausted_provider.get("/offers")


@pytest.mark.usefixtures("exhausted_provider")
def test_rate_is_counted_per_account(limited_http_client, competitor):
    client = ApiClient(limited_http_client, competitor.access_token)

    assert client.request("GET", "/offers").is_success


def test_anonymous_rate_is_counted_per_forwarded_address(limited_http_client):
    addresses = ["192.0.2.1"] * (REQUESTS_PER_MINUTE + 1) + ["192.0.2.2"]

    statuses = [
        limited_http_client.post(
            "/auth/logout", json={"refreshToken": "unknown"}, headers={"X-Forwarded-For": address}
        ).status_code
        for address in addresses
    ]

    assert statuses == [204] * REQUESTS_PER_MINUTE + [429, 204]
