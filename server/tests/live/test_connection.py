import pytest

from tests.support.api_client import ApiClient
from tests.support.sockets import connect_socket

INVALID_TOKEN = 4401
SUSPENDED = 4403


def test_token_is_accepted_in_the_subprotocol(http_client, provider):
    subprotocols = ["bearer", provider.access_token]

    with connect_socket(http_client, "/live", subprotocols=subprotocols) as socket:
        assert socket.receive_message("ready") == {"type": "ready"}
        assert socket.connection.subprotocol == "bearer"


def test_token_is_not_accepted_in_the_url(http_client, provider):
    with connect_socket(http_client, f"/live?token={provider.access_token}") as socket:
        assert socket.receive_close_code() == INVALID_TOKEN


@pytest.mark.parametrize(("role", "path"), [("staff", "/live"), ("provider", "/staff/live")])
def test_token_of_the_other_role_is_refused(request, http_client, role, path):
    headers = request.getfixturevalue(role).headers

    with connect_socket(http_client, path, additional_headers=headers) as socket:
        assert socket.receive_close_code() == INVALID_TOKEN


def test_ping_is_answered(provider):
    with provider.open_socket() as socket:
        socket.connection.send('{"type": "ping"}')

        assert socket.receive_message("pong") == {"type": "pong"}


def test_suspension_closes_an_open_socket(staff, provider):
    with provider.open_socket() as socket:
        staff.suspend_provider(provider)

        assert socket.receive_close_code() == SUSPENDED


def test_suspended_provider_cannot_connect(http_client, staff, provider):
    staff.suspend_provider(provider)

    with connect_socket(http_client, "/live", additional_headers=provider.headers) as socket:
        assert socket.receive_close_code() == SUSPENDED


def test_sign_out_closes_an_open_socket(visitor, provider):
    with provider.open_socket() as socket:
        visitor.post("/auth/logout", refreshToken=provider.refresh_token)

        assert socket.receive_close_code() == INVALID_TOKEN


def test_message_reaches_a_socket_on_another_api_instance(start_app, staff, provider):
    with ApiClient(start_app(), provider.access_token).open_socket() as socket:
        appointment = staff.create_appointment()

        assert socket.receive_message("offer.new")["appointmentId"] == appointment["id"]
