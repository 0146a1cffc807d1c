import os

from roomcue.settings import Settings

LOOPBACK_HOST = "127.0.0.1"
DEV_SECRET_KEY = "roomcue-development-key-not-for-production"
# Expo's dev server, which serves the app that an activation link opens.
DEFAULT_PUBLIC_URL = "http://localhost:8081"


def build_dev_settings(database_url: str, **overrides: object) -> Settings:
    """Build settings whose SMTP server is never contacted, because a stand-in takes the mail."""
    values = {
        "database_url": database_url,
        "secret_key": DEV_SECRET_KEY,
        "public_url": os.environ.get("PUBLIC_URL") or DEFAULT_PUBLIC_URL,
        "smtp_host": "localhost",
        "smtp_port": 25,
        "smtp_from": "Roomcue <roomcue@example.com>",
    }
    return Settings.model_validate(values | overrides)
