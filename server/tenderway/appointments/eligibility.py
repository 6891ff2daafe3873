"""Who may receive an offer. The rule is one SQL condition, used in both directions."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, all_, and_, any_, func, literal, or_
from sqlmodel import col, select

from tenderway.appointments.schemas import EligibilityOutput
from tenderway.core.database import AppSession
from tenderway.core.principals import CurrentStaff
from tenderway.models import Appointment, Provider
from tenderway.models.enums import ProviderService, ProviderStatus, ServiceType


def _can_serve(
    company_id: SQLColumnExpression[UUID],
    service_type: SQLColumnExpression[ServiceType],
    language_code: SQLColumnExpression[str | None],
) -> ColumnElement[bool]:
    offers_transport = any_(col(Provider.service_types)) == ProviderService.TRANSPORT
    offers_language = and_(
        any_(col(Provider.service_types)) == ProviderService.INTERPRETING,
        any_(col(Provider.languages)) == language_code,
    )
    return and_(
        col(Provider.client_company_id) == company_id,
        col(Provider.status) == ProviderStatus.ACTIVE,
        or_(service_type == ServiceType.INTERPRETING, offers_transport),
        or_(service_type == ServiceType.TRANSPORT, offers_language),
    )


# True for a pair of a provider row and an appointment row.
IS_ELIGIBLE = and_(
    _can_serve(
        col(Appointment.client_company_id),
        col(Appointment.service_type),
        col(Appointment.language_code),
    ),
    col(Provider.id) != all_(col(Appointment.excluded_provider_ids)),
)


def is_provider_eligible(session: AppSession, provider_id: UUID, appointment_id: UUID) -> bool:
    statement = (
        select(Provider.id)
        .join(Appointment, IS_ELIGIBLE)
        .where(Provider.id == provider_id, Appointment.id == appointment_id)
    )
    return session.exec(statement).first() is not None


def count_eligible_providers(
    session: AppSession, staff: CurrentStaff, service_type: ServiceType, language_code: str | None
) -> EligibilityOutput:
    condition = _can_serve(
        literal(staff.company_id), literal(service_type.value), literal(language_code or "")
    )
    return EligibilityOutput(
        provider_count=session.exec(select(func.count()).where(condition)).one()
    )
