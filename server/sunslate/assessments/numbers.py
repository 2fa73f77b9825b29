"""Reads a number as students type it. The app's `isNumber` accepts the same text."""

import re
from decimal import Decimal

MAX_NUMBER_LENGTH = 200

ASCII_SYMBOLS = str.maketrans(
    {
        "\N{MINUS SIGN}": "-",
        "\N{EN DASH}": "-",
        "\N{FULLWIDTH HYPHEN-MINUS}": "-",
        "\N{FULLWIDTH PLUS SIGN}": "+",
        "\N{FULLWIDTH FULL STOP}": ".",
        "\N{ARABIC DECIMAL SEPARATOR}": ".",
        "\N{FULLWIDTH COMMA}": ",",
        "\N{ARABIC THOUSANDS SEPARATOR}": ",",
    }
)
# `\d` and `Decimal` both accept the decimal digits of every script.
NUMBER = re.compile(r"(?P<sign>[+-]?)\s*(?P<mantissa>[\d.,\s]+)(?P<exponent>[eE][+-]?\d{1,3})?")
# 1,234,567 or 1 234 567 in English; 12,34,567 in Hindi.
GROUPED_MANTISSA = re.compile(r"(\d{1,3}([,\s]\d{3})+|\d{1,2}(,\d{2})+,\d{3})(\.\d*)?")
PLAIN_MANTISSA = re.compile(r"\d+\.?|\d*[.,]\d+")


def parse_number(text: str) -> Decimal | None:
    """Return the finite value of `text`, or None if it is not a number."""
    text = text.strip()
    if len(text) > MAX_NUMBER_LENGTH:
        return None
    match = NUMBER.fullmatch(text.translate(ASCII_SYMBOLS))
    if match is None:
        return None
    mantissa = normalise_mantissa(match["mantissa"])
    if mantissa is None:
        return None
    return Decimal(match["sign"] + mantissa + (match["exponent"] or ""))


def normalise_mantissa(mantissa: str) -> str | None:
    # No grouped number starts with 0, so the comma of 0,500 is a decimal separator.
    if GROUPED_MANTISSA.fullmatch(mantissa) and int(mantissa[0]) != 0:
        return re.sub(r"[,\s]", "", mantissa)
    if PLAIN_MANTISSA.fullmatch(mantissa):
        return mantissa.replace(",", ".")
    return None
