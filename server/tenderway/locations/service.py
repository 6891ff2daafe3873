from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete

from tenderway.core.database import AppSession, list_schema_columns
from tenderway.core.errors import NotFoundError
from tenderway.core.pagination import Page, PagedStatement, PageRequest
from tenderway.core.principals import CurrentStaff
from tenderway.core.search import match_words
from tenderway.locations.schemas import SavedLocationInput, SavedLocationOutput
from tenderway.models import SavedLocation

OUTPUT_COLUMNS = list_schema_columns(SavedLocation, SavedLocationOutput)


def list_saved_locations(
    session: AppSession, staff: CurrentStaff, query: str, page: PageRequest
) -> Page[SavedLocationOutput]:
    statement = select(*OUTPUT_COLUMNS).where(
        col(SavedLocation.client_company_id) == staff.company_id,
        match_words(query, col(SavedLocation.name), col(SavedLocation.address)),
    )
    return PagedStatement(statement, col(SavedLocation.name), col(SavedLocation.id)).fetch_page(
        session, page, SavedLocationOutput.model_validate
    )


def save_location(
    session: AppSession, staff: CurrentStaff, body: SavedLocationInput
) -> SavedLocationOutput:
    [row] = session.fetch_rows(
        insert(SavedLocation)
        .values(id=uuid4(), client_company_id=staff.company_id, **body.model_dump())
        .on_conflict_do_update(index_elements=["client_company_id", "name"], set_=body.model_dump())
        .returning(*OUTPUT_COLUMNS)
    )
    return SavedLocationOutput.model_validate(row)


def delete_saved_location(session: AppSession, staff: CurrentStaff, location_id: UUID) -> None:
    statement = delete(SavedLocation).filter_by(id=location_id, client_company_id=staff.company_id)
    if session.run(statement).rowcount == 0:
        raise NotFoundError("saved location", location_id)
