from typing import Annotated
from uuid import UUID

from fastapi import Path

AppointmentIdPath = Annotated[UUID, Path(alias="appointmentId")]
