from passlib.context import CryptContext

MIN_PASSWORD_LENGTH = 12
# passlib raises on very long input.
MAX_PASSWORD_LENGTH = 256
PASSWORD_CONTEXT = CryptContext(schemes=["argon2"])


def hash_password(password: str) -> str:
    if not MIN_PASSWORD_LENGTH <= len(password) <= MAX_PASSWORD_LENGTH:
        raise ValueError(
            f"password must have {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters, got {len(password)}"
        )
    return PASSWORD_CONTEXT.hash(password)


def verify_password(password: str, password_hash: str) -> bool:
    return PASSWORD_CONTEXT.verify(password, password_hash)


def validate_password_hash(password_hash: str) -> None:
    if not PASSWORD_CONTEXT.identify(password_hash):
        raise ValueError("must be the output of `rainsweep hash-password`, in single quotes when set from a shell")
