from sqlalchemy import ColumnElement, String, and_, any_, func, literal_column, or_, select, true
from sqlmodel import col

from tenderway.core.search import match_words
from tenderway.models import Appointment, Provider
from tenderway.models.appointment import SEARCH_TEXT_SQL


def match_appointment_words(query: str) -> ColumnElement[bool]:
    """Matches appointments with each word of `query` in their text or their provider's name."""
    return and_(true(), *(_match_word(word) for word in query.split()))


def _match_word(word: str) -> ColumnElement[bool]:
    provider_ids = (
        select(col(Provider.id))
        .where(match_words(word, col(Provider.company_name)))
        .correlate(None)
    )
    # Both alternatives test a column of appointments, so that their indexes can be combined.
    return or_(
        literal_column(SEARCH_TEXT_SQL, String).icontains(word, autoescape=True),
        col(Appointment.provider_id) == any_(func.array(provider_ids.scalar_subquery())),
    )
