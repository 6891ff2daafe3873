from uuid import UUID

from sqlalchemy import bindparam, select
from sqlmodel import col

from tenderway.accounts.identity import check_provider_active
from tenderway.accounts.schemas import CompanyOutput
from tenderway.core.database import AppSession
from tenderway.core.errors import NotFoundError
from tenderway.core.principals import CurrentProvider, CurrentStaff
from tenderway.models import Account, ClientCompany, Provider
from tenderway.providers.schemas import ProviderProfile
from tenderway.system.schemas import Rules

SELECT_PROVIDER_STATUS_FOR_SHARE = (
    select(col(Provider.status))
    .where(col(Provider.id) == bindparam("provider_id"))
    .with_for_update(read=True)
)


def get_profile(session: AppSession, current: CurrentProvider) -> ProviderProfile:
    provider = session.get_one(Provider, current.id)
    return ProviderProfile(
        **provider.model_dump(),
        email=session.get_one(Account, provider.auth_subject).email,
        client_company=CompanyOutput.model_validate(
            session.get_one(ClientCompany, current.company_id)
        ),
        rules=Rules(),
    )


def lock_active_provider_for_share(session: AppSession, provider_id: UUID) -> None:
    """Takes a shared lock that makes a concurrent suspension wait for this transaction."""
    status = session.run(SELECT_PROVIDER_STATUS_FOR_SHARE, provider_id=provider_id).scalar_one()
    check_provider_active(provider_id, status)


def lock_provider(session: AppSession, staff: CurrentStaff, provider_id: UUID) -> Provider:
    provider = session.get(Provider, provider_id, with_for_update={"key_share": True})
    if provider is None or provider.client_company_id != staff.company_id or provider.erased_at:
        raise NotFoundError("provider", provider_id)
    return provider
