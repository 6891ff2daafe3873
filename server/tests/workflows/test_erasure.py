import pytest
from sqlmodel import SQLModel, select

from tenderway.models import DeletionRequest
from tests.support.api_client import expect_refusal
from tests.support.factory import PASSWORD

DRIVER_POSITION = {"lat": 33.461234, "lng": -112.061234}


@pytest.fixture
def erase_provider(staff, provider):
    request = provider.post("/deletion-requests")
    return lambda: staff.post(f"/staff/deletion-requests/{request['id']}/complete")


def dump_database(runtime):
    with runtime.engine.connect() as connection:
        tables = SQLModel.metadata.tables.values()
        return str([connection.execute(select(*table.columns)).all() for table in tables])


def test_erasure_completes_the_request(erase_provider):
    assert erase_provider()["status"] == "done"


def test_repeated_erasure_changes_nothing(clock, erase_provider):
    first_result = erase_provider()
    clock.advance(minutes=1)

    assert erase_provider() == first_result


def test_erasure_waits_for_unfinished_assignments(create_assignment, erase_provider):
    create_assignment()

    with expect_refusal(409, "assignments_unfinished"):
        erase_provider()


def test_erasure_withdraws_live_bids(staff, provider, appointment, erase_provider):
    provider.place_bid(appointment)

    erase_provider()

    assert [bid["status"] for bid in staff.get_appointment(appointment)["bids"]] == ["withdrawn"]


def test_erasure_ends_the_session(provider, erase_provider):
    erase_provider()

    with expect_refusal(401, "invalid_token"):
        provider.get("/me")


def test_erased_provider_cannot_sign_in(visitor, provider, erase_provider):
    erase_provider()

    with expect_refusal(401, "invalid_credentials"):
        visitor.sign_in(provider.email, PASSWORD)


def test_erased_provider_receives_no_offer(staff, erase_provider):
    erase_provider()

    assert staff.create_appointment()["offerCount"] == 0


def test_erased_provider_cannot_be_reinstated(staff, provider, erase_provider):
    erase_provider()

    with expect_refusal(404, "not_found"):
        staff.post(f"/staff/providers/{provider.id}/reinstate")


def test_no_table_keeps_the_erased_providers_personal_data(
    clock, runtime, staff, provider, erase_provider, run_jobs
):
    provider.patch("/devices/me", pushHandle="push-handle-1")
    appointment = staff.create_appointment()
    staff.award_bid(provider.place_bid(appointment, note="Call my mobile"))
    clock.move_to(appointment["scheduledPickupAt"])
    for step_type in ("en_route", "at_pickup", "on_board", "at_destination"):
        provider.record_step(appointment, step_type, **DRIVER_POSITION)
    provider.upload_points(
        appointment, [DRIVER_POSITION | {"accuracyM": 5, "recordedAt": clock.format_time()}]
    )
    personal_values = [provider.email, "Dana Reyes", "555-0120", "push-handle-1", "ABC1234"]
    personal_values += ["Call my mobile", str(DRIVER_POSITION["lat"])]
    dump_before = dump_database(runtime)

    erase_provider()
    run_jobs()

    dump_after = dump_database(runtime)
    assert [value for value in personal_values if value not in dump_before] == []
    assert [value for value in personal_values if value in dump_after] == []


def test_erasure_removes_the_documents_and_the_audited_email(runtime, settings, staff, invitee):
    provider = invitee.complete_onboarding(staff)
    [document] = provider["documents"]
    with runtime.begin() as session:
        request = DeletionRequest(provider_id=provider["id"], created_at=session.now)
        session.add(request)

    staff.post(f"/staff/deletion-requests/{request.id}/complete")

    assert not (settings.upload_directory / document["id"]).exists()
    assert invitee.email not in staff.list_values("/staff/audit-entries", "subjectLabel")


def test_invoices_stay_with_the_company_name(staff, create_assignment, erase_provider):
    create_assignment("completed")

    erase_provider()

    assert staff.list_values("/staff/invoices", "providerCompanyName") == ["Desert Rides"]


def test_erased_provider_gets_only_the_last_email(
    provider, create_assignment, erase_provider, collect_emails
):
    create_assignment("completed")

    erase_provider()

    [email] = collect_emails(provider.email)
    assert email.subject == "Your Tenderway data has been deleted"
