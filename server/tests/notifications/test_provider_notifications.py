from datetime import timedelta

import pytest

ALL_TOGGLES_OFF = {"offers": False, "bidLost": False, "reminders": False, "invoices": False}


@pytest.fixture
def collect_subjects(provider, collect_emails):
    return lambda: sorted(email.subject for email in collect_emails(provider.email))


@pytest.fixture
def assignment(create_assignment, collect_subjects):
    """An assignment at 11:00 whose award e-mail has been read."""
    assignment = create_assignment(pickup_in=timedelta(hours=3))
    collect_subjects()
    return assignment


def test_offer_notification_holds_the_time_and_distance(provider, appointment):
    [notification] = provider.list_items("/notifications")

    assert (notification["type"], notification["appointmentId"]) == ("offer", appointment["id"])
    assert notification["scheduledPickupAt"] == appointment["scheduledPickupAt"]
    assert notification["estDistanceKm"] == appointment["estDistanceKm"]


@pytest.mark.parametrize(("offset_s", "reminder_count"), [(-1, 0), (0, 1)])
def test_reminder_is_sent_2_hours_before_pickup(
    clock, provider, assignment, run_jobs, offset_s, reminder_count
):
    clock.move_to(assignment["scheduledPickupAt"], hours=-2, seconds=offset_s)

    run_jobs()

    assert provider.list_notification_types().count("reminder") == reminder_count


def test_award_under_2_hours_before_pickup_sends_no_reminder(provider, create_assignment, run_jobs):
    create_assignment(pickup_in=timedelta(hours=2, seconds=-1))

    run_jobs()

    assert "reminder" not in provider.list_notification_types()


def test_cancelled_assignment_sends_no_reminder(clock, staff, provider, assignment, run_jobs):
    staff.cancel_appointment(assignment)
    clock.advance(hours=1)

    run_jobs()

    assert "reminder" not in provider.list_notification_types()


@pytest.mark.usefixtures("assignment")
def test_reminder_is_also_emailed(clock, collect_subjects):
    clock.advance(hours=1)

    assert collect_subjects() == ["Reminder: your job on Monday, March 1, 11:00 AM MST"]


@pytest.mark.usefixtures("assignment")
def test_reminder_toggle_applies_to_the_email(clock, provider, collect_subjects):
    provider.patch("/devices/me", prefs={"reminders": False})

    clock.advance(hours=1)

    assert collect_subjects() == []


def test_awarded_and_cancelled_emails_ignore_the_toggles(
    staff, provider, create_assignment, collect_subjects
):
    provider.patch("/devices/me", prefs=ALL_TOGGLES_OFF)

    staff.cancel_appointment(create_assignment())

    assert collect_subjects() == [
        "Cancelled: your job on Monday, March 1, 8:30 AM MST",
        "You won the job on Monday, March 1, 8:30 AM MST",
    ]


def test_emails_follow_the_devices_language(provider, create_assignment, collect_subjects):
    provider.patch("/devices/me", prefs={"language": "es"})

    create_assignment()

    assert collect_subjects()[0].startswith("Ganó el servicio del lunes 1 de marzo, 8:30")


def test_marking_one_notification_read_leaves_the_others(staff, provider):
    staff.create_appointment()
    staff.create_appointment()

    provider.post("/notifications/read", ids=provider.list_values("/notifications", "id")[:1])

    assert provider.get("/notification-counts") == {"unreadCount": 1}


@pytest.mark.usefixtures("appointment")
def test_marking_all_read_affects_only_the_callers_inbox(provider, competitor):
    provider.post("/notifications/read")

    assert provider.get("/notification-counts") == {"unreadCount": 0}
    assert competitor.get("/notification-counts") == {"unreadCount": 1}


@pytest.mark.usefixtures("appointment")
@pytest.mark.parametrize(("offset_s", "notification_count"), [(-1, 1), (0, 0)])
def test_inbox_keeps_notifications_for_30_days(
    clock, provider, run_jobs, offset_s, notification_count
):
    clock.advance(days=30, seconds=offset_s)

    run_jobs()

    assert len(provider.list_items("/notifications")) == notification_count
