"""Which vehicles can serve an appointment."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlmodel import col

from tenderway.core.database import AppSession
from tenderway.core.errors import ErrorCode, InvalidInputError
from tenderway.models import Vehicle
from tenderway.models.enums import Mobility, ServiceType

SELECT_VEHICLE_EQUIPMENT_FOR_SHARE = (
    select(col(Vehicle.wheelchair_accessible), col(Vehicle.stretcher_capable))
    .where(
        col(Vehicle.id) == bindparam("vehicle_id"),
        col(Vehicle.provider_id) == bindparam("provider_id"),
        col(Vehicle.deleted_at).is_(None),
    )
    .with_for_update(read=True)
)


class Equipment(NamedTuple):
    wheelchair_accessible: bool
    stretcher_capable: bool

    def supports(self, mobility: Mobility) -> bool:
        match mobility:
            case Mobility.AMBULATORY:
                return True
            case Mobility.WHEELCHAIR:
                return self.wheelchair_accessible
            case Mobility.STRETCHER:
                return self.stretcher_capable


UNSUPPORTED_MOBILITY_CODES = {
    Mobility.WHEELCHAIR: ErrorCode.WHEELCHAIR_VEHICLE_REQUIRED,
    Mobility.STRETCHER: ErrorCode.STRETCHER_VEHICLE_REQUIRED,
}


def lock_vehicle_for_share(
    session: AppSession, provider_id: UUID, vehicle_id: UUID | None
) -> Equipment | None:
    """Takes a shared lock that makes a concurrent edit or deletion wait for this transaction."""
    if vehicle_id is None:
        return None
    row = session.run(
        SELECT_VEHICLE_EQUIPMENT_FOR_SHARE, vehicle_id=vehicle_id, provider_id=provider_id
    ).first()
    if row is None:
        raise InvalidInputError(
            ErrorCode.VEHICLE_NOT_FOUND, f"vehicleId {vehicle_id} is not a vehicle of the provider"
        )
    return Equipment(*row)


def check_vehicle_suitability(
    equipment: Equipment | None, service_type: ServiceType, mobility: Mobility
) -> None:
    if service_type == ServiceType.INTERPRETING:
        if equipment is not None:
            raise InvalidInputError(
                ErrorCode.VEHICLE_NOT_ALLOWED, "vehicleId must be omitted for interpreting"
            )
    elif equipment is None:
        raise InvalidInputError(
            ErrorCode.VEHICLE_REQUIRED, f"vehicleId is required for serviceType {service_type}"
        )
    elif not equipment.supports(mobility):
        raise InvalidInputError(
            UNSUPPORTED_MOBILITY_CODES[mobility],
            f"the vehicle does not support mobility {mobility}",
        )
