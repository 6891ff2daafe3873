def test_offer_without_bids_expires_at_the_deadline(clock, staff, appointment, run_jobs):
    clock.move_to(appointment["bidDeadline"])

    run_jobs()

    assert staff.get_appointment(appointment)["status"] == "expired"


def test_offer_stays_open_until_the_deadline(clock, staff, appointment, run_jobs):
    clock.move_to(appointment["bidDeadline"], seconds=-1)

    run_jobs()

    assert staff.get_appointment(appointment)["status"] == "offered"


def test_withdrawn_bid_does_not_prevent_expiry(clock, staff, provider, appointment, run_jobs):
    provider.place_bid(appointment)
    provider.withdraw_bid(appointment)
    clock.move_to(appointment["bidDeadline"])

    run_jobs()

    assert staff.get_appointment(appointment)["status"] == "expired"


def test_offer_without_an_award_expires_at_pickup_time(
    clock, staff, provider, appointment, run_jobs
):
    provider.place_bid(appointment)
    clock.move_to(appointment["scheduledPickupAt"])

    run_jobs()

    assert staff.get_appointment(appointment)["status"] == "expired"


def test_expiry_marks_live_bids_lost_and_tells_their_providers(
    clock, provider, competitor, appointment, run_jobs
):
    provider.place_bid(appointment)
    clock.move_to(appointment["scheduledPickupAt"])

    run_jobs()

    assert provider.get_bid(appointment)["status"] == "lost"
    assert provider.list_notification_types() == ["offer", "offer_expired"]
    assert competitor.list_notification_types() == ["offer"]


def test_assignment_does_not_expire(clock, staff, create_assignment, run_jobs):
    assignment = create_assignment()
    clock.advance(days=1)

    run_jobs()

    assert staff.get_appointment(assignment)["status"] == "awarded"
