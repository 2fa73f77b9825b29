from uuid import uuid4

import pytest

from tests.support.requests import build_plan_save


def test_invalid_body_names_each_field(anonymous_client):
    response = anonymous_client.post("/auth/sign-in", json={"email": "meera"})

    assert response.status_code == 422
    assert [error["field"] for error in response.json["fieldErrors"]] == ["email", "password"]


@pytest.mark.parametrize(
    ("body", "expected_status", "expected_code"),
    [
        pytest.param("{", 400, "bad_request", id="malformed"),
        pytest.param("[" * 100_000, 400, "bad_request", id="deeply nested"),
        pytest.param(" " * 2_000_000, 413, "request_too_large", id="oversized"),
    ],
)
def test_unreadable_body_is_refused(anonymous_client, body, expected_status, expected_code):
    response = anonymous_client.post("/auth/sign-in", data=body, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (expected_status, expected_code)


@pytest.mark.parametrize("path", ["/plans", "/links/unknown", "/access-codes/printouts/unknown"])
def test_query_string_that_is_not_utf_8_is_refused(teacher_client, path):
    response = teacher_client.get(path, environ_overrides={"QUERY_STRING": "offset=\xed\xa0\xbd"})

    assert (response.status_code, response.json["code"]) == (400, "bad_request")


def test_unknown_path_uses_the_error_shape(anonymous_client):
    response = anonymous_client.get("/unknown")

    assert response.json == {"code": "not_found", "message": "Not Found", "fieldErrors": []}


def test_nul_character_is_invalid_input(teacher_client):
    response = teacher_client.put(f"/plans/{uuid4()}", json=build_plan_save(title="a\x00b"))

    assert (response.status_code, response.json["code"]) == (422, "invalid_input")


def test_error_at_the_commit_is_rendered_like_any_other(manager_client, school):
    content = {"name": "a\x00b", "timezone": "Asia/Kolkata"}

    response = manager_client.put(f"/schools/{school.id}", json=content)

    assert (response.status_code, response.json["code"]) == (422, "invalid_input")
