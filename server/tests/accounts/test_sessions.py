from datetime import UTC, datetime, timedelta

import pytest
from sqlmodel import select, update

from tenderway.accounts import tokens
from tenderway.models import LoginSession, RefreshToken
from tests.support.api_client import ApiClient, expect_refusal
from tests.support.factory import PASSWORD


@pytest.fixture
def refresh_session(visitor):
    return lambda token: visitor.post("/auth/refresh", refreshToken=token)["refreshToken"]


def test_refresh_returns_a_new_working_token_pair(http_client, visitor, provider):
    pair = visitor.post("/auth/refresh", refreshToken=provider.refresh_token)

    assert pair["refreshToken"] != provider.refresh_token
    assert ApiClient(http_client, pair["accessToken"]).get("/me")["id"] == provider.id


def test_repeated_refresh_keeps_the_first_successor_valid(provider, refresh_session):
    first_successor = refresh_session(provider.refresh_token)
    refresh_session(provider.refresh_token)

    assert refresh_session(first_successor) != first_successor


def test_using_a_successor_revokes_its_predecessor(provider, refresh_session):
    refresh_session(refresh_session(provider.refresh_token))

    with expect_refusal(401, "invalid_token"):
        refresh_session(provider.refresh_token)


def test_using_a_successor_revokes_its_siblings(provider, refresh_session):
    sibling = refresh_session(provider.refresh_token)
    refresh_session(refresh_session(provider.refresh_token))

    with expect_refusal(401, "invalid_token"):
        refresh_session(sibling)


def test_refresh_tokens_are_stored_hashed(runtime, provider):
    with runtime.begin() as session:
        stored_rows = [row.model_dump_json() for row in session.exec(select(RefreshToken))]

    assert stored_rows
    assert provider.refresh_token not in "".join(stored_rows)


def test_idle_session_cannot_be_refreshed(runtime, provider, refresh_session):
    with runtime.begin() as session:
        session.exec(update(LoginSession).values(expires_at=datetime.now(UTC)))

    with expect_refusal(401, "invalid_token"):
        refresh_session(provider.refresh_token)


def test_expired_access_token_is_refused(monkeypatch, visitor, provider):
    # Token expiry follows wall time, which the injected clock does not move.
    monkeypatch.setattr(tokens, "ACCESS_TOKEN_LIFETIME", timedelta(seconds=-1))
    client = visitor.sign_in(provider.email, PASSWORD)

    with expect_refusal(401, "invalid_token"):
        client.get("/me")


def test_suspended_provider_cannot_refresh(staff, provider, refresh_session):
    staff.suspend_provider(provider)

    with expect_refusal(403, "account_suspended"):
        refresh_session(provider.refresh_token)


def test_sign_out_revokes_the_access_token(visitor, provider):
    visitor.post("/auth/logout", refreshToken=provider.refresh_token)

    with expect_refusal(401, "invalid_token"):
        provider.get("/me")


def test_sign_out_keeps_other_sessions(visitor, provider):
    other_phone = visitor.sign_in(provider.email, PASSWORD)

    visitor.post("/auth/logout", refreshToken=provider.refresh_token)

    assert other_phone.get("/me")["id"] == provider.id
