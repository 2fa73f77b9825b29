import csv
import io
from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st

from sunslate.errors import ApiError
from sunslate.roster.parser import parse_roster_file
from sunslate.roster.table import MAX_FILE_BYTES, MAX_ROW_COUNT
from tests.support.roster import build_csv

HEADER = "name,email,role,classCode\n"
ROW = "José Núñez,jose@school.example,student,8A\n"
CLEAN_TEXT = HEADER + ROW
EXPECTED_VALUES = [("José Núñez", "jose@school.example", "student", "8A")]

EQUIVALENT_TEXTS = {
    "semicolons": CLEAN_TEXT.replace(",", ";"),
    "tabs": CLEAN_TEXT.replace(",", "\t"),
    "CRLF": CLEAN_TEXT.replace("\n", "\r\n"),
    "CR": CLEAN_TEXT.replace("\n", "\r"),
    "header order": "role,classCode,email,name\nstudent,8A,jose@school.example,José Núñez",
    "header spelling": " Full Name ,E-Mail,ROLE,class_code\n" + ROW,
    "extra columns": f"house,{HEADER}Red,{ROW}",
    "two name columns": "Last name,First name,email,role,class\nNúñez," + ROW.replace(" Núñez", ""),
    "name and surname": "Name,Surname,email,role,class\n" + ROW.replace(" ", ","),
    "title": "Riverside School; office@school.example\nClass,8A\n\n" + CLEAN_TEXT,
    "empty rows": f"{HEADER}\n,,,\n{ROW} , \n",
    "repeated header": CLEAN_TEXT + HEADER,
    "padded cells": HEADER + ' "José  Núñez" ,\u00a0jose@school.example\u200b, student ,8A ',
    "letter case": HEADER + "José Núñez,Jose@School.example,Student,8A",
    "full-width role": CLEAN_TEXT.replace("student", "Ｓｔｕｄｅｎｔ"),
    "decomposed accents": CLEAN_TEXT.replace("é", "e\u0301"),
    "Hindi headers": "नाम,ई-मेल,भूमिका,कक्षा\n" + ROW.replace("student", "विद्यार्थी"),
}

UNREADABLE_FILES = {
    "no bytes": (b"", "roster_empty"),
    "only a header": (HEADER.encode(), "roster_empty"),
    "workbook": (b"PK\x03\x04\x14\x00\x06\x00" + bytes(100), "roster_not_csv"),
    "no header": (ROW.encode(), "roster_missing_header"),
    "too many bytes": (b"a" * (MAX_FILE_BYTES + 1), "roster_too_large"),
    "too many rows": (build_csv(*["Ann"] * (MAX_ROW_COUNT + 1)), "roster_too_large"),
}


def parse_values(data, **arguments):
    rows = parse_roster_file(data, **arguments)
    return [(row.name, row.email, row.role, row.class_code) for row in rows]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_encoding_is_detected(encoding):
    assert parse_values(CLEAN_TEXT.encode(encoding)) == EXPECTED_VALUES


@pytest.mark.parametrize("text", EQUIVALENT_TEXTS.values(), ids=EQUIVALENT_TEXTS)
def test_variant_equals_clean_file(text):
    assert parse_values(text.encode()) == EXPECTED_VALUES


@pytest.mark.parametrize(("data", "code"), UNREADABLE_FILES.values(), ids=UNREADABLE_FILES)
def test_unreadable_file_raises_its_cause(data, code):
    with pytest.raises(ApiError) as raised:
        parse_roster_file(data)

    assert raised.value.body.code == code


def test_unclosed_quote_raises_with_its_line_number():
    with pytest.raises(ApiError) as raised:
        parse_roster_file(f'{CLEAN_TEXT}"{ROW}{ROW}'.encode())

    assert [error.field for error in raised.value.body.field_errors] == ["line.3"]


def test_line_numbers_count_title_empty_and_continuation_lines():
    rows = parse_roster_file(f'Title\n{HEADER}\n"Ann\nLee",,student\n{ROW}'.encode())

    assert [row.line_number for row in rows] == [4, 6]


def test_encoding_argument_overrides_detection():
    [row] = parse_roster_file("name\nИван Петров".encode("cp1251"), encoding="cp1251")

    assert row.name == "Иван Петров"


def test_column_mapping_reads_unrecognised_headers():
    data = f"Lista\nnombre,correo,rol,grupo\n{ROW}".encode()
    column_mapping = {"name": 0, "email": 1, "role": 2, "classCode": 3}

    assert parse_values(data, column_mapping=column_mapping) == EXPECTED_VALUES


def test_password_column_cannot_be_mapped():
    rows = parse_roster_file(b"name,Initial Password\nAnn,hunter2", column_mapping={"email": 1})

    assert "hunter2" not in repr(rows)


def test_unquoted_delimiter_does_not_shift_a_password_into_a_field():
    rows = parse_roster_file(b"name,password,role\nLee, Ann,hunter2,student")

    assert "hunter2" not in repr(rows)


@given(
    names=st.lists(st.text("abéक'\",;", min_size=1), min_size=1, max_size=5),
    delimiter=st.sampled_from(",;\t"),
)
def test_names_survive_a_csv_round_trip(names, delimiter):
    text = io.StringIO()
    rows = [("name", "role"), *((name, "student") for name in names)]
    csv.writer(text, delimiter=delimiter).writerows(rows)

    assert [row.name for row in parse_roster_file(text.getvalue().encode())] == names


@given(st.binary() | st.text().map(build_csv))
def test_arbitrary_bytes_raise_only_api_errors(data):
    with suppress(ApiError):
        parse_roster_file(data)
