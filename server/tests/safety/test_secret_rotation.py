import pytest
from pydantic import SecretStr

from tests.support.api_client import ApiClient, expect_refusal
from tests.support.factory import PASSWORD


@pytest.fixture
def rotated_http_client(start_app):
    return start_app({"jwt_secret": SecretStr("another-test-secret-with-32-or-more-characters")})


def test_rotation_invalidates_access_tokens(rotated_http_client, provider):
    with expect_refusal(401, "invalid_token"):
        ApiClient(rotated_http_client, provider.access_token).get("/me")


def test_rotation_invalidates_refresh_tokens(rotated_http_client, provider):
    with expect_refusal(401, "invalid_token"):
        ApiClient(rotated_http_client).post("/auth/refresh", refreshToken=provider.refresh_token)


def test_rotation_invalidates_onboarding_links(rotated_http_client, invitee):
    with expect_refusal(401, "invalid_token"):
        ApiClient(rotated_http_client, invitee.access_token).get("/onboarding")


def test_rotation_keeps_passwords(rotated_http_client, provider):
    body = {"email": provider.email, "password": PASSWORD}

    assert rotated_http_client.post("/auth/login", json=body).is_success
