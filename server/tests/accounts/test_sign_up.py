from datetime import timedelta

import pytest
from sqlalchemy import select

from sunslate.accounts.models import EmailToken
from sunslate.accounts.tasks import retry_unsent_tokens
from tests.support.accounts import (
    NEW_PASSWORD,
    create_email_token,
    extract_token,
    redeem_token,
    sign_in,
)

EMAIL = "nikhil@school.example"


@pytest.fixture
def token(anonymous_client, sent_mail):
    anonymous_client.post("/auth/sign-up", json={"email": EMAIL.upper()})
    return extract_token(sent_mail[0])


def test_mailed_link_creates_the_account(anonymous_client, token):
    redeem_token(anonymous_client, token, name="Nikhil Bose")

    assert sign_in(anonymous_client, EMAIL, NEW_PASSWORD).json["user"]["name"] == "Nikhil Bose"


def test_token_works_once(anonymous_client, token):
    redeem_token(anonymous_client, token, name="Nikhil Bose")

    assert redeem_token(anonymous_client, token).json["code"] == "invalid_email_token"


def test_token_expires_after_two_hours(anonymous_client, token, clock):
    clock.shift(timedelta(hours=2, seconds=1))

    assert redeem_token(anonymous_client, token).json["code"] == "invalid_email_token"


def test_token_is_not_stored_in_plain_text(token, database):
    assert token not in database.session.scalars(select(EmailToken.token_hash)).one()


@pytest.mark.parametrize("fields", [{}, {"name": " "}, {"name": "Nikhil", "password": "1234567"}])
def test_account_needs_a_name_and_a_password_of_8_characters(anonymous_client, token, fields):
    assert redeem_token(anonymous_client, token, **fields).status_code == 422


def test_existing_user_gets_a_password_reset(anonymous_client, teacher, sent_mail):
    anonymous_client.post("/auth/sign-up", json={"email": teacher.email})

    assert sent_mail[0].subject == "Reset your Sunslate password"


@pytest.mark.parametrize("path", ["/auth/sign-up", "/auth/forgot"])
def test_response_does_not_reveal_whether_the_account_exists(anonymous_client, teacher, path):
    responses = [
        anonymous_client.post(path, json={"email": email}) for email in (EMAIL, teacher.email)
    ]

    assert {(response.status_code, response.text) for response in responses} == {(204, "")}


def test_mail_is_in_the_requested_language(anonymous_client, sent_mail):
    anonymous_client.post("/auth/sign-up", json={"email": EMAIL, "language": "hi"})

    assert sent_mail[0].subject == "अपना खाता बनाना पूरा करें"


def test_one_address_gets_at_most_five_links_an_hour(anonymous_client, teacher, sent_mail):
    for path in ["/auth/sign-up", "/auth/forgot"] * 4:
        anonymous_client.post(path, json={"email": teacher.email})

    assert len(sent_mail) == 5


def test_scheduler_mails_a_token_whose_task_was_lost(teacher, sent_mail):
    create_email_token(teacher.email, token_hash=None)

    retry_unsent_tokens()

    assert [message.recipients for message in sent_mail] == [[teacher.email]]
