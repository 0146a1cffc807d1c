"""Renders the emails from `templates/`."""

from collections.abc import Sequence
from datetime import timedelta
from typing import NamedTuple

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape
from pydantic import HttpUrl

from roomcue.mail.mailer import MailMessage

_templates = Environment(
    loader=PackageLoader("roomcue.mail"),
    autoescape=select_autoescape(["html"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


class OfficeCode(NamedTuple):
    office_name: str
    code: str


def build_invite_message(
    to: str,
    office_name: str,
    activation_url: str,
    lifetime: timedelta,
    android_app_url: HttpUrl | None,
) -> MailMessage:
    return _render_message(
        "invite",
        to,
        f"Join {office_name} on Roomcue",
        office_name=office_name,
        activation_url=activation_url,
        day_count=lifetime.days,
        android_app_url=android_app_url,
    )


def build_code_message(to: str, codes: Sequence[OfficeCode], lifetime: timedelta) -> MailMessage:
    # The subject leaves the code out, because mail servers log subjects.
    minute_count = lifetime // timedelta(minutes=1)
    return _render_message("code", to, "Your Roomcue code", codes=codes, minute_count=minute_count)


def build_email_change_message(
    to: str, *, new_email: str, office_name: str, admin_name: str
) -> MailMessage:
    return _render_message(
        "email_change",
        to,
        "Your Roomcue email address was changed",
        new_email=new_email,
        office_name=office_name,
        admin_name=admin_name,
    )


def _render_message(template_name: str, to: str, subject: str, **values: object) -> MailMessage:
    text, html = (
        _templates.get_template(f"{template_name}.{extension}").render(subject=subject, **values)
        for extension in ("txt", "html")
    )
    return MailMessage(to, subject, text, html)
