from functools import partial

from tests.safety.locks import SUCCESS, run_race
from tests.support.factory import PASSWORD


def test_members_who_remove_each_other_leave_one_member(runtime, factory, staff):
    colleague = factory.create_staff(colleague=staff)

    outcomes = run_race(
        runtime.engine,
        "SELECT FROM accounts FOR UPDATE",
        partial(staff.delete, f"/staff/members/{colleague.account_id}"),
        partial(colleague.delete, f"/staff/members/{staff.account_id}"),
    )

    assert outcomes == [SUCCESS, "invalid_token"]


def test_old_password_starts_no_session_behind_a_password_change(runtime, visitor, provider):
    post_as_provider = partial(visitor.post, email=provider.email)

    outcomes = run_race(
        runtime.engine,
        "SELECT FROM accounts FOR UPDATE",
        partial(
            post_as_provider, "/auth/password", currentPassword=PASSWORD, newPassword="a new secret"
        ),
        partial(post_as_provider, "/auth/login", password=PASSWORD),
    )

    assert outcomes == [SUCCESS, "invalid_credentials"]


def test_parallel_refreshes_with_one_token_both_succeed(runtime, visitor, provider):
    refresh_session = partial(visitor.post, "/auth/refresh", refreshToken=provider.refresh_token)

    outcomes = run_race(
        runtime.engine, "SELECT FROM login_sessions FOR UPDATE", refresh_session, refresh_session
    )

    assert outcomes == [SUCCESS, SUCCESS]
