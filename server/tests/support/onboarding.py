import re

from tests.support.api_client import ApiClient
from tests.support.bodies import PDF_CONTENT, build_provider_body

INVITEE_EMAIL = "sam@mesa.example.com"


def read_temporary_password(email):
    return re.search(r"Temporary password: (\S+)", email.body)[1]


def read_link_token(email):
    return re.search(r"/portal/onboarding#token=(\S+)", email.body)[1]


class InviteeClient(ApiClient):
    """Authenticates with the link token of an invitation e-mail."""

    def __init__(self, http_client, invitation, email):
        super().__init__(http_client, read_link_token(email))
        self.id = invitation["id"]
        self.email = invitation["email"]
        self.temporary_password = read_temporary_password(email)

    def upload_document(self, content=PDF_CONTENT, file_name="insurance.pdf"):
        return self.send("POST", "/onboarding/documents", files={"file": (file_name, content)})

    def submit_form(self, **overrides):
        return self.put("/onboarding", **build_provider_body(**overrides))

    def complete_onboarding(self, staff):
        """Uploads a document, submits the form, and returns the provider that `staff` approve."""
        self.upload_document()
        self.submit_form()
        return staff.post(f"/staff/invitations/{self.id}/approve")
