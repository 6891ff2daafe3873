"""Credential documents: rows in the database, files in the upload directory."""

import os
from functools import partial
from pathlib import Path
from uuid import UUID

import filetype
from sqlmodel import col, select

from tenderway.core import rules
from tenderway.core.database import AppSession
from tenderway.core.errors import (
    ConflictError,
    ErrorCode,
    InvalidInputError,
    NotFoundError,
    TooLargeError,
)
from tenderway.core.principals import CurrentStaff
from tenderway.core.settings import Settings
from tenderway.models import Account, CredentialDocument, Invitation
from tenderway.onboarding.schemas import DocumentOutput

ACCEPTED_CONTENT_TYPES = ("application/pdf", "image/jpeg", "image/png", "image/webp", "image/heic")
MAX_FILE_NAME_LENGTH = 200


def get_document_path(settings: Settings, document_id: UUID) -> Path:
    return settings.upload_directory / str(document_id)


def list_documents(session: AppSession, account_id: UUID | None) -> list[DocumentOutput]:
    documents = session.exec(
        select(CredentialDocument)
        .where(CredentialDocument.account_id == account_id)
        .order_by(col(CredentialDocument.created_at))
    )
    return [DocumentOutput.model_validate(document) for document in documents]


def add_document(
    session: AppSession, invitation: Invitation, file_name: str, content: bytes
) -> DocumentOutput:
    if len(content) > rules.DOCUMENT_MAX_BYTES:
        raise TooLargeError(
            ErrorCode.REQUEST_TOO_LARGE, f"file must be at most {rules.DOCUMENT_MAX_BYTES} bytes"
        )
    # The type comes from the content, because the declared type and the name are the client's.
    content_type = filetype.guess_mime(content)
    if content_type not in ACCEPTED_CONTENT_TYPES:
        raise InvalidInputError(
            ErrorCode.DOCUMENT_TYPE_UNSUPPORTED,
            f"file must be one of {', '.join(ACCEPTED_CONTENT_TYPES)}",
        )
    if len(list_documents(session, invitation.account_id)) >= rules.DOCUMENT_MAX_COUNT:
        raise ConflictError(
            ErrorCode.DOCUMENT_LIMIT_REACHED,
            f"an account can have at most {rules.DOCUMENT_MAX_COUNT} documents",
        )
    document = CredentialDocument(
        account_id=invitation.account_id,
        file_name="".join(filter(str.isprintable, file_name))[-MAX_FILE_NAME_LENGTH:] or "document",
        content_type=content_type,
        size_bytes=len(content),
        created_at=session.now,
    )
    session.add(document)
    session.settings.upload_directory.mkdir(mode=0o700, parents=True, exist_ok=True)
    with get_document_path(session.settings, document.id).open("wb") as file:
        file.write(content)
        # The file must be on disk before the row that promises it commits.
        file.flush()
        os.fsync(file.fileno())
    return DocumentOutput.model_validate(document)


def remove_document(session: AppSession, invitation: Invitation, document_id: UUID) -> None:
    """Removing the last document returns a submitted form to the invitee."""
    document = session.get(CredentialDocument, document_id)
    if document is None or document.account_id != invitation.account_id:
        raise NotFoundError("document", document_id)
    _delete_document(session, document)
    if not list_documents(session, invitation.account_id):
        invitation.submitted_at = None


def delete_account_documents(session: AppSession, account_id: UUID) -> None:
    for document in session.exec(select(CredentialDocument).filter_by(account_id=account_id)).all():
        _delete_document(session, document)


def get_company_document(
    session: AppSession, staff: CurrentStaff, document_id: UUID
) -> DocumentOutput:
    document = session.exec(
        select(CredentialDocument)
        .join(Account)
        .where(CredentialDocument.id == document_id, Account.client_company_id == staff.company_id)
    ).first()
    if document is None or not get_document_path(session.settings, document_id).exists():
        raise NotFoundError("document", document_id)
    return DocumentOutput.model_validate(document)


def _delete_document(session: AppSession, document: CredentialDocument) -> None:
    session.delete(document)
    path = get_document_path(session.settings, document.id)
    session.commit_callbacks.append(partial(path.unlink, missing_ok=True))
