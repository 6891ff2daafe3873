"""Accounts are inserted directly, which skips onboarding. Everything else goes through the API."""

from datetime import timedelta
from itertools import count

from passlib.hash import bcrypt

from tenderway.accounts.sessions import start_session
from tenderway.models import Account, ClientCompany, OfferDigestState, Provider
from tenderway.models.enums import AccountRole, ProviderService
from tests.support.role_clients import ProviderClient, StaffClient

PASSWORD = "correct horse battery"
PASSWORD_HASH = bcrypt.using(rounds=4).hash(PASSWORD)

STEPS_BY_STATUS = {
    "awarded": (),
    "en_route": ("en_route",),
    "at_pickup": ("en_route", "at_pickup"),
    "on_board": ("en_route", "at_pickup", "on_board"),
    "completed": ("en_route", "at_pickup", "on_board", "at_destination"),
}


class Factory:
    def __init__(self, runtime, http_client):
        self._runtime = runtime
        self._http_client = http_client
        self._account_numbers = count(1)

    def create_staff(self, colleague=None, time_zone="America/Phoenix"):
        """Returns a member of the company of `colleague`, or of a new company."""
        with self._runtime.begin() as session:
            if colleague:
                company_id = colleague.company_id
            else:
                company = ClientCompany(
                    name="Saguaro Care",
                    dispatch_phone="(602) 555-0100",
                    time_zone=time_zone,
                    created_at=session.now,
                )
                company_id = _insert_row(session, company).id
            account = self._insert_account(session, company_id, AccountRole.STAFF)
            tokens = start_session(session, account)
        return StaffClient(self._http_client, self._runtime.clock, account, tokens)

    def create_provider(
        self, staff, services=("transport",), languages=(), company_name="Desert Rides"
    ):
        """Returns a provider without vehicles, who receives the offers created from now on."""
        with self._runtime.begin() as session:
            account = self._insert_account(session, staff.company_id, AccountRole.PROVIDER)
            provider = Provider(
                client_company_id=staff.company_id,
                auth_subject=account.id,
                company_name=company_name,
                contact_name="Dana Reyes",
                phone="(602) 555-0120",
                service_types=[ProviderService(service) for service in services],
                languages=list(languages),
                created_at=session.now,
            )
            _insert_row(session, provider)
            session.add(
                OfferDigestState(
                    provider_id=provider.id,
                    checked_through=session.now - timedelta(seconds=1),
                    next_email_allowed_at=session.now,
                )
            )
            tokens = start_session(session, account)
        return ProviderClient(provider.id, self._http_client, self._runtime.clock, account, tokens)

    def _insert_account(self, session, company_id, role):
        account = Account(
            client_company_id=company_id,
            role=role,
            email=f"{role}{next(self._account_numbers)}@example.com",
            name="Alex Kim" if role == AccountRole.STAFF else "",
            password_hash=PASSWORD_HASH,
            created_at=session.now,
        )
        return _insert_row(session, account)


def create_assignment(staff, provider, status="awarded", amount_cents=10_000, **options):
    """Returns the staff's view of an appointment that `provider` has won and taken to `status`.

    The pickup is in 30 minutes by default, so the trip can start. The clock does not move.
    """
    appointment = staff.create_appointment(**{"pickup_in": timedelta(minutes=30)} | options)
    appointment = staff.award_bid(provider.place_bid(appointment, amount_cents))
    for step_type in STEPS_BY_STATUS[status]:
        provider.record_step(appointment, step_type)
    return appointment if status == "awarded" else staff.get_appointment(appointment)


def _insert_row(session, row):
    session.add(row)
    session.flush()
    return row
