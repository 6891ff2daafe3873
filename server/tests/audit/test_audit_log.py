import pytest

from tests.support.role_clients import REASON


@pytest.fixture
def list_entries(staff):
    def list_for_action(action):
        entries = staff.list_items("/staff/audit-entries", action=action)
        return [(entry["staffName"], entry["subjectLabel"], entry["reason"]) for entry in entries]

    return list_for_action


def test_award_is_audited(create_assignment, list_entries):
    create_assignment()

    assert list_entries("appointment_awarded") == [("Alex Kim", "Rosa M.", None)]


@pytest.mark.parametrize(
    ("command", "action"),
    [
        ("cancel", "appointment_cancelled"),
        ("reschedule", "appointment_rescheduled"),
        ("replace-provider", "provider_replaced"),
        ("vehicle", "vehicle_changed"),
        ("events", "step_recorded"),
    ],
)
def test_correction_is_audited_with_its_reason(
    clock, staff, provider, create_assignment, list_entries, command, action
):
    fields_of_every_command = {
        "bidDeadline": clock.format_time(minutes=10),
        "scheduledPickupAt": clock.format_time(days=1),
        "vehicleId": provider.add_vehicle()["id"],
        "type": "en_route",
        "at": clock.format_time(),
    }

    staff.run_command(create_assignment(), command, **fields_of_every_command)

    assert list_entries(action) == [("Alex Kim", "Rosa M.", REASON)]


def test_edit_is_audited_with_its_reason(staff, appointment, list_entries):
    staff.edit_appointment(appointment, claimNumber="WC-1")

    assert list_entries("appointment_edited") == [("Alex Kim", "Rosa M.", REASON)]


def test_invoice_decision_is_audited(staff, create_assignment, list_entries):
    staff.decide_invoice(create_assignment("completed")["invoice"], "disputed", reason=REASON)

    assert list_entries("invoice_disputed") == [("Alex Kim", "INV-2027-00001", REASON)]


def test_suspension_is_audited(staff, provider, list_entries):
    staff.suspend_provider(provider)

    assert list_entries("provider_suspended") == [("Alex Kim", "Desert Rides", REASON)]


def test_erasure_is_audited(staff, provider, list_entries):
    request = provider.post("/deletion-requests")

    staff.post(f"/staff/deletion-requests/{request['id']}/complete")

    assert list_entries("provider_erased") == [("Alex Kim", "Desert Rides", None)]


def test_entry_outlives_the_member_who_made_it(factory, staff, list_entries):
    colleague = factory.create_staff(staff)
    colleague.create_appointment()

    staff.delete(f"/staff/members/{colleague.account_id}")

    assert list_entries("appointment_created") == [("Alex Kim", "Rosa M.", None)]
