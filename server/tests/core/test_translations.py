from pathlib import Path

from babel.messages.extract import DEFAULT_KEYWORDS, extract_from_dir
from flask_babel import force_locale, get_translations

import sunslate


def test_every_message_has_a_compiled_hindi_translation(database):
    extracted = extract_from_dir(
        Path(sunslate.__file__).parent,
        [("**.py", "python"), ("templates/**", "jinja2")],
        keywords={**DEFAULT_KEYWORDS, "lazy_gettext": None},
    )
    # The message of `ngettext` is a (singular, plural) tuple.
    messages = {text if isinstance(text, str) else text[0] for _, _, text, _, _ in extracted}

    with force_locale("hi"):
        untranslated = {text for text in messages if get_translations().gettext(text) == text}

    assert untranslated == set()
