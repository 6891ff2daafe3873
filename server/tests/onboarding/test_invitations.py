from tests.support.api_client import ApiClient, expect_invalid_field, expect_refusal
from tests.support.factory import PASSWORD
from tests.support.onboarding import read_link_token, read_temporary_password


def test_link_opens_the_inviting_companys_form(invitee):
    form = invitee.get("/onboarding")

    assert (form["clientCompanyName"], form["submittedAt"]) == ("Saguaro Care", None)


def test_link_expires_after_7_days(clock, invitee):
    clock.advance(days=7)

    with expect_refusal(401, "invalid_token"):
        invitee.get("/onboarding")


def test_resent_invitation_replaces_the_link(http_client, staff, invitee, collect_emails):
    staff.post(f"/staff/invitations/{invitee.id}/resend")
    [email] = collect_emails(invitee.email)

    assert ApiClient(http_client, read_link_token(email)).get("/onboarding")["id"] == invitee.id
    with expect_refusal(401, "invalid_token"):
        invitee.get("/onboarding")


def test_revoked_invitation_disables_the_link(staff, invitee):
    staff.delete(f"/staff/invitations/{invitee.id}")

    with expect_refusal(401, "invalid_token"):
        invitee.get("/onboarding")


def test_form_needs_a_credential_document(invitee):
    with expect_refusal(409, "document_required"):
        invitee.submit_form()


def test_interpreter_must_name_a_language(invitee):
    invitee.upload_document()

    with expect_invalid_field("languages"):
        invitee.submit_form(serviceTypes=["interpreting"], languages=[])


def test_staff_see_the_submitted_form(staff, invitee):
    invitee.upload_document()

    invitee.submit_form(serviceTypes=["interpreting"], languages=["ES", "yue"])

    [invitation] = staff.list_items("/staff/invitations")
    assert invitation["languages"] == ["es", "yue"]
    assert invitation["submittedAt"] is not None


def test_unsubmitted_form_cannot_be_approved(staff, invitee):
    with expect_refusal(409, "onboarding_incomplete"):
        staff.post(f"/staff/invitations/{invitee.id}/approve")


def test_approval_turns_the_invitation_into_a_provider(staff, invitee):
    invitee.complete_onboarding(staff)

    [provider] = staff.list_items("/staff/providers")
    assert (provider["companyName"], provider["status"]) == ("Mesa Mobility", "active")
    assert staff.list_items("/staff/invitations") == []


def test_first_sign_in_after_approval_requires_a_new_password(visitor, staff, invitee):
    invitee.complete_onboarding(staff)

    with expect_refusal(409, "password_change_required"):
        visitor.sign_in(invitee.email, invitee.temporary_password)


def test_provider_approved_later_receives_the_offers_still_open(
    clock, visitor, staff, invitee, collect_emails
):
    closed_appointment = staff.create_appointment()
    clock.move_to(closed_appointment["bidDeadline"])
    open_appointment = staff.create_appointment()

    invitee.complete_onboarding(staff)

    [email] = collect_emails(invitee.email)
    tokens = visitor.post(
        "/auth/password",
        email=invitee.email,
        currentPassword=read_temporary_password(email),
        newPassword=PASSWORD,
    )
    provider = ApiClient(visitor.http_client, tokens["accessToken"])
    assert provider.list_values("/offers", "appointmentId") == [open_appointment["id"]]
    assert staff.get_appointment(closed_appointment)["offerCount"] == 0
