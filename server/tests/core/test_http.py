"""orjson cannot encode a lone surrogate or an integer over 64 bits, so no response may have one."""

from uuid import uuid4

import pytest

from tests.support.factories import MP4_CONTENT
from tests.support.requests import build_plan_save
from tests.support.roster import HEADER, RosterClient, build_csv

LONE_SURROGATE = "\ud83d"


@pytest.fixture
def roster(manager, school):
    return RosterClient(manager, school)


def list_invalid_fields(error_body):
    return [error["field"] for error in error_body["fieldErrors"]]


def test_response_encodes_hindi(app):
    assert app.json.response({"value": "गणित"}).json == {"value": "गणित"}


@pytest.mark.parametrize(
    ("field", "value"),
    [("title", LONE_SURROGATE), ("version", 2**70)],
    ids=["lone surrogate", "70 bits"],
)
def test_unencodable_value_is_a_field_error(teacher_client, field, value):
    response = teacher_client.put(f"/plans/{uuid4()}", json=build_plan_save() | {field: value})

    assert (response.status_code, list_invalid_fields(response.json)) == (422, [field])


def test_lone_surrogate_in_an_address_is_a_field_error(anonymous_client):
    credentials = {"email": f"{LONE_SURROGATE}@x.example", "password": "correct horse"}

    response = anonymous_client.post("/auth/sign-in", json=credentials)

    assert (response.status_code, list_invalid_fields(response.json)) == (422, ["email"])


@pytest.mark.parametrize(
    "options",
    [{"nameAnswers": {LONE_SURROGATE: "sameStudent"}}, {"columnMapping": {"name": 2**70}}],
    ids=["lone surrogate", "70 bits"],
)
def test_unencodable_import_option_is_invalid_input(roster, options):
    error_body = roster.preview_import(build_csv("Ann,ann@x.example,student"), **options)

    assert error_body["code"] == "invalid_input"


def test_utf_16_roster_with_a_lone_surrogate_is_refused(roster):
    text = f"{HEADER}\nAnn{LONE_SURROGATE},ann@x.example,student"

    error_body = roster.preview_import(text.encode("utf-16", "surrogatepass"))

    assert error_body["code"] == "roster_not_csv"


def test_lone_surrogate_in_a_file_name_is_replaced(teacher_client):
    header = b"Content-Disposition: form-data; name=file; filename*=UTF-8''%ED%A0%BD.mp4"
    body = b"\r\n".join([b"--part", header, b"", MP4_CONTENT, b"--part--"])

    response = teacher_client.post(
        "/media", data=body, content_type="multipart/form-data; boundary=part"
    )

    assert response.json["fileName"] == 3 * "\N{REPLACEMENT CHARACTER}" + ".mp4"
