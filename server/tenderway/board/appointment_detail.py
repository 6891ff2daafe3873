"""Everything that staff see on one appointment's page."""

from uuid import UUID

from sqlalchemy import func
from sqlmodel import col, select

from tenderway.appointments.service import get_appointment
from tenderway.audit.service import list_subject_entries
from tenderway.board.evidence import list_trip_events
from tenderway.board.schemas import StaffAppointment, StaffBid
from tenderway.board.service import SELECT_BOARD_ROWS, build_board_appointment
from tenderway.core.database import AppSession
from tenderway.core.principals import CurrentStaff
from tenderway.invoices.queries import SELECT_SUMMARIES
from tenderway.models import Appointment, Bid, Invoice, Offer, PatientNotice, Vehicle
from tenderway.models.enums import BidStatus
from tenderway.providers.commitments import CommitmentRecord, find_overlaps, list_commitments
from tenderway.providers.directory import get_summaries
from tenderway.providers.schemas import Overlap


def get_appointment_detail(
    session: AppSession, staff: CurrentStaff, appointment_id: UUID
) -> StaffAppointment:
    appointment = get_appointment(session, staff, appointment_id)
    [board_row] = session.fetch_rows(
        SELECT_BOARD_ROWS.where(col(Appointment.id) == appointment_id), now=session.now
    )
    offer_count, opened_offer_count = session.exec(
        select(func.count(), func.count(col(Offer.opened_at))).where(
            Offer.appointment_id == appointment_id
        )
    ).one()
    invoices = session.fetch_rows(
        SELECT_SUMMARIES.where(col(Invoice.appointment_id) == appointment_id)
    )
    notices = session.exec(
        select(PatientNotice)
        .filter_by(appointment_id=appointment_id)
        .order_by(col(PatientNotice.created_at))
    ).all()
    replacement_id = session.exec(
        select(Appointment.id).where(Appointment.replaces_appointment_id == appointment_id)
    ).first()
    return StaffAppointment.model_validate(
        appointment.model_dump()
        | dict(build_board_appointment(board_row))
        | {
            "replaced_by_appointment_id": replacement_id,
            "offer_count": offer_count,
            "opened_offer_count": opened_offer_count,
            "vehicle": session.get(Vehicle, appointment.vehicle_id)
            if appointment.vehicle_id
            else None,
            "bids": _list_bids(session, appointment),
            "events": list_trip_events(session, appointment),
            "patient_notices": notices,
            "audit_entries": list_subject_entries(
                session, [appointment_id, *(invoice["id"] for invoice in invoices)]
            ),
            "invoice": invoices[0] if invoices else None,
        }
    )


def _list_bids(session: AppSession, appointment: Appointment) -> list[StaffBid]:
    rows = session.exec(
        select(Bid, Vehicle)
        .outerjoin(Vehicle)
        .where(Bid.appointment_id == appointment.id)
        .order_by(col(Bid.amount_cents), col(Bid.updated_at))
    ).all()
    providers = get_summaries(session, [bid.provider_id for bid, _ in rows])
    live_bidder_ids = [bid.provider_id for bid, _ in rows if bid.status == BidStatus.PLACED]
    commitments = list_commitments(session, live_bidder_ids)
    return [
        StaffBid.model_validate(
            bid.model_dump()
            | {
                "provider": providers[bid.provider_id],
                "vehicle": vehicle,
                "overlaps": _find_conflicts(appointment, bid, commitments),
            }
        )
        for bid, vehicle in rows
    ]


def _find_conflicts(
    appointment: Appointment, bid: Bid, commitments: list[CommitmentRecord]
) -> list[Overlap]:
    own_commitments = [record for record in commitments if record.provider_id == bid.provider_id]
    return [
        overlap
        for overlap in find_overlaps(appointment, own_commitments)
        if overlap.needs_same_interpreter
        or (bid.vehicle_id and overlap.vehicle_id == bid.vehicle_id)
    ]
