from sqlalchemy import select

from sunslate.auth.models import AuthSession
from tests.support.accounts import sign_in
from tests.support.client import create_client
from tests.support.factories import create_user


def fail_sign_ins(client, email, attempt_count):
    for _ in range(attempt_count):
        sign_in(client, email, "incorrect")


def test_sign_in_returns_the_memberships(anonymous_client, teacher):
    response = sign_in(anonymous_client, teacher.email)

    assert [membership["id"] for membership in response.json["memberships"]] == [str(teacher.id)]


def test_returned_token_authenticates_requests(anonymous_client, teacher):
    token = sign_in(anonymous_client, teacher.email).json["token"]

    assert create_client(token=token).get("/plans").status_code == 200


def test_token_is_not_stored_in_plain_text(anonymous_client, teacher, database):
    token = sign_in(anonymous_client, teacher.email).json["token"]

    assert token not in database.session.scalars(select(AuthSession.token_hash)).one()


def test_sign_in_ignores_case_and_padding_of_email(anonymous_client, teacher):
    assert sign_in(anonymous_client, f" {teacher.email.upper()} ").status_code == 200


def test_user_without_membership_gets_an_empty_list(anonymous_client):
    assert sign_in(anonymous_client, create_user().email).json["memberships"] == []


def test_incorrect_password_returns_401(anonymous_client, teacher):
    response = sign_in(anonymous_client, teacher.email, "incorrect")

    assert (response.status_code, response.json["code"]) == (401, "invalid_credentials")


def test_unknown_email_is_indistinguishable_from_incorrect_password(anonymous_client, teacher):
    expected = sign_in(anonymous_client, teacher.email, "incorrect")

    assert sign_in(anonymous_client, "nobody@school.example").json == expected.json


def test_ten_failures_block_every_spelling_of_the_account(anonymous_client, teacher):
    fail_sign_ins(anonymous_client, teacher.email, 10)

    assert sign_in(anonymous_client, teacher.email.upper()).json["code"] == "rate_limited"


def test_failures_do_not_block_another_account_at_the_address(anonymous_client, teacher, student):
    fail_sign_ins(anonymous_client, teacher.email, 11)

    assert sign_in(anonymous_client, student.email).status_code == 200


def test_successful_sign_ins_are_not_limited(anonymous_client, teacher):
    status_codes = {sign_in(anonymous_client, teacher.email).status_code for _ in range(12)}

    assert status_codes == {200}
