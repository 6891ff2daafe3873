import pytest

from tests.support.bodies import INTERPRETING


@pytest.fixture
def provider_socket(provider):
    with provider.open_socket() as socket:
        yield socket


def test_new_offer_reaches_only_eligible_providers(staff, competitor):
    with competitor.open_socket() as socket:
        staff.create_appointment(**INTERPRETING)
        appointment = staff.create_appointment()

        message = socket.receive_message("offer.new")

    assert message == {"type": "offer.new", "appointmentId": appointment["id"]}


def test_notification_message_equals_its_inbox_item(staff, provider, provider_socket):
    staff.create_appointment()

    message = provider_socket.receive_message("notification.created")

    assert [message["notification"]] == provider.list_items("/notifications")


def test_each_bidder_receives_their_own_result(
    staff, provider, competitor, appointment, provider_socket
):
    competitor.place_bid(appointment)

    with competitor.open_socket() as competitor_socket:
        staff.award_bid(provider.place_bid(appointment))

        assert provider_socket.receive_message("bid.result")["status"] == "won"
        assert competitor_socket.receive_message("bid.result")["status"] == "lost"


def test_award_closes_the_offer_for_providers_without_a_bid(
    staff, competitor, appointment, provider_socket
):
    staff.award_bid(competitor.place_bid(appointment))

    assert provider_socket.receive_message("appointment.updated")["isOfferClosed"] is True


def test_expiry_by_the_worker_reaches_the_socket(clock, appointment, provider_socket, run_jobs):
    clock.move_to(appointment["bidDeadline"])

    run_jobs()

    assert provider_socket.receive_message("appointment.updated")["isOfferClosed"] is True


def test_cancellation_reaches_the_winner(staff, create_assignment, provider_socket):
    assignment = create_assignment()

    staff.cancel_appointment(assignment)

    message = provider_socket.receive_message("appointment.cancelled")
    assert message["appointmentId"] == assignment["id"]


def test_invoice_messages_follow_its_status(staff, create_assignment, provider_socket):
    staff.decide_invoice(create_assignment("completed")["invoice"], "accepted")

    messages = [provider_socket.receive_message("invoice.updated") for _ in range(2)]

    assert [message["status"] for message in messages] == ["submitted", "accepted"]


def test_bid_updates_the_staff_board(staff, provider):
    with staff.open_socket() as socket:
        appointment = staff.create_appointment()
        socket.receive_message("appointment.updated")

        provider.place_bid(appointment)

        assert socket.receive_message("appointment.updated")["appointmentId"] == appointment["id"]


def test_point_updates_the_staff_live_view(staff, provider, create_assignment):
    trip = create_assignment("en_route")

    with staff.open_socket() as socket:
        provider.upload_points(trip)

        assert socket.receive_message("track.updated")["appointmentId"] == trip["id"]


def test_deletion_request_updates_the_staff_provider_list(staff, provider):
    with staff.open_socket() as socket:
        provider.post("/deletion-requests")

        assert socket.receive_message("providers.updated") == {"type": "providers.updated"}


def test_staff_receive_only_their_own_companys_messages(factory, staff):
    with staff.open_socket() as socket:
        factory.create_staff().create_appointment()
        appointment = staff.create_appointment()

        assert socket.receive_message("appointment.updated")["appointmentId"] == appointment["id"]
