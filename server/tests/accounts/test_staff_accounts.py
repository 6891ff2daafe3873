from tests.support.api_client import ApiClient, expect_refusal
from tests.support.factory import PASSWORD
from tests.support.onboarding import read_temporary_password

LOGIN_PATH = "/staff/auth/login"
COLLEAGUE_EMAIL = "jo@example.com"


def test_staff_refresh_token_is_only_in_an_http_only_cookie(visitor, staff):
    credentials = {"email": staff.email, "password": PASSWORD}

    response = visitor.request("POST", LOGIN_PATH, json=credentials)

    assert list(response.json()) == ["accessToken"]
    assert {"HttpOnly", "SameSite=strict", "Path=/staff/auth"} <= set(
        response.headers["Set-Cookie"].split("; ")
    )


def test_staff_session_refreshes_with_the_cookie(http_client, visitor, staff):
    visitor.sign_in(staff.email, PASSWORD, LOGIN_PATH)

    access_token = visitor.post("/staff/auth/refresh")["accessToken"]

    assert ApiClient(http_client, access_token).get("/staff/me")["email"] == staff.email


def test_staff_sign_out_ends_the_session(visitor, staff):
    client = visitor.sign_in(staff.email, PASSWORD, LOGIN_PATH)

    visitor.post("/staff/auth/logout")

    with expect_refusal(401, "invalid_token"):
        client.get("/staff/me")


def test_staff_reset_emails_a_temporary_password(visitor, staff, collect_emails):
    visitor.post("/staff/auth/password-reset", email=staff.email)
    [email] = collect_emails(staff.email)

    with expect_refusal(409, "password_change_required"):
        visitor.sign_in(staff.email, read_temporary_password(email), LOGIN_PATH)


def test_invited_colleague_joins_the_company(http_client, visitor, staff, collect_emails):
    staff.post("/staff/members", name="Jo Park", email=COLLEAGUE_EMAIL)
    [email] = collect_emails(COLLEAGUE_EMAIL)

    tokens = visitor.post(
        "/staff/auth/password",
        email=COLLEAGUE_EMAIL,
        currentPassword=read_temporary_password(email),
        newPassword=PASSWORD,
    )

    profile = ApiClient(http_client, tokens["accessToken"]).get("/staff/me")
    assert profile["company"]["id"] == str(staff.company_id)


def test_member_list_shows_who_has_no_password_yet(staff):
    staff.post("/staff/members", name="Jo Park", email=COLLEAGUE_EMAIL)

    members = staff.list_items("/staff/members")

    assert [(member["name"], member["hasPassword"]) for member in members] == [
        ("Alex Kim", True),
        ("Jo Park", False),
    ]


def test_email_with_an_account_cannot_be_invited(staff, provider):
    with expect_refusal(409, "email_in_use"):
        staff.post("/staff/members", name="Jo Park", email=provider.email.upper())


def test_removed_colleague_loses_access_at_once(factory, staff):
    colleague = factory.create_staff(staff)

    staff.delete(f"/staff/members/{colleague.account_id}")

    with expect_refusal(401, "invalid_token"):
        colleague.get("/staff/me")


def test_member_cannot_remove_their_own_account(staff):
    with expect_refusal(409, "cannot_remove_self"):
        staff.delete(f"/staff/members/{staff.account_id}")
