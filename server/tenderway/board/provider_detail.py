from uuid import UUID

from sqlmodel import col

from tenderway.board.schemas import StaffProviderDetail
from tenderway.core.database import AppSession
from tenderway.core.errors import NotFoundError
from tenderway.core.principals import CurrentStaff
from tenderway.models import Provider, Vehicle
from tenderway.models.enums import RUNNING_STATUSES
from tenderway.onboarding.documents import list_documents
from tenderway.providers.commitments import list_commitments
from tenderway.providers.directory import get_summaries
from tenderway.vehicles.schemas import VehicleOutput
from tenderway.vehicles.service import SELECT_FLEET


def get_provider_detail(
    session: AppSession, staff: CurrentStaff, provider_id: UUID
) -> StaffProviderDetail:
    provider = session.get(Provider, provider_id)
    if provider is None or provider.client_company_id != staff.company_id:
        raise NotFoundError("provider", provider_id)
    commitments = list_commitments(session, [provider_id])
    vehicle_rows = session.fetch_rows(
        SELECT_FLEET.order_by(col(Vehicle.created_at)), provider_id=provider_id
    )
    return StaffProviderDetail(
        **dict(get_summaries(session, [provider_id])[provider_id]),
        vehicles=[VehicleOutput.model_validate(row) for row in vehicle_rows],
        documents=list_documents(session, provider.auth_subject),
        commitments=[record.to_schema() for record in commitments],
        has_trip_in_progress=any(
            record.appointment.status in RUNNING_STATUSES for record in commitments
        ),
    )
