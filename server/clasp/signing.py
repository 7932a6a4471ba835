"""Keyed hashes derived from the server's secret."""

import hmac

from clasp.settings import Settings


def compute_keyed_hash(settings: Settings, purpose: str, value: str) -> str:
    """Return the HMAC of `value`; `purpose` keeps hashes of one use invalid for another."""
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"{purpose}:{value}".encode(), "sha256").hex()
