from typing import Literal

from pydantic import EmailStr, Field, SecretStr, field_validator

from rainsweep.operator.passwords import validate_password_hash
from rainsweep.setting_types import SettingsSection


class MailSettings(SettingsSection):
    host: str
    port: int = Field(default=587, ge=1, le=65_535)
    encryption: Literal["starttls", "tls", "none"] = "starttls"
    username: str = ""
    password: SecretStr = SecretStr("")
    sender: EmailStr
    recipient: EmailStr


class OperatorSettings(SettingsSection):
    # Without a hash nobody can sign in.
    password_hash: SecretStr | None = None
    # Without it no failure mail is sent.
    mail: MailSettings | None = None

    @field_validator("password_hash")
    @classmethod
    def check_hash_format(cls, password_hash: SecretStr | None) -> SecretStr | None:
        if password_hash is not None:
            validate_password_hash(password_hash.get_secret_value())
        return password_hash
