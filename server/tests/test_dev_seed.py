import pytest

from dev.seed import seed_database
from dev.seed.credentials import LOGINS
from tenderway.models.enums import AppointmentStatus, InvoiceStatus


@pytest.fixture(autouse=True)
def seed(runtime, reset_state):
    with runtime.begin() as session:
        seed_database(session)


def get_login_path(name):
    return "/staff/auth/login" if "staff" in name.lower() else "/auth/login"


@pytest.fixture
def sign_in(visitor):
    return lambda name: visitor.sign_in(
        LOGINS[name].email, LOGINS[name].password, get_login_path(name)
    )


def test_seed_holds_every_status(sign_in):
    staff = sign_in("staff")

    appointment_statuses = staff.list_values("/staff/appointments", "status", limit=200)
    invoice_statuses = staff.list_values("/staff/invoices", "status", limit=200)

    assert set(appointment_statuses) == set(AppointmentStatus)
    assert set(invoice_statuses) == set(InvoiceStatus)


def test_each_seeded_login_gets_the_answer_that_its_name_promises(visitor):
    status_codes = {
        name: visitor.request("POST", get_login_path(name), json=login.model_dump()).status_code
        for name, login in LOGINS.items()
    }

    assert {name: code for name, code in status_codes.items() if code != 200} == {
        "firstLoginAccount": 409,
        "notOnboardedAccount": 404,
        "suspendedProvider": 403,
    }


def test_seeded_provider_can_start_a_trip_right_away(clock, sign_in):
    provider = sign_in("provider")
    assignment_id = provider.list_values("/assignments", "id", segment="upcoming")[0]

    result = provider.post(
        f"/assignments/{assignment_id}/events", type="en_route", at=clock.format_time()
    )

    assert result["status"] == "en_route"
