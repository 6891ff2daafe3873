"""Sets up a company and its provider with only the operator's command, HTTP and e-mail."""

from types import SimpleNamespace

from tests.safety.deployment.installation import WallClock
from tests.support.api_client import ApiClient
from tests.support.factory import PASSWORD
from tests.support.onboarding import InviteeClient, read_temporary_password
from tests.support.role_clients import ProviderClient, StaffClient


def create_company(installation, staff_email):
    output = installation.run_command(
        "create-company",
        "--name=Saguaro Care",
        "--dispatch-phone=(602) 555-0100",
        "--time-zone=America/Phoenix",
        "--staff-name=Alex Kim",
        f"--staff-email={staff_email}",
    )
    password = read_temporary_password(SimpleNamespace(body=output))
    return StaffClient(*_sign_in(installation, "/staff/auth/password", staff_email, password))


def onboard_provider(installation, smtp, staff, email):
    invitation = staff.post("/staff/invitations", email=email)
    invitee = InviteeClient(installation.http_client, invitation, smtp.wait_for_email(email))
    provider_id = invitee.complete_onboarding(staff)["id"]
    password = invitee.temporary_password
    return ProviderClient(provider_id, *_sign_in(installation, "/auth/password", email, password))


def _sign_in(installation, path, email, temporary_password):
    """Replaces `temporary_password`, and returns the arguments of a `SignedInClient`."""
    body = ApiClient(installation.http_client).post(
        path, email=email, currentPassword=temporary_password, newPassword=PASSWORD
    )
    account = SimpleNamespace(id=None, client_company_id=None, email=email)
    tokens = SimpleNamespace(access_token=body["accessToken"], refresh_token=None)
    return installation.http_client, WallClock(), account, tokens
