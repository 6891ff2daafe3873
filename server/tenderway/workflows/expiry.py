from sqlalchemy import and_, not_, or_
from sqlmodel import col, select

from tenderway.appointments.offering import announce_offer_closed
from tenderway.bids.service import mark_live_bids_lost
from tenderway.board.attention import HAS_LIVE_BID
from tenderway.core.database import AppSession
from tenderway.live.service import announce_appointment_update
from tenderway.models import Appointment
from tenderway.models.enums import AppointmentStatus, NotificationType
from tenderway.notifications.patient_notices import issue_cancellation_notice

BATCH_SIZE = 100


def expire_due_appointments(session: AppSession) -> bool:
    """Expires offers with no live bid at the deadline or no award by pickup time.

    Returns whether more may be due.
    """
    is_due = and_(
        col(Appointment.status) == AppointmentStatus.OFFERED,
        col(Appointment.bid_deadline) <= session.now,
        or_(col(Appointment.scheduled_pickup_at) <= session.now, not_(HAS_LIVE_BID)),
    )
    claimed_ids = session.exec(
        select(Appointment.id)
        .where(is_due)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True, key_share=True)
    ).all()
    if not claimed_ids:
        return False
    # A second statement sees a bid that committed between the first one's snapshot and its lock.
    appointments = session.exec(
        select(Appointment).where(col(Appointment.id).in_(claimed_ids), is_due)
    )
    for appointment in appointments.all():
        appointment.status = AppointmentStatus.EXPIRED
        appointment.ended_at = session.now
        mark_live_bids_lost(session, appointment, NotificationType.OFFER_EXPIRED)
        issue_cancellation_notice(session, appointment)
        announce_offer_closed(session, appointment)
        announce_appointment_update(session, appointment)
    return len(claimed_ids) == BATCH_SIZE
