from tests.support.api_client import expect_invalid_field


def test_edit_keeps_the_omitted_fields(staff, appointment):
    edited = staff.edit_appointment(appointment, patientPhone="(602) 555-0199")

    assert edited["patientPhone"] == "(602) 555-0199"
    assert edited["claimNumber"] == appointment["claimNumber"]


def test_null_clears_a_field(staff, appointment):
    assert staff.edit_appointment(appointment, claimNumber=None)["claimNumber"] is None


def test_winner_sees_edited_instructions(staff, provider, create_assignment):
    assignment = create_assignment()

    staff.edit_appointment(assignment, driverInstructions="Ring twice.")

    assert provider.get_assignment(assignment)["driverInstructions"] == "Ring twice."


def test_return_time_can_be_set_after_the_outbound_ride(clock, staff, provider, create_assignment):
    assignment = create_assignment("completed", roundTrip=True)

    staff.edit_appointment(assignment, returnPickupAt=clock.format_time(hours=4))

    assert provider.get_assignment(assignment)["returnPickupAt"] == "2027-03-01T12:00:00-07:00"


def test_edited_return_time_must_follow_the_pickup(clock, staff):
    appointment = staff.create_appointment(roundTrip=True)

    with expect_invalid_field("returnPickupAt"):
        staff.edit_appointment(appointment, returnPickupAt=clock.format_time(hours=1))


def test_edit_cannot_move_the_pickup(clock, staff, appointment):
    edited = staff.edit_appointment(appointment, scheduledPickupAt=clock.format_time(days=2))

    assert edited["scheduledPickupAt"] == appointment["scheduledPickupAt"]


def test_edit_needs_a_reason(staff, appointment):
    with expect_invalid_field("reason"):
        staff.patch(f"/staff/appointments/{appointment['id']}", claimNumber="WC-1")
