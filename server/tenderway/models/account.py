from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from tenderway.models.base import UuidTable, define_enum_type
from tenderway.models.enums import AccountRole, AuthAttemptKind


class Account(UuidTable, table=True):
    """A login. `password_hash` is null until the owner replaces a temporary password."""

    __tablename__ = "accounts"
    __table_args__ = (Index(None, "client_company_id", "role"),)

    client_company_id: UUID = Field(foreign_key="client_companies.id")
    role: AccountRole = Field(sa_type=define_enum_type(AccountRole))
    email: str = Field(unique=True)
    name: str
    password_hash: str | None = None
    created_at: datetime


class TemporaryPassword(SQLModel, table=True):
    """An account can have several, so a stranger's reset request invalidates none."""

    __tablename__ = "temporary_passwords"

    account_id: UUID = Field(foreign_key="accounts.id", ondelete="CASCADE", primary_key=True)
    digest: str = Field(primary_key=True)
    expires_at: datetime


class LoginSession(UuidTable, table=True):
    """One sign-in. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "login_sessions"

    account_id: UUID = Field(foreign_key="accounts.id", ondelete="CASCADE", index=True)
    expires_at: datetime


class RefreshToken(SQLModel, table=True):
    __tablename__ = "refresh_tokens"

    digest: str = Field(primary_key=True)
    parent_digest: str | None = None
    login_session_id: UUID = Field(foreign_key="login_sessions.id", ondelete="CASCADE", index=True)


class AuthAttempt(UuidTable, table=True):
    """A failed password check or a reset request, counted for rate limits."""

    __tablename__ = "auth_attempts"

    kind: AuthAttemptKind = Field(sa_type=define_enum_type(AuthAttemptKind))
    email: str = Field(index=True)
    client_address: str = Field(index=True)
    created_at: datetime
