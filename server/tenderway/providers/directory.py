"""Providers as their client company's staff see them."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select, true
from sqlmodel import col

from tenderway.core.database import AppSession, list_schema_columns
from tenderway.core.pagination import Page, PagedStatement, PageRequest
from tenderway.core.principals import CurrentStaff
from tenderway.core.search import match_words
from tenderway.models import Account, Appointment, Provider
from tenderway.models.enums import ProviderStatus
from tenderway.providers.schemas import StaffProviderSummary

ON_TIME_TOLERANCE = timedelta(minutes=5)
ON_TIME_SAMPLE_SIZE = 20

LATEST_ARRIVALS = (
    select((col(Appointment.arrived_at) - col(Appointment.scheduled_pickup_at)).label("delay"))
    .where(col(Appointment.provider_id) == Provider.id, col(Appointment.arrived_at).is_not(None))
    .order_by(col(Appointment.scheduled_pickup_at).desc())
    .limit(ON_TIME_SAMPLE_SIZE)
    .correlate(Provider)
    .lateral()
)
ON_TIME_RECORD = select(
    func.count().label("arrival_count"),
    func.count().filter(LATEST_ARRIVALS.c.delay <= ON_TIME_TOLERANCE).label("on_time_count"),
).lateral()
SELECT_SUMMARIES = (
    select(
        *list_schema_columns(Provider, StaffProviderSummary), col(Account.email), *ON_TIME_RECORD.c
    )
    .select_from(Provider)
    .outerjoin(Account, col(Account.id) == Provider.auth_subject)
    .join(ON_TIME_RECORD, true())
)


def list_providers(
    session: AppSession,
    staff: CurrentStaff,
    query: str,
    status: ProviderStatus | None,
    page: PageRequest,
) -> Page[StaffProviderSummary]:
    statement = SELECT_SUMMARIES.where(
        col(Provider.client_company_id) == staff.company_id,
        col(Provider.erased_at).is_(None),
        match_words(
            query, col(Provider.company_name), col(Provider.contact_name), col(Account.email)
        ),
    )
    if status:
        statement = statement.where(col(Provider.status) == status)
    return PagedStatement(statement, col(Provider.company_name), col(Provider.id)).fetch_page(
        session, page, StaffProviderSummary.model_validate
    )


def get_summaries(
    session: AppSession, provider_ids: Collection[UUID]
) -> dict[UUID, StaffProviderSummary]:
    rows = session.fetch_rows(SELECT_SUMMARIES.where(col(Provider.id).in_(provider_ids)))
    return {row["id"]: StaffProviderSummary.model_validate(row) for row in rows}
