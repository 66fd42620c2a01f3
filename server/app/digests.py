import hmac

from app.config import Settings


def compute_digest(settings: Settings, *parts: str) -> bytes:
    """Returns a keyed hash of parts, which a copy of the database is not enough to reverse."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, "\0".join(parts).encode(), "sha256")
