"""Signed bearer tokens. The audience separates device tokens from operator tokens."""

from datetime import datetime
from typing import Annotated, Literal

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from jose import JWTError, jwt

from rainsweep.api.errors import UnauthorizedError
from rainsweep.settings import Settings

Audience = Literal["device", "operator"]

ALGORITHM = "HS256"
CHALLENGE_HEADERS = {"WWW-Authenticate": "Bearer"}


def create_token(settings: Settings, audience: Audience, subject: str, expires_at: datetime | None = None) -> str:
    claims = {"aud": audience, "sub": subject, **({"exp": expires_at} if expires_at else {})}
    return jwt.encode(claims, settings.signing_key.get_secret_value(), ALGORITHM)


def verify_token(settings: Settings, audience: Audience, token: str) -> str:
    """Return the subject of `token`, or raise UnauthorizedError."""
    # Without `require_aud`, python-jose accepts a token that has no audience.
    options = {"require_aud": True, "require_sub": True}
    try:
        claims = jwt.decode(token, settings.signing_key.get_secret_value(), [ALGORITHM], options, audience)
    except JWTError as error:
        raise UnauthorizedError("invalid_token", f"Expected a valid {audience} token.", CHALLENGE_HEADERS) from error
    return str(claims["sub"])


async def get_bearer_token(
    credentials: Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))],
) -> str:
    if credentials is None:
        raise UnauthorizedError("missing_token", "Expected an Authorization: Bearer header.", CHALLENGE_HEADERS)
    return credentials.credentials


BearerToken = Annotated[str, Depends(get_bearer_token)]
