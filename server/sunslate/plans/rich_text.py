"""Rich text is HTML from an allowlist."""

import html
from typing import Annotated

import nh3
from pydantic import AfterValidator, Field

MAX_RICH_TEXT_LENGTH = 100_000

cleaner = nh3.Cleaner(
    tags={"a", "b", "blockquote", "br", "h1", "h2", "h3", "i", "li", "ol", "p", "s", "u", "ul"},
    attributes={"*": set(), "a": {"href"}},
    url_schemes={"http", "https"},
    url_relative="deny",
    link_rel=None,
)


def sanitise_html(markup: str) -> str:
    return cleaner.clean(markup)


def has_visible_text(markup: str | None) -> bool:
    return bool(html.unescape(nh3.clean(markup or "", tags=set())).strip())


RichText = Annotated[str, Field(max_length=MAX_RICH_TEXT_LENGTH), AfterValidator(sanitise_html)]
