"""The staff board: appointments by day, status and need for attention."""

from datetime import date

from sqlalchemy import ColumnElement, and_, func, or_, select, true
from sqlmodel import col

from tenderway.appointments.search import match_appointment_words
from tenderway.board.attention import ATTENTION_CONDITIONS, IS_ATTENTION_CANDIDATE, IS_LIVE_BID
from tenderway.board.schemas import AttentionReason, BoardAppointment, BoardCounts, BoardFilter
from tenderway.core.database import AppSession, RowDict, list_schema_columns
from tenderway.core.pagination import Page, PagedStatement, PageRequest
from tenderway.core.principals import CurrentStaff
from tenderway.core.time_zones import convert_to_zone, get_day_bounds
from tenderway.models import Appointment, Bid, ClientCompany, Provider
from tenderway.models.enums import AppointmentStatus

NEEDS_ATTENTION = or_(*ATTENTION_CONDITIONS.values())
LIVE_BIDS = (
    select(
        func.count().label("live_bid_count"), func.min(Bid.amount_cents).label("lowest_bid_cents")
    )
    .where(IS_LIVE_BID)
    .correlate(Appointment)
    .lateral()
)
AWARDED_AMOUNT = select(col(Bid.amount_cents)).where(col(Bid.id) == Appointment.awarded_bid_id)
SELECT_BOARD_ROWS = (
    select(
        *list_schema_columns(Appointment, BoardAppointment),
        *LIVE_BIDS.c,
        col(Provider.company_name).label("provider_company_name"),
        AWARDED_AMOUNT.scalar_subquery().label("awarded_amount_cents"),
        *(condition.label(reason.value) for reason, condition in ATTENTION_CONDITIONS.items()),
    )
    .select_from(Appointment)
    .outerjoin(Provider, col(Provider.id) == Appointment.provider_id)
    .join(LIVE_BIDS, true())
)
COUNT_ATTENTION = select(
    func.count().filter(NEEDS_ATTENTION).label("attention_count"),
    *(
        func.count().filter(condition).label(reason.value)
        for reason, condition in ATTENTION_CONDITIONS.items()
    ),
).where(IS_ATTENTION_CANDIDATE)


def build_board_appointment(row: RowDict) -> BoardAppointment:
    reasons = [reason for reason in AttentionReason if row[reason]]
    return BoardAppointment.model_validate(row | {"attention_reasons": reasons})


def list_appointments(
    session: AppSession, staff: CurrentStaff, board_filter: BoardFilter, page: PageRequest
) -> Page[BoardAppointment]:
    """Orders by pickup time: earliest first for a day or the attention list, else latest first."""
    is_bounded = board_filter.day or board_filter.needs_attention or board_filter.attention_reason
    return PagedStatement(
        SELECT_BOARD_ROWS.where(*_build_conditions(session, staff, board_filter)),
        col(Appointment.scheduled_pickup_at),
        col(Appointment.id),
        descending=not is_bounded,
    ).fetch_page(session, page, build_board_appointment, now=session.now)


def count_appointments(session: AppSession, staff: CurrentStaff, day: date | None) -> BoardCounts:
    is_own = col(Appointment.client_company_id) == staff.company_id
    status_rows = session.run(
        select(col(Appointment.status), func.count())
        .where(is_own, _is_on_day(session, staff, day))
        .group_by(col(Appointment.status))
    )
    status_counts = {row[0]: row[1] for row in status_rows}
    [attention] = session.fetch_rows(COUNT_ATTENTION.where(is_own), now=session.now)
    return BoardCounts(
        status_counts={status: status_counts.get(status, 0) for status in AppointmentStatus},
        attention_count=attention["attention_count"],
        attention_reason_counts={reason: attention[reason] for reason in AttentionReason},
    )


def _build_conditions(
    session: AppSession, staff: CurrentStaff, board_filter: BoardFilter
) -> list[ColumnElement[bool]]:
    conditions = [
        col(Appointment.client_company_id) == staff.company_id,
        match_appointment_words(session, staff.company_id, board_filter.query),
    ]
    if board_filter.day:
        conditions.append(_is_on_day(session, staff, board_filter.day))
    if board_filter.statuses:
        conditions.append(col(Appointment.status).in_(board_filter.statuses))
    if board_filter.service_type:
        conditions.append(col(Appointment.service_type) == board_filter.service_type)
    if board_filter.provider_id:
        conditions.append(col(Appointment.provider_id) == board_filter.provider_id)
    if board_filter.attention_reason:
        conditions += [IS_ATTENTION_CANDIDATE, ATTENTION_CONDITIONS[board_filter.attention_reason]]
    elif board_filter.needs_attention:
        conditions += [IS_ATTENTION_CANDIDATE, NEEDS_ATTENTION]
    return conditions


def _is_on_day(session: AppSession, staff: CurrentStaff, day: date | None) -> ColumnElement[bool]:
    """Matches pickups on `day`, or today, in the company's time zone."""
    time_zone = session.get_one(ClientCompany, staff.company_id).time_zone
    start, end = get_day_bounds(day or convert_to_zone(session.now, time_zone).date(), time_zone)
    return and_(
        col(Appointment.scheduled_pickup_at) >= start, col(Appointment.scheduled_pickup_at) < end
    )
