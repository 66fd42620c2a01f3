from typing import Annotated, Literal

from pydantic import AfterValidator, EmailStr, Field, HttpUrl, PositiveInt, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTER_COUNT = 10


def check_secret_strength(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTER_COUNT:
        raise ValueError(
            f"SECRET_KEY must be at least {MIN_SECRET_LENGTH} random characters; "
            "generate one with `openssl rand -hex 32`"
        )
    return secret


DatabaseUrl = Annotated[str, Field(pattern=r"^postgres(ql)?://")]
SecretKey = Annotated[SecretStr, AfterValidator(check_secret_strength)]


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_file=".env", env_ignore_empty=True, extra="ignore", hide_input_in_errors=True
    )

    database_url: DatabaseUrl


class Settings(DatabaseSettings):
    """The settings that every entry point shares. docs/server.md describes each one."""

    secret_key: SecretKey
    database_pool_size: PositiveInt = 10
    session_lifetime_days: PositiveInt = 365
    max_records_per_user: PositiveInt = 1_000_000
    codes_per_email_per_hour: PositiveInt = 10
    codes_per_ip_per_hour: PositiveInt = 30
    code_failures_per_email_per_day: PositiveInt = 15
    event_batches_per_ip_per_hour: PositiveInt = 600


class ProductionSettings(Settings):
    smtp_host: str
    smtp_port: PositiveInt = 587
    smtp_tls_mode: Literal["starttls", "implicit"] = "starttls"
    smtp_username: str
    smtp_password: SecretStr
    smtp_sender: EmailStr
    smtp_ca_file: str | None = None
    frankfurter_url: HttpUrl = HttpUrl("https://api.frankfurter.dev/v2")
