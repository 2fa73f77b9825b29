"""Server-rendered pages, for what people open in a browser: mailed links and printouts."""

from flask import Response, render_template, request
from flask_babel import force_locale

from sunslate.auth.models import Language

CONTENT_SECURITY_POLICY = "default-src 'self'; form-action 'self'; frame-ancestors 'none'"


def select_language(default: Language | None = None) -> Language:
    """Return the `language` query parameter, else `default`, else the browser's preference."""
    preference = request.accept_languages.best_match(list(Language), default=Language.ENGLISH)
    return request.args.get("language", type=Language) or default or Language(preference)


def render_page(
    template_name: str, language: Language, status_code: int = 200, **context: object
) -> Response:
    with force_locale(language):
        html = render_template(f"pages/{template_name}.html", language=language, **context)
    return Response(html, status_code, {"Content-Security-Policy": CONTENT_SECURITY_POLICY})
