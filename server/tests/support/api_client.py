from contextlib import contextmanager

import pytest

from tests.support.sockets import connect_socket


class ApiError(Exception):
    def __init__(self, response):
        super().__init__(f"{response.status_code} {response.text}")
        self.status_code = response.status_code
        self.body = response.json()


@contextmanager
def expect_refusal(status_code, code):
    with pytest.raises(ApiError) as refusal:
        yield refusal
    assert (refusal.value.status_code, refusal.value.body["code"]) == (status_code, code), (
        refusal.value
    )


@contextmanager
def expect_invalid_field(field_name):
    with expect_refusal(422, "invalid_request") as refusal:
        yield
    assert list(refusal.value.body["fields"]) == [field_name], refusal.value


class ApiClient:
    """Its methods return the JSON body and raise `ApiError`; only `request` returns a response."""

    socket_path = "/live"

    def __init__(self, http_client, access_token=None, headers=None):
        self.http_client = http_client
        self.access_token = access_token
        self.headers = dict(headers or {})
        if access_token:
            self.headers["Authorization"] = f"Bearer {access_token}"

    def request(self, method, path, headers=None, **options):
        all_headers = self.headers | (headers or {})
        return self.http_client.request(method, path, headers=all_headers, **options)

    def send(self, method, path, **options):
        response = self.request(method, path, **options)
        if response.is_error:
            raise ApiError(response)
        return response.json() if response.content else None

    def get(self, path, **query):
        return self.send("GET", path, params=query)

    def post(self, path, **body):
        return self.send("POST", path, json=body)

    def put(self, path, **body):
        return self.send("PUT", path, json=body)

    def patch(self, path, **body):
        return self.send("PATCH", path, json=body)

    def delete(self, path):
        return self.send("DELETE", path)

    def list_items(self, path, **query):
        return self.get(path, **query)["items"]

    def list_values(self, path, field_name, **query):
        return [item[field_name] for item in self.list_items(path, **query)]

    def sign_in(self, email, password, path="/auth/login"):
        """Returns a client that holds the new session's access token."""
        tokens = self.post(path, email=email, password=password)
        return ApiClient(self.http_client, tokens["accessToken"])

    @contextmanager
    def open_socket(self):
        """Yields a `LiveSocket` that is already subscribed."""
        with connect_socket(
            self.http_client, self.socket_path, additional_headers=self.headers
        ) as socket:
            socket.receive_message("ready")
            yield socket
