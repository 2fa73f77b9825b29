from tests.support.accounts import (
    NEW_PASSWORD,
    create_email_token,
    extract_token,
    redeem_token,
    sign_in,
)
from tests.support.client import create_client
from tests.support.factories import PASSWORD, create_session_token


def change_password(client, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return client.put("/profile/password", json=body)


def test_reset_replaces_the_password(anonymous_client, teacher, sent_mail):
    anonymous_client.post("/auth/forgot", json={"email": teacher.email})

    redeem_token(anonymous_client, extract_token(sent_mail[0]))

    assert sign_in(anonymous_client, teacher.email, NEW_PASSWORD).status_code == 200
    assert sign_in(anonymous_client, teacher.email, PASSWORD).status_code == 401


def test_reset_of_an_unknown_address_sends_no_mail(anonymous_client, sent_mail):
    anonymous_client.post("/auth/forgot", json={"email": "nobody@school.example"})

    assert sent_mail == []


def test_reset_revokes_every_session(anonymous_client, teacher, teacher_client):
    redeem_token(anonymous_client, create_email_token(teacher.email))

    assert teacher_client.post("/auth/renew").status_code == 401


def test_reset_disconnects_open_sockets(anonymous_client, teacher, connect_socket):
    socket = connect_socket(create_session_token(teacher.user))

    redeem_token(anonymous_client, create_email_token(teacher.email))

    assert socket.wait_for_event("disconnect") == "server disconnect"


def test_change_replaces_the_password(anonymous_client, teacher, teacher_client):
    change_password(teacher_client)

    assert sign_in(anonymous_client, teacher.email, NEW_PASSWORD).status_code == 200


def test_change_revokes_mailed_reset_links(anonymous_client, teacher, teacher_client):
    token = create_email_token(teacher.email)

    change_password(teacher_client)

    assert redeem_token(anonymous_client, token).status_code == 404


def test_change_revokes_only_the_other_sessions(teacher, teacher_client):
    other_client = create_client(teacher)

    change_password(teacher_client)

    assert other_client.post("/auth/renew").status_code == 401
    assert teacher_client.post("/auth/renew").status_code == 200


def test_change_requires_the_current_password(teacher_client):
    assert change_password(teacher_client, "incorrect").json["code"] == "incorrect_password"


def test_ten_incorrect_passwords_block_the_change(teacher_client):
    for _ in range(10):
        change_password(teacher_client, "incorrect")

    assert change_password(teacher_client).json["code"] == "rate_limited"
