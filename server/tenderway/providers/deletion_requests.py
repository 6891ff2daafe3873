from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlmodel import col

from tenderway.core.database import AppSession, list_schema_columns
from tenderway.core.errors import NotFoundError
from tenderway.core.pagination import Page, PagedStatement, PageRequest
from tenderway.core.principals import CurrentProvider, CurrentStaff
from tenderway.live.schemas import ProvidersUpdatedMessage
from tenderway.live.service import send_to_staff
from tenderway.models import Appointment, DeletionRequest, Provider
from tenderway.models.enums import UNFINISHED_ASSIGNMENT_STATUSES, DeletionStatus
from tenderway.providers.schemas import DeletionRequestOutput, StaffDeletionRequest

SELECT_REQUESTS = select(
    *list_schema_columns(DeletionRequest, StaffDeletionRequest),
    col(Provider.company_name),
    col(Provider.contact_name),
    select(func.count())
    .where(
        col(Appointment.provider_id) == Provider.id,
        col(Appointment.status).in_(UNFINISHED_ASSIGNMENT_STATUSES),
    )
    .scalar_subquery()
    .label("unfinished_assignment_count"),
).join_from(DeletionRequest, Provider)


def request_deletion(session: AppSession, provider: CurrentProvider) -> DeletionRequestOutput:
    """Returns the pending request, creating it when there is none."""
    session.get_one(Provider, provider.id, with_for_update={"key_share": True})
    request = session.scalar(
        select(DeletionRequest).filter_by(provider_id=provider.id, status=DeletionStatus.PENDING)
    )
    if request is None:
        request = DeletionRequest(provider_id=provider.id, created_at=session.now)
        session.add(request)
        send_to_staff(session, provider.company_id, ProvidersUpdatedMessage())
    return DeletionRequestOutput.model_validate(request)


def list_own_requests(
    session: AppSession, provider: CurrentProvider, page: PageRequest
) -> Page[DeletionRequestOutput]:
    return _page_requests(col(Provider.id) == provider.id).fetch_page(
        session, page, DeletionRequestOutput.model_validate
    )


def list_company_requests(
    session: AppSession, staff: CurrentStaff, status: DeletionStatus | None, page: PageRequest
) -> Page[StaffDeletionRequest]:
    conditions = [col(Provider.client_company_id) == staff.company_id]
    if status:
        conditions.append(col(DeletionRequest.status) == status)
    return _page_requests(*conditions).fetch_page(
        session, page, StaffDeletionRequest.model_validate
    )


def get_company_request(
    session: AppSession, staff: CurrentStaff, request_id: UUID
) -> StaffDeletionRequest:
    rows = session.fetch_rows(
        SELECT_REQUESTS.where(
            col(DeletionRequest.id) == request_id,
            col(Provider.client_company_id) == staff.company_id,
        )
    )
    if not rows:
        raise NotFoundError("deletion request", request_id)
    return StaffDeletionRequest.model_validate(rows[0])


def _page_requests(*conditions: ColumnElement[bool]) -> PagedStatement:
    return PagedStatement(
        SELECT_REQUESTS.where(*conditions),
        col(DeletionRequest.created_at),
        col(DeletionRequest.id),
        descending=True,
    )
