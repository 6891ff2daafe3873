from datetime import datetime
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlmodel import Field

from tenderway.models.base import UuidTable


class ClientCompany(UuidTable, table=True):
    __tablename__ = "client_companies"

    name: str
    dispatch_phone: str
    time_zone: str
    created_at: datetime


class SavedLocation(UuidTable, table=True):
    __tablename__ = "saved_locations"
    __table_args__ = (UniqueConstraint("client_company_id", "name"),)

    client_company_id: UUID = Field(foreign_key="client_companies.id")
    name: str
    address: str
    area: str
    lat: float
    lng: float
