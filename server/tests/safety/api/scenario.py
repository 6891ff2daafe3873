"""One company's accounts and records. Each record is created on first use."""

from datetime import timedelta
from functools import cached_property
from itertools import count

from tests.support.api_client import ApiClient
from tests.support.bodies import PICKUP
from tests.support.factory import PASSWORD, STEPS_BY_STATUS
from tests.support.onboarding import InviteeClient

BID_NOTE = "Confidential note of the bidder"


class Scenario:
    """`staff`, `provider` and `invitee` own the records. `losing_bidder` bids on each offer.

    A request that consumes a record calls a `create_` method; the others share a property.
    """

    def __init__(self, factory, http_client, clock, collect_emails):
        self.factory = factory
        self.clock = clock
        self.visitor = ApiClient(http_client)
        self.staff = factory.create_staff()
        self.provider = factory.create_provider(self.staff)
        self.losing_bidder = factory.create_provider(self.staff, company_name="Valley Vans")
        self._collect_emails = collect_emails
        self._numbers = count(1)

    def generate_email(self):
        return f"new{next(self._numbers)}@example.com"

    def create_bid(self, pickup_in=timedelta(hours=3)):
        appointment = self.staff.create_appointment(pickup_in=pickup_in)
        self.losing_bidder.place_bid(appointment, 12_000)
        return self.provider.place_bid(appointment, note=BID_NOTE)

    def create_assignment(self, status="awarded", pickup_in=timedelta(minutes=30)):
        appointment = self.staff.award_bid(self.create_bid(pickup_in))
        for step_type in STEPS_BY_STATUS[status]:
            self.provider.record_step(appointment, step_type)
        return appointment

    def create_trip(self):
        """Returns the staff's view of a completed trip with one track point."""
        appointment = self.create_assignment("completed")
        self.provider.upload_points(appointment)
        return self.staff.get_appointment(appointment)

    def create_vehicle(self):
        return self.provider.add_vehicle()

    def create_invitee(self):
        """Returns an invitee whose form awaits approval."""
        invitation = self.staff.post("/staff/invitations", email=self.generate_email())
        [email] = self._collect_emails(invitation["email"])
        invitee = InviteeClient(self.visitor.http_client, invitation, email)
        invitee.upload_document()
        invitee.submit_form()
        return invitee

    def create_provider(self):
        return self.factory.create_provider(self.staff)

    def create_colleague(self):
        return self.factory.create_staff(colleague=self.staff)

    def create_deletion_request(self):
        return self.create_provider().post("/deletion-requests")

    def build_location_body(self):
        name = f"Clinic {next(self._numbers)}"
        return {"name": name, "address": "900 Clinic Road", "area": "Biltmore"} | PICKUP

    def create_location(self):
        return self.staff.post("/staff/saved-locations", **self.build_location_body())

    def build_login_body(self, account):
        return {"email": account.email, "password": PASSWORD}

    def build_password_body(self, account):
        return {"email": account.email, "currentPassword": PASSWORD, "newPassword": "a new secret"}

    @cached_property
    def invitee(self):
        return self.create_invitee()

    @cached_property
    def offer_id(self):
        return self.create_bid()["appointmentId"]

    @cached_property
    def assignment_id(self):
        return self.create_assignment(pickup_in=timedelta(hours=3))["id"]

    @cached_property
    def trip(self):
        return self.create_trip()
