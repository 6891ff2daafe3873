"""Companies, staff, providers and their vehicles."""

from dataclasses import dataclass, field
from datetime import timedelta
from uuid import UUID, uuid4

from dev.seed.credentials import LOGINS, hash_password_quickly, render_certificate_pdf
from dev.seed.drafts import TIME_ZONE
from dev.seed.locations import CLINICS
from tenderway.accounts.passwords import store_temporary_password
from tenderway.accounts.service import create_account
from tenderway.core.database import AppSession
from tenderway.core.principals import CurrentProvider, CurrentStaff
from tenderway.models import Account, ClientCompany, Invitation, SavedLocation, Vehicle
from tenderway.models.enums import AccountRole, ProviderService
from tenderway.onboarding.documents import add_document
from tenderway.onboarding.service import invite_provider, submit_onboarding
from tenderway.providers.deletion_requests import request_deletion
from tenderway.providers.schemas import ProviderInput
from tenderway.workflows.provider_status import approve_provider, suspend_provider

TRANSPORT = [ProviderService.TRANSPORT]
INTERPRETING = [ProviderService.INTERPRETING]

# Keys that are also in dev/logins.json can sign in.
PROVIDERS = {
    "provider": ("Valley Rides LLC", "Dana Reyes", TRANSPORT + INTERPRETING, ["en", "es"]),
    "competingProvider": ("Sun State Medical Transport", "Marcus Webb", TRANSPORT, ["en"]),
    "newProvider": ("Papago Care Rides", "Priya Nair", TRANSPORT, ["en", "hi"]),
    "interpreter": ("Puente Language Services", "Lucía Ortega", INTERPRETING, ["es", "pt"]),
    "firstLoginAccount": ("Red Rock Mobility", "Owen Tsosie", TRANSPORT, ["en"]),
    "suspendedProvider": ("Dust Devil Shuttle", "Victor Hale", TRANSPORT, ["en"]),
    "camelback": ("Camelback Wheelchair Vans", "Grace Okafor", TRANSPORT, ["en"]),
    "eastvalley": ("East Valley Medi-Car", "Sam Lindqvist", TRANSPORT, ["en"]),
}
# Color, make, model, plate, capacity, wheelchair access, stretcher capability.
VEHICLES = {
    "provider": [
        ("White", "Toyota", "Sienna", "8KXT214", 4, True, False),
        ("Silver", "Honda", "Accord", "CJM4R07", 4, False, False),
    ],
    "competingProvider": [("Blue", "Ford", "Transit", "SST1180", 8, True, True)],
    "camelback": [
        ("Gray", "Chrysler", "Pacifica", "CWV2201", 4, True, False),
        ("White", "Ram", "ProMaster", "CWV2207", 6, True, True),
    ],
    "eastvalley": [("Black", "Kia", "Carnival", "EVM7734", 6, True, False)],
    "suspendedProvider": [("Tan", "Dodge", "Caravan", "DDS0413", 6, False, False)],
}


@dataclass(frozen=True)
class People:
    staff: CurrentStaff
    providers: dict[str, CurrentProvider] = field(default_factory=dict)
    first_vehicle_ids: dict[str, UUID] = field(default_factory=dict)


def seed_people(session: AppSession) -> People:
    now = session.now
    session.now = now - timedelta(days=60)
    _add_company(session, "Ironwood Health Partners", "Taylor Brooks", "otherCompanyStaff")
    people = People(_add_company(session, "Saguaro Managed Care", "Morgan Ellis", "staff"))
    staff = people.staff
    for name, clinic in CLINICS.items():
        location = clinic._replace(address=f"{name}, {clinic.address}")
        session.add(
            SavedLocation(client_company_id=staff.company_id, name=name, **location._asdict())
        )
    for key, details in PROVIDERS.items():
        session.now += timedelta(days=1)
        provider_id = approve_provider(session, staff, _onboard(session, staff, key, *details))
        people.providers[key] = CurrentProvider(provider_id, staff.company_id, uuid4())
        _add_vehicles(session, people, key)

    session.now = now - timedelta(days=2)
    suspended = people.providers["suspendedProvider"]
    request_deletion(session, suspended)
    suspend_provider(session, staff, suspended.id, "Insurance certificate has lapsed.")
    _onboard(
        session,
        staff,
        "notOnboardedAccount",
        "Oasis Interpreters",
        "Noor Haddad",
        INTERPRETING,
        ["ar"],
    )
    invite_provider(session, staff, "dispatch@cactuscab.example.com")
    return people


def _add_company(session: AppSession, name: str, staff_name: str, login_key: str) -> CurrentStaff:
    company = ClientCompany(
        name=name, dispatch_phone="(602) 555-0100", time_zone=TIME_ZONE, created_at=session.now
    )
    session.add(company)
    login = LOGINS[login_key]
    account = create_account(session, company.id, AccountRole.STAFF, login.email, staff_name)
    account.password_hash = hash_password_quickly(login.password)
    return CurrentStaff(account.id, company.id, uuid4(), staff_name)


def _onboard(
    session: AppSession,
    staff: CurrentStaff,
    key: str,
    company_name: str,
    contact_name: str,
    service_types: list[ProviderService],
    languages: list[str],
) -> UUID:
    """Invites a provider and submits their form. Returns the account's id."""
    login = LOGINS.get(key)
    account_id = invite_provider(
        session, staff, login.email if login else f"office@{key}.example.com"
    ).id
    invitation = session.get_one(Invitation, account_id)
    add_document(
        session, invitation, "insurance-certificate.pdf", render_certificate_pdf(company_name)
    )
    form = ProviderInput(
        company_name=company_name,
        contact_name=contact_name,
        phone=f"(480) 555-01{len(company_name)}",
        service_types=service_types,
        languages=languages,
    )
    submit_onboarding(session, invitation, form)
    if login and key == "firstLoginAccount":
        store_temporary_password(session, account_id, login.password, timedelta(days=3650))
    elif login:
        session.get_one(Account, account_id).password_hash = hash_password_quickly(login.password)
    return account_id


def _add_vehicles(session: AppSession, people: People, key: str) -> None:
    for color, make, model, plate, capacity, has_ramp, takes_stretcher in VEHICLES.get(key, []):
        session.now += timedelta(minutes=1)
        vehicle = Vehicle(
            provider_id=people.providers[key].id,
            color=color,
            make=make,
            model=model,
            plate=plate,
            capacity=capacity,
            wheelchair_accessible=has_ramp,
            stretcher_capable=takes_stretcher,
            created_at=session.now,
        )
        session.add(vehicle)
        people.first_vehicle_ids.setdefault(key, vehicle.id)
