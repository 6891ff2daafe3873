"""Access tokens are JWTs. They expire by wall time, not by the injected clock."""

import hmac
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from secrets import token_urlsafe
from uuid import UUID

import jwt

from tenderway.core.errors import ErrorCode, UnauthenticatedError
from tenderway.core.settings import Settings
from tenderway.models.enums import AccountRole

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
JWT_ALGORITHM = "HS256"


@dataclass(frozen=True)
class AccessClaims:
    account_id: UUID
    login_session_id: UUID


def create_access_token(settings: Settings, claims: AccessClaims, role: AccountRole) -> str:
    payload = {
        "sub": str(claims.account_id),
        "sid": str(claims.login_session_id),
        "aud": role.value,
        "exp": datetime.now(UTC) + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(payload, _load_signing_key(settings), JWT_ALGORITHM)


def decode_access_token(settings: Settings, token: str, role: AccountRole) -> AccessClaims:
    try:
        payload = jwt.decode(
            token,
            _load_signing_key(settings),
            algorithms=[JWT_ALGORITHM],
            audience=role.value,
            options={"require": ["exp", "sub", "sid"]},
        )
    except jwt.InvalidTokenError:
        raise UnauthenticatedError(
            ErrorCode.INVALID_TOKEN, f"a valid {role} access token is required"
        ) from None
    return AccessClaims(UUID(payload["sub"]), UUID(payload["sid"]))


def generate_opaque_token() -> str:
    return token_urlsafe(32)


def compute_digest(settings: Settings, secret: str) -> str:
    """Returns the keyed hash under which a random token or temporary password is stored."""
    key = settings.jwt_secret.get_secret_value().encode()
    return hmac.digest(key, secret.encode(), "sha256").hex()


def _load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.from_secret(settings.jwt_secret.get_secret_value(), JWT_ALGORITHM)
