"""Accounts, companies and their staff members."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlmodel import col, delete

from tenderway.accounts.emails import queue_staff_invitation_email
from tenderway.accounts.identity import SessionRevokedError
from tenderway.accounts.passwords import INVITATION_LIFETIME, issue_temporary_password
from tenderway.accounts.schemas import (
    CompanyInput,
    CompanyOutput,
    StaffMemberInput,
    StaffMemberOutput,
    StaffProfile,
)
from tenderway.accounts.sessions import revoke_sessions
from tenderway.audit.service import record_action
from tenderway.core.database import AppSession, list_schema_columns
from tenderway.core.errors import ConflictError, ErrorCode, NotFoundError
from tenderway.core.pagination import Page, PagedStatement, PageRequest
from tenderway.core.principals import CurrentStaff
from tenderway.models import Account, AuthAttempt, ClientCompany, LoginSession, OutboxEmail
from tenderway.models.enums import AccountRole, AuditAction


def create_company(session: AppSession, body: CompanyInput, first_member: StaffMemberInput) -> str:
    """Returns the temporary password of `first_member`."""
    company = ClientCompany(**body.model_dump(), created_at=session.now)
    session.add(company)
    account = create_account(
        session, company.id, AccountRole.STAFF, first_member.email, first_member.name
    )
    return issue_temporary_password(session, account.id, INVITATION_LIFETIME)


def create_account(
    session: AppSession, company_id: UUID, role: AccountRole, email: str, name: str = ""
) -> Account:
    session.flush()
    account = Account(
        client_company_id=company_id, role=role, email=email, name=name, created_at=session.now
    )
    session.add(account)
    try:
        session.flush()
    except IntegrityError:
        raise ConflictError(ErrorCode.EMAIL_IN_USE, "email already has an account") from None
    return account


def delete_account(session: AppSession, account: Account) -> None:
    revoke_sessions(session, col(LoginSession.account_id) == account.id)
    session.run(delete(AuthAttempt).where(col(AuthAttempt.email) == account.email))
    session.run(delete(OutboxEmail).where(col(OutboxEmail.recipient) == account.email))
    session.delete(account)
    session.flush()


def get_staff_profile(session: AppSession, staff: CurrentStaff) -> StaffProfile:
    return StaffProfile(
        id=staff.id,
        name=staff.name,
        email=session.get_one(Account, staff.id).email,
        company=CompanyOutput.model_validate(session.get_one(ClientCompany, staff.company_id)),
        map_tile_url=session.settings.map_tile_url,
        map_attribution=session.settings.map_attribution,
        has_geocoder=session.settings.geocoder_url is not None,
    )


def list_members(
    session: AppSession, staff: CurrentStaff, page: PageRequest
) -> Page[StaffMemberOutput]:
    statement = select(
        *list_schema_columns(Account, StaffMemberOutput),
        col(Account.password_hash).is_not(None).label("has_password"),
    ).where(
        col(Account.client_company_id) == staff.company_id, col(Account.role) == AccountRole.STAFF
    )
    return PagedStatement(statement, col(Account.name), col(Account.id)).fetch_page(
        session, page, StaffMemberOutput.model_validate
    )


def invite_member(
    session: AppSession, staff: CurrentStaff, body: StaffMemberInput
) -> StaffMemberOutput:
    account = create_account(session, staff.company_id, AccountRole.STAFF, body.email, body.name)
    queue_staff_invitation_email(session, account)
    record_action(session, staff, AuditAction.STAFF_INVITED, account)
    return StaffMemberOutput.model_validate(account.model_dump() | {"has_password": False})


def remove_member(session: AppSession, staff: CurrentStaff, account_id: UUID) -> None:
    if account_id == staff.id:
        raise ConflictError(
            ErrorCode.CANNOT_REMOVE_SELF, "a member cannot remove their own account"
        )
    # Two members who remove each other at the same time must not both succeed.
    session.get_one(ClientCompany, staff.company_id, with_for_update={"key_share": True})
    if session.get(Account, staff.id) is None:
        raise SessionRevokedError
    account = session.get(Account, account_id, with_for_update=True)
    if not account or (account.client_company_id, account.role) != (
        staff.company_id,
        AccountRole.STAFF,
    ):
        raise NotFoundError("staff member", account_id)
    record_action(session, staff, AuditAction.STAFF_REMOVED, account)
    delete_account(session, account)
