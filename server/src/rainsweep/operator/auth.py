import asyncio
from datetime import timedelta

from rainsweep.api.dependencies import CurrentRuntime
from rainsweep.api.errors import UnauthorizedError, UnavailableError
from rainsweep.api.tokens import CHALLENGE_HEADERS, BearerToken, create_token, verify_token
from rainsweep.operator.passwords import verify_password
from rainsweep.operator.schemas import OperatorSession
from rainsweep.runtime import Runtime

SESSION_LIFETIME = timedelta(hours=8)


def create_verification_lock(runtime: Runtime) -> asyncio.Lock:
    """Each Argon2 verification takes 64 MB, so a process runs one at a time."""
    return asyncio.Lock()


async def create_operator_session(runtime: Runtime, password: str) -> OperatorSession:
    password_hash = runtime.settings.operator.password_hash
    if password_hash is None:
        raise UnavailableError("login_not_configured", "OPERATOR__PASSWORD_HASH is not set.")
    async with runtime.get_component(create_verification_lock):
        is_correct = await asyncio.to_thread(verify_password, password, password_hash.get_secret_value())
    if not is_correct:
        raise UnauthorizedError("invalid_password", "The password is incorrect.", CHALLENGE_HEADERS)
    expires_at = runtime.get_time() + SESSION_LIFETIME
    token = create_token(runtime.settings, "operator", "operator", expires_at)
    return OperatorSession(token=token, expires_at=expires_at)


async def require_operator(token: BearerToken, runtime: CurrentRuntime) -> None:
    verify_token(runtime.settings, "operator", token)
