"""Recognises a roster file's columns by their headers."""

import re
import unicodedata
from collections.abc import Mapping, Sequence
from enum import StrEnum


class RosterField(StrEnum):
    NAME = "name"
    FIRST_NAME = "firstName"
    LAST_NAME = "lastName"
    EMAIL = "email"
    ROLE = "role"
    CLASS_CODE = "classCode"
    EXTERNAL_ID = "externalId"


ColumnMapping = Mapping[RosterField, int | None]
"""The zero-based column index of each field. None leaves the field empty."""

# Normalised headers, in order of preference.
HEADERS_BY_FIELD = {
    RosterField.NAME: ("name", "fullname", "displayname", "studentname", "नाम"),
    RosterField.FIRST_NAME: ("firstname", "givenname", "forename", "first"),
    RosterField.LAST_NAME: ("lastname", "familyname", "surname", "last"),
    RosterField.EMAIL: ("email", "emailaddress", "emailid", "studentemail", "mail", "ईमेल"),
    RosterField.ROLE: ("role", "userrole", "usertype", "भूमिका"),
    RosterField.CLASS_CODE: ("classcode", "class", "classname", "कक्षाकोड", "कक्षा"),
    RosterField.EXTERNAL_ID: (
        "externalid",
        "studentid",
        "sisid",
        "sourcedid",
        "studentnumber",
        "admissionnumber",
        "admissionno",
    ),
}

IGNORED_KEYWORD_CHARACTERS = re.compile(r"[\s_.:*#-]")
PASSWORD_HEADER = re.compile(r"passw|passcode|passphrase|pwd|^pass$|^pw$|^pin$|पासवर्ड")


def normalise_keyword(text: str) -> str:
    """Make `Class code`, `class_code` and `classCode` equal."""
    return IGNORED_KEYWORD_CHARACTERS.sub("", unicodedata.normalize("NFKC", text)).casefold()


def is_password_header(header: str) -> bool:
    return PASSWORD_HEADER.search(normalise_keyword(header)) is not None


def recognise_columns(headers: Sequence[str]) -> dict[RosterField, int]:
    keywords = [normalise_keyword(header) for header in headers]
    mapping = {}
    for field, known_keywords in HEADERS_BY_FIELD.items():
        indexes = [keywords.index(keyword) for keyword in known_keywords if keyword in keywords]
        if indexes:
            mapping[field] = indexes[0]
    # In "Name, Surname", the name is the first name.
    lacks_first_name = RosterField.LAST_NAME in mapping and RosterField.FIRST_NAME not in mapping
    if lacks_first_name and "name" in keywords:
        mapping[RosterField.FIRST_NAME] = mapping.pop(RosterField.NAME)
    return mapping
