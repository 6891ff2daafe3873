"""A provider's live bids and unfinished assignments, and which of them coincide."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime, timedelta
from itertools import product
from uuid import UUID

from sqlmodel import col, select

from tenderway.core.database import AppSession
from tenderway.models import Appointment, Bid
from tenderway.models.enums import UNFINISHED_ASSIGNMENT_STATUSES, BidStatus, ServiceType
from tenderway.providers.schemas import Commitment, Overlap


@dataclass(frozen=True)
class CommitmentRecord:
    provider_id: UUID
    vehicle_id: UUID | None
    appointment: Appointment

    def to_schema(self) -> Commitment:
        return Commitment.model_validate(
            self.appointment.model_dump()
            | {
                "kind": "assignment" if self.appointment.provider_id else "bid",
                "appointment_id": self.appointment.id,
                "vehicle_id": self.vehicle_id,
            }
        )


def list_commitments(session: AppSession, provider_ids: Collection[UUID]) -> list[CommitmentRecord]:
    bid_rows = session.exec(
        select(Bid.provider_id, Bid.vehicle_id, Appointment)
        .join(Appointment, col(Appointment.id) == Bid.appointment_id)
        .where(col(Bid.provider_id).in_(provider_ids), Bid.status == BidStatus.PLACED)
    )
    assignments = session.exec(
        select(Appointment).where(
            col(Appointment.provider_id).in_(provider_ids),
            col(Appointment.status).in_(UNFINISHED_ASSIGNMENT_STATUSES),
        )
    )
    records = [
        *(CommitmentRecord(*row) for row in bid_rows),
        *(CommitmentRecord(row.winner_id, row.vehicle_id, row) for row in assignments),
    ]
    return sorted(records, key=lambda record: record.appointment.scheduled_pickup_at)


def find_overlaps(appointment: Appointment, records: list[CommitmentRecord]) -> list[Overlap]:
    return [
        Overlap(
            **dict(record.to_schema()),
            needs_same_interpreter=ServiceType.TRANSPORT
            not in (appointment.service_type, record.appointment.service_type),
        )
        for record in records
        if record.appointment.id != appointment.id
        and _is_overlapping(appointment, record.appointment)
    ]


def _is_overlapping(first: Appointment, second: Appointment) -> bool:
    interval_pairs = product(_list_busy_intervals(first), _list_busy_intervals(second))
    return any(
        first_start < second_end and second_start < first_end
        for (first_start, first_end), (second_start, second_end) in interval_pairs
    )


def _list_busy_intervals(appointment: Appointment) -> list[tuple[datetime, datetime]]:
    ride_time = timedelta(minutes=appointment.est_duration_min)
    session_time = timedelta(minutes=appointment.session_duration_min or 0)
    start = appointment.scheduled_pickup_at
    intervals = [(start, start + ride_time + session_time)]
    if appointment.return_pickup_at:
        intervals.append((appointment.return_pickup_at, appointment.return_pickup_at + ride_time))
    return intervals
