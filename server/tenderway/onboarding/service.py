from uuid import UUID

import sqlalchemy
from sqlmodel import col, select

from tenderway.accounts.emails import queue_provider_invitation_email
from tenderway.accounts.passwords import INVITATION_LIFETIME
from tenderway.accounts.service import create_account, delete_account
from tenderway.accounts.tokens import compute_digest, generate_opaque_token
from tenderway.audit.service import record_action
from tenderway.core.database import AppSession, list_schema_columns
from tenderway.core.errors import ConflictError, ErrorCode, NotFoundError, UnauthenticatedError
from tenderway.core.pagination import Page, PagedStatement, PageRequest
from tenderway.core.principals import CurrentStaff
from tenderway.live.schemas import ProvidersUpdatedMessage
from tenderway.live.service import send_to_staff
from tenderway.models import Account, ClientCompany, Invitation
from tenderway.models.enums import AccountRole, AuditAction
from tenderway.onboarding.documents import delete_account_documents, list_documents
from tenderway.onboarding.schemas import InvitationDetail, InvitationSummary
from tenderway.providers.schemas import ProviderInput

SELECT_INVITATIONS = sqlalchemy.select(
    *list_schema_columns(Account, InvitationSummary),
    *list_schema_columns(Invitation, InvitationSummary),
).join_from(Account, Invitation)


def invite_provider(session: AppSession, staff: CurrentStaff, email: str) -> InvitationDetail:
    account = create_account(session, staff.company_id, AccountRole.PROVIDER, email)
    record_action(session, staff, AuditAction.PROVIDER_INVITED, account)
    return _send_invitation(session, account)


def resend_invitation(
    session: AppSession, staff: CurrentStaff, account_id: UUID
) -> InvitationDetail:
    """Sends a new link, which replaces the previous one."""
    account, _ = lock_invitation(session, staff, account_id)
    return _send_invitation(session, account)


def revoke_invitation(session: AppSession, staff: CurrentStaff, account_id: UUID) -> None:
    account, _ = lock_invitation(session, staff, account_id)
    record_action(session, staff, AuditAction.INVITATION_REVOKED, account)
    delete_account_documents(session, account.id)
    delete_account(session, account)
    send_to_staff(session, staff.company_id, ProvidersUpdatedMessage())


def list_invitations(
    session: AppSession, staff: CurrentStaff, page: PageRequest
) -> Page[InvitationSummary]:
    statement = SELECT_INVITATIONS.where(col(Account.client_company_id) == staff.company_id)
    return PagedStatement(
        statement, col(Account.created_at), col(Account.id), descending=True
    ).fetch_page(session, page, InvitationSummary.model_validate)


def get_invitation(session: AppSession, staff: CurrentStaff, account_id: UUID) -> InvitationDetail:
    return describe_invitation(session, lock_invitation(session, staff, account_id)[1])


def lock_invitation(
    session: AppSession, staff: CurrentStaff, account_id: UUID
) -> tuple[Account, Invitation]:
    row = session.exec(
        select(Account, Invitation)
        .join(Invitation)
        .where(Account.id == account_id, Account.client_company_id == staff.company_id)
        .with_for_update(of=Invitation)
    ).first()
    if row is None:
        raise NotFoundError("invitation", account_id)
    return row


def lock_invitation_by_token(session: AppSession, link_token: str) -> Invitation:
    invitation = session.exec(
        select(Invitation)
        .where(Invitation.token_digest == compute_digest(session.settings, link_token))
        .with_for_update()
    ).first()
    if invitation is None or invitation.expires_at <= session.now:
        raise UnauthenticatedError(
            ErrorCode.INVALID_TOKEN, "onboarding token is invalid or expired"
        )
    return invitation


def describe_invitation(session: AppSession, invitation: Invitation) -> InvitationDetail:
    account = session.get_one(Account, invitation.account_id)
    return InvitationDetail(
        **invitation.model_dump(),
        id=account.id,
        email=account.email,
        created_at=account.created_at,
        client_company_name=session.get_one(ClientCompany, account.client_company_id).name,
        documents=list_documents(session, account.id),
    )


def submit_onboarding(
    session: AppSession, invitation: Invitation, body: ProviderInput
) -> InvitationDetail:
    if not list_documents(session, invitation.account_id):
        raise ConflictError(ErrorCode.DOCUMENT_REQUIRED, "onboarding needs a credential document")
    invitation.sqlmodel_update(body.model_dump() | {"submitted_at": session.now})
    company_id = session.get_one(Account, invitation.account_id).client_company_id
    send_to_staff(session, company_id, ProvidersUpdatedMessage())
    return describe_invitation(session, invitation)


def _send_invitation(session: AppSession, account: Account) -> InvitationDetail:
    link_token = generate_opaque_token()
    token_digest = compute_digest(session.settings, link_token)
    expires_at = session.now + INVITATION_LIFETIME
    invitation = session.get(Invitation, account.id)
    if invitation:
        invitation.token_digest, invitation.expires_at = token_digest, expires_at
    else:
        invitation = Invitation(
            account_id=account.id, token_digest=token_digest, expires_at=expires_at
        )
        session.add(invitation)
    queue_provider_invitation_email(session, account, link_token)
    send_to_staff(session, account.client_company_id, ProvidersUpdatedMessage())
    return describe_invitation(session, invitation)
