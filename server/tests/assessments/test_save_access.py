"""A save to a running attempt checks its token in the statement that writes the answers."""

import pytest
from sqlalchemy import select, update

from sunslate.auth.access import MAX_DEFERRED_BODY_BYTES
from sunslate.auth.models import AuthSession
from sunslate.clock import get_current_time
from sunslate.extensions import db
from sunslate.schools.models import MembershipStatus, Role
from sunslate.submissions.models import Answer
from tests.support.accounts import get_code
from tests.support.client import create_client, record_statements
from tests.support.factories import create_membership


def assert_save_is_refused(client, attempt, expected_status, **options):
    response = client.put(f"{attempt.path}/answers", json=attempt.build_save(["b"]), **options)

    assert response.status_code == expected_status
    assert db.session.scalars(select(Answer.value)).all() == [[]]


@pytest.fixture
def holder_attempt(assessment, holder):
    response = create_client().post("/auth/sign-in/access-code", json={"code": get_code(holder)})
    assessment.student_client = create_client(token=response.json["token"])
    return assessment.start_attempt()


def test_access_code_session_saves_in_one_statement(holder_attempt):
    with record_statements() as statements:
        holder_attempt.save_answers("b")

    assert len(statements) == 1
    assert db.session.scalars(select(Answer.value)).all() == [["b"]]


def test_session_of_a_reissued_access_code_cannot_save(holder_attempt, holder, teacher_client):
    teacher_client.post(f"/students/{holder.id}/access-code")

    assert_save_is_refused(holder_attempt.student_client, holder_attempt, 401)


def test_classmate_cannot_save(attempt, school):
    assert_save_is_refused(create_client(create_membership(school, Role.STUDENT)), attempt, 403)


def test_teacher_cannot_save(attempt, teacher_client):
    assert_save_is_refused(teacher_client, attempt, 403)


def test_unknown_token_cannot_save(attempt, anonymous_client):
    assert_save_is_refused(anonymous_client, attempt, 401, headers={"Authorization": "Bearer x"})


def test_signed_out_session_cannot_save(attempt, student_client):
    student_client.post("/auth/sign-out")

    assert_save_is_refused(student_client, attempt, 401)


def test_expired_session_cannot_save(attempt, student_client):
    db.session.execute(update(AuthSession).values(expires_at=get_current_time()))
    db.session.commit()

    assert_save_is_refused(student_client, attempt, 401)


def test_removed_student_cannot_save(attempt, student, student_client):
    student.status = MembershipStatus.REMOVED
    db.session.commit()

    assert_save_is_refused(student_client, attempt, 403)


def test_large_body_of_an_unknown_token_is_not_parsed(attempt, anonymous_client):
    response = anonymous_client.put(
        f"{attempt.path}/answers",
        data="[" * (MAX_DEFERRED_BODY_BYTES + 1),
        content_type="application/json",
        headers={"Authorization": "Bearer x"},
    )

    assert response.status_code == 401
