import logging
from traceback import format_exception

import pytest
from pydantic import ValidationError
from sqlalchemy import text
from sqlalchemy.exc import IntegrityError

from sunslate.accounts.schemas import Credentials, SignInResult
from sunslate.whiteboard.operation_log import operation_adapter
from tests.support.accounts import create_email_token
from tests.support.factories import create_user
from tests.support.whiteboard import build_addition

SECRET = "a1b2c3d4"


def test_request_log_has_the_route_without_its_token(anonymous_client, caplog):
    caplog.set_level(logging.INFO, "sunslate")

    anonymous_client.get(f"/media/lesson.mp4?token={SECRET}")

    assert "GET /media/<storage_name> 403" in caplog.text
    assert SECRET not in caplog.text


def test_database_error_omits_the_failing_row(database):
    with pytest.raises(IntegrityError, match="email_is_lowercase") as raised:
        create_user(email="Meera@school.example", password_hash=SECRET)

    assert SECRET not in "".join(format_exception(raised.value))


@pytest.mark.parametrize("model", [Credentials, SignInResult])
def test_validation_error_omits_the_input(model):
    with pytest.raises(ValidationError) as raised:
        model.model_validate({"password": SECRET})

    assert SECRET not in str(raised.value)


def test_gunicorn_failure_omits_the_url(app, caplog):
    logging.getLogger("gunicorn.error").error("Error handling request %s", f"/links/{SECRET}")

    assert caplog.messages == ["Error handling request"]


def test_unreadable_operation_omits_the_drawing():
    with pytest.raises(ValidationError) as raised:
        operation_adapter.validate_python(build_addition(1, text=[SECRET]))

    assert SECRET not in str(raised.value)


@pytest.fixture
def failing_user_insert(app, database, monkeypatch):
    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)
    database.session.execute(text("ALTER TABLE users ADD CONSTRAINT always_fails CHECK (false)"))
    database.session.commit()
    yield
    database.session.execute(text("ALTER TABLE users DROP CONSTRAINT always_fails"))
    database.session.commit()


@pytest.mark.usefixtures("failing_user_insert")
def test_unhandled_exception_is_logged_without_token_or_password(anonymous_client, caplog):
    token = create_email_token("meera@school.example")

    anonymous_client.post(f"/links/{token}", data={"name": "Meera", "password": SECRET})

    assert "always_fails" in caplog.text
    assert token not in caplog.text
    assert SECRET not in caplog.text
