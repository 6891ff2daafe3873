"""Signed-in clients. `appointment` parameters take any response that holds its `id`."""

from functools import cached_property

from tests.support.api_client import ApiClient
from tests.support.bodies import build_appointment_body, build_point, build_vehicle_body

REASON = "Requested by the clinic"


class SignedInClient(ApiClient):
    def __init__(self, http_client, clock, account, tokens):
        super().__init__(http_client, tokens.access_token)
        self.clock = clock
        self.account_id = str(account.id)
        self.company_id = account.client_company_id
        self.email = account.email
        self.refresh_token = tokens.refresh_token


class ProviderClient(SignedInClient):
    def __init__(self, provider_id, *arguments):
        super().__init__(*arguments)
        self.id = str(provider_id)

    @cached_property
    def vehicle(self):
        """A vehicle that fits every mobility. It is added on first use."""
        return self.add_vehicle(wheelchairAccessible=True, stretcherCapable=True)

    def add_vehicle(self, **overrides):
        return self.post("/vehicles", **build_vehicle_body(**overrides))

    def place_bid(self, appointment, amount_cents=10_000, **fields):
        if "vehicleId" not in fields and appointment["serviceType"] != "interpreting":
            fields["vehicleId"] = self.vehicle["id"]
        return self.put(f"/bids/{appointment['id']}", amountCents=amount_cents, **fields)

    def withdraw_bid(self, appointment):
        return self.delete(f"/bids/{appointment['id']}")

    def get_bid(self, appointment):
        return self.get(f"/bids/{appointment['id']}")

    def get_offer(self, appointment):
        return self.get(f"/offers/{appointment['id']}")

    def get_assignment(self, appointment):
        return self.get(f"/assignments/{appointment['id']}")

    def change_vehicle(self, appointment, vehicle):
        return self.patch(f"/assignments/{appointment['id']}", vehicleId=vehicle["id"])

    def record_step(self, appointment, step_type, **fields):
        body = {"type": step_type, "at": self.clock.format_time()} | fields
        return self.post(f"/assignments/{appointment['id']}/events", **body)

    def upload_points(self, appointment, points=None):
        """Without `points`, uploads one accurate point recorded now."""
        points = [build_point(self.clock.format_time())] if points is None else points
        return self.post(f"/assignments/{appointment['id']}/points", points=points)

    def list_notification_types(self):
        return sorted(self.list_values("/notifications", "type"))


class StaffClient(SignedInClient):
    socket_path = "/staff/live"

    def create_appointment(self, **options):
        """`options` are those of `build_appointment_body`."""
        return self.post("/staff/appointments", **build_appointment_body(self.clock.now, **options))

    def get_appointment(self, appointment):
        return self.get(f"/staff/appointments/{appointment['id']}")

    def edit_appointment(self, appointment, **fields):
        return self.patch(f"/staff/appointments/{appointment['id']}", reason=REASON, **fields)

    def run_command(self, appointment, command, **fields):
        """Posts to `/staff/appointments/{id}/{command}`, with a `reason` by default."""
        body = {"reason": REASON} | fields
        return self.post(f"/staff/appointments/{appointment['id']}/{command}", **body)

    def award_bid(self, bid):
        path = f"/staff/appointments/{bid['appointmentId']}/award"
        return self.post(path, bidId=bid["id"], amountCents=bid["amountCents"])

    def cancel_appointment(self, appointment):
        return self.run_command(appointment, "cancel")

    def suspend_provider(self, provider):
        return self.post(f"/staff/providers/{provider.id}/suspend", reason=REASON)

    def decide_invoice(self, invoice, status, **fields):
        return self.patch(f"/staff/invoices/{invoice['id']}", status=status, **fields)
