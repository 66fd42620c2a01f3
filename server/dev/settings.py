from pydantic import SecretStr

from app.config import DatabaseUrl, SecretKey, Settings


class DevSettings(Settings):
    """The real settings and rate limits, with defaults for a developer's machine."""

    database_url: DatabaseUrl = "postgresql://localhost:5432/emberlog_dev"
    # Constant, so that sessions survive a restart.
    secret_key: SecretKey = SecretStr("development-only-secret-0123456789")
    host: str = "127.0.0.1"
    port: int = 8000
