from uuid import UUID

from sqlalchemy import ColumnElement, String, and_, literal_column, or_, true
from sqlmodel import col, select

from tenderway.core.database import AppSession
from tenderway.models import Appointment, Provider
from tenderway.models.appointment import SEARCH_TEXT_SQL


def match_appointment_words(
    session: AppSession, company_id: UUID, query: str
) -> ColumnElement[bool]:
    """Matches appointments with each word of `query` in their text or their provider's name."""
    words = query.split()
    if not words:
        return true()
    # Names are matched here: with a subquery, PostgreSQL expects many hits and skips the index.
    provider_names = session.exec(
        select(Provider.id, Provider.company_name).where(Provider.client_company_id == company_id)
    ).all()

    def match_word(word: str) -> ColumnElement[bool]:
        provider_ids = [id for id, name in provider_names if word.casefold() in name.casefold()]
        return or_(
            literal_column(SEARCH_TEXT_SQL, String).icontains(word, autoescape=True),
            col(Appointment.provider_id).in_(provider_ids),
        )

    return and_(*map(match_word, words))
