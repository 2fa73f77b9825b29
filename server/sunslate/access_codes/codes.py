"""The text of an access code: 60 bits in Crockford's base 32, which has no lookalike symbols.

A code is an HMAC of a random seed under `SECRET_KEY`, so it can be printed again, and a copy of
the database alone reveals none.
"""

import hmac
import re
import textwrap

from sunslate.config import get_settings

ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
CODE_LENGTH = 12
GROUP_LENGTH = 4
LOOKALIKE_SYMBOLS = str.maketrans("OIL", "011")


def calculate_digest(message: str) -> bytes:
    key = get_settings().secret_key.get_secret_value()
    return hmac.digest(key.encode(), message.encode(), "sha256")


def derive_code(seed: str) -> str:
    digest = calculate_digest(f"access-code-seed:{seed}")
    symbols = "".join(ALPHABET[byte % len(ALPHABET)] for byte in digest[:CODE_LENGTH])
    return "-".join(textwrap.wrap(symbols, GROUP_LENGTH))


def hash_code(code: str) -> str:
    """Return the lookup hash of `code`, ignoring case, separators and lookalike symbols."""
    symbols = re.sub("[^0-9A-Z]", "", code.upper()).translate(LOOKALIKE_SYMBOLS)
    return calculate_digest(f"access-code:{symbols}").hex()
