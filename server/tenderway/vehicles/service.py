from uuid import UUID, uuid4

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from tenderway.core.database import AppSession, list_schema_columns
from tenderway.core.errors import ConflictError, ErrorCode, NotFoundError
from tenderway.core.pagination import Page, PagedStatement, PageRequest
from tenderway.core.principals import CurrentProvider
from tenderway.live.service import announce_appointment_update
from tenderway.models import Appointment, Vehicle
from tenderway.models.enums import UNFINISHED_ASSIGNMENT_STATUSES
from tenderway.notifications.formatting import format_vehicle
from tenderway.notifications.patient_notices import issue_vehicle_notice_if_due
from tenderway.providers.commitments import list_commitments
from tenderway.providers.schemas import Commitment
from tenderway.providers.service import lock_active_provider_for_share
from tenderway.vehicles.schemas import VehicleCreate, VehicleInput, VehicleOutput
from tenderway.vehicles.suitability import Equipment

SELECT_FLEET = select(*list_schema_columns(Vehicle, VehicleOutput)).where(
    col(Vehicle.provider_id) == bindparam("provider_id"), col(Vehicle.deleted_at).is_(None)
)
FLEET = PagedStatement(SELECT_FLEET, col(Vehicle.created_at), col(Vehicle.id))


def list_vehicles(
    session: AppSession, provider: CurrentProvider, page: PageRequest
) -> Page[VehicleOutput]:
    return FLEET.fetch_page(session, page, VehicleOutput.model_validate, provider_id=provider.id)


def get_vehicle(session: AppSession, provider: CurrentProvider, vehicle_id: UUID) -> VehicleOutput:
    return VehicleOutput.model_validate(_lock_vehicle(session, provider, vehicle_id))


def create_vehicle(
    session: AppSession, provider: CurrentProvider, body: VehicleCreate
) -> VehicleOutput:
    """A repeat with the same `id` updates that vehicle instead of adding a second one."""
    lock_active_provider_for_share(session, provider.id)
    vehicle_id = body.id or uuid4()
    fields = body.model_dump(exclude={"id"})
    session.run(
        insert(Vehicle)
        .values(id=vehicle_id, provider_id=provider.id, created_at=session.now, **fields)
        .on_conflict_do_nothing()
    )
    return update_vehicle(session, provider, vehicle_id, body)


def update_vehicle(
    session: AppSession, provider: CurrentProvider, vehicle_id: UUID, body: VehicleInput
) -> VehicleOutput:
    vehicle = _lock_vehicle(session, provider, vehicle_id)
    equipment = Equipment(body.wheelchair_accessible, body.stretcher_capable)
    commitments = _list_commitments(session, vehicle)
    _refuse_if_attached(
        vehicle, [item for item in commitments if not equipment.supports(item.mobility)]
    )
    previous_description = (format_vehicle(vehicle), vehicle.plate)
    vehicle.sqlmodel_update(body.model_dump(exclude={"id"}))
    if (format_vehicle(vehicle), vehicle.plate) != previous_description:
        _reissue_patient_notices(session, vehicle)
    return VehicleOutput.model_validate(vehicle)


def delete_vehicle(session: AppSession, provider: CurrentProvider, vehicle_id: UUID) -> None:
    """Repeatable. The row stays, because finished assignments refer to it."""
    vehicle = _lock_vehicle(session, provider, vehicle_id, include_deleted=True)
    _refuse_if_attached(vehicle, _list_commitments(session, vehicle))
    vehicle.deleted_at = vehicle.deleted_at or session.now


def list_vehicle_commitments(
    session: AppSession, provider: CurrentProvider, vehicle_id: UUID
) -> Page[Commitment]:
    return Page(items=_list_commitments(session, _lock_vehicle(session, provider, vehicle_id)))


def _lock_vehicle(
    session: AppSession,
    provider: CurrentProvider,
    vehicle_id: UUID,
    *,
    include_deleted: bool = False,
) -> Vehicle:
    vehicle = session.get(Vehicle, vehicle_id, with_for_update={"key_share": True})
    if vehicle is None or vehicle.provider_id != provider.id:
        raise NotFoundError("vehicle", vehicle_id)
    if vehicle.deleted_at and not include_deleted:
        raise NotFoundError("vehicle", vehicle_id)
    return vehicle


def _list_commitments(session: AppSession, vehicle: Vehicle) -> list[Commitment]:
    records = list_commitments(session, [vehicle.provider_id])
    return [record.to_schema() for record in records if record.vehicle_id == vehicle.id]


def _refuse_if_attached(vehicle: Vehicle, commitments: list[Commitment]) -> None:
    if commitments:
        names = ", ".join(f"{item.kind} {item.appointment_id}" for item in commitments)
        raise ConflictError(ErrorCode.VEHICLE_IN_USE, f"vehicle {vehicle.id} is needed by {names}")


def _reissue_patient_notices(session: AppSession, vehicle: Vehicle) -> None:
    appointments = session.scalars(
        select(Appointment)
        .filter_by(provider_id=vehicle.provider_id, vehicle_id=vehicle.id)
        .where(col(Appointment.status).in_(UNFINISHED_ASSIGNMENT_STATUSES))
        .order_by(col(Appointment.id))
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    for appointment in appointments.all():
        issue_vehicle_notice_if_due(session, appointment)
        announce_appointment_update(session, appointment)
