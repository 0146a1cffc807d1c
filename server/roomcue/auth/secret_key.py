import hmac

from roomcue.context import AppContext


def hash_with_secret_key(context: AppContext, text: str) -> str:
    """Return an HMAC of `text`. A plain hash of a short code could be reversed by enumeration."""
    key = context.settings.secret_key.get_secret_value().encode()
    return hmac.new(key, text.encode(), "sha256").hexdigest()
