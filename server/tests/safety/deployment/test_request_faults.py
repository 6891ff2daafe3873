from concurrent.futures import ThreadPoolExecutor

import httpx
import pytest

from tests.safety.locks import count_blocked_backends, hold_lock
from tests.support.api_client import ApiError, expect_refusal
from tests.support.servers import wait_until


@pytest.mark.parametrize("server_name", ["api", "postgres"])
def test_retry_after_a_crash_in_the_final_step_creates_the_first_invoice_once(
    server_name, servers, restore_service, runtime, provider, create_assignment
):
    trip = create_assignment("on_board")
    # The request is suspended after it has taken an invoice number.
    with (
        ThreadPoolExecutor() as executor,
        hold_lock(runtime.engine, "LOCK TABLE invoices IN SHARE MODE"),
    ):
        interrupted_request = executor.submit(provider.record_step, trip, "at_destination")
        wait_until(lambda: count_blocked_backends(runtime.engine))
        servers[server_name].kill()
    with pytest.raises((ApiError, httpx.TransportError)):
        interrupted_request.result()
    restore_service()

    provider.record_step(trip, "at_destination")

    assert [number[-5:] for number in provider.list_values("/invoices", "number")] == ["00001"]


def test_acknowledged_uploads_survive_a_crash_of_every_server(
    servers, restore_service, staff, provider, create_assignment
):
    trip = create_assignment("on_board")
    provider.upload_points(trip)
    invoice_id = provider.record_step(trip, "at_destination")["invoiceId"]

    for server in servers.values():
        server.kill()
    restore_service()

    assert provider.list_values("/invoices", "id") == [invoice_id]
    assert len(staff.list_items(f"/staff/appointments/{trip['id']}/track-points")) == 1


def test_request_is_refused_as_retryable_without_postgresql(backends, provider):
    backends.postgres.kill()

    with expect_refusal(503, "service_unavailable"):
        provider.get("/offers")


def test_trip_is_awarded_and_invoiced_without_redis(backends, create_assignment):
    backends.redis.kill()

    assert create_assignment("completed")["invoice"]["totalCents"] == 10_000


def test_socket_is_closed_for_a_refetch_when_redis_is_lost(backends, provider, open_socket):
    socket = open_socket(provider)

    backends.redis.kill()

    assert socket.receive_close_code() == 1013


@pytest.mark.parametrize("server_name", ["postgres", "redis"])
def test_api_is_alive_but_not_ready_without_a_backend(server_name, servers, installation):
    servers[server_name].kill()

    assert installation.http_client.get("/health").status_code == 204
    assert installation.http_client.get("/ready").status_code == 503
