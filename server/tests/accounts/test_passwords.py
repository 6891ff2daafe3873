import pytest

from tests.support.api_client import expect_refusal
from tests.support.factory import PASSWORD
from tests.support.onboarding import read_temporary_password

NEW_PASSWORD = "ten chars!"


@pytest.fixture
def temporary_password(visitor, provider, collect_emails):
    visitor.post("/auth/password-reset", email=provider.email)
    [email] = collect_emails(provider.email)
    return read_temporary_password(email)


@pytest.fixture
def change_password(visitor, provider):
    def change(current_password=PASSWORD, new_password=NEW_PASSWORD):
        return visitor.post(
            "/auth/password",
            email=provider.email,
            currentPassword=current_password,
            newPassword=new_password,
        )

    return change


def test_temporary_password_requires_a_change(visitor, provider, temporary_password):
    with expect_refusal(409, "password_change_required"):
        visitor.sign_in(provider.email, temporary_password)


def test_reset_password_expires_after_one_hour(clock, visitor, provider, temporary_password):
    clock.advance(hours=1)

    with expect_refusal(401, "invalid_credentials"):
        visitor.sign_in(provider.email, temporary_password)


@pytest.mark.usefixtures("temporary_password")
def test_reset_leaves_the_old_password_valid(visitor, provider):
    assert visitor.sign_in(provider.email, PASSWORD).get("/me")["id"] == provider.id


def test_new_password_signs_in_after_a_reset(
    visitor, provider, temporary_password, change_password
):
    change_password(temporary_password)

    assert visitor.sign_in(provider.email, NEW_PASSWORD).get("/me")["id"] == provider.id


def test_change_invalidates_temporary_passwords(temporary_password, change_password):
    change_password()

    with expect_refusal(401, "invalid_credentials"):
        change_password(temporary_password, "another password")


def test_change_revokes_other_sessions(provider, change_password):
    change_password()

    with expect_refusal(401, "invalid_token"):
        provider.get("/me")


def test_change_needs_the_current_password(change_password):
    with expect_refusal(401, "invalid_credentials"):
        change_password("wrong password")


@pytest.mark.parametrize(
    ("new_password", "code"),
    [
        ("x" * 9, "password_too_short"),
        ("ñ" * 37, "password_too_long"),
        (PASSWORD, "password_unchanged"),
    ],
    ids=["9 characters", "74 bytes", "same"],
)
def test_unfit_new_password_is_refused(change_password, new_password, code):
    with expect_refusal(422, code):
        change_password(new_password=new_password)


def test_reset_of_an_unknown_email_succeeds_and_sends_nothing(visitor, collect_emails):
    response = visitor.request("POST", "/auth/password-reset", json={"email": "no@example.com"})

    assert response.status_code == 204
    assert collect_emails("no@example.com") == []


def test_fourth_reset_in_15_minutes_is_rate_limited(visitor, provider):
    for _ in range(3):
        visitor.post("/auth/password-reset", email=provider.email)

    with expect_refusal(429, "rate_limited"):
        visitor.post("/auth/password-reset", email=provider.email)
