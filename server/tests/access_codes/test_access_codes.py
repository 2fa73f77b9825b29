import re

import pytest
from pydantic import SecretStr
from sqlalchemy import select, update

from sunslate.access_codes.codes import hash_code
from sunslate.access_codes.models import AccessCode
from sunslate.access_codes.service import issue_access_codes, revoke_membership_access
from sunslate.classes.models import Enrolment
from sunslate.clock import get_current_time
from sunslate.config import get_settings
from sunslate.schools.models import Role
from sunslate.transactions import commit_transaction
from tests.support.accounts import get_code
from tests.support.client import create_client
from tests.support.factories import create_membership, create_session_token


def sign_in_with_code(code):
    return create_client().post("/auth/sign-in/access-code", json={"code": code})


def start_code_session(student):
    return sign_in_with_code(get_code(student)).json["token"]


@pytest.fixture
def code_path(holder):
    return f"/students/{holder.id}/access-code"


def test_code_has_twelve_base_32_symbols(holder):
    assert re.fullmatch("[0-9A-HJKMNP-TV-Z]{12}", get_code(holder).replace("-", ""))


def test_code_is_not_stored(holder, database):
    row = database.session.execute(select(AccessCode.__table__)).one()

    assert get_code(holder).replace("-", "") not in str(row).replace("-", "")


@pytest.mark.usefixtures("database")
@pytest.mark.parametrize("typed", ["ab01-cd11-ef23", " AB01 CD11 EF23 ", "ABOICDlIEF23"])
def test_hash_ignores_case_separators_and_lookalike_symbols(typed):
    assert hash_code(typed) == hash_code("AB01-CD11-EF23")


def test_code_authenticates_one_membership_and_not_its_user(student, school):
    create_membership(school, Role.VIEWER, user=student.user)
    issue_access_codes([student])
    commit_transaction()

    account = sign_in_with_code(get_code(student)).json

    assert account["user"] is None
    assert [membership["id"] for membership in account["memberships"]] == [str(student.id)]


@pytest.mark.usefixtures("holder")
def test_unknown_code_returns_401():
    response = sign_in_with_code("AAAA-AAAA-AAAA")

    assert (response.status_code, response.json["code"]) == (401, "invalid_access_code")


def test_mistyped_codes_of_a_class_do_not_block_its_address(holder):
    for _ in range(40):
        sign_in_with_code("AAAA-AAAA-AAAA")

    assert sign_in_with_code(get_code(holder)).status_code == 200


def test_issuing_again_keeps_the_code(holder):
    code = get_code(holder)

    issue_access_codes([holder])
    commit_transaction()

    assert sign_in_with_code(code).status_code == 200


def test_reissue_replaces_the_code(teacher_client, holder, code_path):
    previous_code = get_code(holder)

    new_code = teacher_client.post(code_path).json["code"]

    assert sign_in_with_code(previous_code).status_code == 401
    assert sign_in_with_code(new_code).status_code == 200


def test_reissue_revokes_the_sessions_of_the_previous_code(teacher_client, holder, code_path):
    holder_client = create_client(token=start_code_session(holder))

    teacher_client.post(code_path)

    assert holder_client.post("/auth/renew").status_code == 401


def test_code_that_is_shown_after_a_key_rotation_works(teacher_client, code_path, monkeypatch):
    monkeypatch.setattr(get_settings(), "secret_key", SecretStr("rotated" * 5))

    assert sign_in_with_code(teacher_client.get(code_path).json["code"]).status_code == 200


def test_teacher_cannot_read_the_code_of_an_unenrolled_student(teacher_client, code_path, database):
    database.session.execute(update(Enrolment).values(unenrolled_at=get_current_time()))
    commit_transaction()

    assert teacher_client.get(code_path).status_code == 403


def test_teacher_cannot_read_a_code_of_an_archived_class(teacher_client, code_path, school_class):
    school_class.archived_at = get_current_time()
    commit_transaction()

    assert teacher_client.get(code_path).status_code == 403


def test_sign_out_on_other_devices_keeps_the_sessions_of_other_codes(holder, student):
    issue_access_codes([student])
    commit_transaction()
    classmate_client = create_client(token=start_code_session(student))

    create_client(token=start_code_session(holder)).post("/auth/sign-out-others")

    assert classmate_client.post("/auth/renew").status_code == 200


def test_removal_revokes_the_sessions_of_the_code(holder):
    holder_client = create_client(token=start_code_session(holder))

    revoke_membership_access(holder)
    commit_transaction()

    assert holder_client.post("/auth/renew").status_code == 401


def test_removal_disconnects_the_sockets_of_a_user(teacher, connect_socket):
    socket = connect_socket(create_session_token(teacher.user))

    revoke_membership_access(teacher)
    commit_transaction()

    assert socket.wait_for_event("disconnect") == "server disconnect"
