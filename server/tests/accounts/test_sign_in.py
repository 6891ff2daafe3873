from contextlib import suppress

import pytest

from tests.support.api_client import ApiClient, ApiError, expect_refusal
from tests.support.factory import PASSWORD

MAX_FAILED_SIGN_INS = 10


def fail_sign_ins(client, email, attempt_count):
    for _ in range(attempt_count):
        with suppress(ApiError):
            client.sign_in(email, "wrong password")


def test_sign_in_gives_access_to_the_profile(visitor, provider):
    profile = visitor.sign_in(provider.email, PASSWORD).get("/me")

    assert (profile["id"], profile["email"]) == (provider.id, provider.email)
    assert profile["clientCompany"]["dispatchPhone"] == "(602) 555-0100"


def test_email_matching_ignores_case_and_surrounding_spaces(visitor, provider):
    client = visitor.sign_in(f"  {provider.email.upper()} ", PASSWORD)

    assert client.get("/me")["id"] == provider.id


def test_unknown_email_and_wrong_password_give_the_same_refusal(visitor, provider):
    with expect_refusal(401, "invalid_credentials") as wrong_password:
        visitor.sign_in(provider.email, "wrong password")
    with expect_refusal(401, "invalid_credentials") as unknown_email:
        visitor.sign_in("nobody@example.com", PASSWORD)

    assert wrong_password.value.body == unknown_email.value.body


def test_account_without_a_provider_is_not_onboarded(visitor, invitee):
    with expect_refusal(404, "provider_not_onboarded"):
        visitor.sign_in(invitee.email, invitee.temporary_password)


def test_suspended_provider_cannot_sign_in(visitor, staff, provider):
    staff.suspend_provider(provider)

    with expect_refusal(403, "account_suspended"):
        visitor.sign_in(provider.email, PASSWORD)


def test_suspension_is_not_revealed_without_the_password(visitor, staff, provider):
    staff.suspend_provider(provider)

    with expect_refusal(401, "invalid_credentials"):
        visitor.sign_in(provider.email, "wrong password")


@pytest.mark.parametrize(
    ("role", "path"), [("staff", "/auth/login"), ("provider", "/staff/auth/login")]
)
def test_account_cannot_sign_in_under_the_other_role(request, visitor, role, path):
    account = request.getfixturevalue(role)

    with expect_refusal(401, "invalid_credentials"):
        visitor.sign_in(account.email, PASSWORD, path)


def test_ten_failed_sign_ins_block_the_client_address(visitor, provider):
    fail_sign_ins(visitor, provider.email, MAX_FAILED_SIGN_INS)

    with expect_refusal(429, "rate_limited"):
        visitor.sign_in(provider.email, PASSWORD)


def test_nine_failed_sign_ins_do_not_block(visitor, provider):
    fail_sign_ins(visitor, provider.email, MAX_FAILED_SIGN_INS - 1)

    assert visitor.sign_in(provider.email, PASSWORD).get("/me")["id"] == provider.id


def test_sign_in_block_ends_after_15_minutes(clock, visitor, provider):
    fail_sign_ins(visitor, provider.email, MAX_FAILED_SIGN_INS)
    clock.advance(minutes=15)

    assert visitor.sign_in(provider.email, PASSWORD).get("/me")["id"] == provider.id


def test_failures_from_another_address_do_not_lock_the_owner_out(http_client, visitor, provider):
    stranger = ApiClient(http_client, headers={"X-Forwarded-For": "192.0.2.1"})
    fail_sign_ins(stranger, provider.email, MAX_FAILED_SIGN_INS + 1)

    assert visitor.sign_in(provider.email, PASSWORD).get("/me")["id"] == provider.id
