from datetime import timedelta

import pytest

from tests.support.bodies import INTERPRETING, PATIENT_EMAIL, build_vehicle_body


@pytest.fixture
def collect_notices(collect_emails):
    return lambda: collect_emails(PATIENT_EMAIL)


@pytest.fixture
def notified_assignment(create_assignment, collect_notices):
    assignment = create_assignment(pickup_in=timedelta(hours=3))
    collect_notices()
    return assignment


@pytest.fixture
def distant_assignment(create_assignment):
    return create_assignment(pickup_in=timedelta(days=3))


def test_notice_is_sent_at_once_for_an_award_within_24_hours(create_assignment, collect_notices):
    create_assignment()

    [notice] = collect_notices()

    assert notice.body == (
        "Hello Rosa,\n\nDesert Rides will pick you up on Monday, March 1, 8:30 AM MST.\n\n"
        "Vehicle: White Toyota Sienna\nLicense plate: ABC1234\n\n"
        "Questions? Call Saguaro Care at (602) 555-0100."
    )


@pytest.mark.parametrize(("offset_s", "notice_count"), [(-1, 0), (0, 1)])
def test_notice_is_sent_24_hours_before_pickup(
    clock, distant_assignment, collect_notices, offset_s, notice_count
):
    clock.move_to(distant_assignment["scheduledPickupAt"], hours=-24, seconds=offset_s)

    assert len(collect_notices()) == notice_count


def test_notice_across_a_daylight_saving_change_states_the_pickups_local_time(
    clock, create_assignment, collect_notices
):
    create_assignment(timeZone="America/New_York", scheduledPickupAt="2027-03-14T13:00:00Z")

    clock.move_to("2027-03-13T08:00:00-05:00")

    [notice] = collect_notices()
    assert notice.subject == "Your ride on Sunday, March 14, 9:00 AM EDT"


@pytest.mark.parametrize(("language", "greeting"), [("es", "Hola, Rosa:"), ("hmn", "Hello Rosa,")])
def test_notice_is_in_spanish_or_else_english(
    create_assignment, collect_notices, language, greeting
):
    create_assignment(patientLanguage=language)

    assert collect_notices()[0].body.startswith(greeting)


def test_interpreting_notice_names_no_vehicle(create_assignment, collect_notices):
    create_assignment(**INTERPRETING, patientLanguage="en")

    [notice] = collect_notices()

    assert "An interpreter from Desert Rides" in notice.body
    assert "Vehicle" not in notice.body


def test_vehicle_change_resends_the_notice(provider, notified_assignment, collect_notices):
    provider.change_vehicle(notified_assignment, provider.add_vehicle(plate="NEW777"))

    [notice] = collect_notices()
    assert "NEW777" in notice.body


def test_choosing_the_same_vehicle_sends_nothing(provider, notified_assignment, collect_notices):
    provider.change_vehicle(notified_assignment, provider.vehicle)

    assert collect_notices() == []


def test_vehicle_change_before_the_first_notice_sends_nothing(
    provider, distant_assignment, collect_notices
):
    provider.change_vehicle(distant_assignment, provider.add_vehicle())

    assert collect_notices() == []


@pytest.mark.usefixtures("notified_assignment")
@pytest.mark.parametrize(
    ("change", "notice_count"), [({"color": "Red"}, 1), ({"plate": "X9"}, 1), ({"capacity": 6}, 0)]
)
def test_notice_is_resent_only_when_the_vehicles_description_changes(
    provider, collect_notices, change, notice_count
):
    provider.put(f"/vehicles/{provider.vehicle['id']}", **build_vehicle_body(**change))

    assert len(collect_notices()) == notice_count


def test_cancellation_follows_a_sent_notice(staff, notified_assignment, collect_notices):
    staff.cancel_appointment(notified_assignment)

    [notice] = collect_notices()
    assert notice.subject == "Cancelled: your ride on Monday, March 1, 11:00 AM MST"


def test_cancellation_before_the_notice_sends_nothing(
    clock, staff, distant_assignment, collect_notices
):
    staff.cancel_appointment(distant_assignment)

    clock.move_to(distant_assignment["scheduledPickupAt"], hours=-1)

    assert collect_notices() == []


def test_corrected_address_receives_the_notice(staff, notified_assignment, collect_emails):
    staff.edit_appointment(notified_assignment, patientEmail="rosa.m@example.com")

    assert len(collect_emails("rosa.m@example.com")) == 1


def test_provider_sees_when_the_patient_was_notified(provider, notified_assignment):
    assignment = provider.get_assignment(notified_assignment)

    assert assignment["patientNotifiedAt"] == "2027-03-01T08:00:00-07:00"


def test_notice_waits_while_the_provider_is_suspended(
    clock, staff, provider, distant_assignment, collect_notices
):
    staff.suspend_provider(provider)
    clock.move_to(distant_assignment["scheduledPickupAt"], hours=-12)
    notices_during_suspension = collect_notices()

    staff.post(f"/staff/providers/{provider.id}/reinstate")

    assert (len(notices_during_suspension), len(collect_notices())) == (0, 1)
