from contextlib import aclosing

from dev.fake_push_gateway import FakePushGateway
from dev.mailbox import Mailbox
from dev.settings import build_dev_settings
from roomcue.clock import get_system_time
from roomcue.context import AppContext


def create_dev_context(database_url: str) -> aclosing[AppContext]:
    """Create a context with stand-ins, for work outside a server such as seeding."""
    settings = build_dev_settings(database_url)
    return aclosing(
        AppContext(
            settings, mailer=Mailbox(), push_gateway=FakePushGateway(), clock=get_system_time
        )
    )
