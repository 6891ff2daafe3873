from sqlmodel import col, not_, select

from tenderway.core import rules
from tenderway.core.database import AppSession
from tenderway.models import Appointment
from tenderway.models.enums import RUNNING_STATUSES
from tenderway.trips.gaps import open_gap_if_silent

BATCH_SIZE = 100


def detect_tracking_gaps(session: AppSession) -> bool:
    """Returns whether more trips may be silent."""
    appointments = session.exec(
        select(Appointment)
        .where(
            col(Appointment.status).in_(RUNNING_STATUSES),
            not_(col(Appointment.is_tracking_gap_open)),
            col(Appointment.last_point_received_at) <= session.now - rules.TRACKING_GAP_THRESHOLD,
        )
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True, key_share=True)
    ).all()
    for appointment in appointments:
        open_gap_if_silent(session, appointment)
    return len(appointments) == BATCH_SIZE
