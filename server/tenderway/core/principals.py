"""The authenticated identity that services act for."""

from dataclasses import dataclass
from uuid import UUID


@dataclass(frozen=True)
class CurrentProvider:
    id: UUID
    company_id: UUID
    login_session_id: UUID


@dataclass(frozen=True)
class CurrentStaff:
    id: UUID
    company_id: UUID
    login_session_id: UUID
    name: str
