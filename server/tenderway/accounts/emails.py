"""E-mails about an account. Each issues the temporary password that it carries."""

from tenderway.accounts.passwords import (
    INVITATION_LIFETIME,
    RESET_PASSWORD_LIFETIME,
    issue_temporary_password,
)
from tenderway.core.database import AppSession
from tenderway.core.rules import to_whole_minutes
from tenderway.models import Account, ClientCompany
from tenderway.notifications.emails import queue_email


def queue_password_reset_email(session: AppSession, account: Account) -> None:
    password = issue_temporary_password(session, account.id, RESET_PASSWORD_LIFETIME)
    queue_email(
        session,
        account.email,
        "Reset your Tenderway password",
        f"Temporary password: {password}\n\n"
        f"Sign in with it within {to_whole_minutes(RESET_PASSWORD_LIFETIME)} minutes, "
        "then choose a new password.\n\n"
        "If you didn't ask for this, ignore this e-mail. Your current password still works.",
    )


def queue_staff_invitation_email(session: AppSession, account: Account) -> None:
    company_name = _get_company_name(session, account)
    queue_email(
        session,
        account.email,
        f"Join {company_name} on Tenderway",
        f"Hello {account.name},\n\nYou have been added to {company_name} on Tenderway.\n\n"
        f"Sign in here: {session.settings.build_website_url('sign-in')}\n"
        f"{_issue_password_paragraph(session, account)}",
    )


def queue_provider_invitation_email(session: AppSession, account: Account, link_token: str) -> None:
    company_name = _get_company_name(session, account)
    link = session.settings.build_website_url(f"onboarding#token={link_token}")
    queue_email(
        session,
        account.email,
        f"{company_name} invites you to Tenderway",
        f"{company_name} invites you to bid on its transport and interpreter appointments.\n\n"
        f"Tell us about your company and upload your credentials:\n{link}\n\n"
        "Once you are approved, sign in to the Tenderway app with this e-mail address.\n"
        f"{_issue_password_paragraph(session, account)}",
    )


def queue_approval_email(session: AppSession, account: Account) -> None:
    queue_email(
        session,
        account.email,
        "You are approved to bid in Tenderway",
        f"{_get_company_name(session, account)} approved your credentials.\n\n"
        "Sign in to the Tenderway app with this e-mail address to see open offers.\n"
        f"{_issue_password_paragraph(session, account)}",
    )


def queue_erasure_email(session: AppSession, account: Account) -> None:
    queue_email(
        session,
        account.email,
        "Your Tenderway data has been deleted",
        f"{_get_company_name(session, account)} has completed your deletion request. Your login, "
        "contact details, devices, vehicles, documents and location history have been erased.\n\n"
        "Invoices are kept under your company's name. This is our last e-mail to you.",
    )


def _issue_password_paragraph(session: AppSession, account: Account) -> str:
    password = issue_temporary_password(session, account.id, INVITATION_LIFETIME)
    return f"Temporary password: {password}\n\nIt works for {INVITATION_LIFETIME.days} days."


def _get_company_name(session: AppSession, account: Account) -> str:
    return session.get_one(ClientCompany, account.client_company_id).name
